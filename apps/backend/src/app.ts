import { bodyLimit } from "hono/body-limit";
import { except } from "hono/combine";
import { compress } from "hono/compress";
import { etag } from "hono/etag";
import { watchCatalogue } from "./catalogue/watch-catalogue";
import { ApiError } from "./http/api-error";
import { createRouter } from "./http/router";
import { findClientAddress } from "./middleware/client-address";
import { answerError } from "./middleware/errors";
import { logRequests } from "./middleware/request-log";
import { catalogueRoutes } from "./routes/catalogue.routes";
import { serveDocs } from "./routes/docs.routes";
import { geoRoutes } from "./routes/geo.routes";
import { healthRoutes } from "./routes/health.routes";
import type { Services } from "./services";

const MAX_BODY_BYTES = 64 * 1024;
const SMALL_OR_PREPARED = ["/geocode/*", "/eta", "/health", "/points/*", "/categories"];

export function createApp(services: Services) {
  const app = createRouter();
  const catalogue = watchCatalogue(services.db);

  app.use(logRequests(services.logger), findClientAddress(services));
  app.use(except(SMALL_OR_PREPARED, compress(), etag()));
  app.use(
    bodyLimit({ maxSize: MAX_BODY_BYTES, onError: (c) => new ApiError("too_large").answer(c) }),
  );

  app.route("/", healthRoutes(services));
  app.route("/", catalogueRoutes(catalogue));
  app.route("/", geoRoutes(services));
  serveDocs(app);

  app.notFound((c) => new ApiError("not_found").answer(c));
  app.onError(answerError(services.logger));
  return app;
}
