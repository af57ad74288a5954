import { listen } from "@ondeixo/backend/http/listen";
import { createTestBackend } from "@ondeixo/backend/testing/backend";
import { userSchema } from "@ondeixo/contract";
import { afterAll, expect, test, vi } from "vitest";
import { loadAccount } from "../../apps/mobile/src/lib/account";
import { createApi } from "../../apps/mobile/src/lib/api/client";

const { app, addPerson, call, logs, time, stop } = await createTestBackend();
const server = await listen(app, { port: 0, host: "127.0.0.1" });
afterAll(() => server.close().then(stop));

async function askFiveTimes(person) {
  const account = await loadAccount({
    read: async () => JSON.stringify(person),
    write: async () => {},
    clear: async () => {},
  });
  const onSignInEnded = vi.fn();
  const api = createApi(`http://127.0.0.1:${server.port}`, account, onSignInEnded);
  logs.length = 0;
  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => api.get("/me", userSchema)),
  );
  return {
    answered: results.filter(({ status }) => status === "fulfilled").length,
    refreshes: logs.filter((line) => line.includes("/auth/refresh")).length,
    sentToSignIn: onSignInEnded.mock.calls.length,
    status: account.get().status,
  };
}

test("five 401s at once make one refresh", async () => {
  const person = await addPerson();
  time.offset += 3_600_000;
  expect(await askFiveTimes(person)).toEqual({
    answered: 5,
    refreshes: 1,
    sentToSignIn: 0,
    status: "signed-in",
  });
});

test("a refused refresh sends the person to Sign-in once", async () => {
  const person = await addPerson();
  await call("POST", "/auth/logout", person);
  expect(await askFiveTimes(person)).toEqual({
    answered: 0,
    refreshes: 1,
    sentToSignIn: 1,
    status: "signed-out",
  });
});
