import { inviteSchema, type Company, type Invite, type User } from "@ondeixo/contract";
import { DAY_MS } from "@ondeixo/rules";
import { digest, randomCode } from "../auth/secrets";
import { lockUser } from "../auth/users";
import { fromNow } from "../clock";
import { ApiError, orNotFound } from "../http/api-error";
import { inviteMail } from "../mail/invite-mail";
import { inTransaction, type Services } from "../services";
import { getCompany } from "./companies.controller";

export const INVITE_DAYS = 7;
const COLUMNS = inviteSchema.keyof().options;

function openInvites({ db, clock }: Services) {
  return db
    .selectFrom("invites")
    .select(COLUMNS)
    .where("accepted", "=", false)
    .where("created_at", ">", fromNow(clock, -INVITE_DAYS * DAY_MS));
}

export function listOpenInvites(services: Services, companyId: string): Promise<Invite[]> {
  return openInvites(services).where("company_id", "=", companyId).orderBy("created_at").execute();
}

/** A new invite replaces any earlier one to that address, once its mail has gone. */
export async function invite(
  services: Services,
  manager: User,
  wanted: Pick<Invite, "id" | "company_id" | "email">,
): Promise<Invite> {
  const { db, clock, limits, mailer } = services;
  const { id, company_id, email } = wanted;
  await limits.spend("invitesFromManager", manager.uid);
  await limits.spend("invitesToRecipient", email);

  const company = await getCompany(db, company_id);
  const code = randomCode();
  const created = await db
    .insertInto("invites")
    .values({ ...wanted, code_hash: digest(code), created_at: fromNow(clock) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
  if (!created)
    return orNotFound(
      await db.selectFrom("invites").select(COLUMNS).where("id", "=", id).executeTakeFirst(),
    );

  const toAddress = db
    .deleteFrom("invites")
    .where("company_id", "=", company_id)
    .where("email", "=", email);
  await mailer({ to: email, ...inviteMail(company, manager, code, INVITE_DAYS) }).catch(
    async (error) => {
      await toAddress.where("id", "=", id).execute();
      throw error;
    },
  );
  await toAddress.where("created_at", "<", created.created_at).execute();
  return created;
}

export async function withdrawInvite(
  { db }: Services,
  companyId: string,
  id: string,
): Promise<void> {
  orNotFound(
    await db
      .deleteFrom("invites")
      .where("id", "=", id)
      .where("company_id", "=", companyId)
      .returning("id")
      .executeTakeFirst(),
  );
}

export async function acceptInvite(
  services: Services,
  { uid }: User,
  code: string,
): Promise<Company> {
  await services.limits.spend("codeGuesses", uid);
  return inTransaction(services, async (within) => {
    const { db } = within;
    if ((await lockUser(db, uid)).company_id) throw new ApiError("already_in_company");
    const found = await openInvites(within)
      .where("code_hash", "=", digest(code))
      .forUpdate()
      .executeTakeFirst();
    if (!found) throw new ApiError("bad_code");

    await db.updateTable("invites").set({ accepted: true }).where("id", "=", found.id).execute();
    await db
      .updateTable("users")
      .set({ company_id: found.company_id, company_role: "operator" })
      .where("uid", "=", uid)
      .execute();
    return getCompany(db, found.company_id);
  });
}
