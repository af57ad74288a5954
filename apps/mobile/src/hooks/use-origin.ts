import type { Position } from "@ondeixo/rules";
import { useCallback } from "react";
import { useTypedOrigin } from "../contexts/typed-origin-context";
import { useLocation } from "./use-location";

/** Where distances are measured from: a typed place, or else the device's position. */
export function useOrigin() {
  const { place, setPlace } = useTypedOrigin();
  const { position, neverAsked, unavailable, locate } = useLocation();
  const origin: Position | undefined = place ?? position;

  return {
    origin,
    place,
    neverAsked: neverAsked && !place,
    locationOff: unavailable && !place,
    /** Goes back to the device's position, if there is one to be had. */
    locate: useCallback(async () => {
      const found = await locate();
      if (found) setPlace(undefined);
      return found;
    }, [locate, setPlace]),
  };
}
