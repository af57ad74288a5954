/** Reads "-3.7", "-3,7" and "−3.7°". NaN for anything else. */
export function parseDecimal(cell: string): number {
  const text = cell
    .normalize("NFKC")
    .replace(/^'|[\s°]/g, "")
    .replace(/^[−–]/, "-")
    .replace(",", ".");
  return /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
}
