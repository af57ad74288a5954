export const pt = {
  title: "Ponto de coleta",
  directions: "Como chegar",
  call: "Ligar",
  noPhone: "Telefone não informado",
  accepts: "O que recebe",
  straightLine: "{{distance}} em linha reta",
  approximate: "A posição no mapa é aproximada. Siga o endereço.",
  source: "Fonte: {{name}}",
  undated: "sem data",
  confirmFirst: "confirme antes de ir",
  noSource: "não informada",
};

export const en: typeof pt = {
  title: "Collection point",
  directions: "Directions",
  call: "Call",
  noPhone: "Phone not informed",
  accepts: "What it takes",
  straightLine: "{{distance}} in a straight line",
  approximate: "The position on the map is approximate. Go by the address.",
  source: "Source: {{name}}",
  undated: "undated",
  confirmFirst: "confirm before you go",
  noSource: "not given",
};
