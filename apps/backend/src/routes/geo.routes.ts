import { createRoute } from "@hono/zod-openapi";
import {
  etaQuerySchema,
  etaSchema,
  geocodeQuerySchema,
  placeSchema,
  positionQuerySchema,
} from "@ondeixo/contract";
import type { MiddlewareHandler } from "hono";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error";
import { answers, createRouter } from "../http/router";
import { spend } from "../limits/spend";
import type { Services } from "../services";

const tags = ["Places"];
const CALLS_A_MINUTE = 600;

const geocode = createRoute({
  method: "get",
  path: "/geocode",
  tags,
  summary: "Suggestions for an address, corner, bairro, CEP or municipality",
  request: { query: geocodeQuerySchema },
  responses: answers(placeSchema.array()),
});

const reverseGeocode = createRoute({
  method: "get",
  path: "/geocode/reverse",
  tags,
  summary: "The name of a position",
  request: { query: positionQuerySchema },
  responses: answers(placeSchema),
});

const eta = createRoute({
  method: "get",
  path: "/eta",
  tags,
  summary: "Driving times to up to 100 destinations, in their order",
  request: { query: etaQuerySchema },
  responses: answers(etaSchema.array()),
});

/** Counted in memory, since it guards this process's own processor. */
function limitByAddress(): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: CALLS_A_MINUTE, duration: 60 });
  return (c, next) => spend(limiter, c.var.clientAddress).then(next);
}

export function geoRoutes({ atlas }: Services) {
  const router = createRouter();
  router.use("/geocode/*", limitByAddress());
  router.use("/eta", limitByAddress());

  return router
    .openapi(geocode, (c) => c.json(atlas.geocoder.search(c.req.valid("query").q), 200))
    .openapi(reverseGeocode, (c) => {
      const place = atlas.geocoder.reverse(c.req.valid("query"));
      if (!place) throw new ApiError("outside_brazil");
      return c.json(place, 200);
    })
    .openapi(eta, (c) => {
      const { from, to } = c.req.valid("query");
      return c.json(atlas.route(from, to), 200);
    });
}
