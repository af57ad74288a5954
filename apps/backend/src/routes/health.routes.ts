import { createRoute } from "@hono/zod-openapi";
import { healthSchema } from "@ondeixo/contract";
import { sql } from "kysely";
import { answers, createRouter } from "../http/router";
import type { Services } from "../services";

const health = createRoute({
  method: "get",
  path: "/health",
  tags: ["Service"],
  summary: "Whether the server and its database answer, and which map level is in use",
  responses: answers(healthSchema),
});

export function healthRoutes({ db, atlas }: Services) {
  return createRouter().openapi(health, async (c) => {
    await sql`select 1`.execute(db);
    return c.json({ status: "ok" as const, map: atlas.level }, 200);
  });
}
