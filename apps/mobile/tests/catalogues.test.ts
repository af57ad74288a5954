import { flattenObject, mapValues } from "es-toolkit";
import { en, pt } from "../src/i18n/catalogues";

const placeholders = (catalogue) =>
  mapValues(flattenObject(catalogue), (text) => (text.match(/{{.+?}}/g) ?? []).sort());

test("both languages have every text, with the same placeholders", () => {
  expect(placeholders(en)).toEqual(placeholders(pt));
  expect(Object.values(flattenObject({ pt, en }))).not.toContain("");
});
