import type { User } from "@ondeixo/contract";
import type { QueryClient } from "@tanstack/react-query";
import { userIn, type Account } from "./account";
import { hasCode } from "./api/request-error";

/** Keys for one person's data, which is never saved to the device. */
export const privateKeys = {
  all: ["private"],
  me: (user?: User) => ["private", user?.uid, "/me"],
  of: (user: User | undefined, path: string) => ["private", user?.uid, user?.company_id, path],
};

export function guardPrivateData(account: Account, client: QueryClient): void {
  account.subscribe(() => {
    if (userIn(account.get())) return;
    client.removeQueries({ queryKey: privateKeys.all });
    client.getMutationCache().clear();
  });

  // A refusal means that a role has gone, as when an operator is removed.
  client.getQueryCache().subscribe((event) => {
    if (
      event.type === "updated" &&
      event.action.type === "error" &&
      hasCode(event.action.error, "forbidden")
    ) {
      void client.invalidateQueries({ queryKey: privateKeys.me(userIn(account.get())) });
    }
  });
}
