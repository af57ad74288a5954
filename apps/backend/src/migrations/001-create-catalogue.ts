import { sql, type Kysely } from "kysely";
import { byDefault, nowByDefault, oneOf, primaryKey, randomId, required } from "./columns";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("categories")
    .addColumn("id", "text", primaryKey)
    .addColumn("name_pt", "text", required)
    .addColumn("name_en", "text", required)
    .addColumn("group", "text", oneOf("group", ["recyclable", "donation", "hazardous", "other"]))
    .addColumn("icon", "text", required)
    .addColumn("tip_pt", "text", required)
    .addColumn("tip_en", "text", required)
    .addColumn("guidance_md", "text", required)
    .addColumn("guidance_md_en", "text", required)
    .addColumn("text_edited", "boolean", byDefault(false))
    .addColumn("nationwide", "boolean", required)
    .addColumn("sort", "integer", required)
    .execute();

  await schema.createTable("seeded_categories").addColumn("id", "text", primaryKey).execute();

  await schema
    .createTable("points")
    .addColumn("id", "uuid", randomId)
    .addColumn("name", "text", required)
    .addColumn("address", "text", required)
    .addColumn("neighbourhood", "text")
    .addColumn("city", "text", required)
    .addColumn("state", "text", required)
    .addColumn("lat", "float8", required)
    .addColumn("lon", "float8", required)
    .addColumn("category_ids", sql`text[]`, required)
    .addColumn("hours", "jsonb", required)
    .addColumn("phone", "text")
    .addColumn("note", "text")
    .addColumn("status", "text", oneOf("status", ["pending", "approved", "rejected"]))
    .addColumn("source_name", "text")
    .addColumn("source_url", "text")
    .addColumn("source_date", "text")
    .addColumn("coord_precision", "text")
    .addColumn("version", "integer", byDefault(1))
    .addColumn("created_at", "timestamptz", nowByDefault)
    .addColumn("updated_at", "timestamptz", nowByDefault)
    .execute();

  await schema
    .createTable("imported_rows")
    .addColumn("identity", "text", primaryKey)
    .addColumn("point_id", "uuid", (c) => c.unique().references("points.id").onDelete("set null"))
    .addColumn("fields", "jsonb", required)
    .execute();
}
