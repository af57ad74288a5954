import { Stack } from "expo-router";
import { PerPerson } from "../components/account/PerPerson";
import { AppShell } from "../components/AppShell";
import { useUserSync } from "../hooks/use-account";
import { useFortalezaSync } from "../hooks/use-catalogue";
import { useLocation } from "../hooks/use-location";
// Routes load when first opened. This one opens on the first tap, so it loads behind the splash.
import "./categories/[id]";

export default function RootLayout() {
  return (
    <AppShell>
      <Stack
        screenOptions={{ headerShown: false }}
        // The tabs do this for each of their screens, so that the chosen tab is kept.
        screenLayout={({ route, children }) =>
          route.name === "(tabs)" ? children : <PerPerson>{children}</PerPerson>
        }
      />
      <WarmUp />
    </AppShell>
  );
}

/** Has the points, the person's roles and, where already allowed, the position ready before the first tap. */
function WarmUp() {
  useFortalezaSync();
  useLocation();
  useUserSync();
  return null;
}
