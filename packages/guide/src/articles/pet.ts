import type { Article } from "../article";

export const pet: Article = {
  tip: {
    pt: "Esvazie, tire a tampa e amasse a garrafa",
    en: "Empty the bottle, take off the cap and squash it",
  },
  body: {
    pt: `## Como preparar e levar

1. **Veja o que havia nela.** Garrafa que guardou combustível, veneno ou agulhas não vai para a reciclagem.
2. **Esvazie.** Passe uma água, se precisar.
3. **Tire a tampa e amasse** a garrafa.

## Vai aqui

- Garrafas de água
- Garrafas de refrigerante

Na dúvida, procure o número 1 no símbolo de reciclagem: é o código do PET.

## Não vai aqui

- **Tampas:** veja [Tampinhas](/guide/caps).
- **Potes, sacolas e outros plásticos:** veja [Plásticos](/guide/plastics).
- **Garrafa com óleo de cozinha usado:** deixe tampada e veja [Óleo e gordura](/guide/oil).
- **Garrafa que guardou [combustível](/advice/chemicals) ou [veneno](/advice/pesticide):** mantenha fechada e pergunte à Prefeitura, no [156](tel:156).
- **[Agulhas](/advice/needles):** vão para o posto de saúde, em pote rígido.

> **Nunca**
>
> - Não recicle garrafa que guardou combustível, veneno ou agulhas.
> - Não guarde agulhas em garrafa PET: ela é fraca demais.

## Em Fortaleza

Os Ecopontos recebem garrafas PET de graça. Os recicláveis entregues lá dão desconto na conta da Enel: leve uma conta e o CPF.

## Fontes

- [Diário do Nordeste: materiais aceitos nos Ecopontos](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Recicla Sampa: esvazie as embalagens](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)`,
    en: `## Prepare and carry it

1. **Check what it held.** A bottle that held fuel, poison or needles cannot go for recycling.
2. **Empty it.** Rinse it if it needs it.
3. **Take off the cap and squash** the bottle.

## Goes here

- Water bottles
- Soft-drink bottles

If unsure, look for a 1 in the recycling symbol: that is the code for PET.

## Does not go here

- **Caps:** see [Bottle caps](/guide/caps).
- **Tubs, bags and other plastics:** see [Plastics](/guide/plastics).
- **A bottle of used cooking oil:** keep it capped and see [Oil and grease](/guide/oil).
- **A bottle that held [fuel](/advice/chemicals) or [poison](/advice/pesticide):** keep it closed and ask the city council on [156](tel:156).
- **[Needles](/advice/needles):** these go to a health post in a rigid container.

> **Never**
>
> - Do not recycle a bottle that held fuel, poison or needles.
> - Do not keep needles in a PET bottle: it is too weak.

## In Fortaleza

The Ecopontos take PET bottles free of charge. Recyclables handed in there earn a discount on your Enel electricity bill: bring a bill and your CPF.

## Sources

- [Diário do Nordeste: materials the Ecopontos take](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Recicla Sampa: emptying packaging](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)`,
  },
};
