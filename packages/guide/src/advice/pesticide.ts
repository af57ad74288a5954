import type { Advice } from "../answers";

export const pesticide: Advice = {
  title: { pt: "Venenos e agrotóxicos", en: "Poisons and pesticides" },
  summary: {
    pt: "Mantenha fechado, siga o rótulo e ligue para o fabricante ou para quem vendeu",
    en: "Keep it closed, follow the label and phone the maker or the seller",
  },
  emergency: "poisoning",
  body: {
    pt: `## O que fazer

1. **Mantenha na embalagem, bem fechada,** longe de crianças.
2. **Siga o que o rótulo diz** sobre o descarte.
3. **É de uso doméstico?** Ligue para o fabricante ou pergunte à Prefeitura, no [156](tel:156). Ecoponto não recebe.
4. **É agrotóxico?** Devolva a quem vendeu. Ligue antes.

> **Nunca**
>
> - Não despeje no ralo nem na terra.
> - Não queime nem misture venenos.
> - Não reutilize a embalagem nem a ponha com os recicláveis.

## Seu direito

Fabricantes, importadores, distribuidores e comerciantes de agrotóxicos devem manter um sistema de devolução (Lei 12.305/2010, art. 33).

## Fontes

- [Universidade Estadual de Ohio: descarte de pesticidas (2012)](https://ehs.osu.edu/kb/safe-disposal-pesticides)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)`,
    en: `## What to do

1. **Keep it tightly closed in its container,** away from children.
2. **Follow what the label says** about disposal.
3. **A household poison?** Phone the maker, or ask the city council on [156](tel:156). Ecopontos do not take it.
4. **A farm pesticide?** Return it to the seller. Phone first.

> **Never**
>
> - Do not pour it down a drain or on the ground.
> - Do not burn or mix pesticides.
> - Do not reuse the container or put it in with recycling.

## Your right

Makers, importers, distributors and sellers of farm pesticides must run a take-back scheme (Law 12.305/2010, art. 33).

## Sources

- [Ohio State University: disposing of pesticides (2012)](https://ehs.osu.edu/kb/safe-disposal-pesticides)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)`,
  },
};
