import { serveStatic } from "@hono/node-server/serve-static";
import { createApp } from "@ondeixo/backend/app";
import type { Services } from "@ondeixo/backend/services";
import type { CaughtMail } from "@ondeixo/backend/testing/smtp";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { inboxRoutes } from "./inbox";

/** The real API, with what only development needs: CORS, the inbox, and the map's tiles if there are any. */
export function createDevApi(
  services: Services,
  inbox: CaughtMail[],
  appPort: number,
  basemapFile?: string,
) {
  const origin = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
  const api = new Hono().use(cors({ origin, maxAge: 600 })).route("/inbox", inboxRoutes(inbox));
  if (basemapFile) api.get("/basemap.pmtiles", serveStatic({ path: basemapFile }));
  return api.mount("/", createApp(services).fetch);
}
