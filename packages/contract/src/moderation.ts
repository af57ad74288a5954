import { z } from "zod";
import { requiredText } from "./fields";
import { cursor } from "./paging";
import { ownPointSchema, pointSchema, versionSchema } from "./point";
import { problemReportSchema } from "./problem-report";

export const pendingPointSchema = ownPointSchema
  .extend({ owner_name: z.string().nullable(), duplicates: z.array(pointSchema), cursor })
  .meta({ id: "PendingPoint" });

export const openProblemSchema = problemReportSchema
  .extend({ point: ownPointSchema, cursor })
  .meta({ id: "OpenProblem" });

export const queueCountsSchema = z.object({ points: z.int(), reports: z.int() });

export const rejectionSchema = versionSchema.extend({ reason: requiredText(500) });

export type PendingPoint = z.infer<typeof pendingPointSchema>;
export type OpenProblem = z.infer<typeof openProblemSchema>;
