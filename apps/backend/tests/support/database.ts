import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";
import { sql } from "kysely";
import { connect } from "../../src/database/connect";
import { migrate } from "../../src/database/migrate";
import type { Db } from "../../src/database/schema";

/** The address of a database on the PostgreSQL that development and tests use. */
export function localDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || "postgres://127.0.0.1:5432");
  url.username ||= userInfo().username;
  url.pathname = name ?? (url.pathname.slice(1) || "postgres");
  return url.href;
}

export async function onLocalServer<T>(work: (db: Db) => Promise<T>): Promise<T> {
  const db = connect(localDatabaseUrl());
  return work(db).finally(() => db.destroy());
}

/** A migrated database of its own, to be dropped afterwards. */
export async function createScratchDatabase({ migrated = true } = {}) {
  const name = `ondeixo_test_${randomUUID().slice(0, 8)}`;
  await onLocalServer((server) => sql`create database ${sql.id(name)}`.execute(server));
  const url = localDatabaseUrl(name);
  const db = connect(url);
  if (migrated) await migrate(db);

  async function drop() {
    await db.destroy();
    await onLocalServer((server) =>
      sql`drop database ${sql.id(name)} with (force)`.execute(server),
    );
  }
  return { db, name, url, drop };
}
