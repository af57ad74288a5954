import type { SignIn, SignUp, SignedIn, User } from "@ondeixo/contract";
import { hashPassword, isPasswordOf } from "../auth/passwords";
import { startSignIn } from "../auth/sign-ins";
import { lockUser } from "../auth/users";
import { deletePoint } from "../catalogue/delete-point";
import { USER_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError } from "../http/api-error";
import { inTransaction, type Services } from "../services";
import { deleteCompany } from "./companies.controller";

export async function signUp(
  services: Services,
  { password, ...person }: SignUp,
): Promise<SignedIn> {
  const user = await services.db
    .insertInto("users")
    .values({ ...person, password_hash: await hashPassword(password) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
  if (!user) throw new ApiError("email_taken");
  return startSignIn(services, user);
}

export async function signIn(
  services: Services,
  credentials: SignIn,
  address: string,
): Promise<SignedIn> {
  const { uid, password_hash } = await checkPassword(services, credentials, address);
  return inTransaction(services, async (within) => {
    // A reset that lands while the password is being checked must shut this sign-in out too.
    const user = await within.db
      .selectFrom("users")
      .select(USER_COLUMNS)
      .where("uid", "=", uid)
      .where("password_hash", "=", password_hash)
      .forShare()
      .executeTakeFirst();
    if (!user) throw new ApiError("wrong_credentials");
    return startSignIn(within, user);
  });
}

/** Approved points stay, without an owner. A manager's company goes with them. */
export async function deleteAccount(
  services: Services,
  { uid, email }: User,
  password: string,
  address: string,
): Promise<void> {
  await checkPassword(services, { email, password }, address);
  await inTransaction(services, async ({ db }) => {
    const { company_id, company_role } = await lockUser(db, uid);
    if (company_id && company_role === "manager") await deleteCompany(db, company_id);
    const unapproved = await db
      .selectFrom("points")
      .select("id")
      .where("owner_uid", "=", uid)
      .where("status", "<>", "approved")
      .forUpdate()
      .execute();
    for (const { id } of unapproved) await deletePoint(db, id);
    await db.deleteFrom("users").where("uid", "=", uid).execute();
  });
}

export function grantModerator(db: Db, email: string) {
  return db
    .updateTable("users")
    .set({ is_moderator: true })
    .where("email", "=", email.trim().toLowerCase())
    .returning(["email", "display_name", "created_at"])
    .executeTakeFirst();
}

/** Failures count by account and address together, so that a stranger cannot lock someone out. */
async function checkPassword(
  { db, limits }: Services,
  { email, password }: SignIn,
  address: string,
) {
  await limits.spend("wrongPasswords", email, address);
  const account = await db
    .selectFrom("users")
    .select(["uid", "password_hash"])
    .where("email", "=", email)
    .executeTakeFirst();
  const isRight = await isPasswordOf(account?.password_hash, password);
  if (!account || !isRight) throw new ApiError("wrong_credentials");
  await limits.forget("wrongPasswords", email, address);
  return account;
}
