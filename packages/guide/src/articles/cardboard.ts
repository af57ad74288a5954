import type { Article } from "../article";

export const cardboard: Article = {
  tip: {
    pt: "Desmonte as caixas e mantenha tudo seco",
    en: "Flatten boxes and keep them dry",
  },
  body: {
    pt: `## Como preparar e levar

1. **Esvazie a caixa.** Tire o isopor e os plásticos.
2. **Arranque as partes engorduradas,** como o fundo da caixa de pizza.
3. **Desmonte e achate.** Mantenha seco até a entrega.

## Vai aqui

- Caixas de encomenda, de mercado e de mudança
- Outras embalagens de papelão, limpas e secas

## Não vai aqui

- **Papelão engordurado ou sujo de comida:** vai no [lixo comum](/advice/rubbish).
- **Isopor e plástico da embalagem:** veja [Plásticos](/guide/plastics).
- **Caixinhas de leite e de suco:** veja [Longa vida](/guide/carton).

> **Nunca**
>
> - Não misture papelão engordurado com o limpo.
> - Não queime papelão a céu aberto: é proibido.

## Em Fortaleza

Os Ecopontos recebem papelão de graça. Os recicláveis entregues lá dão desconto na conta da Enel: leve uma conta e o CPF.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)`,
    en: `## Prepare and carry it

1. **Empty the box.** Take out any foam and plastic.
2. **Tear off greasy parts,** such as the bottom of a pizza box.
3. **Flatten it.** Keep it dry until you hand it in.

## Goes here

- Delivery, grocery and removal boxes
- Other clean, dry cardboard packaging

## Does not go here

- **Greasy or food-soiled cardboard:** this goes in the [ordinary rubbish](/advice/rubbish).
- **Polystyrene and plastic packing:** see [Plastics](/guide/plastics).
- **Milk and juice cartons:** see [Cartons](/guide/carton).

> **Never**
>
> - Do not mix greasy cardboard in with clean.
> - Do not burn cardboard in the open: it is banned.

## In Fortaleza

The Ecopontos take cardboard free of charge. Recyclables handed in there earn a discount on your Enel electricity bill: bring a bill and your CPF.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)`,
  },
};
