import { fold } from "@ondeixo/rules";
import SearchableMap from "minisearch/SearchableMap";
import { beginnings, isCode, isNumber, normalise, type Name } from "./words";

type NameMatch<T> = { item: T; score: number };

/** `unfinished` lets the last word be the start of one, and the name go on after it. */
type NameFinder<T> = (name: Name, unfinished?: boolean) => NameMatch<T>[];

const MAIN_TYPES = ["Rua", "Avenida", "Estrada", "Rodovia"];
const LEAST_SCORE = 0.4;

/** A name that matches exactly scores 1. */
export function indexByName<T>(entries: { name: Name; item: T }[]): NameFinder<T> {
  const byWord = new SearchableMap<typeof entries>();
  for (const entry of entries.flatMap(withTitlesAsWords)) {
    for (const word of entry.name.words) byWord.fetch(word, () => []).push(entry);
  }

  /** The known words that a typed one may stand for, each with how sure that is. */
  function readingsOf(word: string, unfinished: boolean): Map<string, number> {
    const readings = new Map<string, number>();
    if (word.length >= 5 && !isCode(word)) {
      for (const [known, [, slips]] of byWord.fuzzyGet(
        word,
        word.length >= 8 && !byWord.has(word) ? 2 : 1,
      ))
        readings.set(known, 1 - 0.2 * slips);
      for (const swapped of swapsOf(word)) readings.set(swapped, 0.8);
    }
    for (const start of unfinished ? beginnings(word) : []) {
      for (const known of byWord.atPrefix(start).keys()) readings.set(known, 0.9);
    }
    return readings.set(word, 1);
  }

  return (name, unfinished = false) => {
    const last = name.words.length - 1;
    const mayGrow = (word: string, index: number) =>
      unfinished && index === last && !/\d/.test(word) && (index > 0 || !isCode(word));
    const readings = name.words.map((word, index) => readingsOf(word, mayGrow(word, index)));
    // At most one word may go unmatched or be an initial, so a match holds one of the two rarest.
    const holders = readings.map((reading) =>
      [...reading.keys()].flatMap((word) => byWord.get(word) ?? []),
    );
    const candidates = holders
      .sort((a, b) => a.length - b.length)
      .slice(0, 2)
      .flat();
    const best = new Map<T, number>();

    for (const entry of candidates) {
      const score =
        scoreWords(name.words, readings, entry.name.words, unfinished) -
        difference(name, entry.name);
      if (score > (best.get(entry.item) ?? LEAST_SCORE)) best.set(entry.item, score);
    }
    return [...best].map(([item, score]) => ({ item, score })).sort((a, b) => b.score - a.score);
  };
}

/** A title that is misspelt, or shortened in a new way, is read as a word and must match as one. */
function withTitlesAsWords<T extends { name: Name }>(entry: T): T[] {
  const { type, titles, words } = entry.name;
  if (titles.length === 0) return [entry];
  return [
    entry,
    { ...entry, name: { type, titles: [], words: [...normalise(titles.map(fold)), ...words] } },
  ];
}

function swapsOf(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );
}

function scoreWords(
  typed: string[],
  readings: Map<string, number>[],
  words: string[],
  unfinished: boolean,
): number {
  let [sureness, matched, next] = [0, 0, 0];
  for (const [index, reading] of readings.entries()) {
    const word = typed[index] ?? "";
    // In a longer name, the other words vouch for an initial or a short word with a slip.
    const isClose = (known: string) =>
      typed.length > 1 && isShortFor(word, known) && !isNumber(known);
    const at = words.findIndex(
      (known, place) => place >= next && (reading.has(known) || isClose(known)),
    );
    if (at < 0) {
      if (/\d/.test(word)) return 0;
      continue;
    }
    sureness += reading.get(words[at] ?? "") ?? 0.6;
    matched++;
    next = at + 1;
  }

  const [extra, missing] = [typed.length - matched, words.length - matched];
  if (extra > 0) return extra === 1 && missing === 0 && matched > 1 ? sureness / matched - 0.4 : 0;
  const isStart = unfinished && next === matched;
  // "Rua 13" is not "Rua 13 de Maio", unless the person is still typing it.
  if (missing > 0 && (typed.every(isCode) || words.some(isNumber)) && !isStart) return 0;
  return sureness / matched - 0.04 * missing - (missing > 0 && !isStart ? 0.16 : 0);
}

function isShortFor(word: string, known: string): boolean {
  if (word[0] !== known[0]) return false;
  if (word.length === 1 || known.length === 1) return true;
  if (word.length < 3 || word.length > 4 || Math.abs(known.length - word.length) > 1) return false;
  const without = (text: string) => [
    text,
    ...[...text].map((_, at) => text.slice(0, at) + text.slice(at + 1)),
  ];
  return without(known).some((shorter) => without(word).includes(shorter));
}

function difference(typed: Name, known: Name): number {
  const shared = typed.titles.some((title) => known.titles.includes(title));
  const titled = [typed, known].filter(({ titles }) => titles.length > 0).length;
  const titles = shared ? 0 : ([0, 0.06, 0.2][titled] ?? 0);
  if (!typed.type || typed.type === known.type) return titles;
  if (typed.type === "Praça") return Infinity;
  return titles + (typeFamily(typed) === typeFamily(known) ? 0.07 : 0.2);
}

/** Sources disagree on which named roads are avenues. But "Rua A" and "Avenida A" are two places. */
export const typeFamily = ({ type = "Rua", words }: Name) =>
  MAIN_TYPES.includes(type) && !words.every(isCode) ? "Rua" : type;
