import type { Entry } from "../vocabulary";
import type { Reading } from "./reading";
import * as grammar from "./rules/grammar";
import type { Mention } from "./terms";

function preferring(mentions: Mention[], test: (mention: Mention) => boolean): Mention[] {
  const passed = mentions.filter(test);
  return passed.length > 0 ? passed : mentions;
}

/** Portuguese names the thing first ("mesa de vidro"), and English last ("glass table"). */
function headOf(first: Mention, rest: Mention[]): Mention {
  return rest.reduce((head, next) => {
    const isEnglish = next.entry.language === "en" || head.entry.language === "en";
    return isEnglish && next.start === head.end ? next : head;
  }, first);
}

function contentsOf(head: Mention, others: Mention[], stems: string[]): Mention | undefined {
  const words = head.key.split(" ");
  if (grammar.HEAPS.has(head.key)) {
    return others.find(
      ({ start, entry }) => start === head.end && grammar.LOOSE.has(entry.destination),
    );
  }
  if (!grammar.PACKAGING.has(head.entry.destination)) return undefined;
  const holdsSomething = others.some(({ start }) => stems[start - 1] === "com");
  if (!holdsSomething && !words.some((word) => grammar.CONTAINERS.has(word))) return undefined;
  const isBag = words.some((word) => grammar.BAGS.has(word));
  return (
    others.find(({ entry }) => grammar.DECIDING_CONTENTS.has(entry.destination)) ??
    others.find(
      ({ start, entry }) =>
        (isBag && start === head.end) ||
        (grammar.FILLED.has(stems[start - 1] ?? "") && !grammar.PACKAGING.has(entry.destination)),
    )
  );
}

function materialOf(head: Mention, others: Mention[]): Mention | undefined {
  if (!grammar.PACKAGING.has(head.entry.destination)) return undefined;
  if (head.key.split(" ").some((word) => grammar.MATERIALS.has(word))) return undefined;
  return others.find(
    ({ key, entry }) =>
      grammar.MATERIALS.has(key) &&
      ![entry, head.entry].every(({ destination }) => grammar.PLASTIC.has(destination)),
  );
}

/** The thing that the phrase is about, then whatever else is listed beside it. */
export function subjectsOf({ stems, mentions }: Reading): Entry[] {
  const wordBefore = ({ start }: Mention) => stems[start - 1] ?? "";
  const named = preferring(mentions, ({ entry }) => !entry.vague);
  const [first, ...rest] = preferring(named, (thing) => !grammar.ASIDES.has(wordBefore(thing)));
  if (!first) return [];

  const head = headOf(first, rest);
  const listed = rest.filter((thing) => grammar.JOINERS.has(wordBefore(thing)));
  const others = [first, ...rest].filter((thing) => thing !== head);
  const subject = contentsOf(head, others, stems) ?? materialOf(head, others) ?? head;
  return [subject, ...listed].map(({ entry }) => entry);
}
