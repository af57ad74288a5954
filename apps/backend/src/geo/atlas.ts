import type { MapLevel } from "@ondeixo/contract";
import { readFile } from "node:fs/promises";
import { CATALOGUE_FILE } from "../paths";
import { createCityTest } from "./boundary";
import { createGeocoder, type Geocoder } from "./geocoder/geocoder";
import { buildStreets } from "./import/build-streets";
import { parseAddresses } from "./import/parse-addresses";
import { readMapIndex, type MapIndex } from "./map-index";
import { createMunicipalityFinder, type MunicipalityFinder } from "./municipality";
import { createRoadRouter, type Router } from "./router/router";
import { loadTowns } from "./towns";

/** What the server knows about places. */
export type Atlas = {
  level: MapLevel;
  municipalityAt: MunicipalityFinder;
  geocoder: Geocoder;
  route: Router;
};

/** Full when the folder holds an imported map, and otherwise basic. */
export async function loadAtlas(mapFolder?: string): Promise<Atlas> {
  const full = mapFolder ? await readMapIndex(mapFolder) : undefined;
  const index = full ?? (await basicIndex());
  const places = await loadTowns();
  const municipalityAt = createMunicipalityFinder(places, createCityTest(index.boundary));

  return {
    level: full ? "full" : "basic",
    municipalityAt,
    geocoder: createGeocoder(index, places.towns, municipalityAt),
    route: createRoadRouter(index.roads),
  };
}

/** The only streets are those of the catalogue's own addresses. */
async function basicIndex(): Promise<MapIndex> {
  // Our own file is UTF-8, and the importer's encoding detector would cost a server 50 MB.
  const { addresses } = parseAddresses(await readFile(CATALOGUE_FILE, "utf8"), CATALOGUE_FILE);
  return { boundary: [], bairros: [], roads: [], ...buildStreets([], addresses) };
}
