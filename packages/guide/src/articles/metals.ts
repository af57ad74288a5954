import type { Article } from "../article";

export const metals: Article = {
  tip: {
    pt: "Esvazie as latas e dobre as tampas para dentro",
    en: "Empty cans and fold sharp lids inwards",
  },
  body: {
    pt: `## Como preparar e levar

1. **Separe o que tem pressão.** Botijão, extintor e aerossol com produto não vão aqui.
2. **Esvazie as latas de comida e bebida.** Passe uma água, se precisar.
3. **Dobre a tampa para dentro** e amasse a lata. Aerossol nunca se amassa.
4. **Embrulhe o que tem ponta,** como pregos e arame.

## Vai aqui

- Latas de bebida e de comida
- Tampas de metal
- Panelas, arame e pregos
- Latas de tinta e de aerossol, só se estiverem vazias

## Não vai aqui

- **[Botijão de gás e extintor](/advice/gas-cylinder):** devolva a um revendedor.
- **[Aerossol](/advice/aerosol) ou [lata de tinta](/advice/paint) com produto:** use até o fim, ou mantenha fechado e pergunte à Prefeitura, no [156](tel:156).
- **Pilhas e baterias:** veja [Pilhas e baterias](/guide/batteries).
- **Aparelhos elétricos:** veja [Eletrônicos](/guide/electronics).
- **[Agulhas de injeção](/advice/needles):** vão para o posto de saúde, em pote rígido.
- **Palha de aço:** vai no [lixo comum](/advice/rubbish).
- **[Munição](/advice/ammunition):** não mexa. Ligue para a polícia, [190](tel:190).

> **Nunca**
>
> - Não fure nem amasse lata de aerossol.
> - Não corte, não esvazie nem venda como sucata um botijão ou extintor.
> - Não misture pilhas e baterias com os metais.

## Em Fortaleza

Os Ecopontos recebem metais de graça. Os recicláveis entregues lá dão desconto na conta da Enel: leve uma conta e o CPF.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Recicla Sampa: esvazie as embalagens](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Fragmaq: descarte de aerossóis](https://fragmaq.com.br/blog/meio-ambiente/o-descarte-correto-de-aerossois)
- [Abrafati: sobras de tinta](https://abrafati.com.br/sobras-de-tintas)`,
    en: `## Prepare and carry it

1. **Set aside anything under pressure.** Gas cylinders, extinguishers and part-full aerosols do not go here.
2. **Empty food and drink cans.** Rinse them if they need it.
3. **Fold the lid inwards** and flatten the can. Never crush an aerosol.
4. **Wrap anything pointed,** such as nails and wire.

## Goes here

- Drink cans and food tins
- Metal lids
- Pans, wire and nails
- Paint tins and aerosols, only when empty

## Does not go here

- **[Gas cylinders and fire extinguishers](/advice/gas-cylinder):** return them to a dealer.
- **Part-full [aerosols](/advice/aerosol) and [paint tins](/advice/paint):** use them up, or keep them closed and ask the city council on [156](tel:156).
- **Batteries of any size:** see [Batteries](/guide/batteries).
- **Electrical devices:** see [Electronics](/guide/electronics).
- **[Medical needles](/advice/needles):** these go to a health post in a rigid container.
- **Steel wool:** this goes in the [ordinary rubbish](/advice/rubbish).
- **[Ammunition](/advice/ammunition):** do not handle it. Call the police on [190](tel:190).

> **Never**
>
> - Do not pierce or crush an aerosol.
> - Do not cut, vent or scrap a gas cylinder or extinguisher.
> - Do not mix batteries in with metals.

## In Fortaleza

The Ecopontos take metals free of charge. Recyclables handed in there earn a discount on your Enel electricity bill: bring a bill and your CPF.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)
- [Recicla Sampa: emptying packaging](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Fragmaq: disposing of aerosols](https://fragmaq.com.br/blog/meio-ambiente/o-descarte-correto-de-aerossois)
- [Abrafati: leftover paint](https://abrafati.com.br/sobras-de-tintas)`,
  },
};
