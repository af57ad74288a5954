import type { Article } from "../article";

export const banners: Article = {
  tip: {
    pt: "Ligue antes e leve a lona limpa, seca e enrolada",
    en: "Phone first and bring banners clean, dry and rolled",
  },
  body: {
    pt: `## Como preparar e levar

1. **Combine antes.** Ligue para quem vai receber, como um grupo de artesanato.
2. **Tire os bastões** e deixe só a lona.
3. **Limpe e deixe secar.**
4. **Leve enrolada.**

## Vai aqui

- Banners de lona
- Faixas de lona

A lona é feita de PVC colado a fibras, o que dificulta a reciclagem. Há grupos de artesanato que a transformam em bolsas.

## Não vai aqui

- **Cartaz de papel:** veja [Papel](/guide/paper).
- **Bastões e suportes:** conforme o material, veja [Plásticos](/guide/plastics) ou [Metais](/guide/metals).

> **Nunca**
>
> - Não queime lona de PVC.
> - Não abandone lona na rua nem em terreno baldio.

## Em Fortaleza

Se não encontrar quem receba, pergunte à Prefeitura, no [156](tel:156).

## Fontes

- [Instituto do PVC: banners viram sacolas (2016)](https://pvc.org.br/2016/02/banners-viram-sacolas-ecologicas/)`,
    en: `## Prepare and carry it

1. **Arrange it first.** Phone whoever is to take it, such as a craft group.
2. **Take off the rods,** leaving only the banner.
3. **Clean it and let it dry.**
4. **Carry it rolled up.**

## Goes here

- PVC canvas banners
- Signs made of the same canvas

Banner canvas is PVC bonded to fibre, which makes it hard to recycle. Some craft groups sew it into bags.

## Does not go here

- **Paper posters:** see [Paper](/guide/paper).
- **Rods and stands:** see [Plastics](/guide/plastics) or [Metals](/guide/metals), depending on the material.

> **Never**
>
> - Do not burn a PVC banner.
> - Do not dump banners in the street or on waste ground.

## In Fortaleza

If you cannot find anyone to take it, ask the city council on [156](tel:156).

## Sources

- [Instituto do PVC: banners made into bags (2016)](https://pvc.org.br/2016/02/banners-viram-sacolas-ecologicas/)`,
  },
};
