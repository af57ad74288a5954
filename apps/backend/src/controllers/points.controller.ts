import type { OwnPoint, Point, User } from "@ondeixo/contract";
import { DUPLICATE_METERS, metersBetween, sharesCategory, type Position } from "@ondeixo/rules";
import { OWN_COLUMNS, PUBLIC_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError, orNotFound } from "../http/api-error";

/** More than 30 m anywhere in Brazil. */
const NEARBY_DEGREES = 0.0004;

const approvedPoints = (db: Db) =>
  db.selectFrom("points").select(PUBLIC_COLUMNS).where("status", "=", "approved");

export function listApprovedPoints(db: Db): Promise<Point[]> {
  return approvedPoints(db).orderBy("id").execute();
}

export function listOwnPoints(db: Db, { uid }: User): Promise<OwnPoint[]> {
  return db
    .selectFrom("points")
    .select(OWN_COLUMNS)
    .where("owner_uid", "=", uid)
    .orderBy("updated_at", "desc")
    .execute();
}

export function findPoint(db: Db, id: string): Promise<OwnPoint | undefined> {
  return db.selectFrom("points").select(OWN_COLUMNS).where("id", "=", id).executeTakeFirst();
}

export async function getEditablePoint(db: Db, user: User, id: string): Promise<OwnPoint> {
  const point = orNotFound(await findPoint(db, id));
  if (point.owner_uid !== user.uid && !user.is_moderator) throw new ApiError("forbidden");
  return point;
}

/** For each subject, the approved points that may be the same place. */
export async function findDuplicates(
  db: Db,
  subjects: (Position & { category_ids: string[] })[],
): Promise<Point[][]> {
  const nearby = await approvedPoints(db)
    .where(({ or, and, between }) =>
      or(
        subjects.map((subject) =>
          and(
            (["lat", "lon"] as const).map((axis) =>
              between(axis, subject[axis] - NEARBY_DEGREES, subject[axis] + NEARBY_DEGREES),
            ),
          ),
        ),
      ),
    )
    .execute();
  return subjects.map((subject) =>
    nearby.filter(
      (point) =>
        sharesCategory(point, subject) && metersBetween(point, subject) <= DUPLICATE_METERS,
    ),
  );
}
