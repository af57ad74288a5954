import { ERRORS, type ErrorCode, type ErrorReply, type FieldProblem } from "@ondeixo/contract";
import type { Context } from "hono";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: Record<string, FieldProblem>,
  ) {
    super(ERRORS[code][1]);
  }

  answer(c: Context): Response {
    const reply: ErrorReply = { code: this.code, message: this.message, fields: this.fields };
    return c.json(reply, ERRORS[this.code][0]);
  }
}

export function orNotFound<T>(record: T | undefined): T {
  if (record === undefined) throw new ApiError("not_found");
  return record;
}
