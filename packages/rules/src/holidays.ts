import { DAY_MS, localTime } from "./local-time";
import { isFortaleza, type Municipality } from "./service-area";

const NATIONAL = ["1/1", "21/4", "1/5", "7/9", "12/10", "2/11", "15/11", "20/11", "25/12"];
const CEARA = ["25/3"];
const FORTALEZA = ["19/3", "15/8"];

const GOOD_FRIDAY = -2;
const CORPUS_CHRISTI = 60;
const CARNIVAL = [-48, -47];

/** Carnival is no holiday in law, but many points shut for it. */
export type SpecialDay = "holiday" | "carnival";

/** Why the usual hours of a point in that place may not hold today. */
export function specialDay(place: Municipality, instant: Date): SpecialDay | null {
  const { year, month, day } = localTime(instant, place.state);
  const date = `${day}/${month}`;
  const sinceEaster = (Date.UTC(year, month - 1, day) - easterSunday(year)) / DAY_MS;

  if (NATIONAL.includes(date) || sinceEaster === GOOD_FRIDAY) return "holiday";
  if (place.state === "CE" && CEARA.includes(date)) return "holiday";
  if (isFortaleza(place) && (FORTALEZA.includes(date) || sinceEaster === CORPUS_CHRISTI)) {
    return "holiday";
  }
  return CARNIVAL.includes(sinceEaster) ? "carnival" : null;
}

/** Gauss's method, with the constants for 1900 to 2099. */
function easterSunday(year: number): number {
  const toFullMoon = (19 * (year % 19) + 24) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * toFullMoon + 5) % 7;
  const aWeekLate = toSunday === 6 && toFullMoon >= 28;
  return Date.UTC(year, 2, 22 + toFullMoon + toSunday - (aWeekLate ? 7 : 0));
}
