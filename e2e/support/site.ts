import { serveStatic } from "@hono/node-server/serve-static";
import { importPoints } from "@ondeixo/backend/catalogue/import/import-points";
import { listen } from "@ondeixo/backend/http/listen";
import type { Services } from "@ondeixo/backend/services";
import { createTestBackend } from "@ondeixo/backend/testing/backend";
import { CATALOGUE_FILE } from "@ondeixo/backend/paths";
import { Hono } from "hono";
import { launchChromium } from "../../dev/chromium";
import { fromRoot } from "../../dev/server/expo";
import { openPhone, type PhoneOptions } from "./phone";

export type Site = Awaited<ReturnType<typeof startSite>>;

/** The exported app in Chromium, on the real backend and a database of its own. */
export async function startSite({
  catalogue = true,
  ...overrides
}: Partial<Services> & { catalogue?: boolean } = {}) {
  const [backend, browser] = await Promise.all([createTestBackend(overrides), launchChromium()]);
  if (catalogue) await importPoints(backend, CATALOGUE_FILE);

  const root = fromRoot("dev/dist");
  const app = new Hono()
    .mount("/api", backend.app.fetch)
    .use(serveStatic({ root }))
    .use(serveStatic({ root, path: "index.html" }));
  const server = await listen(app, { port: 0, host: "127.0.0.1" });
  const url = `http://127.0.0.1:${server.port}`;
  const faults: string[] = [];

  return {
    backend,
    url,
    open: (path: string, options: PhoneOptions = {}) =>
      openPhone(browser, new URL(path, url), options, faults),
    /** Closes every phone, and returns their console errors and requests to other hosts. */
    async closePhones() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      return faults.splice(0);
    },
    async stop() {
      await browser.close();
      await server.close();
      await backend.stop();
    },
  };
}
