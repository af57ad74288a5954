import { sortHours, splitAtMidnight, type HoursEntry } from "./hours";

export type Shift = { opens: string; closes: string };

/** Hours as people think of them: some days that share some shifts. A shift may end after midnight. */
export type Schedule = { weekdays: number[]; shifts: Shift[] };

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function schedulesToHours(schedules: Schedule[]): HoursEntry[] {
  return schedules.flatMap(({ weekdays, shifts }) =>
    weekdays.flatMap((weekday) =>
      shifts.flatMap((shift) => splitAtMidnight({ weekday, ...shift })),
    ),
  );
}

export function hoursToSchedules(hours: HoursEntry[]): Schedule[] {
  const joined = joinAtMidnight(sortHours(hours));
  const schedules = new Map<string, Schedule>();
  for (const day of WEEK_FROM_MONDAY) {
    const shifts = joined
      .filter(({ weekday }) => weekday === day)
      .map(({ opens, closes }) => ({ opens, closes }));
    const key = JSON.stringify(shifts);
    if (shifts.length > 0)
      schedules.set(key, { shifts, weekdays: [...(schedules.get(key)?.weekdays ?? []), day] });
  }
  return [...schedules.values()];
}

/** Makes one entry again of a shift that is stored as an evening and a morning. */
export function joinAtMidnight(hours: HoursEntry[]): HoursEntry[] {
  const runsInto = (evening: HoursEntry, morning: HoursEntry) =>
    evening.closes === "24:00" &&
    morning.opens === "00:00" &&
    morning.weekday === (evening.weekday + 1) % 7 &&
    morning.closes < evening.opens;

  return hours
    .filter((morning) => !hours.some((evening) => runsInto(evening, morning)))
    .map((entry) => ({
      ...entry,
      closes: (hours.find((morning) => runsInto(entry, morning)) ?? entry).closes,
    }));
}
