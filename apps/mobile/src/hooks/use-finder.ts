import type { CategoryContent, Point } from "@ondeixo/contract";
import { isInsideCityOutline } from "@ondeixo/rules";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { isFar, listPoints } from "../lib/listings";
import { usePoints } from "./use-catalogue";
import { useLocation } from "./use-location";
import { useNow } from "./use-now";

const NO_POINTS: Point[] = [];

export type Finder = ReturnType<typeof useFinder>;

/** What the map and the list both show for a category. */
export function useFinder(category: CategoryContent) {
  const { position: origin, neverAsked, unavailable, locate } = useLocation();
  const query = usePoints(category, origin);
  const points = query.data ?? NO_POINTS;
  const now = useNow();
  const focused = useIsFocused();
  const [openOnly, setOpenOnly] = useState(false);

  useEffect(() => {
    if (neverAsked && focused) void locate();
  }, [neverAsked, focused, locate]);

  const all = useMemo(() => listPoints(points, origin, now), [points, origin, now]);
  const listings = useMemo(
    () => (openOnly ? all.filter(({ state }) => state.status === "open") : all),
    [all, openOnly],
  );

  return {
    category,
    focused,
    query,
    points,
    listings,
    origin,
    locate,
    openOnly,
    setOpenOnly,
    withoutHours: openOnly ? all.filter(({ state }) => state.status === "unknown").length : 0,
    far: all.length > 0 && all.every(isFar),
    locationOff: unavailable,
    outsideArea: !category.nationwide && origin !== undefined && !isInsideCityOutline(origin),
  };
}
