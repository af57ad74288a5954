export const OIL = "@oil, óleo, oil, fluido, fluid";
export const KITCHEN =
  "cozinha, fritura, fritar, fritei, panela, frigideira, fritadeira, soja, pastel";
export const VEHICLE = `
  carro, moto, motocicleta, motoca, automóvel, automotivo, automotiva, veículo, veicular,
  caminhão, caminhonete, ônibus, van, trator, barco, lancha, buggy, Fusca, Kombi, Gol, Uno, Palio,
  Celta, Onix, Corolla, Hilux, HB20, Fiat, Honda, Yamaha, Biz, Titan, CG, car, motorcycle,
  motorbike, truck, boat, vehicle, automotive, auto`;
export const MACHINERY = `
  motor, cárter, câmbio, marcha, freio, direção, transmissão, embreagem, diferencial, amortecedor,
  engrenagem, corrente, hidráulico, sintético, semissintético, mineral, compressor, gerador,
  máquina, motosserra, roçadeira, cortador, transformador, oficina, mecânico, 2T, 4T, 2 tempos,
  dois tempos, 4 tempos, Ipiranga, Shell, Elf, Singer, engine, gearbox, gear, brake, transmission,
  steering, hydraulic, synthetic, lubricating, machine, mower, lawnmower, chainsaw, stroke,
  diesel, oil change`;

export const BATTERY = "bateria, battery, acumulador";
export const PACK = `${BATTERY}, power bank, powerbank`;
export const LITHIUM = `${PACK}, @batteries, @phones, @electronics`;
export const RECHARGED =
  "@phones, @electronics, lítio, lithium, lipo, notebook, laptop, tablet, drone";
export const LEAD_ACID = "@car-battery, chumbo, lead, amperes, ah, 45ah, 50ah, 60ah, 70ah";
export const LARGE_PACK = `
  nobreak, no break, UPS, bicicleta, bike, ebike, patinete, scooter, hoverboard, estacionária,
  solar, cadeira de rodas, moto elétrica, cerca elétrica, wheelchair`;
export const SMALL_DEVICE = "chave, controle, brinquedo, relógio, calculadora, key, remote, toy";
export const SWOLLEN = `
  estufado, estufou, estufando, estufar, inchar, inchado, inchou, inchando, inflado, inflou,
  bateria estofada, tufado, abaulado, empenado, gorda, gordinha, fofa, buchuda, dilatado,
  deformado, levantando a tela, tela levantando, swollen, swelling, swelled, bulging, bloated,
  puffy, puffed, expanded`;
export const PIERCED =
  "furado, furou, furei, perfurado, amassado, punctured, pierced, crushed, damaged";
export const LEAKING = `
  vazando, vazou, vazaram, vazado, vazamento, estourado, melado, melando, oxidado, enferrujado,
  corroído, zinabre, azinhavre, pó branco, leaking, leaked, leaky, leak, corroded, rusty`;

export const LAMP = "@lamps, @led-lamp, @filament-lamp, @broken-lamp";
export const LAMP_ITSELF =
  "=lamps, =led-lamp, =filament-lamp, lâmpada, fluorescente, fluorescent, bulb";
export const BROKEN = `
  quebrado, quebrou, quebrei, quebraram, acabou de quebrar, caco, estilhaçado, estilhaçou,
  espatifou, trincado, rachado, rachou, partido, partiu, estourou, estourado, pocou, papocou,
  broken, broke, shattered, smashed, cracked`;

export const REMEDY =
  "@medicines, @aerosol, remédio, produto, isca, pó, gel, mata, matar, killer, bait";
export const PEST = `
  rato, barata, formiga, cupim, mosquito, muriçoca, pernilongo, mosca, inseto, escorpião, lesma,
  caramujo, lagarta, pulgão, praga, planta, matar mato, rat, roach, cockroach, ant, insect,
  termite`;
export const FIREARM =
  "calibre, pistola, fuzil, rifle, caça, tiro, deflagrado, 38, 9mm, CBC, cartucho de bala, shotgun";
export const ANIMAL = `
  cachorro, cachorra, cão, cadela, gato, gata, filhote, pet, animal, bicho, cavalo, gado,
  passarinho, veterinário, veterinária, dog, puppy, cat, kitten, vet, veterinary`;
export const PANE =
  "@flat-glass, @furniture, @appliances, janela, porta, box, carro, temperado, quadro, door";
export const PRINTER = "impressora, Epson, HP, Canon, Brother, EcoTank, printer";
export const PLAIN_THING = "=plastics, =metals, =rubbish, =nothing";
export const POWERED =
  "elétrico, elétrica, eletrônico, eletrônica, digital, bluetooth, USB, electric, electronic";
