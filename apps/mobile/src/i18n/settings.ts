export const pt = {
  title: "Mais",
  language: "Idioma",
  about: "Sobre",
  credits: "Fontes e créditos",
  version: "Ondeixo {{version}}",
  privacy: "Privacidade",
};

export const en: typeof pt = {
  title: "More",
  language: "Language",
  about: "About",
  credits: "Sources and credits",
  version: "Ondeixo {{version}}",
  privacy: "Privacy",
};
