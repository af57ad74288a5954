import { isFortaleza, type Bairro } from "@ondeixo/rules";
import { deburr, range } from "es-toolkit";
import type { Town } from "../towns";
import { STREET_TYPES } from "./abbreviations";
import type { Localities } from "./localities";
import { ESTATE, LINK, isNumber, splitWords } from "./words";

/** One way to divide a query into street, number and locality. */
export type Reading = {
  street: string[];
  number?: number;
  unfinished: boolean;
  /** No comma or number marks where the street ends. */
  runsOn: boolean;
} & Locality;
type Locality = { bairros: Bairro[]; towns: Town[] };

/** Not `certain` when the joining word, such as "e", could be part of one name. */
export type Corner = { first: string[]; second: string[]; certain: boolean };

export type Query = {
  words: string[];
  cep?: string;
  /** The query names Fortaleza as its city. */
  inFortaleza: boolean;
  readings: Reading[];
  corners: Corner[];
};

const MOST_WORDS = 24;
const LONGEST_LOCALITY = 5;
const CEP = /(?:\bcep\W*)?\b(\d{2})\.?(\d{3})[- ]?(\d{3})\b/;
const FLAT =
  /\b(apto?|ap|apartamento|bloco|bl|sala|sl|loja|lj|casa|lote|lt|quadra|qd|torre|box|km)\b\.? ?(\d+ ?[a-z]?|[a-z]\d*)\b/g;
const LANDMARK = /(?<=\S\W+)\b(prox(imo)?|perto|em frente|ao lado|vizinho|por tras)\b[^,]*/g;
const NO_NUMBER =
  /\bs\/n[ºo°]?|\b(sn|sem numero)\b|\d+[ºo°]? andar|(?<=\d\W*)\b(altos|fundos|terreo)\b/g;
const NUMBER_SIGN = /(\bnumero|\bnum\b|\bn\.?[º°]|(?<!^\w+\.? )\bno?\b)\.?\s*(?=\d)/g;
const ESTATE_BEFORE_NUMBER = new RegExp(`${ESTATE.source}(?=, ?\\d)`);
const CORNER_WORDS = new Set(["esquina", "esq", "com", "c", "x", "e"]);

export function readQuery(text: string, localities: Localities): Query {
  const plain = deburr(text).toLowerCase();
  const cep = CEP.exec(plain)?.slice(1).join("");
  const allParts = plain
    .replace(ESTATE_BEFORE_NUMBER, "")
    .replace(CEP, ",")
    .replace(LANDMARK, ",")
    .replace(FLAT, ",")
    .replace(NO_NUMBER, ",")
    .replace(NUMBER_SIGN, ",")
    .replace(/[,-]\s*bra[sz]il\W*$/, ",")
    .replace(/&/g, " e ")
    .split(/[,;()·]|\s[-–—/]\s/)
    .map(splitWords);
  // A pasted address may start with its bairro, or with the name of a shop or building.
  const [first = [], ...rest] = allParts;
  const bairroFirst =
    rest[0]?.some((word) => !isNumber(word) && word !== "fortaleza") &&
    localities.bairros.exact(first).length > 0 &&
    rest.flat().some(isNumber);
  const parts = bairroFirst
    ? [...rest, first]
    : allParts.slice(Math.max(0, allParts.findIndex(startsStreet)));
  const unfinished = parts.at(-1)?.length !== 0;
  const breaks = new Set(parts.map((_, index) => parts.slice(0, index + 1).flat().length));

  const all = parts.flat().slice(0, MOST_WORDS);
  const words = /^(r|rua|av|avenida)( d[aeo]?)?$/.test(all.join(" ")) ? [] : withoutFortaleza(all);
  const inFortaleza = words.length < all.length;
  const typing = unfinished && !inFortaleza;

  const readings = range(1, words.length + 1).flatMap((end): Reading[] => {
    const [street, [next = "", ...after]] = [words.slice(0, end), words.slice(end)];
    if (end === 1 && STREET_TYPES.has(street[0] ?? "")) return [];
    const number = isNumber(next) ? Number(next) : undefined;
    // In "Rua Verde 43, 305" the first number is part of the name.
    if (number !== undefined && !breaks.has(end) && isNumber(after[0] ?? "")) return [];
    const { start, ...locality } = findLocality(
      number === undefined ? words.slice(end) : after,
      typing,
      localities,
    );
    const runsOn = end < words.length && !breaks.has(end) && number === undefined;
    const endsHere = !runsOn || (start === 0 && !LINK.test(next));
    if (inFortaleza) locality.towns = [];
    return endsHere
      ? [{ street, number, runsOn, unfinished: typing && end === words.length, ...locality }]
      : [];
  });
  const streetEnd = parts.find((part) => part.length > 0)?.length ?? 0;
  return {
    words,
    cep,
    inFortaleza,
    readings: readings.filter(({ street }) => street.length <= streetEnd),
    corners: readings.flatMap(splitCorner),
  };
}

function startsStreet([type = "", name]: string[], index: number, parts: string[][]): boolean {
  const followsNumber = parts.slice(0, index).flat().some(isNumber);
  return /^(rua|r|avenida|av|travessa|tv)$/.test(type) && name !== undefined && !followsNumber;
}

function withoutFortaleza(words: string[]): string[] {
  const at = words.lastIndexOf("fortaleza");
  const isStreetName = at === 1 && STREET_TYPES.has(words[0] ?? "");
  const isLast = words.slice(at + 1).every((word) => /^(ce|ceara|brasil)$/.test(word));
  return at > 0 && isLast && !isStreetName ? words.slice(0, at) : words;
}

/** The bairro among some words, the town at their end, and where the first of the two starts. */
function findLocality(
  words: string[],
  unfinished: boolean,
  localities: Localities,
): Locality & { start: number } {
  const { bairros, towns, states } = localities;
  const isLoose = findPhrase(words, bairros.exact).found.length === 0;
  const bairro = findPhrase(words, (phrase, atEnd) =>
    isLoose
      ? bairros.close(phrase, unfinished && atEnd && !states.has(phrase.join()))
      : bairros.exact(phrase),
  );
  const town = findPhrase(words, (phrase, atEnd) =>
    atEnd ? towns.exact(phrase).filter((t) => !isFortaleza(t)) : [],
  );

  // "Bom Jardim" is our bairro, unless a state follows it.
  const isTown =
    town.start >= bairro.end ||
    (town.end > 0 && states.has(words.at(-1) ?? "")) ||
    town.start < bairro.start;
  if (town.found.length > 0 && isTown)
    return { bairros: [], towns: town.found, start: Math.min(town.start, bairro.start) };
  return { bairros: bairro.found, towns: [], start: bairro.start };
}

function findPhrase<T>(words: string[], find: (phrase: string[], atEnd: boolean) => T[]) {
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(words.length, start + LONGEST_LOCALITY); end > start; end--) {
      const found = find(words.slice(start, end), end === words.length);
      if (found.length > 0) return { found, start, end };
    }
  }
  return { found: [], start: Infinity, end: 0 };
}

function splitCorner({ street: words, number }: Reading): Corner[] {
  const isCornerWord = (word: string) => /^esq(uina)?$/.test(word);
  return range(1, words.length - 1)
    .filter((at) => CORNER_WORDS.has(words[at] ?? ""))
    .map((at) => ({
      first: words
        .slice(0, at)
        .filter((word, index) => !isCornerWord(word) && !(index > 1 && isNumber(word))),
      second: words.slice(at + 1),
      certain: words[at] === "com" || words.some(isCornerWord),
    }))
    .filter(({ certain }) => certain || number === undefined);
}
