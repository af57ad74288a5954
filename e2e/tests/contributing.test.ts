import { loadAtlas } from "@ondeixo/backend/geo/atlas";
import { beforeEach, expect, test } from "vitest";
import { stubGeocoder } from "../../dev/server/stub-geocoder";
import { ALDEOTA } from "../support/phone";
import { button, choice, field, text, toggle } from "../support/screen";
import { expectCount, expectText, siteForTests } from "./setup";

const site = await siteForTests({
  catalogue: false,
  atlas: { ...(await loadAtlas()), geocoder: stubGeocoder },
});
const { db, addPoint, addPerson } = site.backend;
const contributor = await addPerson();
const moderator = await addPerson({ moderator: true });
const owner_uid = contributor.user.uid;
beforeEach(() => db.deleteFrom("points").execute());

const stored = () => db.selectFrom("points").selectAll().execute();
const sheet = (page) => page.getByRole("dialog");

async function chooseAddress(page, address) {
  await field(page, "Address").fill(address);
  await page.getByTestId("places").getByRole("button").first().click();
}

async function startPoint(path = "/points/new?category=glass", address = "Rua de Exemplo") {
  const page = await site.open(path, { signedIn: contributor });
  await field(page, "Name of the point").fill("Mercadinho");
  await chooseAddress(page, address);
  return page;
}

async function review(name) {
  const page = await site.open("/more", { signedIn: moderator });
  await button(page, "Moderation 1").click();
  await text(page, name).click();
  return page;
}

test("acceptance check 2: a new point is pending in My Points, and absent from the public map", async () => {
  const page = await startPoint("/points/new");
  await button(page, "Choose materials").click();
  await toggle(page, "Glass").click();
  await toggle(page, "PET bottles").click();
  await button(page, "Done").click();
  await button(page, "Add hours").click();
  await button(page, "Save").click();

  await expectText(page.getByTestId("own-point"), "Pending");
  const hours = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opens: "08:00", closes: "17:00" }));
  expect(await stored()).toMatchObject([
    { address: "Rua de Exemplo, 100", category_ids: ["glass", "pet"], hours },
  ]);
  await page.goto("/categories/glass");
  await expectText(page, "No points for this category yet");
});

test("acceptance check 3: once a moderator approves it, its pin is under Glass and under PET", async () => {
  await addPoint({
    name: "Mercadinho",
    owner_uid,
    status: "pending",
    category_ids: ["glass", "pet"],
  });
  const page = await review("Mercadinho");
  await button(page, "Approve").click();
  await expectText(page, "No points are waiting");

  for (const category of ["glass", "pet"]) {
    await page.goto(`/categories/${category}`);
    await expectCount(button(page.getByTestId("map"), /^Mercadinho/), 1);
  }
});

test("acceptance check 5: in another city Batteries cannot be saved, and only Lamps is offered", async () => {
  const page = await startPoint("/points/new?category=batteries", "Sobral");
  await button(page, "Save").click();
  await expectText(page, "Outside Fortaleza only lamp collection points can be registered.");
  await expect.poll(() => button(page, "Save").isDisabled()).toBe(true);
  expect(await stored()).toEqual([]);

  await button(page, "Remove Batteries").click();
  await button(page, "Choose materials").click();
  await expect.poll(() => sheet(page).getByRole("checkbox").allInnerTexts()).toEqual(["Lamps"]);
});

test("acceptance check 6: the phone 12345 shows an error and disables Save", async () => {
  const page = await startPoint();
  await field(page, "Phone (optional)").fill("12345");
  await expectText(page, "Use 10 or 11 digits");
  expect(await button(page, "Save").isDisabled()).toBe(true);
  await field(page, "Phone (optional)").fill("85 3252-1234");
  await expect.poll(() => button(page, "Save").isDisabled()).toBe(false);
});

test("acceptance check 12: changing an approved point's address returns it to pending", async () => {
  const { id } = await addPoint({ owner_uid });
  const page = await site.open(`/points/${id}`, { signedIn: contributor });
  await button(page, "Edit").click();
  await field(page, "Address").fill("Outra Rua, 5");
  await button(page, "Save").click();
  await expectText(page, "move the pin, or confirm that it is right");
  await chooseAddress(page, "Avenida de Exemplo");
  await expectText(page, "takes the point off the map until it is approved again");
  await button(page, "Save").click();
  await expectText(page.getByTestId("own-point"), "Pending");
});

