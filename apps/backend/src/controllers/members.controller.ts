import { memberSchema, type Member } from "@ondeixo/contract";
import type { Db } from "../database/schema";
import { orNotFound } from "../http/api-error";

export const NO_COMPANY = { company_id: null, company_role: null };

/** The manager comes first. */
export function listMembers(db: Db, companyId: string): Promise<Member[]> {
  return db
    .selectFrom("users")
    .select(memberSchema.keyof().options)
    .where("company_id", "=", companyId)
    .orderBy("company_role")
    .orderBy("display_name")
    .execute();
}

export async function removeOperator(db: Db, companyId: string, uid: string): Promise<void> {
  const removed = await db
    .updateTable("users")
    .set(NO_COMPANY)
    .where("uid", "=", uid)
    .where("company_id", "=", companyId)
    .where("company_role", "=", "operator")
    .returning("uid")
    .executeTakeFirst();
  orNotFound(removed);
}
