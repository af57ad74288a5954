import FlatQueue from "flatqueue";
import type { Road } from "../map-index";

export type Cost = { seconds: number; meters: number };
export type Start = Cost & { junction: number };

export type Graph = ReturnType<typeof createGraph>;

/** Each junction's exits lie together in flat arrays, from `firstExit[junction]` on. */
export function createGraph(roads: Pick<Road, "from" | "to" | "oneWay" | keyof Cost>[]) {
  const size = roads.reduce((most, { from, to }) => Math.max(most, from + 1, to + 1), 0);
  function forEachExit(visit: (from: number, to: number, cost: Cost) => void) {
    for (const road of roads) {
      visit(road.from, road.to, road);
      if (!road.oneWay) visit(road.to, road.from, road);
    }
  }

  // Each entry first marks the end of its junction's exits, and moves down as they are filled in.
  const firstExit = new Int32Array(size + 1);
  forEachExit((from) => firstExit[from]!++);
  for (let junction = 0; junction < size; junction++)
    firstExit[junction + 1]! += firstExit[junction]!;

  const count = firstExit[size]!;
  const [exitTo, exitSeconds, exitMeters] = [
    new Int32Array(count),
    new Float32Array(count),
    new Float32Array(count),
  ];
  forEachExit((from, to, { seconds, meters }) => {
    const exit = --firstExit[from]!;
    exitTo[exit] = to;
    exitSeconds[exit] = seconds;
    exitMeters[exit] = meters;
  });
  return {
    size,
    firstExit,
    exitTo,
    exitSeconds,
    exitMeters,
    queue: new FlatQueue(count + 2, Float64Array, Int32Array),
  };
}

/** Dijkstra's search. It stops once every target is reached; with none, it covers all that it can. */
export function quickestRoutes(graph: Graph, starts: Start[], targets: number[] = []) {
  const { size, firstExit, exitTo, exitSeconds, exitMeters, queue } = graph;
  const seconds = new Float64Array(size).fill(Infinity);
  const meters = new Float32Array(size);
  const isTarget = new Uint8Array(size);
  queue.clear();

  for (const junction of targets) isTarget[junction] = 1;
  let targetsLeft = new Set(targets).size;
  for (const start of starts.toSorted((a, b) => b.seconds - a.seconds)) {
    seconds[start.junction] = start.seconds;
    meters[start.junction] = start.meters;
    queue.push(start.junction, start.seconds);
  }

  while (queue.length > 0) {
    const elapsed = queue.peekValue()!;
    const junction = queue.pop()!;
    if (elapsed > seconds[junction]!) continue;
    if (isTarget[junction] && --targetsLeft === 0) break;
    isTarget[junction] = 0;

    for (let exit = firstExit[junction]!; exit < firstExit[junction + 1]!; exit++) {
      const next = exitTo[exit]!;
      const arrival = elapsed + exitSeconds[exit]!;
      if (arrival >= seconds[next]!) continue;
      seconds[next] = arrival;
      meters[next] = meters[junction]! + exitMeters[exit]!;
      queue.push(next, arrival);
    }
  }
  return { seconds, meters };
}
