import type { Advice } from "../answers";

export const gasCylinder: Advice = {
  title: { pt: "Botijão de gás e extintor", en: "Gas cylinders and extinguishers" },
  summary: {
    pt: "Devolva a um revendedor, sem cortar nem esvaziar",
    en: "Return it to a dealer, without cutting or venting it",
  },
  emergency: "gas-leak",
  body: {
    pt: `## O que fazer

1. **Sentiu cheiro de gás?** Não toque em interruptor nem acenda fogo. Abra portas e janelas, feche o registro se for seguro e ligue [193](tel:193) do lado de fora.
2. **Deixe o botijão ou extintor inteiro,** mesmo que pareça vazio.
3. **Devolva a um revendedor** de gás ou de extintores. Ligue antes.

> **Nunca**
>
> - Não corte nem tente esvaziar.
> - Não venda como sucata nem ponha com os metais.

## Fontes

- [Estadão: vazamento de gás (2018)](https://sao-paulo.estadao.com.br/blogs/seus-direitos/como-evitar-vazamento/)`,
    en: `## What to do

1. **Can you smell gas?** Touch no switch and light no flame. Open doors and windows, shut the valve if it is safe, and call [193](tel:193) from outside.
2. **Leave the cylinder or extinguisher whole,** even if it seems empty.
3. **Return it to a dealer** in gas or extinguishers. Phone first.

> **Never**
>
> - Do not cut it or try to vent it.
> - Do not sell it as scrap or put it in with metals.

## Sources

- [Estadão: gas leaks (2018)](https://sao-paulo.estadao.com.br/blogs/seus-direitos/como-evitar-vazamento/)`,
  },
};
