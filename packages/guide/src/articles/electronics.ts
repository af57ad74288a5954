import type { Article } from "../article";

export const electronics: Article = {
  tip: {
    pt: "Leve inteiro, desligado e sem os seus dados",
    en: "Bring it whole, switched off and with your data erased",
  },
  body: {
    pt: `## Como preparar e levar

1. **Confira a bateria primeiro.** Estufou, vazou ou esquenta demais? Não ligue o aparelho, não recarregue nem leve ao coletor: veja “Em caso de acidente”.
2. **Apague seus dados.** Faça backup, saia das contas e restaure o padrão de fábrica.
3. **Tire pilhas e cartuchos.** A bateria de lítio fica dentro do aparelho.
4. **Leve inteiro e desligado,** separado de outros resíduos. Se for grande, ligue antes para o ponto.

## Vai aqui

- Computadores, impressoras e roteadores
- TVs e aparelhos de som
- Cabos e carregadores portáteis (power banks)
- Brinquedos elétricos e termômetros digitais

Nem todo ponto recebe tudo, e alguns coletores de balcão são só para pilhas. Em Ecoponto, pergunte antes de levar.

## Não vai aqui

- **[Aparelho com bateria estufada, furada ou vazando](/advice/swollen-battery):** nem no coletor, nem no lixo. Ligue antes para a assistência técnica do fabricante.
- **Lâmpadas:** nunca no coletor de eletrônicos. Veja [Lâmpadas](/guide/lamps).
- **Pilhas soltas:** veja [Pilhas e baterias](/guide/batteries). A exceção são os coletores da Green Eletron, que também recebem pilhas.
- **Cartucho e toner:** veja [Cartuchos](/guide/cartridges).
- **Geladeira e fogão:** veja [Eletrodomésticos](/guide/appliances).
- **[Cigarro eletrônico](/advice/vape):** tem lítio e nicotina, que pode matar uma criança. Não jogue no lixo nem no ralo. Ensaque inteiro e pergunte ao ponto antes de levar.
- **[Termômetro de mercúrio](/advice/mercury-thermometer):** guarde em estojo rígido e pergunte à Prefeitura, no [156](tel:156).

> **Nunca**
>
> - Não desmonte TV de tubo nem micro-ondas: eles guardam carga elétrica.
> - Não queime fios nem cabos.
> - Não recarregue nem fure uma bateria estufada.
> - Não pegue em bateria estufada ou rompida sem proteger as mãos.
> - Não misture eletrônicos com o lixo comum.

## Em caso de acidente

**Bateria com fumaça, fogo, chiado ou estalos:** deixe o aparelho onde está, tire todo mundo do local, feche as portas e ligue para os Bombeiros, [193](tel:193). Não volte: o fogo pode recomeçar. A fumaça é tóxica, e quem ficou exposto a ela precisa de socorro urgente: SAMU, [192](tel:192).

**Aparelho pequeno esquentando demais:** só se for seguro, tire da tomada e ponha ao ar livre, longe de portas, janelas e de tudo o que pega fogo.

**Bateria vazando ou com cheiro forte:** é sinal de perigo. Pare de usar e não recarregue. Não toque sem proteger as mãos. Fale com a assistência técnica do fabricante.

**Bateria grande esquentando, como a de bicicleta elétrica:** não mexa nela. Saia e ligue [193](tel:193).

**Bateria estufada, mas fria:** pare de usar e não recarregue. Com as mãos protegidas, ponha o aparelho inteiro em uma lata com areia seca, sem vedar. Deixe à sombra, fora dos cômodos da casa, e ligue para a assistência técnica do fabricante antes de levar.

**Pilha botão engolida, no nariz ou no ouvido:** mesmo que seja só suspeita, vá à emergência agora e ligue [192](tel:192). Não provoque vômito. Não dê nada pela boca, a não ser que o 192 ou o centro de intoxicações (CIATox) mande. Há mais orientações em [Pilhas e baterias](/guide/batteries).

## Por que importa

Eletrônico reciclado de qualquer jeito libera chumbo, mercúrio e retardantes de chama. Crianças e gestantes correm o maior risco.

Um aparelho antigo ainda pode ter uso: a Prefeitura recondiciona equipamentos nos centros da Citinova, os CRTs.

## Seu direito

As lojas que vendem eletrônicos, inclusive pela internet, devem receber os de uso doméstico nos pontos do sistema de logística reversa (Lei 12.305/2010, art. 33, e Decreto 10.240/2020). Nem toda loja é um desses pontos: ligue antes.

Apagar os dados é responsabilidade sua, e a entrega é definitiva.

## Fontes

- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [Decreto 10.240/2020: o papel do consumidor](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-viii-da-participacao-dos-consumidores-no-sistema-de-logi)
- [Decreto 10.240/2020: os deveres do comércio](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-ix-das-obrigacoes-secao-3-dos-comerciantes)
- [Green Eletron: perguntas frequentes](https://greeneletron.org.br/perguntas-frequentes/)
- [O Povo: como e onde descartar em Fortaleza (2025)](https://opovo.com.br/noticias/fortaleza/2025/01/30/pilhas-baterias-remedios-e-mais-como-e-onde-descartar-em-fortaleza.html)
- [Telecompaper: a OMS e o lixo eletrônico](https://telecompaper.com/news/only-17-of-e-waste-formally-recycled-in-2019-who--1387104)
- [Bombeiros de Nova Gales do Sul: baterias de lítio](https://fire.nsw.gov.au/page.php?id=9394)
- [Call2Recycle: baterias danificadas](https://call2recycle.ca/faqs/category/ddr-batteries/)
- [FDA, EUA: descarte de cigarros eletrônicos](https://fda.gov/tobacco-products/products-ingredients-components/tips-safe-disposal-e-cigarettes-and-e-liquid-waste)`,
    en: `## Prepare and carry it

1. **Check the battery first.** Swollen, leaking or very hot? Do not switch it on, charge it or take it to a collection bin: see “In an accident”.
2. **Erase your data.** Back up, sign out and reset to factory settings.
3. **Take out loose batteries and cartridges.** A lithium pack stays inside.
4. **Carry it whole and switched off,** apart from other waste. For anything large, phone the point first.

## Goes here

- Computers, printers and routers
- TVs and audio equipment
- Cables and power banks
- Electric toys and digital thermometers

Not every point takes everything, and some countertop bins are for batteries only. At an Ecoponto, ask first.

## Does not go here

- **[A device with a swollen, pierced or leaking battery](/advice/swollen-battery):** not in a collection bin, and not in the rubbish. Phone the maker's service centre first.
- **Light bulbs and tubes:** never in an electronics bin. See [Lamps](/guide/lamps).
- **Loose batteries:** see [Batteries](/guide/batteries). The exception is Green Eletron's bins, which take portable batteries too.
- **Ink and toner:** see [Cartridges](/guide/cartridges).
- **Fridges and cookers:** see [Appliances](/guide/appliances).
- **[Vapes](/advice/vape):** they hold lithium and nicotine, which can kill a child. Keep them out of the rubbish and drains. Bag them whole and ask the point before you go.
- **[Mercury thermometers](/advice/mercury-thermometer):** keep them in a rigid case and ask the city council on [156](tel:156).

> **Never**
>
> - Do not take apart a tube TV or a microwave: they store an electric charge.
> - Do not burn wires or cables.
> - Do not charge or pierce a swollen battery.
> - Do not touch a swollen or split battery with bare hands.
> - Do not mix electronics with ordinary rubbish.

## In an accident

**A battery smoking, burning, hissing or popping:** leave the device where it is, get everyone out, close the doors and call the fire brigade on [193](tel:193). Stay out: it can catch fire again. The fumes are toxic, and anyone exposed to them needs urgent care: call an ambulance (SAMU) on [192](tel:192).

**A small device getting very hot:** only if it is safe, unplug it and put it outdoors, clear of doors, windows and anything that burns.

**A battery leaking, or giving off a sharp smell:** this is a danger sign. Stop using it and do not charge it. Do not touch it with bare hands. Phone the maker's service centre.

**A large battery getting hot, such as an e-bike's:** leave it alone. Get out and call [193](tel:193).

**A battery that is swollen but cool:** stop using it and do not charge it. With your hands protected, pack the whole device in dry sand in an unsealed tin. Keep it in the shade, outside your living space, and phone the maker's service centre before taking it in.

**A button cell swallowed, or in a nose or ear:** even if you only suspect it, go to an emergency department now and call [192](tel:192). Do not make the person vomit. Give nothing by mouth unless 192 or the poison centre (CIATox) tells you to. There is more under [Batteries](/guide/batteries).

## Why it matters

Crude recycling of electronics releases lead, mercury and flame retardants. Children and pregnant women are most at risk.

An old device may still be of use: the city reconditions equipment at Citinova's CRT centres.

## Your right

Shops that sell electronics, online ones included, must take household electronics at the take-back scheme's points (Law 12.305/2010, art. 33, and Decree 10.240/2020). Not every shop is one of those points, so phone first.

Erasing your data is your responsibility, and handing a device in is final.

## Sources

- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [Decree 10.240/2020: the consumer's part](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-viii-da-participacao-dos-consumidores-no-sistema-de-logi)
- [Decree 10.240/2020: retailers' duties](https://legjur.com/legislacao/nivel/dec_00102402020/capitulo-ix-das-obrigacoes-secao-3-dos-comerciantes)
- [Green Eletron: common questions](https://greeneletron.org.br/perguntas-frequentes/)
- [O Povo: what goes where in Fortaleza (2025)](https://opovo.com.br/noticias/fortaleza/2025/01/30/pilhas-baterias-remedios-e-mais-como-e-onde-descartar-em-fortaleza.html)
- [Telecompaper: the WHO on electronic waste](https://telecompaper.com/news/only-17-of-e-waste-formally-recycled-in-2019-who--1387104)
- [Fire and Rescue NSW: lithium batteries](https://fire.nsw.gov.au/page.php?id=9394)
- [Call2Recycle: damaged batteries](https://call2recycle.ca/faqs/category/ddr-batteries/)
- [US FDA: disposing of e-cigarettes](https://fda.gov/tobacco-products/products-ingredients-components/tips-safe-disposal-e-cigarettes-and-e-liquid-waste)`,
  },
};
