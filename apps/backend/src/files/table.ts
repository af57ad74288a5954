/** A file's contents before any meaning is given to them. */
export type Table = { headers: string[]; rows: TableRow[] };

export type TableRow = {
  /** "line 12" or "feature 3". */
  at: string;
  cells: string[];
  /** Why the row's shape cannot be trusted. */
  fault?: string;
};
