import { mapValues } from "es-toolkit";
import type { Pool } from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { digest } from "../auth/secrets";
import { spend } from "./spend";

/** Limits by address are loose, since a carrier puts many phones behind one. */
const ALLOWANCES = {
  wrongPasswords: { uses: 10, minutes: 15 },
  signInsFromAddress: { uses: 600, minutes: 15 },
  signUpsFromAddress: { uses: 200, minutes: 60 },
  resetsFromAddress: { uses: 200, minutes: 60 },
  codeGuesses: { uses: 10, minutes: 15 },
  resetMailsToRecipient: { uses: 5, minutes: 60 },
  invitesFromManager: { uses: 50, minutes: 24 * 60 },
  invitesToRecipient: { uses: 5, minutes: 60 },
  reportsToRecipient: { uses: 20, minutes: 60 },
  problemReports: { uses: 60, minutes: 60 },
};

type Name = keyof typeof ALLOWANCES;
export type Limits = ReturnType<typeof createLimits>;

/** Kept in PostgreSQL, so that they hold across servers. Keys are hashed, as they name people. */
export function createLimits(pool: Pool) {
  const limiters = mapValues(
    ALLOWANCES,
    ({ uses, minutes }, keyPrefix) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        keyPrefix,
        points: uses,
        duration: minutes * 60,
      }),
  );
  return {
    spend: (name: Name, ...key: string[]) => spend(limiters[name], digest(key.join(" "))),
    forget: (name: Name, ...key: string[]) => limiters[name].delete(digest(key.join(" "))),
  };
}
