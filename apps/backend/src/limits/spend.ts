import { RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error";

/** Counts one use against a limit, and refuses with 429 past it. */
export async function spend(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    throw refusal instanceof RateLimiterRes
      ? new ApiError("rate_limited").retryIn(refusal.msBeforeNext)
      : refusal;
  }
}
