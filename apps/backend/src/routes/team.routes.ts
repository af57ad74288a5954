import { createRoute } from "@hono/zod-openapi";
import {
  companySchema,
  inviteInputSchema,
  inviteSchema,
  joinSchema,
  memberSchema,
} from "@ondeixo/contract";
import {
  acceptInvite,
  invite,
  listOpenInvites,
  withdrawInvite,
} from "../controllers/invites.controller";
import { listMembers, removeOperator } from "../controllers/members.controller";
import { idempotent, newRecordId } from "../http/idempotency";
import { answers, answersNothing, byId, createRouter, creates, jsonBody } from "../http/router";
import { managersOnly, operatorsOnly, signedInOnly } from "../middleware/auth";
import type { Services } from "../services";

const tags = ["Team"];
const shared = { ...managersOnly, tags };

const routes = {
  invite: createRoute({
    ...shared,
    method: "post",
    path: "/company/invites",
    summary: "Mail someone a code that makes them an operator",
    request: { ...idempotent, ...jsonBody(inviteInputSchema) },
    responses: creates(inviteSchema),
  }),
  invites: createRoute({
    ...shared,
    method: "get",
    path: "/company/invites",
    summary: "Open invites",
    responses: answers(inviteSchema.array()),
  }),
  withdraw: createRoute({
    ...shared,
    method: "delete",
    path: "/company/invites/{id}",
    summary: "Withdraw an invite",
    request: byId,
    responses: answersNothing,
  }),
  members: createRoute({
    ...shared,
    method: "get",
    path: "/company/members",
    summary: "The manager and the operators",
    responses: answers(memberSchema.array()),
  }),
  dismiss: createRoute({
    ...shared,
    method: "delete",
    path: "/company/members/{id}",
    summary: "Remove an operator",
    request: byId,
    responses: answersNothing,
  }),
  join: createRoute({
    ...signedInOnly,
    tags,
    method: "post",
    path: "/company/membership",
    summary: "Join a company with an invite's code",
    request: jsonBody(joinSchema),
    responses: answers(companySchema),
  }),
  leave: createRoute({
    ...operatorsOnly,
    tags,
    method: "delete",
    path: "/company/membership",
    summary: "Leave the company",
    responses: answersNothing,
  }),
};

export function teamRoutes(services: Services) {
  const { db } = services;
  return createRouter()
    .openapi(routes.invite, async (c) => {
      const { user, companyId } = c.var;
      const { email } = c.req.valid("json");
      const wanted = { id: newRecordId(c, `${companyId} ${email}`), company_id: companyId, email };
      return c.json(await invite(services, user, wanted), 201);
    })
    .openapi(routes.invites, async (c) =>
      c.json(await listOpenInvites(services, c.var.companyId), 200),
    )
    .openapi(routes.withdraw, async (c) => {
      await withdrawInvite(services, c.var.companyId, c.req.param("id"));
      return c.body(null, 204);
    })
    .openapi(routes.members, async (c) => c.json(await listMembers(db, c.var.companyId), 200))
    .openapi(routes.dismiss, async (c) => {
      await removeOperator(db, c.var.companyId, c.req.param("id"));
      return c.body(null, 204);
    })
    .openapi(routes.join, async (c) =>
      c.json(await acceptInvite(services, c.var.user, c.req.valid("json").code), 200),
    )
    .openapi(routes.leave, async (c) => {
      await removeOperator(db, c.var.companyId, c.var.user.uid);
      return c.body(null, 204);
    });
}
