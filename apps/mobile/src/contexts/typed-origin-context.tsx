import type { Place } from "@ondeixo/contract";
import { useMemo, useState, type ReactNode } from "react";
import { createRequiredContext } from "./required-context";

type TypedOrigin = { place?: Place; setPlace: (place: Place | undefined) => void };

const [Context, useTypedOrigin] = createRequiredContext<TypedOrigin>("TypedOrigin");
export { useTypedOrigin };

/** The place that the person searches from instead of their position. It is never stored. */
export function TypedOriginProvider({ children }: { children: ReactNode }) {
  const [place, setPlace] = useState<Place>();
  return <Context value={useMemo(() => ({ place, setPlace }), [place])}>{children}</Context>;
}
