import { afterAll, afterEach, describe, expect, test } from "vitest";
import { codeIn, createTestBackend, SAMPLE_POINT } from "./support/backend";

const { db, call, addPerson, addPoint, mailTo, time, logs, stop } = await createTestBackend({
  trustProxy: true,
});
afterAll(stop);
afterEach(() => void (time.offset = 0));

const MINUTE = 60_000;
const status = async (reply) => (await reply).status;
const signIn = (credentials, from = "home") =>
  call("POST", "/auth/login", credentials, { "X-Forwarded-For": from });
const refresh = ({ refresh_token }) => call("POST", "/auth/refresh", { refresh_token });

test("an address is matched without case, and nobody can sign up as a moderator", async () => {
  const person = {
    email: " Ana@Example.org",
    password: "oito ou mais",
    display_name: "Ana",
    is_moderator: true,
  };
  expect(await call("POST", "/auth/signup", person)).toMatchObject({
    status: 201,
    body: { user: { email: "ana@example.org", is_moderator: false } },
  });
  expect(
    (await call("POST", "/auth/signup", { ...person, email: "ANA@example.org" })).body.code,
  ).toBe("email_taken");
  expect(await status(signIn({ ...person, email: "ana@EXAMPLE.org" }))).toBe(200);
});

test("a wrong password and an unknown address get the same 400", async () => {
  const { email } = await addPerson();
  const wrong = await signIn({ email, password: "errada" });
  expect(wrong.status).toBe(400);
  expect((await signIn({ email: "nobody@example.org", password: "errada" })).body).toEqual(
    wrong.body,
  );
});

test("a stranger's guesses are stopped without locking the owner out", async () => {
  const person = await addPerson();
  const guesses = await Promise.all(
    Array.from({ length: 15 }, () => status(signIn({ ...person, password: "x" }, "away"))),
  );
  expect(guesses.filter((code) => code === 429)).toHaveLength(5);
  expect(await status(signIn(person, "away"))).toBe(429);
  expect(await status(signIn(person))).toBe(200);
});

test("secrets are stored only as hashes, and never logged", async () => {
  const { password, refresh_token, access_token, email } = await addPerson();
  await signIn({ email, password });
  const kept = JSON.stringify([
    logs,
    await db.selectFrom(["users", "refresh_tokens"]).selectAll().execute(),
  ]);
  expect(kept).toContain("$argon2id$");
  for (const secret of [password, refresh_token, access_token]) expect(kept).not.toContain(secret);
});

describe("tokens", () => {
  test("an access token lasts 15 minutes, and dies with its sign-in", async () => {
    const person = await addPerson();
    time.offset = 16 * MINUTE;
    expect(await status(person.call("GET", "/me"))).toBe(401);
    time.offset = 14 * MINUTE;
    expect(await status(person.call("GET", "/me"))).toBe(200);

    await call("POST", "/auth/logout", person);
    expect(await status(person.call("GET", "/me"))).toBe(401);
    expect(await status(refresh(person))).toBe(401);
  });

  test("a refresh token may be sent again for a moment; later, that ends the sign-in", async () => {
    const first = await addPerson();
    await refresh(first);
    const { body: second } = await refresh(first);
    time.offset = 2 * MINUTE;
    const { body: third } = await refresh(second);
    expect(third.user).toEqual(first.user);

    expect(await status(refresh(first))).toBe(401);
    expect(await status(refresh(third))).toBe(401);
  });
});

describe("a reset code", () => {
  async function askForCode() {
    const person = await addPerson();
    await call("POST", "/auth/reset-request", person);
    await expect.poll(() => mailTo(person.email), { timeout: 10_000 }).toHaveLength(1);
    return {
      person,
      reset: { email: person.email, code: codeIn(mailTo(person.email)[0]), password: "senha nova" },
    };
  }
  const confirm = (reset) => status(call("POST", "/auth/reset-confirm", reset));

  test("works once, and ends every sign-in", async () => {
    const { person, reset } = await askForCode();
    expect(
      (
        await Promise.all([
          confirm(reset),
          confirm({ ...reset, code: ` ${reset.code.toLowerCase()}` }),
        ])
      ).sort(),
    ).toEqual([204, 400]);
    expect(await status(signIn(reset))).toBe(200);
    expect(await status(signIn(person))).toBe(400);
    expect(await status(refresh(person))).toBe(401);
  });

  test("expires after 15 minutes, and is no good for another account", async () => {
    const { person, reset } = await askForCode();
    expect(await confirm({ ...reset, email: (await addPerson()).email })).toBe(400);
    time.offset = 15 * MINUTE;
    expect(await confirm(reset)).toBe(400);
    expect(await status(signIn(person))).toBe(200);
  });

  test("cannot be guessed", async () => {
    const { reset } = await askForCode();
    for (let guess = 0; guess < 10; guess++)
      expect(await confirm({ ...reset, code: `GUESS${guess}` })).toBe(400);
    expect(await confirm(reset)).toBe(429);
  });

  test("is asked for with the same answer for any address, and floods no inbox", async () => {
    const { email } = await addPerson();
    for (const address of ["nobody@example.org", ...Array(7).fill(email)]) {
      expect(await status(call("POST", "/auth/reset-request", { email: address }))).toBe(204);
    }
    const outcomes = () => [
      mailTo(email).length,
      logs.filter((line) => line.includes("reset code not sent")).length,
    ];
    await expect.poll(outcomes, { timeout: 10_000 }).toEqual([5, 2]);
  });
});

test("deleting an account needs the password, and leaves only its approved points, without an owner", async () => {
  const person = await addPerson();
  await addPoint({ owner_uid: person.user.uid });
  await person.call("POST", "/points", SAMPLE_POINT);

  expect(await status(person.call("DELETE", "/me", { password: "errada" }))).toBe(400);
  expect(await status(person.call("DELETE", "/me", person))).toBe(204);
  expect(await db.selectFrom("points").select(["status", "owner_uid"]).execute()).toEqual([
    { status: "approved", owner_uid: null },
  ]);
  expect(await status(person.call("GET", "/me"))).toBe(401);
});
