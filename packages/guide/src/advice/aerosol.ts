import type { Advice } from "../answers";

export const aerosol: Advice = {
  title: { pt: "Aerossol (lata de spray)", en: "Aerosols and spray cans" },
  summary: {
    pt: "Recicle com os metais só se estiver vazio, sem furar nem amassar",
    en: "Recycle it with metals only when empty, and never pierce or crush it",
  },
  body: {
    pt: `## O que fazer

1. **Veja o que havia na lata.** Se era inseticida ou outro veneno, veja [Venenos e agrotóxicos](/advice/pesticide).
2. **Está vazia?** Recicle a lata inteira com os [Metais](/guide/metals).
3. **Ainda tem produto?** Use até o fim, ou mantenha fechada e pergunte à Prefeitura, no [156](tel:156).

> **Nunca**
>
> - Não fure, não amasse nem queime a lata.
> - Não recicle uma lata que ainda tem produto.

## Fontes

- [Fragmaq: descarte de aerossóis](https://fragmaq.com.br/blog/meio-ambiente/o-descarte-correto-de-aerossois)`,
    en: `## What to do

1. **Check what it held.** For insect spray or another poison, see [Poisons and pesticides](/advice/pesticide).
2. **Is it empty?** Recycle the can whole with [Metals](/guide/metals).
3. **Is there some left?** Use it up, or keep it closed and ask the city council on [156](tel:156).

> **Never**
>
> - Do not pierce, crush or burn the can.
> - Do not recycle a can that is not empty.

## Sources

- [Fragmaq: disposing of aerosols](https://fragmaq.com.br/blog/meio-ambiente/o-descarte-correto-de-aerossois)`,
  },
};
