import { fold, type Ring } from "@ondeixo/rules";
import { z } from "zod";
import { parseJson } from "../../files/read-json";
import { readText } from "../../files/read-text";
import { UsageError } from "../../program";
import { toPosition } from "../geometry";
import type { MapIndex } from "../map-index";
import { isInRegion } from "./region";

const MAX_MEGABYTES = 50;
const NAME_KEYS = ["name", "nome", "bairro", "nm bairro"];

const ring = z
  .array(z.tuple([z.number(), z.number()], z.number()))
  .transform((corners): Ring => corners.map(([lon, lat]) => [lat, lon]));

const collectionSchema = z.object({
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()),
      geometry: z.object({
        coordinates: z.union([
          z.array(ring),
          z.array(z.array(ring)).transform((polygons) => polygons.flat()),
        ]),
      }),
    }),
  ),
});

export async function readBairros(path: string): Promise<MapIndex["bairros"]> {
  const features =
    collectionSchema.safeParse(parseJson(await readText(path, MAX_MEGABYTES))).data?.features ?? [];
  const bairros = features.flatMap(({ properties, geometry: { coordinates: rings } }) => {
    const name = Object.entries(properties).find(([key]) => NAME_KEYS.includes(fold(key)))?.[1];
    return typeof name === "string" && rings.flat().map(toPosition).some(isInRegion)
      ? { name, rings }
      : [];
  });
  if (bairros.length === 0) {
    throw new UsageError(
      `${path} is not a GeoJSON of Fortaleza's bairros: polygons in degrees, each with a name.`,
    );
  }
  return bairros;
}
