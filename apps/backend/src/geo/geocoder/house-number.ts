import type { Place } from "@ondeixo/contract";
import type { Position } from "@ondeixo/rules";
import sortedIndexBy from "es-toolkit/compat/sortedIndexBy";
import { closestTo, flatMeters, middleOf } from "../geometry";
import type { Door, Street } from "../map-index";
import { stepsOf } from "../street-shape";

type Spot = {
  position: Position;
  precision: Place["precision"];
  /** From 0 to 1. */ fit: number;
};

type Clue = { at: Position; gap: number; doubt: number; weight?: number };

/** Numbers rise away from the sea and from the old centre. */
const NUMBERING_ORIGIN = { lat: -3.7, lon: -38.525 };
const DOORS_EACH_SIDE = 4;
const SPOT_CHECKS = 30;
const ELSEWHERE_WEIGHT = 0.1;

/**
 * In Fortaleza a house number is about its distance in metres along the street. So each known door
 * says how far away the wanted one is, and the step of the street that most doors agree on wins.
 * A misplaced door is outvoted.
 */
export function placeNumber(
  street: Street,
  number: number | undefined,
  isWanted: (position: Position) => boolean,
): Spot {
  const steps = stepsOf(street);
  const wanted = steps.filter(
    (step, index) => index % Math.ceil(steps.length / SPOT_CHECKS) === 0 && isWanted(step),
  );
  const middle = middleOf(wanted.length > 0 ? wanted : steps);
  if (number === undefined) return { position: middle, precision: "street", fit: 0 };

  const doors = doorsAround(street.doors, number).map(([known, lat, lon]) => {
    const gap = Math.abs(known - number);
    return {
      lot: { lat, lon },
      known,
      at: closestTo({ lat, lon }, steps),
      gap,
      doubt: 60 + gap / 4,
    };
  });
  // Failing any door, count from the end where numbers usually start, and lean to the middle.
  const clues: Clue[] = [
    ...doors.map((door) => ({ ...door, weight: isOddOneOut(door, doors) ? 0.25 : 1 })),
    { at: closestTo(NUMBERING_ORIGIN, steps), gap: number, doubt: 200, weight: 0.2 },
    { at: middle, gap: 0, doubt: 600, weight: 1.5 },
  ];

  let best = { step: middle, votes: 0 };
  for (const { step, votes } of steps
    .map((step) => ({ step, votes: agreement(clues, step) }))
    .sort((a, b) => b.votes - a.votes)) {
    if (votes <= best.votes) break;
    const weighed = votes * (isWanted(step) ? 1 : ELSEWHERE_WEIGHT);
    if (weighed > best.votes) best = { step, votes: weighed };
  }

  const exact = doors.find(({ gap, at }) => gap === 0 && flatMeters(at, best.step) < 150);
  if (exact) return { position: exact.lot, precision: "address", fit: 1 };
  const fit = Math.min(0.9, Math.sqrt(agreement(doors, best.step) * 30));
  return { position: best.step, precision: fit > 0.25 ? "interpolated" : "street", fit };
}

function doorsAround(doors: Door[], number: number): Door[] {
  const index = sortedIndexBy<number[]>(doors, [number], ([known]) => known);
  return doors.slice(Math.max(0, index - DOORS_EACH_SIDE), index + DOORS_EACH_SIDE);
}

function isOddOneOut<T extends { at: Position; known: number }>(door: T, doors: T[]): boolean {
  const agrees = (other: T) => {
    const gap = Math.abs(other.known - door.known);
    return other !== door && Math.abs(flatMeters(other.at, door.at) - gap) < 100 + gap / 4;
  };
  return doors.length > 2 && !doors.some(agrees);
}

function agreement(clues: Clue[], step: Position): number {
  let votes = 0;
  for (const { at, gap, doubt, weight = 1 } of clues)
    votes += (weight * Math.exp(-(((flatMeters(step, at) - gap) / doubt) ** 2) / 2)) / doubt;
  return votes;
}
