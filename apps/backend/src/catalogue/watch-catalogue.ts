import { listCategories } from "../controllers/categories.controller";
import { listApprovedPoints } from "../controllers/points.controller";
import type { Db } from "../database/schema";
import { createSnapshot, type Snapshot } from "./snapshot";

/**
 * Keeps the public catalogue in memory. Every call checks the database's revision tag, so a change
 * made by another server or by an import shows at once.
 */
export function watchCatalogue(db: Db): () => Promise<Snapshot> {
  let current: { tag: string; snapshot: Promise<Snapshot> } | undefined;

  async function load(tag: string): Promise<Snapshot> {
    try {
      return createSnapshot(tag, await listCategories(db), await listApprovedPoints(db));
    } catch (error) {
      current = undefined;
      throw error;
    }
  }

  return async () => {
    const { tag } = await db
      .selectFrom("catalogue_revision")
      .select("tag")
      .executeTakeFirstOrThrow();
    if (current?.tag !== tag) current = { tag, snapshot: load(tag) };
    return current.snapshot;
  };
}
