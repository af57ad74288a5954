import { isEqual, pick } from "es-toolkit";
import type { ImportedFields, ParsedRow } from "./parse-rows";

type Key = keyof ParsedRow["point"];

/** Fields that only make sense together change together. */
const GROUPS: (keyof ImportedFields)[][] = [
  ["name"],
  ["address", "neighbourhood"],
  ["lat", "lon", "coord_precision", "category_ids"],
  ["hours"],
  ["phone"],
  ["note"],
];
const SOURCE: (keyof ImportedFields)[] = ["source_name", "source_url", "source_date"];

/**
 * What a row changes in a point that was imported before. A field that differs from what imports
 * last wrote was edited by a person, and their edit stands.
 */
export function mergeRow(
  { point, stated, unread }: ParsedRow,
  imported: ImportedFields,
  current: ImportedFields,
) {
  const differs = (from: ImportedFields) => (key: keyof ImportedFields) =>
    !isEqual(from[key], current[key]);
  const changed: Key[] = [];
  const kept: Key[] = [];

  for (const group of [...GROUPS, SOURCE]) {
    const wanted = group.filter((key) => stated.includes(key)).filter(differs(point));
    // A newer date must not vouch for facts that were not taken from the file.
    const wouldMislead = group === SOURCE && kept.length + unread.length > 0;
    if (group.some(differs(imported))) kept.push(...wanted);
    else if (!wouldMislead) changed.push(...wanted);
  }
  if (changed.includes("lat") || changed.includes("lon")) changed.push("city", "state");
  const changes: Partial<ParsedRow["point"]> = pick(point, changed);
  return { changes, kept };
}
