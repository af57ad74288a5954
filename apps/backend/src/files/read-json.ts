import { UsageError } from "../program";

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UsageError(`The file is not valid JSON, or is cut off: ${String(error)}`);
  }
}
