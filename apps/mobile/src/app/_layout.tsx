import { Stack } from "expo-router";
import { AppShell } from "../components/AppShell";
import { useFortalezaSync } from "../hooks/use-catalogue";
import { useLocation } from "../hooks/use-location";
// Routes load when first opened. This one opens on the first tap, so it loads behind the splash.
import "./categories/[id]";

export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
      <WarmUp />
    </AppShell>
  );
}

/** Has the points and, where already allowed, the position ready before the first tap. */
function WarmUp() {
  useFortalezaSync();
  useLocation();
  return null;
}
