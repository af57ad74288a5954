import { VOCABULARY, type Entry } from "../vocabulary";
import { createTextIndex } from "./text-index";
import { keyOf, splitWords } from "./words";

/** A term found in a query, from word `start` up to but not including word `end`. */
export type Mention = { entry: Entry; key: string; start: number; end: number };

const LONGEST_TERM = 5;
const MIN_PREFIX = 2;

/** Lower for the likelier suggestion: common, short and in Portuguese. */
function costOf({ rank, language, vague }: Entry, words: string[]): number {
  return Math.min(rank, 20) + 10 * words.length + (language === "en" || vague ? 25 : 0);
}

export function createTerms() {
  const terms = VOCABULARY.map((entry) => {
    const words = splitWords(entry.term);
    return { entry, words, key: keyOf(words), cost: costOf(entry, words) };
  }).sort((a, b) => a.cost - b.cost);
  const byKey = new Map(terms.map(({ key, entry }) => [key, entry]));
  const find = createTextIndex(terms, ({ key }) => key);

  function longestAt(stems: string[], start: number): Mention | undefined {
    for (let end = Math.min(stems.length, start + LONGEST_TERM); end > start; end--) {
      const key = stems.slice(start, end).join(" ");
      const entry = byKey.get(key);
      if (entry) return { entry, key, start, end };
    }
    return undefined;
  }

  function mentionedIn(stems: string[]): Mention[] {
    const mentions: Mention[] = [];
    for (let at = 0; at < stems.length;) {
      const mention = longestAt(stems, at);
      if (mention) mentions.push(mention);
      at = mention?.end ?? at + 1;
    }
    return mentions;
  }

  function startingWith(words: string[]) {
    const start = keyOf(words);
    if (start.length < MIN_PREFIX) return [];
    return find(start, { prefix: true }).sort((a, b) => a.cost - b.cost);
  }

  return { words: terms.flatMap(({ words }) => words), mentionedIn, startingWith };
}

export type Terms = ReturnType<typeof createTerms>;
