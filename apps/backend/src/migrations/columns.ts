import { sql, type ColumnDefinitionBuilder as Column } from "kysely";

export const required = (column: Column) => column.notNull();
export const primaryKey = (column: Column) => column.primaryKey();
export const randomId = (column: Column) => column.primaryKey().defaultTo(sql`gen_random_uuid()`);
export const nowByDefault = (column: Column) => column.notNull().defaultTo(sql`now()`);

export const byDefault = (value: number | boolean | string) => (column: Column) =>
  column.notNull().defaultTo(value);

export const oneOf = (name: string, values: string[]) => (column: Column) =>
  column.notNull().check(sql`${sql.ref(name)} in (${sql.join(values.map((v) => sql.lit(v)))})`);

/** Numbers the rows in order, for paging. */
export const counting = (column: Column) => column.generatedAlwaysAsIdentity();

/** The row goes when its parent does. */
export const belongsTo = (parent: string) => (column: Column) =>
  column.notNull().references(parent).onDelete("cascade");

/** The row stays when the other goes. */
export const mentions = (other: string) => (column: Column) =>
  column.references(other).onDelete("set null");
