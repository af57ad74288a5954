import MiniSearch, { type SearchOptions } from "minisearch";

/** Finds whole texts by their start or by a near spelling, and gives back their items. */
export function createTextIndex<T>(items: readonly T[], textOf: (item: T) => string) {
  const index = new MiniSearch({
    fields: ["text"],
    tokenize: (text) => [text],
    processTerm: (text) => text,
  });
  items.forEach((item, id) => index.add({ id, text: textOf(item) }));

  return (text: string, options: SearchOptions): T[] =>
    index.search(text, options).flatMap(({ id }) => items[id] ?? []);
}
