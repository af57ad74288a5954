import {
  NATIONWIDE_LIST_LIMIT,
  type Category,
  type CategoryContent,
  type Point,
  type PointsQuery,
} from "@ondeixo/contract";
import { isFortaleza, sortByName } from "@ondeixo/rules";
import { memoize, once } from "es-toolkit";
import { indexByPosition } from "../geo/nearest";
import { ApiError } from "../http/api-error";
import { prepareJson, type PreparedJson } from "../http/prepared-json";

/** The public catalogue at one revision, ready to send. */
export type Snapshot = {
  tag: string;
  categories: PreparedJson;
  list(query: PointsQuery): PreparedJson;
  point(id: string): PreparedJson | undefined;
};

type Entry = ReturnType<typeof toEntry>;

export function createSnapshot(
  tag: string,
  categories: CategoryContent[],
  points: Point[],
): Snapshot {
  const entries = sortByName(points, ({ name }) => name).map(toEntry);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const taking = (from: Entry[], id: string) => from.filter((e) => e.category_ids.includes(id));

  const shelvesOf = (from: Entry[]) =>
    memoize((id: string | undefined) => {
      if (id === undefined) return createShelf(from);
      const category = categories.find((known) => known.id === id);
      if (!category) throw new ApiError("invalid_input", { category: "category_unknown" });
      return createShelf(taking(from, id), category.nationwide ? NATIONWIDE_LIST_LIMIT : Infinity);
    });
  const shelves = {
    brazil: shelvesOf(entries),
    fortaleza: shelvesOf(entries.filter(({ inFortaleza }) => inFortaleza)),
  };

  const counted = categories.map((category): Category => ({
    ...category,
    point_count: taking(entries, category.id).length,
  }));

  return {
    tag,
    categories: prepareJson(Buffer.from(JSON.stringify(counted))),
    list({ area = "brazil", category, lat, lon }) {
      const shelf = shelves[area](category);
      return lat === undefined || lon === undefined ? shelf.byName() : shelf.nearest(lat, lon);
    },
    point(id) {
      const entry = byId.get(id.toLowerCase());
      return entry && prepareJson(entry.json);
    },
  };
}

function toEntry(point: Point) {
  const { id, lat, lon, category_ids } = point;
  const json = Buffer.from(JSON.stringify(point));
  return { id, lat, lon, category_ids, inFortaleza: isFortaleza(point), json };
}

function createShelf(entries: Entry[], limit = Infinity) {
  const index = once(() => indexByPosition(entries));
  return {
    byName: once(() => toJsonList(entries.slice(0, limit))),
    nearest: (lat: number, lon: number) => toJsonList(index()({ lat, lon }, { limit })),
  };
}

const [OPEN, COMMA, CLOSE] = [Buffer.from("["), Buffer.from(","), Buffer.from("]")];

function toJsonList(entries: Entry[]): PreparedJson {
  const parts = [OPEN];
  let elsewhere = 0;
  for (const { json, inFortaleza } of entries) {
    if (!inFortaleza && ++elsewhere > NATIONWIDE_LIST_LIMIT) continue;
    if (parts.length > 1) parts.push(COMMA);
    parts.push(json);
  }
  return prepareJson(Buffer.concat([...parts, CLOSE]));
}
