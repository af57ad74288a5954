import type { Ring } from "@ondeixo/rules";
import { round } from "es-toolkit";
import { UsageError } from "../../program";
import { meanOf, toPosition } from "../geometry";
import type { Line } from "../map-index";
import type { Address } from "./parse-addresses";
import { streamPbf, type OsmElement, type Tags } from "./pbf";
import { isInRegion } from "./region";

export type Way = { nodeIds: number[]; line: Line; tags: Tags };
type Osm = { ways: Way[]; addresses: Address[]; boundary: Ring[] };

/** Keeps only the region as it reads, so that a whole state's extract fits in memory. */
export async function readOsm(path: string, onProgress: (part: number) => void): Promise<Osm> {
  const nodes = new Map<number, Line[number]>();
  const wayNodes = new Map<number, number[]>();
  const osm: Osm = { ways: [], addresses: [], boundary: [] };
  const lineOf = (ids: number[]) => ids.map((id) => nodes.get(id)!);

  function addAddress(tags: Tags, line: Line) {
    const { "addr:street": street, "addr:housenumber": number, "addr:postcode": cep } = tags;
    if (street && number)
      osm.addresses.push({ street, number, cep, ...meanOf(line.map(toPosition)) });
  }

  function add(element: OsmElement) {
    const { tags = {} } = element;
    if (element.type === "node" && isInRegion(element)) {
      nodes.set(element.id, [round(element.lat, 6), round(element.lon, 6)]);
      addAddress(tags, lineOf([element.id]));
    } else if (element.type === "way") {
      for (const nodeIds of runsWhere(element.refs, (id) => nodes.has(id))) {
        wayNodes.set(element.id, nodeIds);
        if (tags.highway) osm.ways.push({ nodeIds, line: lineOf(nodeIds), tags });
        else addAddress(tags, lineOf(nodeIds));
      }
    } else if (
      element.type === "relation" &&
      tags.admin_level === "8" &&
      tags.name === "Fortaleza"
    ) {
      const members = element.members.filter(({ type }) => type === "way");
      osm.boundary = joinRings(members.map(({ ref }) => wayNodes.get(ref) ?? [])).map(lineOf);
    }
  }

  await streamPbf(path, add, onProgress);
  if (osm.ways.length === 0) throw new UsageError(`${path} has no streets in or around Fortaleza.`);
  return osm;
}

/** A way that leaves the region and comes back is cut, not joined across the gap. */
function runsWhere(ids: number[], isKept: (id: number) => boolean): number[][] {
  const runs: number[][] = [[]];
  for (const id of ids) {
    if (isKept(id)) runs.at(-1)?.push(id);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/** Joins ways end to end, and keeps the chains that close. */
function joinRings(ways: number[][]): number[][] {
  const left = ways.filter((way) => way.length > 0);
  const rings: number[][] = [];
  for (let chain = left.pop(); chain; chain = left.pop()) {
    while (chain[0] !== chain.at(-1)) {
      const end: number | undefined = chain.at(-1);
      const at = left.findIndex((way) => way[0] === end || way.at(-1) === end);
      if (at < 0) break;
      const [next = []] = left.splice(at, 1);
      chain = chain.concat(next[0] === end ? next : next.toReversed());
    }
    if (chain[0] === chain.at(-1)) rings.push(chain);
  }
  return rings;
}
