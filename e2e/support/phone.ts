import type { SignedIn } from "@ondeixo/contract";
import type { Position } from "@ondeixo/rules";
import type { Browser, BrowserContextOptions, Page } from "playwright-core";

export const ALDEOTA = { lat: -3.7385, lon: -38.5052 };

export type PhoneOptions = BrowserContextOptions & {
  /** Null refuses the location permission. */
  position?: Position | null;
  /** Fortaleza's date and time, such as "2027-01-11T10:00". */
  time?: string;
  signedIn?: SignedIn;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
};

export async function openPhone(
  browser: Browser,
  url: URL,
  options: PhoneOptions,
  faults: string[],
): Promise<Page> {
  const { position = ALDEOTA, time, signedIn, prepare, ...overrides } = options;
  const localStorage = signedIn
    ? [{ name: "ondeixo.sign-in", value: JSON.stringify(signedIn) }]
    : [];
  const context = await browser.newContext({
    baseURL: url.origin,
    viewport: { width: 360, height: 740 },
    locale: "en-GB",
    permissions: position ? ["geolocation"] : [],
    geolocation: position ? { latitude: position.lat, longitude: position.lon } : undefined,
    storageState: { cookies: [], origins: [{ origin: url.origin, localStorage }] },
    ...overrides,
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  watchForFaults(page, url, faults);

  // Links to other sites are noted instead of followed.
  await page.addInitScript("window.open = (url) => { window.lastOpened = url }");
  if (time) await page.clock.setSystemTime(`${time}-03:00`);
  await prepare?.(page);
  await page.goto(url.href);
  return page;
}

function watchForFaults(page: Page, site: URL, faults: string[]): void {
  page.on("pageerror", (error) => faults.push(`Uncaught: ${error.stack}`));
  page.on("console", (message) => {
    // The browser itself logs each refused or failed request, which tests cause on purpose.
    const fromBrowser = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !fromBrowser) faults.push(`Console: ${message.text()}`);
  });
  page.on("request", (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith("http") && origin !== site.origin)
      faults.push(`Left the machine: ${request.url()}`);
  });
}

/** As in airplane mode, except that the app's own files still load, as they do on a phone. */
export const cutSignal = (page: Page) => page.route("**/api/**", (route) => route.abort());
