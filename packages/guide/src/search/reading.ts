import { REWRITES } from "./rules/language";
import type { Speller } from "./speller";
import type { Mention, Terms } from "./terms";
import { splitWords, stem } from "./words";

/** A query in known words, and the terms among them. */
export type Reading = { stems: string[]; mentions: Mention[] };

const LONGEST_WORD = 30;

/** The word being typed, finished so that it ends the longest term that it can. */
function finishTerm(before: string[], start: string, terms: Terms): string | undefined {
  const shortest = before.length > 0 && start.length < 3 ? 1 : 0;
  for (let count = Math.min(before.length, 3); count >= shortest; count--) {
    const word = terms
      .startingWith([...before.slice(before.length - count), start])
      .map(({ words }) => words[count])
      .find((candidate) => candidate?.startsWith(start));
    if (word) return word;
  }
  return undefined;
}

/** A guessed word away from a term that was spelled right is likelier some word we do not list. */
function withoutStrayGuesses(mentions: Mention[], guessed: Set<number>): Mention[] {
  const isGuess = ({ start, end }: Mention) => end === start + 1 && guessed.has(start);
  const sure = mentions.filter((mention) => !isGuess(mention) && !mention.entry.vague);
  if (sure.length === 0) return mentions;
  return mentions.filter(
    (mention) =>
      !isGuess(mention) ||
      sure.some(({ start, end }) => start === mention.end || end === mention.start),
  );
}

export function readQuery(query: string, terms: Terms, speller: Speller): Reading {
  const typed = splitWords(REWRITES.reduce((text, rule) => text.replace(...rule), query))
    .filter((word) => word.length <= LONGEST_WORD)
    .flatMap(speller.separate);
  const words: string[] = [];
  const guessed = new Set<number>();

  function read(word: string, at: number): string {
    if (speller.knows(word) || /^\d+$/.test(word)) return word;
    const isLast = at === typed.length - 1;
    const finished = isLast ? finishTerm(words, word, terms) : undefined;
    const respelled = finished ? undefined : speller.respell(word);
    if (respelled) return respelled;
    guessed.add(at);
    const guess = finished ?? speller.guess(word);
    if (guess) return guess;
    return (isLast && speller.finish(word)) || word;
  }

  typed.forEach((word, at) => words.push(read(word, at)));
  const stems = words.map(stem);
  return { stems, mentions: withoutStrayGuesses(terms.mentionedIn(stems), guessed) };
}
