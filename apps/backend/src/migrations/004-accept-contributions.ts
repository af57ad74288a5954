import type { Kysely } from "kysely";
import {
  belongsTo,
  byDefault,
  counting,
  mentions,
  nowByDefault,
  oneOf,
  randomId,
  required,
} from "./columns";
import { addIndex } from "./indexes";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("points")
    .addColumn("owner_uid", "uuid", mentions("users.uid"))
    .addColumn("reject_reason", "text")
    .addColumn("cursor", "bigint", counting)
    .execute();

  await db.schema
    .createTable("problem_reports")
    .addColumn("id", "uuid", randomId)
    .addColumn("point_id", "uuid", belongsTo("points.id"))
    .addColumn("reporter_uid", "uuid", mentions("users.uid"))
    .addColumn("kind", "text", oneOf("kind", ["closed", "wrong_hours", "wrong_materials", "other"]))
    .addColumn("text", "text", required)
    .addColumn("resolved", "boolean", byDefault(false))
    .addColumn("created_at", "timestamptz", nowByDefault)
    .addColumn("cursor", "bigint", counting)
    .execute();

  await addIndex(db, "points", ["owner_uid"]);
  await addIndex(db, "points", ["status", "cursor"]);
  await addIndex(db, "points", ["lat", "lon"]);
  await addIndex(db, "problem_reports", ["point_id"]);
  await addIndex(db, "problem_reports", ["resolved", "cursor"]);
}
