import { createRoute } from "@hono/zod-openapi";
import {
  duplicatesQuerySchema,
  ownPointSchema,
  pointEditSchema,
  pointInputSchema,
  pointSchema,
} from "@ondeixo/contract";
import { createPoint, editPoint, removePoint } from "../controllers/contributions.controller";
import { findDuplicates, getEditablePoint, listOwnPoints } from "../controllers/points.controller";
import { idempotent, newRecordId } from "../http/idempotency";
import { answers, answersNothing, byId, createRouter, creates, jsonBody } from "../http/router";
import { signedInOnly } from "../middleware/auth";
import type { Services } from "../services";

const tags = ["Contributions"];
const shared = { ...signedInOnly, tags };

const routes = {
  list: createRoute({
    ...shared,
    method: "get",
    path: "/me/points",
    summary: "The person's own points, in every state",
    responses: answers(ownPointSchema.array()),
  }),
  get: createRoute({
    ...shared,
    method: "get",
    path: "/me/points/{id}",
    summary: "A point that the person may edit: their own, or any for a moderator",
    request: byId,
    responses: answers(ownPointSchema),
  }),
  create: createRoute({
    ...shared,
    method: "post",
    path: "/points",
    summary: "Submit a point for review",
    request: { ...idempotent, ...jsonBody(pointInputSchema) },
    responses: creates(ownPointSchema),
  }),
  edit: createRoute({
    ...shared,
    method: "put",
    path: "/points/{id}",
    summary: "Edit a point. An owner's change to anything but hours or phone needs review",
    request: { ...byId, ...jsonBody(pointEditSchema) },
    responses: answers(ownPointSchema),
  }),
  remove: createRoute({
    ...shared,
    method: "delete",
    path: "/points/{id}",
    summary: "Delete a point",
    request: byId,
    responses: answersNothing,
  }),
  duplicates: createRoute({
    tags,
    method: "get",
    path: "/duplicates",
    summary: "Approved points within 30 m that share a category",
    request: { query: duplicatesQuerySchema },
    responses: answers(pointSchema.array()),
  }),
};

export function contributionRoutes(services: Services) {
  const { db } = services;
  return createRouter()
    .openapi(routes.list, async (c) => c.json(await listOwnPoints(db, c.var.user), 200))
    .openapi(routes.get, async (c) =>
      c.json(await getEditablePoint(db, c.var.user, c.req.param("id")), 200),
    )
    .openapi(routes.create, async (c) => {
      const { user } = c.var;
      return c.json(
        await createPoint(services, user, newRecordId(c, user.uid), c.req.valid("json")),
        201,
      );
    })
    .openapi(routes.edit, async (c) =>
      c.json(await editPoint(services, c.var.user, c.req.param("id"), c.req.valid("json")), 200),
    )
    .openapi(routes.remove, async (c) => {
      await removePoint(services, c.var.user, c.req.param("id"));
      return c.body(null, 204);
    })
    .openapi(routes.duplicates, async (c) => {
      const { categories, ...position } = c.req.valid("query");
      const [duplicates = []] = await findDuplicates(db, [
        { ...position, category_ids: categories },
      ]);
      return c.json(duplicates, 200);
    });
}
