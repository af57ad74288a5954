import { CITY_OUTLINE } from "@ondeixo/rules";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { createCityTest } from "../src/geo/boundary";
import { buildMapIndex } from "../src/geo/import/import-map";
import { PAULISTA } from "./support/backend";
import { spot, writeMadeUpMap } from "./support/made-up-map";
import { runToEnd } from "./support/programs";
import { writePbf } from "./support/write-pbf";

const { folder, files } = writeMadeUpMap();
afterAll(folder.remove);

const [pbf] = files;
const cutOff = folder.write("cut.osm.pbf", readFileSync(pbf).subarray(0, -40));
const street = (name, line) => ({ line, tags: { highway: "primary", name } });
const farAway = street("Rua Longe", [PAULISTA, { ...PAULISTA, lat: -23.57 }]);

test("import-map shows progress, and a failed run keeps the index that was there", async () => {
  const importMap = (...paths) =>
    runToEnd("cli/admin.ts", ["import-map", ...paths], { MAP_DIR: folder.path });
  const index = () => readFileSync(join(folder.path, "index.json"), "utf8");

  expect((await importMap(...files)).stdout).toContain("map.osm.pbf: 100%");
  const before = index();
  expect(await importMap(cutOff)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.*cut off.\n$/),
  });
  expect(index()).toBe(before);
});

test.each([
  [[folder.write("page.osm.pbf", "<html>Not found</html>")], "not an OpenStreetMap PBF"],
  [[folder.write("empty.osm.pbf", "")], "not an OpenStreetMap PBF"],
  [[folder.write("far.osm.pbf", writePbf([farAway]))], "no streets in or around Fortaleza"],
  [[pbf, pbf], "exactly one"],
  [[pbf, "map.zip"], "is not an .osm.pbf"],
  [[pbf, "missing.csv"], "no file"],
  [
    [pbf, folder.write("utm.csv", "street,number,lat,lon\nRua A,1,9585201,551889")],
    "decimal degrees",
  ],
  [[pbf, folder.write("points.geojson", '{"features":[]}')], "bairros"],
])("wrong files %# get a clear error", async (paths, message) => {
  await expect(buildMapIndex(paths)).rejects.toThrow(message);
});

test("a regional extract keeps only Fortaleza and its surroundings", async () => {
  const extract = folder.write(
    "region.osm.pbf",
    writePbf([farAway, street("Rua Perto", [spot(0, 0), spot(100, 0), PAULISTA])]),
  );
  const { streets, roads } = await buildMapIndex([extract]);
  expect(streets.map(({ names }) => names)).toEqual([["Rua Perto"]]);
  expect(roads).toMatchObject([{ meters: expect.closeTo(100, 0) }]);
});

test("the exact boundary overrules the outline at its edge", () => {
  const [lat, lon] = CITY_OUTLINE.reduce((west, corner) => (corner[1] < west[1] ? corner : west));
  const shiftedEast = CITY_OUTLINE.map(([y, x]) => [y, x + 0.0009]);
  const justInside = { lat, lon: lon + 0.0003 };
  expect([createCityTest([])(justInside), createCityTest([shiftedEast])(justInside)]).toEqual([
    true,
    false,
  ]);
});
