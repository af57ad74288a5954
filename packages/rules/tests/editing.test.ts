import fc from "fast-check";
import { expect, test } from "vitest";
import {
  hoursOverlap,
  hoursToSchedules,
  schedulesToHours,
  sortHours,
  statusAfterEdit,
  toClock,
} from "../src";

const point = {
  name: "Loja",
  address: "Rua A",
  neighbourhood: null,
  lat: 1,
  lon: 2,
  note: null,
  phone: null,
  category_ids: ["glass", "pet"],
  hours: [],
};

test.each([
  ["approved", { address: "Rua B" }, "owner", "pending"],
  ["approved", { name: "Outra" }, "owner", "pending"],
  ["approved", { note: "Ligue antes" }, "owner", "pending"],
  ["approved", { lat: 1.0001 }, "owner", "pending"],
  ["approved", { category_ids: ["glass"] }, "owner", "pending"],
  ["approved", { category_ids: ["pet", "glass"] }, "owner", "approved"],
  ["approved", { phone: "8532521234" }, "owner", "approved"],
  ["approved", { hours: [{ weekday: 1, opens: "08:00", closes: "09:00" }] }, "owner", "approved"],
  ["approved", { address: "Rua B" }, "moderator", "approved"],
  ["rejected", { phone: "8532521234" }, "owner", "pending"],
  ["rejected", {}, "owner", "rejected"],
])("a point that is %s, given %j by its %s, is %s", (status, change, editor, expected) => {
  expect(statusAfterEdit({ ...point, status }, { ...point, ...change }, editor)).toBe(expected);
});

test("a night shift is stored as two entries and edited as one", () => {
  const weekend = [{ weekdays: [5, 6], shifts: [{ opens: "18:00", closes: "02:00" }] }];
  expect(schedulesToHours(weekend)).toHaveLength(4);
  expect(hoursToSchedules(schedulesToHours(weekend))).toEqual(weekend);
});

test("opening hours in the editor and saving them changes nothing", () => {
  const entry = fc.tuple(fc.nat(6), fc.nat(3), fc.nat(3)).map(([weekday, start, length]) => ({
    weekday,
    opens: toClock(start * 360),
    closes: toClock(Math.min(4, start + 1 + length) * 360),
  }));
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 9 }), (hours) => {
      fc.pre(!hoursOverlap(hours));
      expect(sortHours(schedulesToHours(hoursToSchedules(hours)))).toEqual(sortHours(hours));
    }),
    { seed: 8, numRuns: 1000 },
  );
});
