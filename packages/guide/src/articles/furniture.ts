import type { Article } from "../article";

export const furniture: Article = {
  tip: {
    pt: "Doe o que ainda serve: Ecoponto é descarte, não doação",
    en: "Donate what is usable: an Ecoponto is disposal, not donation",
  },
  body: {
    pt: `## Como preparar e levar

1. **Ainda serve? Doe.** Se o móvel está firme e sem cupim ou outra praga, combine a entrega com uma instituição.
2. **Não serve mais? Descarte.** Leve a um Ecoponto ou agende o Caminhão Limpezinha. Os dois são descarte, não doação.
3. **Junte os parafusos** em um saquinho.
4. **Cubra vidros e pregos** antes de carregar.

## Vai aqui

- **Para doar, em instituições:** móveis firmes e sem pragas
- **Para descartar, em Ecopontos:** móveis quebrados ou que não servem mais

O mapa mostra os dois tipos de lugar. Leia a observação do ponto antes de sair.

## Não vai aqui

- **Geladeira e fogão:** veja [Eletrodomésticos](/guide/appliances).
- **TV e computador:** veja [Eletrônicos](/guide/electronics).
- **Restos de obra:** veja [Entulho](/guide/debris).
- **[Espelho ou vidro solto](/advice/flat-glass):** embrulhe, identifique e ponha no lixo comum. Se for grande, pergunte em um Ecoponto.

> **Nunca**
>
> - Não abandone móveis na calçada nem em terreno baldio: dá multa.
> - Não deixe móveis para o caminhão do lixo: ele não leva.
> - Não doe móvel com cupim ou outra praga.

## Em Fortaleza

**Para doar:** o Emaús recebe móveis para os seus bazares. A informação é antiga: confirme antes de levar.

**Para descartar:** os Ecopontos recebem de graça. O Caminhão Limpezinha busca em casa, também de graça, de segunda a sábado, das 8h às 14h. Agende pelo [156](tel:156) ou pelo [0800 275 4400](tel:08002754400).

## Fontes

- [Prefeitura de Fortaleza: Caminhão Limpezinha (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Agência da Boa Notícia: doações ao Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)`,
    en: `## Prepare and carry it

1. **Still usable? Donate it.** If it is sound and free of termites and other pests, arrange it with a charity.
2. **No longer usable? Dispose of it.** Take it to an Ecoponto or book the Limpezinha lorry. Both are disposal, not donation.
3. **Put the screws** in a small bag.
4. **Cover glass and nails** before you carry it.

## Goes here

- **To donate, at charities:** sound, pest-free furniture
- **To dispose of, at Ecopontos:** broken or worn-out furniture

The map shows both kinds of place. Read the point's note before you set off.

## Does not go here

- **Fridges and cookers:** see [Appliances](/guide/appliances).
- **TVs and computers:** see [Electronics](/guide/electronics).
- **Building waste:** see [Construction debris](/guide/debris).
- **[Loose mirrors and panes](/advice/flat-glass):** wrap, label and put in the ordinary rubbish. For a large one, ask at an Ecoponto.

> **Never**
>
> - Do not dump furniture on the pavement or on waste ground: you can be fined.
> - Do not leave furniture for the refuse lorry: it will not take it.
> - Do not donate furniture with termites or other pests.

## In Fortaleza

**To donate:** Emaús takes furniture for its charity bazaars. This information is old, so check before you go.

**To dispose of it:** the Ecopontos take it free of charge. The Limpezinha lorry collects from your home, also free, Monday to Saturday from 08:00 to 14:00. Book on [156](tel:156) or [0800 275 4400](tel:08002754400).

## Sources

- [Fortaleza City Council: the Limpezinha lorry (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Agência da Boa Notícia: giving to Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)`,
  },
};
