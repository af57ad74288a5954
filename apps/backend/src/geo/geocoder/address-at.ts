import type { Position } from "@ondeixo/rules";
import { closestTo, flatMeters, indexByBox } from "../geometry";
import type { Street } from "../map-index";
import { cornersOf, stepsOf } from "../street-shape";

const REACH_METERS = { address: 15, street: 80 };

/** Finds the door at a position, or else the street beside it. */
export function createAddressFinder(streets: Street[]) {
  const streetsAround = indexByBox(streets, cornersOf);

  return (position: Position) => {
    function nearest(
      precision: keyof typeof REACH_METERS,
      spots: (Position & { address?: string })[],
    ) {
      const inReach = spots.filter((spot) => flatMeters(position, spot) <= REACH_METERS[precision]);
      return inReach.length > 0
        ? { precision, address: closestTo(position, inReach).address }
        : undefined;
    }
    const near = streetsAround(position, REACH_METERS.street);
    const doors = near.flatMap(({ names, doors }) =>
      doors.map(([number, lat, lon]) => ({ lat, lon, address: `${names[0]}, ${number}` })),
    );
    const kerbs = near.map((street) => ({
      ...closestTo(position, stepsOf(street)),
      address: street.names[0],
    }));
    return nearest("address", doors) ?? nearest("street", kerbs);
  };
}
