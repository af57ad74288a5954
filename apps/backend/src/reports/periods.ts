import type { Company } from "@ondeixo/contract";
import { DAY_MS, HOUR_MS } from "@ondeixo/rules";

type Frequency = Company["report_frequency"];

/** In milliseconds since 1970. The end is not part of it. */
export type Period = { start: number; end: number };

const A_MONDAY = Date.parse("2024-01-01T00:00:00-03:00");
const SENT_AT = 7 * HOUR_MS;
const LONGEST_CATCH_UP = 28 * DAY_MS;

const lengthOf = (frequency: Frequency) => (frequency === "daily" ? 1 : 7) * DAY_MS;

/** The Fortaleza midnight that ends the latest period whose report is due by `time`. */
function lastPeriodEnd(frequency: Frequency, time: number): number {
  const length = lengthOf(frequency);
  return A_MONDAY + Math.floor((time - SENT_AT - A_MONDAY) / length) * length;
}

export function nextReportAt(frequency: Frequency, now: Date): string | null {
  if (frequency === "off") return null;
  return new Date(
    lastPeriodEnd(frequency, now.getTime()) + lengthOf(frequency) + SENT_AT,
  ).toISOString();
}

/** After an outage, one report covers every period that was missed. */
export function scheduledPeriod(frequency: Frequency, dueAt: string, now: Date): Period {
  const end = lastPeriodEnd(frequency, now.getTime());
  const start = lastPeriodEnd(frequency, Date.parse(dueAt)) - lengthOf(frequency);
  return { start: Math.max(start, end - LONGEST_CATCH_UP), end };
}

export function periodUntilNow(frequency: Frequency, now: Date): Period {
  return { start: now.getTime() - lengthOf(frequency), end: now.getTime() };
}
