import type { Collector, CollectorStatus, PageQuery, StatusEvent } from "@ondeixo/contract";
import { fromNow } from "../clock";
import type { Db } from "../database/schema";
import { orNotFound } from "../http/api-error";
import { inTransaction, type Services } from "../services";
import { getCollector, selectCollector, type CollectorKey } from "./collectors.controller";

/** The row lock makes changes take turns, so that each event starts where the last one ended. */
export function changeStatus(
  services: Services,
  key: CollectorKey,
  status: CollectorStatus,
  by_uid: string,
): Promise<Collector> {
  return inTransaction(services, async ({ db, clock }) => {
    const collector = orNotFound(
      await selectCollector(db, key).forNoKeyUpdate().executeTakeFirst(),
    );
    if (collector.status === status) return collector;

    // Two servers' clocks may differ, and history must not run backwards.
    const now = fromNow(clock);
    const at = now > collector.status_updated_at ? now : collector.status_updated_at;
    await db
      .insertInto("status_events")
      .values({
        collector_id: key.id,
        from_status: collector.status,
        to_status: status,
        by_uid,
        at,
      })
      .execute();
    await db
      .updateTable("collectors")
      .set({ status, status_updated_at: at })
      .where("id", "=", key.id)
      .execute();
    return { ...collector, status, status_updated_at: at };
  });
}

/** Newest first. */
export async function listStatusEvents(
  db: Db,
  key: CollectorKey,
  { after = Number.MAX_SAFE_INTEGER, limit }: PageQuery,
): Promise<StatusEvent[]> {
  await getCollector(db, key);
  return db
    .selectFrom("status_events")
    .leftJoin("users", "uid", "by_uid")
    .selectAll("status_events")
    .select("display_name as by_name")
    .where("collector_id", "=", key.id)
    .where("cursor", "<", after)
    .orderBy("cursor", "desc")
    .limit(limit)
    .execute();
}
