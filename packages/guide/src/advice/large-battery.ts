import type { Advice } from "../answers";

export const largeBattery: Advice = {
  title: { pt: "Bateria de nobreak ou bicicleta", en: "UPS and e-bike batteries" },
  summary: {
    pt: "Ligue para o revendedor e combine a devolução",
    en: "Phone the dealer and arrange to hand it back",
  },
  emergency: "battery-fire",
  body: {
    pt: `## O que fazer

1. **Confira a bateria.** Se esquenta, chia ou solta fumaça, não mexa: saia e ligue [193](tel:193). Se estufou, mas está fria, veja [Bateria estufada](/advice/swollen-battery).
2. **Se estiver sem dano, cubra os polos com fita.** Guarde em lugar fresco e seco.
3. **Ligue para o revendedor** do nobreak ou da bicicleta elétrica e pergunte como devolver.

> **Nunca**
>
> - Não ponha no lixo nem no coletor de pilhas, e não leve a um Ecoponto.
> - Não abra, não amasse nem queime a bateria.
> - Não deixe no carro estacionado.

## Seu direito

Fabricantes, importadores, distribuidores e comerciantes devem manter um sistema de devolução de baterias (Lei 12.305/2010, art. 33).

## Fontes

- [Bombeiros de Nova Gales do Sul: baterias de lítio](https://fire.nsw.gov.au/page.php?id=9394)
- [Governo do Tennessee, EUA: baterias de lítio](https://tn.gov/environment/program-areas/solid-waste/materials-management-program/bopae/batteries/lithium.html)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
    en: `## What to do

1. **Check the battery.** If it is getting hot, hissing or smoking, leave it: get out and call [193](tel:193). If it is swollen but cool, see [Swollen batteries](/advice/swollen-battery).
2. **If it is undamaged, tape the terminals.** Keep it somewhere cool and dry.
3. **Phone the UPS or e-bike dealer** and ask how to hand it back.

> **Never**
>
> - Do not put it in the rubbish or a bin for small batteries, or take it to an Ecoponto.
> - Do not open, crush or burn it.
> - Do not leave it in a parked car.

## Your right

Makers, importers, distributors and sellers must run a take-back scheme for batteries (Law 12.305/2010, art. 33).

## Sources

- [Fire and Rescue NSW: lithium batteries](https://fire.nsw.gov.au/page.php?id=9394)
- [State of Tennessee, USA: lithium batteries](https://tn.gov/environment/program-areas/solid-waste/materials-management-program/bopae/batteries/lithium.html)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
  },
};
