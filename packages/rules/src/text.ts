/** Lower case, no accents, and single spaces between letters and digits: "Óleo, usado" → "oleo usado". */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** Orders as people expect, with "Regional 2" before "Regional 10", and the same on every engine. */
export function sortByName<T>(items: readonly T[], nameOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: fold(nameOf(item)).replace(/\d+/g, (n) => n.padStart(8, "0")) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
