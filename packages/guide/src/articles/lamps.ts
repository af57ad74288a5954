import type { Article } from "../article";

export const lamps: Article = {
  tip: {
    pt: "Leve a lâmpada inteira, em caixa ou enrolada em papel",
    en: "Carry lamps whole, boxed or wrapped in paper",
  },
  body: {
    pt: `## Como preparar e levar

1. **Veja se está inteira.** Fluorescente quebrada solta mercúrio: abra a janela, tire todos do cômodo e veja “Em caso de acidente”.
2. **Desligue a energia** e espere a lâmpada esfriar antes de tirar.
3. **Embale sem quebrar,** em uma caixa ou enrolada em papel.
4. **Leve a um ponto de lâmpadas.** Se for de LED, pergunte antes. Ecoponto não recebe fluorescentes.

## Vai aqui

- Fluorescentes compactas e tubulares
- Lâmpadas de vapor de sódio ou de mercúrio
- Lâmpadas de luz mista

Os pontos são para lâmpadas de uso doméstico. Se não souber o tipo, trate como fluorescente.

**[LED](/advice/led-lamp): pergunte no ponto.** Ela não tem mercúrio nem está na lista da Reciclus, o programa nacional de coleta. Mas o programa diz dar o mesmo tratamento a outros tipos deixados nos coletores.

## Não vai aqui

- **[Fluorescente quebrada](/advice/broken-lamp):** feche em um pote de vidro, como explicado abaixo, e pergunte ao ponto antes de levar.
- **[Incandescente e halógena](/advice/filament-lamp):** não têm mercúrio. Se nenhum ponto aceitar, embrulhe bem e ponha no lixo comum.
- **[Termômetro de mercúrio](/advice/mercury-thermometer):** guarde em estojo rígido e pergunte à prefeitura (em Fortaleza, [156](tel:156)). Se quebrou, afaste as crianças, abra as janelas e não varra nem aspire.

> **Nunca**
>
> - Não ponha lâmpada nenhuma junto com o vidro nem no coletor de eletrônicos.
> - Não jogue lâmpada fluorescente no lixo comum.
> - Não quebre um tubo para caber na caixa ou no coletor.
> - Não use aspirador nem vassoura nos cacos de uma fluorescente.

## Em caso de acidente

**Quebrou uma fluorescente?** Com uma lâmpada só, a exposição é pequena. Faça tudo com calma. Crianças e gestantes não devem limpar.

1. **Saia e deixe arejar.** Tire pessoas e animais, abra a janela e desligue o ar-condicionado.
2. **Espere 15 minutos** fora do cômodo.
3. **Recolha de luvas.** Use um papelão firme, depois fita adesiva e, por último, papel úmido. Nada de aspirador ou vassoura.
4. **Feche tudo em um pote de vidro** com tampa, ou em um saco bem vedado. É resíduo perigoso: deixe do lado de fora.
5. **Lave as mãos** e deixe o cômodo arejando por algumas horas. Pergunte a um ponto de lâmpadas antes de levar o pote.

Se alguém se ferir ou passar mal, ligue para o SAMU, [192](tel:192). Em Fortaleza, o centro de intoxicações (CIATox do IJF) atende 24 horas: [(85) 3255-5012](tel:+558532555012) ou [(85) 3255-5050](tel:+558532555050).

## Por que importa

Quando quebra, a lâmpada fluorescente libera mercúrio. Ele se acumula na cadeia alimentar e faz mal ao sistema nervoso.

## Seu direito

Fabricantes, importadores, distribuidores e comerciantes devem manter um sistema de devolução de lâmpadas fluorescentes, de vapor de sódio, de vapor de mercúrio e de luz mista (Lei 12.305/2010, art. 33, V). O artigo não cita as de LED.

A devolução é feita nos pontos da Reciclus, em lojas de todo o país. Nem toda loja que vende lâmpada tem coletor: ligue antes.

## Fontes

- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [eCycle: o programa Reciclus](https://ecycle.com.br/reciclus/)
- [Jornal Planeta Serra: as lâmpadas que a Reciclus recebe](https://jornalplanetaserra.com.br/?p=4391)
- [Haus: descarte de lâmpadas de LED](https://revistahaus.com.br/haus/decoracao/como-descartar-corretamente-lampadas-led)
- [Ceará Agora: descarte de lâmpadas](https://cearaagora.com.br/sua-lampada-queimou-veja-como-fazer-o-descarte-correto-do-material-para-evitar-problemas)
- [Stockton Recycles: fluorescente quebrada (2017)](https://stocktonrecycles.com/clean-broken-cfl)
- [Litetronics: como limpar os cacos](https://blog.litetronics.com/blog/broken-cfl-clean-up-guidelines)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Ministério da Saúde: centros de intoxicações (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
    en: `## Prepare and carry it

1. **Check it is whole.** A broken fluorescent lamp releases mercury: open a window, get everyone out of the room and see “In an accident”.
2. **Turn the power off** and let the lamp cool before taking it out.
3. **Pack it unbroken,** in a box or wrapped in paper.
4. **Take it to a lamp point.** For an LED, ask first. Ecopontos do not take fluorescent lamps.

## Goes here

- Compact fluorescent bulbs and fluorescent tubes
- Sodium and mercury-vapour lamps
- Mixed-light lamps

The points are for household lamps. If you are unsure of the type, treat it as fluorescent.

**[LEDs](/advice/led-lamp): ask the point.** They hold no mercury and are not listed by Reciclus, the national collection scheme. The scheme does say that other types left in its bins are handled in the same way.

## Does not go here

- **[A broken fluorescent lamp](/advice/broken-lamp):** seal it in a glass jar, as described below, and ask the point before you take it.
- **[Incandescent and halogen bulbs](/advice/filament-lamp):** they hold no mercury. If no point takes them, wrap them well and put them in the ordinary rubbish.
- **[A mercury thermometer](/advice/mercury-thermometer):** keep it in a rigid case and ask your city council (in Fortaleza, [156](tel:156)). If it has broken, keep children away, open the windows and do not sweep or vacuum.

> **Never**
>
> - Do not put any lamp in with glass or in an electronics bin.
> - Do not put a fluorescent lamp in the ordinary rubbish.
> - Do not snap a tube to make it fit a box or bin.
> - Do not vacuum or sweep up a broken fluorescent lamp.

## In an accident

**Broken a fluorescent lamp?** One lamp is a small exposure, so work calmly. Children and pregnant women should not do the cleaning.

1. **Clear and air the room.** Get people and pets out, open a window and turn off the air conditioning.
2. **Wait 15 minutes** outside the room.
3. **Pick it up with gloves on.** Use stiff card, then sticky tape, then damp paper. No vacuum cleaner and no broom.
4. **Seal it all in a glass jar** with a lid, or in a sealable bag. It is hazardous waste: keep it outdoors.
5. **Wash your hands** and air the room for several hours. Ask a lamp point before taking the jar there.

If anyone is hurt or feels ill, call an ambulance (SAMU) on [192](tel:192). In Fortaleza, the poison centre (CIATox at the IJF hospital) is open 24 hours: [(85) 3255-5012](tel:+558532555012) or [(85) 3255-5050](tel:+558532555050).

## Why it matters

A fluorescent lamp releases mercury when it breaks. Mercury builds up in the food chain and harms the nervous system.

## Your right

Makers, importers, distributors and sellers must run a take-back scheme for fluorescent, sodium, mercury-vapour and mixed-light lamps (Law 12.305/2010, art. 33, V). The article does not name LEDs.

You hand lamps back at Reciclus points, in shops across Brazil. Not every shop that sells lamps has a bin, so phone first.

## Sources

- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [eCycle: the Reciclus scheme](https://ecycle.com.br/reciclus/)
- [Jornal Planeta Serra: the lamps Reciclus takes](https://jornalplanetaserra.com.br/?p=4391)
- [Haus: disposing of LED bulbs](https://revistahaus.com.br/haus/decoracao/como-descartar-corretamente-lampadas-led)
- [Ceará Agora: disposing of lamps](https://cearaagora.com.br/sua-lampada-queimou-veja-como-fazer-o-descarte-correto-do-material-para-evitar-problemas)
- [Stockton Recycles: broken fluorescent bulbs (2017)](https://stocktonrecycles.com/clean-broken-cfl)
- [Litetronics: cleaning up a broken lamp](https://blog.litetronics.com/blog/broken-cfl-clean-up-guidelines)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Ministry of Health: poison centres (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
  },
};
