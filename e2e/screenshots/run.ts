import { chunk } from "es-toolkit";
import { parseArgs } from "node:util";
import { fromRoot } from "../../dev/server/expo";
import { SCENES } from "../scenes";
import { addSamples } from "../scenes/samples";
import { playScene, type Look, type Scene } from "../scenes/scene";
import exportApp from "../support/export-app";
import { startSite } from "../support/site";

const LOOKS: Record<string, Look & { largeText?: boolean }> = {
  "pt-light": { language: "pt", colorScheme: "light", width: 360 },
  "pt-dark": { language: "pt", colorScheme: "dark", width: 360 },
  "en-light": { language: "en", colorScheme: "light", width: 360 },
  "en-dark": { language: "en", colorScheme: "dark", width: 360 },
  narrow: { language: "pt", colorScheme: "light", width: 320 },
  "large-text": { language: "pt", colorScheme: "light", width: 360, largeText: true },
};

const IN_README: Record<string, string> = {
  home: "pt-light",
  map: "pt-light",
  list: "pt-dark",
  point: "pt-light",
  article: "pt-light",
  "search-emergency": "pt-light",
  company: "en-dark",
  collector: "en-light",
};

// A browser has no system text size, so each text is doubled in place.
const DOUBLE_TEXT = `[...document.querySelectorAll("[dir=auto], input, textarea")]
  .filter((node) => !node.closest("[role=tab]"))
  .map((node) => [node, ...["fontSize", "lineHeight"].map((key) => parseFloat(getComputedStyle(node)[key]))])
  .forEach(([node, size, line]) => Object.assign(node.style, { fontSize: size * 2 + "px", lineHeight: line * 2 + "px" }))`;

const { values } = parseArgs({
  options: { scenes: { type: "string" }, looks: { type: "string", default: "." } },
});

await exportApp();
const site = await startSite();
try {
  await addSamples(site);
  for (const batch of chunk(values.scenes ? forReview(values.scenes) : forReadme(), 4)) {
    await Promise.all(batch.map((shoot) => shoot()));
    for (const fault of await site.closePhones()) console.error(fault);
  }
} finally {
  await site.stop();
}

function forReadme() {
  return SCENES.flatMap((scene) => {
    const look = LOOKS[IN_README[scene.name] ?? ""];
    return look ? () => capture(scene, { ...look, scale: 2 }, `docs/images/${scene.name}.png`) : [];
  });
}

function forReview(scenes: string) {
  const looks = Object.entries(LOOKS).filter(([name]) => name.match(values.looks));
  return SCENES.filter(({ name }) => name.match(scenes)).flatMap((scene) =>
    looks.map(
      ([name, look]) =>
        () =>
          capture(scene, look, `.cache/screenshots/${name}/${scene.name}.png`),
    ),
  );
}

async function capture(scene: Scene, look: (typeof LOOKS)[string], path: string) {
  const page = await playScene(site, scene, look);
  if (look.largeText) await page.evaluate(DOUBLE_TEXT);
  await page.screenshot({ path: fromRoot(path) });
}
