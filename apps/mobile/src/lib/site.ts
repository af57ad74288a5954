import { problem, type Place } from "@ondeixo/contract";
import { fold, type Municipality } from "@ondeixo/rules";
import type { z } from "zod";

/** An address and its pin, as a form holds them. */
export type Site = {
  address: string;
  neighbourhood?: string | null;
  lat?: number;
  lon?: number;
  /** The address as it stood when the pin was last placed or confirmed. */
  pinnedFor?: string;
  /** Unknown until the server has named the pin. */
  municipality?: Municipality;
};

/** A suggestion that is only a bairro or a city moves the pin, and leaves the typed street alone. */
export function siteFromSuggestion(
  typed: string,
  { address, neighbourhood, lat, lon, city, state }: Place,
): Site {
  return {
    address: address ?? typed,
    pinnedFor: address ?? typed,
    neighbourhood,
    lat,
    lon,
    municipality: { city, state },
  };
}

/** Adding to an address ("loja 2") leaves its pin right. Rewriting it may not. */
export function isPinInDoubt({ address, pinnedFor }: Site): boolean {
  return Boolean(address && pinnedFor && !`${fold(address)} `.startsWith(`${fold(pinnedFor)} `));
}

/** The schema must be loose, so that it passes the form's own fields on. */
export function withConfirmedPin<T extends z.ZodType>(site: T): T {
  return site.refine((value) => !isPinInDoubt(value as Site), problem("pin_in_doubt"));
}
