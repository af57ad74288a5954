import { fold, type Position } from "@ondeixo/rules";
import { mapValues } from "es-toolkit";
import { parseDecimal } from "../../files/decimal";
import { readCsv } from "../../files/read-csv";
import { UsageError } from "../../program";
import { isInRegion } from "./region";

export type Address = Position & { street: string; number: string; cep?: string };

const HEADERS = {
  street: ["street", "logradouro", "nome logradouro", "rua", "address", "endereco"],
  number: ["number", "numero", "num endereco", "num"],
  cep: ["cep", "postcode"],
  lat: ["lat", "latitude"],
  lon: ["lon", "lng", "longitude"],
};

/** Without a number column, the number is read from "street, number". */
export function parseAddresses(
  text: string,
  path: string,
): { addresses: Address[]; skipped: number } {
  const known = Object.values(HEADERS).flat();
  const { headers, rows } = readCsv(text, (header) => known.includes(fold(header)));
  const columns = mapValues(HEADERS, (names) =>
    headers.findIndex((header) => names.includes(fold(header))),
  );

  const addresses = rows.flatMap(({ cells, fault }) => {
    const row = mapValues(columns, (column) => cells[column] ?? "");
    const [street = "", number = ""] =
      columns.number < 0 ? row.street.split(/,\s*/) : [row.street, row.number];
    const address = {
      street,
      number,
      cep: row.cep,
      lat: parseDecimal(row.lat),
      lon: parseDecimal(row.lon),
    };
    return !fault && street && /^\d/.test(number) && isInRegion(address) ? [address] : [];
  });
  if (addresses.length === 0) {
    throw new UsageError(
      `${path} has no address in or around Fortaleza. It needs street, number, lat and lon, in decimal degrees.`,
    );
  }
  return { addresses, skipped: rows.length - addresses.length };
}
