import { createRoute } from "@hono/zod-openapi";
import { deleteAccountSchema, userSchema } from "@ondeixo/contract";
import { deleteAccount } from "../controllers/accounts.controller";
import { answers, answersNothing, createRouter, jsonBody } from "../http/router";
import { signedInOnly } from "../middleware/auth";
import type { Services } from "../services";

const me = { ...signedInOnly, path: "/me", tags: ["Accounts"] };

const routes = {
  get: createRoute({
    ...me,
    method: "get",
    summary: "The signed-in person and their roles",
    responses: answers(userSchema),
  }),
  remove: createRoute({
    ...me,
    method: "delete",
    summary: "Delete the account",
    request: jsonBody(deleteAccountSchema),
    responses: answersNothing,
  }),
};

export function meRoutes(services: Services) {
  return createRouter()
    .openapi(routes.get, (c) => c.json(c.var.user, 200))
    .openapi(routes.remove, async (c) => {
      await deleteAccount(services, c.var.user, c.req.valid("json").password, c.var.clientAddress);
      return c.body(null, 204);
    });
}
