export const pt = {
  title: "Informar um problema",
  what: "O que está errado?",
  details: "Detalhes",
  rightHours: "Qual é o horário?",
  whoReads: "Só a moderação lê. Não precisa de conta.",
  thanks: "Obrigado! A moderação vai conferir.",
  kinds: {
    closed: "O ponto fechou",
    wrong_hours: "Horário errado ou faltando",
    wrong_materials: "Materiais errados",
    other: "Outra coisa",
  },
};

export const en: typeof pt = {
  title: "Report a problem",
  what: "What is wrong?",
  details: "Details",
  rightHours: "What are the hours?",
  whoReads: "Only moderators read this. You need no account.",
  thanks: "Thank you! A moderator will check.",
  kinds: {
    closed: "It has closed down",
    wrong_hours: "Wrong or missing hours",
    wrong_materials: "Wrong materials",
    other: "Something else",
  },
};
