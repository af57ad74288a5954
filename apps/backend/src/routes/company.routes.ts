import { createRoute } from "@hono/zod-openapi";
import { companySchema, companySettingsSchema, newCompanySchema } from "@ondeixo/contract";
import {
  createCompany,
  deleteCompany,
  editCompany,
  getCompany,
} from "../controllers/companies.controller";
import { idempotent, newRecordId } from "../http/idempotency";
import { answers, answersNothing, createRouter, creates, jsonBody } from "../http/router";
import { managersOnly, membersOnly, signedInOnly } from "../middleware/auth";
import { sendReportNow } from "../reports/send-report";
import type { Services } from "../services";

const company = { path: "/company", tags: ["Company"] };

const routes = {
  create: createRoute({
    ...company,
    ...signedInOnly,
    method: "post",
    summary: "Create a company and become its manager",
    request: { ...idempotent, ...jsonBody(newCompanySchema) },
    responses: creates(companySchema),
  }),
  get: createRoute({
    ...company,
    ...membersOnly,
    method: "get",
    summary: "The person's company",
    responses: answers(companySchema),
  }),
  edit: createRoute({
    ...company,
    ...managersOnly,
    method: "put",
    summary: "Change the name or the report's settings",
    request: jsonBody(companySettingsSchema.partial()),
    responses: answers(companySchema),
  }),
  remove: createRoute({
    ...company,
    ...managersOnly,
    method: "delete",
    summary: "Delete the company, its collectors and their history",
    responses: answersNothing,
  }),
  sendReport: createRoute({
    ...company,
    ...managersOnly,
    method: "post",
    path: "/company/report/send",
    summary: "Mail the report now: 429 within 10 minutes of the last time, 502 if the mail fails",
    responses: answers(companySchema),
  }),
};

export function companyRoutes(services: Services) {
  const { db } = services;
  return createRouter()
    .openapi(routes.create, async (c) => {
      const { user } = c.var;
      return c.json(
        await createCompany(services, user, newRecordId(c, user.uid), c.req.valid("json")),
        201,
      );
    })
    .openapi(routes.get, async (c) => c.json(await getCompany(db, c.var.companyId), 200))
    .openapi(routes.edit, async (c) =>
      c.json(await editCompany(services, c.var.companyId, c.req.valid("json")), 200),
    )
    .openapi(routes.remove, async (c) => {
      await db.transaction().execute((tx) => deleteCompany(tx, c.var.companyId));
      return c.body(null, 204);
    })
    .openapi(routes.sendReport, async (c) =>
      c.json(await sendReportNow(services, c.var.companyId), 200),
    );
}
