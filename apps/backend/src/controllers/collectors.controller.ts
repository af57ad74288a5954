import { collectorSchema, type Collector, type CollectorInput } from "@ondeixo/contract";
import { sql } from "kysely";
import { fromNow } from "../clock";
import type { Db } from "../database/schema";
import { ApiError, orNotFound } from "../http/api-error";
import { inTransaction, type Services } from "../services";
import { holdCategories } from "./categories.controller";
import { holdCompany } from "./companies.controller";

const COLLECTOR_COLUMNS = collectorSchema.keyof().options;
const MOST_COLLECTORS = 5000;

/** A collector is only ever looked for within one company, so another company's is not found. */
export type CollectorKey = Pick<Collector, "id" | "company_id">;

/** Fullest first and, within a status, the one that has had it longest. */
export function listCollectors(db: Db, companyId: string): Promise<Collector[]> {
  return db
    .selectFrom("collectors")
    .select(COLLECTOR_COLUMNS)
    .where("company_id", "=", companyId)
    .orderBy(sql`array_position(array['full', 'partial', 'available'], status)`)
    .orderBy("status_updated_at")
    .execute();
}

export const selectCollector = (db: Db, key: CollectorKey) =>
  db
    .selectFrom("collectors")
    .select(COLLECTOR_COLUMNS)
    .where(({ and }) => and(key));

export async function getCollector(db: Db, key: CollectorKey): Promise<Collector> {
  return orNotFound(await selectCollector(db, key).executeTakeFirst());
}

export function createCollector(
  services: Services,
  key: CollectorKey,
  input: CollectorInput,
): Promise<Collector> {
  return inTransaction(services, async ({ db, clock }) => {
    await holdCompany(db, key.company_id);
    await holdCategories(db, input.category_ids);
    const { count } = await db
      .selectFrom("collectors")
      .select(db.fn.countAll<number>().as("count"))
      .where("company_id", "=", key.company_id)
      .where("id", "<>", key.id)
      .executeTakeFirstOrThrow();
    if (count >= MOST_COLLECTORS) throw new ApiError("too_many_collectors");

    return db
      .insertInto("collectors")
      .values({ ...key, ...input, status: "available", status_updated_at: fromNow(clock) })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(input))
      .returning(COLLECTOR_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function editCollector(
  services: Services,
  key: CollectorKey,
  input: CollectorInput,
): Promise<Collector> {
  return inTransaction(services, async ({ db }) => {
    await holdCategories(db, input.category_ids);
    return orNotFound(
      await db
        .updateTable("collectors")
        .set(input)
        .where(({ and }) => and(key))
        .returning(COLLECTOR_COLUMNS)
        .executeTakeFirst(),
    );
  });
}

export async function deleteCollector(db: Db, key: CollectorKey): Promise<void> {
  orNotFound(
    await db
      .deleteFrom("collectors")
      .where(({ and }) => and(key))
      .returning("id")
      .executeTakeFirst(),
  );
}
