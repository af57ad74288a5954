import { z } from "zod";
import { paragraphs, requiredText, text } from "./fields";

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

export const categoryContentSchema = categorySchema.omit({ point_count: true });

export const categoryEditSchema = z.object({
  name_pt: requiredText(40),
  name_en: requiredText(40),
  group: z.enum(GROUPS),
  icon: requiredText(40).default("recycle"),
  tip_pt: text(100).default(""),
  tip_en: text(100).default(""),
  guidance_md: paragraphs(20_000).default(""),
  guidance_md_en: paragraphs(20_000).default(""),
});

export const newCategorySchema = categoryEditSchema.extend({ id: categoryIdSchema });
export const categoryParamSchema = z.object({ id: categoryIdSchema });
export const categoryOrderSchema = z.object({ ids: z.array(categoryIdSchema).max(500) });

export type CategoryEdit = z.infer<typeof categoryEditSchema>;
export type Category = z.infer<typeof categorySchema>;
export type CategoryContent = z.infer<typeof categoryContentSchema>;
