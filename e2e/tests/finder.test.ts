import { PAULISTA } from "@ondeixo/backend/testing/backend";
import { FORTALEZA_CENTRE } from "@ondeixo/rules";
import { beforeEach, expect, test } from "vitest";
import { ALDEOTA } from "../support/phone";
import { button, choice, tab, text, toggle } from "../support/screen";
import { expectCount, expectText, listedNames, siteForTests } from "./setup";

const site = await siteForTests({ catalogue: false });
const { db, addPoint } = site.backend;
beforeEach(() => db.deleteFrom("points").execute());

const on = (weekdays, opens, closes) => weekdays.map((weekday) => ({ weekday, opens, closes }));

test("acceptance check 1: with no points, Glass has no pins and the list says so", async () => {
  const page = await site.open("/");
  await button(page, "Glass, No points").click();
  await expectText(page, "No points for this category yet");
  await page.getByTestId("map").waitFor();
  await expectCount(page.getByTestId("map").getByRole("button"), 0);

  await choice(page, "List").click();
  await expectText(page, "No points for this category yet");
  await button(page, "Read the guide").click();
  await expectText(page, "Does not go here");
});

test("acceptance check 4: on Monday at 18:00 a point open until 17:00 reads Closed", async () => {
  const { id } = await addPoint({ hours: on([1], "08:00", "17:00") });
  const page = await site.open(`/points/${id}`, { time: "2027-01-11T18:00" });
  await expectText(page.getByTestId("open-badge"), /^Closed$/);
});

test("acceptance check 10: with location denied, the map centres on Fortaleza and the list is by name", async () => {
  await addPoint({ name: "Zeta", ...FORTALEZA_CENTRE });
  await addPoint({ name: "Álamo", ...ALDEOTA });
  const page = await site.open("/categories/glass", { position: null });
  await expectText(page, "allow location in your phone's settings");

  // The map's buttons take 48 points on the right.
  const middleOf = (box) => box?.x + box?.width / 2;
  await expect
    .poll(() =>
      button(page, /^Zeta ·/)
        .boundingBox()
        .then(middleOf),
    )
    .toBeCloseTo((360 - 48) / 2, -1);
  await button(page, /^Zeta ·/).click({ trial: true });

  await choice(page, "List").click();
  await expect.poll(() => listedNames(page)).toEqual(["Álamo", "Zeta"]);
});

test.each([
  [
    "2027-01-11T12:30",
    [...on([1], "08:00", "12:00"), ...on([1], "14:00", "17:00")],
    "Closed · opens 14:00",
  ],
  [
    "2027-01-15T23:00",
    [...on([5], "18:00", "24:00"), ...on([6], "00:00", "02:00")],
    "Open · closes 02:00",
  ],
  ["2027-01-16T19:00", on([1, 6], "08:00", "17:00"), "Closed · opens Monday 08:00"],
  ["2027-03-25T22:00", on([4], "08:00", "17:00"), "Public holiday: hours may differ"],
  ["2027-03-26T10:00", on([5], "08:00", "17:00"), "Public holiday: hours may differ"],
])(
  "at %s in Fortaleza, a phone set to Lisbon gives Fortaleza's answer",
  async (time, hours, expected) => {
    await addPoint({ hours });
    await expectText(
      await site.open("/categories/glass", { time, timezoneId: "Europe/Lisbon" }),
      expected,
    );
  },
);

test("the badge turns by itself", async () => {
  const { id } = await addPoint({ hours: on([1], "08:00", "17:00") });
  const page = await site.open(`/points/${id}`, { time: "2027-01-11T16:58" });
  await expectText(page.getByTestId("open-badge"), /^Open$/);
  await page.clock.setSystemTime("2027-01-11T17:00-03:00");
  await expectText(page.getByTestId("open-badge"), /^Closed$/);
});

test("the list is nearest first, and filters by category and by open now", async () => {
  await addPoint({
    name: "Aberto",
    lat: -3.8,
    hours: on([1], "08:00", "17:00"),
    category_ids: ["glass", "pet"],
  });
  await addPoint({ name: "Fechado", hours: on([2], "08:00", "17:00") });
  await addPoint({ name: "Sem horário", ...ALDEOTA });
  const page = await site.open("/categories/glass", { time: "2027-01-11T10:00" });
  await choice(page, "List").click();
  await expect.poll(() => listedNames(page)).toEqual(["Sem horário", "Fechado", "Aberto"]);

  await toggle(page, "Open now").click();
  await expectText(page, "1 point with no hours was left out.");
  expect(await listedNames(page)).toEqual(["Aberto"]);

  await toggle(page, "Open now").click();
  await button(page, "Glass: change category").click();
  await choice(page, "PET bottles").click();
  await expect.poll(() => listedNames(page)).toEqual(["Aberto"]);
});

test("a pin opens its point, which can be called and driven to", async () => {
  await addPoint({ name: "Loja", phone: "85987654321" });
  const page = await site.open("/categories/glass");
  await button(page, "Loja · Hours not informed").click();
  await expectText(page, "(85) 98765-4321");

  await button(page, "Directions").click();
  expect(await page.evaluate("lastOpened")).toContain("destination=-3.7275%2C-38.5267");
  const dialled = page.waitForRequest(/^tel:/);
  await button(page, "Call").click();
  expect((await dialled).url()).toBe("tel:+5585987654321");
});

test("an old, approximate point says so, and Directions goes by its address", async () => {
  const { id } = await addPoint({
    name: "A & B",
    coord_precision: "approximate",
    source_name: "Jornal",
    source_date: "2019",
  });
  const page = await site.open(`/points/${id}`);
  await expectText(page, "Source: Jornal · 2019 · confirm before you go");
  await expectText(page, "The position on the map is approximate");
  await button(page, "Directions").click();
  expect(new URL(await page.evaluate("lastOpened")).searchParams.get("destination")).toBe(
    "A & B, Rua de Teste, 1, Fortaleza, CE",
  );
});

test("a cluster zooms in, and shops that share a position are listed", async () => {
  await addPoint({ name: "Loja 1" });
  await addPoint({ name: "Loja 2" });
  await addPoint({ name: "Vizinha", lat: -3.731 });
  const page = await site.open("/categories/glass", { position: null });
  await button(page, "3 points").click();
  await button(page, "2 points").click();
  await expect.poll(() => listedNames(page.getByRole("dialog"))).toEqual(["Loja 1", "Loja 2"]);
});

test("outside Fortaleza only lamps are offered without a banner", async () => {
  await addPoint({ name: "Loja Paulista", ...PAULISTA, category_ids: ["lamps"] });
  const page = await site.open("/categories/batteries", { position: PAULISTA });
  await expectText(page, "This category is only available in Fortaleza.");
  await page.goto("/categories/lamps");
  await expectText(page, "São Paulo, SP");
  await expectCount(text(page, "only available in Fortaleza"), 0);
});

test("the language is Portuguese unless the device is in English, and a choice is kept", async () => {
  const page = await site.open("/", { locale: "es-AR" });
  await tab(page, "Mais").click();
  await choice(page, "English").click();
  await page.goto("/");
  await expectText(page, "Hazardous");
});
