import { categoryContentSchema, type CategoryContent, type CategoryEdit } from "@ondeixo/contract";
import { sql } from "kysely";
import type { Db } from "../database/schema";
import { CATEGORY_TEXT } from "../database/seed-categories";
import { ApiError, orNotFound } from "../http/api-error";

const COLUMNS = categoryContentSchema.keyof().options;

export function listCategories(db: Db): Promise<CategoryContent[]> {
  return db.selectFrom("categories").select(COLUMNS).orderBy("sort").orderBy("id").execute();
}

/** Refuses unknown ids, and keeps the categories from being deleted until the transaction ends. */
export async function holdCategories(db: Db, ids: string[]) {
  const held = await db
    .selectFrom("categories")
    .select(["id", "nationwide"])
    .where("id", "in", ids)
    .forKeyShare()
    .execute();
  if (held.length < ids.length)
    throw new ApiError("invalid_input", { category_ids: "category_unknown" });
  return held;
}

export async function addCategory(
  db: Db,
  category: CategoryEdit & { id: string },
): Promise<CategoryContent> {
  const added = await db
    .insertInto("categories")
    .values({
      ...category,
      nationwide: false,
      text_edited: true,
      sort: sql`(select coalesce(max(sort), 0) + 10 from categories)`,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
  if (!added) throw new ApiError("category_exists");
  return added;
}

export async function editCategory(
  db: Db,
  id: string,
  edit: CategoryEdit,
): Promise<CategoryContent> {
  const edited = await db
    .updateTable("categories")
    .set((eb) => ({
      ...edit,
      text_edited: eb
        .or([eb.ref("text_edited"), ...CATEGORY_TEXT.map((field) => eb(field, "<>", edit[field]))])
        .$castTo<boolean>(),
    }))
    .where("id", "=", id)
    .returning(COLUMNS)
    .executeTakeFirst();
  return orNotFound(edited);
}

/** Categories that are not named go to the end. */
export async function orderCategories(db: Db, ids: string[]): Promise<void> {
  await db
    .updateTable("categories")
    .set({ sort: sql`10 * coalesce(array_position(${ids}::text[], id), ${ids.length + 1})` })
    .execute();
}

export function deleteCategory(db: Db, id: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    // Deleting first waits for any write that holds the category. Throwing undoes it.
    orNotFound(
      await tx.deleteFrom("categories").where("id", "=", id).returning("id").executeTakeFirst(),
    );
    for (const table of ["points", "collectors"] as const) {
      const holder = await tx
        .selectFrom(table)
        .select("id")
        .where(sql<boolean>`${id} = any(category_ids)`)
        .limit(1)
        .executeTakeFirst();
      if (holder) throw new ApiError("category_in_use");
    }
  });
}
