import type { Logger } from "pino";
import type { Db } from "./database/schema";
import type { Atlas } from "./geo/atlas";

/** Everything that the server needs from outside. An entry point hands it in. */
export type Services = {
  db: Db;
  atlas: Atlas;
  logger: Logger;
  trustProxy?: boolean;
};
