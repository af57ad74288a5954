import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { hoursOverlap, localTime, openState, splitAtMidnight, toClock, toMinutes } from "../src";

// 10 January 2027 is a Sunday.
const at = (weekday, time) => new Date(`2027-01-${10 + weekday}T${time}:00-03:00`);
const on = (weekdays, opens, closes) => weekdays.map((weekday) => ({ weekday, opens, closes }));
const stateAt = (hours, weekday, time, state = "CE") =>
  openState({ hours, state }, at(weekday, time));

describe("a day with a lunch break", () => {
  const hours = [...on([1], "14:00", "17:00"), ...on([1], "08:00", "12:00")];

  test.each([
    ["07:59", { status: "closed", opens: { time: "08:00", daysAhead: 0 } }],
    ["08:00", { status: "open", closes: { time: "12:00" } }],
    ["11:59", { status: "open", closes: { time: "12:00", minutesAhead: 1 } }],
    ["12:00", { status: "closed", opens: { time: "14:00" } }],
    ["12:30", { status: "closed", opens: { time: "14:00", daysAhead: 0 } }],
    ["14:00", { status: "open", closes: { time: "17:00" } }],
    ["17:00", { status: "closed", opens: { time: "08:00", weekday: 1, daysAhead: 7 } }],
  ])("at %s", (time, expected) => {
    expect(stateAt(hours, 1, time)).toMatchObject(expected);
  });
});

test("a night shift stored as two entries closes once", () => {
  const hours = [...on([5], "18:00", "24:00"), ...on([6], "00:00", "02:00")];
  expect(stateAt(hours, 5, "23:00")).toMatchObject({ closes: { time: "02:00", weekday: 6 } });
  expect(stateAt(hours, 6, "01:59").status).toBe("open");
  expect(stateAt(hours, 6, "02:00").status).toBe("closed");
});

test("a shift from Saturday into Sunday crosses the end of the week", () => {
  const hours = splitAtMidnight({ weekday: 6, opens: "22:00", closes: "03:00" });
  expect(stateAt(hours, 6, "23:00")).toMatchObject({ closes: { time: "03:00", weekday: 0 } });
});

test("midnight closes the day that it ends", () => {
  const hours = splitAtMidnight({ weekday: 5, opens: "18:00", closes: "00:00" });
  expect(stateAt(hours, 5, "23:00")).toMatchObject({ closes: { time: "24:00", daysAhead: 0 } });
});

test("Saturday evening opens on Monday", () => {
  expect(stateAt(on([1, 2, 3, 4, 5, 6], "08:00", "17:00"), 6, "19:00")).toMatchObject({
    status: "closed",
    opens: { weekday: 1, time: "08:00", daysAhead: 2 },
  });
});

test("no hours is unknown, and all hours never closes", () => {
  expect(stateAt([], 1, "10:00")).toEqual({ status: "unknown" });
  const always = on([0, 1, 2, 3, 4, 5, 6], "00:00", "24:00");
  expect(stateAt(always, 6, "23:59")).toEqual({ status: "open", closes: null });
});

test("a point in Manaus keeps its own clock", () => {
  expect(stateAt(on([1], "08:00", "17:00"), 1, "08:59", "AM").status).toBe("closed");
  expect(stateAt(on([1], "08:00", "17:00"), 1, "09:00", "AM").status).toBe("open");
});

const instants = fc.date({ min: new Date("2020"), max: new Date("2034"), noInvalidDate: true });

test.each([
  ["CE", "America/Fortaleza"],
  ["SP", "America/Sao_Paulo"],
  ["AM", "America/Manaus"],
  ["MT", "America/Cuiaba"],
  ["AC", "America/Rio_Branco"],
])("the clock in %s agrees with the zone database", (state, timeZone) => {
  const format = new Intl.DateTimeFormat("en-GB", { timeZone, timeStyle: "short" });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(toClock(localTime(instant, state).minutes)).toBe(format.format(instant));
    }),
    { seed: 1 },
  );
});

test("the state and its next turn agree with a minute-by-minute walk", () => {
  const entry = fc
    .tuple(fc.nat(6), fc.uniqueArray(fc.nat(8), { minLength: 2, maxLength: 2 }))
    .map(([weekday, edges]) => ({
      weekday,
      opens: toClock(Math.min(...edges) * 180),
      closes: toClock(Math.max(...edges) * 180),
    }));
  const weeks = fc.array(entry, { minLength: 1, maxLength: 6 }).filter((h) => !hoursOverlap(h));

  fc.assert(
    fc.property(weeks, instants, (hours, instant) => {
      const isOpenAfter = (wait) => {
        const { weekday, minutes } = localTime(new Date(instant.getTime() + wait * 60_000));
        return hours.some(
          (h) =>
            h.weekday === weekday && toMinutes(h.opens) <= minutes && minutes < toMinutes(h.closes),
        );
      };
      let wait = 1;
      while (isOpenAfter(wait) === isOpenAfter(0)) wait++;

      const state = openState({ hours, state: "CE" }, instant);
      expect(state.status).toBe(isOpenAfter(0) ? "open" : "closed");
      expect((state.closes ?? state.opens).minutesAhead).toBe(wait);
    }),
    { seed: 2, numRuns: 200 },
  );
});
