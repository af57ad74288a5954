import type { Article } from "../article";

export const pruning: Article = {
  tip: {
    pt: "Amarre os galhos em feixes e use luvas",
    en: "Tie branches in bundles and wear gloves",
  },
  body: {
    pt: `## Como preparar e levar

1. **Olhe a fiação.** Se houver galho perto da rede elétrica, não corte por conta própria: chame a Enel.
2. **Use luvas.** Pode haver escorpião entre os galhos.
3. **Amarre em feixes,** sem misturar com o lixo de casa.

## Vai aqui

- Galhos cortados
- Ramos e folhas da poda

## Não vai aqui

- **[Restos de comida](/advice/food-scraps):** o Ecoponto não recebe. Vão no lixo comum.
- **Tijolo e concreto:** veja [Entulho](/guide/debris).
- **Móveis de madeira:** veja [Móveis](/guide/furniture).
- **[Veneno de jardim e a embalagem dele](/advice/pesticide):** siga o rótulo e ligue para o fabricante.

> **Nunca**
>
> - Não queime galhos nem folhas: é proibido.
> - Não corte galhos perto da rede elétrica.
> - Não derrube árvore sem autorização da Prefeitura.
> - Não jogue restos de poda na rua nem em terreno baldio: dá multa.

## Em Fortaleza

Os Ecopontos recebem restos de poda de graça. Para derrubar uma árvore, é preciso autorização da Prefeitura, mesmo em terreno particular.

Denuncie o descarte irregular pelo [156](tel:156).

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário Oficial: autorização para corte de árvores (2019)](https://diaoficial.com/linkdo/863382/diario-oficial-no-16558--20190802?docid=11903&page=39&pageid=863382)
- [Lei 12.305/2010, art. 47](https://legjur.com/legislacao/art/lei_00123052010-47)
- [O Povo: descarte irregular em Fortaleza (2026)](https://opovo.com.br/noticias/fortaleza/2026/01/09/ferro-velho-sem-alvara-e-descoberto-apos-flagra-de-lixo-irregular-em-fortaleza.html)`,
    en: `## Prepare and carry it

1. **Look for power lines.** If a branch is near one, do not cut it yourself: call Enel.
2. **Wear gloves.** There may be scorpions among the branches.
3. **Tie it in bundles,** with no household rubbish mixed in.

## Goes here

- Cut branches
- Twigs and leaves from pruning

## Does not go here

- **[Food scraps](/advice/food-scraps):** Ecopontos refuse them. They go in the ordinary rubbish.
- **Brick and concrete:** see [Construction debris](/guide/debris).
- **Wooden furniture:** see [Furniture](/guide/furniture).
- **[Garden pesticides and their containers](/advice/pesticide):** follow the label and phone the maker.

> **Never**
>
> - Do not burn branches or leaves: it is banned.
> - Do not cut branches near power lines.
> - Do not fell a tree without a city permit.
> - Do not dump prunings in the street or on waste ground: you can be fined.

## In Fortaleza

The Ecopontos take prunings free of charge. Felling a tree needs a city permit, even on private land.

Report dumping on [156](tel:156).

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Official gazette: tree-felling permits (2019)](https://diaoficial.com/linkdo/863382/diario-oficial-no-16558--20190802?docid=11903&page=39&pageid=863382)
- [Law 12.305/2010, art. 47](https://legjur.com/legislacao/art/lei_00123052010-47)
- [O Povo: illegal dumping in Fortaleza (2026)](https://opovo.com.br/noticias/fortaleza/2026/01/09/ferro-velho-sem-alvara-e-descoberto-apos-flagra-de-lixo-irregular-em-fortaleza.html)`,
  },
};
