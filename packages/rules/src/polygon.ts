import type { Position } from "./distance";

export type Ring = [lat: number, lon: number][];

export function ringContains(ring: Ring, { lat, lon }: Position): boolean {
  let inside = false;
  let [fromLat, fromLon] = ring.at(-1) ?? [0, 0];
  for (const corner of ring) {
    const toLat = corner[0];
    const toLon = corner[1];
    if (toLat > lat !== fromLat > lat) {
      const crossingLon = fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
      if (lon < crossingLon) inside = !inside;
    }
    fromLat = toLat;
    fromLon = toLon;
  }
  return inside;
}
