import { FORTALEZA_CENTRE, ringContains, type Position, type Ring } from "@ondeixo/rules";
import { meanBy, minBy } from "es-toolkit";
import Flatbush from "flatbush";
import type { Line } from "./map-index";

const NORTH_METERS = 111_195;
const EAST_METERS = NORTH_METERS * Math.cos((FORTALEZA_CENTRE.lat * Math.PI) / 180);

export const toPosition = ([lat, lon]: Line[number]): Position => ({ lat, lon });

/** Takes the ground around Fortaleza as flat, which is true to 0.1% and several times quicker. */
export function flatMeters(a: Position, b: Position): number {
  return Math.sqrt(((a.lat - b.lat) * NORTH_METERS) ** 2 + ((a.lon - b.lon) * EAST_METERS) ** 2);
}

/** The corners of a line and steps between them, each with its distance from the start. */
export function walkLine(line: Line, stepMeters = Infinity): (Position & { along: number })[] {
  const [start, ...corners] = line.map(toPosition);
  if (!start) return [];
  const steps = [{ lat: start.lat, lon: start.lon, along: 0 }];
  for (const to of corners) {
    const from = steps.at(-1)!;
    const meters = flatMeters(from, to);
    const count = Math.max(1, Math.ceil(meters / stepMeters));
    for (let step = 1; step <= count; step++) {
      const part = step / count;
      steps.push({
        lat: from.lat + (to.lat - from.lat) * part,
        lon: from.lon + (to.lon - from.lon) * part,
        along: from.along + meters * part,
      });
    }
  }
  return steps;
}

/** `positions` must not be empty. */
export function closestTo<T extends Position>(target: Position, positions: T[]): T {
  return minBy(positions, (position) => flatMeters(position, target))!;
}

export const metersToClosest = (target: Position, positions: Position[]) =>
  flatMeters(target, closestTo(target, positions));

export const meanOf = (positions: Position[]): Position => ({
  lat: meanBy(positions, ({ lat }) => lat),
  lon: meanBy(positions, ({ lon }) => lon),
});

export const middleOf = <T extends Position>(positions: T[]) =>
  closestTo(meanOf(positions), positions);

/** A ring inside another is a hole. */
export function areaContains(rings: Ring[], position: Position): boolean {
  return rings.filter((ring) => ringContains(ring, position)).length % 2 === 1;
}

/** Finds the items whose bounding box comes within some metres of a position. */
export function indexByBox<T>(
  items: T[],
  cornersOf: (item: T) => Line,
): (position: Position, meters?: number) => T[] {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lat, lon] of cornersOf(item)) {
      [west, east] = [Math.min(west, lon), Math.max(east, lon)];
      [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    }
    index.add(west, south, east, north);
  }
  index.finish();

  return ({ lat, lon }, meters = 0) => {
    const reach = meters / EAST_METERS;
    return index.search(lon - reach, lat - reach, lon + reach, lat + reach).map((id) => items[id]!);
  };
}
