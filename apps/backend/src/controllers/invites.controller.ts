import { inviteSchema, type Company, type Invite, type User } from "@ondeixo/contract";
import { DAY_MS } from "@ondeixo/rules";
import { digest, randomCode } from "../auth/secrets";
import { lockUser } from "../auth/users";
import { fromNow } from "../clock";
import { ApiError, orNotFound } from "../http/api-error";
import { inviteMail } from "../mail/invite-mail";
import { inTransaction, type Services } from "../services";
import { holdCompany } from "./companies.controller";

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
  const findSentBefore = () =>
    db.selectFrom("invites").select(COLUMNS).where("id", "=", id).executeTakeFirst();
  const sentBefore = await findSentBefore();
  if (sentBefore) return sentBefore;
  await limits.spend("invitesFromManager", manager.uid);
  await limits.spend("invitesToRecipient", email);

  const code = randomCode();
  const { company, created } = await db.transaction().execute(async (tx) => ({
    company: await holdCompany(tx, company_id),
    created: await tx
      .insertInto("invites")
      .values({ ...wanted, code_hash: digest(code), created_at: fromNow(clock) })
      .onConflict((conflict) => conflict.doNothing())
      .returning(COLUMNS)
      .executeTakeFirst(),
  }));
  if (!created) return orNotFound(await findSentBefore());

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
    const withCode = openInvites(within).where("code_hash", "=", digest(code));
    const found = await withCode.executeTakeFirst();
    if (!found) throw new ApiError("bad_code");
    const company = await holdCompany(db, found.company_id);
    if ((await lockUser(db, uid)).company_id) throw new ApiError("already_in_company");
    if (!(await withCode.forUpdate().executeTakeFirst())) throw new ApiError("bad_code");

    await db.updateTable("invites").set({ accepted: true }).where("id", "=", found.id).execute();
    await db
      .updateTable("users")
      .set({ company_id: found.company_id, company_role: "operator" })
      .where("uid", "=", uid)
      .execute();
    return company;
  });
}
