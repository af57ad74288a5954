import type { Article } from "../article";

export const books: Article = {
  tip: {
    pt: "Doe livros completos, secos e sem mofo",
    en: "Give books that are complete, dry and free of mould",
  },
  body: {
    pt: `## Como preparar e levar

1. **Folheie cada livro.** Ele deve estar completo, seco e sem mofo.
2. **Pergunte antes à biblioteca,** principalmente se forem didáticos antigos.
3. **Leve em caixa ou sacola,** protegidos da chuva.

## Vai aqui

- Livros em bom estado, com todas as páginas
- Livros didáticos, se o ponto confirmar que recebe

## Não vai aqui

- **Livros rasgados ou incompletos:** se estiverem limpos e secos, mande para a reciclagem. Veja [Papel](/guide/paper).
- **Jornais, revistas velhas e folhas soltas:** veja [Papel](/guide/paper).
- **Livros mofados ou sujos:** vão no [lixo comum](/advice/rubbish).

> **Nunca**
>
> - Não doe livro mofado ou úmido.
> - Não queime livros a céu aberto: é proibido.

## Em Fortaleza

O Emaús recebe livros para os seus bazares. A informação é antiga: confirme antes de levar.

O Re-ciclo busca livros em alguns bairros, com agendamento, mas para reciclar, não para doar. Confirme se ele atende o seu.

## Fontes

- [Agência da Boa Notícia: doações ao Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)
- [Câmara Municipal de Fortaleza: o Re-ciclo (2022)](https://cmfor.ce.gov.br/2022/09/08/moradores-e-comerciantes-de-cinco-bairros-ja-podem-solicitar-coleta-seletiva-de-materiais-reciclaveis/)`,
    en: `## Prepare and carry it

1. **Leaf through each book.** It should be complete, dry and free of mould.
2. **Ask the library first,** especially about old textbooks.
3. **Carry them in a box or bag,** out of the rain.

## Goes here

- Books in good condition, with all their pages
- Textbooks, if the point confirms that it takes them

## Does not go here

- **Torn or incomplete books:** if clean and dry, recycle them. See [Paper](/guide/paper).
- **Newspapers, old magazines and loose sheets:** see [Paper](/guide/paper).
- **Mouldy or soiled books:** these go in the [ordinary rubbish](/advice/rubbish).

> **Never**
>
> - Do not donate a mouldy or damp book.
> - Do not burn books in the open: it is banned.

## In Fortaleza

Emaús takes books for its charity bazaars. This information is old, so check before you go.

Re-ciclo collects books in some neighbourhoods, by appointment, but for recycling, not donation. Check that it covers yours.

## Sources

- [Agência da Boa Notícia: giving to Emaús](https://boanoticia.org.br/movimento-emaus-amor-e-vida-arrecada-doacoes-para-reforcar-trabalhos/)
- [Câmara Municipal de Fortaleza: Re-ciclo (2022)](https://cmfor.ce.gov.br/2022/09/08/moradores-e-comerciantes-de-cinco-bairros-ja-podem-solicitar-coleta-seletiva-de-materiais-reciclaveis/)`,
  },
};
