import type { Eta } from "@ondeixo/contract";
import { metersBetween, type Position } from "@ondeixo/rules";

/**
 * Daytime averages in km/h, stops included. Together the top classes match the 28 to 31 km/h
 * published for Fortaleza's express and arterial roads. Nothing is published for the rest.
 */
export const ROAD_SPEEDS: Record<string, number> = {
  motorway: 45,
  trunk: 34,
  primary: 28,
  secondary: 26,
  tertiary: 23,
  unclassified: 20,
  residential: 18,
  living_street: 10,
};

export const secondsFor = (meters: number, kmPerHour: number) => (meters * 3.6) / kmPerHour;

/** The median of road distance over straight distance in the city. */
const DETOUR = 1.25;
const TOWN = { meters: 25_000, speed: 24 };
const HIGHWAY_SPEED = 70;

export function estimateTrip(from: Position, to: Position): Eta {
  const meters = metersBetween(from, to) * DETOUR;
  const inTown = Math.min(meters, TOWN.meters);
  const seconds = secondsFor(inTown, TOWN.speed) + secondsFor(meters - inTown, HIGHWAY_SPEED);
  return { seconds: Math.round(seconds), meters: Math.round(meters), method: "estimate" };
}
