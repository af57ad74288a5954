import { loadMadeUpAtlas, spot } from "@ondeixo/backend/testing/made-up-map";
import { describe, expect, test } from "vitest";
import { button, choice, pointCards } from "../support/screen";
import { expectText, listedNames, siteForTests } from "./setup";

async function searchFrom(page, text) {
  await page.getByRole("searchbox").fill(text);
  await page.getByTestId("places").getByRole("button").first().click();
}

describe("with a full map", async () => {
  const site = await siteForTests({ catalogue: false, atlas: await loadMadeUpAtlas() });
  await site.backend.addPoint({ name: "Contramão", ...spot(200, 200) });
  await site.backend.addPoint({ name: "Adiante", ...spot(1200, 200) });

  test("the list is in straight-line order at once, and settles into driving order once the finger lifts", async () => {
    const page = await site.open("/categories/caps", { position: spot(600, 200) });
    await choice(page, "List").click();
    const asked = new Promise((resolve) => page.route("**/eta?*", resolve));
    await page.goto("/categories/glass");
    await expect.poll(() => listedNames(page)).toEqual(["Contramão", "Adiante"]);

    await pointCards(page).first().hover();
    await page.mouse.down();
    const eta = await asked;
    expect(new URL(eta.request().url()).searchParams.get("from")).toBe("-3.762,-38.525");
    await eta.continue();
    await expectText(page, /km · \d min/);
    expect(await listedNames(page)).toEqual(["Contramão", "Adiante"]);

    await page.mouse.move(180, 700);
    await page.mouse.up();
    await expect.poll(() => listedNames(page)).toEqual(["Adiante", "Contramão"]);
  });

  test("with location denied, a typed address gives distances and driving times", async () => {
    const page = await site.open("/categories/glass", { position: null });
    await button(page, "Type an address").click();
    await searchFrom(page, "treze de marco 1000");
    await expectText(page, "Near Rua 13 de Março, 1000");
    await pointCards(page).filter({ hasText: "Adiante" }).click();
    await expectText(page, /\d+ m · 1 min by car/);
  });
});

describe("with the basic map", async () => {
  const site = await siteForTests();

  test("a typed city finds its lamp points, with times marked as estimates", async () => {
    const page = await site.open("/categories/lamps");
    await button(page, "Search near another place").click();
    await searchFrom(page, "curitiba");
    await pointCards(page).filter({ hasText: "Curitiba, PR" }).click();
    await expectText(page, /~\d+ min by car \(estimate\)/);
  });
});
