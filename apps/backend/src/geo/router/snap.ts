import type { Position } from "@ondeixo/rules";
import { around } from "geokdbush";
import KDBush from "kdbush";
import { closestTo, flatMeters, walkLine } from "../geometry";
import type { Road } from "../map-index";

/** Where a position joins the roads: `part` of the way along one, `offRoad` metres away. */
export type Snap = { road: Road; part: number; offRoad: number };

const INDEX_STEP_METERS = 50;
const FINE_STEP_METERS = 5;
const REACH_KILOMETERS = 0.5;

export function createSnapper(roads: Road[]): (position: Position) => Snap | undefined {
  const [owners, coordinates]: [Road[], number[]] = [[], []];
  for (const road of roads) {
    for (const { lat, lon } of walkLine(road.line, INDEX_STEP_METERS)) {
      owners.push(road);
      coordinates.push(lon, lat);
    }
  }
  const index = new KDBush(owners.length);
  for (let at = 0; at < coordinates.length; at += 2)
    index.add(coordinates[at]!, coordinates[at + 1]!);
  index.finish();

  return (position) => {
    const [id = -1] = around(index, position.lon, position.lat, 1, REACH_KILOMETERS);
    const road = owners[id];
    if (!road) return undefined;
    const steps = walkLine(road.line, FINE_STEP_METERS);
    const step = closestTo(position, steps);
    return {
      road,
      part: step.along / (steps.at(-1)?.along || 1),
      offRoad: flatMeters(position, step),
    };
  };
}
