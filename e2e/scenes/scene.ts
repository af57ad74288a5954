import type { Page } from "playwright-core";
import { en, pt } from "../../apps/mobile/src/i18n/catalogues";
import type { PhoneOptions } from "../support/phone";
import type { Site } from "../support/site";

/** One state of one screen. Screenshots and the accessibility test walk the same scenes. */
export type Scene = PhoneOptions & {
  name: string;
  path: string;
  steps?: (page: Page, words: typeof pt) => Promise<unknown>;
};

export type Look = {
  language: "pt" | "en";
  colorScheme: "light" | "dark";
  width: number;
  scale?: number;
};

const SETTLE_MS = 600;

export async function playScene(
  site: Site,
  { name, path, steps, ...options }: Scene,
  look: Look,
): Promise<Page> {
  const page = await site.open(path, {
    locale: look.language === "pt" ? "pt-BR" : "en-GB",
    colorScheme: look.colorScheme,
    viewport: { width: look.width, height: 740 },
    deviceScaleFactor: look.scale,
    ...options,
  });
  await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
  await steps?.(page, { pt, en }[look.language]);
  await page.waitForTimeout(SETTLE_MS);
  return page;
}
