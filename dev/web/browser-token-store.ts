import type { TokenStore } from "@ondeixo/mobile";

const KEY = "ondeixo.sign-in";

/** Stands in for the phone's keychain. */
export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
