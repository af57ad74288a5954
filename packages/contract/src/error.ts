import { z } from "zod";

/** Every error that the API answers, with its status. The app words them from the code. */
export const ERRORS = {
  invalid_input: [400, "Some fields are not valid."],
  outside_brazil: [400, "The position is outside Brazil."],
  outside_service_area: [400, "Outside Fortaleza only lamp collection points can be registered."],
  wrong_credentials: [400, "The e-mail or password is wrong."],
  bad_code: [400, "The code is wrong, used or expired."],
  unauthenticated: [401, "Sign in first."],
  forbidden: [403, "Not allowed"],
  not_found: [404, "Not found."],
  stale_version: [409, "The point has changed since it was read."],
  email_taken: [409, "That e-mail already has an account."],
  category_exists: [409, "A category with that id exists."],
  category_in_use: [409, "The category is in use."],
  already_in_company: [409, "You already belong to a company."],
  too_many_collectors: [409, "A company can have 5,000 collectors."],
  too_large: [413, "The request body is over 64 KB."],
  rate_limited: [429, "Too many requests. Try again later."],
  too_many_pending: [429, "Too many of your points are waiting for review."],
  report_too_soon: [429, "Try again in 10 minutes"],
  internal: [500, "Something went wrong on the server."],
  mail_failed: [502, "The e-mail could not be sent."],
  unavailable: [503, "The service is unavailable. Try again shortly."],
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: "Error" });

export type ErrorReply = z.infer<typeof errorSchema>;
