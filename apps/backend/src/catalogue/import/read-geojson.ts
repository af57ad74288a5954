import { z } from "zod";
import { parseJson } from "../../files/read-json";
import type { Table } from "../../files/table";
import { UsageError } from "../../program";
import { fieldOf } from "./columns";

const collectionSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.unknown().optional(),
      properties: z.record(z.string(), z.unknown()).nullish(),
    }),
  ),
});

const coordinates = z.array(z.number()).min(2);
const positionSchema = z.union([
  z.object({ type: z.literal("Point"), coordinates }).transform((point) => point.coordinates),
  z
    .object({ type: z.literal("MultiPoint"), coordinates: z.tuple([coordinates]) })
    .transform((points) => points.coordinates[0]),
]);

export function readGeoJson(text: string): Table {
  const features = collectionSchema.safeParse(parseJson(text)).data?.features;
  if (!features) throw new UsageError("The file is JSON, but not a GeoJSON FeatureCollection.");

  const names = [...new Set(features.flatMap(({ properties }) => Object.keys(properties ?? {})))];
  // The geometry is the position. Properties such as x and y are often in another projection.
  const kept = names.filter((name) => fieldOf(name) !== "lat" && fieldOf(name) !== "lon");

  const rows = features.map(({ geometry, properties }, index) => {
    const [lon, lat] = positionSchema.safeParse(geometry).data ?? [];
    return {
      at: `feature ${index + 1}`,
      cells: [lat, lon, ...kept.map((name) => properties?.[name])].map(toCell),
    };
  });
  return { headers: ["lat", "lon", ...kept], rows };
}

function toCell(value: unknown): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(toCell).join("|");
  return typeof value === "object" ? JSON.stringify(value) : String(value).trim();
}
