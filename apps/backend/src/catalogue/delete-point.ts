import type { Point } from "@ondeixo/contract";
import type { Db } from "../database/schema";
import { ownIdentity } from "./identity";

/**
 * Leaves the id behind, so that an old export does not bring the point back. With `lookalike`,
 * other lists' rows for the same place stay out too. An imported point has this record already.
 */
export async function deletePoint(db: Db, id: string, lookalike?: Point): Promise<void> {
  await db
    .insertInto("imported_rows")
    .values({ identity: ownIdentity(id), point_id: id, fields: JSON.stringify(lookalike ?? null) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom("points").where("id", "=", id).execute();
}
