import FlatQueue from "flatqueue";
import type { Road } from "../map-index";

export type Cost = { seconds: number; meters: number };
export type Start = Cost & { junction: number };

export type Graph = ReturnType<typeof createGraph>;

/** Each junction's exits lie together in flat arrays, from `firstExit[junction]` on. */
export function createGraph(roads: Pick<Road, "from" | "to" | "oneWay" | keyof Cost>[]) {
  const exits = roads
    .flatMap(({ from, to, oneWay, seconds, meters }) => [
      { from, to, seconds, meters },
      ...(oneWay ? [] : [{ from: to, to: from, seconds, meters }]),
    ])
    .sort((a, b) => a.from - b.from);
  const size = roads.reduce((most, { from, to }) => Math.max(most, from + 1, to + 1), 0);
  const firstExit = new Uint32Array(size + 1);
  for (const { from } of exits) firstExit[from + 1]!++;
  for (let junction = 0; junction < size; junction++)
    firstExit[junction + 1]! += firstExit[junction]!;

  return {
    size,
    firstExit,
    exitTo: Uint32Array.from(exits, ({ to }) => to),
    exitSeconds: Float32Array.from(exits, ({ seconds }) => seconds),
    exitMeters: Float32Array.from(exits, ({ meters }) => meters),
  };
}

/** Dijkstra's search. It stops once every target is reached; with none, it covers all that it can. */
export function quickestRoutes(graph: Graph, starts: Start[], targets: number[] = []) {
  const { size, firstExit, exitTo, exitSeconds, exitMeters } = graph;
  const seconds = new Float64Array(size).fill(Infinity);
  const meters = new Float32Array(size);
  const isTarget = new Uint8Array(size);
  const queue = new FlatQueue<number>();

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
