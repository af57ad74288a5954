import { serveStatic } from "@hono/node-server/serve-static";
import type { OpenAPIHono } from "@hono/zod-openapi";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { version } from "../../package.json";

const PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Ondeixo API</title>
  <link rel="stylesheet" href="docs/swagger-ui.css" />
  <div id="ui"></div>
  <script src="docs/swagger-ui-bundle.js"></script>
  <script>SwaggerUIBundle({ url: "openapi.json", dom_id: "#ui", validatorUrl: null })</script>
</html>`;

export function serveDocs(app: OpenAPIHono): void {
  const root = dirname(createRequire(import.meta.url).resolve("swagger-ui-dist/package.json"));

  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  app.doc31("/openapi.json", { openapi: "3.1.0", info: { title: "Ondeixo API", version } });
  app.get("/docs", (c) => c.html(PAGE));
  for (const file of ["swagger-ui.css", "swagger-ui-bundle.js"]) {
    app.get(`/docs/${file}`, serveStatic({ root, path: file }));
  }
}
