/** Points this close that share a category may be the same one. */
export const DUPLICATE_METERS = 30;

type Categorised = { category_ids: readonly string[] };

export function sharesCategory(a: Categorised, b: Categorised): boolean {
  return a.category_ids.some((id) => b.category_ids.includes(id));
}
