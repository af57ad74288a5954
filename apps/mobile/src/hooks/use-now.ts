import { MINUTE_MS } from "@ondeixo/rules";
import { useMemo, useSyncExternalStore } from "react";

// Looking every second also catches a phone that wakes from sleep. Screens redraw once a minute.
function subscribe(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The current minute. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
