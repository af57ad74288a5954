import type { Advice } from "../answers";

export const foodScraps: Advice = {
  title: { pt: "Restos de comida", en: "Food scraps" },
  summary: {
    pt: "Ponha no lixo comum, separados dos recicláveis",
    en: "Put them in the ordinary rubbish, apart from your recycling",
  },
  body: {
    pt: `## O que fazer

1. **Separe dos recicláveis secos.**
2. **Ensaque com o lixo comum.**
3. **Ponha o saco para fora** só no horário da coleta.

Óleo de cozinha usado tem coleta própria: veja [Óleo e gordura](/guide/oil).

> **Nunca**
>
> - Não misture comida com os recicláveis.
> - Não leve a um Ecoponto: ele não recebe lixo orgânico.

## Fontes

- [Diário do Nordeste: materiais aceitos nos Ecopontos](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário do Nordeste: onde descartar na capital (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)`,
    en: `## What to do

1. **Keep them apart from dry recycling.**
2. **Bag them with the ordinary rubbish.**
3. **Put the bag out** only at collection time.

Used cooking oil has its own points: see [Oil and grease](/guide/oil).

> **Never**
>
> - Do not mix food in with recycling.
> - Do not take them to an Ecoponto: they refuse organic waste.

## Sources

- [Diário do Nordeste: materials the Ecopontos take](https://diariodonordeste.verdesmares.com.br/ceara/de-garrafas-a-moveis-ecopontos-recebem-diferentes-tipos-de-materiais-reciclaveis-1.3556893)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [Diário do Nordeste: where to take waste in Fortaleza (2022)](https://diariodonordeste.verdesmares.com.br/ceara/confira-locais-para-o-descarte-correto-de-lixo-na-capital-1.3304761)`,
  },
};
