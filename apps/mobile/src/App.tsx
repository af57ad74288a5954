import { ExpoRoot } from "expo-router";
import { PlatformContext } from "./contexts/platform-context";
import type { Platform } from "./lib/platform";

const routes = require.context("./app", true, /\.tsx$/);

export function App({ platform }: { platform: Platform }) {
  return (
    <PlatformContext value={platform}>
      <ExpoRoot context={routes} />
    </PlatformContext>
  );
}
