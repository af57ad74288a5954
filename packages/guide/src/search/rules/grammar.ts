import type { Destination } from "../../vocabulary";
import { readList } from "../../vocabulary/list";

// These words are compared with stems: singular, and without accents.
const words = (list: string) => new Set(readList(list));
const destinations = (...ids: Destination[]) => new Set(ids);

/** What follows one of these is where the thing is or what it lacks, not the thing. */
export const ASIDES = words("no, pelo, pela, dentro, sem, in, into, on, from, down, without");
export const JOINERS = words("e, ou, com, and, or, with");
export const FILLED = words("com, cheio, cheia, contendo, with, of");

export const BAGS = words("saco, sacola, saca, bag");
export const CONTAINERS = words(`
  saco, sacola, caixa, caixinha, garrafa, garrafinha, garrafao, pet, pote, vidro, frasco, lata,
  latinha, latao, balde, galao, bombona, embalagem, pacote, vasilha, vasilhame, panela, frigideira,
  bisnaga, tubo, tambor, copo, recipiente, bag, box, bottle, jar, can, tin, tub, tube, bucket,
  container, packaging`);

/** Where an empty container goes, which depends on what it is made of. */
export const PACKAGING = destinations(
  "glass",
  "pet",
  "metals",
  "paper",
  "cardboard",
  "plastics",
  "caps",
);
export const MATERIALS = words(`
  vidro, plastico, isopor, pet, metal, aluminio, ferro, aco, inox, cobre, papel, papelao, lona,
  pano, tecido, porcelana, glass, plastic, aluminium, aluminum, steel, paper, cardboard`);
/** Naming the plastic does not move a thing between these: "tampa de garrafa pet" is a cap. */
export const PLASTIC = destinations("plastics", "pet", "caps");

/** Contents that decide where their container goes. */
export const DECIDING_CONTENTS = destinations(
  "oil",
  "medicines",
  "vet-medicine",
  "batteries",
  "lamps",
  "cartridges",
  "paint",
  "chemicals",
  "aerosol",
  "gas-cylinder",
  "carton",
);

/** "Pilha" is also a heap, when it is of something loose: "pilha de jornais". */
export const HEAPS = words("pilha");
export const LOOSE = destinations(
  "paper",
  "cardboard",
  "books",
  "clothes",
  "debris",
  "pruning",
  "tyres",
);
