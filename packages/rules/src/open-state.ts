import { toClock, toMinutes, type HoursEntry } from "./hours";
import { localTime } from "./local-time";

const DAY = 24 * 60;
const WEEK = 7 * DAY;

/** When a point next opens or closes. */
export type Turn = { weekday: number; time: string; daysAhead: number; minutesAhead: number };

export type OpenState =
  | { status: "unknown" }
  /** `closes` is null for a point that never closes. */
  | { status: "open"; closes: Turn | null }
  | { status: "closed"; opens: Turn };

/** Minutes since Sunday 00:00. */
type Span = { start: number; end: number };

export function openState(
  point: { hours: readonly HoursEntry[]; state: string },
  instant: Date,
): OpenState {
  const { weekday, minutes } = localTime(instant, point.state);
  const now = weekday * DAY + minutes;
  const span = fortnightOfSpans(point.hours).find(({ end }) => end > now);
  if (!span) return { status: "unknown" };
  if (span.start > now) {
    return { status: "closed", opens: turnAt(span.start, Math.floor(span.start / DAY), now) };
  }
  if (span.end - span.start >= WEEK) return { status: "open", closes: null };
  // Midnight belongs to the day that it ends, so that it reads "closes 24:00".
  return { status: "open", closes: turnAt(span.end, Math.ceil(span.end / DAY) - 1, now) };
}

/** Two weeks, so that Saturday can see Monday. Entries that touch are joined. */
function fortnightOfSpans(hours: readonly HoursEntry[]): Span[] {
  const week = hours
    .map(({ weekday, opens, closes }) => ({
      start: weekday * DAY + toMinutes(opens),
      end: weekday * DAY + toMinutes(closes),
    }))
    .sort((a, b) => a.start - b.start);
  const nextWeek = week.map(({ start, end }) => ({ start: start + WEEK, end: end + WEEK }));

  const spans: Span[] = [];
  for (const span of week.concat(nextWeek)) {
    const previous = spans.at(-1);
    if (previous?.end === span.start) previous.end = span.end;
    else spans.push(span);
  }
  return spans;
}

function turnAt(minute: number, day: number, now: number): Turn {
  return {
    weekday: day % 7,
    time: toClock(minute - day * DAY),
    daysAhead: day - Math.floor(now / DAY),
    minutesAhead: minute - now,
  };
}
