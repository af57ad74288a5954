import type { Advice } from "../answers";

export const brokenLamp: Advice = {
  title: { pt: "Lâmpada fluorescente quebrada", en: "Broken fluorescent lamps" },
  summary: {
    pt: "Abra a janela, tire todos do cômodo e espere 15 minutos antes de limpar",
    en: "Open a window, clear the room and wait 15 minutes before cleaning up",
  },
  emergency: "lamp-break",
  body: {
    pt: `## O que fazer

1. **Saia e deixe arejar.** Tire pessoas e animais, abra a janela e desligue o ar-condicionado.
2. **Espere 15 minutos.** Crianças e gestantes não devem limpar.
3. **Recolha de luvas,** sem aspirador nem vassoura. Use um papelão firme, depois fita adesiva e, por último, papel úmido.
4. **Feche tudo em um pote de vidro** com tampa, ou em um saco bem vedado. É resíduo perigoso: deixe do lado de fora.
5. **Lave as mãos** e deixe o cômodo arejando por algumas horas.
6. **Pergunte antes de levar o pote** a um ponto de [lâmpadas](/guide/lamps). Se não aceitarem, mantenha fechado e pergunte à Prefeitura, no [156](tel:156).

A fluorescente solta mercúrio ao quebrar, mas com uma lâmpada só a exposição é pequena: faça tudo com calma. As de [LED](/advice/led-lamp) e as [incandescentes](/advice/filament-lamp) não têm mercúrio. Se não souber o tipo, trate como fluorescente.

> **Nunca**
>
> - Não use aspirador nem vassoura.
> - Não ponha os cacos no lixo comum nem junto com o vidro.
> - Não leve a um Ecoponto: ele não recebe fluorescentes.

## Fontes

- [Stockton Recycles: fluorescente quebrada (2017)](https://stocktonrecycles.com/clean-broken-cfl)
- [Litetronics: como limpar os cacos](https://blog.litetronics.com/blog/broken-cfl-clean-up-guidelines)
- [eCycle: o programa Reciclus](https://ecycle.com.br/reciclus/)`,
    en: `## What to do

1. **Clear and air the room.** Get people and pets out, open a window and turn off the air conditioning.
2. **Wait 15 minutes.** Children and pregnant women should not do the cleaning.
3. **Pick it up with gloves on,** with no vacuum cleaner or broom. Use stiff card, then sticky tape, then damp paper.
4. **Seal it all in a glass jar** with a lid, or in a sealable bag. It is hazardous waste: keep it outdoors.
5. **Wash your hands** and air the room for several hours.
6. **Ask before taking the jar** to a [lamp](/guide/lamps) point. If they refuse it, keep it closed and ask the city council on [156](tel:156).

A fluorescent lamp releases mercury when it breaks, but one lamp is a small exposure, so work calmly. [LED](/advice/led-lamp) and [incandescent](/advice/filament-lamp) bulbs hold no mercury. If you are unsure of the type, treat it as fluorescent.

> **Never**
>
> - Do not vacuum or sweep.
> - Do not put the pieces in the rubbish or in with glass.
> - Do not take it to an Ecoponto: they refuse fluorescent lamps.

## Sources

- [Stockton Recycles: broken fluorescent bulbs (2017)](https://stocktonrecycles.com/clean-broken-cfl)
- [Litetronics: cleaning up a broken lamp](https://blog.litetronics.com/blog/broken-cfl-clean-up-guidelines)
- [eCycle: the Reciclus scheme](https://ecycle.com.br/reciclus/)`,
  },
};
