import { expect, test } from "vitest";
import { SCENES } from "../scenes";
import { addSamples } from "../scenes/samples";
import { playScene } from "../scenes/scene";
import { accessibilityFaults } from "../support/accessibility";
import { siteForTests } from "./setup";

const site = await siteForTests();
await addSamples(site);

test.each(SCENES)("$name is accessible at 320 points wide, in both themes", async (scene) => {
  const page = await playScene(site, scene, { language: "pt", colorScheme: "light", width: 320 });
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: "dark" });
  expect(await accessibilityFaults(page)).toEqual([]);
});
