import { pointSchema, type Point } from "@ondeixo/contract";
import type { Db } from "../database/schema";

export const PUBLIC_COLUMNS = pointSchema.keyof().options;

export function listApprovedPoints(db: Db): Promise<Point[]> {
  return db
    .selectFrom("points")
    .select(PUBLIC_COLUMNS)
    .where("status", "=", "approved")
    .orderBy("id")
    .execute();
}
