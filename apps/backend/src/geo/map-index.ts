import type { Ring } from "@ondeixo/rules";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { UsageError } from "../program";

/** An open line, where a ring is closed. */
export type Line = Ring;

export type Door = [number: number, lat: number, lon: number];

/** One street in one part of town. The first name is shown; the others are how sources spell it. */
export type Street = {
  names: string[];
  lines: Line[];
  doors: Door[];
};

/** A stretch between two junctions. A one-way road is driven from `from` to `to`. */
export type Road = {
  from: number;
  to: number;
  oneWay: boolean;
  meters: number;
  seconds: number;
  line: Line;
};

type Postcode = { cep: string; lat: number; lon: number; street: string | null };

export type MapIndex = {
  /** Empty when no file gave the whole boundary. */
  boundary: Ring[];
  bairros: { name: string; rings: Ring[] }[];
  streets: Street[];
  postcodes: Postcode[];
  roads: Road[];
};

const FORMAT = 1;
const FILE = "index.json";

export async function readMapIndex(folder: string): Promise<MapIndex | undefined> {
  const path = join(folder, FILE);
  if (!existsSync(path)) return undefined;
  const stored = await readFile(path, "utf8")
    .then(JSON.parse)
    .catch(() => undefined);
  if (stored?.format !== FORMAT)
    throw new UsageError(`${path} cannot be read. Run import-map again, or delete it.`);
  return stored;
}

/** Written aside and then renamed, so that the old index stays until the new one is whole. */
export async function writeMapIndex(folder: string, index: MapIndex): Promise<void> {
  const draft = join(folder, `${FILE}.${process.pid}`);
  await mkdir(folder, { recursive: true });
  await writeFile(draft, JSON.stringify({ format: FORMAT, ...index }), { flush: true });
  await rename(draft, join(folder, FILE));
}
