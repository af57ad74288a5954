import { categorySchema, type CategoryContent } from "@ondeixo/contract";
import type { Db } from "../database/schema";

const COLUMNS = categorySchema.omit({ point_count: true }).keyof().options;

export function listCategories(db: Db): Promise<CategoryContent[]> {
  return db.selectFrom("categories").select(COLUMNS).orderBy("sort").orderBy("id").execute();
}
