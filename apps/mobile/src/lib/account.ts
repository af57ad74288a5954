import { signedInSchema, type SignedIn } from "@ondeixo/contract";
import type { TokenStore } from "./platform";

export type AccountState = { status: "signed-out" } | ({ status: "signed-in" } & SignedIn);

export type Account = Awaited<ReturnType<typeof loadAccount>>;

const toState = (signedIn?: SignedIn): AccountState =>
  signedIn ? { ...signedIn, status: "signed-in" } : { status: "signed-out" };

/** Who is signed in on this device. It lives outside React, since the API client needs it too. */
export async function loadAccount(store: TokenStore) {
  const listeners = new Set<() => void>();
  let state = toState(
    await store
      .read()
      .then((text) => signedInSchema.parse(JSON.parse(text ?? "")))
      .catch(() => undefined),
  );

  return {
    get: () => state,
    async set(signedIn: SignedIn | undefined) {
      state = toState(signedIn);
      listeners.forEach((listener) => listener());
      await (signedIn ? store.write(JSON.stringify(signedIn)) : store.clear());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const userIn = (state: AccountState) =>
  state.status === "signed-in" ? state.user : undefined;
