import type { Article } from "../article";

export const debris: Article = {
  tip: {
    pt: "Leve até 1 m³, sem amianto nem produtos químicos",
    en: "Bring up to 1 m³, with no asbestos or chemicals",
  },
  body: {
    pt: `## Como preparar e levar

1. **Veja se há amianto.** Telhas e caixas-d’água antigas podem ter, e ele causa câncer. Não mexa: contrate uma empresa licenciada.
2. **Separe o entulho** de tinta, solvente, lâmpadas e lixo de casa.
3. **Calcule o volume.** O Ecoponto recebe de graça até 1 m³.

## Vai aqui

- Tijolo e concreto
- Argamassa
- Pisos e azulejos

## Não vai aqui

- **[Telha ou caixa-d’água de amianto](/advice/asbestos):** só com empresa licenciada.
- **[Tinta](/advice/paint), [solvente e outros produtos químicos](/advice/chemicals):** o Ecoponto não recebe. Mantenha fechados e pergunte à Prefeitura, no [156](tel:156).
- **Lâmpadas:** veja [Lâmpadas](/guide/lamps).
- **Galhos e folhas:** veja [Restos de poda](/guide/pruning).
- **[Vidro grande de janela](/advice/flat-glass):** pergunte antes no Ecoponto.

> **Nunca**
>
> - Não corte, não fure nem quebre amianto.
> - Não ponha amianto no entulho nem na caçamba.
> - Não misture tinta, solvente ou combustível com o entulho.
> - Não jogue entulho na rua nem em terreno baldio: dá multa.

## Em Fortaleza

Dar destino ao entulho é dever de quem o produz. Quem gera mais de 50 litros por dia é considerado grande gerador e paga pela remoção. Não está claro como essa regra se combina com o limite de 1 m³ dos Ecopontos: pergunte no [156](tel:156).

O mesmo número recebe denúncias de descarte irregular.

## Fontes

- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário do Nordeste: resíduos de obra](https://diariodonordeste.verdesmares.com.br/ceara/saiba-o-que-fazer-com-residuos-de-obras-de-construcao-civil-1.3303843)
- [Recicla Sampa: descarte de amianto (2023)](https://reciclasampa.com.br/artigo/saiba-como-descartar-amianto-corretamente)
- [Abrafati: sobras de tinta](https://abrafati.com.br/sobras-de-tintas)
- [O Povo: descarte irregular em Fortaleza (2026)](https://opovo.com.br/noticias/fortaleza/2026/01/09/ferro-velho-sem-alvara-e-descoberto-apos-flagra-de-lixo-irregular-em-fortaleza.html)`,
    en: `## Prepare and carry it

1. **Check for asbestos.** Old roof sheets and water tanks may contain it, and it causes cancer. Leave it alone and hire a licensed firm.
2. **Keep rubble apart** from paint, solvent, lamps and household rubbish.
3. **Estimate the volume.** An Ecoponto takes up to 1 m³ free of charge.

## Goes here

- Brick and concrete
- Mortar
- Floor and wall tiles

## Does not go here

- **[Asbestos roof sheets and water tanks](/advice/asbestos):** these need a licensed firm.
- **[Paint](/advice/paint), [solvent and other chemicals](/advice/chemicals):** Ecopontos refuse them. Keep them closed and ask the city council on [156](tel:156).
- **Light bulbs and tubes:** see [Lamps](/guide/lamps).
- **Branches and leaves:** see [Pruning waste](/guide/pruning).
- **[Large window panes](/advice/flat-glass):** ask at the Ecoponto first.

> **Never**
>
> - Do not cut, drill or break asbestos.
> - Do not put asbestos in rubble or in a skip.
> - Do not mix paint, solvent or fuel in with rubble.
> - Do not dump rubble in the street or on waste ground: you can be fined.

## In Fortaleza

Whoever produces rubble must see to its disposal. Anyone producing more than 50 litres a day counts as a “large generator” and pays for removal. How that rule fits with the Ecopontos' 1 m³ limit is unclear, so ask on [156](tel:156).

Use the same number to report dumping.

## Sources

- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário do Nordeste: building waste](https://diariodonordeste.verdesmares.com.br/ceara/saiba-o-que-fazer-com-residuos-de-obras-de-construcao-civil-1.3303843)
- [Recicla Sampa: disposing of asbestos (2023)](https://reciclasampa.com.br/artigo/saiba-como-descartar-amianto-corretamente)
- [Abrafati: leftover paint](https://abrafati.com.br/sobras-de-tintas)
- [O Povo: illegal dumping in Fortaleza (2026)](https://opovo.com.br/noticias/fortaleza/2026/01/09/ferro-velho-sem-alvara-e-descoberto-apos-flagra-de-lixo-irregular-em-fortaleza.html)`,
  },
};
