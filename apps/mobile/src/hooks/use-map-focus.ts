import { metersBetween, type Position } from "@ondeixo/rules";
import { useRef, useState } from "react";
import { firstView } from "../lib/listings";

const MOVED_METERS = 300;

/** Where the map looks. A refreshed list or a drifting position leaves it where the person put it. */
export function useMapFocus(points: Position[], origin: Position | undefined) {
  const hasPoints = points.length > 0;
  const [focus, setFocus] = useState(() => firstView(points, origin));
  const touched = useRef(false);
  const [framed, setFramed] = useState({ origin, hasPoints });

  const moved =
    origin && framed.origin
      ? metersBetween(origin, framed.origin) > MOVED_METERS
      : origin !== framed.origin;
  if (moved || hasPoints !== framed.hasPoints) {
    setFramed({ origin, hasPoints });
    setFocus(firstView(points, origin));
  }
  return {
    focus,
    setFocus,
    noteTouch: () => void (touched.current = true),
    /** Frames the same view again after the room for it changed, unless the person has taken over. */
    refit: () => setFocus((bounds) => (touched.current ? bounds : { ...bounds })),
  };
}
