import { z } from "zod";
import { paragraphs, problem, timestamp } from "./fields";

export const PROBLEM_KINDS = ["closed", "wrong_hours", "wrong_materials", "other"] as const;

export const problemInputSchema = z
  .object({
    kind: z.enum(PROBLEM_KINDS, problem("choice_required")),
    text: paragraphs(1000).default(""),
  })
  .refine(({ kind, text }) => kind !== "other" || text !== "", {
    ...problem("required"),
    path: ["text"],
  });

export const problemReportSchema = z
  .object({
    id: z.string(),
    point_id: z.string(),
    kind: z.enum(PROBLEM_KINDS),
    text: z.string(),
    resolved: z.boolean(),
    created_at: timestamp,
  })
  .meta({ id: "ProblemReport" });

export type ProblemInput = z.infer<typeof problemInputSchema>;
export type ProblemReport = z.infer<typeof problemReportSchema>;
