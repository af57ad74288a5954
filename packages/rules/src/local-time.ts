export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Brazil has no summer time, and Hermes cannot be trusted with time zones, so offsets are fixed.
const FORTALEZA_UTC_OFFSET = -3;
const OTHER_UTC_OFFSETS: Record<string, number> = {
  AC: -5,
  AM: -4,
  MS: -4,
  MT: -4,
  RO: -4,
  RR: -4,
};

type LocalTime = {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  /** Since midnight. */
  minutes: number;
};

/** The date in Fortaleza, as YYYY-MM-DD. */
export function fortalezaDate(instant: Date): string {
  return new Date(instant.getTime() + FORTALEZA_UTC_OFFSET * HOUR_MS).toISOString().slice(0, 10);
}

/** What a wall clock in that state shows, whatever zone the device is set to. */
export function localTime(instant: Date, state = "CE"): LocalTime {
  const offset = OTHER_UTC_OFFSETS[state] ?? FORTALEZA_UTC_OFFSET;
  const shifted = new Date(instant.getTime() + offset * HOUR_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}
