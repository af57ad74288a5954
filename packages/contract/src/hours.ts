import { hoursOverlap, sortHours } from "@ondeixo/rules";
import { z } from "zod";
import { problem } from "./fields";

const MOST_ENTRIES = 42;

const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, problem("time_invalid"));

export const hoursEntrySchema = z
  .object({ weekday: z.int().min(0).max(6).describe("0 is Sunday"), opens: time, closes: time })
  .meta({ id: "HoursEntry" });

export const weeklyHoursSchema = z
  .array(hoursEntrySchema)
  .max(MOST_ENTRIES, problem("too_long"))
  .refine((hours) => hours.every((h) => h.closes > h.opens), problem("closes_before_opens"))
  .refine((hours) => !hoursOverlap(hours), problem("hours_overlap"))
  .overwrite(sortHours);
