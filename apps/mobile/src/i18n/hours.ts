export const pt = {
  title: "Horário",
  status: {
    open: "Aberto",
    closed: "Fechado",
    unknown: "Horário não informado",
  },
  opens: "abre {{when}}",
  closes: "fecha {{when}}",
  allDay: "24 horas",
  today: "hoje",
  tomorrow: "amanhã",
  holiday: "Feriado: o horário pode ser diferente",
  carnival: "Carnaval: o horário pode ser diferente",
  unknownHint: "Você sabe o horário deste ponto? Conte para a gente.",
  weekdays: {
    long: ["Domingo", "Segunda", "Terça", "Quarta", "Quinta", "Sexta", "Sábado"],
    short: ["Dom", "Seg", "Ter", "Qua", "Qui", "Sex", "Sáb"],
    inSentence: ["domingo", "segunda", "terça", "quarta", "quinta", "sexta", "sábado"],
  },
  send: "Informar o horário",
};

export const en: typeof pt = {
  title: "Hours",
  status: {
    open: "Open",
    closed: "Closed",
    unknown: "Hours not informed",
  },
  opens: "opens {{when}}",
  closes: "closes {{when}}",
  allDay: "24 hours",
  today: "today",
  tomorrow: "tomorrow",
  holiday: "Public holiday: hours may differ",
  carnival: "Carnival: hours may differ",
  unknownHint: "Do you know this point's hours? Tell us.",
  weekdays: {
    long: ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"],
    short: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
    inSentence: ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"],
  },
  send: "Send the hours",
};
