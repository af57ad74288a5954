import { codeIn } from "@ondeixo/backend/testing/backend";
import { afterEach, expect, test } from "vitest";
import { button, choice, field, tab, text } from "../support/screen";
import { expectCount, expectText, signIn, siteForTests } from "./setup";

const site = await siteForTests({ catalogue: false });
const { addPerson, addPoint, call, mailTo, time } = site.backend;
afterEach(() => void (time.offset = 0));

async function startPoint(signedIn) {
  const page = await site.open("/points/new?category=glass", { signedIn });
  await field(page, "Name of the point").fill("Rascunho");
  await field(page, "Address").fill("Rua Um, 1");
  await button(page, /^Use my location/).click();
  await button(page, "Pin").waitFor();
  return page;
}

test("someone who signs up from a half-filled form comes back to it", async () => {
  const page = await startPoint();
  await button(page, "Sign in to save").click();
  await choice(page, "Create account").click();
  await field(page, "Your name").fill("Bia");
  await field(page, "E-mail").fill("bia@example.org");
  await field(page, "Password").fill("uma senha boa");
  await button(page, "Create account").click();
  await button(page, "Save").click();
  await expectText(page.getByTestId("own-point"), "Rascunho");
});

test("a wrong password keeps the form, and a mailed code resets it", async () => {
  const { email } = await addPerson();
  const page = await site.open("/my-points");
  await button(page, "Sign in").click();
  await choice(page, "Create account").click();
  await button(page, "Create account").click();
  await choice(page, "Sign in").click();
  await signIn(page, { email, password: "esquecida" });
  await expectText(page, "The e-mail or password is wrong.");

  await button(page, "I forgot my password").click();
  await button(page, "Send code").click();
  await expect
    .poll(() => mailTo(email))
    .toMatchObject([{ subject: "Your code to reset your password" }]);
  await field(page, "Code").fill(codeIn(mailTo(email)[0]));
  await field(page, "New password").fill("agora eu lembro");
  await button(page, "Save and sign in").click();
  await expectText(page, "You haven't registered a point yet");
});

test("a connection lost during a refresh signs nobody out, and keeps the form", async () => {
  const page = await startPoint(await addPerson());
  time.offset = 3_600_000;
  await page.route("**/auth/refresh", (route) => route.abort());
  await button(page, "Save").click();
  await expectText(page, "No connection. Try again.");

  await page.unrouteAll();
  await button(page, "Save").click();
  await expectText(page.getByTestId("own-point"), "Rascunho");
});

test.each([
  ["the same person finds the form as it was", true, "Rascunho"],
  ["another person finds it empty", false, ""],
])("when a sign-in ends in the middle of a form, %s", async (_who, same, name) => {
  const person = await addPerson();
  const page = await startPoint(person);
  await call("POST", "/auth/logout", person);
  await button(page, "Save").click();
  await signIn(page, same ? person : await addPerson());
  await button(page, "Save").waitFor();
  expect(await field(page, "Name of the point").inputValue()).toBe(name);
});

test("the next person on the same phone returns to their tab, and sees nothing of the last", async () => {
  const [last, next] = [await addPerson(), await addPerson()];
  await addPoint({ name: "Segredo", status: "pending", owner_uid: last.user.uid });
  const page = await site.open("/my-points", { signedIn: last });
  await expectText(page, "Segredo");

  await tab(page, "More").click();
  await button(page, "Sign out").click();
  await button(page, /^Sign in/).click();
  await page.route("**/me/points", () => {});
  await signIn(page, next);
  await expectText(page, next.email);
  await tab(page, "My points").click();
  await page.getByRole("progressbar").waitFor();

  expect(await page.evaluate("document.body.innerHTML + JSON.stringify(localStorage)")).not.toMatch(
    new RegExp(`Segredo|${last.email}`),
  );
  expect((await call("POST", "/auth/refresh", last)).status).toBe(401);
});

test("deleting the account asks for the password", async () => {
  const person = await addPerson();
  const page = await site.open("/more", { signedIn: person });
  await button(page, "Delete account").click();
  await field(page, "Password").fill(person.password);
  await button(page.getByRole("dialog"), "Delete account").click();
  await expectCount(text(page, person.email), 0);
  expect((await call("POST", "/auth/login", person)).status).toBe(400);
});
