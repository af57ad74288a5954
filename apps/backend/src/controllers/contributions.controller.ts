import type { OwnPoint, PointEdit, PointInput, User } from "@ondeixo/contract";
import { isUnchanged, statusAfterEdit } from "@ondeixo/rules";
import { pick } from "es-toolkit";
import { lockUser } from "../auth/users";
import { deletePoint } from "../catalogue/delete-point";
import { insertPoints, placePoint, updatePoint } from "../catalogue/write-point";
import { OWN_COLUMNS, PUBLIC_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError } from "../http/api-error";
import { inTransaction, type Services } from "../services";
import { holdCategories } from "./categories.controller";
import { findPoint, getEditablePoint } from "./points.controller";

const MOST_PENDING = 25;

export function createPoint(
  services: Services,
  user: User,
  id: string,
  input: PointInput,
): Promise<OwnPoint> {
  return inTransaction(services, async (within) => {
    const { db, atlas } = within;
    await lockUser(db, user.uid);
    const sentBefore = await findPoint(db, id);
    // After a lost reply, the person may have changed the form before sending it again.
    if (sentBefore)
      return sentBefore.status === "pending"
        ? applyEdit(within, user, sentBefore, input)
        : sentBefore;

    await requireRoomInQueue(db, user);
    const placed = placePoint(input, await holdCategories(db, input.category_ids), atlas);
    return insertPoints(db, [{ ...placed, id, owner_uid: user.uid, status: "pending" }])
      .returning(OWN_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function editPoint(
  services: Services,
  user: User,
  id: string,
  { version, ...input }: PointEdit,
): Promise<OwnPoint> {
  return inTransaction(services, async (within) => {
    const point = await getEditablePoint(within.db, user, id);
    if (point.version !== version && !isUnchanged(point, input))
      throw new ApiError("stale_version");
    return applyEdit(within, user, point, input);
  });
}

export function removePoint(services: Services, user: User, id: string): Promise<void> {
  return inTransaction(services, async ({ db }) => {
    const point = await getEditablePoint(db, user, id);
    const takenDown = point.status === "approved" && point.owner_uid !== user.uid;
    await deletePoint(db, point.id, takenDown ? pick(point, PUBLIC_COLUMNS) : undefined);
  });
}

async function applyEdit(
  { db, atlas }: Services,
  user: User,
  point: OwnPoint,
  input: PointInput,
): Promise<OwnPoint> {
  if (isUnchanged(point, input)) return point;
  const placed = placePoint(
    { ...input, city: point.city },
    await holdCategories(db, input.category_ids),
    atlas,
  );
  const status = statusAfterEdit(
    point,
    input,
    point.owner_uid === user.uid ? "owner" : "moderator",
  );
  if (point.status === "rejected" && status === "pending") await requireRoomInQueue(db, user);
  const moved = point.lat !== input.lat || point.lon !== input.lon;
  return updatePoint(db, point, {
    ...placed,
    status,
    ...(moved && { coord_precision: null }),
    ...(status !== "rejected" && { reject_reason: null }),
  });
}

async function requireRoomInQueue(db: Db, { uid }: User): Promise<void> {
  const pending = await db
    .selectFrom("points")
    .select("id")
    .where("owner_uid", "=", uid)
    .where("status", "=", "pending")
    .execute();
  if (pending.length >= MOST_PENDING) throw new ApiError("too_many_pending");
}
