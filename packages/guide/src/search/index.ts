import { fold } from "@ondeixo/rules";
import type { Answer } from "../answers";
import { VOCABULARY, type Destination, type Entry } from "../vocabulary";
import { compileRules, outsideTerms, phrasesIn } from "./cues";
import { readQuery } from "./reading";
import { safeAnswers } from "./results";
import { ACCIDENT_RULES } from "./rules/accidents";
import { FILLER } from "./rules/filler";
import { SAFETY_RULES } from "./rules/safety";
import { createSpeller } from "./speller";
import { subjectsOf } from "./subject";
import { createTerms } from "./terms";
import { splitWords } from "./words";

export { VOCABULARY };

const MAX_ANSWERS = 6;

/** The person's own term for a destination or, failing that, its commonest. */
function nameFor(destination: Destination, mentioned: Entry[]): Entry | undefined {
  const goesThere = (entry: Entry) => entry.destination === destination;
  return mentioned.find(goesThere) ?? VOCABULARY.find(goesThere);
}

/** Builds the index. The search gives its best answer first, and none when it does not know. */
export function createItemSearch(): (query: string) => Answer[] {
  const terms = createTerms();
  const accidents = compileRules(ACCIDENT_RULES);
  const safety = compileRules(SAFETY_RULES);
  const speller = createSpeller(
    terms.words.concat(accidents.words, safety.words, splitWords(FILLER)),
  );

  return (query) => {
    const reading = readQuery(fold(query), terms, speller);
    const mentioned = reading.mentions.map(({ entry }) => entry);
    const subjects = subjectsOf(reading);
    const tags = mentioned.map(({ destination }) => `@${destination}`);
    tags.push(`=${subjects[0]?.destination ?? "nothing"}`);

    const emergency = accidents.firstAnswer([...tags, ...phrasesIn(outsideTerms(reading))]);
    const ruled = safety.firstAnswer([...tags, ...phrasesIn(reading.stems)]);
    const hazard = ruled && nameFor(ruled, mentioned);
    const named = hazard ? [hazard, ...subjects.slice(1)] : subjects;
    const suggested = terms.startingWith(splitWords(query)).map(({ entry }) => entry);

    const answers = safeAnswers([...named, ...suggested], named);
    if (emergency) answers.unshift({ kind: "emergency", id: emergency });
    return answers.slice(0, MAX_ANSWERS);
  };
}
