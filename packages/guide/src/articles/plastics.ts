import type { Article } from "../article";

export const plastics: Article = {
  tip: {
    pt: "Leve as embalagens vazias e sem resto de comida",
    en: "Bring packaging empty and free of food",
  },
  body: {
    pt: `## Como preparar e levar

1. **Veja o que havia dentro.** Embalagem de óleo de motor ou de veneno não vai aqui.
2. **Esvazie as outras.** Passe uma água, se precisar.
3. **Amasse o que der** e guarde com os recicláveis secos.

## Vai aqui

- Potes e outras embalagens de plástico
- Sacos e sacolas

Se for isopor, cano de PVC ou embalagem metalizada, como a de salgadinho, pergunte antes no ponto.

## Não vai aqui

- **[Frasco de óleo de motor](/advice/engine-oil):** pergunte a quem vende lubrificante onde devolver.
- **[Embalagem de veneno](/advice/pesticide):** siga o rótulo. A de agrotóxico volta a quem vendeu; se for de uso doméstico, ligue para o fabricante.
- **Cartucho e toner:** veja [Cartuchos](/guide/cartridges).
- **[Seringas](/advice/needles):** vão para o posto de saúde, em pote rígido.
- **Fralda, esponja e cabo de panela:** vão no [lixo comum](/advice/rubbish).

> **Nunca**
>
> - Não misture embalagem de veneno ou de óleo de motor com os recicláveis.
> - Não reutilize embalagem de veneno.
> - Não queime PVC nem outro plástico.

## Em Fortaleza

Os Ecopontos tradicionais recebem plásticos de graça.

O Re-ciclo busca recicláveis de graça, com agendamento, em alguns bairros, e a lista dele inclui isopor e cano de PVC. Confirme se ele atende o seu bairro.

## Fontes

- [Prefeitura de Fortaleza: coleta seletiva](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)
- [Câmara Municipal de Fortaleza: o Re-ciclo (2022)](https://cmfor.ce.gov.br/2022/09/08/moradores-e-comerciantes-de-cinco-bairros-ja-podem-solicitar-coleta-seletiva-de-materiais-reciclaveis/)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Recicla Sampa: esvazie as embalagens](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
    en: `## Prepare and carry it

1. **Check what it held.** Engine-oil and pesticide containers do not go here.
2. **Empty the others.** Rinse them if they need it.
3. **Squash what you can** and keep it with your dry recycling.

## Goes here

- Tubs and other plastic packaging
- Plastic bags

For polystyrene foam, PVC pipe or metallised wrappers such as crisp packets, ask the point first.

## Does not go here

- **[Engine-oil bottles](/advice/engine-oil):** ask a lubricant seller where to return them.
- **[Pesticide containers](/advice/pesticide):** follow the label. Farm products go back to the seller; for household poisons, phone the maker.
- **Ink and toner:** see [Cartridges](/guide/cartridges).
- **[Syringes](/advice/needles):** these go to a health post in a rigid container.
- **Nappies, sponges and pan handles:** these go in the [ordinary rubbish](/advice/rubbish).

> **Never**
>
> - Do not mix pesticide or engine-oil containers in with recycling.
> - Do not reuse a pesticide container.
> - Do not burn PVC or any other plastic.

## In Fortaleza

The traditional Ecopontos take plastics free of charge.

Re-ciclo collects recyclables free of charge in some neighbourhoods, if you book, and its list includes polystyrene foam and PVC pipe. Check that it covers your area.

## Sources

- [Fortaleza City Council: recycling news](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)
- [Câmara Municipal de Fortaleza: Re-ciclo (2022)](https://cmfor.ce.gov.br/2022/09/08/moradores-e-comerciantes-de-cinco-bairros-ja-podem-solicitar-coleta-seletiva-de-materiais-reciclaveis/)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Recicla Sampa: emptying packaging](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
  },
};
