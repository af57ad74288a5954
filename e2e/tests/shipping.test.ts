import { readFileSync } from "node:fs";
import { afterEach, expect, test, vi } from "vitest";
import { en, pt } from "../../apps/mobile/src/i18n/privacy";
import { fromRoot, runExpo } from "../../dev/server/expo";

const read = (path) => readFileSync(fromRoot(path), "utf8");
afterEach(vi.unstubAllEnvs);

async function productionConfig(API_URL, key) {
  const settings = {
    EAS_BUILD_PROFILE: "production",
    API_URL,
    GOOGLE_MAPS_ANDROID_KEY: key,
    GOOGLE_MAPS_IOS_KEY: key,
  };
  for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);
  return JSON.parse(await runExpo("apps/mobile", ["config", "--type", "introspect", "--json"]));
}

test("a production build needs an HTTPS address and both map keys", async () => {
  await expect(productionConfig("http://api.example.org", "")).rejects.toThrow(
    /API_URL.*ANDROID_KEY.*IOS_KEY/s,
  );
});

test("the app asks only for location while in use", async () => {
  const { ios, android } = (await productionConfig("https://api.example.org", "key"))._internal
    .modResults;
  // The development client adds this one, and takes it out of release builds itself.
  const { NSLocalNetworkUsageDescription, ...released } = ios.infoPlist;
  expect(Object.keys(released).filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSLocationWhenInUseUsageDescription",
  ]);

  const asked = android.manifest.manifest["uses-permission"].filter(
    ({ $ }) => $["tools:node"] !== "remove",
  );
  expect(asked.map(({ $ }) => $["android:name"].split(".").at(-1)).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
  ]);
});

test("PRIVACY.md says what the app says, in both languages", () => {
  for (const { body } of [pt, en]) expect(read("PRIVACY.md")).toContain(body);
});

test("the install has one React, one React Native and no reanimated", () => {
  const installed = Object.keys(JSON.parse(read("package-lock.json")).packages).map((path) =>
    path.split("node_modules/").at(-1),
  );
  expect(installed.filter((name) => /^react(-native(-reanimated)?)?$/.test(name))).toEqual([
    "react",
    "react-native",
  ]);
});
