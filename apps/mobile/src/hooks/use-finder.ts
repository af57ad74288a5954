import type { CategoryContent, Point } from "@ondeixo/contract";
import { isInsideCityOutline } from "@ondeixo/rules";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { isFar, listPoints, quickestFirst } from "../lib/listings";
import { usePoints } from "./use-catalogue";
import { useNow } from "./use-now";
import { useOrigin } from "./use-origin";
import { useSteadyValue } from "./use-steady-value";
import { useTrips } from "./use-trips";

const NO_POINTS: Point[] = [];

export type Finder = ReturnType<typeof useFinder>;

/** What the map and the list both show for a category. */
export function useFinder(category: CategoryContent) {
  const { origin, place, neverAsked, locationOff, locate } = useOrigin();
  const query = usePoints(category, origin);
  const points = query.data ?? NO_POINTS;
  const now = useNow();
  const focused = useIsFocused();
  const [openOnly, setOpenOnly] = useState(false);

  useEffect(() => {
    if (neverAsked && focused) void locate();
  }, [neverAsked, focused, locate]);

  const all = useMemo(() => listPoints(points, origin, now), [points, origin, now]);
  const trips = useTrips(
    origin,
    all.map(({ point }) => point),
    focused,
  );
  const { value: orderedBy, ...sorting } = useSteadyValue(trips);
  const listings = useMemo(() => {
    const shown = openOnly ? all.filter(({ state }) => state.status === "open") : all;
    return quickestFirst(shown, orderedBy).map((listing) => ({
      ...listing,
      trip: trips[listing.point.id],
    }));
  }, [all, openOnly, orderedBy, trips]);

  return {
    category,
    focused,
    query,
    points,
    listings,
    sorting,
    origin,
    place,
    locate,
    locationOff,
    openOnly,
    setOpenOnly,
    withoutHours: openOnly ? all.filter(({ state }) => state.status === "unknown").length : 0,
    far: all.length > 0 && all.every(isFar),
    outsideArea: !category.nationwide && origin !== undefined && !isInsideCityOutline(origin),
  };
}
