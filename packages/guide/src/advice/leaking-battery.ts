import type { Advice } from "../answers";

export const leakingBattery: Advice = {
  title: { pt: "Pilha vazando", en: "Leaking batteries" },
  summary: {
    pt: "Use luvas, ensaque a pilha sozinha e pergunte ao ponto antes de levar",
    en: "Wear gloves, bag the battery on its own and ask the point before you go",
  },
  askAt: "batteries",
  emergency: "chemical-splash",
  body: {
    pt: `## O que fazer

1. **Veja se é pilha comum ou alcalina.** Se for [de lítio](/advice/swollen-battery) ou [de carro](/advice/car-battery), os passos são outros.
2. **Use luvas.** O líquido é corrosivo.
3. **Ensaque a pilha sozinha** e deixe longe de crianças.
4. **Pergunte a um ponto de pilhas** antes de levar. Ecoponto não recebe.

**Pegou na pele?** Lave com água por pelo menos 15 minutos. **Nos olhos?** Comece já a lavar, sem esfregar, ligue [192](tel:192) e continue por pelo menos 30 minutos.

> **Nunca**
>
> - Não toque no líquido sem luvas.
> - Não passe vinagre nem bicarbonato na pele ou nos olhos.
> - Não jogue a pilha no lixo.

## Seu direito

Toda loja que vende pilhas deve oferecer coleta (Resolução CONAMA 401/2008). Nem todas têm coletor: ligue antes e avise que a pilha vazou.

## Fontes

- [Panasonic: vazamento de pilhas, em polonês](https://panasonic-batteries.com/pl/faq/jak-nale%C5%BCy-traktowa%C4%87-ciecz-wydobywaj%C4%85c%C4%85-si%C4%99-z-baterii)
- [Licenciamento Ambiental: a Resolução CONAMA 401/2008](https://licenciamentoambiental.eng.br/mais-sobre-a-nova-resolucao-conama-de-pilhas-e-baterias/)`,
    en: `## What to do

1. **Check it is a zinc or alkaline battery.** The steps differ for [lithium](/advice/swollen-battery) and [car batteries](/advice/car-battery).
2. **Wear gloves.** The fluid is corrosive.
3. **Bag the battery on its own** and keep it from children.
4. **Ask a battery point** before you go. Ecopontos do not take batteries.

**On the skin?** Rinse with water for at least 15 minutes. **In the eyes?** Start rinsing at once, without rubbing, call [192](tel:192) and keep rinsing for at least 30 minutes.

> **Never**
>
> - Do not touch the fluid with bare hands.
> - Do not put vinegar or bicarbonate on skin or eyes.
> - Do not put the battery in the rubbish.

## Your right

Every shop that sells batteries must offer collection (CONAMA Resolution 401/2008). Not all have a bin, so phone first and say that it has leaked.

## Sources

- [Panasonic: leaking batteries, in Polish](https://panasonic-batteries.com/pl/faq/jak-nale%C5%BCy-traktowa%C4%87-ciecz-wydobywaj%C4%85c%C4%85-si%C4%99-z-baterii)
- [Licenciamento Ambiental: CONAMA Resolution 401/2008](https://licenciamentoambiental.eng.br/mais-sobre-a-nova-resolucao-conama-de-pilhas-e-baterias/)`,
  },
};
