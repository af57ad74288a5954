import { uniqBy } from "es-toolkit";
import type { Street } from "../map-index";
import { indexByName } from "./name-index";
import { readName, type Name } from "./words";

export type StreetMatch = { item: Street; name: string; score: number };

const OTHER_NAME_PENALTY = 0.03;

/** Finds streets by any of their names. A match goes by the usual name, unless only another fits. */
export function indexStreets(streets: Street[]) {
  const find = indexByName(
    streets.flatMap((street) =>
      street.names.map((text) => ({ name: readName(text), item: { street, text } })),
    ),
  );

  return (typed: Name, unfinished: boolean): StreetMatch[] => {
    const matches = find(typed, unfinished).map(({ item: { street, text }, score }) => ({
      item: street,
      name: text,
      score,
    }));
    const usualNames = new Map(
      matches
        .filter(({ item, name }) => name === item.names[0])
        .map(({ item, name }) => [item, name]),
    );
    return uniqBy(matches, ({ item }) => item).map((match) => {
      const name = usualNames.get(match.item);
      return name ? { ...match, name } : { ...match, score: match.score - OTHER_NAME_PENALTY };
    });
  };
}
