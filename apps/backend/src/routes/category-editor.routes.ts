import { createRoute } from "@hono/zod-openapi";
import {
  categoryContentSchema,
  categoryEditSchema,
  categoryOrderSchema,
  categoryParamSchema,
  newCategorySchema,
} from "@ondeixo/contract";
import {
  addCategory,
  deleteCategory,
  editCategory,
  orderCategories,
} from "../controllers/categories.controller";
import { answers, answersNothing, createRouter, creates, jsonBody } from "../http/router";
import { moderatorsOnly } from "../middleware/auth";
import type { Services } from "../services";

const shared = { ...moderatorsOnly, tags: ["Moderation"] };

const routes = {
  add: createRoute({
    ...shared,
    method: "post",
    path: "/categories",
    summary: "Add a category for Fortaleza",
    request: jsonBody(newCategorySchema),
    responses: creates(categoryContentSchema),
  }),
  edit: createRoute({
    ...shared,
    method: "put",
    path: "/categories/{id}",
    summary: "Edit a category. Releases stop updating text that was edited",
    request: { params: categoryParamSchema, ...jsonBody(categoryEditSchema) },
    responses: answers(categoryContentSchema),
  }),
  remove: createRoute({
    ...shared,
    method: "delete",
    path: "/categories/{id}",
    summary: "Delete an unused category",
    request: { params: categoryParamSchema },
    responses: answersNothing,
  }),
  order: createRoute({
    ...shared,
    method: "put",
    path: "/category-order",
    summary: "Put the categories in order",
    request: jsonBody(categoryOrderSchema),
    responses: answersNothing,
  }),
};

export function categoryEditorRoutes({ db }: Services) {
  return createRouter()
    .openapi(routes.add, async (c) => c.json(await addCategory(db, c.req.valid("json")), 201))
    .openapi(routes.edit, async (c) =>
      c.json(await editCategory(db, c.req.param("id"), c.req.valid("json")), 200),
    )
    .openapi(routes.remove, async (c) => {
      await deleteCategory(db, c.req.param("id"));
      return c.body(null, 204);
    })
    .openapi(routes.order, async (c) => {
      await orderCategories(db, c.req.valid("json").ids);
      return c.body(null, 204);
    });
}
