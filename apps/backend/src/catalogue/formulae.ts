/**
 * A spreadsheet runs a cell that starts like this, unless an apostrophe stands before it. Text that
 * already has apostrophes there gets one more, so that taking one off always restores it.
 */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
