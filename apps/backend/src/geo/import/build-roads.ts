import { round, sortBy } from "es-toolkit";
import { walkLine } from "../geometry";
import type { Road } from "../map-index";
import { createGraph, quickestRoutes, type Graph } from "../router/graph";
import { ROAD_SPEEDS, secondsFor } from "../router/speeds";
import type { Tags } from "./pbf";
import type { Way } from "./read-osm";

export function buildRoads(ways: Way[]): Road[] {
  const drivable = ways.filter(({ tags }) => speedOn(tags) > 0);
  const junctions = numberJunctions(sortBy(drivable, [cellOf]));
  return largestNetwork(drivable.flatMap((way) => splitAtJunctions(way, junctions)));
}

/** Junctions that are close on the ground get close numbers, which keeps a search in the CPU's cache. */
function cellOf({ line: [[lat, lon] = [0, 0]] }: Way): number {
  return Math.round(lat * 100) + lon;
}

function speedOn(tags: Tags): number {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  if (access === "no" || access === "private" || tags.area === "yes") return 0;
  return ROAD_SPEEDS[tags.highway?.replace(/_link$/, "") ?? ""] ?? 0;
}

function isOneWay({ oneway, junction, highway }: Tags): boolean {
  if (oneway) return ["yes", "true", "1", "-1"].includes(oneway.toLowerCase());
  return junction === "roundabout" || junction === "circular" || highway === "motorway";
}

function numberJunctions(ways: Way[]): Map<number, number> {
  const [seen, junctions] = [new Set<number>(), new Map<number, number>()];
  for (const { nodeIds } of ways) {
    nodeIds.forEach((id, index) => {
      const isJunction = seen.has(id) || index === 0 || index === nodeIds.length - 1;
      if (isJunction && !junctions.has(id)) junctions.set(id, junctions.size);
      seen.add(id);
    });
  }
  return junctions;
}

function splitAtJunctions(way: Way, junctions: Map<number, number>): Road[] {
  const drawnBackwards = way.tags.oneway === "-1";
  const [nodeIds, corners] = drawnBackwards
    ? [way.nodeIds.toReversed(), way.line.toReversed()]
    : [way.nodeIds, way.line];
  const stops = nodeIds.flatMap((id, index) => {
    const junction = junctions.get(id);
    return junction === undefined ? [] : { junction, index };
  });

  return stops.slice(1).map((to, previous) => {
    const from = stops[previous]!;
    const line = corners.slice(from.index, to.index + 1);
    const meters = round(walkLine(line).at(-1)?.along ?? 0, 1);
    const seconds = round(secondsFor(meters, speedOn(way.tags)), 2);
    return {
      from: from.junction,
      to: to.junction,
      oneWay: isOneWay(way.tags),
      meters,
      seconds,
      line,
    };
  });
}

/** The largest set of roads in which a car can get from any junction to any other. */
function largestNetwork(roads: Road[]): Road[] {
  const forward = createGraph(roads);
  const backward = createGraph(roads.map((road) => ({ ...road, from: road.to, to: road.from })));
  const reach = (graph: Graph, junction: number) =>
    quickestRoutes(graph, [{ junction, seconds: 0, meters: 0 }]).seconds;
  const untried = new Set(roads.flatMap(({ from, to }) => [from, to]));
  let largest = new Set<number>();

  for (const seed of untried) {
    if (untried.size <= largest.size) break;
    const [out, back] = [reach(forward, seed), reach(backward, seed)];
    const network = [...untried].filter((junction) => out[junction]! + back[junction]! < Infinity);
    for (const junction of network) untried.delete(junction);
    if (network.length > largest.size) largest = new Set(network);
  }
  return roads.filter(({ from, to }) => largest.has(from) && largest.has(to));
}
