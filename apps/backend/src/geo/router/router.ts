import type { Eta } from "@ondeixo/contract";
import type { Position } from "@ondeixo/rules";
import { minBy } from "es-toolkit";
import { flatMeters } from "../geometry";
import type { Road } from "../map-index";
import { createGraph, quickestRoutes, type Cost, type Start } from "./graph";
import { createSnapper, type Snap } from "./snap";
import { estimateTrip, secondsFor } from "./speeds";

/** Driving times from one origin, in the order of the destinations. */
export type Router = (from: Position, destinations: Position[]) => Eta[];

const OFF_ROAD_SPEED = 15;

export function createRoadRouter(roads: Road[]): Router {
  const graph = createGraph(roads);
  const snap = createSnapper(roads);

  return (from, destinations) => {
    const origin = snap(from);
    const ends = destinations.map((destination) => origin && snap(destination));
    const targets = ends
      .flatMap((end) => (end ? junctionsOf(end, "arriving") : []))
      .map(({ junction }) => junction);
    const routes =
      origin &&
      targets.length > 0 &&
      quickestRoutes(graph, junctionsOf(origin, "leaving"), targets);

    return destinations.map((destination, index) => {
      const end = ends[index];
      if (!routes || !end) return estimateTrip(from, destination);
      const viaJunctions = junctionsOf(end, "arriving").map(({ junction, seconds, meters }) => ({
        seconds: routes.seconds[junction]! + seconds,
        meters: routes.meters[junction]! + meters,
      }));
      const best = minBy(
        [...viaJunctions, ...alongOneRoad(origin, end)],
        ({ seconds }) => seconds,
      )!;
      const offRoad =
        best.meters > 0 ? origin.offRoad + end.offRoad : flatMeters(from, destination);
      return {
        seconds: Math.round(best.seconds + secondsFor(offRoad, OFF_ROAD_SPEED)),
        meters: Math.round(best.meters + offRoad),
        method: "road",
      };
    });
  };
}

const costOf = (road: Road, part: number): Cost => ({
  seconds: road.seconds * part,
  meters: road.meters * part,
});

/** The ends of a road by which a car may leave a spot on it, or arrive there. */
function junctionsOf({ road, part }: Snap, way: "leaving" | "arriving"): Start[] {
  const behind = { junction: road.from, ...costOf(road, part) };
  const ahead = { junction: road.to, ...costOf(road, 1 - part) };
  const [withFlow, against] = way === "leaving" ? [ahead, behind] : [behind, ahead];
  return road.oneWay && against.meters > 0 ? [withFlow] : [withFlow, against];
}

function alongOneRoad(origin: Snap, end: Snap): Cost[] {
  const allowed = origin.road === end.road && (!end.road.oneWay || end.part >= origin.part);
  return allowed ? [costOf(end.road, Math.abs(end.part - origin.part))] : [];
}
