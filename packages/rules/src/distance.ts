export type Position = { lat: number; lon: number };

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS = Math.PI / 180;

export function metersBetween(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const h = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Rounds to about 100 m, so that a position can leave the phone without naming a house. */
export function blurPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}
