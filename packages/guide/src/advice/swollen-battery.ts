import type { Advice } from "../answers";

export const swollenBattery: Advice = {
  title: { pt: "Bateria estufada ou danificada", en: "Swollen or damaged batteries" },
  summary: {
    pt: "Pare de usar, não recarregue e ligue para a assistência técnica do fabricante",
    en: "Stop using it, do not charge it, and phone the maker's service centre",
  },
  emergency: "battery-fire",
  body: {
    pt: `## O que fazer

1. **Tem fumaça, fogo, chiado ou estalos?** Deixe onde está, tire todo mundo, feche as portas e ligue [193](tel:193). Não volte.
2. **Está esquentando?** Só se for pequena e for seguro, tire da tomada e ponha ao ar livre, longe de portas, janelas e do que pega fogo. Se for grande, como a de bicicleta elétrica, saia e ligue [193](tel:193).
3. **Está fria? Pare de usar.** Com as mãos protegidas, ponha a bateria ou o aparelho inteiro em uma lata com areia seca, sem vedar.
4. **Deixe a lata à sombra,** fora dos cômodos da casa.
5. **Ligue para a assistência técnica do fabricante** antes de levar.

Estes passos são para baterias de lítio, como as de celular. Para outras, veja [Pilha vazando](/advice/leaking-battery) ou [Bateria de carro ou moto](/advice/car-battery).

> **Nunca**
>
> - Não recarregue nem ligue o aparelho, nem para apagar os dados.
> - Não fure a bateria nem toque nela sem proteger as mãos.
> - Não ponha no lixo nem em coletor de pilhas, celulares ou eletrônicos.

## Seu direito

Fabricantes, importadores, distribuidores e comerciantes devem manter um sistema de devolução de baterias (Lei 12.305/2010, art. 33). Ao ligar, avise que a sua está danificada.

## Fontes

- [Bombeiros de Nova Gales do Sul: baterias de lítio](https://fire.nsw.gov.au/page.php?id=9394)
- [Condado de Kane, EUA: baterias de lítio danificadas](https://kanecountyil.gov/Recycling/Pages/damagedlithiumbatteries.aspx)
- [Call2Recycle: baterias danificadas](https://call2recycle.ca/faqs/category/ddr-batteries/)
- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
    en: `## What to do

1. **Smoke, flames, hissing or popping?** Leave it where it is, get everyone out, close the doors and call [193](tel:193). Stay out.
2. **Getting hot?** Only if it is small and you can do so safely, unplug it and put it outdoors, clear of doors, windows and anything that burns. If it is large, like an e-bike's, get out and call [193](tel:193).
3. **Cool? Stop using it.** With your hands protected, pack the battery or the whole device in dry sand in an unsealed tin.
4. **Keep the tin in the shade,** outside your living space.
5. **Phone the maker's service centre** before taking it in.

These steps are for lithium batteries, such as a phone's. For others, see [Leaking batteries](/advice/leaking-battery) or [Car and motorcycle batteries](/advice/car-battery).

> **Never**
>
> - Do not charge the device or switch it on, even to erase it.
> - Do not pierce the battery or touch it with bare hands.
> - Do not put it in the rubbish or in a bin for batteries, phones or electronics.

## Your right

Makers, importers, distributors and sellers must run a take-back scheme for batteries (Law 12.305/2010, art. 33). When you phone, say that yours is damaged.

## Sources

- [Fire and Rescue NSW: lithium batteries](https://fire.nsw.gov.au/page.php?id=9394)
- [Kane County, USA: damaged lithium batteries](https://kanecountyil.gov/Recycling/Pages/damagedlithiumbatteries.aspx)
- [Call2Recycle: damaged batteries](https://call2recycle.ca/faqs/category/ddr-batteries/)
- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)`,
  },
};
