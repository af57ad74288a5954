import type { Advice } from "../answers";

export const flatGlass: Advice = {
  title: { pt: "Espelho, vidro de janela e louça", en: "Mirrors, panes and crockery" },
  summary: {
    pt: "Embrulhe bem, identifique e ponha no lixo comum",
    en: "Wrap it well, label it and put it in the ordinary rubbish",
  },
  body: {
    pt: `## O que fazer

1. **Embrulhe em papelão,** esteja a peça inteira ou em cacos.
2. **Escreva “vidro” ou “vidro quebrado”** no embrulho.
3. **Ponha no lixo comum.** Se a peça for grande, pergunte em um Ecoponto.

Só garrafas e potes vão com o [Vidro](/guide/glass). Refratário, cristal e vidro de carro também ficam de fora: pergunte à Prefeitura, no [156](tel:156). [Lâmpadas](/guide/lamps) têm descarte próprio.

> **Nunca**
>
> - Não misture com garrafas e potes de vidro.
> - Não deixe cacos soltos no saco.

## Fontes

- [Diário do Nordeste: onde descartar na capital (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [MAC: coleta seletiva](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)`,
    en: `## What to do

1. **Wrap it in cardboard,** whether it is whole or broken.
2. **Label it** “vidro” (glass) or “vidro quebrado” (broken glass).
3. **Put it in the ordinary rubbish.** For a large pane, ask at an Ecoponto.

Only bottles and jars go with [Glass](/guide/glass). Ovenware, crystal and car glass stay out of it too: ask the city council on [156](tel:156). [Lamps](/guide/lamps) have their own points.

> **Never**
>
> - Do not mix it with glass bottles and jars.
> - Do not leave broken pieces loose in a bag.

## Sources

- [Diário do Nordeste: where to take waste in Fortaleza (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [MAC: sorting waste](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)`,
  },
};
