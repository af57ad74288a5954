import type { CategoryContent, PointInput } from "@ondeixo/contract";
import { isOfferedIn, type Municipality } from "@ondeixo/rules";
import { sql, type Insertable } from "kysely";
import { OWN_COLUMNS } from "../database/columns";
import type { Db, Tables } from "../database/schema";
import type { Atlas } from "../geo/atlas";
import { ApiError } from "../http/api-error";

export type PointValues = Omit<Insertable<Tables["points"]>, "hours"> & Pick<PointInput, "hours">;

/** Adds the city and state of the coordinates, and refuses categories that are not offered there. */
export function placePoint<T extends PointInput>(
  input: T,
  categories: Pick<CategoryContent, "id" | "nationwide">[],
  atlas: Atlas,
): T & Municipality {
  const chosen = categories.filter(({ id }) => input.category_ids.includes(id));
  const municipality = atlas.municipalityAt(input);
  if (!municipality) throw new ApiError("outside_brazil");
  if (!chosen.every((category) => isOfferedIn(municipality, category))) {
    throw new ApiError("outside_service_area");
  }
  return { ...input, ...municipality };
}

export function insertPoints(db: Db, points: PointValues[]) {
  const rows = points.map((point) => ({ ...point, hours: JSON.stringify(point.hours) }));
  return db.insertInto("points").values(rows);
}

/** Refuses when someone else has changed the point since `seen` was read. */
export async function updatePoint(
  db: Db,
  seen: { id: string; version: number },
  changes: Partial<PointValues>,
) {
  const updated = await db
    .updateTable("points")
    .set({
      ...changes,
      hours: changes.hours && JSON.stringify(changes.hours),
      version: seen.version + 1,
      updated_at: sql`now()`,
    })
    .where("id", "=", seen.id)
    .where("version", "=", seen.version)
    .returning(OWN_COLUMNS)
    .executeTakeFirst();
  if (!updated) throw new ApiError("stale_version");
  return updated;
}
