import { readList } from "../vocabulary/list";
import type { Reading } from "./reading";
import { NEGATIONS } from "./rules/language";
import { keyOf, splitWords } from "./words";

/**
 * Applies when the query has a cue from every list in `when`, and none from `unless`. A cue is a
 * phrase, "@id" for any term of that destination, or "=id" for such a term as the subject.
 */
export type Rule<T> = { when: string[]; unless?: string; answer: T };

const LONGEST_CUE = 4;

/** Every run of words that could be a cue, except those denied: "sem fumaça" has no smoke. */
export function phrasesIn(stems: string[]): string[] {
  return stems.flatMap((_, start) => {
    if (NEGATIONS.has(stems[start - 1] ?? "")) return [];
    const run = stems.slice(start, start + LONGEST_CUE);
    return run.map((_, last) => run.slice(0, last + 1).join(" "));
  });
}

/** Blanks the words of longer terms, so that "detector de fumaça" does not speak of smoke. */
export function outsideTerms({ stems, mentions }: Reading): string[] {
  const outside = [...stems];
  for (const { start, end } of mentions) if (end - start > 1) outside.fill("_", start, end);
  return outside;
}

export function compileRules<T>(rules: Rule<T>[]) {
  const words: string[] = [];
  const keys = new Map<string, string>();

  function compileCue(cue: string): string {
    if (/^[@=]/.test(cue)) return cue;
    let key = keys.get(cue);
    if (key === undefined) {
      const cueWords = splitWords(cue);
      words.push(...cueWords);
      key = keyOf(cueWords);
      keys.set(cue, key);
    }
    return key;
  }

  const compileList = (list: string) => new Set(readList(list).map(compileCue));
  const compiled = rules.map(({ when, unless = "", answer }) => ({
    when: when.map(compileList),
    unless: compileList(unless),
    answer,
  }));

  function firstAnswer(signs: string[]): T | undefined {
    const isMet = (cues: Set<string>) => signs.some((sign) => cues.has(sign));
    return compiled.find(({ when, unless }) => when.every(isMet) && !isMet(unless))?.answer;
  }

  return { words, firstAnswer };
}
