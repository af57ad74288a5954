import { OpenAPIHono } from "@hono/zod-openapi";
import { errorSchema, fieldProblems, idParamSchema } from "@ondeixo/contract";
import type { z } from "zod";
import { ApiError } from "./api-error";

export function createRouter() {
  return new OpenAPIHono({
    defaultHook(result) {
      if (result.success) return;
      if (result.target === "param") throw new ApiError("not_found");
      throw new ApiError("invalid_input", fieldProblems(result.error));
    },
  });
}

const json = <T extends z.ZodType>(schema: T, description: string) => ({
  description,
  content: { "application/json": { schema } },
});

const failure = { default: json(errorSchema, "An error, named by its code") };

export const answers = <T extends z.ZodType>(schema: T) => ({
  200: json(schema, "OK"),
  ...failure,
});

export const creates = <T extends z.ZodType>(schema: T) => ({
  201: json(schema, "Created"),
  ...failure,
});

export const answersNothing = { 204: { description: "Done" }, ...failure };

/** Without `required`, a request with no body would skip validation. */
export const jsonBody = <T extends z.ZodType>(schema: T) => ({
  body: { ...json(schema, "JSON"), required: true },
});

export const byId = { params: idParamSchema };
