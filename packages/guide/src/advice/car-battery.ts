import type { Advice } from "../answers";

export const carBattery: Advice = {
  title: { pt: "Bateria de carro ou moto", en: "Car and motorcycle batteries" },
  summary: {
    pt: "Leve em pé, usando luvas, a uma loja que venda essas baterias",
    en: "Wear gloves and carry it upright to a shop that sells these batteries",
  },
  emergency: "chemical-splash",
  body: {
    pt: `## O que fazer

1. **Use luvas.** A bateria tem chumbo e ácido sulfúrico.
2. **Mantenha em pé,** também no transporte.
3. **Devolva a uma loja que venda essas baterias.** Ligue antes.

**Ácido na pele ou nos olhos?** Comece já a lavar com água e ligue [192](tel:192). Não use vinagre nem bicarbonato.

> **Nunca**
>
> - Não abra a bateria nem tire o ácido.
> - Não ponha no lixo nem no coletor de pilhas.
> - Não leve a um Ecoponto: ele não recebe baterias.

## Seu direito

Toda loja que vende baterias deve oferecer coleta (Resolução CONAMA 401/2008). Não está confirmado que ela tenha de aceitar marcas que não vende.

## Fontes

- [FecomercioSP: baterias automotivas](https://fecomercio.com.br/noticia/como-fazer-o-descarte-adequado-de-baterias-automotivas)
- [Licenciamento Ambiental: a Resolução CONAMA 401/2008](https://licenciamentoambiental.eng.br/mais-sobre-a-nova-resolucao-conama-de-pilhas-e-baterias/)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
    en: `## What to do

1. **Wear gloves.** The battery holds lead and sulphuric acid.
2. **Keep it upright,** on the journey too.
3. **Return it to a shop that sells these batteries.** Phone first.

**Acid on the skin or in the eyes?** Start rinsing with water at once and call [192](tel:192). Do not use vinegar or bicarbonate.

> **Never**
>
> - Do not open the battery or drain the acid.
> - Do not put it in the rubbish or in a bin for small batteries.
> - Do not take it to an Ecoponto: they refuse batteries.

## Your right

Every shop that sells batteries must offer collection (CONAMA Resolution 401/2008). Whether it must take brands it does not sell is unconfirmed.

## Sources

- [FecomercioSP: car batteries](https://fecomercio.com.br/noticia/como-fazer-o-descarte-adequado-de-baterias-automotivas)
- [Licenciamento Ambiental: CONAMA Resolution 401/2008](https://licenciamentoambiental.eng.br/mais-sobre-a-nova-resolucao-conama-de-pilhas-e-baterias/)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
  },
};
