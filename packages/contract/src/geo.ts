import { z } from "zod";
import { latitude, longitude, positionQuerySchema, problem, text } from "./fields";

export const MOST_DESTINATIONS = 100;

export const placeSchema = z
  .object({
    label: z.string(),
    lat: latitude,
    lon: longitude,
    city: z.string(),
    state: z.string(),
    address: z.string().nullable().describe("The street and number alone"),
    neighbourhood: z.string().nullable(),
    precision: z
      .enum(["address", "corner", "interpolated", "street", "postcode", "neighbourhood", "city"])
      .describe("`address` is a known door; `interpolated` is placed from other numbers"),
  })
  .meta({ id: "Place" });

export const etaSchema = z
  .object({ seconds: z.int(), meters: z.int(), method: z.enum(["road", "estimate"]) })
  .meta({ id: "Eta" });

export const geocodeQuerySchema = z.object({ q: text(300) });

function splitPosition(pair: string) {
  const [lat, ...lon] = pair.split(",").map((part) => part.trim());
  return { lat: lat ?? "", lon: lon.join() };
}

export const etaQuerySchema = z.object({
  from: z.string().transform(splitPosition).pipe(positionQuerySchema).describe("lat,lon"),
  to: z
    .string()
    .transform((pairs) => pairs.split(";").map(splitPosition))
    .pipe(z.array(positionQuerySchema).max(MOST_DESTINATIONS, problem("too_long")))
    .describe("lat,lon;lat,lon…"),
});

export type Place = z.infer<typeof placeSchema>;
export type Eta = z.infer<typeof etaSchema>;
