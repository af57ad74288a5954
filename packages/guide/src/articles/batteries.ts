import type { Article } from "../article";

export const batteries: Article = {
  tip: {
    pt: "Cubra com fita os polos das de lítio, botão e 9 V",
    en: "Tape the terminals of lithium, button and 9 V batteries",
  },
  body: {
    pt: `## Como preparar e levar

1. **Confira uma por uma.** Estufada, quente ou vazando? Não pegue sem luvas nem ponha no coletor: veja “Em caso de acidente”.
2. **Cubra os polos com fita** nas de lítio e de 9 V.
3. **Enrole a pilha botão em fita.** Guarde fora do alcance das crianças, em pote que elas não abram.
4. **Leve em pote plástico,** seco e longe de calor, moedas e chaves. Ecoponto não recebe pilhas.

## Vai aqui

- Pilhas comuns (de zinco) e alcalinas
- Pilhas recarregáveis
- Baterias de 9 V, pilhas botão e outras baterias portáteis sem dano

## Não vai aqui

- **[Bateria de lítio estufada, furada ou vazando](/advice/swollen-battery):** nem no coletor, nem no lixo. Ligue antes para a assistência técnica do fabricante.
- **[Bateria de carro ou moto](/advice/car-battery):** tem chumbo e ácido sulfúrico. Leve em pé, usando luvas, a uma loja que venda essas baterias.
- **[Bateria de nobreak ou de bicicleta elétrica](/advice/large-battery):** procure o revendedor.
- **[Pilha comum ou alcalina vazando](/advice/leaking-battery):** use luvas, ensaque a pilha sozinha e pergunte ao ponto antes de levar.
- **Carregador portátil (power bank):** veja [Eletrônicos](/guide/electronics).
- **Bateria presa no celular:** deixe no aparelho e veja [Celulares](/guide/phones).

> **Nunca**
>
> - Não deixe pilha botão ao alcance de crianças, nem mesmo a gasta.
> - Não jogue pilha nem bateria no lixo, nem as alcalinas.
> - Não abra, não fure, não amasse nem queime pilhas e baterias.
> - Não recarregue uma bateria estufada.
> - Não deixe pilhas e baterias no carro estacionado.
> - Não tire o ácido de uma bateria de carro.

## Em caso de acidente

**Pilha botão engolida, no nariz ou no ouvido: vá à emergência agora,** mesmo que seja só suspeita. Ligue para o SAMU, [192](tel:192).

- A lesão começa em cerca de 15 minutos e em 2 horas já é grave.
- Pode não haver sintoma nenhum. Baba, dor no peito e vômito são sinais possíveis.
- Não provoque vômito nem pingue nada no nariz ou no ouvido.
- Não dê comida, bebida nem mais nada pela boca, a não ser que o 192 ou o CIATox mande.
- Leve a embalagem ou o aparelho. É preciso fazer raio X.

**Centro de intoxicações:** depois do 192, fale com o CIATox do IJF, que atende 24 horas: [(85) 3255-5012](tel:+558532555012) ou [(85) 3255-5050](tel:+558532555050).

**Bateria de lítio com fumaça, fogo, chiado ou estalos:** deixe onde está, tire todo mundo do local, feche as portas e ligue para os Bombeiros, [193](tel:193). Não volte: o fogo pode recomeçar. A fumaça é tóxica, e quem ficou exposto a ela precisa de socorro urgente: [192](tel:192).

**Bateria de lítio esquentando demais:** só se for pequena e for seguro, tire da tomada e ponha ao ar livre, longe de portas, janelas e de tudo o que pega fogo. Se for grande, como a de bicicleta elétrica, não mexa: saia e ligue [193](tel:193).

**Bateria de lítio vazando ou com cheiro forte:** é sinal de perigo. Pare de usar e não recarregue. Não toque sem proteger as mãos. Fale com a assistência técnica do fabricante.

**Bateria de lítio estufada, mas fria:** pare de usar e não recarregue. Com as mãos protegidas, ponha em uma lata com areia seca, sem vedar. Deixe à sombra, fora dos cômodos da casa, e ligue para a assistência técnica do fabricante antes de levar.

**Pilha comum ou alcalina vazando:** o líquido é corrosivo. Use luvas e ensaque a pilha sozinha. Se pegou na pele, lave com água por pelo menos 15 minutos.

**Líquido de pilha ou bateria nos olhos:** comece já a lavar com água, sem esfregar, e ligue [192](tel:192). Continue lavando por pelo menos 30 minutos. Não use vinagre nem bicarbonato.

**Ácido de bateria de carro na pele:** lave primeiro com água e ligue [192](tel:192). Não use vinagre nem bicarbonato.

## Por que importa

Algumas pilhas e baterias contêm chumbo, cádmio ou mercúrio. As de lítio, quando danificadas, incendeiam lixeiras e caminhões de coleta.

## Seu direito

Toda loja que vende pilhas e baterias deve oferecer coleta (Resolução CONAMA 401/2008). Para as de lítio, cite a Lei 12.305/2010, art. 33, que obriga fabricantes e comerciantes a manter um sistema de devolução.

Não está confirmado que a loja tenha de aceitar marcas que não vende, e nem toda loja tem coletor. Ligue antes.

## Fontes

- [Lei 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [Licenciamento Ambiental: a Resolução CONAMA 401/2008](https://licenciamentoambiental.eng.br/mais-sobre-a-nova-resolucao-conama-de-pilhas-e-baterias/)
- [Green Eletron: perguntas frequentes](https://greeneletron.org.br/perguntas-frequentes/)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [FecomercioSP: baterias automotivas](https://fecomercio.com.br/noticia/como-fazer-o-descarte-adequado-de-baterias-automotivas)
- [Notibras: pilhas engolidas por crianças](https://notibras.com/site/ingestao-de-pilhas-por-acidente-coloca-saude-de-crianca-em-risco/amp)
- [Governo da Austrália Ocidental: pilhas botão](https://consumerprotection.wa.gov.au/publications/button-batteries-flyer)
- [Bombeiros de Nova Gales do Sul: baterias de lítio](https://fire.nsw.gov.au/page.php?id=9394)
- [Call2Recycle: baterias danificadas](https://call2recycle.ca/faqs/category/ddr-batteries/)
- [Panasonic: vazamento de pilhas, em polonês](https://panasonic-batteries.com/pl/faq/jak-nale%C5%BCy-traktowa%C4%87-ciecz-wydobywaj%C4%85c%C4%85-si%C4%99-z-baterii)
- [Ministério da Saúde: centros de intoxicações (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
    en: `## Prepare and carry it

1. **Check each one.** Swollen, hot or leaking? Do not touch it with bare hands or put it in a bin: see “In an accident”.
2. **Tape the terminals** of lithium and 9 V batteries.
3. **Wrap button cells in tape.** Keep them in a child-proof container, out of reach.
4. **Carry them in a plastic tub,** dry and away from heat, coins and keys. Ecopontos do not take batteries.

## Goes here

- Zinc and alkaline batteries
- Rechargeable batteries
- 9 V batteries, button cells and other undamaged portable batteries

## Does not go here

- **[Swollen, pierced or leaking lithium batteries](/advice/swollen-battery):** not in a collection bin, and not in the rubbish. Phone the maker's service centre first.
- **[Car and motorcycle batteries](/advice/car-battery):** they hold lead and sulphuric acid. Wear gloves and carry them upright to a shop that sells them.
- **[UPS and e-bike batteries](/advice/large-battery):** ask the dealer.
- **[Leaking zinc or alkaline batteries](/advice/leaking-battery):** wear gloves, bag each on its own and ask the point before you go.
- **Power banks:** see [Electronics](/guide/electronics).
- **A battery built into a phone:** leave it inside and see [Phones](/guide/phones).

> **Never**
>
> - Do not leave a button cell within a child's reach, even a spent one.
> - Do not put any battery in the rubbish, even an alkaline one.
> - Do not open, pierce, crush or burn a battery.
> - Do not charge a swollen battery.
> - Do not leave batteries in a parked car.
> - Do not drain the acid from a car battery.

## In an accident

**Button cell swallowed, or in a nose or ear: go to an emergency department now,** even if you only suspect it. Call an ambulance (SAMU) on [192](tel:192).

- Injury starts in about 15 minutes and is serious by 2 hours.
- There may be no symptoms at all. Drooling, chest pain and vomiting are possible signs.
- Do not make the person vomit or use nose or ear drops.
- Give no food, drink or anything else by mouth unless 192 or CIATox tells you to.
- Take the packet or the device with you. An X-ray is needed.

**Poison centre:** after 192, call CIATox at the IJF hospital, open 24 hours: [(85) 3255-5012](tel:+558532555012) or [(85) 3255-5050](tel:+558532555050).

**Lithium battery smoking, burning, hissing or popping:** leave it where it is, get everyone out, close the doors and call the fire brigade on [193](tel:193). Stay out: it can catch fire again. The fumes are toxic, and anyone exposed to them needs urgent care: call [192](tel:192).

**Lithium battery getting very hot:** only if it is small and you can do so safely, unplug it and put it outdoors, clear of doors, windows and anything that burns. If it is large, like an e-bike's, leave it alone: get out and call [193](tel:193).

**Lithium battery leaking, or giving off a sharp smell:** this is a danger sign. Stop using it and do not charge it. Do not touch it with bare hands. Phone the maker's service centre.

**Lithium battery swollen but cool:** stop using it and do not charge it. With your hands protected, pack it in dry sand in an unsealed tin. Keep it in the shade, outside your living space, and phone the maker's service centre before taking it in.

**Zinc or alkaline battery leaking:** the fluid is corrosive. Wear gloves and bag the battery on its own. If any gets on your skin, rinse with water for at least 15 minutes.

**Battery fluid in the eyes:** start rinsing with water at once, without rubbing, and call [192](tel:192). Keep rinsing for at least 30 minutes. Do not use vinegar or bicarbonate.

**Car-battery acid on the skin:** rinse with water first, and call [192](tel:192). Do not use vinegar or bicarbonate.

## Why it matters

Some batteries hold lead, cadmium or mercury. Damaged lithium ones set bins and refuse lorries alight.

## Your right

Every shop that sells batteries must offer collection (CONAMA Resolution 401/2008). For lithium ones, cite Law 12.305/2010, art. 33, which requires makers and sellers to run a take-back scheme.

Whether a shop must take brands it does not sell is unconfirmed, and not every shop has a bin. Phone first.

## Sources

- [Law 12.305/2010, art. 33](https://jurishand.com/lei-12305-de-02-agosto-2010/artigo-33/inciso-6)
- [Licenciamento Ambiental: CONAMA Resolution 401/2008](https://licenciamentoambiental.eng.br/mais-sobre-a-nova-resolucao-conama-de-pilhas-e-baterias/)
- [Green Eletron: common questions](https://greeneletron.org.br/perguntas-frequentes/)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)
- [FecomercioSP: car batteries](https://fecomercio.com.br/noticia/como-fazer-o-descarte-adequado-de-baterias-automotivas)
- [Notibras: batteries swallowed by children](https://notibras.com/site/ingestao-de-pilhas-por-acidente-coloca-saude-de-crianca-em-risco/amp)
- [Government of Western Australia: button batteries](https://consumerprotection.wa.gov.au/publications/button-batteries-flyer)
- [Fire and Rescue NSW: lithium batteries](https://fire.nsw.gov.au/page.php?id=9394)
- [Call2Recycle: damaged batteries](https://call2recycle.ca/faqs/category/ddr-batteries/)
- [Panasonic: leaking batteries, in Polish](https://panasonic-batteries.com/pl/faq/jak-nale%C5%BCy-traktowa%C4%87-ciecz-wydobywaj%C4%85c%C4%85-si%C4%99-z-baterii)
- [Ministry of Health: poison centres (2025)](https://gov.br/saude/pt-br/assuntos/saude-de-a-a-z/a/animais-peconhentos/ciatox)`,
  },
};
