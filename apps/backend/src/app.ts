import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import { ApiError } from "./http/api-error";
import { createRouter } from "./http/router";
import { readToken } from "./middleware/auth";
import { findClientAddress } from "./middleware/client-address";
import { answerError } from "./middleware/errors";
import { noStoreByDefault } from "./middleware/no-store";
import { logRequests } from "./middleware/request-log";
import { ROUTE_GROUPS } from "./routes";
import { serveDocs } from "./routes/docs.routes";
import type { Services } from "./services";

const MAX_BODY_BYTES = 64 * 1024;
/** The public catalogue compresses its own replies, and the rest are too small to gain. */
const LONG_REPLIES = [
  "/me/points",
  "/company/collectors",
  "/moderation/points",
  "/moderation/reports",
  "/openapi.json",
  "/docs/*",
];

export function createApp(services: Services) {
  const app = createRouter();

  app.use(
    logRequests(services.logger),
    noStoreByDefault,
    findClientAddress(services),
    readToken(services),
  );
  app.use(
    bodyLimit({ maxSize: MAX_BODY_BYTES, onError: (c) => new ApiError("too_large").answer(c) }),
  );
  for (const path of LONG_REPLIES) app.use(path, compress());

  for (const routes of ROUTE_GROUPS) app.route("/", routes(services));
  serveDocs(app);

  app.notFound((c) => new ApiError("not_found").answer(c));
  app.onError(answerError(services.logger));
  return app;
}
