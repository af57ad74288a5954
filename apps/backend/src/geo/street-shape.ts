import type { Position } from "@ondeixo/rules";
import { toPosition, walkLine } from "./geometry";
import type { Line, Street } from "./map-index";

const STEP_METERS = 20;

const walked = new WeakMap<Street, Position[]>();

/** A street that no map draws is known only by its doors, which are kept in number order. */
const linesOf = ({ lines, doors }: Street): Line[] =>
  lines.length > 0 ? lines : [doors.map(([, lat, lon]) => [lat, lon])];

export const cornersOf = (street: Street): Line => linesOf(street).flat();

export const landmarksOf = (street: Street): Position[] =>
  linesOf(street).map((line) => toPosition(line[0]!));

/** Positions all along a street, worked out when it is first needed. */
export function stepsOf(street: Street): Position[] {
  const steps =
    walked.get(street) ?? linesOf(street).flatMap((line) => walkLine(line, STEP_METERS));
  walked.set(street, steps);
  return steps;
}
