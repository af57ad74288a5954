import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Supercluster from "supercluster";
import type { Listing } from "../lib/listings";
import type { Bounds, MapPin } from "../lib/platform";
import { dotted } from "../lib/wording";

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 38;
/** Points that still overlap this close share a building, and are listed instead of zoomed to. */
const MAX_ZOOM = 17;

export type Cluster = { members: Listing[]; separable: boolean };

/** The pins for the part of the map in view, with crowds gathered into numbered clusters. */
export function useClusters(listings: Listing[], color: string, view: Bounds, width: number) {
  const { t } = useTranslation();
  const index = useMemo(() => buildIndex(listings), [listings]);

  return useMemo(() => {
    const { south, west, north, east } = view;
    const zoom = Math.min(
      MAX_ZOOM,
      Math.floor(Math.log2((360 * width) / TILE_SIZE / (east - west))),
    );
    const slack = north - south;
    const clusters = new Map<string, Cluster>();

    const pins = index
      .getClusters([west - slack, south - slack, east + slack, north + slack], zoom)
      .map((feature): MapPin => {
        const [lon = 0, lat = 0] = feature.geometry.coordinates;
        if (!("cluster" in feature.properties)) {
          const { point, state } = feature.properties;
          const label = dotted(point.name, t(`hours.status.${state.status}`));
          return { id: point.id, lat, lon, color, label, faded: state.status === "closed" };
        }
        const { cluster_id, point_count: count } = feature.properties;
        const members = index.getLeaves(cluster_id, Infinity).map(({ properties }) => properties);
        const id = `cluster-${cluster_id}-${count}`;
        clusters.set(id, {
          members,
          separable: index.getClusterExpansionZoom(cluster_id) <= MAX_ZOOM,
        });
        const faded = members.every(({ state }) => state.status === "closed");
        return { id, lat, lon, color, count, faded, label: t("finder.points", { count }) };
      });
    return { pins, clusters };
  }, [index, view, width, color, t]);
}

function buildIndex(listings: Listing[]) {
  return new Supercluster<Listing, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    listings.map((listing) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [listing.point.lon, listing.point.lat] },
      properties: listing,
    })),
  );
}
