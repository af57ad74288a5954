import type { Position } from "@ondeixo/rules";
import type { Bounds } from "./platform";

const METERS_PER_DEGREE = 111_000;
const MARGIN = 0.14;

/** Holds the positions with a margin, and is at least `minMeters` across. */
export function boundsAround(positions: readonly Position[], minMeters = 2500): Bounds {
  function extent(values: number[]) {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(
      (high - low) * MARGIN,
      (minMeters / METERS_PER_DEGREE - (high - low)) / 2,
    );
    return [low - margin, high + margin] as const;
  }
  const [south, north] = extent(positions.map(({ lat }) => lat));
  const [west, east] = extent(positions.map(({ lon }) => lon));
  return { south, west, north, east };
}
