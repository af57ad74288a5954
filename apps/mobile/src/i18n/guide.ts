export const pt = {
  title: "Guia",
  seePoints: "Ver pontos de coleta",
  goesHere: "Vai aqui",
  notHere: "Não vai aqui",
  none: "Esta categoria ainda não tem orientações",
  noneHint: "Pergunte no ponto como levar o material.",
};

export const en: typeof pt = {
  title: "Guide",
  seePoints: "See collection points",
  goesHere: "Goes here",
  notHere: "Does not go here",
  none: "This category has no guidance yet",
  noneHint: "Ask the point how to bring it.",
};
