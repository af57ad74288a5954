import type { HttpBindings } from "@hono/node-server";
import { once } from "es-toolkit";
import type { MiddlewareHandler } from "hono";
import type { Services } from "../services";

declare module "hono" {
  interface ContextVariableMap {
    clientAddress: string;
  }
}

export function findClientAddress({
  trustProxy,
  logger,
}: Services): MiddlewareHandler<{ Bindings?: HttpBindings }> {
  const warn = once(() =>
    logger.error(
      "A request came through a proxy, but TRUST_PROXY is not set, so all clients share one rate limit.",
    ),
  );
  return (c, next) => {
    // Our proxy adds the last entry. A client can forge the ones before it.
    const forwarded = c.req.header("X-Forwarded-For")?.split(",").at(-1)?.trim();
    if (forwarded && !trustProxy) warn();
    c.set(
      "clientAddress",
      (trustProxy && forwarded) || c.env?.incoming.socket.remoteAddress || "unknown",
    );
    return next();
  };
}
