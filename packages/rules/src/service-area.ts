import { CITY_OUTLINE } from "./city-outline";
import type { Position } from "./distance";
import { ringContains } from "./polygon";

export type Municipality = { city: string; state: string };

export const FORTALEZA: Municipality = { city: "Fortaleza", state: "CE" };
export const FORTALEZA_CENTRE: Position = { lat: -3.7858, lon: -38.528 };

export function isFortaleza({ city, state }: Municipality): boolean {
  return city === FORTALEZA.city && state === FORTALEZA.state;
}

export function isInsideCityOutline(position: Position): boolean {
  return ringContains(CITY_OUTLINE, position);
}

export function isOfferedIn(municipality: Municipality, category: { nationwide: boolean }) {
  return category.nationwide || isFortaleza(municipality);
}
