import assert from "node:assert/strict";
import { readFile, readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { fromRoot, runExpo } from "../server/expo";

const MAX_MEGABYTES = 7;
const STAND_INS =
  /^\/(dev|e2e|bench)\/|node_modules\/(leaflet|protomaps-leaflet|react-native-web)\//;
const REAL_PARTS = [
  "/apps/mobile/index.tsx",
  "/node_modules/react-native-maps/",
  "/node_modules/expo-secure-store/",
];

const output = fromRoot("apps/mobile/dist");
await runExpo("apps/mobile", ["export", "-p", "android", "-p", "ios", "--source-maps"]);

for (const platform of ["android", "ios"]) {
  const folder = join(output, "_expo/static/js", platform);
  const bundle = join(folder, (await readdir(folder)).find((name) => name.endsWith(".hbc")) ?? "");
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundle}.map`, "utf8"));
  const megabytes = (await stat(bundle)).size / 1e6;

  assert.deepEqual(
    sources.filter((source) => STAND_INS.test(source)),
    [],
  );
  for (const part of REAL_PARTS)
    assert(
      sources.some((source) => source.startsWith(part)),
      `${part} is missing`,
    );
  assert(megabytes < MAX_MEGABYTES, `The ${platform} bundle is ${megabytes} MB`);
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
}
