import { fold } from "@ondeixo/rules";
import type { Table } from "../../files/table";
import { UsageError } from "../../program";
import { unescapeFormula } from "../formulae";
import { FIELDS, REQUIRED_FIELDS, fieldOf, headerKey, headerKeysOf, type Field } from "./columns";

export type Assignment = { column: string; value: string };
export type Selection = { set?: Assignment[]; where?: Assignment[] };

/** A row's text by field. A field that the file does not have is absent. */
export type FieldTexts = Partial<Record<Field, string>>;
export type SelectedRow = { at: string; fault?: string; texts: FieldTexts };

type CellReader = (cells: string[]) => string;

const FREE_TEXT: Field[] = ["name", "address", "neighbourhood", "note"];
const NO_VALUE = /^([-–—?]+|#?n\/[ad]|na|nan|null|none|sem informa[cç][aã]o|n[aã]o informado)$/i;

export function selectRows(table: Table, { set = [], where = [] }: Selection): SelectedRow[] {
  const readers = [...fieldReaders(table.headers, set)];
  const filters = where.map(({ column, value }) => {
    const read = columnReader(table.headers, column);
    return (cells: string[]) => fold(read(cells)) === fold(value);
  });

  const rows = table.rows.filter(
    ({ cells, fault }) => fault ?? filters.every((test) => test(cells)),
  );
  if (rows.length === 0) {
    throw new UsageError(where.length > 0 ? "No row matches --where." : "The file has no rows.");
  }
  return rows.map(({ at, fault, cells }) => ({
    at,
    fault,
    texts: Object.fromEntries(readers.map(([field, read]) => [field, tidy(field, read(cells))])),
  }));
}

function tidy(field: Field, cell: string): string {
  const text = cell
    .normalize("NFC")
    .replace(/[\u200b\ufeff]/g, "")
    .replaceAll("\u00a0", " ")
    .trim();
  return NO_VALUE.test(text) && !FREE_TEXT.includes(field) ? "" : unescapeFormula(text);
}

function fieldReaders(headers: string[], set: Assignment[]): Map<Field, CellReader> {
  const readers = new Map<Field, CellReader>();
  for (const { column, value } of set) {
    const field = fieldOf(column);
    if (!field)
      throw new UsageError(`--set cannot fill "${column}". It takes: ${FIELDS.join(", ")}.`);
    readers.set(field, templateReader(headers, value));
  }
  // To the left of the street, a "Nº" column counts the rows.
  const streetAt = headers.findIndex((header) => fieldOf(header) === "address");
  const afterStreet = headers.map((header, index) =>
    streetAt >= 0 && index > streetAt ? header : "",
  );
  for (const field of FIELDS) {
    const reader =
      readers.get(field) ??
      findColumn(field === "number" ? afterStreet : headers, headerKeysOf(field));
    if (reader) readers.set(field, reader);
  }

  const missing = REQUIRED_FIELDS.filter((field) => !readers.has(field));
  if (missing.length > 0) {
    throw new UsageError(
      `The file has no column for ${missing.join(", ")}. Its columns are: ${headers.join(", ")}.\n` +
        `Give a value with --set ${missing[0]}=…, or name a column with --set "${missing[0]}={Column}".`,
    );
  }
  return readers;
}

/** In "Ecoponto {Nome}", the braces stand for that column's cell. */
function templateReader(headers: string[], template: string): CellReader {
  const parts = template
    .split(/\{([^{}]+)\}/)
    .map((part, index): CellReader => (index % 2 ? columnReader(headers, part) : () => part));
  return (cells) => parts.map((read) => read(cells)).join("");
}

function columnReader(headers: string[], column: string): CellReader {
  const field = fieldOf(column);
  const reader = findColumn(headers, [headerKey(column), ...(field ? headerKeysOf(field) : [])]);
  if (reader) return reader;
  throw new UsageError(
    `The file has no column "${column}". Its columns are: ${headers.join(", ")}.`,
  );
}

function findColumn(headers: string[], wantedKeys: string[]): CellReader | undefined {
  const keys = headers.map(headerKey);
  const key = wantedKeys.find((wanted) => keys.includes(wanted));
  if (key === undefined) return undefined;
  const index = keys.indexOf(key);
  if (keys.lastIndexOf(key) !== index) {
    throw new UsageError(`Two columns are named "${headers[index]}". Rename or remove one.`);
  }
  return (cells) => cells[index] ?? "";
}
