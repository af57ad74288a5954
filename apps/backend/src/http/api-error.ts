import { ERRORS, type ErrorCode, type ErrorReply, type FieldProblem } from "@ondeixo/contract";
import type { Context } from "hono";

export class ApiError extends Error {
  private headers: Record<string, string> = {};

  constructor(
    readonly code: ErrorCode,
    readonly fields?: Record<string, FieldProblem>,
  ) {
    super(ERRORS[code][1]);
  }

  retryIn(milliseconds: number): this {
    this.headers["Retry-After"] = String(Math.ceil(milliseconds / 1000));
    return this;
  }

  answer(c: Context): Response {
    const reply: ErrorReply = { code: this.code, message: this.message, fields: this.fields };
    return c.json(reply, ERRORS[this.code][0], this.headers);
  }
}

export function orNotFound<T>(record: T | undefined): T {
  if (record === undefined) throw new ApiError("not_found");
  return record;
}
