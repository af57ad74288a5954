import { metersBetween } from "@ondeixo/rules";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { createTestBackend, PAULISTA } from "./support/backend";
import { loadMadeUpAtlas, spot } from "./support/made-up-map";

const atlas = await loadMadeUpAtlas();
const { call, logs, stop } = await createTestBackend({ atlas });
afterAll(stop);

const pair = ({ lat, lon }) => `${lat},${lon}`;

test.each([
  ["with a one-way street", spot(100, 200), spot(700, 200), 600],
  ["round the block against it", spot(700, 200), spot(100, 200), 1400],
  ["with a one-way street drawn backwards", spot(700, 800), spot(100, 800), 600],
  ["not through a private road", spot(400, 0), spot(400, 200), 1000],
  ["from the network, not from a road cut off from it", spot(0, 1100), spot(0, 800), 300],
  ["by the quicker avenue, though it is longer", spot(0, 200), spot(2000, 200), 2400],
  ["nowhere", spot(300, 430), spot(300, 430), 0],
])("a car goes %s", (_how, from, to, meters) => {
  const [trip] = atlas.route(from, [to]);
  expect(trip.method).toBe("road");
  expect(Math.abs(trip.meters - meters)).toBeLessThan(10);
});

test("one search gives each destination the time that it gets alone, and never beats a straight line", () => {
  const anywhere = fc.tuple(fc.nat(2000), fc.nat(1000)).map(([east, south]) => spot(east, south));
  fc.assert(
    fc.property(anywhere, fc.array(anywhere), (from, destinations) => {
      const trips = atlas.route(from, destinations);
      expect(trips).toEqual(destinations.flatMap((to) => atlas.route(from, [to])));
      trips.forEach(({ meters }, index) =>
        expect(meters).toBeGreaterThan(metersBetween(from, destinations[index]) - 5),
      );
    }),
    { seed: 7 },
  );
});

test("/eta answers in order, and estimates off the roads", async () => {
  const { body } = await call(
    "GET",
    `/eta?from=${pair(spot(0, 0))}&to=${pair(PAULISTA)};${pair(spot(1400, 0))}`,
  );
  expect(body).toEqual([
    { method: "estimate", seconds: expect.any(Number), meters: expect.closeTo(2_950_000, -5) },
    { method: "road", seconds: 180, meters: expect.closeTo(1400, -1) },
  ]);
  expect((await call("GET", "/health")).body.map).toBe("full");
});

test.each([
  "/eta?from=-3.7,-38.5",
  "/eta?from=-3.7&to=1,1",
  "/eta?from=1,2,3&to=1,1",
  `/eta?from=1,1&to=${"1,1;".repeat(100)}1,1`,
  "/geocode",
  "/geocode/reverse?lat=40&lon=0",
])("bad query %# is refused", async (path) => expect((await call("GET", path)).status).toBe(400));

test("the 601st search in a minute is refused, whatever address it claims", async () => {
  const statuses = [];
  for (let count = 0; count < 601; count++) {
    statuses.push(
      (await call("GET", "/geocode?q=rua", undefined, { "X-Forwarded-For": `client-${count}` }))
        .status,
    );
  }
  expect([statuses[590], statuses[600]]).toEqual([200, 429]);
  expect(logs.filter((line) => line.includes("TRUST_PROXY"))).toHaveLength(1);
});
