import { debounce } from "es-toolkit/function";
import { useState } from "react";

const QUIET_MS = 800;

/** Follows a value, except while a finger is down and for a moment after. */
export function useSteadyValue<T>(value: T) {
  const [held, setHeld] = useState<{ value: T }>();
  const [release] = useState(() => debounce(() => setHeld(undefined), QUIET_MS));

  function hold() {
    release.cancel();
    setHeld((current) => current ?? { value });
  }
  return { value: held ? held.value : value, hold, release: () => release() };
}
