import type { Article } from "../article";

export const tyres: Article = {
  tip: {
    pt: "Guarde o pneu seco e coberto para evitar a dengue",
    en: "Keep tyres dry and covered to prevent dengue",
  },
  body: {
    pt: `## Como preparar e levar

1. **Vai trocar o pneu?** Peça para deixar o velho na loja, na hora da troca.
2. **Guarde seco e coberto** o que ficou em casa, para não virar foco de dengue.
3. **Leve a um Ecoponto** ou agende o Caminhão Limpezinha.

## Vai aqui

- Pneus velhos, gastos ou furados

Se forem muitos ou muito grandes, pergunte antes no ponto.

## Não vai aqui

- **[Bateria de carro ou moto](/advice/car-battery):** devolva a quem vende.
- **[Óleo de motor](/advice/engine-oil):** devolva a quem vende lubrificante.

> **Nunca**
>
> - Não queime pneus.
> - Não deixe pneu juntando água.
> - Não abandone pneus na rua nem em terreno baldio: dá multa.

## Em Fortaleza

Os Ecopontos tradicionais recebem pneus de graça. O Caminhão Limpezinha busca em casa, também de graça, de segunda a sábado, das 8h às 14h. Agende pelo [156](tel:156) ou pelo [0800 275 4400](tel:08002754400).

Como em todo o país, fabricantes e importadores são obrigados a recolher pneus velhos (Resolução CONAMA 416/2009).

## Fontes

- [Reciclanip: a Resolução CONAMA 416/2009](https://reciclanip.org.br/v3/legislacao)
- [Prefeitura de Fortaleza: Caminhão Limpezinha (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [Prefeitura de Fortaleza: coleta seletiva](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)`,
    en: `## Prepare and carry it

1. **Replacing a tyre?** Ask to leave the old one with the seller there and then.
2. **Keep it dry and covered** while it is at home, to prevent dengue.
3. **Take it to an Ecoponto** or book the Limpezinha lorry.

## Goes here

- Old, worn or punctured tyres

If you have many, or very large ones, ask the point first.

## Does not go here

- **[Car and motorcycle batteries](/advice/car-battery):** return them to a seller.
- **[Engine oil](/advice/engine-oil):** return it to a lubricant seller.

> **Never**
>
> - Do not burn tyres.
> - Do not let water collect in a tyre.
> - Do not dump tyres in the street or on waste ground: you can be fined.

## In Fortaleza

The traditional Ecopontos take tyres free of charge. The Limpezinha lorry collects from your home, also free, Monday to Saturday from 08:00 to 14:00. Book on [156](tel:156) or [0800 275 4400](tel:08002754400).

As everywhere in Brazil, makers and importers must collect old tyres (CONAMA Resolution 416/2009).

## Sources

- [Reciclanip: CONAMA Resolution 416/2009](https://reciclanip.org.br/v3/legislacao)
- [Fortaleza City Council: the Limpezinha lorry (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [Fortaleza City Council: recycling news](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)`,
  },
};
