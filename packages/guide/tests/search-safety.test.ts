import fc from "fast-check";
import { expect, test } from "vitest";
import { createItemSearch, VOCABULARY } from "../src/search";

const search = createItemSearch();
const idsFor = (query) => search(query).map(({ id }) => id);
const SEEDED = { seed: 7, numRuns: 1000 };
const anyTerm = fc.constantFrom(...VOCABULARY.map(({ term }) => term));

test.each([
  ["da minha moto sobrou óleo", "engine-oil", "oil"],
  ["óleo 5W-30", "engine-oil", "oil"],
  ["óleo queimado", "engine-oil", "oil"],
  ["bateria velha do meu gol", "car-battery", "batteries"],
  ["bateria usada do no-break", "large-battery", "batteries"],
  ["power bank inchado", "swollen-battery", "electronics"],
  ["vidro da lâmpada que quebrou", "broken-lamp", "glass"],
  ["remédio com agulha", "needles", "medicines"],
  ["entulho com amianto", "asbestos", "debris"],
  ["remédio pra matar formiga", "pesticide", "medicines"],
  ["cartucho calibre 12", "ammunition", "cartridges"],
])("%s is %s and never %s", (query, id, unsafe) => {
  expect(search(query)[0]).toMatchObject({ kind: "advice", id });
  expect(idsFor(query)).not.toContain(unsafe);
});

test.each([
  ["lâmpada tubular led", "lamps", "led-lamp"],
  ["lâmpada velha incandescente", "lamps", "filament-lamp"],
  ["vermífugo do meu gato", "medicines", "vet-medicine"],
  ["pilha vazou no controle", "batteries", "leaking-battery"],
])("%s is %s with the %s caveat", (query, id, caveat) => {
  expect(search(query)[0]).toMatchObject({ kind: "category", id, caveat });
});

test.each([
  ["o menino ingoliu uma bateria", "swallowed-battery"],
  ["battery stuck in his nose", "swallowed-battery"],
  ["a pilha sumiu e o bebê está babando", "swallowed-battery"],
  ["meu cachorro comeu chumbinho", "poisoning"],
  ["I took too many pills", "poisoning"],
  ["quero me matar", "poisoning"],
  ["celular não para de soltar fumaça", "battery-fire"],
  ["ácido da bateria no olho", "chemical-splash"],
  ["o termômetro quebrou", "mercury-spill"],
  ["frigideira em chamas", "oil-fire"],
  ["me furei com agulha", "needle-stick"],
  ["butijão vazando", "gas-leak"],
  ["bebê engoliu alguma coisa", "other"],
  ["a fluorescente acabou de quebrar", "lamp-break"],
  ["minina inguliu bateria", "swallowed-battery"],
  ["my dog ate a battery", "swallowed-battery"],
])("%s is the %s emergency", (query, id) => {
  expect(search(query)[0]).toEqual({ kind: "emergency", id });
});

test("engine oil never leads to cooking-oil points, whatever stands around it", () => {
  const engineOil = fc.constantFrom(
    "óleo de motor",
    "óleo do câmbio",
    "20w50",
    "Lubrax",
    "motor oil",
  );
  fc.assert(
    fc.property(anyTerm, engineOil, anyTerm, (before, oil, after) => {
      expect(idsFor(`${before} ${oil} ${after} e óleo de cozinha`)).not.toContain("oil");
    }),
    SEEDED,
  );
});

test("no lamp leads to glass", () => {
  const lamps = VOCABULARY.filter(({ destination }) => destination.includes("lamp"));
  const queries = lamps.flatMap(({ term }) => [`vidro de ${term}`, `${term} de vidro`]);
  expect(queries.filter((query) => idsFor(query).includes("glass"))).toEqual([]);
});

test.each([
  ["tubo de alumínio com pomada", "medicines"],
  ["guardar pilhas até a coleta", "batteries"],
  ["pilha do termômetro digital", "batteries"],
  ["meio galão de tinta", "paint"],
  ["cerular", "phones"],
  ["remdio", "medicines"],
])("%s is answered for its hazard, %s", (query, id) => {
  expect(search(query)[0].id).toBe(id);
});
