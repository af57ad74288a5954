import { range } from "es-toolkit";
import { loadAtlas } from "../../src/geo/atlas";
import { buildMapIndex } from "../../src/geo/import/import-map";
import { writeMapIndex } from "../../src/geo/map-index";
import { createScratchFolder } from "./files";
import { writePbf, type MadeUpWay } from "./write-pbf";

/** Metres east and south of the made-up grid's corner. */
export const spot = (east: number, south: number) => ({
  lat: -3.76 - south / 111_195,
  lon: -38.53 + east / 110_952,
});

const along = range(0, 2001, 200);
const road = (name: string, line: MadeUpWay["line"], tags = {}) => ({
  line,
  tags: { highway: "residential", name, ...tags },
});
const eastward = (name: string, south: number, tags = {}) =>
  road(
    name,
    along.map((east) => spot(east, south)),
    tags,
  );
const southward = (name: string, east: number) =>
  road(
    name,
    along.slice(0, 6).map((south) => spot(east, south)),
  );

const WAYS = [
  eastward("Avenida Doutor Thomaz Girassol", 0, { highway: "primary" }),
  eastward("Rua 13 de Março", 200, { oneway: "yes" }),
  eastward("Rua Vinte e Quatro de Junho", 400),
  eastward("Rua 5", 600),
  eastward("Rua Coronel Cravo e Canela", 800, { oneway: "-1" }),
  eastward("Rua Pio XII", 1000),
  southward("Rua A", 0),
  southward("Rua 10", 800),
  southward("Rua A", 2000),
  road("Rua Fechada", [spot(400, 0), spot(400, 200)], { access: "private" }),
  road("Rua da Ilha", [spot(0, 1100), spot(200, 1100)]),
];

const ADDRESSES = [
  ...[100, 500, 1900].map(
    (number) => ["AV DOR TOMAS GIRASSOL", number, "60111-000", spot(number, 15)] as const,
  ),
  ["AV DOR TOMAS GIRASSOL", 1200, "", spot(200, 15)] as const,
  ...[100, 1000].map((number) => ["R 5 (CONJ TESTE)", number, "", spot(number, 610)] as const),
  ...[50, 450].map((number) => ["R 13 DE MARCO", number, "", spot(2000 - number, 210)] as const),
];

function bairro(name: string, west: number, east: number) {
  const corners = [
    spot(west, -100),
    spot(east, -100),
    spot(east, 1200),
    spot(west, 1200),
    spot(west, -100),
  ];
  return {
    type: "Feature",
    properties: { name },
    geometry: { type: "Polygon", coordinates: [corners.map(({ lat, lon }) => [lon, lat])] },
  };
}

export function writeMadeUpMap() {
  const folder = createScratchFolder();
  const rows = ADDRESSES.map(([street, number, cep, { lat, lon }]) =>
    [street, number, cep, lat, lon].join(),
  );
  const features = [bairro("Poente", -100, 1000), bairro("Nascente", 1000, 2100)];
  const files = [
    folder.write("map.osm.pbf", writePbf(WAYS)),
    folder.write("addresses.csv", ["street,number,cep,lat,lon", ...rows].join("\n")),
    folder.write("bairros.geojson", JSON.stringify({ type: "FeatureCollection", features })),
  ];
  return { folder, files };
}

export async function loadMadeUpAtlas() {
  const { folder, files } = writeMadeUpMap();
  await writeMapIndex(folder.path, await buildMapIndex(files));
  return loadAtlas(folder.path).finally(folder.remove);
}
