import { Migrator, sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { listApprovedPoints } from "../src/controllers/points.controller";
import { migrate } from "../src/database/migrate";
import { migrations } from "../src/migrations";
import { createScratchDatabase } from "./support/database";

test("a point stored under the first schema opens whole under the latest", async () => {
  const { db, drop } = await createScratchDatabase({ migrated: false });
  onTestFinished(drop);
  const [first, ...later] = Object.keys(migrations);
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(first);
  await sql`insert into points (name, address, city, state, lat, lon, category_ids, hours, status)
    values ('Antigo', 'Rua A', 'Fortaleza', 'CE', -3.7, -38.5, '{glass}', '[]', 'approved')`.execute(
    db,
  );
  const before = await db.selectFrom("points").selectAll().execute();

  expect(await migrate(db)).toEqual(later);
  expect(await migrate(db)).toEqual([]);
  expect(await listApprovedPoints(db)).toEqual(before);
});
