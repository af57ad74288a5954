import { DUPLICATE_METERS, fold, metersBetween, sharesCategory } from "@ondeixo/rules";
import { intersection, isSubset, sortBy } from "es-toolkit";
import { indexByPosition } from "../../geo/nearest";
import type { ImportedFields, ParsedRow } from "./parse-rows";

/** Two sources can put one place this far apart. */
const FARTHEST_TWIN_METERS = 1000;
const NEARBY_METERS = { exact: 200, approximate: 600 };
/** Two depots that each take this many kinds of waste do not stand side by side. */
const DEPOT_CATEGORIES = 7;
const COMMON_WORDS =
  /^(d[aeo]s?|e|r|rua|av|avenida|farmacias?|drogarias?|(super)?mercados?|mercadinho|lojas?|escola|colegio|posto|praca|shopping|associacao)$/;
const CANDIDATES_PER_ROW = 20;

/** Pairs rows with the points from other sources that they probably describe, one row to a point. */
export function pairTwins(
  rows: ParsedRow[],
  others: ImportedFields[],
): Map<ParsedRow, ImportedFields> {
  const othersAround = indexByPosition(others);
  const pairs = rows.flatMap((row) =>
    othersAround(row.point, { meters: FARTHEST_TWIN_METERS, limit: CANDIDATES_PER_ROW })
      .filter((other) => isProbablySame(row.point, other))
      .map((other) => ({
        row,
        other,
        rank: -intersection(words(row.point.name), words(other.name)).length,
        meters: metersBetween(row.point, other),
      })),
  );

  const twins = new Map<ParsedRow, ImportedFields>();
  const unpaired = new Set(others);
  for (const { row, other } of sortBy(pairs, ["rank", "meters"])) {
    if (!twins.has(row) && unpaired.delete(other)) twins.set(row, other);
  }
  return twins;
}

function isProbablySame(a: ImportedFields, b: ImportedFields): boolean {
  if (!sharesCategory(a, b)) return false;
  const meters = metersBetween(a, b);
  if (meters <= DUPLICATE_METERS) return true;

  const rough = [a, b].some(({ coord_precision }) => coord_precision === "approximate");
  const nearby = meters <= NEARBY_METERS[rough ? "approximate" : "exact"];
  const [nameA, nameB] = [words(a.name), words(b.name)];
  const named = nameA.length > 0 && nameB.length > 0;
  const sameChain = named && nameA[0] === nameB[0];
  const sameName = named && (isSubset(nameA, nameB) || isSubset(nameB, nameA));
  const sameDoor = hasSameDoor(a.address, b.address);
  const bothDepots = [a, b].every(({ category_ids }) => category_ids.length >= DEPOT_CATEGORIES);

  if (nearby) return sameChain || sameName || sameDoor || bothDepots;
  // Farther apart, one sign is not enough: a chain has many shops of one name.
  return (sameDoor && (sameChain || sameName)) || (bothDepots && sameName);
}

/** Whether a row with a known id is too unlike that point to be a correction of it. */
export function isAnotherPlace(a: ImportedFields, b: ImportedFields): boolean {
  const meters = metersBetween(a, b);
  if (fold(a.name) !== fold(b.name)) return meters > DUPLICATE_METERS;
  return meters > FARTHEST_TWIN_METERS && fold(a.address) !== fold(b.address);
}

const words = (text: string) =>
  fold(text)
    .split(" ")
    .filter((word) => !COMMON_WORDS.test(word));

function hasSameDoor(a: string, b: string): boolean {
  const [doorA, doorB] = [a, b].map((address) => /^([^,]+),\s*(\d+)/.exec(address));
  if (!doorA?.[1] || !doorB?.[1] || doorA[2] !== doorB[2]) return false;
  return intersection(words(doorA[1]), words(doorB[1])).length > 0;
}
