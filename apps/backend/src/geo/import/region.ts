import type { Position } from "@ondeixo/rules";

/** Fortaleza and the built-up parts of the towns around it. */
export const isInRegion = ({ lat, lon }: Position) =>
  lat > -4 && lat < -3.6 && lon > -38.75 && lon < -38.33;
