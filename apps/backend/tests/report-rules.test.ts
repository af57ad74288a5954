import { COLLECTOR_STATUSES } from "@ondeixo/contract";
import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { activityIn } from "../src/reports/activity";
import { nextReportAt } from "../src/reports/periods";

test("time spent full agrees with a minute-by-minute count", () => {
  const history = fc.array(
    fc.record({ at: fc.nat(300), to: fc.constantFrom(...COLLECTOR_STATUSES) }),
  );
  fc.assert(
    fc.property(history, fc.nat(200), fc.nat(200), (unordered, start, length) => {
      const end = start + length;
      const events = unordered
        .toSorted((a, b) => a.at - b.at)
        .map((event, index, all) => ({ ...event, from: all[index - 1]?.to ?? "available" }));
      const statusAt = (minute) => events.findLast(({ at }) => at <= minute)?.to ?? "available";

      expect(
        activityIn(
          { start, end },
          events.filter(({ at }) => at >= start),
          statusAt(Infinity),
        ),
      ).toEqual({
        fullMs: range(start, end).filter((minute) => statusAt(minute) === "full").length,
        changes: events.filter(({ at }) => start <= at && at < end).length,
      });
    }),
    { seed: 9, numRuns: 1000 },
  );
});

test.each([
  ["daily", "2027-01-12T06:59", "2027-01-12T10:00:00.000Z"],
  ["daily", "2027-01-12T07:00", "2027-01-13T10:00:00.000Z"],
  ["daily", "2027-01-12T23:00", "2027-01-13T10:00:00.000Z"],
  ["weekly", "2027-01-11T06:59", "2027-01-11T10:00:00.000Z"],
  ["weekly", "2027-01-11T07:00", "2027-01-18T10:00:00.000Z"],
  ["off", "2027-01-11T07:00", null],
])("the next %s report after %s in Fortaleza is at %s", (frequency, now, expected) => {
  expect(nextReportAt(frequency, new Date(`${now}:00-03:00`))).toBe(expected);
});
