import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

/** Leaves out the query, headers and body, which can hold a position, a token or a password. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const started = performance.now();
    await next();
    const ms = Math.round(performance.now() - started);
    logger.info({ method: c.req.method, path: c.req.path, status: c.res.status, ms }, "request");
  };
}
