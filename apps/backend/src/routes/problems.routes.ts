import { createRoute } from "@hono/zod-openapi";
import {
  openProblemSchema,
  pageQuerySchema,
  problemInputSchema,
  problemReportSchema,
} from "@ondeixo/contract";
import {
  listOpenProblems,
  reportProblem,
  resolveProblem,
} from "../controllers/problems.controller";
import { idempotent, newRecordId } from "../http/idempotency";
import { answers, byId, createRouter, creates, jsonBody } from "../http/router";
import { moderatorsOnly } from "../middleware/auth";
import type { Services } from "../services";

const tags = ["Problem reports"];

const routes = {
  report: createRoute({
    tags,
    method: "post",
    path: "/points/{id}/reports",
    summary: "Report a problem with a point, with or without an account",
    request: { ...byId, ...idempotent, ...jsonBody(problemInputSchema) },
    responses: creates(problemReportSchema),
  }),
  list: createRoute({
    ...moderatorsOnly,
    tags,
    method: "get",
    path: "/moderation/reports",
    summary: "Unresolved reports, oldest first",
    request: { query: pageQuerySchema },
    responses: answers(openProblemSchema.array()),
  }),
  resolve: createRoute({
    ...moderatorsOnly,
    tags,
    method: "post",
    path: "/moderation/reports/{id}/resolve",
    summary: "Mark a report as dealt with",
    request: byId,
    responses: answers(problemReportSchema),
  }),
};

export function problemRoutes({ db, limits }: Services) {
  return createRouter()
    .openapi(routes.report, async (c) => {
      const reporter_uid = (await c.var.findUser())?.uid;
      await limits.spend("problemReports", reporter_uid ?? c.var.clientAddress);
      const id = newRecordId(c, reporter_uid ?? "visitor");
      return c.json(
        await reportProblem(db, {
          ...c.req.valid("json"),
          id,
          point_id: c.req.param("id"),
          reporter_uid,
        }),
        201,
      );
    })
    .openapi(routes.list, async (c) =>
      c.json(await listOpenProblems(db, c.req.valid("query")), 200),
    )
    .openapi(routes.resolve, async (c) => c.json(await resolveProblem(db, c.req.param("id")), 200));
}
