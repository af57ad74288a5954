import { useState } from "react";
import { RefreshControl } from "react-native";
import { useAppTheme } from "../lib/theme";

/** A list's `refreshControl`. It spins for a pull only, not for refreshes made in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const { primary } = useAppTheme().colors;
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const onRefresh = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}
