import { PAGE_SIZE } from "@ondeixo/contract";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { z } from "zod";
import { useServices } from "../contexts/services-context";
import { privateKeys } from "../lib/private-data";
import { useUser } from "./use-account";

export const usePrivateKey = (path: string) => privateKeys.of(useUser(), path);

export function useRefreshPrivate() {
  const { queryClient } = useServices();
  return () => queryClient.invalidateQueries({ queryKey: privateKeys.all });
}

/** Only a screen in view asks, so it refreshes each time that the person returns to it. */
function usePrivateOptions(path: string) {
  const signedIn = useUser() !== undefined;
  return { queryKey: usePrivateKey(path), enabled: useIsFocused() && signedIn };
}

export function usePrivateQuery<T>(
  path: string,
  schema: z.ZodType<T>,
  options?: { initialData?: T; refetchInterval?: number },
) {
  const { api } = useServices();
  return useQuery({
    ...usePrivateOptions(path),
    queryFn: () => api.get(path, schema),
    ...options,
  });
}

export type Pages<T extends { cursor: number }> = ReturnType<typeof usePrivatePages<T>>;

export function usePrivatePages<T extends { cursor: number }>(path: string, item: z.ZodType<T>) {
  const { api } = useServices();
  return useInfiniteQuery({
    ...usePrivateOptions(path),
    initialPageParam: undefined as number | undefined,
    queryFn: ({ pageParam }) => api.get(path, item.array(), { after: pageParam }),
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.cursor,
    select: ({ pages }) => pages.flat(),
  });
}
