import {
  FORTALEZA,
  fold,
  isFortaleza,
  metersBetween,
  type Municipality,
  type Position,
} from "@ondeixo/rules";
import { indexByPosition } from "./nearest";
import type { Town } from "./towns";

/**
 * Null outside Brazil. Beyond Fortaleza the answer is the nearest town's, which can be wrong at the
 * edge of a big city, so a `city` that a source names wins when it is nearly as close.
 */
export type MunicipalityFinder = (position: Position & { city?: string }) => Municipality | null;

// Farther than this from any town is open sea or another country.
const REACH_METERS = { usual: 80_000, amazon: 250_000 };
const AMAZON_STATES = ["AC", "AM", "AP", "MT", "PA", "RO", "RR"];

export function createMunicipalityFinder(
  { towns, abroad }: { towns: Town[]; abroad: Position[] },
  isInFortaleza: (position: Position) => boolean,
): MunicipalityFinder {
  const townsAround = indexByPosition(towns.filter((town) => !isFortaleza(town)));

  function townInReach(position: Position) {
    const [town] = townsAround(position, { limit: 1, meters: REACH_METERS.amazon });
    if (!town) return undefined;
    const meters = metersBetween(position, town);
    return meters <= REACH_METERS.usual || AMAZON_STATES.includes(town.state)
      ? { town, meters }
      : undefined;
  }

  const borderTownsAround = indexByPosition(abroad.filter(townInReach));

  return (position) => {
    if (isInFortaleza(position)) return FORTALEZA;
    const near = townInReach(position);
    if (!near) return null;
    // In twin border towns, doubt favours Brazil.
    const [foreign] = borderTownsAround(position, { limit: 1, meters: near.meters / 2 });
    if (foreign) return null;

    const named = fold(position.city ?? "");
    const nearlyAsClose = named ? townsAround(position, { meters: near.meters * 3 }) : [];
    const { city, state } = nearlyAsClose.find((town) => fold(town.city) === named) ?? near.town;
    return { city, state };
  };
}
