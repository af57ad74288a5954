import { Migrator } from "kysely";
import { migrations } from "../migrations";
import { UsageError } from "../program";
import type { Db } from "./schema";
import { seedCategories } from "./seed-categories";

const migratorFor = (db: Db) =>
  new Migrator({ db, provider: { getMigrations: async () => migrations } });

/** Brings the schema and the shipped categories up to date. Returns the migrations that it ran. */
export async function migrate(db: Db): Promise<string[]> {
  const { error, results = [] } = await migratorFor(db).migrateToLatest();
  if (error) throw error;
  await seedCategories(db);
  return results.map(({ migrationName }) => migrationName);
}

export async function requireCurrentSchema(db: Db): Promise<void> {
  const known = await migratorFor(db).getMigrations();
  if (known.some(({ executedAt }) => !executedAt)) {
    throw new UsageError(
      "The database is not up to date. Run: npm run admin -- migrate (in Docker: node dist/admin.js migrate)",
    );
  }
}
