import { COLLECTOR_STATUSES } from "@ondeixo/contract";
import { range } from "es-toolkit";
import { sql } from "kysely";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createTestBackend, SAMPLE_POINT } from "./support/backend";
import { addCompany } from "./support/company";
import { onLocalServer } from "./support/database";
import { startServerProcess } from "./support/programs";

const backend = await createTestBackend();
const { db, database } = backend;
const { manager, collector } = await addCompany(backend);
const PATIENCE = { timeout: 20_000 };
afterAll(backend.stop);

async function startServer() {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: backend.smtp.url,
  });
  onTestFinished(() => server.stop());
  async function call(method, path, body, { access_token } = manager) {
    const headers = { "Content-Type": "application/json", Authorization: `Bearer ${access_token}` };
    const response = await fetch(server.url + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }
  return { ...server, call };
}

/** Eight clients repeat the work until it is stopped or the server goes. */
function keepBusy(work) {
  const replies = [];
  let [turn, stopped] = [0, false];
  const clients = Promise.allSettled(
    range(8).map(async () => {
      while (!stopped) replies.push(await work(turn++));
    }),
  );
  return { replies, stop: () => ((stopped = true), clients) };
}

test("with the database gone the API answers 503, and recovers by itself", async () => {
  const { call } = await startServer();
  const admin = (statement) => onLocalServer((server) => statement.execute(server));
  const allowConnections = (allowed) =>
    admin(sql`alter database ${sql.id(database.name)} allow_connections ${sql.lit(allowed)}`);
  const { replies, stop } = keepBusy((turn) =>
    turn % 2
      ? call("GET", "/points")
      : call("POST", `/collectors/${collector.id}/status`, {
          status: COLLECTOR_STATUSES[turn % 3],
        }),
  );
  const expectLatest = (status) =>
    expect
      .poll(() => replies.slice(-30).map((reply) => reply.status), PATIENCE)
      .toEqual(Array(30).fill(status));

  await expectLatest(200);
  await allowConnections(false);
  await admin(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${database.name}`,
  );
  await expectLatest(503).finally(() => allowConnections(true));
  await expectLatest(200);
  await stop();
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 503]));
});

test("a server killed in the middle of writes loses nothing that it acknowledged", async () => {
  const server = await startServer();
  const { replies, stop } = keepBusy((turn) =>
    server.call("POST", "/collectors", { ...collector, label: `Doca ${turn}` }),
  );
  await expect.poll(() => replies.length, PATIENCE).toBeGreaterThan(100);
  await server.stop("SIGKILL");
  await stop();

  const stored = await db.selectFrom("collectors").select("id").execute();
  expect(stored).toEqual(expect.arrayContaining(replies.map(({ body: { id } }) => ({ id }))));
});

test("two servers on one database share the catalogue, the limits and the report slot", async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const [one, other] = servers;
  const countOnBoth = async (status, path, body) => {
    const replies = await Promise.all(
      range(20).map((turn) => servers[turn % 2].call("POST", path, body)),
    );
    return replies.filter((reply) => reply.status === status).length;
  };

  expect((await other.call("GET", "/points")).body).toEqual([]);
  const { body: point } = await one.call("POST", "/points", SAMPLE_POINT);
  await one.call(
    "POST",
    `/moderation/${point.id}/approve`,
    point,
    await backend.addPerson({ moderator: true }),
  );
  expect((await other.call("GET", "/points")).body).toHaveLength(1);

  expect(await countOnBoth(400, "/auth/login", { email: manager.email, password: "errada" })).toBe(
    10,
  );
  expect(await countOnBoth(200, "/company/report/send")).toBe(1);
});
