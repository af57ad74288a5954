import {
  problemReportSchema,
  type OpenProblem,
  type PageQuery,
  type ProblemInput,
  type ProblemReport,
} from "@ondeixo/contract";
import { OWN_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { orNotFound } from "../http/api-error";

const COLUMNS = problemReportSchema.keyof().options;

type NewProblem = ProblemInput & { id: string; point_id: string; reporter_uid?: string };

export function reportProblem(db: Db, report: NewProblem): Promise<ProblemReport> {
  return db.transaction().execute(async (tx) => {
    orNotFound(
      await tx
        .selectFrom("points")
        .select("id")
        .where("id", "=", report.point_id)
        .where("status", "=", "approved")
        .forKeyShare()
        .executeTakeFirst(),
    );
    return tx
      .insertInto("problem_reports")
      .values(report)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet({ kind: report.kind, text: report.text }),
      )
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

/** Oldest first. */
export async function listOpenProblems(
  db: Db,
  { after = 0, limit }: PageQuery,
): Promise<OpenProblem[]> {
  const reports = await db
    .selectFrom("problem_reports")
    .select([...COLUMNS, "cursor"])
    .where("resolved", "=", false)
    .where("cursor", ">", after)
    .orderBy("cursor")
    .limit(limit)
    .execute();
  if (reports.length === 0) return [];

  const points = await db
    .selectFrom("points")
    .select(OWN_COLUMNS)
    .where(
      "id",
      "in",
      reports.map(({ point_id }) => point_id),
    )
    .execute();
  return reports.flatMap((report) =>
    points.filter(({ id }) => id === report.point_id).map((point) => ({ ...report, point })),
  );
}

export async function resolveProblem(db: Db, id: string): Promise<ProblemReport> {
  return orNotFound(
    await db
      .updateTable("problem_reports")
      .set({ resolved: true })
      .where("id", "=", id)
      .returning(COLUMNS)
      .executeTakeFirst(),
  );
}
