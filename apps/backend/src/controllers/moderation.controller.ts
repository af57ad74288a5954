import type { OwnPoint, PageQuery, PendingPoint } from "@ondeixo/contract";
import { fortalezaDate } from "@ondeixo/rules";
import { uniq } from "es-toolkit";
import { updatePoint } from "../catalogue/write-point";
import { OWN_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError, orNotFound } from "../http/api-error";
import type { Services } from "../services";
import { findDuplicates, findPoint } from "./points.controller";

type Seen = { id: string; version: number };

const CONTRIBUTED = "Comunidade do Ondeixo";
const CONFIRMED = "Moderação do Ondeixo";

/** Oldest first. */
export async function listPendingPoints(
  db: Db,
  { after = 0, limit }: PageQuery,
): Promise<PendingPoint[]> {
  const points = await db
    .selectFrom("points")
    .select([...OWN_COLUMNS, "cursor"])
    .select((eb) =>
      eb
        .selectFrom("users")
        .select("display_name")
        .whereRef("uid", "=", "owner_uid")
        .as("owner_name"),
    )
    .where("status", "=", "pending")
    .where("cursor", ">", after)
    .orderBy("cursor")
    .limit(limit)
    .execute();
  const duplicates = await findDuplicates(db, points);
  return points.map((point, index) => ({ ...point, duplicates: duplicates[index] ?? [] }));
}

export async function countQueues(db: Db) {
  const count = db.fn.countAll<number>().as("count");
  const points = await db
    .selectFrom("points")
    .select(count)
    .where("status", "=", "pending")
    .executeTakeFirstOrThrow();
  const reports = await db
    .selectFrom("problem_reports")
    .select(count)
    .where("resolved", "=", false)
    .executeTakeFirstOrThrow();
  return { points: points.count, reports: reports.count };
}

export async function approvePoint({ db, clock }: Services, seen: Seen): Promise<OwnPoint> {
  await requireStatus(db, seen.id, "pending");
  return updatePoint(db, seen, {
    status: "approved",
    source_name: CONTRIBUTED,
    source_date: fortalezaDate(clock()),
  });
}

export async function rejectPoint({ db }: Services, seen: Seen, reason: string): Promise<OwnPoint> {
  await requireStatus(db, seen.id, "pending");
  return updatePoint(db, seen, { status: "rejected", reject_reason: reason });
}

/** Today's date is the moderator's word, so they join the point's sources. */
export async function confirmPoint({ db, clock }: Services, seen: Seen): Promise<OwnPoint> {
  const { source_name } = await requireStatus(db, seen.id, "approved");
  const sources = uniq([CONFIRMED, ...(source_name?.split("; ") ?? [])]);
  return updatePoint(db, seen, {
    source_name: sources.join("; "),
    source_date: fortalezaDate(clock()),
  });
}

async function requireStatus(db: Db, id: string, status: OwnPoint["status"]): Promise<OwnPoint> {
  const point = orNotFound(await findPoint(db, id));
  if (point.status !== status) throw new ApiError("stale_version");
  return point;
}
