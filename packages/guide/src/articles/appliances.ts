import type { Article } from "../article";

export const appliances: Article = {
  tip: {
    pt: "Doe o que funciona: Ecoponto é descarte, não doação",
    en: "Donate what works: an Ecoponto is disposal, not donation",
  },
  body: {
    pt: `## Como preparar e levar

1. **Funciona com segurança? Doe.** Combine a entrega com uma instituição.
2. **Quebrou? Descarte.** Leve a um Ecoponto ou agende o Caminhão Limpezinha. Os dois são descarte, não doação.
3. **Descongele a geladeira** e leve inteira. Mantenha as crianças longe: elas podem sufocar lá dentro.
4. **Desconecte o botijão** antes de mover o fogão.

## Vai aqui

- **Para doar, em instituições:** geladeira, fogão e outros aparelhos que funcionam com segurança
- **Para descartar, em Ecopontos:** eletrodomésticos velhos ou quebrados

O mapa mostra os dois tipos de lugar: leia a observação do ponto. Aparelho quebrado também conta como [Eletrônicos](/guide/electronics); se for grande, ligue antes.

## Não vai aqui

- **[Botijão de gás](/advice/gas-cylinder):** devolva a um revendedor.
- **TV, computador e aparelho com bateria de lítio:** veja [Eletrônicos](/guide/electronics).
- **Pilhas soltas:** veja [Pilhas e baterias](/guide/batteries).

**Sentiu cheiro de gás?** Não toque em interruptor nem acenda fogo. Abra portas e janelas, feche o registro se for seguro e, do lado de fora, ligue para os Bombeiros, [193](tel:193).

> **Nunca**
>
> - Não deixe criança brincar com geladeira sem uso.
> - Não tire o gás nem o óleo da geladeira: é serviço para profissional.
> - Não desmonte micro-ondas: ele guarda carga elétrica.
> - Não abandone aparelhos na calçada nem em terreno baldio: dá multa.

## Em Fortaleza

**Para doar:** o Emaús recebe eletrodomésticos para os seus bazares. A informação é antiga: confirme antes de levar.

**Para descartar:** os Ecopontos tradicionais recebem de graça. O Caminhão Limpezinha busca em casa, também de graça, de segunda a sábado, das 8h às 14h. Agende pelo [156](tel:156) ou pelo [0800 275 4400](tel:08002754400).

## Fontes

- [Prefeitura de Fortaleza: Caminhão Limpezinha (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [Prefeitura de Fortaleza: coleta seletiva](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)
- [Agência da Boa Notícia: doações ao Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)
- [Seu Paschoal: descarte de geladeiras](https://seupaschoal.blog.br/?p=1383)
- [Estadão: vazamento de gás (2018)](https://sao-paulo.estadao.com.br/blogs/seus-direitos/como-evitar-vazamento/)`,
    en: `## Prepare and carry it

1. **Works safely? Donate it.** Arrange it with a charity.
2. **Broken? Dispose of it.** Take it to an Ecoponto or book the Limpezinha lorry. Both are disposal, not donation.
3. **Defrost a fridge** and leave it whole. Keep children away: they can suffocate inside.
4. **Detach the gas cylinder** before moving a cooker.

## Goes here

- **To donate, at charities:** fridges, cookers and other appliances that work safely
- **To dispose of, at Ecopontos:** old or broken appliances

The map shows both kinds of place, so read the point's note. A broken appliance also counts as [Electronics](/guide/electronics); for a large one, phone first.

## Does not go here

- **[Gas cylinders](/advice/gas-cylinder):** return them to a dealer.
- **TVs, computers and anything with a lithium battery:** see [Electronics](/guide/electronics).
- **Loose batteries:** see [Batteries](/guide/batteries).

**Can you smell gas?** Touch no switch and light no flame. Open doors and windows, shut the valve if it is safe, and call the fire brigade on [193](tel:193) from outside.

> **Never**
>
> - Do not let children play in or near an unused fridge.
> - Do not remove a fridge's gas or oil: that needs a professional.
> - Do not take a microwave apart: it stores an electric charge.
> - Do not dump appliances on the pavement or on waste ground: you can be fined.

## In Fortaleza

**To donate:** Emaús takes appliances for its charity bazaars. This information is old, so check before you go.

**To dispose of it:** the traditional Ecopontos take it free of charge. The Limpezinha lorry collects from your home, also free, Monday to Saturday from 08:00 to 14:00. Book on [156](tel:156) or [0800 275 4400](tel:08002754400).

## Sources

- [Fortaleza City Council: the Limpezinha lorry (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [Fortaleza City Council: recycling news](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)
- [Agência da Boa Notícia: giving to Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)
- [Seu Paschoal: disposing of fridges](https://seupaschoal.blog.br/?p=1383)
- [Estadão: gas leaks (2018)](https://sao-paulo.estadao.com.br/blogs/seus-direitos/como-evitar-vazamento/)`,
  },
};
