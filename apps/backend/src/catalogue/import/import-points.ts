import { chunk } from "es-toolkit";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { listCategories } from "../../controllers/categories.controller";
import { PUBLIC_COLUMNS } from "../../database/columns";
import type { Db } from "../../database/schema";
import type { Services } from "../../services";
import { insertPoints, updatePoint } from "../write-point";
import { parseRows } from "./parse-rows";
import { planImport, type Step } from "./plan";
import { readTable } from "./read-file";
import { summarise, type ImportReport } from "./report";
import { selectRows, type Selection } from "./select-rows";

export type ImportOptions = Selection & {
  dryRun?: boolean;
  skipInvalid?: boolean;
  keepDuplicates?: boolean;
};

const ROWS_PER_INSERT = 500;

export async function importPoints(
  { db, atlas }: Pick<Services, "db" | "atlas">,
  path: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const selected = selectRows(await readTable(path), options);
  const { rows, invalid, warnings } = parseRows(selected, await listCategories(db), atlas);

  return db.transaction().execute(async (tx) => {
    // Readers go on. Other writers wait, so the plan still holds when it is applied.
    await sql`lock table points in share row exclusive mode`.execute(tx);
    const known = {
      points: await tx.selectFrom("points").select(PUBLIC_COLUMNS).execute(),
      records: await tx.selectFrom("imported_rows").selectAll().execute(),
    };
    const steps = planImport(rows, known, options.keepDuplicates ?? false);
    const outcomes = summarise(steps, invalid);

    const refused = outcomes.invalid.length > 0 && !options.skipInvalid;
    const written = !refused && !options.dryRun;
    if (written) {
      await addPoints(tx, steps);
      await updatePoints(tx, steps);
    }
    return { ...outcomes, warnings, refused, written };
  });
}

async function addPoints(tx: Db, steps: Step[]): Promise<void> {
  const added = steps
    .filter(({ outcome }) => outcome === "added")
    .map(({ row }) => ({ ...row, id: randomUUID() }));
  for (const batch of chunk(added, ROWS_PER_INSERT)) {
    await insertPoints(
      tx,
      batch.map(({ id, point }) => ({ ...point, id, status: "approved" })),
    ).execute();
    await tx
      .insertInto("imported_rows")
      .values(
        batch.map(({ id, identity, point }) => ({
          identity,
          point_id: id,
          fields: JSON.stringify(point),
        })),
      )
      .execute();
  }
}

async function updatePoints(tx: Db, steps: Step[]): Promise<void> {
  for (const step of steps) {
    if (step.outcome !== "updated") continue;
    await updatePoint(tx, step.point, step.changes);
    await tx
      .updateTable("imported_rows")
      .set({ fields: JSON.stringify(step.fields) })
      .where("identity", "=", step.row.identity)
      .execute();
  }
}
