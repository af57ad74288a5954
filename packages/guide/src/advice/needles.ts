import type { Advice } from "../answers";

export const needles: Advice = {
  title: { pt: "Agulhas, seringas e lancetas", en: "Needles, syringes and lancets" },
  summary: {
    pt: "Leve a um posto de saúde, em pote rígido com tampa",
    en: "Take them to a health post in a rigid, lidded container",
  },
  emergency: "needle-stick",
  body: {
    pt: `## O que fazer

1. **Ponha em um pote rígido,** que não fure, de boca larga e com tampa.
2. **Feche o pote** quando chegar a dois terços.
3. **Leve a um posto de saúde.** Ligue antes para confirmar.

**Alguém se furou?** Lave com água e sabão e procure atendimento agora. O tratamento preventivo precisa começar em até 72 horas.

> **Nunca**
>
> - Não jogue no lixo, na reciclagem nem no vaso sanitário.
> - Não ponha no coletor de remédios.
> - Não use garrafa PET: ela é fraca demais.

## Fontes

- [BD: descarte de agulhas em casa](https://bd.com/pt-br/our-products/diabetes-care/diabetes-learning-center/insulin-treatment/household-disposal)
- [Uniqmed: onde descartar agulhas](https://uniqmed.com.br/onde-descartar-lancetas-seringas-e-agulhas/)
- [Sincofarma SP: devolução de medicamentos](https://sincofarmasp.com.br/?p=160332)
- [Ministério da Saúde: profilaxia pós-exposição](https://gov.br/aids/pt-br/assuntos/prevencao-combinada/pep-profilaxia-pos-exposicao-ao-hiv)`,
    en: `## What to do

1. **Put them in a rigid container** that is puncture-proof, with a wide mouth and a lid.
2. **Close it** when it is two-thirds full.
3. **Take it to a health post** (posto de saúde). Phone first to check.

**Pricked by one?** Wash with soap and water and get medical care now. Preventive treatment must start within 72 hours.

> **Never**
>
> - Do not put them in the rubbish, recycling or toilet.
> - Do not put them in a medicine bin.
> - Do not use a PET bottle: it is too weak.

## Sources

- [BD: disposing of needles at home](https://bd.com/pt-br/our-products/diabetes-care/diabetes-learning-center/insulin-treatment/household-disposal)
- [Uniqmed: where to take needles](https://uniqmed.com.br/onde-descartar-lancetas-seringas-e-agulhas/)
- [Sincofarma SP: the medicine take-back scheme](https://sincofarmasp.com.br/?p=160332)
- [Ministry of Health: post-exposure treatment](https://gov.br/aids/pt-br/assuntos/prevencao-combinada/pep-profilaxia-pos-exposicao-ao-hiv)`,
  },
};
