import type { Article } from "../article";

export const cartridges: Article = {
  tip: {
    pt: "Leve ensacado e confirme se o ponto aceita a marca",
    en: "Bag it and check that the point takes your brand",
  },
  body: {
    pt: `## Como preparar e levar

1. **Não abra nem sacuda.** O pó do toner irrita os olhos e as vias respiratórias.
2. **Feche em um saco ou caixa.** Guarde longe do calor e das crianças.
3. **Confirme a marca.** Ligue antes: o ponto pode receber só os cartuchos de um fabricante.
4. **Entregue embalado.** Se não houver ponto para a sua marca, procure o fabricante.

## Vai aqui

- Cartuchos de tinta
- Cartuchos de toner

Se for cilindro ou garrafinha de tinta, pergunte antes no ponto.

## Não vai aqui

- **Impressora e cabos:** tire os cartuchos e veja [Eletrônicos](/guide/electronics).
- **Folhas impressas:** veja [Papel](/guide/paper).
- **[Tinta de parede](/advice/paint):** use até o fim, doe ou mantenha na lata fechada e pergunte à Prefeitura, no [156](tel:156).

> **Nunca**
>
> - Não abra, não sacuda nem lave um cartucho.
> - Não queime cartucho nem toner.
> - Não ponha cartuchos junto com os plásticos recicláveis.
> - Não limpe toner com aspirador de pó doméstico nem com água quente.

## Em caso de acidente

**Toner nos olhos:** enxágue com água por pelo menos 10 minutos.

**Toner na pele:** lave com água fria e sabão.

**Toner derramado:** recolha com pano úmido. Não use aspirador doméstico nem água quente.

**Alguém engoliu tinta ou toner:** ligue para o SAMU, [192](tel:192), sem esperar sintomas, e diga o que foi, quanto e quando. Não provoque vômito nem dê leite ou água. Guarde a embalagem.

**Centro de intoxicações:** depois do 192, fale com o CIATox do IJF, que atende 24 horas: [(85) 3255-5012](tel:+558532555012) ou [(85) 3255-5050](tel:+558532555050).

## Por que importa

O toner é pouco tóxico, mas é um pó muito fino, que irrita os olhos e as vias respiratórias. Entregar o cartucho inteiro e embalado protege você e quem trabalha na coleta.

## Seu direito

A Lei 12.305/2010, art. 33, obriga fabricantes, importadores, distribuidores e comerciantes a manter um sistema de devolução de eletrônicos e seus componentes. Não está confirmado que isso obrigue uma loja a receber cartuchos, então ligue antes.

HP e Epson tinham programas de devolução em 2018. Em 2019, as lojas Kalunga tinham coletores para produtos da HP.

## Fontes

- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [BAuA, Alemanha: cuidados com toner](https://baua.de/en/Topics-from-A-to-Z/Hazardous-Substances/Toner_content.html)
- [A+A: pó de toner (2019)](https://aplusa-online.com/cgi-bin/md_aplusa/lib/pub/tt.cgi?oid=23915&lang=2)
- [Minha Vida Quase Sustentável: devolução de cartuchos (2018)](https://medium.com/minhavidaquasesustentavel/lixeira-de-cartuchos-742df64989e7)
- [Varejo em Dia: coleta da HP na Kalunga (2019)](https://varejoemdia.com/2019/02/15/hp-e-kalunga-se-unem-para-lancar-novo-servico-ao-consumidor/)`,
    en: `## Prepare and carry it

1. **Do not open or shake it.** Toner dust irritates the eyes and airways.
2. **Close it in a bag or box.** Keep it away from heat and children.
3. **Check the brand.** Phone first: a point may take only one maker's cartridges.
4. **Hand it in wrapped.** If no point takes your brand, ask the maker.

## Goes here

- Ink cartridges
- Toner cartridges

For drums and ink bottles, ask the point first.

## Does not go here

- **Printers and cables:** take the cartridges out and see [Electronics](/guide/electronics).
- **Printed sheets:** see [Paper](/guide/paper).
- **[House paint](/advice/paint):** use it up, give it away, or keep the tin closed and ask the city council on [156](tel:156).

> **Never**
>
> - Do not open, shake or rinse a cartridge.
> - Do not burn cartridges or toner.
> - Do not put cartridges in with plastics for recycling.
> - Do not clean up toner with a household vacuum cleaner or hot water.

## In an accident

**Toner in the eyes:** rinse with water for at least 10 minutes.

**Toner on the skin:** wash with cold water and soap.

**Spilt toner:** lift it with a damp cloth. Do not use a household vacuum cleaner or hot water.

**Ink or toner swallowed:** call an ambulance (SAMU) on [192](tel:192) without waiting for symptoms, and say what, how much and when. Do not make the person vomit or give milk or water. Keep the packaging.

**Poison centre:** after 192, call CIATox at the IJF hospital, open 24 hours: [(85) 3255-5012](tel:+558532555012) or [(85) 3255-5050](tel:+558532555050).

## Why it matters

Toner is low in toxicity, but it is a very fine dust that irritates the eyes and airways. Handing a cartridge in whole and wrapped protects you and the people who collect it.

## Your right

Law 12.305/2010, art. 33, requires makers, importers, distributors and sellers to run a take-back scheme for electronics and their components. Whether that obliges a shop to take cartridges is unconfirmed, so phone first.

HP and Epson ran return schemes in 2018. In 2019, Kalunga shops had bins for HP's products.

## Sources

- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [BAuA, Germany: handling toner](https://baua.de/en/Topics-from-A-to-Z/Hazardous-Substances/Toner_content.html)
- [A+A: toner dust (2019)](https://aplusa-online.com/cgi-bin/md_aplusa/lib/pub/tt.cgi?oid=23915&lang=2)
- [Minha Vida Quase Sustentável: returning cartridges (2018)](https://medium.com/minhavidaquasesustentavel/lixeira-de-cartuchos-742df64989e7)
- [Varejo em Dia: HP's bins at Kalunga (2019)](https://varejoemdia.com/2019/02/15/hp-e-kalunga-se-unem-para-lancar-novo-servico-ao-consumidor/)`,
  },
};
