import { createRoute } from "@hono/zod-openapi";
import {
  categorySchema,
  idParamSchema,
  pointSchema,
  pointsQuerySchema,
  type Category,
  type Point,
} from "@ondeixo/contract";
import { watchCatalogue } from "../catalogue/watch-catalogue";
import { orNotFound } from "../http/api-error";
import { sendPrepared } from "../http/prepared-json";
import { answers, createRouter } from "../http/router";
import type { Services } from "../services";

const tags = ["Catalogue"];

const listCategories = createRoute({
  method: "get",
  path: "/categories",
  tags,
  summary: "The categories, with their guidance",
  responses: answers(categorySchema.array()),
});

const listPoints = createRoute({
  method: "get",
  path: "/points",
  tags,
  summary: "Approved points: nearest first with a position, otherwise by name",
  description:
    "A Fortaleza category comes whole, and a nationwide one as 1,000 points at most. " +
    "Without a category: every point in Fortaleza and up to 1,000 elsewhere.",
  request: { query: pointsQuerySchema },
  responses: answers(pointSchema.array()),
});

const getPoint = createRoute({
  method: "get",
  path: "/points/{id}",
  tags,
  summary: "One approved point",
  request: { params: idParamSchema },
  responses: answers(pointSchema),
});

export function catalogueRoutes({ db }: Services) {
  const catalogue = watchCatalogue(db);
  return createRouter()
    .openapi(listCategories, async (c) => {
      const snapshot = await catalogue();
      return sendPrepared<Category[]>(c, snapshot.tag, () => snapshot.categories);
    })
    .openapi(listPoints, async (c) => {
      const snapshot = await catalogue();
      return sendPrepared<Point[]>(c, snapshot.tag, () => snapshot.list(c.req.valid("query")));
    })
    .openapi(getPoint, async (c) => {
      const snapshot = await catalogue();
      const point = orNotFound(snapshot.point(c.req.valid("param").id));
      return sendPrepared<Point>(c, snapshot.tag, () => point);
    });
}
