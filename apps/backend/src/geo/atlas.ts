import type { MapLevel } from "@ondeixo/contract";
import { isInsideCityOutline } from "@ondeixo/rules";
import { createMunicipalityFinder, type MunicipalityFinder } from "./municipality";
import { loadTowns } from "./towns";

/** What the server knows about places. */
export type Atlas = { level: MapLevel; municipalityAt: MunicipalityFinder };

export async function loadAtlas(): Promise<Atlas> {
  return {
    level: "basic",
    municipalityAt: createMunicipalityFinder(await loadTowns(), isInsideCityOutline),
  };
}
