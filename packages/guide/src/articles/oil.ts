import type { Article } from "../article";

export const oil: Article = {
  tip: {
    pt: "Leve só óleo de cozinha, em garrafa PET fechada",
    en: "Bring cooking oil only, in a capped PET bottle",
  },
  body: {
    pt: `## Como preparar e levar

1. **Veja se é óleo de cozinha.** Óleo de motor não vai nestes pontos: devolva a quem vende lubrificante.
2. **Espere esfriar.** Depois coe, sem juntar água.
3. **Passe para uma garrafa PET.** Tampe bem, escreva “óleo usado” e deixe longe de crianças.
4. **Leve a garrafa em pé** e entregue fechada.

## Vai aqui

- Óleo de fritura usado
- Azeite e outros óleos de cozinha

Se for banha ou outra gordura sólida, pergunte antes no ponto.

## Não vai aqui

- **[Óleo de motor](/advice/engine-oil):** é tóxico. Leve na embalagem dele a quem vende lubrificante, como postos e lojas de troca de óleo.
- **Filtro, estopa, graxa, fluido de freio e líquido de radiador:** pergunte no posto ou na troca de óleo.
- **[Tinta](/advice/paint), [solvente e combustível](/advice/chemicals):** mantenha fechados e pergunte à Prefeitura, no [156](tel:156).
- **[Restos de comida](/advice/food-scraps):** vão no lixo comum.

> **Nunca**
>
> - Não jogue água em óleo pegando fogo.
> - Não despeje óleo nenhum na pia, no esgoto ou na terra.
> - Não misture óleo de motor com óleo de cozinha.
> - Não guarde óleo de motor em garrafa de bebida.
> - Não queime óleo de motor.
> - Não faça sabão em casa com soda cáustica: ela queima a pele e os olhos.

## Em caso de acidente

**Panela pegando fogo:** desligue o fogão e tampe a panela. Não jogue água nem tire a panela do lugar. Deixe tampada até esfriar. Na dúvida, saia, feche a porta e ligue para os Bombeiros, [193](tel:193).

**Queimadura:** deixe em água corrente fresca por 20 minutos. Não passe nenhum remédio caseiro. Procure atendimento ou ligue para o SAMU, [192](tel:192).

**Alguém engoliu óleo de motor:** ligue [192](tel:192) sem esperar sintomas e diga o que foi, quanto e quando. Não provoque vômito nem dê leite ou água. Guarde a embalagem. Se a pessoa estiver sonolenta e respirando, deite-a de lado.

**Centro de intoxicações:** depois do 192, fale com o CIATox do IJF, que atende 24 horas: [(85) 3255-5012](tel:+558532555012) ou [(85) 3255-5050](tel:+558532555050).

**Óleo derramado:** absorva com areia e ensaque. Não empurre com água para o ralo. Lave a pele com sabão.

## Por que importa

Na pia, o óleo de cozinha entope os canos, atrapalha o tratamento do esgoto e prejudica a vida na água. Quando chega a um ponto de coleta, vira biodiesel ou sabão.

O óleo de motor usado pode conter substâncias que causam câncer. É proibido despejá-lo no solo, na água ou no esgoto.

## Seu direito

Quem vende lubrificante é obrigado a receber o **óleo de motor** usado (Resolução CONAMA 362/2005, art. 17). Ligue antes de levar.

O **óleo de cozinha** não está na lista do que o comércio precisa receber de volta pela Lei 12.305/2010, art. 33. Em Fortaleza, os Ecopontos recebem de graça.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Familiaridades: óleo de cozinha usado](https://familiaridades.com.br/nossa-cozinha/oleo-de-cozinha-usado-como-descartar)
- [Resolução CONAMA 362/2005](https://legisweb.com.br/legislacao/?id=102246)
- [Resolução CONAMA 362/2005, art. 17](https://jurishand.com/resolucao-conama-362-de-23-junho-2005/artigo-17/inciso-4)
- [Ibama: óleo lubrificante usado](https://ibama.gov.br/residuos/oleos/relatorio-de-destinacao-de-oleos-lubrificantes-usados-ou-contaminados)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [Folha de S.Paulo: fogo na panela (2024)](https://www1.folha.uol.com.br/blogs/tudo-mais-um-pouco/2024/04/panela-pegou-fogo-saiba-como-agir-e-o-que-evitar.shtml)
- [Alvo Notícias: o que fazer em uma intoxicação (2022)](https://alvonoticias.com/noticia/17836/saiba-o-que-fazer-diante-de-um-caso-de-intoxicacao)
- [Ministério da Saúde: centros de intoxicações (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
    en: `## Prepare and carry it

1. **Check it is cooking oil.** These points are not for engine oil: return that to a lubricant seller.
2. **Let it cool.** Then strain it, adding no water.
3. **Pour it into a PET bottle.** Cap it tightly, label it “óleo usado” (used oil) and keep it from children.
4. **Carry the bottle upright** and hand it in closed.

## Goes here

- Used frying oil
- Olive oil and other cooking oils

For lard or other solid fat, ask the point first.

## Does not go here

- **[Engine oil](/advice/engine-oil):** it is toxic. Take it in its own bottle to a lubricant seller, such as a petrol station or an oil-change shop.
- **Filters, oily rags, machine grease, brake fluid and coolant:** ask at the petrol station or oil-change shop.
- **[Paint](/advice/paint), [solvent and fuel](/advice/chemicals):** keep them closed and ask the city council on [156](tel:156).
- **[Food scraps](/advice/food-scraps):** these go in the ordinary rubbish.

> **Never**
>
> - Do not throw water on burning oil.
> - Do not pour any oil down a sink or drain, or on the ground.
> - Do not mix engine oil with cooking oil.
> - Do not keep engine oil in a drink bottle.
> - Do not burn engine oil.
> - Do not make soap at home with caustic soda: it burns skin and eyes.

## In an accident

**Pan on fire:** turn off the heat and put the lid on. Do not use water or move the pan. Leave it covered until cold. If in any doubt, get out, shut the door and call the fire brigade on [193](tel:193).

**Burn:** hold it under cool running water for 20 minutes. Use no home remedies. Get medical help, or call an ambulance (SAMU) on [192](tel:192).

**Engine oil swallowed:** call [192](tel:192) without waiting for symptoms, and say what, how much and when. Do not make the person vomit or give milk or water. Keep the container. If they are drowsy and breathing, lay them on their side.

**Poison centre:** after 192, call CIATox at the IJF hospital, open 24 hours: [(85) 3255-5012](tel:+558532555012) or [(85) 3255-5050](tel:+558532555050).

**Spill:** soak it up with sand and bag it. Do not hose it into a drain. Wash your skin with soap.

## Why it matters

Down the sink, cooking oil blocks pipes, upsets sewage treatment and harms life in the water. Handed in, it becomes biodiesel or soap.

Used engine oil may contain substances that cause cancer. Dumping it on soil, in water or in sewers is banned.

## Your right

Anyone who sells lubricant must take back used **engine oil** (CONAMA Resolution 362/2005, art. 17). Phone before you go.

**Cooking oil** is not on the list of what shops must take back under Law 12.305/2010, art. 33. In Fortaleza, the Ecopontos take it free of charge.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Familiaridades: used cooking oil](https://familiaridades.com.br/nossa-cozinha/oleo-de-cozinha-usado-como-descartar)
- [CONAMA Resolution 362/2005](https://legisweb.com.br/legislacao/?id=102246)
- [CONAMA Resolution 362/2005, art. 17](https://jurishand.com/resolucao-conama-362-de-23-junho-2005/artigo-17/inciso-4)
- [Ibama: used lubricating oil](https://ibama.gov.br/residuos/oleos/relatorio-de-destinacao-de-oleos-lubrificantes-usados-ou-contaminados)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [Folha de S.Paulo: pan fires (2024)](https://www1.folha.uol.com.br/blogs/tudo-mais-um-pouco/2024/04/panela-pegou-fogo-saiba-como-agir-e-o-que-evitar.shtml)
- [Alvo Notícias: what to do in a poisoning (2022)](https://alvonoticias.com/noticia/17836/saiba-o-que-fazer-diante-de-um-caso-de-intoxicacao)
- [Ministry of Health: poison centres (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
  },
};
