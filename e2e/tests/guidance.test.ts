import { ADVICE, CATEGORIES, EMERGENCIES } from "@ondeixo/guide";
import { expect, test } from "vitest";
import { cutSignal } from "../support/phone";
import { button, choice, pointCards, tab, text } from "../support/screen";
import { expectCount, expectText, siteForTests } from "./setup";

const site = await siteForTests();

async function openFirstAnswer(query) {
  const page = await site.open("/");
  await page.getByRole("searchbox").pressSequentially(query);
  await page.getByTestId("findings").getByRole("button").first().click();
  return page;
}

async function expectToDial(page, name, number) {
  const dialled = page.waitForRequest(/^tel:/);
  await button(page, name).click();
  expect((await dialled).url()).toBe(`tel:${number}`);
}

test("a search leads to the points", async () => {
  const page = await openFirstAnswer("dorflex vencido");
  await button(page, "Medicines: change category").waitFor();
  await expectText(pointCards(page), /Drogasil|Pague Menos/);
});

test.each([
  ["óleo de motor", "engine-oil"],
  ["seringa usada", "needles"],
])("%s gets an answer of its own, and no map", async (query, id) => {
  const page = await openFirstAnswer(query);
  await page.getByRole("heading", { name: ADVICE[id].title.en }).waitFor();
  await expectCount(button(page, /points/), 0);
});

test("an unknown thing is admitted, and the categories are offered", async () => {
  const page = await site.open("/");
  await page.getByRole("searchbox").fill("xilofonedoiro");
  await expectText(page, "We don't know “xilofonedoiro” yet");
  await expectCount(button(page, /^Glass,/), 1);
});

test.each([
  [/^192/, "192"],
  [/^193/, "193"],
  [/3255-5012/, "+558532555012"],
])("on a first start with no signal, an accident's card dials %s", async (name, number) => {
  const page = await site.open("/", { prepare: cutSignal });
  await page.getByRole("searchbox").fill("criança engoliu pilha");
  await expectText(page.getByTestId("emergency"), EMERGENCIES["swallowed-battery"].title.en);
  await expectToDial(page, name, number);
});

test("with no signal, the Guide and each hazardous article are one tap from an emergency card", async () => {
  const page = await site.open("/", { prepare: cutSignal });
  async function visitEmergency() {
    await button(page, "Emergency").click();
    await expectCount(button(page, /^19[23] /), 2);
    await button(page, "Back").click();
  }
  await tab(page, "Guide").click();
  await visitEmergency();
  for (const { tip_en } of CATEGORIES.filter(({ group }) => group === "hazardous")) {
    await text(page, tip_en).click();
    await expectText(page, "Your right");
    await visitEmergency();
    await button(page, "Back").click();
  }
});

test.each([
  ["oil", /^Engine oil\?/, "engine-oil"],
  ["batteries", "From a car?", "car-battery"],
])("the %s map asks about its dangerous look-alike", async (category, question, id) => {
  const page = await site.open(`/categories/${category}`);
  await button(page, question).click();
  await expectText(page, ADVICE[id].summary.en);
});

test("a hazardous list ends with what else can be done", async () => {
  const page = await site.open("/categories/medicines");
  await choice(page, "List").click();
  await pointCards(page).first().hover();
  await expect
    .poll(() => page.mouse.wheel(0, 2000).then(() => page.getByTestId("other-options").count()))
    .toBe(1);
  await expectText(page.getByTestId("other-options"), /pharmacies/);
});

test("far from every lamp point, Reciclus's locator comes first", async () => {
  const page = await site.open("/categories/lamps", { position: { lat: -2.53, lon: -44.3 } });
  await choice(page, "List").click();
  await expectText(page, "We have no point within 50 km");
  await page.getByRole("link", { name: /Reciclus/ }).click();
  expect(await page.evaluate("lastOpened")).toContain("reciclus.org.br");
});
