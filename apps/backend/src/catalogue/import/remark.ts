/** Something to tell the operator about one row, which is `at` a line or a feature. */
export type Remark = { at: string; text: string };

/** A row that cannot be imported. */
export class RowError extends Error {}
