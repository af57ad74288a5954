import { z } from "zod";

export const healthSchema = z
  .object({ status: z.literal("ok"), map: z.enum(["basic", "full"]) })
  .meta({ id: "Health" });

export type MapLevel = z.infer<typeof healthSchema>["map"];
