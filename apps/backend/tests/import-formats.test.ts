import iconv from "iconv-lite";
import { afterAll, expect, test } from "vitest";
import { importPoints } from "../src/catalogue/import/import-points";
import { createTestBackend } from "./support/backend";
import { createScratchFolder } from "./support/files";

const { db, services, stop } = await createTestBackend();
const folder = createScratchFolder();
afterAll(() => stop().then(folder.remove));

async function read(contents, options) {
  await db.deleteFrom("imported_rows").execute();
  await db.deleteFrom("points").execute();
  const report = await importPoints(services, folder.write("list.txt", contents), options);
  expect(report.invalid).toEqual([]);
  return db.selectFrom("points").selectAll().orderBy("name").execute();
}

const SHEET = [
  "Pontos de coleta, janeiro;;;;;",
  ";;;;;",
  "NOME;Endereço;Latitude;Longitude;Materiais;Data",
  'Estação São João;"Praça da Sé, 10";-3,7275;-38,5267;Vidro, lâmpadas e pilhas;24/09/2024',
  ";;;;;",
].join("\r\n");

const STATION = {
  name: "Estação São João",
  address: "Praça da Sé, 10",
  lat: -3.7275,
  lon: -38.5267,
  city: "Fortaleza",
  category_ids: ["glass", "lamps", "batteries"],
};

test.each([
  ["UTF-8", SHEET],
  ["UTF-8 with a byte order mark", `\ufeff${SHEET}`],
  ["Windows-1252", iconv.encode(SHEET, "windows-1252")],
  ["UTF-16 with tabs", iconv.encode(SHEET.replaceAll(";", "\t"), "utf-16")],
  ["a separator hint", `sep=;\n${SHEET}`],
  ["decomposed accents", SHEET.normalize("NFD")],
  ...["2024-09-24T10:00:00", "9/24/2024", "24.09.24", "24 de setembro de 2024", "24-Sep-2024"].map(
    (date) => [date, SHEET.replace("24/09/2024", date)],
  ),
])("a Brazilian spreadsheet with %s reads like a clean file", async (_form, contents) => {
  expect(await read(contents)).toMatchObject([{ ...STATION, source_date: "2024-09-24" }]);
});

test("a GeoJSON layer imports with --where and --set", async () => {
  const feature = (Nome, Categoria) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [-38.5267, -3.7275, 0] },
    properties: { Nome, Categoria, Rua: "Praça da Sé", Número: 10, x: 551889.8, y: 9585201.6 },
  });
  const layer = {
    type: "FeatureCollection",
    features: [feature("São João", "Estação"), feature("Pequena", "Mini Estação")],
  };
  const options = {
    where: [{ column: "categoria", value: "estacao" }],
    set: [
      { column: "name", value: "Estação {Nome}" },
      { column: "categorias", value: "glass|lamps|batteries" },
    ],
  };
  expect(await read(JSON.stringify(layer), options)).toMatchObject([STATION]);
});

test.each([
  ["", "No header row"],
  ["nome,endereco,lat,lon\nA,B,1,2", "no column for category_ids"],
  ["nome,nome,endereco,lat,lon,materiais\nA,B,C,1,2,pet", 'Two columns are named "nome"'],
  ["nome,endereco,lat,lon,materiais\n", "no rows"],
  ['{"type":"FeatureCollection","features":[{', "cut off"],
  ['{"a":1}', "not a GeoJSON FeatureCollection"],
  [`nome,endereco\n${"a,b\n".repeat(50_001)}`, "over 50000 rows"],
  [
    Buffer.from("PK\x03\x04\x14\0\0\0\x08\0\0\0!\0\x01\x02\x03\x05\0\0\x07".repeat(20), "latin1"),
    "not a text file",
  ],
])("unusable file %# gets a message naming the cause", async (contents, cause) => {
  await expect(read(contents)).rejects.toThrow(cause);
});

test("a column that counts the rows is no house number, and a doubtful phone costs only the phone", async () => {
  const rows = [
    "Nº;Nome;Endereço;Lat;Lon;Materiais;Fone",
    "1;Alfa;Praça da Sé;-3,73;-38,52;Papéis;3252-1234",
    "2;Beta;Rua B 2;-3,75;-38,52;Remédios vencidos;(85) 3252-1234 / 99999-8888",
  ];
  expect(await read(rows.join("\n"))).toMatchObject([
    { address: "Praça da Sé", phone: null },
    { address: "Rua B 2", phone: "8532521234" },
  ]);
});
