import { z } from "zod";

export const PAGE_SIZE = 20;

export const cursor = z.int().describe("Pass the last one as `after` to get the next page");

export const pageQuerySchema = z.object({
  after: z.coerce.number().int().min(0).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
