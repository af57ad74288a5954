import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { CAUCAIA, CENTRO, createTestBackend, SAMPLE_POINT } from "./support/backend";

const { db, call, addPerson, addPoint, stop } = await createTestBackend();
const owner = await addPerson();
const moderator = await addPerson({ moderator: true });
afterAll(stop);
beforeEach(() => db.deleteFrom("points").execute());

const submit = async (fields, headers) =>
  (await owner.call("POST", "/points", { ...SAMPLE_POINT, ...fields }, headers)).body;
const edit = async (point, changes, by = owner) =>
  (await by.call("PUT", `/points/${point.id}`, { ...point, ...changes })).body;
const judge = async (point, verdict, reason) =>
  (await moderator.call("POST", `/moderation/${point.id}/${verdict}`, { ...point, reason })).body;
const publicPoints = async () => (await owner.call("GET", "/points?category=glass")).body;

test("a point is pending whatever it claims, and public without its owner once approved", async () => {
  const point = await submit({ status: "approved", phone: "+55 (85) 98765-4321" });
  expect(point).toMatchObject({ status: "pending", city: "Fortaleza", phone: "85987654321" });
  expect(await publicPoints()).toEqual([]);

  await judge(point, "approve");
  expect(await publicPoints()).toHaveLength(1);
  expect(JSON.stringify(await publicPoints())).not.toContain(owner.user.uid);
});

test("a point in Caucaia that claims to be in Fortaleza is refused, unless it is for lamps", async () => {
  const claim = { ...CAUCAIA, city: "Fortaleza", state: "CE" };
  expect((await submit(claim)).message).toBe(
    "Outside Fortaleza only lamp collection points can be registered.",
  );
  expect(await submit({ ...claim, category_ids: ["lamps"] })).toMatchObject({ city: "Caucaia" });
  expect((await submit({ lat: 38.7, lon: -9.1, category_ids: ["lamps"] })).code).toBe(
    "outside_brazil",
  );
});

test.each([
  [{ name: " ab " }, "name_length"],
  [{ phone: "12345" }, "phone_invalid"],
  [{ category_ids: [] }, "categories_required"],
  [{ category_ids: ["glass", "gold"] }, "category_unknown"],
  [{ lat: undefined }, "position_required"],
  [{ hours: [{ weekday: 1, opens: "17:00", closes: "08:00" }] }, "closes_before_opens"],
  [{ hours: Array(2).fill({ weekday: 1, opens: "08:00", closes: "17:00" }) }, "hours_overlap"],
])("%j is refused as %s", async (fields, problem) => {
  expect((await submit(fields)).fields).toEqual({ [Object.keys(fields)[0]]: problem });
});

test("one idempotency key makes one point, with the last words sent", async () => {
  const key = { "Idempotency-Key": "k" };
  await Promise.all([submit({}, key), submit({}, key)]);
  await submit({ name: "Corrigido" }, key);
  expect((await owner.call("GET", "/me/points")).body).toMatchObject([{ name: "Corrigido" }]);
});

test("one person cannot flood the queue", async () => {
  const replies = await Promise.all(Array.from({ length: 28 }, () => submit()));
  expect(replies.filter(({ code }) => code === "too_many_pending")).toHaveLength(3);
});

test("an edit made while a moderator is reading is not approved unseen", async () => {
  const seen = await submit();
  const edited = await edit(seen, { note: "Outra coisa" });
  expect((await judge(seen, "approve")).code).toBe("stale_version");
  expect((await edit(seen, { name: "Atrasado" })).code).toBe("stale_version");
  expect((await judge(edited, "approve")).status).toBe("approved");
});

test("a phone edit stays approved, a save with no change does nothing, and an address goes back to review", async () => {
  const approved = await judge(await submit(), "approve");
  expect(await edit(approved, {})).toEqual(approved);
  const withPhone = await edit(approved, { phone: "8532521234" });
  const corrected = await edit(withPhone, { name: "Corrigido" }, moderator);
  expect([withPhone.status, corrected.status]).toEqual(["approved", "approved"]);
  expect((await edit(corrected, { address: "Rua Nova, 2" })).status).toBe("pending");
});

