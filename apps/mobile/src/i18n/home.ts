export const pt = {
  tagline: "Onde descartar e doar em Fortaleza",
  search: "O que você quer descartar?",
  shortcuts: "Não vai no lixo comum",
  empty: "Nenhuma categoria carregada. Puxe para tentar de novo.",
  emptyHint: "O Guia funciona mesmo sem internet.",
  noMatch: "Ainda não conhecemos “{{query}}”. Tente outro nome ou escolha a categoria.",
  groups: {
    recyclable: "Recicláveis",
    donation: "Doação",
    hazardous: "Perigosos",
    other: "Outros",
  },
};

export const en: typeof pt = {
  tagline: "Where to recycle and donate in Fortaleza",
  search: "What are you getting rid of?",
  shortcuts: "Keep these out of the bin",
  empty: "No categories loaded. Pull to retry.",
  emptyHint: "The Guide works even without a signal.",
  noMatch: "We don't know “{{query}}” yet. Try another name, or pick its category.",
  groups: {
    recyclable: "Recyclable",
    donation: "Donation",
    hazardous: "Hazardous",
    other: "Other",
  },
};
