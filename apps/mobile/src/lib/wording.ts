import type { Eta, Point } from "@ondeixo/contract";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  fold,
  fortalezaDate,
  isFortaleza,
  localTime,
  toClock,
  type OpenState,
  type Turn,
} from "@ondeixo/rules";
import type { TFunction } from "i18next";

function wordDistance(t: TFunction, meters: number): string {
  const rounded = Math.max(10, Math.round(meters / 10) * 10);
  if (rounded < 1000) return t("units.meters", { value: rounded });
  const digits = meters < 9950 ? 1 : 0;
  return t("units.kilometers", { value: Number((meters / 1000).toFixed(digits)) });
}

function wordDuration(t: TFunction, seconds: number): string {
  const total = Math.max(1, Math.round(seconds / 60));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t("units.minutes", { minutes });
  return hours >= 10 || minutes === 0
    ? t("units.hours", { hours })
    : t("units.hoursAndMinutes", { hours, minutes });
}

/** The distance by road when there is a route. An estimated time is marked with a tilde. */
export function wordTrip(t: TFunction, straightMeters: number, trip: Eta | undefined) {
  const byRoad = trip?.method === "road";
  return {
    distance: wordDistance(t, byRoad ? trip.meters : straightMeters),
    time: trip ? `${byRoad ? "" : "~"}${wordDuration(t, trip.seconds)}` : "",
  };
}

/** "há 5 min". */
export function wordAge(t: TFunction, instant: string, now: Date): string {
  const age = now.getTime() - Date.parse(instant);
  if (age < MINUTE_MS) return t("units.justNow");
  const whole = (unit: number) => Math.floor(age / unit);
  const withinADay =
    age < HOUR_MS
      ? t("units.minutes", { minutes: whole(MINUTE_MS) })
      : t("units.hours", { hours: whole(HOUR_MS) });
  const time = age < DAY_MS ? withinADay : t("units.days", { count: whole(DAY_MS) });
  return t("units.ago", { time });
}

export function wordWeekday(
  t: TFunction,
  weekday: number,
  length: "long" | "short" | "inSentence",
): string {
  return t(`hours.weekdays.${length}`, { returnObjects: true })[weekday] ?? "";
}

/** "closes 17:00", "opens tomorrow 08:00". */
export function wordNextTurn(t: TFunction, state: OpenState): string | undefined {
  if (state.status === "unknown") return undefined;
  if (state.status === "closed") return t("hours.opens", { when: wordTurn(t, state.opens) });
  if (!state.closes) return t("hours.allDay");
  const withinADay = state.closes.minutesAhead < 24 * 60;
  return t("hours.closes", { when: withinADay ? state.closes.time : wordTurn(t, state.closes) });
}

function wordTurn(t: TFunction, { daysAhead, weekday, time }: Turn): string {
  if (daysAhead === 0) return time;
  return `${daysAhead === 1 ? t("hours.tomorrow") : wordWeekday(t, weekday, "inSentence")} ${time}`;
}

/** Street and neighbourhood, and the city when it is not Fortaleza. */
export function wordAddress(
  point: Pick<Point, "address" | "neighbourhood" | "city" | "state">,
): string {
  const { address, neighbourhood, city, state } = point;
  const bairro = fold(address.split(/[,-]/).slice(1).join()).includes(fold(neighbourhood ?? ""))
    ? null
    : neighbourhood;
  return dotted(address, bairro, !isFortaleza(point) && `${city}, ${state}`);
}

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** From "2024" or "2024-09-24". */
export function wordDate(t: TFunction, date: string): string {
  return date.length === 4 ? date : t("units.calendarDate", { value: new Date(date) });
}

/** A date and time on Fortaleza's clock, like the reports. */
export function wordMoment(t: TFunction, timestamp: string): string {
  const instant = new Date(timestamp);
  return `${wordDate(t, fortalezaDate(instant))}, ${toClock(localTime(instant).minutes)}`;
}
