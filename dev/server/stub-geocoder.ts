import type { Geocoder } from "@ondeixo/backend/geo/geocoder/geocoder";
import { closestTo } from "@ondeixo/backend/geo/geometry";
import type { Place } from "@ondeixo/contract";
import { fold } from "@ondeixo/rules";

function sample(
  address: string,
  neighbourhood: string,
  city: string,
  state: string,
  lat: number,
  lon: number,
): Place {
  return {
    label: `${address}, ${neighbourhood}, ${city} - ${state}`,
    address,
    neighbourhood,
    city,
    state,
    lat,
    lon,
    precision: "address",
  };
}

const PLACES = [
  sample("Rua de Exemplo, 100", "Centro", "Fortaleza", "CE", -3.7301, -38.5281),
  sample("Avenida de Exemplo, 200", "Benfica", "Fortaleza", "CE", -3.7412, -38.5395),
  sample("Praça de Exemplo, 300", "Centro", "Sobral", "CE", -3.6861, -40.3497),
];

/** Fixed answers, for tests that should not depend on the map data. */
export const stubGeocoder: Geocoder = {
  search: (text) => PLACES.filter(({ label }) => fold(label).includes(fold(text))),
  reverse: ({ lat, lon }) => ({ ...closestTo({ lat, lon }, PLACES), lat, lon }),
};
