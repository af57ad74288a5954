import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { QueryClient, focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

export function createQueryClient(): QueryClient {
  // Offline, a call should fail at once and say so, rather than wait unseen for a signal.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnReconnect: "always" },
      mutations: { networkMode: "always" },
    },
  });
}

/** Refreshes what is on screen when the signal or the person comes back. */
export function followDevice(apiUrl: string): void {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // A Wi-Fi login page also answers 200, but with HTML.
    reachabilityTest: async ({ ok, headers }) =>
      ok && /json/.test(headers.get("Content-Type") ?? ""),
  });
  onlineManager.setEventListener((setOnline) =>
    addEventListener((net) =>
      setOnline(net.isConnected !== false && net.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
      // iOS tells an app nothing about the network while it is in the background.
      if (state === "active") void refresh();
    });
    return () => subscription.remove();
  });
}
