import { createRoute } from "@hono/zod-openapi";
import {
  refreshTokenSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
  signedInSchema,
} from "@ondeixo/contract";
import { mailResetCode, resetPassword } from "../auth/password-reset";
import { endSignIn, refreshSignIn } from "../auth/sign-ins";
import { signIn, signUp } from "../controllers/accounts.controller";
import { answers, answersNothing, createRouter, creates, jsonBody } from "../http/router";
import type { Services } from "../services";

const post = { method: "post" as const, tags: ["Accounts"] };

const routes = {
  signUp: createRoute({
    ...post,
    path: "/auth/signup",
    summary: "Create an account and sign in",
    request: jsonBody(signUpSchema),
    responses: creates(signedInSchema),
  }),
  signIn: createRoute({
    ...post,
    path: "/auth/login",
    summary: "Sign in",
    request: jsonBody(signInSchema),
    responses: answers(signedInSchema),
  }),
  refresh: createRoute({
    ...post,
    path: "/auth/refresh",
    summary: "Swap a refresh token for a new pair of tokens",
    request: jsonBody(refreshTokenSchema),
    responses: answers(signedInSchema),
  }),
  signOut: createRoute({
    ...post,
    path: "/auth/logout",
    summary: "End a sign-in",
    request: jsonBody(refreshTokenSchema),
    responses: answersNothing,
  }),
  requestReset: createRoute({
    ...post,
    path: "/auth/reset-request",
    summary: "Mail a reset code, if the address has an account",
    request: jsonBody(resetRequestSchema),
    responses: answersNothing,
  }),
  confirmReset: createRoute({
    ...post,
    path: "/auth/reset-confirm",
    summary: "Set a new password with a mailed code",
    request: jsonBody(resetConfirmSchema),
    responses: answersNothing,
  }),
};

export function authRoutes(services: Services) {
  const { db, limits, logger } = services;
  return createRouter()
    .openapi(routes.signUp, async (c) => {
      await limits.spend("signUpsFromAddress", c.var.clientAddress);
      return c.json(await signUp(services, c.req.valid("json")), 201);
    })
    .openapi(routes.signIn, async (c) => {
      await limits.spend("signInsFromAddress", c.var.clientAddress);
      return c.json(await signIn(services, c.req.valid("json"), c.var.clientAddress), 200);
    })
    .openapi(routes.refresh, async (c) =>
      c.json(await refreshSignIn(services, c.req.valid("json").refresh_token), 200),
    )
    .openapi(routes.signOut, async (c) => {
      await endSignIn(db, c.req.valid("json").refresh_token);
      return c.body(null, 204);
    })
    .openapi(routes.requestReset, async (c) => {
      await limits.spend("resetsFromAddress", c.var.clientAddress);
      // Not awaited: neither the reply nor its timing may tell whether the address has an account.
      mailResetCode(services, c.req.valid("json")).catch(({ code, name }) =>
        logger.error({ cause: code ?? name }, "reset code not sent"),
      );
      return c.body(null, 204);
    })
    .openapi(routes.confirmReset, async (c) => {
      const reset = c.req.valid("json");
      await limits.spend("resetsFromAddress", c.var.clientAddress);
      await limits.spend("codeGuesses", reset.email, c.var.clientAddress);
      await resetPassword(services, reset);
      await limits.forget("wrongPasswords", reset.email, c.var.clientAddress);
      return c.body(null, 204);
    });
}
