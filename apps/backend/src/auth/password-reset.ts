import type { ResetConfirm, ResetRequest } from "@ondeixo/contract";
import { MINUTE_MS } from "@ondeixo/rules";
import { fromNow } from "../clock";
import { ApiError } from "../http/api-error";
import { resetCodeMail } from "../mail/reset-code-mail";
import { inTransaction, type Services } from "../services";
import { hashPassword } from "./passwords";
import { digest, randomCode } from "./secrets";

const CODE_MINUTES = 15;

export async function mailResetCode(
  { db, clock, limits, mailer }: Services,
  { email, language }: ResetRequest,
): Promise<void> {
  const user = await db
    .selectFrom("users")
    .select("uid")
    .where("email", "=", email)
    .executeTakeFirst();
  if (!user) return;
  await limits.spend("resetMailsToRecipient", email);

  const code = randomCode();
  const expires_at = fromNow(clock, CODE_MINUTES * MINUTE_MS);
  await db
    .insertInto("reset_codes")
    .values({ hash: digest(code), uid: user.uid, expires_at })
    .execute();
  await mailer({ to: email, ...resetCodeMail(language, code, CODE_MINUTES) });
}

/** Spends every code of the account, and ends all its sign-ins. */
export async function resetPassword(
  services: Services,
  { email, code, password }: ResetConfirm,
): Promise<void> {
  const password_hash = await hashPassword(password);

  await inTransaction(services, async ({ db, clock }) => {
    const user = await db
      .updateTable("users")
      .set({ password_hash })
      .where("email", "=", email)
      .returning("uid")
      .executeTakeFirst();
    const codes =
      user &&
      (await db.deleteFrom("reset_codes").where("uid", "=", user.uid).returningAll().execute());
    // Throwing undoes both writes.
    if (
      !user ||
      !codes?.some(({ hash, expires_at }) => hash === digest(code) && expires_at > fromNow(clock))
    ) {
      throw new ApiError("bad_code");
    }
    await db.deleteFrom("sign_ins").where("uid", "=", user.uid).execute();
  });
}
