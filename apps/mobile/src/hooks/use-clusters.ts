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

/** The pins for the part of the map in view, with crowds gathered into numbered clusters. */
export function useClusters(listings: Listing[], color: string, view: Bounds, width: number) {
  const { t } = useTranslation();
  const index = useMemo(() => buildIndex(listings), [listings]);

  const pins = useMemo(() => {
    const { south, west, north, east } = view;
    const zoom = Math.floor(Math.log2((360 * width) / TILE_SIZE / (east - west)));
    const slack = north - south;

    return index
      .getClusters(
        [west - slack, south - slack, east + slack, north + slack],
        Math.min(zoom, MAX_ZOOM),
      )
      .map(({ geometry, properties }): MapPin => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        if ("cluster" in properties) {
          const { cluster_id, point_count: count, faded } = properties;
          const label = t("finder.points", { count });
          return { id: `${cluster_id} of ${count}`, lat, lon, color, count, faded, label };
        }
        const { point, state } = properties;
        const label = dotted(point.name, t(`hours.status.${state.status}`));
        return { id: point.id, lat, lon, color, label, faded: isClosed(properties) };
      });
  }, [index, view, width, color, t]);

  function openCluster(pin: MapPin) {
    const id = parseInt(pin.id, 10);
    return {
      members: index.getLeaves(id, Infinity).map(({ properties }) => properties),
      separable: index.getClusterExpansionZoom(id) <= MAX_ZOOM,
    };
  }

  return { pins, openCluster };
}

const isClosed = ({ state }: Listing) => state.status === "closed";

function buildIndex(listings: Listing[]) {
  return new Supercluster<Listing, { faded: boolean }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: (listing) => ({ faded: isClosed(listing) }),
    reduce: (cluster, { faded }) => void (cluster.faded &&= faded),
  }).load(
    listings.map((listing) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [listing.point.lon, listing.point.lat] },
      properties: listing,
    })),
  );
}