test("an address that we cannot find is saved with a pin, placed by location and then dragged", async () => {
  await addPoint({ name: "Vizinho", ...ALDEOTA });
  const page = await site.open("/points/new?category=glass", { signedIn: contributor });
  await field(page, "Name of the point").fill("Galpão");
  await field(page, "Address").fill("Beco sem nome, 7");
  await expectText(page, "We couldn't find that address");
  await button(page, /^Use my location/).click();
  await expectText(page, "“Vizinho” is within 30 m");

  await button(page, "Pin").dragTo(page.getByTestId("map"), {
    targetPosition: { x: 250, y: 60 },
    steps: 5,
  });
  await expectCount(text(page, "“Vizinho” is within 30 m"), 0);
  await button(page, "Save").click();
  await expectText(page.getByTestId("own-point"), "Beco sem nome, 7");
  expect((await stored()).find(({ name }) => name === "Galpão").lon).toBeGreaterThan(ALDEOTA.lon);
});

test("a double tap, and a second try after a lost reply, save one point", async () => {
  const page = await startPoint();
  await page.route("**/api/points", (route) => route.fetch().then(() => route.abort()));
  await button(page, "Save").dblclick();
  await expectText(page, "No connection. Try again.");
  await page.unrouteAll({ behavior: "wait" });
  await button(page, "Save").click();
  await expectCount(page.getByTestId("own-point"), 1);
  expect(await stored()).toHaveLength(1);
});

test("leaving a changed form asks first", async () => {
  const page = await site.open("/my-points", { signedIn: contributor });
  await button(page, "Add a point").click();
  await field(page, "Name of the point").fill("Rascunho");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  expect(await field(page, "Name of the point").inputValue()).toBe("Rascunho");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expectText(page, "You haven't registered a point yet");
});

test("an edit made while the moderator reads is not approved unseen", async () => {
  const point = await addPoint({ name: "Inocente", owner_uid, status: "pending" });
  const page = await review("Inocente");
  await contributor.call("PUT", `/points/${point.id}`, { ...point, name: "Trocado" });
  await button(page, "Approve").click();
  await expectText(page, "This point changed while you were reading");
  expect(await stored()).toMatchObject([{ status: "pending" }]);
});

test("a rejection needs a reason, which the owner reads before deleting the point", async () => {
  await addPoint({ name: "Mercadinho", owner_uid, status: "pending" });
  const queue = await review("Mercadinho");
  await button(queue, "Reject").click();
  await button(queue, "Cancel").waitFor();
  await button(queue, "Reject").click();
  await expectText(queue, "Fill this in.");
  await field(queue, "Reason").fill("Falta o número");
  await button(queue, "Reject").click();
  await expectText(queue, "No points are waiting");

  const mine = await site.open("/my-points", { signedIn: contributor });
  await expectText(mine, "Falta o número");
  await button(mine, "Delete").click();
  await button(sheet(mine), "Delete").click();
  await expectText(mine, "You haven't registered a point yet");
});

test("a visitor sends a point's hours, and a moderator's correction resolves the report", async () => {
  const { id } = await addPoint();
  const visitor = await site.open(`/points/${id}`);
  await button(visitor, "Send the hours").click();
  await field(visitor, "What are the hours?").fill("Das 7h30 às 17h, com almoço");
  await button(visitor, "Send").click();
  await expectText(visitor, "A moderator will check");

  const page = await site.open("/moderation", { signedIn: moderator });
  await choice(page, "Problems 1").click();
  await button(page, "Edit").click();
  await button(page, "Add hours").click();
  await field(page, "Opens").fill("730");
  await button(page, "Lunch break").click();
  await button(page, "Save").click();
  await expectText(page, "No open problems");
  await visitor.reload();
  await expectText(visitor, "07:30–12:00, 14:00–17:00");
});

test("a moderator previews a new category's guidance, and it can then be searched for", async () => {
  const page = await site.open("/moderation/category", { signedIn: moderator });
  await field(page, "Name").first().fill("Pranchas");
  await field(page, "Name").last().fill("Surfboards");
  await field(page, "Guidance").first().fill("1. Tire a **areia**");
  await button(page, "Preview").first().click();
  await expectText(sheet(page).getByRole("listitem"), "Tire a areia");
  await button(page, "Close").click();
  await button(page, "Save").click();

  await page.getByRole("searchbox").fill("surfboards");
  await expectText(page.getByTestId("findings"), "Surfboards");
});
