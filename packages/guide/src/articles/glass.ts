import type { Article } from "../article";

export const glass: Article = {
  tip: {
    pt: "Leve vazio e sem tampa, com os cacos embrulhados",
    en: "Bring it empty with lids off, and wrap any broken glass",
  },
  body: {
    pt: `## Como preparar e levar

1. **Embrulhe os cacos.** Use papelão ou uma garrafa PET e escreva “vidro quebrado”.
2. **Esvazie garrafas e potes.** Passe uma água, se precisar.
3. **Tire as tampas** e leve o vidro sem quebrar.

## Vai aqui

- Garrafas de vidro
- Potes de vidro, como os de conserva
- Cacos de garrafas e potes, bem embrulhados

## Não vai aqui

- **Lâmpadas, de qualquer tipo:** veja [Lâmpadas](/guide/lamps).
- **[Espelho, vidro de janela e louça](/advice/flat-glass):** embrulhe, identifique e ponha no lixo comum. Se a peça for grande, pergunte em um Ecoponto.
- **Refratário, cristal e vidro de carro:** não são vidro de embalagem. Pergunte à Prefeitura, no [156](tel:156).
- **Ampolas e frascos de remédio:** pergunte na farmácia e veja [Remédios](/guide/medicines).
- **[Termômetro de mercúrio](/advice/mercury-thermometer):** guarde em estojo rígido e pergunte no [156](tel:156).
- **Garrafa retornável:** devolva a quem vendeu.

> **Nunca**
>
> - Não ponha lâmpada nenhuma junto com o vidro.
> - Não deixe cacos soltos no saco.
> - Não quebre o vidro para ocupar menos espaço.

## Em Fortaleza

Os Ecopontos recebem vidro de graça. Os recicláveis entregues lá dão desconto na conta da Enel: leve uma conta e o CPF.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário do Nordeste: onde descartar na capital (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [MAC: coleta seletiva](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Recicla Sampa: esvazie as embalagens](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)`,
    en: `## Prepare and carry it

1. **Wrap broken glass.** Use cardboard or a PET bottle and label it “vidro quebrado” (broken glass).
2. **Empty bottles and jars.** Rinse them if they need it.
3. **Take the lids off** and carry the glass unbroken.

## Goes here

- Glass bottles
- Glass jars
- Broken bottles and jars, well wrapped

## Does not go here

- **Light bulbs and tubes of any kind:** see [Lamps](/guide/lamps).
- **[Mirrors, window glass and crockery](/advice/flat-glass):** wrap, label and put in the ordinary rubbish. For a large pane, ask at an Ecoponto.
- **Ovenware, crystal and car glass:** these are not packaging glass. Ask the city council on [156](tel:156).
- **Ampoules and medicine bottles:** ask at the pharmacy, and see [Medicines](/guide/medicines).
- **[Mercury thermometers](/advice/mercury-thermometer):** keep them in a rigid case and ask on [156](tel:156).
- **Returnable bottles:** take them back to the seller.

> **Never**
>
> - Do not put any lamp in with glass.
> - Do not leave broken glass loose in a bag.
> - Do not smash glass to save space.

## In Fortaleza

The Ecopontos take glass free of charge. Recyclables handed in there earn a discount on your Enel electricity bill: bring a bill and your CPF.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário do Nordeste: where to take waste in Fortaleza (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [MAC: sorting waste](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Recicla Sampa: emptying packaging](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)`,
  },
};
