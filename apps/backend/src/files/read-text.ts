import iconv from "iconv-lite";
import { detect } from "jschardet";
import { readFile, stat } from "node:fs/promises";
import { UsageError } from "../program";

// Left to consider every encoding, a detector takes some short Portuguese files for Baltic ones.
const detectEncodings = ["UTF-8", "UTF-8-SIG", "UTF-16", "UTF-16LE", "windows-1252"];

export async function readText(path: string, maxMegabytes: number): Promise<string> {
  if ((await fileSize(path)) > maxMegabytes * 1e6) {
    throw new UsageError(`${path} is over ${maxMegabytes} MB. Split it into smaller files.`);
  }
  const bytes = await readFile(path);
  const { encoding } = detect(bytes, { detectEncodings });
  if (!encoding) throw new UsageError(`${path} is not a text file. Save a workbook as CSV first.`);
  return iconv.decode(bytes, encoding.replace("-SIG", ""));
}

export async function fileSize(path: string): Promise<number> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new UsageError(`There is no file at ${path}.`);
  return stats.size;
}
