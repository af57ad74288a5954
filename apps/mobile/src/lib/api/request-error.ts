import { errorSchema, type ErrorCode } from "@ondeixo/contract";
import { isAxiosError } from "axios";

class RequestError extends Error {
  constructor(
    /** One of the API's error codes, or "network" when our server gave no answer. */
    readonly code: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(code);
  }
}

/** Anything that is not in our own error format, such as a Wi-Fi login page, counts as no answer. */
export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  const reply = errorSchema.safeParse(isAxiosError(error) && error.response?.data).data;
  return new RequestError(reply?.code ?? "network", reply?.fields);
}

export function hasCode(error: unknown, code: ErrorCode | "network"): boolean {
  return error instanceof RequestError && error.code === code;
}
