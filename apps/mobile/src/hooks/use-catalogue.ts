import { pointSchema, type CategoryContent, type Point } from "@ondeixo/contract";
import { CATEGORIES } from "@ondeixo/guide";
import {
  FORTALEZA_CENTRE,
  MINUTE_MS,
  blurPosition,
  isInsideCityOutline,
  type Position,
} from "@ondeixo/rules";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { useServices } from "../contexts/services-context";
import type { Api } from "../lib/api/client";
import { POINT_KEY, catalogueKeys, categoriesSchema, pointsSchema } from "../lib/saved-catalogue";

export function useCategoriesQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: catalogueKeys.categories,
    queryFn: () => api.get("/categories", categoriesSchema),
    staleTime: MINUTE_MS,
  });
}

/** The server's categories, or the ones that shipped with the app until those arrive. */
export function useCategories(): CategoryContent[] {
  return useCategoriesQuery().data ?? CATEGORIES;
}

export function useCategory(id: string): CategoryContent | undefined {
  return useCategories().find((category) => category.id === id);
}

const fortalezaQuery = (api: Api) =>
  queryOptions({
    queryKey: catalogueKeys.fortaleza,
    queryFn: () => api.get("/points", pointsSchema, { area: "fortaleza" }),
  });

/** Keeps all of Fortaleza on the device, so that any category opens at once, even with no signal. */
export function useFortalezaSync(): void {
  useQuery({ ...fortalezaQuery(useServices().api), notifyOnChangeProps: [] });
}

export function usePoints(
  { id, nationwide }: CategoryContent,
  origin: Position = FORTALEZA_CENTRE,
) {
  const { api, queryClient } = useServices();
  const { lat, lon } = blurPosition(origin);
  const nationwideQuery = queryOptions({
    queryKey: catalogueKeys.nationwide(id),
    queryFn: () => api.get("/points", pointsSchema, { category: id, lat, lon }),
    initialData: () =>
      isInsideCityOutline(origin)
        ? queryClient.getQueryData(fortalezaQuery(api).queryKey)
        : undefined,
  });
  const query = useQuery({
    ...(nationwide ? nationwideQuery : fortalezaQuery(api)),
    // Refreshes each time that the screen comes into view.
    enabled: useIsFocused(),
    select: useCallback(
      (points: Point[]) => points.filter((p) => p.category_ids.includes(id)),
      [id],
    ),
  });

  // The list is saved by category alone, but which points are the nearest depends on the origin.
  const { refetch } = query;
  const fetchedAround = useRef(`${lat},${lon}`);
  useEffect(() => {
    if (!nationwide || fetchedAround.current === `${lat},${lon}`) return;
    fetchedAround.current = `${lat},${lon}`;
    void queryClient
      .cancelQueries({ queryKey: catalogueKeys.nationwide(id) })
      .then(() => refetch());
  }, [id, lat, lon, nationwide, queryClient, refetch]);

  return query;
}

export function usePoint(id: string) {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: [POINT_KEY, id],
    queryFn: () => api.get(`/points/${encodeURIComponent(id)}`, pointSchema),
    gcTime: 0,
    initialData: () =>
      queryClient
        .getQueriesData<Point[]>({ queryKey: catalogueKeys.pointLists })
        .flatMap(([, points]) => points ?? [])
        .find((point) => point.id === id),
  });
}
