import { afterAll, expect, test } from "vitest";
import { createTestBackend } from "./support/backend";
import { createCast } from "./support/cast";
import { ROUTES, allowedCaller, requestFor } from "./support/route-table";
import { send } from "./support/send";

// With the limits off, every bad call reaches the code behind them.
const backend = await createTestBackend({
  limits: { spend: async () => {}, forget: async () => {} },
});
afterAll(backend.stop);

const BAD_TEXT = [
  "",
  "a\0b",
  "\ud800",
  "x".repeat(10_000),
  "1e999",
  "-1",
  "9".repeat(40),
  "NaN",
  "__proto__",
  "{\"'\\",
];
const BAD_VALUES = [
  ...BAD_TEXT,
  null,
  true,
  1e308,
  -1,
  0.5,
  2 ** 40,
  5e-324,
  [],
  ["a\0b"],
  [{ weekday: 1e9 }],
  {},
];
const BAD_BODIES = [
  undefined,
  "",
  "{",
  "null",
  "[]",
  '"text"',
  `${"[".repeat(20_000)}${"]".repeat(20_000)}`,
];

function spoil(request) {
  const withEach = (part, values) =>
    Object.keys(request[part] ?? {}).flatMap((key) =>
      values.map((value) => ({ ...request, [part]: { ...request[part], [key]: value } })),
    );
  return [
    ...withEach("query", BAD_TEXT),
    ...withEach("body", BAD_VALUES),
    ...(request.id
      ? ["%00", "%ff", "0", "x".repeat(5000), crypto.randomUUID()].map((id) => ({ ...request, id }))
      : []),
    ...(request.method === "GET"
      ? [{ ...request, query: { "\0": "\0" } }]
      : BAD_BODIES.map((body) => ({ ...request, body }))),
  ];
}

test.each(Object.keys(ROUTES))("%s never answers 500 to bad input", async (route) => {
  const cast = await createCast(backend);
  const caller = allowedCaller(route);
  for (const request of spoil(requestFor(route, cast))) {
    const response = await send(backend.app, request, cast.people[caller]);
    expect(response.status, JSON.stringify(request).slice(0, 300)).toBeLessThan(500);
    if (!response.ok) expect(await response.json()).toHaveProperty("code");
  }
});

test("a body over 64 KB is refused", async () => {
  const { status, body } = await backend.call("POST", "/auth/login", { email: "x".repeat(66_000) });
  expect([status, body.code]).toEqual([413, "too_large"]);
});
