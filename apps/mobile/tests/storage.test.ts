import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { readStored, writeStored } from "../src/lib/storage";

test("a value too long for one Android row is stored in parts and reads back whole", async () => {
  const long = "ã𝔘".repeat(700_000);
  await writeStored("long", long);
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
  expect((await readStored("long", z.string())) === long).toBe(true);
});

test("a value of the wrong shape reads as missing", async () => {
  await writeStored("list", { not: "a list" });
  expect(await readStored("list", z.array(z.string()))).toBeUndefined();
});
