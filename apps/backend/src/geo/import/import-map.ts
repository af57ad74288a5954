import { BAIRROS, fold, type Ring } from "@ondeixo/rules";
import { partition } from "es-toolkit";
import { basename } from "node:path";
import { UsageError } from "../../program";
import { areaContains } from "../geometry";
import type { MapIndex } from "../map-index";
import { buildRoads } from "./build-roads";
import { buildStreets } from "./build-streets";
import type { Address } from "./parse-addresses";
import { readAddresses } from "./read-addresses";
import { readBairros } from "./read-bairros";
import { readOsm } from "./read-osm";

type Tell = (progress: string) => void;

export async function buildMapIndex(paths: string[], tell: Tell = () => {}): Promise<MapIndex> {
  const { pbf, csvs, geoJsons } = sortFiles(paths);
  // The small files go first, so that a mistake in one shows before the long read.
  const areas = (await Promise.all(geoJsons.map(readBairros))).flat();
  const [city, bairros] = partition(areas, ({ name }) => fold(name) === "fortaleza");
  const addresses = await readAddressFiles(csvs, tell);
  const osm = await readOsm(
    pbf,
    everyTenth((percent) => tell(`${basename(pbf)}: ${percent}%`)),
  );

  tell("Joining roads");
  const roads = buildRoads(osm.ways);
  tell("Placing house numbers");
  const { streets, postcodes } = buildStreets(osm.ways, [...addresses, ...osm.addresses]);
  const boundary =
    [...[city, bairros].map((parts) => parts.flatMap(({ rings }) => rings)), osm.boundary].find(
      coversCity,
    ) ?? [];
  return { boundary, bairros, streets, postcodes, roads };
}

function sortFiles(paths: string[]) {
  const [pbfs, csvs, geoJsons] = [/\.pbf$/i, /\.(csv|tsv|txt)$/i, /json$/i].map((ending) =>
    paths.filter((path) => ending.test(path)),
  ) as [string[], string[], string[]];
  const unknown = paths.find((path) => ![...pbfs, ...csvs, ...geoJsons].includes(path));
  if (unknown) throw new UsageError(`${unknown} is not an .osm.pbf, a .csv or a .geojson file.`);
  const [pbf, another] = pbfs;
  if (!pbf || another)
    throw new UsageError("Give exactly one .osm.pbf file. Two would draw every street twice.");
  return { pbf, csvs, geoJsons };
}

async function readAddressFiles(paths: string[], tell: Tell): Promise<Address[]> {
  const files = [];
  for (const path of paths) {
    const { addresses, skipped } = await readAddresses(path);
    tell(
      `${basename(path)}: ${addresses.length} addresses; ${skipped} rows with no number or position in the region`,
    );
    files.push(addresses);
  }
  return files.flat();
}

function everyTenth(tell: (percent: number) => void) {
  let told = 0;
  return (part: number) => {
    const percent = Math.floor(part * 10) * 10;
    if (percent > told) tell((told = percent));
  };
}

const coversCity = (rings: Ring[]) => BAIRROS.every((centre) => areaContains(rings, centre));
