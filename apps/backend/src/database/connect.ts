import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Db, Tables } from "./schema";

const CONNECT_TIMEOUT_MS = 5000;

export type Database = Db & { pool: pg.Pool };

export function connect(url: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // A lost connection already fails its own query. Unheard, its error event would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  return Object.assign(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), { pool });
}
