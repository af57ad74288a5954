import type { Advice } from "../answers";

export const mercuryThermometer: Advice = {
  title: { pt: "Termômetro de mercúrio", en: "Mercury thermometers" },
  summary: {
    pt: "Guarde em estojo rígido e pergunte no 156; se quebrou, afaste as crianças e areje",
    en: "Keep it in a rigid case and ask on 156; if broken, keep children away and air the room",
  },
  emergency: "mercury-spill",
  body: {
    pt: `## O que fazer

1. **Está inteiro?** Guarde em estojo rígido e pergunte à Prefeitura onde entregar, no [156](tel:156).
2. **Quebrou?** Afaste as crianças, abra as janelas e desligue ventilador e ar-condicionado.
3. **Junte as bolinhas usando luvas e máscara,** com papelão, seringa sem agulha e fita adesiva. Nada de aspirador ou vassoura.
4. **Ponha em um pote rígido,** cubra com água, feche bem e identifique. Pergunte no [156](tel:156) onde entregar.

Termômetro digital vai com os [Eletrônicos](/guide/electronics).

> **Nunca**
>
> - Não use aspirador nem vassoura no mercúrio.
> - Não jogue no ralo nem no lixo.
> - Não ponha junto com vidro, lâmpadas ou remédios.

## Fontes

- [Catraca Livre: termômetro de mercúrio (2017)](https://catracalivre.com.br/saude-bem-estar/termometro-com-mercurio-sera-proibido-partir-de-2019)
- [Condado de Otter Tail, EUA: limpeza de mercúrio](https://co.otter-tail.mn.us/244/Cleanup-Disposal)`,
    en: `## What to do

1. **Is it whole?** Keep it in a rigid case and ask the city council where to take it, on [156](tel:156).
2. **Has it broken?** Keep children away, open the windows and turn off fans and air conditioning.
3. **In gloves and a mask, gather the beads** with card, a syringe with no needle and sticky tape. No vacuum cleaner and no broom.
4. **Put them in a hard container,** cover with water, seal and label it. Ask on [156](tel:156) where to take it.

A digital thermometer goes with [Electronics](/guide/electronics).

> **Never**
>
> - Do not vacuum or sweep up mercury.
> - Do not put it down a drain or in the rubbish.
> - Do not put it in with glass, lamps or medicines.

## Sources

- [Catraca Livre: mercury thermometers (2017)](https://catracalivre.com.br/saude-bem-estar/termometro-com-mercurio-sera-proibido-partir-de-2019)
- [Otter Tail County, USA: cleaning up mercury](https://co.otter-tail.mn.us/244/Cleanup-Disposal)`,
  },
};
