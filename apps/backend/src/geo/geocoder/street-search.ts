import type { Place } from "@ondeixo/contract";
import { isFortaleza, type Bairro, type Position } from "@ondeixo/rules";
import { sumBy } from "es-toolkit";
import type { Bairros } from "../bairros";
import { indexByBox, metersToClosest, toPosition } from "../geometry";
import type { Street } from "../map-index";
import type { MunicipalityFinder } from "../municipality";
import { cornersOf, landmarksOf, stepsOf } from "../street-shape";
import { placeNumber } from "./house-number";
import type { Corner, Reading } from "./read-query";
import { indexStreets, type StreetMatch } from "./street-index";
import { isCode, toName } from "./words";

/** A possible answer. About 1 is an exact name with nothing else for or against it. */
export type Candidate = {
  position: Position;
  precision: Place["precision"];
  address?: string;
  bairro?: Bairro;
  score: number;
};

const STREETS_TRIED = 8;
const CORNER_METERS = 45;
/** People often name the bairro next door. */
const NEXT_DOOR_METERS = 2500;

export function createStreetSearch(
  streets: Street[],
  bairros: Bairros,
  municipalityAt: MunicipalityFinder,
) {
  const findByName = indexStreets(streets);
  // Of two streets with one name, the longer and more lived-on is likelier.
  const size = ({ lines, doors }: Street) =>
    Math.log10(1 + doors.length + sumBy(lines, (line) => line.length)) / 30;

  function likeliest(words: string[], unfinished: boolean, near: Position[] = []): StreetMatch[] {
    const matches = findByName(toName(words), unfinished);
    if (matches.length <= STREETS_TRIED) return matches;
    const remoteness = (street: Street) =>
      near.length === 0
        ? 0
        : Math.min(
            2,
            ...landmarksOf(street).map((spot) => metersToClosest(spot, near) / NEXT_DOOR_METERS),
          );
    const rank = ({ item, score }: StreetMatch) => score + size(item) - 0.25 * remoteness(item);
    return matches
      .map((match) => ({ match, rank: rank(match) }))
      .sort((a, b) => b.rank - a.rank)
      .slice(0, STREETS_TRIED)
      .map(({ match }) => match);
  }

  /** What the rest of the query says for or against a position. */
  function localityScore(
    position: Position,
    reading: Reading,
    nameScore: number,
    fit: number,
  ): number {
    // "Av. Dom Manuel" is one name, not part of a name and the start of "Manoel Sátiro".
    if (reading.runsOn && nameScore < 0.78) return -Infinity;
    const municipality = municipalityAt(position);
    if (reading.towns.length > 0)
      return reading.towns.some(({ city }) => city === municipality?.city) ? 0.6 : -Infinity;
    const outside = municipality && isFortaleza(municipality) ? 0 : -0.3;
    if (reading.bairros.length === 0) return outside;
    if (!outside && bairros.touches(reading.bairros, position)) return 0.6;

    // Elsewhere, only a sure match of a real name can be the street that was meant.
    const isSure = nameScore > 0.85 && !toName(reading.street).words.every(isCode);
    const remoteness = metersToClosest(position, reading.bairros) / NEXT_DOOR_METERS;
    if (isSure)
      return (
        outside + (remoteness < (fit > 0.5 ? 2 : 1) ? 0.4 - 0.3 * Math.min(1, remoteness) : -0.5)
      );
    return remoteness < 0.6 && fit > 0.5 ? outside : -0.9;
  }

  function findAddresses(reading: Reading): Candidate[] {
    const { street, number, unfinished } = reading;
    const isWanted = (step: Position) =>
      reading.bairros.length === 0 || bairros.touches(reading.bairros, step);

    return likeliest(street, unfinished, [...reading.bairros, ...reading.towns]).map(
      ({ item, name, score }) => {
        const { position, precision, fit } = placeNumber(item, number, isWanted);
        const address = number === undefined ? name : `${name}, ${number}`;
        return {
          position,
          precision,
          address,
          // On a street between two bairros, the one that the person named is the right side.
          bairro: reading.bairros.find((bairro) => bairros.touches([bairro], position)),
          score: score + size(item) + 0.3 * fit + localityScore(position, reading, score, fit),
        };
      },
    );
  }

  function findCorners({ first, second, certain }: Corner): Candidate[] {
    const others = likeliest(second, true);
    const othersAround = indexByBox(others, ({ item }) => cornersOf(item));

    return likeliest(first, false).flatMap(({ item, score }) => {
      const meetings = new Map<StreetMatch, { position: Position; meters: number }>();
      for (const position of cornersOf(item).map(toPosition)) {
        for (const other of othersAround(position, CORNER_METERS)) {
          const meters = metersToClosest(position, stepsOf(other.item));
          if (other.item !== item && meters < (meetings.get(other)?.meters ?? CORNER_METERS))
            meetings.set(other, { position, meters });
        }
      }
      return [...meetings].map(([other, { position }]): Candidate => ({
        position,
        precision: "corner",
        address: `${item.names[0]}, esquina com ${other.item.names[0]}`,
        score: (certain ? 0.8 : -1) + score + other.score,
      }));
    });
  }

  return { findAddresses, findCorners };
}
