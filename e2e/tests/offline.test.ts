import { expect, test } from "vitest";
import { cutSignal } from "../support/phone";
import { button, choice, pointCards, text } from "../support/screen";
import { expectCount, expectText, siteForTests } from "./setup";

const site = await siteForTests();
const BANNER = "Offline – showing saved data";
const SAVED_POINTS = "ondeixo.v1.catalogue.points.fortaleza.0";

async function startOnceWithSignal() {
  const page = await site.open("/");
  await button(page, /^Paper,/).waitFor();
  await page.waitForFunction((key) => localStorage[key], SAVED_POINTS);
  return page;
}

test("acceptance check 11: in airplane mode Paper reopens from the cache, with the banner, and Add is disabled", async () => {
  const page = await site.open("/");
  await button(page, /^Paper,/).click();
  await choice(page, "List").click();
  await expectText(page, "Ecoponto do Mar");
  await button(page, "Back").click();

  await page.context().setOffline(true);
  await button(page, /^Paper,/).click();
  await expectText(page, "Ecoponto do Mar");
  await expectText(page, BANNER);

  await choice(page, "Map").click();
  expect(await button(page, "Add · You're offline").isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await expectCount(text(page, BANNER), 0);
});

test("after one start with a signal, categories never opened work with none", async () => {
  const page = await startOnceWithSignal();
  await cutSignal(page);
  for (const category of ["medicines", "lamps"]) {
    await page.goto(`/categories/${category}`);
    await pointCards(page).click();
    await expectText(page, "What it takes");
    await expectText(page, BANNER);
  }
});

test.each([
  [
    "a Wi-Fi login page",
    (route) => route.fulfill({ contentType: "text/html", body: "<h1>Log in</h1>" }),
  ],
  ["a reply of the wrong shape", (route) => route.fulfill({ json: [{ name: 1 }] })],
  [
    "15 seconds of silence",
    (route) => route.request().url().endsWith("/health") && route.continue(),
  ],
])("%s leaves the saved points on screen and on the device", async (_fault, answer) => {
  const page = await startOnceWithSignal();
  const saved = () => page.evaluate((key) => localStorage[key], SAVED_POINTS);
  const before = await saved();

  await page.route("**/api/**", answer);
  await page.goto("/categories/batteries");
  await expectText(page, "Casas Bahia Aldeota");
  await text(page, BANNER).waitFor({ timeout: 30_000 });
  await expectText(page, "Casas Bahia Aldeota");
  expect(await saved()).toBe(before);
});

test.each(['[{"id":', '[{"id":7}]', "null"])(
  "a cache damaged to %s is fetched again",
  async (damage) => {
    const page = await startOnceWithSignal();
    await page.evaluate((value) => {
      for (const key of Object.keys(localStorage))
        if (key.endsWith(".0")) localStorage[key] = value;
    }, damage);
    await page.goto("/categories/batteries");
    await expectText(page, "Casas Bahia Aldeota");
  },
);

test("a first start with no signal offers a retry", async () => {
  const page = await site.open("/", {
    prepare: (page) => page.route("**/api/categories", (route) => route.abort()),
  });
  await expectText(page, "No categories loaded. Pull to retry.");
  await page.unrouteAll();
  await button(page, "Try again").click();
  await expectCount(button(page, /, (\d+|No) points?$/), 23);
});
