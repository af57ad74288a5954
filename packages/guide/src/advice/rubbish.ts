import type { Advice } from "../answers";

export const rubbish: Advice = {
  title: { pt: "Fralda, papel sujo e lixo comum", en: "Nappies and ordinary rubbish" },
  summary: {
    pt: "Ensaque e ponha no lixo comum, no horário da coleta",
    en: "Bag it and put it out with the ordinary rubbish at collection time",
  },
  body: {
    pt: `## O que fazer

1. **Separe dos recicláveis.** Fralda, papel higiênico, papel sujo, esponja e bituca de cigarro vão no lixo comum.
2. **Embrulhe e identifique** os [cacos](/advice/flat-glass), se houver.
3. **Ponha o saco para fora** só no horário da coleta.

Também ficam fora da reciclagem: palha de aço, cabo de panela, fotos, papel-carbono, papel encerado, comprovante de maquininha e tecido mofado.

> **Nunca**
>
> - Não ponha pilhas, lâmpadas fluorescentes, remédios nem agulhas no lixo comum.
> - Não queime lixo a céu aberto: é proibido.
> - Não jogue lixo na rua nem em terreno baldio: dá multa.

## Fontes

- [Diário do Nordeste: materiais aceitos nos Ecopontos](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Diário do Nordeste: onde descartar na capital (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [Lei 12.305/2010, art. 47](https://legjur.com/legislacao/art/lei_00123052010-47)`,
    en: `## What to do

1. **Keep it out of the recycling.** Nappies, toilet paper, soiled paper, sponges and cigarette ends go in the ordinary rubbish.
2. **Wrap and label** any [broken glass or crockery](/advice/flat-glass).
3. **Put the bag out** only at collection time.

Also keep these out of the recycling: steel wool, pan handles, photographs, carbon paper, waxed paper, till receipts and mouldy cloth.

> **Never**
>
> - Do not put batteries, fluorescent lamps, medicines or needles in the rubbish.
> - Do not burn rubbish in the open: it is banned.
> - Do not dump it in the street or on waste ground: you can be fined.

## Sources

- [Diário do Nordeste: materials the Ecopontos take](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Diário do Nordeste: where to take waste in Fortaleza (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [Law 12.305/2010, art. 47](https://legjur.com/legislacao/art/lei_00123052010-47)`,
  },
};
