export const pt = {
  title: "Guia",
  seePoints: "Ver pontos de coleta",
  goesHere: "Vai aqui",
  notHere: "Não vai aqui",
  none: "Esta categoria ainda não tem orientações",
  noneHint: "Pergunte no ponto como levar o material.",
  emergency: "Emergência",
  whatHappened: "O que aconteceu?",
  specialCases: "Casos especiais",
  seePointsToAsk: "Ver pontos para perguntar",
};

export const en: typeof pt = {
  title: "Guide",
  seePoints: "See collection points",
  goesHere: "Goes here",
  notHere: "Does not go here",
  none: "This category has no guidance yet",
  noneHint: "Ask the point how to bring it.",
  emergency: "Emergency",
  whatHappened: "What happened?",
  specialCases: "Special cases",
  seePointsToAsk: "See points to ask",
};
