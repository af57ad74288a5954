import { COLLECTOR_STATUSES } from "@ondeixo/contract";
import { DAY_MS } from "@ondeixo/rules";
import { sql } from "kysely";
import { afterAll, expect, test } from "vitest";
import { codeIn, createTestBackend, SAMPLE_COLLECTOR } from "./support/backend";
import { addCompany } from "./support/company";

const backend = await createTestBackend();
const { db, addPerson, mailTo } = backend;
afterAll(backend.stop);

test("50 status changes at once leave an unbroken history, which pages newest first", async () => {
  const { manager, collector, setStatus } = await addCompany(backend);
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, turn) => setStatus(COLLECTOR_STATUSES[turn % 3])),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));

  const page = async (query) =>
    (await manager.call("GET", `/collectors/${collector.id}/events?limit=7${query}`)).body;
  const history = [];
  for (
    let events = await page("");
    events.length > 0;
    events = await page(`&after=${events.at(-1).cursor}`)
  )
    history.push(...events);

  const { status } = (await manager.call("GET", `/collectors/${collector.id}`)).body;
  expect(history.length).toBeGreaterThan(14);
  expect([status, ...history.map((event) => event.from_status)]).toEqual([
    ...history.map((event) => event.to_status),
    "available",
  ]);
  expect(history.filter((event) => event.from_status === event.to_status)).toEqual([]);
});

test("the list has the longest full first, and only the company's own", async () => {
  await addCompany(backend);
  const { manager } = await addCompany(backend);
  for (const [label, status] of [
    ["Meio", "partial"],
    ["Antigo", "full"],
    ["Recente", "full"],
  ]) {
    const { body } = await manager.call("POST", "/collectors", { ...SAMPLE_COLLECTOR, label });
    await manager.call("POST", `/collectors/${body.id}/status`, { status });
  }
  const { body } = await manager.call("GET", "/company/collectors");
  expect(body.map(({ label }) => label)).toEqual(["Antigo", "Recente", "Meio", "Doca"]);
});

test("an invite admits by its latest code alone, once, within 7 days", async () => {
  const { manager } = await addCompany(backend);
  const [guest, other] = [await addPerson(), await addPerson()];
  const join = async (person, code) =>
    (await person.call("POST", "/company/membership", { code })).status;
  async function invite({ email }) {
    await manager.call("POST", "/company/invites", { email });
    return codeIn(mailTo(email).at(-1));
  }

  const [replaced, code] = [await invite(guest), await invite(guest)];
  expect((await guest.call("GET", "/company")).status).toBe(403);
  expect([await join(guest, replaced), await join(guest, code), await join(other, code)]).toEqual([
    400, 200, 400,
  ]);

  const late = await invite(other);
  await db
    .updateTable("invites")
    .set({ created_at: new Date(Date.now() - 7 * DAY_MS) })
    .execute();
  expect(await join(other, late)).toBe(400);
});

test("an invite whose mail is refused gives 502 and is not left open", async () => {
  const { manager } = await addCompany(backend);
  expect(
    (await manager.call("POST", "/company/invites", { email: "refused@example.org" })).status,
  ).toBe(502);
  expect((await manager.call("GET", "/company/invites")).body).toEqual([]);
});

test("a repeated create makes one company, one collector and one invite", async () => {
  const { call } = await addPerson();
  for (const [path, body] of [
    ["/company", { name: "Uma" }],
    ["/collectors", SAMPLE_COLLECTOR],
    ["/company/invites", { email: "once@example.org" }],
  ]) {
    const [first, second] = await Promise.all(
      [1, 2].map(() => call("POST", path, body, { "Idempotency-Key": "k" })),
    );
    expect([first.status, second.status, first.body.id]).toEqual([201, 201, second.body.id]);
  }
  expect(mailTo("once@example.org")).toHaveLength(1);
});

test("a removed operator loses access at once, and a deleted one's history stays without a name", async () => {
  const { manager, collector, addOperator, setStatus } = await addCompany(backend);
  const operator = await addOperator();
  await setStatus("full", operator);
  await manager.call("DELETE", `/company/members/${operator.user.uid}`);
  expect((await setStatus("partial", operator)).status).toBe(403);

  await operator.call("DELETE", "/me", operator);
  expect((await manager.call("GET", `/collectors/${collector.id}/events`)).body).toMatchObject([
    { to_status: "full", by_name: null },
  ]);
});

test("a manager's account takes the company with it, and frees the operators", async () => {
  const { manager, company, addOperator } = await addCompany(backend);
  const operator = await addOperator();
  await manager.call("DELETE", "/me", manager);
  expect((await operator.call("GET", "/me")).body).toMatchObject({
    company_id: null,
    company_role: null,
  });
  expect(
    await db.selectFrom("collectors").select("id").where("company_id", "=", company.id).execute(),
  ).toEqual([]);
});

test("writes that race the deletion of their company get a clean answer", async () => {
  for (let round = 0; round < 5; round++) {
    const [{ manager }, guest] = await Promise.all([addCompany(backend), addPerson()]);
    await manager.call("POST", "/company/invites", guest);
    const replies = await Promise.all([
      guest.call("POST", "/company/membership", { code: codeIn(mailTo(guest.email)[0]) }),
      manager.call("POST", "/collectors", SAMPLE_COLLECTOR),
      manager.call("DELETE", "/company"),
    ]);
    expect(Math.max(...replies.map(({ status }) => status))).toBeLessThan(500);
  }
});

test("the 5,000th collector can be sent twice, and the next is refused", async () => {
  const { manager, collector } = await addCompany(backend);
  await sql`insert into collectors (id, company_id, label, lat, lon, category_ids, status, status_updated_at)
    select gen_random_uuid(), company_id, label, lat, lon, category_ids, status, status_updated_at
    from collectors, generate_series(1, 4998) where id = ${collector.id}`.execute(db);
  const create = async (key) =>
    (await manager.call("POST", "/collectors", SAMPLE_COLLECTOR, { "Idempotency-Key": key })).body;

  const last = await create("last");
  expect(last.label).toBe(SAMPLE_COLLECTOR.label);
  expect(await create("last")).toEqual(last);
  expect((await create("next")).code).toBe("too_many_collectors");
});
