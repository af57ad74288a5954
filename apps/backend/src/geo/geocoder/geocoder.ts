import type { Place } from "@ondeixo/contract";
import {
  FORTALEZA,
  isFortaleza,
  type Bairro,
  type Municipality,
  type Position,
} from "@ondeixo/rules";
import { round, uniqBy } from "es-toolkit";
import { createBairros } from "../bairros";
import { flatMeters } from "../geometry";
import type { MapIndex } from "../map-index";
import type { MunicipalityFinder } from "../municipality";
import type { Town } from "../towns";
import { createAddressFinder } from "./address-at";
import { createLocalities, prominence } from "./localities";
import { readQuery, type Query } from "./read-query";
import { createStreetSearch, type Candidate } from "./street-search";
import { splitWords } from "./words";

export type Geocoder = {
  /** Suggestions, best first. */
  search(text: string): Place[];
  /** Names a position. Undefined outside Brazil. */
  reverse(position: Position): Place | undefined;
};

type Answer = Omit<Candidate, "score"> & { municipality?: Municipality };
type Scored = Answer & { score: number };

const SUGGESTIONS = 6;
/** The bairro or town of a street that is not found. A doubtful street scores less than this. */
const FALLBACK_SCORE = 0.7;
const SAME_POSTCODE_METERS = 1000;

export function createGeocoder(
  index: MapIndex,
  towns: Town[],
  municipalityAt: MunicipalityFinder,
): Geocoder {
  const bairros = createBairros(index.bairros);
  const localities = createLocalities(bairros.all, towns);
  const streets = createStreetSearch(index.streets, bairros, municipalityAt);
  const addressAt = createAddressFinder(index.streets);
  const postcodes = new Map(index.postcodes.map((postcode) => [postcode.cep, postcode]));

  const asBairro =
    (score: number) =>
    (bairro: Bairro): Scored => ({
      position: bairro,
      precision: "neighbourhood",
      municipality: FORTALEZA,
      bairro,
      score,
    });
  const asTown =
    (score: number, perProminence: number) =>
    (town: Town): Scored => ({
      position: town,
      precision: "city",
      municipality: town,
      score: score + perProminence * prominence(town),
    });

  function findLocalities({ words, readings, inFortaleza }: Query): Scored[] {
    const townWords = inFortaleza ? [] : words;
    const namedTowns = localities.towns.exact(townWords);
    const withState = namedTowns.every(({ city }) => splitWords(city).length < words.length);
    // The first reading sees the most of the query's end, so it knows best where the place is.
    const locality = readings.find((reading) => reading.bairros.length + reading.towns.length > 0);
    return [
      ...localities.bairros.exact(words).map(asBairro(4)),
      ...localities.bairros.close(words, true).map(asBairro(1.15)),
      ...namedTowns.map(asTown(withState ? 3 : 1, 0.07)),
      ...localities.towns.close(townWords, true).map(asTown(0.75, 0.15)),
      ...(locality?.bairros ?? []).map(asBairro(FALLBACK_SCORE)),
      ...(locality?.towns ?? []).map(asTown(FALLBACK_SCORE, 0.01)),
    ];
  }

  function withPostcode(cep: string | undefined, found: Scored[]): Scored[] {
    const position = postcodes.get(cep ?? "");
    if (!position) return found;
    const isInside = (answer: Scored) =>
      answer.address && flatMeters(answer.position, position) < SAME_POSTCODE_METERS;
    return [
      ...found.map((answer) =>
        isInside(answer) ? { ...answer, score: answer.score + 0.5 } : answer,
      ),
      {
        position,
        precision: "postcode",
        address: position.street ?? undefined,
        score: FALLBACK_SCORE + 0.1,
      },
    ];
  }

  function toPlace({ position, precision, address, ...known }: Answer): Place | undefined {
    const municipality = known.municipality ?? municipalityAt(position);
    if (!municipality) return undefined;
    const { city, state } = municipality;
    const hasBairro = precision !== "city" && isFortaleza(municipality);
    const neighbourhood = hasBairro ? (known.bairro ?? bairros.at(position)).name : null;
    const label = [address, neighbourhood, `${city} - ${state}`].filter(Boolean).join(", ");
    return {
      label,
      lat: round(position.lat, 6),
      lon: round(position.lon, 6),
      city,
      state,
      address: address ?? null,
      neighbourhood,
      precision,
    };
  }

  return {
    search(text) {
      const query = readQuery(text, localities);
      const found = [
        ...query.readings.flatMap(streets.findAddresses),
        ...query.corners.flatMap(streets.findCorners),
        ...findLocalities(query),
      ];
      const ranked = withPostcode(query.cep, found).sort((a, b) => b.score - a.score);
      const worthShowing = ranked.filter(({ score }) => score > 0.4).slice(0, SUGGESTIONS * 2);
      return uniqBy(
        worthShowing.flatMap((answer) => toPlace(answer) ?? []),
        ({ label }) => label,
      ).slice(0, SUGGESTIONS);
    },
    reverse(position) {
      const municipality = municipalityAt(position);
      if (!municipality) return undefined;
      const precision = isFortaleza(municipality) ? "neighbourhood" : "city";
      return toPlace({ position, municipality, precision, ...addressAt(position) });
    },
  };
}
