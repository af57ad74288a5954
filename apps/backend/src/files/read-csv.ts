import { maxBy, sumBy } from "es-toolkit";
import Papa from "papaparse";
import { UsageError } from "../program";
import type { Table, TableRow } from "./table";

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROWS = 50;

/** The header is the row, under any separator, that has the most cells for which `isKnown` holds. */
export function readCsv(source: string, isKnown: (header: string) => unknown): Table {
  const text = source.replace(/\r+\n?/g, "\n");
  const { delimiter, index, headers } = findHeader(text, isKnown);
  const headerText = headers.join();

  const rows = splitRows(text, delimiter)
    .slice(index + 1)
    .filter(
      ({ cells }) => cells.some((cell) => /[\p{L}\d]/u.test(cell)) && cells.join() !== headerText,
    );
  for (const row of rows) {
    if (row.cells.slice(headers.length).some(Boolean)) {
      row.fault ??= `it has more cells than the header; put quotes around text or numbers that hold ${JSON.stringify(delimiter)}`;
    }
  }
  return { headers, rows };
}

function findHeader(text: string, isKnown: (header: string) => unknown) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    splitRows(text, delimiter, HEADER_SEARCH_ROWS).map(({ cells }, index) => ({
      delimiter,
      index,
      headers: cells,
      known: cells.filter(isKnown).length,
    })),
  );
  const best = maxBy(candidates, ({ known }) => known);
  if (!best || best.known < 2) {
    throw new UsageError(
      `No header row was found in the first ${HEADER_SEARCH_ROWS} lines. docs/data.md lists the column names.`,
    );
  }
  return best;
}

function splitRows(text: string, delimiter: string, preview = 0): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });
  const misquoted = new Set(errors.map(({ row }) => row));
  let line = 1;

  return data.map((cells, index) => {
    const at = `line ${line}`;
    line += 1 + sumBy(cells, (cell) => cell.split("\n").length - 1);
    const fault = misquoted.has(index)
      ? "a quotation mark is not closed where it should be"
      : undefined;
    return { at, cells: cells.map((cell) => cell.trim()), fault };
  });
}
