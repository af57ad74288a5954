import type { Article, Bilingual } from "./article";

export const GENERAL_ARTICLE: Article & { title: Bilingual } = {
  title: { pt: "Como separar o lixo", en: "How to sort your waste" },
  tip: {
    pt: "Separe recicláveis secos, lixo comum e resíduos perigosos",
    en: "Keep dry recycling, rubbish and hazardous waste apart",
  },
  body: {
    pt: `## Como separar em casa

1. **Guarde à parte o que é perigoso,** como [pilhas](/guide/batteries), [lâmpadas](/guide/lamps), [remédios](/guide/medicines) e [agulhas](/advice/needles).
2. **Separe os recicláveis secos** dos restos de comida e do [lixo comum](/advice/rubbish).
3. **Esvazie as embalagens.** Passe uma água, se precisar, e amasse. Vidro e aerossol nunca se amassam.
4. **Embrulhe os cacos** em papelão e escreva “vidro quebrado”.
5. **Ponha o lixo para fora** só no horário da coleta.

## As cores das lixeiras

- **Azul:** papel
- **Vermelho:** plástico
- **Verde:** vidro
- **Amarelo:** metal
- **Marrom:** orgânicos
- **Cinza:** o que não se recicla
- **Laranja:** resíduos perigosos
- **Preto:** madeira
- **Branco:** resíduos de serviços de saúde
- **Roxo:** resíduos radioativos

## Ecopontos

São os pontos de entrega gratuitos de Fortaleza. Os recicláveis dão desconto na conta da Enel: leve uma conta e o CPF.

**Recebem:** entulho (até 1 m³), restos de poda, móveis, óleo de cozinha, papel, papelão, vidro e metal. Os tradicionais também recebem plásticos, eletrodomésticos e pneus. Para eletrônicos, pergunte antes.

**Não recebem:** lixo orgânico, pilhas e baterias, lâmpadas fluorescentes e produtos químicos.

**Horário:** em geral, de segunda a sábado, das 8h às 12h e das 14h às 17h. Alguns têm outro horário, e podem estar fechados em feriados.

## Coleta grátis de volumosos

O Caminhão Limpezinha busca móveis, eletrodomésticos e pneus velhos, de segunda a sábado, das 8h às 14h. Agende pelo [156](tel:156) ou pelo [0800 275 4400](tel:08002754400). O 156 também recebe denúncias de descarte irregular.

> **Nunca**
>
> - Não misture resíduos perigosos com o lixo comum nem com os recicláveis.
> - Não queime lixo a céu aberto: é proibido.
> - Não jogue lixo na rua nem em terreno baldio: dá multa.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Prefeitura de Fortaleza: coleta seletiva](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)
- [Diário do Nordeste: materiais aceitos nos Ecopontos](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [Prefeitura de Fortaleza: horário dos Ecopontos](https://fortaleza.ce.gov.br/noticias/tag/Avenida%20Jovita%20Feitosa)
- [Prefeitura de Fortaleza: Caminhão Limpezinha (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [Diário do Nordeste: onde descartar na capital (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [MAC: coleta seletiva](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Recicla Sampa: esvazie as embalagens](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Lei 12.305/2010, art. 47](https://legjur.com/legislacao/art/lei_00123052010-47)`,
    en: `## Sorting at home

1. **Set aside anything hazardous,** such as [batteries](/guide/batteries), [lamps](/guide/lamps), [medicines](/guide/medicines) and [needles](/advice/needles).
2. **Keep dry recycling apart** from food scraps and [ordinary rubbish](/advice/rubbish).
3. **Empty packaging.** Rinse it if it needs it, and flatten it. Never crush glass or aerosols.
4. **Wrap broken glass** in cardboard and label it “vidro quebrado” (broken glass).
5. **Put your bags out** only at collection time.

## Bin colours

- **Blue:** paper
- **Red:** plastic
- **Green:** glass
- **Yellow:** metal
- **Brown:** organic waste
- **Grey:** what cannot be recycled
- **Orange:** hazardous waste
- **Black:** wood
- **White:** healthcare waste
- **Purple:** radioactive waste

## Ecopontos

These are Fortaleza's free drop-off points. Recyclables earn a discount on your Enel electricity bill: bring a bill and your CPF.

**They take:** rubble (up to 1 m³), prunings, furniture, cooking oil, paper, cardboard, glass and metal. The traditional ones also take plastics, appliances and tyres. For electronics, ask first.

**They refuse:** organic waste, batteries, fluorescent lamps and chemicals.

**Hours:** usually Monday to Saturday, 08:00 to 12:00 and 14:00 to 17:00. Some keep other hours, and they may be closed on public holidays.

## Free bulky pickup

The Limpezinha lorry collects old furniture, appliances and tyres, Monday to Saturday from 08:00 to 14:00. Book on [156](tel:156) or [0800 275 4400](tel:08002754400). You can also report dumping on 156.

> **Never**
>
> - Do not mix hazardous waste with rubbish or recycling.
> - Do not burn waste in the open: it is banned.
> - Do not dump anything in the street or on waste ground: you can be fined.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Fortaleza City Council: recycling news](https://fortaleza.ce.gov.br/noticias/tag/Coleta%20Seletiva)
- [Diário do Nordeste: materials the Ecopontos take](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [Fortaleza City Council: Ecoponto hours](https://fortaleza.ce.gov.br/noticias/tag/Avenida%20Jovita%20Feitosa)
- [Fortaleza City Council: the Limpezinha lorry (2025)](https://fortaleza.ce.gov.br/noticias/caminhao-limpezinha-atende-mais-de-800-agendamentos-e-recolhe-368-toneladas-de-residuos-em-fortaleza-em-tres-meses)
- [Diário do Nordeste: where to take waste in Fortaleza (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)
- [MAC: sorting waste](https://mac.arq.br/gestao-ambiental/gerenciamento-ambiental/coleta-seletiva/)
- [Recicla Sampa: emptying packaging](https://reciclasampa.com.br/artigo/recicle-corretamente--esvazie-as-embalagens!)
- [Law 12.305/2010, art. 47](https://legjur.com/legislacao/art/lei_00123052010-47)`,
  },
};
