import type { Answer } from "../answers";
import { isCategory, type Destination, type Entry } from "../vocabulary";
import { CAVEATS, NEVER_WITH } from "./rules/safety";

function answerFor({ destination, term }: Entry): Answer {
  if (isCategory(destination)) return { kind: "category", id: destination, term };
  const id = CAVEATS[destination];
  return id
    ? { kind: "category", id, term, caveat: destination }
    : { kind: "advice", id: destination, term };
}

/** One answer for each destination, without those that are unsafe for any of the `named` things. */
export function safeAnswers(entries: Entry[], named: Entry[]): Answer[] {
  const closed = new Set<Destination | Answer["id"]>(
    named.flatMap(({ destination }) => NEVER_WITH[destination] ?? []),
  );
  const answers: Answer[] = [];
  for (const answer of entries.map(answerFor)) {
    if (!closed.has(answer.id)) answers.push(answer);
    closed.add(answer.id);
  }
  return answers;
}
