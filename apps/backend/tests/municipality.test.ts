import { expect, test } from "vitest";
import { loadAtlas } from "../src/geo/atlas";

const { municipalityAt } = await loadAtlas();

test.each([
  ["Praça do Ferreira", -3.7275, -38.5267, "Fortaleza CE"],
  ["the end of a pier", -3.7165, -38.5175, "Fortaleza CE"],
  ["just over the western boundary", -3.742, -38.625, "Caucaia CE"],
  ["Avenida Paulista", -23.5614, -46.6559, "São Paulo SP"],
  ["Manaus", -3.119, -60.0217, "Manaus AM"],
  ["Primavera do Leste, filed under a neighbour", -15.556, -54.298, "Primavera do Leste MT"],
  ["Foz do Iguaçu", -25.54, -54.58, "Foz do Iguaçu PR"],
  ["Ciudad del Este", -25.505, -54.645, null],
  ["Buenos Aires", -34.6, -58.38, null],
  ["the open Atlantic", -2, -37, null],
  ["swapped coordinates", -38.5267, -3.7275, null],
])("%s", (_place, lat, lon, expected) => {
  const found = municipalityAt({ lat, lon });
  expect(found && `${found.city} ${found.state}`).toBe(expected);
});

test("a named city settles a close call, but cannot claim Fortaleza or a far place", () => {
  const edgeOfBelem = { lat: -1.405, lon: -48.43 };
  expect(municipalityAt({ ...edgeOfBelem, city: "belem" }).city).toBe("Belém");
  expect(municipalityAt({ ...edgeOfBelem, city: "Recife" }).state).toBe("PA");
  expect(municipalityAt({ lat: -3.742, lon: -38.625, city: "Fortaleza" }).city).toBe("Caucaia");
});
