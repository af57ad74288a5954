import { afterAll, expect, test } from "vitest";
import { createTestBackend } from "./support/backend";
import { createCast } from "./support/cast";
import { CALLERS, ROUTES, requestFor } from "./support/route-table";
import { send } from "./support/send";

const backend = await createTestBackend();
afterAll(backend.stop);

test("someone has said who may call each route", () => {
  const served = backend.app.routes
    .filter(({ method }) => method !== "ALL")
    .map(({ method, path }) => `${method} ${path}`);
  expect(new Set(Object.keys(ROUTES))).toEqual(new Set(served));
});

test.each(Object.keys(ROUTES))("%s lets in only those who may call it", async (route) => {
  const [refusals] = ROUTES[route];
  let cast;
  for (const caller of CALLERS) {
    cast ??= await createCast(backend);
    const { status } = await send(backend.app, requestFor(route, cast), cast.people[caller]);
    expect(status < 300 ? "allowed" : status, caller).toBe(refusals[caller] ?? "allowed");
    if (status < 300 && !route.startsWith("GET")) cast = undefined;
  }
});
