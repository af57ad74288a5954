import { ENDINGS, SOUNDS, WORD_SHAPES } from "./rules/language";
import { createTextIndex } from "./text-index";
import { singular, stem } from "./words";

const MIN_PART = 4;
const MIN_TO_FINISH = 5;
const MIN_FOR_ONE_SLIP = 5;
const MIN_FOR_TWO_SLIPS = 9;

function soundOf(word: string): string {
  return SOUNDS.reduce((sound, rule) => sound.replace(...rule), word);
}

/** In Ceará an unstressed "e" or "o" closes: "minino", "inguliu", "cumeu". */
const withClosedVowels = (sound: string) => sound.replace(/e/g, "i").replace(/o/g, "u");

function swapsOf(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2),
  );
}

function basesOf(word: string): string[] {
  return ENDINGS.filter(([ending]) => ending.test(word)).map((rule) => word.replace(...rule));
}

/** Maps what was typed to the known words. Where several fit, the earliest in `known` wins. */
export function createSpeller(known: string[]) {
  const words = [...new Set(known)].map((word, order) => ({
    word,
    order,
    sound: soundOf(singular(word)),
  }));
  const stems = new Set(words.map(({ word }) => stem(word)));
  const findBySound = createTextIndex(words, ({ sound }) => sound);
  const byClosedSound = new Map(words.map(({ word, sound }) => [withClosedVowels(sound), word]));
  const knows = (word: string) => stems.has(stem(word));
  const earliest = (found: typeof words) => found.sort((a, b) => a.order - b.order)[0]?.word;

  /** The same word in another form: a diminutive, a spelling by ear or two letters swapped. */
  function respell(word: string): string | undefined {
    if (word.length < 3) return undefined;
    return (
      basesOf(singular(word)).find(knows) ??
      earliest(findBySound(soundOf(singular(word)), {})) ??
      (word.length > 3 ? swapsOf(word).find(knows) : undefined)
    );
  }

  function near(word: string, slips: number): string | undefined {
    const sound = soundOf(singular(word));
    const found = findBySound(sound, { fuzzy: slips }).filter(
      (other) => other.sound[0] === sound[0] || word.length > 7,
    );
    // In a short word, any slip but a dropped letter too often makes another real word.
    const longer = found.filter((other) => other.word.length > singular(word).length);
    return earliest(longer) ?? (word.length > MIN_FOR_ONE_SLIP ? earliest(found) : undefined);
  }

  /** A dropped letter can change how the rest sounds, so this goes by the spelling. */
  function withLetterRestored(word: string): string | undefined {
    if (word.length <= MIN_FOR_ONE_SLIP) return undefined;
    const dropsTo = (known: string) =>
      known.length === word.length + 1 &&
      known[0] === word[0] &&
      [...known].some((_, at) => known.slice(0, at) + known.slice(at + 1) === word);
    return words.find((known) => dropsTo(known.word))?.word;
  }

  /** A less certain reading: a letter or two wrong, or a word shaped like a drug's name. */
  function guess(word: string): string | undefined {
    const { length } = soundOf(word);
    return (
      (length >= MIN_FOR_ONE_SLIP
        ? byClosedSound.get(withClosedVowels(soundOf(word)))
        : undefined) ??
      (length >= MIN_FOR_ONE_SLIP && !/\d/.test(word) ? near(word, 1) : undefined) ??
      withLetterRestored(word) ??
      WORD_SHAPES.find(([shape]) => shape.test(word))?.[1] ??
      (length >= MIN_FOR_TWO_SLIPS ? near(word, 2) : undefined)
    );
  }

  function finish(start: string): string | undefined {
    const sound = soundOf(start);
    if (sound.length < MIN_TO_FINISH) return undefined;
    return earliest(findBySound(sound, { prefix: true }));
  }

  /** Two known words typed without their space, or else the word as it is. */
  function separate(word: string): string[] {
    if (knows(word)) return [word];
    for (let at = MIN_PART; at <= word.length - MIN_PART; at++) {
      const parts = [word.slice(0, at), word.slice(at)];
      if (parts.every(knows) && !respell(word) && !guess(word)) return parts;
    }
    return [word];
  }

  return { knows, respell, guess, finish, separate };
}

export type Speller = ReturnType<typeof createSpeller>;
