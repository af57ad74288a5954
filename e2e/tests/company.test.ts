import { codeIn } from "@ondeixo/backend/testing/backend";
import { addCompany } from "@ondeixo/backend/testing/company";
import { expect, test } from "vitest";
import { button, choice, field, text, toggle } from "../support/screen";
import { expectCount, expectText, siteForTests } from "./setup";

const site = await siteForTests({ catalogue: false });
const { addPerson, mailTo } = site.backend;

const dotColour = (page) =>
  page.getByTestId("badge-dot").evaluate((dot) => dot.style.backgroundColor);
const [GREEN, RED] = ["rgb(22, 104, 47)", "rgb(173, 35, 24)"];

async function openCollector(signedIn) {
  const page = await site.open("/company", { signedIn });
  await page.getByTestId("collector").click();
  return page;
}

test("acceptance check 7: Full turns the dot red, and the history says who and when", async () => {
  const page = await openCollector((await addCompany(site.backend)).manager);
  await choice(page, "Full").click();
  await expectText(page.getByTestId("history"), "Available → Full");
  await expectText(page.getByTestId("history"), /Gerusa · \d+ \w+ \d{4}, \d\d:\d\d/);
  expect(await dotColour(page)).toBe(RED);

  await button(page, "Back").click();
  await expectText(page.getByTestId("collector"), "Full · just now");
  await toggle(page, "0 Available").click();
  await expectText(page, "No collector matches this filter.");
});

test("acceptance check 8: an operator has the status buttons, and no Edit or Delete", async () => {
  const { manager, addOperator } = await addCompany(site.backend);
  const page = await openCollector(await addOperator());
  await expectCount(page.getByRole("radio"), 3);
  await expectCount(button(page, /Edit|Delete/), 0);
  await expectCount(button(await openCollector(manager), /Edit|Delete/), 2);
});

test("acceptance check 9: the first Send report now sends, and the second says to wait", async () => {
  const { manager } = await addCompany(site.backend);
  const page = await site.open("/company", { signedIn: manager });
  await button(page, "Company settings").click();
  await button(page, "Send report now").click();
  await expectText(page, /^Last sent:/);
  await button(page, "Send report now").click();
  await expectText(page, "Try again in 10 minutes");
  expect(mailTo(manager.email)).toHaveLength(1);
});

test("a status shows at once, rolls back with a message if the save fails, and is disabled offline", async () => {
  const page = await openCollector((await addCompany(site.backend)).manager);
  const requests = [];
  await page.route("**/status", (route) => requests.push(route));
  await choice(page, "Full").click();
  await expect.poll(async () => [await dotColour(page), requests.length]).toEqual([RED, 1]);

  await requests[0].abort();
  await expectText(page, "Not saved. No connection.");
  await expect.poll(() => dotColour(page)).toBe(GREEN);

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  expect(await choice(page, "Full").isDisabled()).toBe(true);
});

test("from a new company, through an invite's e-mail, to the operator's first change and their removal", async () => {
  const [founder, guest] = [await addPerson(), await addPerson({ name: "Otávio" })];
  const manager = await site.open("/company", { signedIn: founder });
  await field(manager, "Company name").fill("Nova Coleta");
  await button(manager, "Create company").click();
  await button(manager, "New collector").click();
  await field(manager, "Label").fill("Doca 9");
  await manager.getByTestId("map").click();
  await button(manager, "Choose materials").click();
  await toggle(manager, "Paper").click();
  await button(manager, "Done").click();
  await button(manager, "Save").click();

  await button(manager, "Company settings").click();
  await button(manager, "Invite an operator").click();
  await field(manager, "E-mail").fill(guest.email);
  await button(manager, "Send").click();
  await button(manager, "Withdraw the invite").waitFor();

  const operator = await site.open("/company", { signedIn: guest });
  await field(operator, "Code from the e-mail").fill(codeIn(mailTo(guest.email)[0]));
  await button(operator, "Join the team").click();
  await text(operator, "Doca 9").click();
  await choice(operator, "Partially full").click();
  await expectText(operator.getByTestId("history"), "Otávio");

  await manager.reload();
  await button(manager, "Remove Otávio").click();
  await button(manager.getByRole("dialog"), "Remove Otávio").click();
  await expectText(manager, "Operator removed");
  await button(operator, "Back").click();
  await expectText(operator, "Have an invite?");
});
