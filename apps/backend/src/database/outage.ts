import pg from "pg";

// Classes: connection, login, unknown database, out of resources, shutdown. Then: not accepting.
const SQL_STATES = /^(08|28|3D|53|57P|55000)/;
const SOCKET_CODES =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
// The driver gives these no code.
const DRIVER_MESSAGES = /^Connection terminated|when trying to connect|is not queryable/;

/** Whether an error means that PostgreSQL cannot be used at all, rather than that a query is wrong. */
export function isOutage(error: unknown): error is NodeJS.ErrnoException {
  if (error instanceof pg.DatabaseError) return SQL_STATES.test(error.code ?? "");
  if (!(error instanceof Error)) return false;
  return (
    ("code" in error && SOCKET_CODES.test(`${error.code}`)) || DRIVER_MESSAGES.test(error.message)
  );
}

export function describeOutage(error: NodeJS.ErrnoException): string {
  return error instanceof pg.DatabaseError
    ? `PostgreSQL refused the connection (${error.message}). Check the user, password and database in DATABASE_URL.`
    : `PostgreSQL does not answer (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
}

/** A deadlock, or a row deleted under a write. The transaction was undone and can be tried again. */
export function isLostRace(error: unknown): boolean {
  return error instanceof pg.DatabaseError && ["40P01", "23503"].includes(error.code ?? "");
}
