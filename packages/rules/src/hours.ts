/** Weekday 0 is Sunday. Times are "HH:mm", and `closes` may be "24:00". */
export type HoursEntry = { weekday: number; opens: string; closes: string };

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toClock(minutes: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, "0");
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function sortHours(hours: readonly HoursEntry[]): HoursEntry[] {
  return [...hours].sort(
    (a, b) => a.weekday - b.weekday || toMinutes(a.opens) - toMinutes(b.opens),
  );
}

export function hoursOverlap(hours: readonly HoursEntry[]): boolean {
  return sortHours(hours).some((entry, index, sorted) => {
    const next = sorted[index + 1];
    return next?.weekday === entry.weekday && next.opens < entry.closes;
  });
}

/** A shift that ends after midnight is stored as two entries, one on each day. */
export function splitAtMidnight({ weekday, opens, closes }: HoursEntry): HoursEntry[] {
  if (closes >= opens) return [{ weekday, opens, closes }];
  const evening = { weekday, opens, closes: "24:00" };
  if (closes === "00:00") return [evening];
  return [evening, { weekday: (weekday + 1) % 7, opens: "00:00", closes }];
}
