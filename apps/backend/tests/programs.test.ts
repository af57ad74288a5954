import { afterAll, expect, test } from "vitest";
import { CATALOGUE_FILE } from "../src/paths";
import { createScratchDatabase } from "./support/database";
import { runToEnd, startServerProcess } from "./support/programs";

const database = await createScratchDatabase({ migrated: false });
afterAll(database.drop);

const env = { DATABASE_URL: database.url };
const admin = (...args) => runToEnd("cli/admin.ts", args, env);

test("the server refuses to start without its settings", async () => {
  const { code, stderr } = await runToEnd("main.ts", [], {});
  expect(code).toBe(1);
  expect(stderr.match(/^\w+/gm)).toEqual(["DATABASE_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM"]);
});

test("an operator migrates, imports into a running server, exports, and stops it cleanly", async () => {
  expect((await admin("export-points")).stderr).toContain("npm run admin -- migrate");
  expect((await admin("migrate")).code).toBe(0);

  const server = await startServerProcess(env);
  const batteries = async () => (await fetch(`${server.url}/points?category=batteries`)).json();
  expect(await batteries()).toEqual([]);
  expect((await admin("import-points", CATALOGUE_FILE)).stdout).toBe("212 new.\n");
  expect(await batteries()).toHaveLength(30);

  expect((await admin("export-points")).stdout.trim().split("\n")).toHaveLength(213);
  expect((await admin("import-points", CATALOGUE_FILE, "--set", "name=x")).code).toBe(1);
  expect(await server.stop()).toBe(0);
});
