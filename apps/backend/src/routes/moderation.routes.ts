import { createRoute } from "@hono/zod-openapi";
import {
  ownPointSchema,
  pageQuerySchema,
  pendingPointSchema,
  queueCountsSchema,
  rejectionSchema,
  versionSchema,
} from "@ondeixo/contract";
import {
  approvePoint,
  confirmPoint,
  countQueues,
  listPendingPoints,
  rejectPoint,
} from "../controllers/moderation.controller";
import { answers, byId, createRouter, jsonBody } from "../http/router";
import { moderatorsOnly } from "../middleware/auth";
import type { Services } from "../services";

const shared = { ...moderatorsOnly, tags: ["Moderation"] };
const verdict = {
  ...shared,
  method: "post" as const,
  request: { ...byId, ...jsonBody(versionSchema) },
  responses: answers(ownPointSchema),
};

const routes = {
  counts: createRoute({
    ...shared,
    method: "get",
    path: "/moderation/counts",
    summary: "How many points and reports are waiting",
    responses: answers(queueCountsSchema),
  }),
  queue: createRoute({
    ...shared,
    method: "get",
    path: "/moderation/points",
    summary: "Pending points, oldest first, each with its possible duplicates",
    request: { query: pageQuerySchema },
    responses: answers(pendingPointSchema.array()),
  }),
  approve: createRoute({
    ...verdict,
    path: "/moderation/{id}/approve",
    summary: "Publish a pending point",
  }),
  reject: createRoute({
    ...verdict,
    path: "/moderation/{id}/reject",
    summary: "Turn a pending point down, with a reason for its owner",
    request: { ...byId, ...jsonBody(rejectionSchema) },
  }),
  confirm: createRoute({
    ...verdict,
    path: "/moderation/{id}/confirm",
    summary: "Record that an approved point is right as of today",
  }),
};

export function moderationRoutes(services: Services) {
  return createRouter()
    .openapi(routes.counts, async (c) => c.json(await countQueues(services.db), 200))
    .openapi(routes.queue, async (c) =>
      c.json(await listPendingPoints(services.db, c.req.valid("query")), 200),
    )
    .openapi(routes.approve, async (c) =>
      c.json(await approvePoint(services, { id: c.req.param("id"), ...c.req.valid("json") }), 200),
    )
    .openapi(routes.reject, async (c) => {
      const { version, reason } = c.req.valid("json");
      return c.json(await rejectPoint(services, { id: c.req.param("id"), version }, reason), 200);
    })
    .openapi(routes.confirm, async (c) =>
      c.json(await confirmPoint(services, { id: c.req.param("id"), ...c.req.valid("json") }), 200),
    );
}
