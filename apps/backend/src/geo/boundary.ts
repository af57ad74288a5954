import { CITY_OUTLINE, isInsideCityOutline, type Position, type Ring } from "@ondeixo/rules";
import { areaContains, indexByBox, metersToClosest, walkLine } from "./geometry";

const OUTLINE_ERROR_METERS = 150;

/**
 * The exact boundary stops at the shore, and the outline takes in piers and beaches. So the
 * boundary decides near the outline's edge, where the outline may be wrong.
 */
export function createCityTest(boundary: Ring[]): (position: Position) => boolean {
  if (boundary.length === 0) return isInsideCityOutline;
  const ringsAround = indexByBox(boundary, (ring) => ring);
  const edge = walkLine([...CITY_OUTLINE, ...CITY_OUTLINE.slice(0, 1)], 50);

  return (position) =>
    areaContains(ringsAround(position), position) ||
    (isInsideCityOutline(position) && metersToClosest(position, edge) > OUTLINE_ERROR_METERS);
}
