import type { Advice } from "../answers";

export const ammunition: Advice = {
  title: { pt: "Munição e fogos de artifício", en: "Ammunition and fireworks" },
  summary: {
    pt: "Não mexa: ligue para a polícia, no 190",
    en: "Do not handle it: call the police on 190",
  },
  emergency: "other",
  body: {
    pt: `## O que fazer

1. **Não mexa.** Deixe onde está e não deixe ninguém pegar.
2. **Ligue para a polícia,** [190](tel:190). Diga o que é e onde está.

Se houver fogo, ligue [193](tel:193). Se alguém se ferir, ligue [192](tel:192).

> **Nunca**
>
> - Não ponha no lixo nem na reciclagem.
> - Não leve a um ponto de coleta.`,
    en: `## What to do

1. **Do not handle it.** Leave it where it is, and let no one else touch it.
2. **Call the police** on [190](tel:190). Say what it is and where.

If there is a fire, call [193](tel:193). If anyone is hurt, call [192](tel:192).

> **Never**
>
> - Do not put it in the rubbish or recycling.
> - Do not take it to a collection point.`,
  },
};
