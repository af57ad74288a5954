import { categorySchema, pointSchema } from "@ondeixo/contract";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { z } from "zod";
import { readStored, writeStored } from "./storage";

export const categoriesSchema = categorySchema.array();
export const pointsSchema = pointSchema.array();

/**
 * What is kept on the device. Fortaleza's categories share one list, since an Ecoponto is in
 * thirteen of them; a nationwide category has its own.
 */
export const catalogueKeys = {
  all: ["catalogue"],
  categories: ["catalogue", "categories"],
  fortaleza: ["catalogue", "points", "fortaleza"],
  nationwide: (categoryId: string) => ["catalogue", "points", "brazil", categoryId],
  pointLists: ["catalogue", "points"],
};

/** One point, fresh from the server. It is not saved, since its list is. */
export const POINT_KEY = "point";

/** Fills the query cache from the device, then saves each list whenever the server changes it. */
export async function restoreCatalogue(client: QueryClient): Promise<void> {
  const saved = new Map<string, unknown>();
  client.setQueryDefaults(catalogueKeys.all, { gcTime: Infinity });

  async function restore<T>(key: QueryKey, schema: z.ZodType<T>) {
    const data = await readStored(key.join("."), schema);
    saved.set(key.join("."), data);
    return client.setQueryData<T>(key, data, { updatedAt: 0 });
  }

  const categories = (await restore(catalogueKeys.categories, categoriesSchema)) ?? [];
  const nationwide = categories.filter((category) => category.nationwide);
  const lists = [
    catalogueKeys.fortaleza,
    ...nationwide.map(({ id }) => catalogueKeys.nationwide(id)),
  ];
  await Promise.all(lists.map((key) => restore(key, pointsSchema)));

  client.getQueryCache().subscribe(({ query: { queryKey, state } }) => {
    const name = queryKey.join(".");
    if (queryKey[0] !== "catalogue" || !state.data || state.data === saved.get(name)) return;
    saved.set(name, state.data);
    void writeStored(name, state.data);
  });
}
