import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { isLostRace, isOutage } from "../database/outage";
import { ApiError } from "../http/api-error";
import { MailError } from "../mail/mailer";

export function answerError(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof ApiError) return error.answer(c);
    // Hono throws its own exception for a body that is not JSON.
    if (error instanceof HTTPException && error.status < 500) {
      return new ApiError("invalid_input", { body: "invalid" }).answer(c);
    }
    // Only the stack: a database error's other properties can quote a row.
    logger.error({ stack: error.stack }, "request failed");
    if (error instanceof MailError) return new ApiError("mail_failed").answer(c);
    return new ApiError(isOutage(error) || isLostRace(error) ? "unavailable" : "internal").answer(
      c,
    );
  };
}
