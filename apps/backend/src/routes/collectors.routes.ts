import { createRoute } from "@hono/zod-openapi";
import {
  collectorInputSchema,
  collectorSchema,
  pageQuerySchema,
  statusChangeSchema,
  statusEventSchema,
} from "@ondeixo/contract";
import type { Context } from "hono";
import {
  createCollector,
  deleteCollector,
  editCollector,
  getCollector,
  listCollectors,
} from "../controllers/collectors.controller";
import { changeStatus, listStatusEvents } from "../controllers/status.controller";
import { idempotent, newRecordId } from "../http/idempotency";
import { answers, answersNothing, byId, createRouter, creates, jsonBody } from "../http/router";
import { managersOnly, membersOnly } from "../middleware/auth";
import type { Services } from "../services";

const tags = ["Collectors"];
const forMembers = { ...membersOnly, tags };
const forManagers = { ...managersOnly, tags };

const routes = {
  list: createRoute({
    ...forMembers,
    method: "get",
    path: "/company/collectors",
    summary: "The company's collectors, longest full first",
    responses: answers(collectorSchema.array()),
  }),
  get: createRoute({
    ...forMembers,
    method: "get",
    path: "/collectors/{id}",
    summary: "One collector",
    request: byId,
    responses: answers(collectorSchema),
  }),
  create: createRoute({
    ...forManagers,
    method: "post",
    path: "/collectors",
    summary: "Add a collector, which starts as available",
    request: { ...idempotent, ...jsonBody(collectorInputSchema) },
    responses: creates(collectorSchema),
  }),
  edit: createRoute({
    ...forManagers,
    method: "put",
    path: "/collectors/{id}",
    summary: "Edit a collector",
    request: { ...byId, ...jsonBody(collectorInputSchema) },
    responses: answers(collectorSchema),
  }),
  remove: createRoute({
    ...forManagers,
    method: "delete",
    path: "/collectors/{id}",
    summary: "Delete a collector and its history",
    request: byId,
    responses: answersNothing,
  }),
  setStatus: createRoute({
    ...forMembers,
    method: "post",
    path: "/collectors/{id}/status",
    summary: "Change the status. Sending the current one does nothing",
    request: { ...byId, ...jsonBody(statusChangeSchema) },
    responses: answers(collectorSchema),
  }),
  history: createRoute({
    ...forMembers,
    method: "get",
    path: "/collectors/{id}/events",
    summary: "Status changes, newest first",
    request: { ...byId, query: pageQuerySchema },
    responses: answers(statusEventSchema.array()),
  }),
};

const keyOf = (c: Context, id = c.req.param("id") ?? "") => ({ id, company_id: c.var.companyId });

export function collectorRoutes(services: Services) {
  const { db } = services;
  return createRouter()
    .openapi(routes.list, async (c) => c.json(await listCollectors(db, c.var.companyId), 200))
    .openapi(routes.get, async (c) => c.json(await getCollector(db, keyOf(c)), 200))
    .openapi(routes.create, async (c) => {
      const key = keyOf(c, newRecordId(c, c.var.companyId));
      return c.json(await createCollector(services, key, c.req.valid("json")), 201);
    })
    .openapi(routes.edit, async (c) =>
      c.json(await editCollector(services, keyOf(c), c.req.valid("json")), 200),
    )
    .openapi(routes.remove, async (c) => {
      await deleteCollector(db, keyOf(c));
      return c.body(null, 204);
    })
    .openapi(routes.setStatus, async (c) =>
      c.json(
        await changeStatus(services, keyOf(c), c.req.valid("json").status, c.var.user.uid),
        200,
      ),
    )
    .openapi(routes.history, async (c) =>
      c.json(await listStatusEvents(db, keyOf(c), c.req.valid("query")), 200),
    );
}
