import { afterAll, afterEach, expect } from "vitest";
import { button, field, pointCards, text } from "../support/screen";
import { startSite } from "../support/site";

/** A site for one test file. Each test fails on a console error or a request to another host. */
export async function siteForTests(options) {
  const site = await startSite(options);
  afterEach(async () => expect(await site.closePhones()).toEqual([]));
  afterAll(site.stop);
  return site;
}

export const expectText = (within, content) =>
  expect.poll(() => text(within, content).count(), { message: `${content}` }).toBeGreaterThan(0);

export const expectCount = (locator, count) =>
  expect.poll(() => locator.count(), { message: `${locator}` }).toBe(count);

export const listedNames = async (within) =>
  (await pointCards(within).allInnerTexts()).map((card) => card.split("\n")[0]);

export async function signIn(page, { email, password }) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}
