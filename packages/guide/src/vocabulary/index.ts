import type { AdviceId } from "../answers";
import type { CategoryId } from "../categories";
import { ADVICE_TERMS } from "./advice";
import { CATEGORY_TERMS } from "./categories";
import { readList } from "./list";

export type Destination = CategoryId | AdviceId;

export type Entry = {
  term: string;
  destination: Destination;
  language: "pt" | "en";
  /** Written with a final "?": a brand or loose word that counts only if nothing else is named. */
  vague: boolean;
  /** Its place in its list. Lists start with the commonest names, which are suggested first. */
  rank: number;
};

const TERMS = { ...CATEGORY_TERMS, ...ADVICE_TERMS };

function entriesOf(destination: Destination, language: Entry["language"]): Entry[] {
  return readList(TERMS[destination][language]).map((item, rank) => ({
    term: item.replace("?", ""),
    destination,
    language,
    vague: item.endsWith("?"),
    rank,
  }));
}

export const VOCABULARY: readonly Entry[] = (Object.keys(TERMS) as Destination[]).flatMap((id) => [
  ...entriesOf(id, "pt"),
  ...entriesOf(id, "en"),
]);

export function isCategory(destination: Destination): destination is CategoryId {
  return destination in CATEGORY_TERMS;
}
