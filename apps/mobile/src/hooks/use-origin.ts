import type { Position } from "@ondeixo/rules";
import { useCallback } from "react";
import { useTypedOrigin } from "../contexts/origin-context";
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
    locate: useCallback(() => {
      setPlace(undefined);
      return locate();
    }, [locate, setPlace]),
  };
}
