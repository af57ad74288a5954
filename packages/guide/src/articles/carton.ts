import type { Article } from "../article";

export const carton: Article = {
  tip: {
    pt: "Esvazie, passe uma água e achate a caixinha",
    en: "Empty, rinse and flatten the carton",
  },
  body: {
    pt: `## Como preparar e levar

1. **Esvazie a caixinha** até o fim.
2. **Passe uma água,** se tiver ficado resto.
3. **Achate** e guarde com os recicláveis secos, longe dos restos de comida.

## Vai aqui

- Caixinhas de leite
- Caixinhas de suco
- Caixinhas de molho

A embalagem longa vida tem camadas de papel, plástico e alumínio. Onde a coleta é separada por material, costuma ir com o papel.

## Não vai aqui

- **Caixas só de papelão:** veja [Papelão](/guide/cardboard).
- **Garrafas e potes de plástico:** veja [Garrafas PET](/guide/pet) e [Plásticos](/guide/plastics).
- **[Restos de comida](/advice/food-scraps):** vão no lixo comum.

> **Nunca**
>
> - Não entregue a caixinha com líquido dentro.
> - Não queime embalagens a céu aberto: é proibido.

## Em Fortaleza

O Re-ciclo busca caixinhas e outros recicláveis de graça, com agendamento, em alguns bairros. Confirme se ele atende o seu.

## Fontes

- [Recicla Sampa: esvazie as embalagens](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Câmara Municipal de Fortaleza: o Re-ciclo (2022)](https://cmfor.ce.gov.br/2022/09/08/moradores-e-comerciantes-de-cinco-bairros-ja-podem-solicitar-coleta-seletiva-de-materiais-reciclaveis/)`,
    en: `## Prepare and carry it

1. **Empty the carton** completely.
2. **Rinse it** if anything is left inside.
3. **Flatten it** and keep it with your dry recycling, away from food waste.

## Goes here

- Milk cartons
- Juice cartons
- Sauce cartons

A long-life carton has layers of paper, plastic and aluminium. Where materials are collected separately, it usually goes with paper.

## Does not go here

- **Plain cardboard boxes:** see [Cardboard](/guide/cardboard).
- **Plastic bottles and tubs:** see [PET bottles](/guide/pet) and [Plastics](/guide/plastics).
- **[Food scraps](/advice/food-scraps):** these go in the ordinary rubbish.

> **Never**
>
> - Do not hand in a carton with liquid inside.
> - Do not burn packaging in the open: it is banned.

## In Fortaleza

Re-ciclo collects cartons and other recyclables free of charge in some neighbourhoods, if you book. Check that it covers yours.

## Sources

- [Recicla Sampa: emptying packaging](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Câmara Municipal de Fortaleza: Re-ciclo (2022)](https://cmfor.ce.gov.br/2022/09/08/moradores-e-comerciantes-de-cinco-bairros-ja-podem-solicitar-coleta-seletiva-de-materiais-reciclaveis/)`,
  },
};
