import { fold } from "@ondeixo/rules";
import { ALIASES, PLURALS, SKIPPED } from "./rules/language";

/** The words that carry meaning, folded: "A caixa da minha TV" → caixa, tv. */
export function splitWords(text: string): string[] {
  return fold(text)
    .split(" ")
    .filter((word) => word !== "" && !SKIPPED.has(word));
}

export function singular(word: string): string {
  if (word.length < 4 || !word.endsWith("s")) return word;
  const rule = PLURALS.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
}

/** One form for a word's plural and, in a participle, its feminine. */
export function stem(word: string): string {
  return ALIASES.get(word) ?? singular(word).replace(/(...[ai]d)a$/, "$1o");
}

export function keyOf(words: string[]): string {
  return words.map(stem).join(" ");
}
