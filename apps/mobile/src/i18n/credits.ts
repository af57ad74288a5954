const MAPS = `
- © [OpenStreetMap](https://www.openstreetmap.org/copyright) contributors (ODbL)
- Prefeitura Municipal de Fortaleza (SEFIN, ETUFOR)
- Fonte: Prefeitura Municipal de Fortaleza - Fortaleza em Mapas (Ipplan Fortaleza). Acesso via API de Dados Abertos.
- IBGE
- [GeoNames](https://www.geonames.org) (CC BY 4.0)`;

export const pt = {
  body: `## Pontos de coleta

Reunimos os pontos a partir de localizadores de programas de logística reversa, guias de estudantes, notícias da Prefeitura e da imprensa. Cada ponto mostra sua fonte e a data. Não visitamos esses lugares nem ligamos para eles.

## Endereços, ruas e limites
${MAPS}

## Orientações

As fontes ficam no fim dos artigos. O que não tem fonte é precaução nossa. Nenhum profissional de saúde ou bombeiro revisou os primeiros socorros. Em uma emergência, ligue [192](tel:192) ou [193](tel:193).

## Letra e ícones

Figtree (SIL Open Font License) e Lucide (ISC).`,
};

export const en: typeof pt = {
  body: `## Collection points

We gathered the points from take-back schemes' locators, student guides, city news and the press. Each point shows its source and date. We have not visited or phoned these places.

## Addresses, streets and boundaries
${MAPS}

## Guidance

Sources are at the end of the articles. What has none is our own precaution. No clinician or firefighter has reviewed the first aid. In an emergency, call [192](tel:192) or [193](tel:193).

## Type and icons

Figtree (SIL Open Font License) and Lucide (ISC).`,
};
