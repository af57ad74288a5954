import type { Advice } from "../answers";

export const ledLamp: Advice = {
  title: { pt: "Lâmpada de LED", en: "LED bulbs" },
  summary: {
    pt: "Pergunte a um ponto de lâmpadas se ele recebe as de LED",
    en: "Ask a lamp point whether it takes LEDs",
  },
  askAt: "lamps",
  body: {
    pt: `## O que fazer

1. **Veja se é mesmo de LED,** que não tem mercúrio. Se não souber o tipo, trate como [fluorescente](/guide/lamps).
2. **Desligue a energia** e espere esfriar antes de tirar.
3. **Embale** em uma caixa ou enrole em papel.
4. **Pergunte a um ponto de lâmpadas** antes de levar.

A lâmpada de LED não é citada no art. 33 da Lei 12.305/2010 nem está na lista da Reciclus, o programa nacional de coleta. Mas o programa diz dar o mesmo tratamento a outros tipos deixados nos coletores.

> **Nunca**
>
> - Não ponha lâmpada junto com o vidro.
> - Não ponha lâmpada no coletor de eletrônicos.

## Fontes

- [Haus: descarte de lâmpadas de LED](https://revistahaus.com.br/haus/decoracao/como-descartar-corretamente-lampadas-led)
- [Jornal Planeta Serra: as lâmpadas que a Reciclus recebe](https://jornalplanetaserra.com.br/?p=4391)
- [Green Eletron: perguntas frequentes](https://greeneletron.org.br/perguntas-frequentes/)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
    en: `## What to do

1. **Check it is an LED,** which holds no mercury. If you are unsure of the type, treat it as [fluorescent](/guide/lamps).
2. **Turn the power off** and let it cool before taking it out.
3. **Pack it** in a box or wrap it in paper.
4. **Ask a lamp point** before you go.

LEDs are not named in art. 33 of Law 12.305/2010 or listed by Reciclus, the national collection scheme. The scheme does say that other types left in its bins are handled in the same way.

> **Never**
>
> - Do not put a bulb in with glass.
> - Do not put a bulb in an electronics bin.

## Sources

- [Haus: disposing of LED bulbs](https://revistahaus.com.br/haus/decoracao/como-descartar-corretamente-lampadas-led)
- [Jornal Planeta Serra: the lamps Reciclus takes](https://jornalplanetaserra.com.br/?p=4391)
- [Green Eletron: common questions](https://greeneletron.org.br/perguntas-frequentes/)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
  },
};
