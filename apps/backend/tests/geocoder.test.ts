import { metersBetween } from "@ondeixo/rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { loadAtlas } from "../src/geo/atlas";
import { loadMadeUpAtlas, spot } from "./support/made-up-map";

const { search, reverse } = (await loadMadeUpAtlas()).geocoder;
const AVENUE = "Avenida Doutor Thomaz Girassol";

test.each([
  ["av dr tomaz girassol 1700", `${AVENUE}, 1700`, "interpolated", spot(1700, 0)],
  ["Thomaz Girasol, nº 500", `${AVENUE}, 500`, "address", spot(500, 15)],
  ["Av. Thomaz Girassol, 1.200", `${AVENUE}, 1200`, "interpolated", spot(1200, 0)],
  ["avenida tomas giarssol 300", `${AVENUE}, 300`, "interpolated", spot(300, 0)],
  [
    "Av. Dr. Thomaz Girassol, 700, apto 302, bloco B - Poente, Fortaleza - CE, 60111-000",
    `${AVENUE}, 700`,
    "interpolated",
    spot(700, 0),
  ],
  ["Rua Treze de Março 250", "Rua 13 de Março, 250", "interpolated", spot(1750, 200)],
  ["poente, rua 5, 750, perto da igreja", "Rua 5, 750", "interpolated", spot(750, 600)],
  ["rua 24 d", "Rua Vinte e Quatro de Junho", "street", spot(1000, 400)],
  ["Rua 5, 750", "Rua 5, 750", "interpolated", spot(750, 600)],
  ["rua cinco 750 poente", "Rua 5, 750", "interpolated", spot(750, 600)],
  ["24 de junho, s/n", "Rua Vinte e Quatro de Junho", "street", spot(1000, 400)],
  ["r pio 12", "Rua Pio XII", "street", spot(1000, 1000)],
  ["rua cravo e can", "Rua Coronel Cravo e Canela", "street", spot(1000, 800)],
  ["Rua A, Poente", "Rua A", "street", spot(0, 500)],
  ["rua a nascente", "Rua A", "street", spot(2000, 500)],
  ["Rua 10 esquina com Tomaz Girassol", `Rua 10, esquina com ${AVENUE}`, "corner", spot(800, 0)],
  ["treze de março x rua 10", "Rua 13 de Março, esquina com Rua 10", "corner", spot(800, 200)],
  ["60111000", AVENUE, "postcode", spot(500, 15)],
])("%s is %s", (query, address, precision, position) => {
  const [first] = search(query);
  expect(first).toMatchObject({ address, precision, city: "Fortaleza", state: "CE" });
  expect(first.label).toMatch(/, (Poente|Nascente), /);
  expect(metersBetween(first, position)).toBeLessThan(60);
});

test.each([
  "Rua B, 100, Poente",
  "Rua 11, 100, Poente",
  "Rua 13, 100, Poente",
  "Rua Thomaz Inexistente, 9 - Poente",
  "poen",
])("%s gives the bairro, not another street", (query) =>
  expect(search(query)[0]).toMatchObject({ neighbourhood: "Poente", precision: "neighbourhood" }),
);

test.each(["Rua B", "Rua 11, 100", "", "99999-999"])("%j gives nothing", (query) => {
  expect(search(query)).toEqual([]);
});

test.each([
  ["sao paulo", "São Paulo - SP"],
  ["belo hor", "Belo Horizonte - MG"],
  ["Bom Jesus, RS", "Bom Jesus - RS"],
  ["Palmeira dos Índios", "Palmeira dos Índios - AL"],
  ["Rua 5, 750, Centro, Sobral - CE", "Sobral - CE"],
  ["Campinas, São Paulo", "Campinas - SP"],
  ["crato ceara", "Crato - CE"],
  ["Fortaleza", "Fortaleza - CE"],
])("%s is the municipality %s", (query, label) => {
  expect(search(query)[0]).toMatchObject({ label, precision: "city" });
});

test("a pin is named for its door, street, bairro or town", () => {
  expect(reverse(spot(505, 15)).label).toBe(`${AVENUE}, 500, Poente, Fortaleza - CE`);
  expect(reverse(spot(1500, 420)).address).toBe("Rua Vinte e Quatro de Junho");
  expect(reverse(spot(1500, 1190)).label).toBe("Nascente, Fortaleza - CE");
  expect(reverse({ lat: -3.7361, lon: -38.6531 }).label).toBe("Caucaia - CE");
  expect(reverse({ lat: 38.7, lon: -9.1 })).toBeUndefined();
});

test("any text gets at most six suggestions, each with a real position", () => {
  const word = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(
      "rua",
      "5",
      ",",
      "com",
      "poente",
      "9".repeat(30),
      "constructor",
      "de",
      "girassol",
    ),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const places = search(words.join(" "));
      expect(places.length).toBeLessThanOrEqual(6);
      expect(places.every(({ lat, lon }) => Number.isFinite(lat + lon))).toBe(true);
    }),
    { seed: 6, numRuns: 500 },
  );
});

describe("the basic level", async () => {
  const { geocoder } = await loadAtlas();

  test.each([
    ["Bezerra de Menezes 2450", "Avenida Bezerra de Menezes, 2450"],
    ["Rua Qualquer, 12, José Walter", "Prefeito José Walter"],
    ["conjunto ceara 2", "Conjunto Ceará II"],
    ["av santos dum", "Avenida Santos Dumont"],
    ["curitiba", "Curitiba - PR"],
  ])("finds %s", (query, start) =>
    expect(geocoder.search(query)[0].label).toMatch(new RegExp(`^${start}`)),
  );
});
