import type { MiddlewareHandler } from "hono";

/** A phone's HTTP cache outlives a sign-out, so only replies that say so may be kept in it. */
export const noStoreByDefault: MiddlewareHandler = (c, next) => {
  c.header("Cache-Control", "no-store");
  return next();
};
