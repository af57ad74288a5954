import type { Place } from "@ondeixo/contract";
import type { Municipality } from "@ondeixo/rules";

/** An address and its pin, as a form holds them. */
export type Site = {
  address: string;
  neighbourhood?: string | null;
  lat?: number;
  lon?: number;
  /** Unknown until the server has named the pin. */
  municipality?: Municipality;
};

/** A suggestion that is only a bairro or a city moves the pin, and leaves the typed street alone. */
export function siteFromSuggestion(
  typed: string,
  { address, neighbourhood, lat, lon, city, state }: Place,
): Site {
  return { address: address ?? typed, neighbourhood, lat, lon, municipality: { city, state } };
}
