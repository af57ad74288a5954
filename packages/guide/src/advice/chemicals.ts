import type { Advice } from "../answers";

export const chemicals: Advice = {
  title: { pt: "Solvente, combustível e cáustico", en: "Solvents, fuel and caustics" },
  summary: {
    pt: "Mantenha fechado e pergunte à Prefeitura, no 156, onde entregar",
    en: "Keep it closed and ask the city council on 156 where to take it",
  },
  emergency: "chemical-splash",
  body: {
    pt: `## O que fazer

1. **Mantenha na embalagem, bem fechada,** longe de crianças e dos outros resíduos.
2. **Evite o contato.** A soda cáustica queima a pele e os olhos.
3. **Pergunte à Prefeitura onde entregar,** no [156](tel:156). Ecoponto não recebe produtos químicos.

**Alguém engoliu?** Ligue [192](tel:192) sem esperar sintomas. Não provoque vômito nem dê leite ou água. Guarde a embalagem.

> **Nunca**
>
> - Não despeje na pia, no ralo nem no vaso sanitário.
> - Não misture com entulho nem com óleo usado.
> - Não ponha no lixo comum nem na reciclagem.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [UOL: os riscos da soda cáustica (2020)](https://uol.com.br/tilt/noticias/redacao/2020/02/15/ha-riscos-do-uso-de-soda-caustica-na-fabricacao-caseira-de-sabao.htm)
- [Alvo Notícias: o que fazer em uma intoxicação (2022)](https://alvonoticias.com/noticia/17836/saiba-o-que-fazer-diante-de-um-caso-de-intoxicacao)`,
    en: `## What to do

1. **Keep it tightly closed in its container,** away from children and other waste.
2. **Avoid contact.** Caustic soda burns skin and eyes.
3. **Ask the city council where to take it,** on [156](tel:156). Ecopontos do not take chemicals.

**Has someone swallowed it?** Call [192](tel:192) without waiting for symptoms. Do not make them vomit or give milk or water. Keep the container.

> **Never**
>
> - Do not pour it down a sink, drain or toilet.
> - Do not mix it with rubble or used oil.
> - Do not put it in the rubbish or recycling.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [UOL: the risks of caustic soda (2020)](https://uol.com.br/tilt/noticias/redacao/2020/02/15/ha-riscos-do-uso-de-soda-caustica-na-fabricacao-caseira-de-sabao.htm)
- [Alvo Notícias: what to do in a poisoning (2022)](https://alvonoticias.com/noticia/17836/saiba-o-que-fazer-diante-de-um-caso-de-intoxicacao)`,
  },
};
