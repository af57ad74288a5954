import { sql, type Kysely } from "kysely";
import { belongsTo, byDefault, counting, mentions, oneOf, randomId, required } from "./columns";
import { addIndex } from "./indexes";

const STATUSES = ["available", "partial", "full"];

export async function up(db: Kysely<unknown>): Promise<void> {
  await createCompanies(db);
  await createCollectors(db);
}

async function createCompanies(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("companies")
    .addColumn("id", "uuid", randomId)
    .addColumn("name", "text", required)
    .addColumn("report_email", "text", required)
    .addColumn("report_frequency", "text", oneOf("report_frequency", ["daily", "weekly", "off"]))
    .addColumn("report_language", "text", required)
    .addColumn("last_report_at", "timestamptz")
    .addColumn("next_report_at", "timestamptz")
    .addColumn("retry_report_at", "timestamptz")
    .addColumn("manual_report_at", "timestamptz")
    .execute();

  await db.schema
    .alterTable("users")
    .addColumn("company_id", "uuid", (column) => column.references("companies.id"))
    .addColumn("company_role", "text", (column) =>
      column.check(sql`(company_role is null) = (company_id is null)`),
    )
    .execute();

  await db.schema
    .createTable("invites")
    .addColumn("id", "uuid", randomId)
    .addColumn("company_id", "uuid", belongsTo("companies.id"))
    .addColumn("email", "text", required)
    .addColumn("code_hash", "text", (column) => column.notNull().unique())
    .addColumn("accepted", "boolean", byDefault(false))
    .addColumn("created_at", "timestamptz", required)
    .execute();

  await addIndex(db, "companies", ["next_report_at"]);
  await addIndex(db, "users", ["company_id"]);
  await addIndex(db, "invites", ["company_id"]);
}

async function createCollectors(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("collectors")
    .addColumn("id", "uuid", randomId)
    .addColumn("company_id", "uuid", belongsTo("companies.id"))
    .addColumn("label", "text", required)
    .addColumn("address", "text")
    .addColumn("lat", "float8", required)
    .addColumn("lon", "float8", required)
    .addColumn("category_ids", sql`text[]`, required)
    .addColumn("status", "text", oneOf("status", STATUSES))
    .addColumn("status_updated_at", "timestamptz", required)
    .execute();

  await db.schema
    .createTable("status_events")
    .addColumn("id", "uuid", randomId)
    .addColumn("collector_id", "uuid", belongsTo("collectors.id"))
    .addColumn("from_status", "text", oneOf("from_status", STATUSES))
    .addColumn("to_status", "text", oneOf("to_status", STATUSES))
    .addColumn("by_uid", "uuid", mentions("users.uid"))
    .addColumn("at", "timestamptz", required)
    .addColumn("cursor", "bigint", counting)
    .execute();

  await addIndex(db, "collectors", ["company_id"]);
  await addIndex(db, "status_events", ["collector_id", "cursor"]);
  await addIndex(db, "status_events", ["collector_id", "at"]);
  await addIndex(db, "status_events", ["by_uid"]);
}
