import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createItemSearch, VOCABULARY } from "../src/search";

const search = createItemSearch();
const SEEDED = { seed: 7, numRuns: 300 };
const anyTerm = fc.constantFrom(...VOCABULARY.map(({ term }) => term));

describe.each(
  Object.entries({
    "plurals and diminutives": { colchões: "furniture", lampadazinha: "lamps" },
    typos: {
      geladiera: "appliances",
      colxão: "furniture",
      pineu: "tyres",
      guardaroupa: "furniture",
    },
    "unfinished words": { pi: "batteries", lam: "lamps", "óleo de mot": "engine-oil" },
    "models and drug names": {
      "iphone13 pro": "phones",
      "CR 2450": "batteries",
      nebivolol: "medicines",
    },
    sentences: {
      "minha tia quer saber onde deixar um fogão velho": "appliances",
      "where can I take my old couch": "furniture",
    },
    "head nouns": {
      "mesa do notebook": "furniture",
      "glass table": "furniture",
      "laptop box": "cardboard",
      "carregador do notebook": "electronics",
      "samsung geladeira": "appliances",
      "pilha de revistas": "paper",
    },
    "containers and materials": {
      "garrafa pet com óleo usado": "oil",
      "sacola de remédios": "medicines",
      "balde de tinta": "paint",
      "bacia de alumínio": "metals",
      "tampa de garrafa pet": "caps",
      "vidro do fogão": "flat-glass",
    },
    "ordinary words that sound like accidents": {
      "tv queimada": "electronics",
      "remédio que tomei e sobrou": "medicines",
      "remédio para queimadura": "medicines",
      "colírio para o olho": "medicines",
      "celular caiu da mão": "phones",
      "óleo queimado da fritura": "oil",
    },
    denials: {
      "bateria inchou mas sem fumaça": "swollen-battery",
      "lâmpada que não quebrou": "lamps",
    },
  }),
)("%s", (_, cases) => {
  test.each(Object.entries(cases))("%s → %s", (query, id) => {
    expect(search(query)[0]?.id).toBe(id);
  });
});

test.each(["", "  ?", "xyzzy", "bom dia", "unicórnio", "onde jogo fora"])(
  "no guess for %j",
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test("any text gets at most six answers, one for each destination", () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(anyTerm, fc.string(), fc.string({ unit: "binary" }))),
      (parts) => {
        const ids = search(parts.join(" ")).map(({ id }) => id);
        expect(ids.length).toBeLessThanOrEqual(6);
        expect(new Set(ids).size).toBe(ids.length);
      },
    ),
    SEEDED,
  );
});

test("case and accents do not matter", () => {
  fc.assert(
    fc.property(anyTerm, anyTerm, (first, second) => {
      const query = `${first} de ${second}`;
      const plain = query.normalize("NFD").replace(/\p{M}/gu, "").toUpperCase();
      expect(search(plain)).toEqual(search(query));
    }),
    SEEDED,
  );
});
