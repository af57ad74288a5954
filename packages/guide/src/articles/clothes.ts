import type { Article } from "../article";

export const clothes: Article = {
  tip: {
    pt: "Doe só peças limpas, secas e boas de usar",
    en: "Give only what is clean, dry and fit to wear",
  },
  body: {
    pt: `## Como preparar e levar

1. **Escolha o que ainda dá para usar.**
2. **Esvazie os bolsos.**
3. **Lave e seque bem.** Junte os calçados em pares.
4. **Confirme com o ponto** o que ele está recebendo.

## Vai aqui

- Roupas em bom estado
- Calçados, com o par completo

Redes e roupa de cama também servem para doar. Pergunte antes no ponto.

## Não vai aqui

- **Peças mofadas ou contaminadas:** vão no [lixo comum](/advice/rubbish).
- **[Pano sujo de óleo de motor](/advice/engine-oil):** pergunte em um posto ou na troca de óleo.

> **Nunca**
>
> - Não doe roupa mofada ou contaminada.
> - Não ensaque roupa ainda úmida.

## Em Fortaleza

O Emaús recebe roupas e calçados para os seus bazares. A informação é antiga: confirme antes de levar.

## Fontes

- [Agência da Boa Notícia: doações ao Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)`,
    en: `## Prepare and carry it

1. **Choose what can still be worn.**
2. **Empty the pockets.**
3. **Wash and dry it well.** Keep shoes in pairs.
4. **Check with the point** what it is taking at the moment.

## Goes here

- Clothes in good condition
- Shoes, in pairs

Hammocks and bed linen are worth giving too. Ask the point first.

## Does not go here

- **Mouldy or contaminated clothes:** these go in the [ordinary rubbish](/advice/rubbish).
- **[Rags soiled with engine oil](/advice/engine-oil):** ask at a petrol station or oil-change shop.

> **Never**
>
> - Do not donate mouldy or contaminated clothes.
> - Do not bag clothes while they are damp.

## In Fortaleza

Emaús takes clothes and shoes for its charity bazaars. This information is old, so check before you go.

## Sources

- [Agência da Boa Notícia: giving to Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)`,
  },
};
