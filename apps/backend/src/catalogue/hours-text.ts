import {
  WEEK_FROM_MONDAY,
  schedulesToHours,
  toClock,
  type HoursEntry,
  type Shift,
} from "@ondeixo/rules";
import { deburr, groupBy, range } from "es-toolkit";

const OSM_DAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

/** Rewrites the ways that people spell hours into one: "d1-d5 8:00-12:00,14-17". */
const SPELLINGS: [RegExp, string][] = [
  [/^aberto |(?<=\d)min\b/g, ""],
  [/\b([2-6])a\b/g, "$1ª"],
  [/^24\/7$|^24 ?h(oras)?$/, "d0-d6 0-24"],
  [/[ -]?feiras?\b|\./g, ""],
  [/\b(todos os dias|diariamente|daily|every day)\b/g, "d0-d6"],
  [/\b(dias uteis|weekdays)\b/g, "d1-d5"],
  [/\b(domingos?|dom|sunday|sun|su)\b/g, "d0"],
  [/\b(segundas?|seg|monday|mon|mo)\b|2[ªº]( ?f\b)?/g, "d1 "],
  [/\b(tercas?|ter|tuesday|tue|tu)\b|3[ªº]( ?f\b)?/g, "d2 "],
  [/\b(quartas?|qua|wednesday|wed|we)\b|4[ªº]( ?f\b)?/g, "d3 "],
  [/\b(quintas?|qui|thursday|thu|th)\b|5[ªº]( ?f\b)?/g, "d4 "],
  [/\b(sextas?|sex|friday|fri|fr)\b|6[ªº]( ?f\b)?/g, "d5 "],
  [/\b(sabados?|sab|saturday|sat|sa)\b/g, "d6"],
  [/\b(fechado|closed)\b/g, "off"],
  [/\b(das|de|aos)\b|(?<=d\d ?):|:(?!\d\d)/g, " "],
  [/(?<=d\d[ ,]+)24 ?(horas|hrs?|hs?)\b/g, "0-24"],
  [/(\d)h(\d\d)/g, "$1:$2"],
  [/(\d) ?(horas|hrs?|hs?)\b/g, "$1"],
  [/\s*(\b(ate as|ate|as|a|to)\b|[-–—])\s*/g, "-"],
  // Between two days, a slash may mean "and" or "to".
  [/\s*(\b(e|and)\b|,|(?<!d\d *)\/)\s*/g, ","],
  [/(d\d)[-,](?=\d)/g, "$1 "],
  [/[\s;|]+/g, " "],
];

const DAYS = /d\d(?:-d\d)?/.source;
const TIMES = /\d\d?(?::[0-5]\d)?-\d\d?(?::[0-5]\d)?/.source;
const RULE = new RegExp(`(${DAYS}(?:,${DAYS})*) (off|${TIMES}(?:[ ,]${TIMES})*)([ ,]|$)`, "gy");

/**
 * Reads "Mo-Fr 08:00-12:00,14:00-17:00; Sa 08:00-12:00" and "seg a sex, das 8h às 17h".
 * Null unless every word is understood.
 */
export function parseHours(text: string): HoursEntry[] | null {
  const plain = SPELLINGS.reduce(
    (result, [from, to]) => result.replace(from, to),
    deburr(text).toLowerCase(),
  ).trim();
  const rules = [...plain.matchAll(RULE)];
  if (rules.map(([matched]) => matched).join("") !== plain) return null;

  const shiftsByDay = new Map<number, { shifts: Shift[]; days: string }>();
  // The widest rule goes first, so that "closed on Sunday" is an exception wherever it stands.
  for (const { days, weekdays, shifts } of rules
    .map(readRule)
    .sort((a, b) => b.weekdays.length - a.weekdays.length)) {
    if (!shifts) return null;
    for (const weekday of weekdays) {
      const earlier = shiftsByDay.get(weekday);
      shiftsByDay.set(weekday, {
        days,
        shifts: earlier?.days === days ? [...earlier.shifts, ...shifts] : shifts,
      });
    }
  }
  return schedulesToHours(
    [...shiftsByDay].map(([weekday, { shifts }]) => ({ weekdays: [weekday], shifts })),
  );
}

/** `shifts` is null for "9-5" and "8-12, 2-5", which may be on a twelve-hour clock. */
function readRule([, days = "", times = ""]: string[]) {
  const ranges = times === "off" ? [] : times.split(/[ ,]/);
  const shifts = ranges.map(toShift);
  const isDoubtful = shifts.some(
    ({ opens, closes }, index) =>
      (closes < opens && opens < "13:00" && !ranges[index]?.includes("-0")) ||
      opens < (shifts[index - 1]?.opens ?? ""),
  );
  return {
    days,
    weekdays: days.split(",").flatMap(expandDays),
    shifts: isDoubtful ? null : shifts,
  };
}

function expandDays(days: string): number[] {
  const [first = 0, last] = days.split("-").map((day) => Number(day.slice(1)));
  if (last === undefined) return [first];
  // "De segunda a segunda" is every day.
  const count = first === last ? 7 : ((last - first + 7) % 7) + 1;
  return range(count).map((offset) => (first + offset) % 7);
}

function toShift(times: string): Shift {
  const [opens = "", closes = ""] = times.split("-").map((time) => {
    const [hour = 0, minute = 0] = time.split(":").map(Number);
    return toClock(hour * 60 + minute);
  });
  return { opens, closes };
}

/** Writes OpenStreetMap's `opening_hours`, Monday first. */
export function formatHours(hours: HoursEntry[]): string {
  const byDay = groupBy(hours, ({ weekday }) => weekday);
  const runs: { first: number; last: number; times: string }[] = [];
  for (const day of WEEK_FROM_MONDAY) {
    const times = (byDay[day] ?? []).map(({ opens, closes }) => `${opens}-${closes}`).join();
    const run = runs.at(-1);
    if (run?.times === times) run.last = day;
    else runs.push({ first: day, last: day, times });
  }
  return runs
    .filter(({ times }) => times)
    .map(
      ({ first, last, times }) =>
        `${OSM_DAYS[first]}${first === last ? "" : `-${OSM_DAYS[last]}`} ${times}`,
    )
    .join("; ");
}
