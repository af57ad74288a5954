import type { Advice } from "../answers";

export const engineOil: Advice = {
  title: { pt: "Óleo de motor e fluidos de carro", en: "Engine oil and car fluids" },
  summary: {
    pt: "Devolva o óleo a quem vende lubrificante, como postos e lojas de troca de óleo",
    en: "Return the oil to a lubricant seller, such as a petrol station or oil-change shop",
  },
  emergency: "poisoning",
  body: {
    pt: `## O que fazer

1. **Guarde na embalagem dele,** bem fechada. Óleo de motor usado é tóxico.
2. **Não misture com nada:** nem água, nem combustível, nem solvente.
3. **Leve a quem vende lubrificante,** como um posto ou uma loja de troca de óleo. Ligue antes.
4. **Pergunte lá sobre o resto:** frascos vazios, filtro, estopa, graxa, fluido de freio e líquido de radiador.

**Derramou?** Absorva com areia e ensaque. Não empurre com água para o ralo. Lave a pele com sabão.

> **Nunca**
>
> - Não junte com óleo de cozinha nem leve a um Ecoponto.
> - Não despeje no solo, na água nem no esgoto: é proibido.
> - Não guarde em garrafa de bebida.
> - Não queime o óleo.

## Seu direito

Quem vende lubrificante é obrigado a receber o óleo usado (Resolução CONAMA 362/2005, art. 17).

## Fontes

- [Resolução CONAMA 362/2005](https://legisweb.com.br/legislacao/?id=102246)
- [Resolução CONAMA 362/2005, art. 17](https://jurishand.com/resolucao-conama-362-de-23-junho-2005/artigo-17/inciso-4)
- [Ibama: óleo lubrificante usado](https://ibama.gov.br/residuos/oleos/relatorio-de-destinacao-de-oleos-lubrificantes-usados-ou-contaminados)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)`,
    en: `## What to do

1. **Keep it in its own bottle,** tightly closed. Used engine oil is toxic.
2. **Mix it with nothing:** no water, fuel or solvent.
3. **Take it to a lubricant seller,** such as a petrol station or an oil-change shop. Phone first.
4. **Ask there about the rest:** empty bottles, filters, rags, machine grease, brake fluid and coolant.

**Spilt some?** Soak it up with sand and bag it. Do not hose it into a drain. Wash your skin with soap.

> **Never**
>
> - Do not put it with cooking oil or take it to an Ecoponto.
> - Do not pour it on soil, into water or down a drain: it is banned.
> - Do not keep it in a drink bottle.
> - Do not burn it.

## Your right

Anyone who sells lubricant must take back used oil (CONAMA Resolution 362/2005, art. 17).

## Sources

- [CONAMA Resolution 362/2005](https://legisweb.com.br/legislacao/?id=102246)
- [CONAMA Resolution 362/2005, art. 17](https://jurishand.com/resolucao-conama-362-de-23-junho-2005/artigo-17/inciso-4)
- [Ibama: used lubricating oil](https://ibama.gov.br/residuos/oleos/relatorio-de-destinacao-de-oleos-lubrificantes-usados-ou-contaminados)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)`,
  },
};
