import { z } from "zod";
import { latitude, longitude, optionalText, requiredText, timestamp } from "./fields";
import { cursor } from "./paging";
import { pointInputSchema } from "./point";

export const COLLECTOR_STATUSES = ["available", "partial", "full"] as const;
export type CollectorStatus = (typeof COLLECTOR_STATUSES)[number];

const status = z.enum(COLLECTOR_STATUSES);

export const collectorInputSchema = pointInputSchema
  .pick({ lat: true, lon: true, category_ids: true })
  .extend({ label: requiredText(80), address: optionalText(200) });

export const collectorSchema = z
  .object({
    id: z.string(),
    company_id: z.string(),
    label: z.string(),
    address: z.string().nullable(),
    lat: latitude,
    lon: longitude,
    category_ids: z.array(z.string()),
    status,
    status_updated_at: timestamp,
  })
  .meta({ id: "Collector" });

export const statusChangeSchema = z.object({ status });

export const statusEventSchema = z
  .object({
    id: z.string(),
    collector_id: z.string(),
    from_status: status,
    to_status: status,
    by_uid: z.string().nullable(),
    by_name: z.string().nullable().describe("Null once the account is deleted"),
    at: timestamp,
    cursor,
  })
  .meta({ id: "StatusEvent" });

export type CollectorInput = z.infer<typeof collectorInputSchema>;
export type Collector = z.infer<typeof collectorSchema>;
export type StatusEvent = z.infer<typeof statusEventSchema>;
