import type { Advice } from "../answers";

export const filamentLamp: Advice = {
  title: { pt: "Lâmpada incandescente e halógena", en: "Incandescent and halogen bulbs" },
  summary: {
    pt: "Se nenhum ponto aceitar, embrulhe bem e ponha no lixo comum",
    en: "If no point takes it, wrap it well and put it in the ordinary rubbish",
  },
  askAt: "lamps",
  body: {
    pt: `## O que fazer

1. **Confira o tipo.** Incandescentes e halógenas não têm mercúrio. Na dúvida, trate como [fluorescente](/guide/lamps).
2. **Desligue a energia** e espere esfriar antes de tirar.
3. **Embrulhe bem,** em papel ou em uma caixa.
4. **Pergunte a um ponto de lâmpadas.** Se nenhum aceitar, ponha embrulhada no lixo comum.

> **Nunca**
>
> - Não ponha lâmpada junto com o vidro nem no coletor de eletrônicos.
> - Não deixe a lâmpada solta no saco de lixo.

## Fontes

- [MAC: coleta seletiva](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Green Eletron: perguntas frequentes](https://greeneletron.org.br/perguntas-frequentes/)`,
    en: `## What to do

1. **Check the type.** Incandescent and halogen bulbs hold no mercury. If unsure, treat it as [fluorescent](/guide/lamps).
2. **Turn the power off** and let it cool before taking it out.
3. **Wrap it well,** in paper or a box.
4. **Ask a lamp point.** If none takes it, put it in the ordinary rubbish, wrapped.

> **Never**
>
> - Do not put a bulb in with glass or in an electronics bin.
> - Do not leave it loose in a rubbish bag.

## Sources

- [MAC: sorting waste](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Green Eletron: common questions](https://greeneletron.org.br/perguntas-frequentes/)`,
  },
};
