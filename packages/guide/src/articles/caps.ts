import type { Article } from "../article";

export const caps: Article = {
  tip: {
    pt: "Lave as tampinhas e separe por cor",
    en: "Wash the caps and sort them by colour",
  },
  body: {
    pt: `## Como preparar e levar

1. **Guarde longe de crianças pequenas,** em um pote fechado.
2. **Lave e deixe secar.**
3. **Separe por cor,** se puder. Assim elas valem mais.

## Vai aqui

- Tampinhas plásticas de bebidas
- Tampas plásticas de alimentos
- Tampas plásticas de produtos de higiene e de limpeza

Instituições de caridade juntam as tampinhas e vendem para recicladoras.

## Não vai aqui

- **Tampinhas de metal:** veja [Metais](/guide/metals).
- **Garrafas:** veja [Garrafas PET](/guide/pet).
- **Potes e outras embalagens:** veja [Plásticos](/guide/plastics).

> **Nunca**
>
> - Não deixe tampinhas ao alcance de crianças pequenas.
> - Não junte tampas de veneno ou de óleo de motor com as outras.

## Em Fortaleza

Se não encontrar uma campanha por perto, leve as tampinhas com os [Plásticos](/guide/plastics), que os Ecopontos tradicionais recebem.

## Fontes

- [Recicla Sampa: campanhas de tampinhas (2024)](https://reciclasampa.com.br/artigo/projeto-tampinhas-que-curam-se-espalha-pelo-pais)
- [Prefeitura de Fortaleza: coleta seletiva](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)`,
    en: `## Prepare and carry it

1. **Keep them away from small children,** in a closed container.
2. **Wash them and let them dry.**
3. **Sort them by colour** if you can. They fetch more that way.

## Goes here

- Plastic caps from drinks
- Plastic caps from food
- Plastic caps from toiletries and cleaning products

Charities collect caps and sell them to recyclers.

## Does not go here

- **Metal caps:** see [Metals](/guide/metals).
- **Bottles:** see [PET bottles](/guide/pet).
- **Tubs and other packaging:** see [Plastics](/guide/plastics).

> **Never**
>
> - Do not leave caps within reach of small children.
> - Do not mix in caps from pesticide or engine-oil containers.

## In Fortaleza

If there is no charity collection nearby, put caps with your [Plastics](/guide/plastics), which the traditional Ecopontos take.

## Sources

- [Recicla Sampa: bottle-cap campaigns (2024)](https://reciclasampa.com.br/artigo/projeto-tampinhas-que-curam-se-espalha-pelo-pais)
- [Fortaleza City Council: recycling news](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)`,
  },
};
