import { throttle } from "es-toolkit/function";
import { createContext, useMemo, useState } from "react";
import type { ScrollView, View } from "react-native";

/** Scrolls a view of the current screen to the top. */
export const RevealContext = createContext<(view: View) => void>(() => {});

/** Of several views that ask together, the first wins. */
export function useReveal() {
  const [scroller, scrollerRef] = useState<ScrollView | null>(null);
  const [content, contentRef] = useState<View | null>(null);
  const reveal = useMemo(() => {
    const scrollTo = (view: View) =>
      content && view.measureLayout(content, (_x, y) => scroller?.scrollTo({ y }));
    return throttle(scrollTo, 200, { edges: ["leading"] });
  }, [scroller, content]);
  return { scrollerRef, contentRef, reveal };
}
