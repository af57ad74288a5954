import { isEqual, pick } from "es-toolkit";
import type { ImportedFields, ParsedRow } from "./parse-rows";

type Key = keyof ParsedRow["point"];

/** Fields that only make sense together change together. */
const GROUPS: (keyof ImportedFields)[][] = [
  ["name"],
  ["address", "neighbourhood", "lat", "lon", "coord_precision", "category_ids"],
  ["hours"],
  ["phone"],
  ["note"],
  ["source_name", "source_url", "source_date"],
];

/**
 * What a row changes in a point that was imported before. A field that differs from what imports
 * last wrote was edited by a person, and their edit stands.
 */
export function mergeRow(
  { point, stated }: ParsedRow,
  imported: ImportedFields,
  current: ImportedFields,
) {
  const differs = (from: ImportedFields) => (key: keyof ImportedFields) =>
    !isEqual(from[key], current[key]);
  const changed: Key[] = [];
  let keepsEdit = false;

  for (const group of GROUPS) {
    const wanted = group.filter((key) => stated.includes(key)).filter(differs(point));
    if (wanted.length === 0) continue;
    if (group.some(differs(imported))) keepsEdit = true;
    else changed.push(...wanted);
  }
  if (changed.includes("lat") || changed.includes("lon")) changed.push("city", "state");
  const changes: Partial<ParsedRow["point"]> = pick(point, changed);
  return { changes, keepsEdit };
}
