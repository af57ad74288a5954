import type { Position } from "@ondeixo/rules";
import { around } from "geokdbush";
import KDBush from "kdbush";

type Reach = { limit?: number; meters?: number };

/** The items around a position, nearest first. */
type NearestFinder<T> = (from: Position, reach?: Reach) => T[];

export function indexByPosition<T extends Position>(items: readonly T[]): NearestFinder<T> {
  const index = new KDBush(items.length);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();

  return ({ lat, lon }, { limit = Infinity, meters = Infinity } = {}) =>
    around(index, lon, lat, limit, meters / 1000).map((id) => items[id]!);
}
