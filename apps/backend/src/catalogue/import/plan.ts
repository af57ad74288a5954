import type { Point } from "@ondeixo/contract";
import { isUnchanged, metersBetween } from "@ondeixo/rules";
import { isEqual } from "es-toolkit";
import { ownIdentity } from "../identity";
import { isAnotherPlace, pairTwins } from "./likeness";
import { mergeRow } from "./merge";
import type { ImportedFields, ParsedRow } from "./parse-rows";

type ImportRecord = { identity: string; point_id: string | null; fields: ImportedFields | null };
type Known = { points: Point[]; records: ImportRecord[] };

export type Step = { row: ParsedRow; why?: string } & (
  | { outcome: "added" | "unchanged" | "edited" | "removed" | "duplicate" | "invalid" }
  | {
      outcome: "updated";
      point: Point;
      changes: Partial<ParsedRow["point"]>;
      fields: ImportedFields;
    }
);

/** Decides what each row does to the catalogue, and writes nothing. */
export function planImport(rows: ParsedRow[], known: Known, keepDuplicates: boolean): Step[] {
  const points = new Map(known.points.map((point) => [point.id, point]));
  const records = new Map(known.records.map((record) => [record.identity, record]));
  const byOwnIdentity = new Map(known.points.map((point) => [ownIdentity(point.id), point]));
  const newRows = rows.filter(({ identity }) => !records.has(identity));
  const twins = pairTwins(newRows, keepDuplicates ? [] : fromOtherSources(rows, known));
  const seen = new Map<string, ParsedRow>();

  return rows.map((row): Step => {
    const earlier = seen.get(row.identity);
    if (earlier) return planRepeat(row, earlier);
    seen.set(row.identity, row);

    const record = records.get(row.identity);
    if (record?.fields) return planReimport(row, record.fields, points.get(record.point_id ?? ""));
    if (record) return { row, outcome: "removed" };
    // A contributed point in one of our exports. It is its owner's to change, not a file's.
    const own = byOwnIdentity.get(row.identity);
    if (own) return { row, outcome: isUnchanged(own, row.point) ? "unchanged" : "edited" };

    const twin = twins.get(row);
    if (!twin) return { row, outcome: "added" };
    const meters = Math.round(metersBetween(row.point, twin));
    return { row, outcome: "duplicate", why: `probably "${twin.name}", ${meters} m away` };
  });
}

/** Removed points count too, so that another list does not bring one back. */
function fromOtherSources(rows: ParsedRow[], { points, records }: Known): ImportedFields[] {
  const inFile = new Set(rows.map(({ identity }) => identity));
  const identities = new Map(records.map(({ point_id, identity }) => [point_id, identity]));
  return [
    ...points.filter(
      ({ id, status }) =>
        status === "approved" && !inFile.has(identities.get(id) ?? ownIdentity(id)),
    ),
    ...records
      .filter(({ point_id, identity }) => !point_id && !inFile.has(identity))
      .flatMap(({ fields }) => fields ?? []),
  ];
}

function planRepeat(row: ParsedRow, earlier: ParsedRow): Step {
  return isEqual(row.point, earlier.point)
    ? { row, outcome: "duplicate", why: `repeats ${earlier.at}` }
    : {
        row,
        outcome: "invalid",
        why: `has the source_id, or the name and position, of ${earlier.at}, with other details`,
      };
}

function planReimport(row: ParsedRow, imported: ImportedFields, point: Point | undefined): Step {
  if (isAnotherPlace(row.point, imported) && (!point || isAnotherPlace(row.point, point))) {
    return {
      row,
      outcome: "invalid",
      why: `its source_id belongs to "${imported.name}"; prefix this file's ids with --set "source_id=list-{source_id}"`,
    };
  }
  if (!point) return { row, outcome: "removed" };

  const { changes, kept } = mergeRow(row, imported, point);
  const changed = Object.keys(changes).join(", ");
  if (!changed)
    return { row, outcome: kept.length > 0 ? "edited" : "unchanged", why: kept.join(", ") };
  const why = kept.length > 0 ? `${changed}; kept as edited here: ${kept.join(", ")}` : changed;
  return { row, outcome: "updated", why, point, changes, fields: { ...imported, ...changes } };
}
