import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

const AFTER_HOME_MS = 300;

/** Builds the finder out of sight while the person reads Home, so that a tap only has to fill it. */
export function useFinderPreload(): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => router.prefetch("/categories/cardboard"), AFTER_HOME_MS);
      return () => clearTimeout(timer);
    }, []),
  );
}
