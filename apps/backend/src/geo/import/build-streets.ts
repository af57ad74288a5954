import type { Position } from "@ondeixo/rules";
import { countBy, groupBy, maxBy, memoize, partition, round, uniq, uniqBy } from "es-toolkit";
import { indexByName } from "../geocoder/name-index";
import { isCode, readName } from "../geocoder/words";
import { flatMeters, indexByBox, metersToClosest, middleOf, toPosition } from "../geometry";
import type { MapIndex, Street } from "../map-index";
import { cornersOf, stepsOf } from "../street-shape";
import type { Address } from "./parse-addresses";
import type { Way } from "./read-osm";
import { streetKey, tidyStreetName } from "./street-names";

const HIGHEST_NUMBER = 30_000;
const PLACEHOLDER_CEP = "60000000";

export function buildStreets(
  ways: Way[],
  rawAddresses: Address[],
): Pick<MapIndex, "streets" | "postcodes"> {
  const tidy = memoize(tidyStreetName);
  const addresses = rawAddresses
    .map((address) => ({ ...address, street: tidy(address.street) }))
    .filter(
      (address) =>
        address.street && doorNumber(address) > 0 && doorNumber(address) < HIGHEST_NUMBER,
    );

  const drawn = drawStreets(ways);
  const streetOf = createStreetMatcher(drawn);
  const homes = new Map(addresses.map((address) => [address, streetOf(address)]));
  const strays = addresses.filter((address) => !homes.get(address));
  // With no map at all, even a long avenue is known only by a few doors far apart.
  const slack = drawn.length > 0 ? 2 : 8;
  const streetBeside = createNeighbourFinder(drawn);
  for (const group of gather(
    strays,
    ({ street }) => street,
    (address) => [address],
    slack,
  )) {
    const street = { names: [], lines: streetBeside(group)?.lines ?? [], doors: [] };
    for (const address of group) homes.set(address, street);
  }

  for (const [address, street] of homes) {
    street?.names.push(address.street);
    street?.doors.push([doorNumber(address), round(address.lat, 6), round(address.lon, 6)]);
  }
  const streets = uniq([...drawn, ...homes.values()]).flatMap((street) =>
    street ? finish(street) : [],
  );
  return { streets, postcodes: buildPostcodes(homes) };
}

const hasCodeName = (name: string) => readName(name).words.every(isCode);
const doorNumber = ({ number }: Address) => parseInt(number.replace(/\.(?=\d{3})/, ""), 10);

function finish({ names, lines, doors }: Street): Street {
  const [main = ""] = names;
  // An old "Rua G" must not answer with today's "Rua E".
  const isOtherCode = (name: string) =>
    hasCodeName(main) &&
    hasCodeName(name) &&
    readName(name).words.join() !== readName(main).words.join();
  const distinct = uniqBy(
    doors,
    ([number, lat, lon]) => `${number} ${lat.toFixed(3)} ${lon.toFixed(3)}`,
  );
  return {
    names: uniqBy(
      uniq(names).filter((name) => !isOtherCode(name)),
      (name) => JSON.stringify(readName(name)),
    ),
    lines,
    doors: distinct.sort(([a], [b]) => a - b),
  };
}

function drawStreets(ways: Way[]): Street[] {
  const split = (names = "") => names.split(";").map(tidyStreetName).filter(Boolean);
  const pieces = ways.flatMap((way) => split(way.tags.name).map((name) => ({ ...way, name })));
  const endsOf = ({ line }: Way) => [...line.slice(0, 1), ...line.slice(-1)].map(toPosition);

  return gather(pieces, ({ name }) => name, endsOf).map((group) => {
    const uses = countBy(group, ({ name }) => name);
    const others = group.flatMap(({ tags }) =>
      [tags.alt_name, tags.old_name, tags.official_name, tags.short_name, tags.ref].flatMap(split),
    );
    return {
      names: [...Object.keys(uses).sort((a, b) => uses[b]! - uses[a]!), ...others],
      lines: group.map(({ line }) => line),
      doors: [],
    };
  });
}

/** Groups things of one name that lie together. Namesakes in other parts of town stay apart. */
function gather<T>(
  items: T[],
  nameOf: (item: T) => string,
  spotsOf: (item: T) => Position[],
  slack = 1,
): T[][] {
  const keyOf = memoize(streetKey);
  return Object.values(groupBy(items, (item) => keyOf(nameOf(item)))).flatMap((namesakes) => {
    const gapMeters = slack * (hasCodeName(nameOf(namesakes[0]!)) ? 150 : 500);
    let groups: { members: T[]; spots: Position[] }[] = [];
    for (const item of namesakes) {
      const own = spotsOf(item);
      const [near, far] = partition(groups, ({ spots }) =>
        spots.some((a) => own.some((b) => flatMeters(a, b) < gapMeters)),
      );
      groups = [
        ...far,
        {
          members: [item].concat(...near.map(({ members }) => members)),
          spots: own.concat(...near.map(({ spots }) => spots)),
        },
      ];
    }
    return groups.map(({ members }) => members);
  });
}

/** The drawn street that an address is on. The surer the name, the farther its lot may lie. */
function createStreetMatcher(streets: Street[]) {
  const find = indexByName(
    streets.flatMap((item) => uniq(item.names).map((name) => ({ name: readName(name), item }))),
  );
  const namesakes = memoize((name: string) => find(readName(name)));
  return (address: Address) => {
    const scored = namesakes(address.street).map(({ item, score }) => ({
      item,
      score: score - metersToClosest(address, stepsOf(item)) / 800,
    }));
    return maxBy(
      scored.filter(({ score }) => score > 0.35),
      ({ score }) => score,
    )?.item;
  };
}

/** The street that most of some doors stand beside, which the map knows by another name. */
function createNeighbourFinder(streets: Street[]) {
  const BESIDE_METERS = 45;
  const streetsAround = indexByBox(streets, cornersOf);
  return (doors: Position[]) => {
    const scored = uniq(doors.flatMap((door) => streetsAround(door, BESIDE_METERS))).map(
      (street) => {
        const gaps = doors
          .map((door) => metersToClosest(door, stepsOf(street)))
          .filter((meters) => meters < BESIDE_METERS);
        return { street, count: gaps.length, score: gaps.length - Math.min(...gaps) / 100 };
      },
    );
    return maxBy(
      scored.filter(({ count }) => count > doors.length / 2),
      ({ score }) => score,
    )?.street;
  };
}

function buildPostcodes(homes: Map<Address, Street | undefined>): MapIndex["postcodes"] {
  const byCep = groupBy([...homes.keys()], ({ cep = "" }) => cep.replace(/\D/g, ""));
  return Object.entries(byCep)
    .filter(([cep]) => cep.length === 8 && cep !== PLACEHOLDER_CEP)
    .map(([cep, addresses]) => {
      const middle = middleOf(addresses);
      return {
        cep,
        lat: round(middle.lat, 6),
        lon: round(middle.lon, 6),
        street: homes.get(middle)?.names[0] ?? null,
      };
    });
}
