import { userSchema, type User } from "@ondeixo/contract";
import { useQuery } from "@tanstack/react-query";
import { isEqual } from "es-toolkit/predicate";
import { useSyncExternalStore } from "react";
import { useTypedOrigin } from "../contexts/typed-origin-context";
import { useServices } from "../contexts/services-context";
import { userIn } from "../lib/account";
import { nothing } from "../lib/api/client";
import { privateKeys } from "../lib/private-data";

export function useUser(): User | undefined {
  const { account } = useServices();
  return userIn(useSyncExternalStore(account.subscribe, account.get));
}

/** Keeps the person's roles as the server has them. */
export function useUserSync() {
  const { api, account } = useServices();
  const known = useUser();
  return useQuery({
    queryKey: privateKeys.me(known),
    enabled: known !== undefined,
    async queryFn() {
      const user = await api.get("/me", userSchema);
      const state = account.get();
      if (
        state.status === "signed-in" &&
        state.user.uid === user.uid &&
        !isEqual(state.user, user)
      ) {
        await account.set({ ...state, user });
      }
      return user;
    },
  });
}

export function useSignOut() {
  const { api, account } = useServices();
  const { setPlace } = useTypedOrigin();

  return async () => {
    const state = account.get();
    setPlace(undefined);
    await account.set(undefined);
    // With no signal the tokens are still gone from the phone, and lapse on the server by themselves.
    if (state.status === "signed-in")
      api.post("/auth/logout", nothing, { refresh_token: state.refresh_token }).catch(() => {});
  };
}
