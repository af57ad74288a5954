import { expect, test } from "vitest";
import { CATEGORIES } from "../src/categories";
import { createItemSearch, VOCABULARY } from "../src/search";
import { keyOf, splitWords } from "../src/search/words";

const search = createItemSearch();

test("no term is in two places", () => {
  const keys = VOCABULARY.map(({ term }) => keyOf(splitWords(term)));
  expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
});

test("every term finds its own destination first", () => {
  const strays = VOCABULARY.filter(({ term, destination }) => {
    const [answer] = search(term);
    return (answer?.caveat ?? answer?.id) !== destination;
  });
  expect(strays).toEqual([]);
});

test.each(CATEGORIES)("$id is found by both of its names", ({ id, name_pt, name_en }) => {
  expect([search(name_pt)[0].id, search(name_en)[0].id]).toEqual([id, id]);
});
