import type { Advice } from "../answers";

export const vetMedicine: Advice = {
  title: { pt: "Remédio veterinário", en: "Veterinary medicines" },
  summary: {
    pt: "Guarde na embalagem e pergunte ao veterinário onde entregar",
    en: "Keep it in its packaging and ask your vet where to take it",
  },
  askAt: "medicines",
  emergency: "poisoning",
  body: {
    pt: `## O que fazer

1. **Deixe na embalagem** e guarde trancado, longe de crianças.
2. **Separe agulhas e seringas.** Veja [como descartá-las](/advice/needles).
3. **Pergunte ao veterinário** onde entregar.
4. **Ligue antes de levar a uma farmácia.** O sistema nacional de devolução não inclui remédios veterinários.

A Farmácia-Escola da UFC anunciou em 2019 que receberia remédios de animais. A informação é antiga: confirme antes de levar.

> **Nunca**
>
> - Não jogue remédio na pia nem no vaso sanitário.
> - Não ponha no lixo nem na reciclagem.

## Fontes

- [Sincofarma SP: devolução de medicamentos](https://sincofarmasp.com.br/?p=160332)
- [Diário do Nordeste: coleta de remédios na UFC](https://diariodonordeste.verdesmares.com.br/editorias/metro/online/ufc-implementa-a-partir-de-junho-um-posto-de-coleta-de-medicamentos-vencidos-1.2105360)`,
    en: `## What to do

1. **Leave it in its packaging** and lock it away from children.
2. **Set aside needles and syringes.** See [how to dispose of them](/advice/needles).
3. **Ask your vet** where to take it.
4. **Phone before taking it to a pharmacy.** The national take-back scheme excludes veterinary medicines.

UFC's Farmácia-Escola announced in 2019 that it would take animal medicines. This information is old, so check before you go.

> **Never**
>
> - Do not put medicine down a sink or toilet.
> - Do not put it in the rubbish or recycling.

## Sources

- [Sincofarma SP: the medicine take-back scheme](https://sincofarmasp.com.br/?p=160332)
- [Diário do Nordeste: medicine collection at UFC](https://diariodonordeste.verdesmares.com.br/editorias/metro/online/ufc-implementa-a-partir-de-junho-um-posto-de-coleta-de-medicamentos-vencidos-1.2105360)`,
  },
};
