import type { Page } from "playwright-core";
import { en, pt } from "../../apps/mobile/src/i18n/catalogues";
import type { Role } from "../../dev/server/test-logins";
import type { PhoneOptions } from "../support/phone";
import type { Site } from "../support/site";
import { signInAs } from "./samples";

/** One state of one screen. Screenshots and the accessibility test walk the same scenes. */
export type Scene = PhoneOptions & {
  name: string;
  path: string;
  as?: Role;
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
  { name, path, as, steps, ...options }: Scene,
  look: Look,
): Promise<Page> {
  const page = await site.open(path, {
    locale: look.language === "pt" ? "pt-BR" : "en-GB",
    colorScheme: look.colorScheme,
    viewport: { width: look.width, height: 740 },
    deviceScaleFactor: look.scale,
    signedIn: as && (await signInAs(site, as)),
    ...options,
  });
  await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
  await steps?.(page, { pt, en }[look.language]);
  await page.waitForTimeout(SETTLE_MS);
  return page;
}
