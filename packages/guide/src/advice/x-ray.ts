import type { Advice } from "../answers";

export const xRay: Advice = {
  title: { pt: "Chapa de raio X", en: "X-ray film" },
  summary: {
    pt: "Devolva à clínica ou ao hospital",
    en: "Return it to the clinic or hospital",
  },
  body: {
    pt: `## O que fazer

1. **Guarde as chapas à parte.** Elas contêm prata e não são radioativas.
2. **Devolva à clínica ou ao hospital.** Ligue antes.
3. **Se não aceitarem,** pergunte à Prefeitura, no [156](tel:156).

> **Nunca**
>
> - Não jogue no lixo comum.
> - Não misture com papel ou plástico para reciclar.

## Fontes

- [Recicla Sampa: exames de raio X (2024)](https://reciclasampa.com.br/artigo/onde-descartar-exames-de-raio-x)`,
    en: `## What to do

1. **Keep the film apart from other waste.** It holds silver and is not radioactive.
2. **Return it to the clinic or hospital.** Phone first.
3. **If they refuse it,** ask the city council on [156](tel:156).

> **Never**
>
> - Do not put it in the ordinary rubbish.
> - Do not put it in with paper or plastic for recycling.

## Sources

- [Recicla Sampa: X-ray film (2024)](https://reciclasampa.com.br/artigo/onde-descartar-exames-de-raio-x)`,
  },
};
