import { ANIMAL } from "./safety-cues";

export const CELL = `
  @batteries, @leaking-battery, @swollen-battery, @car-battery, @large-battery, bateria, pilha,
  battery`;
export const DEVICE = `${CELL}, @phones, @electronics, @vape, patinete, bicicleta, bike, ebike, scooter`;
export const TOXIC = `
  @medicines, @vet-medicine, @pesticide, @chemicals, @paint, @engine-oil, @aerosol, @cartridges,
  @mercury-thermometer, @vape, detergente, amaciante, sabão, detergent`;
export const GAS = "@gas-cylinder";

export const DEPENDANT = `
  ${ANIMAL}, criança, bebê, neném, nenê, menino, menina, filho, filha, neto, neta, sobrinho,
  sobrinha, garoto, garota, pivete, curumim, bruguelo, guri, child, kid, baby, toddler, son,
  daughter, boy, girl`;

export const SWALLOWED = `
  não engoliu, engoliu, engoli, engoliram, engolido, engolindo, engolir, engole, ingeriu, ingeri,
  ingerido, ingestão, engasgou, engasgado, engasgando, entalou, entalado, swallowed, swallow,
  swallowing, ingested, choking, choked`;
// Without its accent, the Portuguese "até" is the English "ate", so that needs its subject.
const ATE = `
  I ate, he ate, she ate, just ate, child ate, kid ate, baby ate, toddler ate, son ate, old ate,
  daughter ate, boy ate, girl ate, dog ate, puppy ate, cat ate, accidentally ate, ate battery,
  ate button, ate pill, ate poison`;
export const TASTED = `
  bebeu, bebi, beberam, comeu, comi, comeram, comendo, bebendo, ter comido, ter bebido, mastigou,
  mastigando, mordeu, mordendo, lambeu, lambendo, chupou, chupando, provou, gole, inalou, inalei,
  respirou, respirei, cheirou, cheirei, aspirou, drank, drunk, eaten, chewed, chewing, licked,
  sucked, inhaled, breathed, ${ATE}`;
export const TOOK = "tomou, tomei, tomaram, ter tomado, dei, took, taken, gave";
export const TOO_MUCH = `
  demais, muito, muita, vários, várias, monte, ruma, todo, toda, tudo, inteiro, inteira, errado,
  engano, sem querer, dobro, dobrado, dupla, excesso, trocado, duas vezes, dose a mais,
  remédio a mais, 10, 15, 20, 30, dez, vinte, com álcool, com bebida, too many, too much, whole,
  all, wrong, mistake, accident, accidentally, double`;
export const LEFT_OVER = `
  sobrou, sobraram, sobra, não tomei, não tomou, nunca tomei, que tomei, remédio que,
  medicamento que, descartar, descarto, jogar, jogo, leftover, left over, dispose`;
export const POISONED = `
  overdose, overdosed, superdosagem, intoxicação, intoxicado, intoxicou, envenenado,
  envenenamento, envenenou, suicídio, suicidar, me matar, se matar, morrer, tirar a vida,
  acabar com a vida, acabar com tudo, poisoned, poisoning, suicide, kill myself, want to die,
  end my life`;
export const UNWELL = `
  passando mal, passou mal, passei mal, desmaiou, desmaiado, desacordado, inconsciente,
  não acorda, vomitando, vomitou, convulsionando, babando, espumando, tonto, tonta, grogue,
  não respira, sem ar, com falta de ar, tossindo, sangrando, unconscious, fainted, passed out,
  vomiting, dizzy, drooling, not breathing, bleeding`;

export const ORIFICE = `
  no nariz, na narina, na venta, no ouvido, na orelha, na boca, na garganta, na goela,
  dentro do nariz, dentro do ouvido, in nose, up nose, into nose, in ear, into ear, in mouth,
  in throat`;
export const INSERTED =
  "enfiou, meteu, botou, colocou, pôs, socou, preso, presa, entrou, stuck, put, pushed";
export const EYE = "olho, zói, vista, eye";
export const BODY = `
  ${EYE}, pele, mão, dedo, braço, perna, pé, rosto, cara, boca, corpo, barriga, em mim,
  cima de mim, skin, hand, finger, thumb, arm, leg, foot, face, myself, on me`;
export const ON_BODY = `
  ${EYE}, na pele, na mão, no dedo, no braço, na perna, no pé, no rosto, na cara, no corpo,
  em mim, skin, on hand, on arm, on leg, on face, in face, on me`;
export const SPLASHED = `
  caiu, respingou, espirrou, pingou, derramou, derramei, entrou, pegou, voou, vazou, encostou,
  ardendo, ardeu, queimando, queimou, irritado, coçando, splashed, splash, spilled, sprayed, got,
  burning, stings`;
export const BURNED = `
  queimei, me queimou, se queimou, queimadura, queimou a mão, queimou o dedo, queimou o braço,
  queimou a perna, queimou o pé, queimou o rosto, queimou a pele, burn, scalded`;

export const FIRE = `
  fogo, incêndio, incendiou, chamas, labareda, fumaça, fumaçando, fumegando, esfumaçando,
  explodiu, explodindo, explosão, fire, flames, smoke, smoking, exploded, explosion`;
export const OVERHEATING = `
  chiando, chiado, estalando, faísca, faiscando, quente, fervendo, pelando, esquentando,
  esquentou, superaquecendo, superaquecido, superaqueceu, derretendo, queimando,
  cheiro de queimado, cheiro forte, cheirando a queimado, papocou, pipocou, explodir, hissing,
  sizzling, popping, sparking, sparks, hot, overheating, melting, burning`;
export const PRICKED = `
  furei, furou, furado, espetei, espetou, espetado, piquei, picou, picada, pisei, pisou, cortei,
  cortou, arranhou, entrou, machuquei, acidente, pricked, prick, stuck, stick, poked, stabbed,
  stepped, jabbed, injury`;
export const ESCAPING = `
  cheiro, cheirando, fedor, fedendo, catinga, vazando, vazamento, vazou, escapando, chiando,
  smell, leak, leaking, hissing`;
export const HURT = `
  socorro, emergência, acidente, SAMU, bombeiros, ambulância, CIATox, me cortei, se cortou,
  me furei, se furou, machuquei, machucou, levei choque, levou choque, tomei choque, tomou choque,
  choque elétrico, emergency, accident, ambulance, injured, electric shock`;
export const JUST_NOW = "agorinha, acabou de, acabei de, quebrou agora, estourou agora, just";
