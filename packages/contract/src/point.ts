import { z } from "zod";
import { categoryIdSchema } from "./category";
import {
  latitude,
  longitude,
  optionalPhone,
  optionalText,
  positionQuerySchema,
  problem,
  requiredText,
  text,
  timestamp,
} from "./fields";
import { hoursEntrySchema, weeklyHoursSchema } from "./hours";

export const NATIONWIDE_LIST_LIMIT = 1000;
const POINT_LIMITS = { name: 80, address: 200, note: 280, categories: 23 };

/** What a person or an imported file says about a point. */
export const pointInputSchema = z
  .object({
    name: text(POINT_LIMITS.name, "name_length").min(3, problem("name_length")),
    address: requiredText(POINT_LIMITS.address),
    neighbourhood: optionalText(80),
    lat: latitude,
    lon: longitude,
    category_ids: z
      .array(categoryIdSchema, problem("categories_required"))
      .min(1)
      .max(POINT_LIMITS.categories, problem("too_long"))
      .overwrite((ids) => [...new Set(ids)]),
    hours: weeklyHoursSchema.default([]),
    phone: optionalPhone,
    note: optionalText(POINT_LIMITS.note),
  })
  .meta({ id: "PointInput" });

export const COORD_PRECISIONS = ["published", "estimated", "approximate"] as const;

/** Who vouches for a point, and since when. */
const provenanceSchema = z.object({
  source_name: z.string().nullable(),
  source_url: z.string().nullable().describe("One or more addresses, separated by a space"),
  source_date: z.string().nullable().describe("YYYY or YYYY-MM-DD"),
  coord_precision: z.enum(COORD_PRECISIONS).nullable(),
});

export const pointSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    neighbourhood: z.string().nullable(),
    city: z.string(),
    state: z.string(),
    lat: latitude,
    lon: longitude,
    category_ids: z.array(z.string()),
    hours: z.array(hoursEntrySchema),
    phone: z.string().nullable(),
    note: z.string().nullable(),
    status: z.enum(["pending", "approved", "rejected"]),
    ...provenanceSchema.shape,
    version: z.int(),
    created_at: timestamp,
    updated_at: timestamp,
  })
  .meta({ id: "Point" });

/** A point as its owner or a moderator sees it. */
export const ownPointSchema = pointSchema
  .extend({ owner_uid: z.string().nullable(), reject_reason: z.string().nullable() })
  .meta({ id: "OwnPoint" });

export const versionSchema = z.object({
  version: z.int32(problem("required")).describe("The version that was read"),
});

export const pointEditSchema = pointInputSchema.extend(versionSchema.shape);

export const duplicatesQuerySchema = positionQuerySchema.extend({
  categories: z
    .string()
    .transform((ids) => ids.split(","))
    .describe("Ids, separated by commas"),
});

const orBlank = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => value || undefined, schema.optional());

export const pointsQuerySchema = z
  .object({
    category: orBlank(categoryIdSchema),
    area: orBlank(z.enum(["brazil", "fortaleza"])),
    lat: orBlank(positionQuerySchema.shape.lat),
    lon: orBlank(positionQuerySchema.shape.lon),
  })
  .partial()
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    ...problem("position_required"),
    path: ["lat"],
  });

export type PointInput = z.infer<typeof pointInputSchema>;
export type Provenance = z.infer<typeof provenanceSchema>;
export type Point = z.infer<typeof pointSchema>;
export type PointsQuery = z.infer<typeof pointsQuerySchema>;
export type OwnPoint = z.infer<typeof ownPointSchema>;
export type PointEdit = z.infer<typeof pointEditSchema>;
