import { UsageError } from "../../program";
import { fieldOf } from "./columns";
import { readCsv } from "../../files/read-csv";
import { readText } from "../../files/read-text";
import { readGeoJson } from "./read-geojson";
import type { Table } from "../../files/table";

const MAX_MEGABYTES = 50;
const MAX_ROWS = 50_000;

export async function readTable(path: string): Promise<Table> {
  const text = await readText(path, MAX_MEGABYTES);
  const table = /^\s*[{[]\s*["{]/.test(text) ? readGeoJson(text) : readCsv(text, fieldOf);
  if (table.rows.length > MAX_ROWS) {
    throw new UsageError(`The file has over ${MAX_ROWS} rows. Split it and import each part.`);
  }
  return table;
}
