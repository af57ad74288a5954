import fc from "fast-check";
import { expect, test } from "vitest";
import {
  BAIRROS,
  blurPosition,
  isInsideCityOutline,
  metersBetween,
  needsConfirming,
  sortByName,
} from "../src";

test("the outline holds every bairro and none of the neighbouring towns", () => {
  expect(BAIRROS.filter(isInsideCityOutline)).toHaveLength(121);
  const caucaia = { lat: -3.7361, lon: -38.6531 };
  const maracanau = { lat: -3.8767, lon: -38.6256 };
  const eusebio = { lat: -3.8901, lon: -38.4506 };
  expect([caucaia, maracanau, eusebio].filter(isInsideCityOutline)).toEqual([]);
});

test("a degree of latitude is about 111 km", () => {
  expect(metersBetween({ lat: -3, lon: -38 }, { lat: -4, lon: -38 })).toBeCloseTo(111_195, 0);
});

test("a blurred position keeps three decimals and moves under 80 m", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: between(-33, -1), lon: between(-73, -35) }), (position) => {
      const blurred = blurPosition(position);
      expect(`${blurred.lat},${blurred.lon}`).not.toMatch(/\.\d{4}/);
      expect(metersBetween(position, blurred)).toBeLessThan(80);
    }),
    { seed: 4 },
  );
});

test("names sort without regard to accents, and numbers by value", () => {
  const names = ["Regional 10", "zara", "Álvaro", "Regional 2", "Assaí"];
  expect(sortByName(names, (name) => name)).toEqual([
    "Álvaro",
    "Assaí",
    "Regional 2",
    "Regional 10",
    "zara",
  ]);
});

test.each([
  [null, true],
  ["2024", true],
  ["2025-01-06", true],
  ["2025-01-08", false],
  ["2026", false],
])("on 7 January 2027, a source dated %s needs confirming: %s", (date, expected) => {
  expect(needsConfirming(date, new Date("2027-01-07T12:00:00Z"))).toBe(expected);
});
