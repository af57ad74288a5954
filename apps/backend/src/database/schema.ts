import type { CategoryContent, Point, PointInput, Provenance } from "@ondeixo/contract";
import type { HoursEntry, Municipality } from "@ondeixo/rules";
import type { Generated, JSONColumnType, Kysely } from "kysely";

type CategoriesTable = CategoryContent & {
  /** Set once a moderator rewrites the text, after which releases leave it alone. */
  text_edited: Generated<boolean>;
};

type PointsTable = Omit<PointInput, "hours"> &
  Municipality &
  Provenance & {
    id: Generated<string>;
    hours: JSONColumnType<HoursEntry[]>;
    status: Point["status"];
    version: Generated<number>;
    created_at: Generated<string>;
    updated_at: Generated<string>;
  };

type ImportedRowsTable = {
  identity: string;
  /** Null once the point is removed. */
  point_id: string | null;
  /** The values that imports last wrote. A point that differs from them was edited by a person. */
  fields: JSONColumnType<PointInput & Provenance>;
};

export type Tables = {
  categories: CategoriesTable;
  seeded_categories: { id: string };
  points: PointsTable;
  imported_rows: ImportedRowsTable;
  catalogue_revision: { tag: string };
};

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
