import { connect } from "@ondeixo/backend/database/connect";
import { migrate } from "@ondeixo/backend/database/migrate";
import { UsageError } from "@ondeixo/backend/program";
import { localDatabaseUrl, onLocalServer } from "@ondeixo/backend/testing/database";
import { sql } from "kysely";

const ALREADY_EXISTS = "42P04";
const NOT_PERMITTED = "42501";

/** Opens the development database, which is created on the first run and kept afterwards. */
export async function openDevDatabase(name: string) {
  await onLocalServer((server) => sql`create database ${sql.id(name)}`.execute(server)).catch(
    (error) => {
      if (error.code === NOT_PERMITTED) {
        throw new UsageError(
          "Your PostgreSQL role may not create databases. As a superuser, run: ALTER ROLE <role> CREATEDB",
        );
      }
      if (error.code !== ALREADY_EXISTS) throw error;
    },
  );

  const url = new URL(localDatabaseUrl(name));
  const db = connect(url.href);
  await migrate(db);
  url.password &&= "PASSWORD";
  return { db, printableUrl: url.href };
}
