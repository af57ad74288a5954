import { fold } from "@ondeixo/rules";
import { NUMBER_WORDS, OTHER_WORDS, STREET_TYPES, TITLES } from "./abbreviations";

/** A street's name as it is compared: "Av. Dr. Treze de Maio" is Avenida, [Doutor], ["13", "maio"]. */
export type Name = { type?: string; titles: string[]; words: string[] };

export const ROMAN = /^(x{0,3})(ix|iv|v?i{0,3})$/;
const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
export const LINK = /^(d[aeo]s?)$/;

/** The housing estate after a street's letter or number: "Rua 101 do Lot. Santa Rosa". */
export const ESTATE =
  /(?<=^\S+ (\d+ ?\w?|\w|[ivx]+|\w+ \d+)) (d[ao] )?(conj\w*|cj|lot\w*|res|residencial|pq|parque|jd|jardim|cidade)\b[^,]*/i;

/** One spelling for Thomaz and Tomás, Benjamim and Benjamin, Manoel and Manuel. */
const SOUNDS: [RegExp, string][] = [
  [/ph/g, "f"],
  [/(?<![cln])h/g, ""],
  [/y/g, "i"],
  [/w/g, "v"],
  [/z/g, "s"],
  [/k/g, "c"],
  [/oel/g, "uel"],
  [/m$/, "n"],
  [/(\D)\1/g, "$1"],
];

export const isNumber = (word: string) => /^\d+$/.test(word);

/** A letter or a number, where one wrong character means another street. */
export const isCode = (word: string) => word.length <= 2 || /\d/.test(word);

export function splitWords(text: string): string[] {
  const spaced = fold(text.replace(/(\d)[ºª°]/g, "$1 ").replace(/(\d)\.(\d{3})\b/g, "$1$2"))
    .replace(/\b1o\b/g, "1")
    .replace(/(\d)(?=[a-z])|([a-z])(?=\d)/g, "$& ")
    .replace(/\b(n ?s|nsa|n sra)\b(?! s(enhor|r)a)/g, "nossa senhora");
  return spaced ? spaced.split(" ") : [];
}

/** Numerals become digits, abbreviations whole words, and links such as "de" are dropped. */
export function normalise(words: string[]): string[] {
  const result: string[] = [];
  let spelled = 0;
  words.forEach((word, index) => {
    const value = NUMBER_WORDS.get(word) ?? 0;
    const isLink =
      LINK.test(word) ||
      (index > 0 && (word === "d" || (word === "e" && index < words.length - 1)));
    if (isLink && words.length > 1) return;
    // "Vinte e quatro" adds up.
    if (value && spelled > value && words[index - 1] === "e")
      result.push(String(Number(result.pop()) + value));
    else result.push(value ? String(value) : normaliseWord(word, index));
    spelled = value;
  });
  return result;
}

function normaliseWord(word: string, index: number): string {
  if (isNumber(word)) return String(Number(word));
  // "Rua X" is a letter, and "Pio X" a numeral.
  const roman = (word.length > 1 || index > 0) && ROMAN.exec(word);
  if (roman) return String((roman[1]?.length ?? 0) * 10 + ROMAN_UNITS.indexOf(roman[2] ?? ""));
  const whole = OTHER_WORDS.get(word) ?? TITLES.get(word);
  const plain = whole ? fold(whole) : word;
  return plain.length <= 2
    ? plain
    : SOUNDS.reduce((text, [from, to]) => text.replace(from, to), plain);
}

export function toName(words: string[]): Name {
  const type = words.length > 1 ? STREET_TYPES.get(words[0] ?? "") : undefined;
  const rest = words.slice(type ? 1 : 0);
  if (rest[0] === "com") rest[0] = "comendador";
  const titles: string[] = [];
  while (rest.length > 1 && TITLES.has(rest[0] ?? ""))
    titles.push(TITLES.get(rest.shift() ?? "") ?? "");
  return { type, titles, words: normalise(rest) };
}

export const readName = (text: string) => toName(splitWords(text));

/** A final "m" is compared as "n", but in an unfinished word it may not be final. */
export const beginnings = (word: string) =>
  word.endsWith("n") ? [word, `${word.slice(0, -1)}m`] : [word];
