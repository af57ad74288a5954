import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { loadAsync } from "expo-font";
import { router } from "expo-router";
import { startTranslations } from "../i18n";
import { loadAccount } from "./account";
import { createApi } from "./api/client";
import type { Platform } from "./platform";
import { loadPreferences } from "./preferences";
import { guardPrivateData } from "./private-data";
import { createQueryClient, followDevice } from "./query-client";
import { restoreCatalogue } from "./saved-catalogue";

export type Services = Awaited<ReturnType<typeof startUp>>;

/** Runs behind the splash screen. It reads only the device, and never waits for the network. */
export async function startUp({ apiUrl, tokens }: Platform) {
  const queryClient = createQueryClient();
  followDevice(apiUrl);

  const [preferences, account] = await Promise.all([
    loadPreferences(),
    loadAccount(tokens),
    restoreCatalogue(queryClient),
    // The system typeface is better than no app.
    loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold }).catch(() => {}),
  ]);
  await startTranslations(preferences.get().language);
  guardPrivateData(account, queryClient);

  const api = createApi(apiUrl, account, () => router.navigate("/sign-in"));
  return { api, account, queryClient, preferences };
}
