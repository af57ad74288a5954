import type { User } from "@ondeixo/contract";
import type { MiddlewareHandler } from "hono";
import { identify } from "../auth/sign-ins";
import { ApiError } from "../http/api-error";
import type { Services } from "../services";

declare module "hono" {
  interface ContextVariableMap {
    /** Whoever the token names, if anyone. A public route that never asks pays nothing. */
    findUser: () => Promise<User | undefined>;
    /** Set by a guard. */
    user: User;
    companyId: string;
  }
}

export function readToken(services: Services): MiddlewareHandler {
  return (c, next) => {
    const token = /^Bearer (.+)/i.exec(c.req.header("Authorization") ?? "")?.[1];
    c.set("findUser", async () => (token ? identify(services, token) : undefined));
    return next();
  };
}

/** Spread into a route, it both documents and enforces who may call it. */
function guard(mayCall: (user: User) => boolean) {
  const middleware: MiddlewareHandler = async (c, next) => {
    const user = await c.var.findUser();
    if (!user) throw new ApiError("unauthenticated");
    if (!mayCall(user)) throw new ApiError("forbidden");
    c.set("user", user);
    if (user.company_id) c.set("companyId", user.company_id);
    await next();
  };
  return { middleware, security: [{ bearer: [] }] };
}

export const signedInOnly = guard(() => true);
export const moderatorsOnly = guard((user) => user.is_moderator);
export const membersOnly = guard((user) => user.company_role !== null);
export const managersOnly = guard((user) => user.company_role === "manager");
export const operatorsOnly = guard((user) => user.company_role === "operator");
