import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

const PREFIX = "ondeixo.v1.";
// Android cannot read back a row of over 2 MB, so a long value is kept in parts.
const PART_LENGTH = 500_000;
const MOST_PARTS = 100;

/** Undefined when nothing is stored, or what is stored is damaged. */
export async function readStored<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> {
  try {
    const length = Math.min(Number(await AsyncStorage.getItem(PREFIX + name)), MOST_PARTS);
    const parts = await AsyncStorage.multiGet(
      Array.from({ length }, (_, index) => partKey(name, index)),
    );
    return schema.parse(JSON.parse(parts.map(([, part]) => part).join("")));
  } catch {
    return undefined;
  }
}

export async function writeStored(name: string, value: unknown): Promise<void> {
  const parts = split(JSON.stringify(value));
  const rows = parts.map((part, index): [string, string] => [partKey(name, index), part]);
  // On a full device the app still works; it only remembers less.
  await AsyncStorage.multiSet([...rows, [PREFIX + name, String(parts.length)]]).catch(() => {});
}

const partKey = (name: string, index: number) => `${PREFIX}${name}.${index}`;

function split(text: string): string[] {
  if (text.length <= PART_LENGTH) return [text];
  const cutsACharacter = (text.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff;
  const end = PART_LENGTH + Number(cutsACharacter);
  return [text.slice(0, end), ...split(text.slice(end))];
}
