import { gunzipSync } from "node:zlib";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { insertPoints } from "../src/catalogue/write-point";
import { migrate } from "../src/database/migrate";
import { CENTRO, createTestBackend, PAULISTA } from "./support/backend";

const { app, db, call, addPoint, logs, stop } = await createTestBackend();
afterAll(stop);
beforeEach(() => db.deleteFrom("points").execute());

const names = async (query) => (await call("GET", `/points?${query}`)).body.map((p) => p.name);

describe("categories", () => {
  test("are the 23, and only lamps are nationwide", async () => {
    await addPoint({ category_ids: ["glass", "pet"] });
    await addPoint({ status: "pending" });
    const { body } = await call("GET", "/categories");
    expect(body).toHaveLength(23);
    expect(body.filter((c) => c.nationwide).map((c) => c.id)).toEqual(["lamps"]);
    expect(body[0]).toMatchObject({ id: "glass", name_pt: "Vidro", point_count: 1 });
  });

  test("get a release's text unless a moderator has edited or deleted them", async () => {
    const category = (id) => db.updateTable("categories").where("id", "=", id);
    await category("pet").set({ tip_en: "Old" }).execute();
    await category("oil").set({ tip_en: "Mine", text_edited: true }).execute();
    await db.deleteFrom("categories").where("id", "=", "caps").execute();
    await migrate(db);

    const tips = Object.fromEntries(
      (await call("GET", "/categories")).body.map((c) => [c.id, c.tip_en]),
    );
    expect(tips.pet).not.toBe("Old");
    expect(tips.oil).toBe("Mine");
    expect(tips).not.toHaveProperty("caps");
  });
});

describe("points", () => {
  test("come by name, or nearest first with a position", async () => {
    await addPoint({ name: "Zeta" });
    await addPoint({ name: "Álamo", lat: -3.8 });
    await addPoint({ name: "Papel", category_ids: ["paper"] });
    expect(await names("category=glass&lat=&lon=")).toEqual(["Álamo", "Zeta"]);
    expect(await names("category=glass&lat=-3.727&lon=-38.527")).toEqual(["Zeta", "Álamo"]);
    expect(logs.join()).not.toContain("-3.727");
  });

  test("that are not approved are not public, and show at once when they are", async () => {
    const { id } = await addPoint({ status: "pending" });
    expect(await names("category=glass")).toEqual([]);
    expect((await call("GET", `/points/${id}`)).status).toBe(404);

    await db.updateTable("points").set({ status: "approved" }).execute();
    expect((await call("GET", `/points/${id}`)).body).toMatchObject({
      ...CENTRO,
      city: "Fortaleza",
    });
  });

  test("for lamps are the nearest 1,000, while a city category comes whole", async () => {
    const { id, cursor, ...lamp } = await addPoint({ ...PAULISTA, category_ids: ["lamps"] });
    const home = await addPoint({ name: "Zona de casa", category_ids: ["lamps"] });
    const glass = { ...home, id: undefined, cursor: undefined, category_ids: ["glass"] };
    await insertPoints(db, [...Array(1100).fill(lamp), ...Array(1100).fill(glass)]).execute();

    const lamps = await names("category=lamps&lat=-3.7&lon=-38.5");
    expect(lamps).toHaveLength(1000);
    expect(lamps[0]).toBe("Zona de casa");
    expect(await names("category=glass")).toHaveLength(1100);
    expect(await names("area=fortaleza")).toHaveLength(1101);
    expect(await names("")).toHaveLength(2101);
  });

  test("are compressed, and not sent again until they change", async () => {
    await addPoint();
    const first = await app.request("/points", { headers: { "Accept-Encoding": "gzip, br" } });
    expect(JSON.parse(gunzipSync(await first.arrayBuffer()))).toHaveLength(1);

    const again = () =>
      call("GET", "/points", undefined, { "If-None-Match": first.headers.get("ETag") });
    expect((await again()).status).toBe(304);
    await addPoint();
    expect((await again()).body).toHaveLength(2);
  });
});

test.each([
  ["/points?category=unicorns", 400, { category: "category_unknown" }],
  ["/points?lat=-3.7", 400, { lat: "position_required" }],
  ["/points?lat=91&lon=0", 400, { lat: "position_required" }],
  ["/points?lat=north&lon=0", 400, { lat: "invalid" }],
  ["/points/not-an-id", 404, undefined],
  ["/nowhere", 404, undefined],
])("GET %s answers %i in the error format", async (path, status, fields) => {
  const reply = await call("GET", path);
  expect(reply.status).toBe(status);
  expect(reply.body).toEqual({ code: expect.any(String), message: expect.any(String), fields });
});

test("the API describes itself", async () => {
  expect((await call("GET", "/health")).body).toEqual({ status: "ok", map: "basic" });
  const { body } = await call("GET", "/openapi.json");
  expect(body.paths["/points"].get.parameters.map((p) => p.name)).toEqual([
    "category",
    "area",
    "lat",
    "lon",
  ]);
  expect((await app.request("/docs/swagger-ui.css")).status).toBe(200);
});
