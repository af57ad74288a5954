import type { CollectorStatus } from "@ondeixo/contract";
import type { Period } from "./periods";

export type Change = { at: number; from: CollectorStatus };

/**
 * `changes` are all of a collector's since the period began, oldest first. Each says what the
 * status was before it, so older history is never needed.
 */
export function activityIn({ start, end }: Period, changes: Change[], statusNow: CollectorStatus) {
  let [fullMs, since] = [0, start];
  for (const { at, from } of [...changes, { at: Infinity, from: statusNow }]) {
    const until = Math.min(at, end);
    if (from === "full") fullMs += until - since;
    since = until;
  }
  return { fullMs, changes: changes.filter(({ at }) => at < end).length };
}
