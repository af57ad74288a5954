import { MOST_DESTINATIONS, etaSchema, type Point } from "@ondeixo/contract";
import { blurPosition, type Position } from "@ondeixo/rules";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/services-context";
import type { Trips } from "../lib/listings";

const NO_TRIPS: Trips = {};
const etasSchema = etaSchema.array();
const asPair = ({ lat, lon }: Position) => `${+lat.toFixed(5)},${+lon.toFixed(5)}`;

/** Empty until the server answers. Only the first hundred points get a time. */
export function useTrips(
  origin: Position | undefined,
  nearestFirst: Point[],
  enabled = true,
): Trips {
  const { api } = useServices();
  const points = nearestFirst.slice(0, MOST_DESTINATIONS);
  const from = origin && asPair(blurPosition(origin));

  async function fetchTrips(): Promise<Trips> {
    const etas = await api.get("/eta", etasSchema, { from, to: points.map(asPair).join(";") });
    return Object.fromEntries(points.map(({ id }, index) => [id, etas[index]]));
  }

  const { data } = useQuery({
    queryKey: [
      "trips",
      from,
      points
        .map(({ id, version }) => id + version)
        .sort()
        .join(),
    ],
    queryFn: from && points.length > 0 ? fetchTrips : skipToken,
    enabled,
    staleTime: Infinity,
  });
  return data ?? NO_TRIPS;
}
