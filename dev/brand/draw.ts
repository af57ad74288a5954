import mark from "@ondeixo/mobile/mark";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { launchChromium } from "../chromium";
import { fromRoot } from "../server/expo";

const GREEN = "#0B6E64";

/** The loop is cut out of the pin, so the mark works on any ground. */
const drawMark = (size: number) => `
  <svg width="${size}" height="${size}" viewBox="${mark.viewBox}">
    <mask id="loop">
      <path d="${mark.pin}" fill="white" />
      <path d="${mark.loop}" fill="none" stroke="black" stroke-width="2.8" stroke-linecap="round" stroke-linejoin="round" />
    </mask>
    <path d="${mark.pin}" fill="white" mask="url(#loop)" />
  </svg>`;

const BANNER = `${drawMark(230)}
  <div>
    <div style="font-size: 136px; letter-spacing: -4px; line-height: 1">Ondeixo</div>
    <div style="font-size: 36px; color: #c9ebe4">Onde descartar e doar em Fortaleza</div>
  </div>`;

const PICTURES = [
  {
    path: "apps/mobile/assets/icon.png",
    width: 1024,
    height: 1024,
    ground: GREEN,
    html: drawMark(760),
  },
  {
    path: "apps/mobile/assets/adaptive-icon.png",
    width: 1024,
    height: 1024,
    ground: "none",
    html: drawMark(520),
  },
  {
    path: "apps/mobile/assets/splash.png",
    width: 512,
    height: 512,
    ground: "none",
    html: drawMark(512),
  },
  { path: "docs/images/banner.png", width: 1440, height: 400, ground: GREEN, html: BANNER },
];

const fontFile = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf",
);
const font = await readFile(fontFile, "base64");
const browser = await launchChromium();

for (const { path, width, height, ground, html } of PICTURES) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`
    <style>
      @font-face { font-family: Figtree; src: url(data:font/ttf;base64,${font}) }
      body { display: flex; align-items: center; justify-content: center; gap: 24px; height: 100vh;
        margin: 0; background: ${ground}; color: white; font-family: Figtree }
    </style>${html}`);
  await page.screenshot({ path: fromRoot(path), omitBackground: ground === "none" });
}
await browser.close();
