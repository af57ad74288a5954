import { z } from "zod";

export const GROUPS = ["recyclable", "donation", "hazardous", "other"] as const;
export type Group = (typeof GROUPS)[number];

export const categoryIdSchema = z.string().regex(/^[a-z][a-z0-9_-]{1,39}$/);

export const categorySchema = z
  .object({
    id: categoryIdSchema,
    name_pt: z.string(),
    name_en: z.string(),
    group: z.enum(GROUPS),
    icon: z.string().describe("A Lucide icon's name"),
    tip_pt: z.string(),
    tip_en: z.string(),
    guidance_md: z.string().describe("Markdown, in Portuguese"),
    guidance_md_en: z.string(),
    nationwide: z.boolean(),
    sort: z.int(),
    point_count: z.int().describe("Approved points that take it"),
  })
  .meta({ id: "Category" });

export type Category = z.infer<typeof categorySchema>;
export type CategoryContent = Omit<Category, "point_count">;
