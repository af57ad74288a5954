import type { User } from "@ondeixo/contract";
import { USER_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError } from "../http/api-error";

/** Makes one person's writes take turns until the transaction ends. */
export async function lockUser(db: Db, uid: string): Promise<User> {
  const user = await db
    .selectFrom("users")
    .select(USER_COLUMNS)
    .where("uid", "=", uid)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new ApiError("unauthenticated");
  return user;
}
