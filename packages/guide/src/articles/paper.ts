import type { Article } from "../article";

export const paper: Article = {
  tip: {
    pt: "Leve o papel limpo e seco",
    en: "Bring paper clean and dry",
  },
  body: {
    pt: `## Como preparar e levar

1. **Separe só o papel limpo,** sem gordura nem resto de comida.
2. **Rasgue o que tiver dados pessoais,** como contas e extratos.
3. **Mantenha seco** até a entrega.

## Vai aqui

- Jornais
- Revistas
- Folhas impressas

## Não vai aqui

- **Papel higiênico e papel sujo ou engordurado:** vão no [lixo comum](/advice/rubbish).
- **Papel-carbono, papel encerado e fotos:** vão no lixo comum.
- **Comprovante de maquininha (papel térmico):** vai no lixo comum.
- **Caixas:** veja [Papelão](/guide/cardboard).
- **Livros em bom estado:** podem ser doados. Veja [Livros](/guide/books).
- **[Chapa de raio X](/advice/x-ray):** devolva à clínica ou ao hospital.

> **Nunca**
>
> - Não misture o papel com restos de comida ou lixo do banheiro.
> - Não queime papel a céu aberto: é proibido.

## Em Fortaleza

Os Ecopontos recebem papel de graça. Os recicláveis entregues lá dão desconto na conta da Enel: leve uma conta e o CPF.

## Fontes

- [Diário do Nordeste: materiais aceitos nos Ecopontos](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Karla Cunha: o que pode ser reciclado](https://karlacunha.com.br/o-que-pode-ser-reciclado/)`,
    en: `## Prepare and carry it

1. **Pick out the clean paper,** with no grease or food on it.
2. **Tear up anything with personal details,** such as bills and statements.
3. **Keep it dry** until you hand it in.

## Goes here

- Newspapers
- Magazines
- Printed sheets

## Does not go here

- **Toilet paper, and soiled or greasy paper:** these go in the [ordinary rubbish](/advice/rubbish).
- **Carbon paper, waxed paper and photographs:** these go in the ordinary rubbish.
- **Till receipts (thermal paper):** these go in the ordinary rubbish.
- **Boxes:** see [Cardboard](/guide/cardboard).
- **Books in good condition:** these can be donated. See [Books](/guide/books).
- **[X-ray film](/advice/x-ray):** return it to the clinic or hospital.

> **Never**
>
> - Do not mix paper with food scraps or bathroom waste.
> - Do not burn paper in the open: it is banned.

## In Fortaleza

The Ecopontos take paper free of charge. Recyclables handed in there earn a discount on your Enel electricity bill: bring a bill and your CPF.

## Sources

- [Diário do Nordeste: materials the Ecopontos take](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Karla Cunha: what can be recycled](https://karlacunha.com.br/o-que-pode-ser-reciclado/)`,
  },
};
