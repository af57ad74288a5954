import { z } from "zod";
import { readStored, writeStored } from "./storage";

const preferencesSchema = z
  .object({ language: z.enum(["pt", "en"]), finderView: z.enum(["map", "list"]) })
  .partial();

type Preferences = z.infer<typeof preferencesSchema>;
export type FinderView = NonNullable<Preferences["finderView"]>;

export async function loadPreferences() {
  let current = (await readStored("preferences", preferencesSchema)) ?? {};
  return {
    get: () => current,
    set(changes: Preferences) {
      current = { ...current, ...changes };
      void writeStored("preferences", current);
    },
  };
}
