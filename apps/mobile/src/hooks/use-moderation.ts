import {
  openProblemSchema,
  ownPointSchema,
  pendingPointSchema,
  problemReportSchema,
  queueCountsSchema,
  type Point,
} from "@ondeixo/contract";
import type { Api } from "../lib/api/client";
import { usePrivatePages, usePrivateQuery } from "./use-private-query";

export const useQueueCounts = () => usePrivateQuery("/moderation/counts", queueCountsSchema).data;
export const usePendingPoints = () => usePrivatePages("/moderation/points", pendingPointSchema);
export const useOpenProblems = () => usePrivatePages("/moderation/reports", openProblemSchema);

export function judgePoint(
  api: Api,
  { id, version }: Point,
  verdict: "approve" | "reject" | "confirm",
  reason?: string,
) {
  return api.post(`/moderation/${id}/${verdict}`, ownPointSchema, { version, reason });
}

export function resolveProblem(api: Api, id: string) {
  return api.post(`/moderation/reports/${encodeURIComponent(id)}/resolve`, problemReportSchema);
}
