import type { Advice } from "../answers";

export const vape: Advice = {
  title: { pt: "Cigarro eletrônico (vape)", en: "Vapes and e-cigarettes" },
  summary: {
    pt: "Ensaque inteiro e pergunte a um ponto de eletrônicos antes de levar",
    en: "Bag it whole and ask an electronics point before you go",
  },
  askAt: "electronics",
  emergency: "poisoning",
  body: {
    pt: `## O que fazer

1. **Confira a bateria, que é de lítio.** Se chia ou solta fumaça, saia e ligue [193](tel:193). Se estufou ou esquenta demais, veja [Bateria estufada](/advice/swollen-battery).
2. **Ensaque inteiro** e guarde fora do alcance: a nicotina pode matar uma criança.
3. **Pergunte a um ponto de eletrônicos** antes de levar. Se não aceitarem, pergunte à Prefeitura, no [156](tel:156).

> **Nunca**
>
> - Não jogue no lixo.
> - Não despeje o líquido no ralo.
> - Não abra, não amasse nem queime o aparelho.

## Fontes

- [FDA, EUA: descarte de cigarros eletrônicos](https://fda.gov/tobacco-products/products-ingredients-components/tips-safe-disposal-e-cigarettes-and-e-liquid-waste)
- [Bombeiros de Nova Gales do Sul: baterias de lítio](https://fire.nsw.gov.au/page.php?id=9394)`,
    en: `## What to do

1. **Check its lithium battery.** If it is hissing or smoking, get out and call [193](tel:193). If it is swollen or very hot, see [Swollen batteries](/advice/swollen-battery).
2. **Bag it whole** and keep it out of reach: nicotine can kill a child.
3. **Ask an electronics point** before you go. If they refuse it, ask the city council on [156](tel:156).

> **Never**
>
> - Do not put it in the rubbish.
> - Do not pour the liquid down a drain.
> - Do not open, crush or burn it.

## Sources

- [US FDA: disposing of e-cigarettes](https://fda.gov/tobacco-products/products-ingredients-components/tips-safe-disposal-e-cigarettes-and-e-liquid-waste)
- [Fire and Rescue NSW: lithium batteries](https://fire.nsw.gov.au/page.php?id=9394)`,
  },
};
