import type { Logger } from "pino";
import type { Clock } from "./clock";
import type { Database } from "./database/connect";
import type { Db } from "./database/schema";
import type { Atlas } from "./geo/atlas";
import { createLimits, type Limits } from "./limits/limits";
import type { Mailer } from "./mail/mailer";

/** Everything that the server needs from outside. An entry point hands it in. */
export type Services = {
  db: Db;
  atlas: Atlas;
  mailer: Mailer;
  limits: Limits;
  clock: Clock;
  logger: Logger;
  jwtSecret: string;
  trustProxy?: boolean;
};

export function createServices(
  parts: Omit<Services, "limits" | "clock"> & { db: Database },
): Services {
  return { limits: createLimits(parts.db.pool), clock: () => new Date(), ...parts };
}

export function inTransaction<T>(
  services: Services,
  work: (within: Services) => Promise<T>,
): Promise<T> {
  return services.db.transaction().execute((db) => work({ ...services, db }));
}
