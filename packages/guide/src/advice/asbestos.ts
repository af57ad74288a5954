import type { Advice } from "../answers";

export const asbestos: Advice = {
  title: { pt: "Telha e caixa-d’água de amianto", en: "Asbestos sheets and tanks" },
  summary: {
    pt: "Não mexa: contrate uma empresa licenciada para retirar",
    en: "Leave it alone and hire a licensed firm to remove it",
  },
  body: {
    pt: `## O que fazer

1. **Deixe como está.** O amianto causa câncer.
2. **Na dúvida, trate como amianto.** Ele pode estar em telhas e caixas-d’água antigas.
3. **Contrate uma empresa licenciada** para retirar. Se não encontrar, pergunte à Prefeitura, no [156](tel:156).

> **Nunca**
>
> - Não corte, não fure nem quebre amianto.
> - Não ponha no entulho nem na caçamba.

## Fontes

- [Recicla Sampa: descarte de amianto (2023)](https://reciclasampa.com.br/artigo/saiba-como-descartar-amianto-corretamente)`,
    en: `## What to do

1. **Leave it as it is.** Asbestos causes cancer.
2. **If unsure, treat it as asbestos.** Old roof sheets and water tanks may contain it.
3. **Hire a licensed firm** to remove it. If you cannot find one, ask the city council on [156](tel:156).

> **Never**
>
> - Do not cut, drill or break asbestos.
> - Do not put it in rubble or in a skip.

## Sources

- [Recicla Sampa: disposing of asbestos (2023)](https://reciclasampa.com.br/artigo/saiba-como-descartar-amianto-corretamente)`,
  },
};