test("a rejection needs a reason, which the owner sees until they edit", async () => {
  const point = await submit();
  expect((await judge(point, "reject", " ")).fields).toEqual({ reason: "required" });
  await judge(point, "reject", "Endereço incompleto");
  const [rejected] = (await owner.call("GET", "/me/points")).body;
  expect(rejected).toMatchObject({ status: "rejected", reject_reason: "Endereço incompleto" });
  expect(await edit(rejected, { address: "Rua Inteira, 1" })).toMatchObject({
    status: "pending",
    reject_reason: null,
  });
});

test("duplicates are within 30 m and share a category", async () => {
  const north = (meters) => ({ lat: CENTRO.lat + meters / 111_195 });
  await addPoint({ name: "A 29 metros", ...north(29) });
  await addPoint(north(31));
  await addPoint({ category_ids: ["paper"] });
  await submit();

  const { body } = await call(
    "GET",
    `/duplicates?lat=${CENTRO.lat}&lon=${CENTRO.lon}&categories=glass,pet`,
  );
  expect(body).toMatchObject([{ name: "A 29 metros" }]);
  expect((await moderator.call("GET", "/moderation/points")).body).toMatchObject([
    { duplicates: body },
  ]);
});

test("the queue's pages skip nothing while points leave it", async () => {
  for (const name of ["Primeiro", "Segundo", "Terceiro"]) await submit({ name });
  const page = async (query) =>
    (await moderator.call("GET", `/moderation/points?limit=2${query}`)).body;
  const [first, second] = await page("");
  await judge(first, "approve");
  expect(await page(`&after=${second.cursor}`)).toMatchObject([{ name: "Terceiro" }]);
});

test("a visitor's report reaches the moderators, who confirm the point and resolve it", async () => {
  const { id } = await addPoint({ source_name: "Jornal", source_date: "2019" });
  expect((await call("POST", `/points/${id}/reports`, { kind: "closed" })).status).toBe(201);
  const [report] = (await moderator.call("GET", "/moderation/reports")).body;

  const confirmed = await judge(report.point, "confirm");
  expect(confirmed).toMatchObject({
    source_name: "Moderação do Ondeixo; Jornal",
    source_date: expect.stringMatching(/^\d{4}-/),
  });
  await moderator.call("POST", `/moderation/reports/${report.id}/resolve`);
  expect((await moderator.call("GET", "/moderation/counts")).body).toEqual({
    points: 0,
    reports: 0,
  });
});

describe("a moderator's category", () => {
  const toys = { id: "toys", name_pt: "Brinquedos", name_en: "Toys", group: "donation" };
  const categories = async () => (await call("GET", "/categories")).body;

  test("is added, moved, and deleted only when unused", async () => {
    await moderator.call("POST", "/categories", toys);
    expect((await categories()).at(-1)).toMatchObject({ ...toys, nationwide: false });
    await moderator.call("PUT", "/category-order", { ids: ["toys"] });
    expect((await categories())[0].id).toBe("toys");

    const point = await submit({ category_ids: ["toys"] });
    expect((await moderator.call("DELETE", "/categories/toys")).body.code).toBe("category_in_use");
    await owner.call("DELETE", `/points/${point.id}`);
    expect((await moderator.call("DELETE", "/categories/toys")).status).toBe(204);
  });

  test("keeps getting a release's text unless its text was what changed", async () => {
    const [first, second] = await categories();
    await moderator.call("PUT", `/categories/${first.id}`, { ...first, icon: "leaf" });
    await moderator.call("PUT", `/categories/${second.id}`, { ...second, tip_pt: "Nova" });
    expect(
      await db.selectFrom("categories").select("id").where("text_edited", "=", true).execute(),
    ).toEqual([{ id: second.id }]);
  });
});
