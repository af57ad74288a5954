import { Command, InvalidArgumentError } from "commander";
import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { resolve } from "node:path";
import { exportPoints } from "../catalogue/export-points";
import { importPoints, type ImportOptions } from "../catalogue/import/import-points";
import { formatReport } from "../catalogue/import/report";
import type { Assignment } from "../catalogue/import/select-rows";
import { grantModerator } from "../controllers/accounts.controller";
import { connect } from "../database/connect";
import { migrate, requireCurrentSchema } from "../database/migrate";
import type { Db } from "../database/schema";
import { loadAtlas } from "../geo/atlas";
import { buildMapIndex } from "../geo/import/import-map";
import { writeMapIndex } from "../geo/map-index";
import { UsageError, runProgram } from "../program";
import { readAdminSettings, readMapFolder } from "../settings";

const program = new Command("admin").description("Looks after Ondeixo's data.");

program
  .command("migrate")
  .description("bring the schema and the categories up to date")
  .action(async () => {
    const applied = await connected(migrate);
    console.log(applied.length > 0 ? `Applied ${applied.join(", ")}.` : "Already up to date.");
  });

program
  .command("import-points")
  .description("add and update approved points from a CSV or GeoJSON file")
  .argument("<file>")
  .option("--dry-run", "show what would change, and write nothing")
  .option("--skip-invalid", "import the good rows of a file that has bad ones")
  .option("--keep-duplicates", "also import rows that look like points we have")
  .option(
    "--set <column=value>",
    "give every row this value; {Column} stands for a cell",
    addAssignment,
  )
  .option("--where <column=value>", "take only the rows that have this value", addAssignment)
  .action(async (file: string, options: ImportOptions) => {
    const report = await migrated(async (db) =>
      importPoints(
        { db, atlas: await loadAtlas(readMapFolder(process.env)) },
        asTyped(file),
        options,
      ),
    );
    console.log(formatReport(report));
    if (report.refused) process.exitCode = 1;
  });

program
  .command("export-points")
  .description("print the approved points as CSV")
  .action(async () => void process.stdout.write(await migrated(exportPoints)));

program
  .command("import-map")
  .description(
    "build the street and road index from an .osm.pbf, address CSVs and a bairros GeoJSON",
  )
  .argument("<files...>")
  .action(async (files: string[]) => {
    const folder = readMapFolder(process.env);
    const index = await buildMapIndex(files.map(asTyped), console.log);
    await writeMapIndex(folder, index);
    console.log(
      `Wrote ${index.streets.length} streets and ${index.roads.length} stretches of road to ${folder}.`,
    );
    console.log("A server uses them from its next start.");
  });

program
  .command("grant-moderator")
  .description("make an account a moderator")
  .argument("<email>")
  .action(async (email: string) => {
    const user = await migrated((db) => grantModerator(db, email));
    if (!user)
      throw new UsageError(`No account has the address ${email}. Sign up in the app first.`);
    const age = formatDistanceToNow(user.created_at);
    console.log(
      `${user.display_name} <${user.email}>, whose account is ${age} old, is now a moderator.`,
    );
    console.log(
      "Sign-up does not prove an address, so check with them that the account is theirs.",
    );
  });

await runProgram(async () => void (await program.parseAsync()));

function addAssignment(text: string, earlier: Assignment[] = []): Assignment[] {
  const [, column, value] = /^([^=]+)=(.*)$/s.exec(text) ?? [];
  if (column === undefined || value === undefined)
    throw new InvalidArgumentError("Write it as column=value.");
  return [...earlier, { column, value }];
}

/** npm runs scripts from the repository's root, and keeps the caller's folder in INIT_CWD. */
function asTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}

async function connected<T>(work: (db: Db) => Promise<T>): Promise<T> {
  const db = connect(readAdminSettings(process.env).DATABASE_URL);
  return work(db).finally(() => db.destroy());
}

function migrated<T>(work: (db: Db) => Promise<T>): Promise<T> {
  return connected((db) => requireCurrentSchema(db).then(() => work(db)));
}
