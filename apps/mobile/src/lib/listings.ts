import type { Eta, Point } from "@ondeixo/contract";
import {
  FORTALEZA_CENTRE,
  isFortaleza,
  metersBetween,
  openState,
  sortByName,
  specialDay,
  type OpenState,
  type Position,
  type SpecialDay,
} from "@ondeixo/rules";
import { boundsAround } from "./bounds";
import type { Bounds } from "./platform";

/** A point as one person sees it now. `meters` is in a straight line. */
export type Listing = {
  point: Point;
  state: OpenState;
  special: SpecialDay | null;
  meters?: number;
  trip?: Eta;
};

/** Driving times by point id. */
export type Trips = Partial<Record<string, Eta>>;

const FAR_METERS = 50_000;
const FIRST_VIEW_POINTS = 4;
const CITY_WIDTH_METERS = 22_000;

export function toListing(point: Point, origin: Position | undefined, now: Date): Listing {
  return {
    point,
    state: openState(point, now),
    special: point.hours.length > 0 ? specialDay(point, now) : null,
    meters: origin && metersBetween(origin, point),
  };
}

/** Nearest first, or by name when there is no origin. */
export function listPoints(points: Point[], origin: Position | undefined, now: Date): Listing[] {
  const listings = points.map((point) => toListing(point, origin, now));
  return origin
    ? listings.sort((a, b) => (a.meters ?? 0) - (b.meters ?? 0))
    : sortByName(listings, ({ point }) => point.name);
}

/** Estimates come from the straight line, so on their own they change no order. */
export function quickestFirst(listings: Listing[], trips: Trips): Listing[] {
  if (!Object.values(trips).some((trip) => trip?.method === "road")) return listings;
  const seconds = ({ point }: Listing) => trips[point.id]?.seconds ?? Number.MAX_SAFE_INTEGER;
  return [...listings].sort((a, b) => seconds(a) - seconds(b));
}

export const isFar = ({ meters = 0 }: Listing) => meters > FAR_METERS;

/** The nearest point that is not known to be closed, or else the next to open. */
export function suggest(listings: Listing[]): Listing | undefined {
  // An open shop in another state is no better than a closed one nearby.
  const inReach = listings.filter((l) =>
    l.meters === undefined ? isFortaleza(l.point) : !isFar(l),
  );
  const wait = ({ state }: Listing) => (state.status === "closed" ? state.opens.minutesAhead : 0);
  const [first, ...others] = inReach.length > 0 ? inReach : listings;
  return first && others.reduce((best, next) => (wait(next) < wait(best) ? next : best), first);
}

/** The person with the nearest few points; for someone far from them all, the nearest city's points. */
export function firstView(points: readonly Position[], origin: Position | undefined): Bounds {
  if (!origin) return boundsAround([FORTALEZA_CENTRE], CITY_WIDTH_METERS);
  const sorted = points
    .map(({ lat, lon }) => ({ lat, lon, meters: metersBetween(origin, { lat, lon }) }))
    .sort((a, b) => a.meters - b.meters);
  const [nearest] = sorted;
  if (nearest && nearest.meters > FAR_METERS) {
    const city = sorted.filter((point) => metersBetween(nearest, point) <= FAR_METERS);
    return boundsAround(city, CITY_WIDTH_METERS);
  }
  return boundsAround([
    origin,
    ...sorted.slice(0, FIRST_VIEW_POINTS).filter(({ meters }) => meters <= FAR_METERS),
  ]);
}
