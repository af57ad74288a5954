import type { Kysely } from "kysely";
import { belongsTo, byDefault, nowByDefault, primaryKey, randomId, required } from "./columns";
import { addIndex } from "./indexes";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("users")
    .addColumn("uid", "uuid", randomId)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("password_hash", "text", required)
    .addColumn("display_name", "text", required)
    .addColumn("is_moderator", "boolean", byDefault(false))
    .addColumn("created_at", "timestamptz", nowByDefault)
    .execute();

  await db.schema
    .createTable("sign_ins")
    .addColumn("id", "uuid", randomId)
    .addColumn("uid", "uuid", belongsTo("users.uid"))
    .addColumn("expires_at", "timestamptz", required)
    .execute();

  await db.schema
    .createTable("refresh_tokens")
    .addColumn("hash", "text", primaryKey)
    .addColumn("sign_in_id", "uuid", belongsTo("sign_ins.id"))
    .addColumn("used_at", "timestamptz")
    .execute();

  await db.schema
    .createTable("reset_codes")
    .addColumn("hash", "text", primaryKey)
    .addColumn("uid", "uuid", belongsTo("users.uid"))
    .addColumn("expires_at", "timestamptz", required)
    .execute();

  await db.schema
    .createTable("rate_limits")
    .addColumn("key", "varchar(255)", primaryKey)
    .addColumn("points", "integer", byDefault(0))
    .addColumn("expire", "bigint")
    .execute();

  await addIndex(db, "sign_ins", ["uid"]);
  await addIndex(db, "refresh_tokens", ["sign_in_id"]);
  await addIndex(db, "refresh_tokens", ["used_at"]);
}
