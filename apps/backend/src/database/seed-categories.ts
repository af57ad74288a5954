import { CATEGORIES } from "@ondeixo/guide";
import { pick } from "es-toolkit";
import type { Db } from "./schema";

export const CATEGORY_TEXT = [
  "name_pt",
  "name_en",
  "tip_pt",
  "tip_en",
  "guidance_md",
  "guidance_md_en",
] as const;

/** Adds each shipped category once, and keeps its text current until a moderator edits it. */
export async function seedCategories(db: Db): Promise<void> {
  await db.transaction().execute(async (tx) => {
    for (const category of CATEGORIES) {
      if (await isFirstSeeding(tx, category.id)) {
        await tx
          .insertInto("categories")
          .values(category)
          .onConflict((c) => c.doNothing())
          .execute();
      } else {
        await tx
          .updateTable("categories")
          .set(pick(category, CATEGORY_TEXT))
          .where("id", "=", category.id)
          .where("text_edited", "=", false)
          .execute();
      }
    }
  });
}

/** The record outlives the category, so one that a moderator deleted stays deleted. */
async function isFirstSeeding(db: Db, id: string): Promise<boolean> {
  const added = await db
    .insertInto("seeded_categories")
    .values({ id })
    .onConflict((c) => c.doNothing())
    .returning("id")
    .executeTakeFirst();
  return added !== undefined;
}
