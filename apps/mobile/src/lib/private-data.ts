import type { QueryClient } from "@tanstack/react-query";
import { userIn, type Account } from "./account";

/** The start of every query key that holds one person's data. These are never saved to the device. */
export const PRIVATE = "private";

export function forgetOnSignOut(account: Account, client: QueryClient): void {
  account.subscribe(() => {
    if (userIn(account.get())) return;
    client.removeQueries({ queryKey: [PRIVATE] });
    client.getMutationCache().clear();
  });
}
