import type { Collector, Company, Member } from "@ondeixo/contract";
import { groupBy } from "es-toolkit";
import { sql } from "kysely";
import { listCollectors } from "../controllers/collectors.controller";
import { listMembers } from "../controllers/members.controller";
import type { Db } from "../database/schema";
import { orNotFound } from "../http/api-error";
import { activityIn } from "./activity";
import type { Period } from "./periods";

export type Report = {
  company: Company;
  manager: Member;
  period: Period;
  collectors: (Collector & ReturnType<typeof activityIn>)[];
};

export function buildReport(db: Db, company: Company, period: Period): Promise<Report> {
  // One snapshot, so that the statuses and the history agree.
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (tx) => {
      const [manager] = await listMembers(tx, company.id);
      const changes = groupBy(await changesSince(tx, company.id, period.start), ({ id }) => id);
      const collectors = (await listCollectors(tx, company.id)).map((collector) => ({
        ...collector,
        ...activityIn(period, changes[collector.id] ?? [], collector.status),
      }));
      return { company, manager: orNotFound(manager), period, collectors };
    });
}

/** Asks collector by collector, so that the index is used however long the history is. */
function changesSince(db: Db, companyId: string, start: number) {
  return db
    .selectFrom("collectors")
    .crossJoinLateral((eb) =>
      eb
        .selectFrom("status_events")
        .select(["at", "from_status", "cursor"])
        .whereRef("collector_id", "=", "collectors.id")
        .where("at", ">=", new Date(start).toISOString())
        .orderBy("at")
        .as("events"),
    )
    .select([
      "id",
      "from_status as from",
      sql<number>`(extract(epoch from at) * 1000)::bigint`.as("at"),
    ])
    .where("company_id", "=", companyId)
    .orderBy("cursor")
    .execute();
}
