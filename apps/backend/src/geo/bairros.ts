import { BAIRROS, fold, type Bairro, type Position } from "@ondeixo/rules";
import { areaContains, closestTo, indexByBox, meanOf, toPosition } from "./geometry";
import type { MapIndex } from "./map-index";

export type Bairros = {
  all: Bairro[];
  at(position: Position): Bairro;
  /** Whether a position is in one of the bairros, or just across the street from it. */
  touches(wanted: Bairro[], position: Position): boolean;
};

const STREET_WIDTH = 0.0003;
const SIDES = [STREET_WIDTH, -STREET_WIDTH].flatMap(
  (north) =>
    [
      [north, north],
      [north, -north],
    ] as const,
);

/** Where no boundary is drawn, a position belongs to the bairro with the nearest centre. */
export function createBairros(areas: MapIndex["bairros"]): Bairros {
  const known = new Map(BAIRROS.map((bairro) => [fold(bairro.name), bairro]));
  const drawn = areas.map(({ name, rings }) => ({
    rings,
    bairro: known.get(fold(name)) ?? { name, ...meanOf(rings.flat().map(toPosition)) },
  }));
  const drawnAround = indexByBox(drawn, ({ rings }) => rings.flat());
  const all = [...new Set([...drawn.map(({ bairro }) => bairro), ...BAIRROS])];

  const at = (position: Position) =>
    drawnAround(position).find(({ rings }) => areaContains(rings, position))?.bairro ??
    closestTo(position, all);

  function touches(wanted: Bairro[], { lat, lon }: Position): boolean {
    const sides = SIDES.map(([north, east]) => ({ lat: lat + north, lon: lon + east }));
    if (drawn.length < BAIRROS.length) return sides.some((side) => wanted.includes(at(side)));
    return sides.some((side) =>
      drawnAround(side).some(
        ({ bairro, rings }) => wanted.includes(bairro) && areaContains(rings, side),
      ),
    );
  }
  return { all, at, touches };
}
