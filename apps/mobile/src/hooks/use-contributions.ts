import { ownPointSchema, pointSchema } from "@ondeixo/contract";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/services-context";
import type { Site } from "../lib/site";
import { usePrivateQuery } from "./use-private-query";

const ownPointsSchema = ownPointSchema.array();

export const useOwnPoints = () => usePrivateQuery("/me/points", ownPointsSchema);

export const useEditablePoint = (id: string) =>
  usePrivateQuery(`/me/points/${encodeURIComponent(id)}`, ownPointSchema);

export function useDuplicates({ lat, lon }: Site, categoryIds: string[]) {
  const { api } = useServices();
  const params = { lat, lon, categories: categoryIds.join() };
  const { data = [] } = useQuery({
    queryKey: ["duplicates", params],
    queryFn: () => api.get("/duplicates", pointSchema.array(), params),
    enabled: lat !== undefined && categoryIds.length > 0,
  });
  return data;
}
