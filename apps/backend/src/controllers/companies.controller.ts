import type { Company, CompanySettings, NewCompany, User } from "@ondeixo/contract";
import { lockUser } from "../auth/users";
import { COMPANY_COLUMNS } from "../database/columns";
import type { Db } from "../database/schema";
import { ApiError, orNotFound } from "../http/api-error";
import { nextReportAt } from "../reports/periods";
import { inTransaction, type Services } from "../services";
import { NO_COMPANY } from "./members.controller";

const selectCompany = (db: Db, id: string) =>
  db.selectFrom("companies").select(COMPANY_COLUMNS).where("id", "=", id);

export async function getCompany(db: Db, id: string): Promise<Company> {
  return orNotFound(await selectCompany(db, id).executeTakeFirst());
}

export function createCompany(
  services: Services,
  { uid, email }: User,
  id: string,
  input: NewCompany,
): Promise<Company> {
  return inTransaction(services, async ({ db, clock }) => {
    const { company_id } = await lockUser(db, uid);
    if (company_id === id) return getCompany(db, id);
    if (company_id) throw new ApiError("already_in_company");

    const settings: CompanySettings = {
      report_email: email,
      report_frequency: "weekly",
      report_language: "pt",
      ...input,
    };
    const company = await db
      .insertInto("companies")
      .values({ ...settings, id, next_report_at: nextReportAt(settings.report_frequency, clock()) })
      .returning(COMPANY_COLUMNS)
      .executeTakeFirstOrThrow();
    await db
      .updateTable("users")
      .set({ company_id: id, company_role: "manager" })
      .where("uid", "=", uid)
      .execute();
    return company;
  });
}

export async function editCompany(
  { db, clock }: Services,
  id: string,
  edit: Partial<CompanySettings>,
): Promise<Company> {
  const before = await getCompany(db, id);
  const { report_frequency, report_email } = { ...before, ...edit };
  const rescheduled = report_frequency !== before.report_frequency;
  const edited = await db
    .updateTable("companies")
    .set({
      ...edit,
      report_frequency,
      ...(rescheduled && { next_report_at: nextReportAt(report_frequency, clock()) }),
      ...((rescheduled || report_email !== before.report_email) && { retry_report_at: null }),
    })
    .where("id", "=", id)
    .returning(COMPANY_COLUMNS)
    .executeTakeFirst();
  return orNotFound(edited);
}

/** Collectors, history and invites go with it. */
export async function deleteCompany(transaction: Db, id: string): Promise<void> {
  await selectCompany(transaction, id).forUpdate().execute();
  await transaction.updateTable("users").set(NO_COMPANY).where("company_id", "=", id).execute();
  await transaction.deleteFrom("companies").where("id", "=", id).execute();
}

/** Keeps the company from being deleted until the transaction ends. Take it before any other lock. */
export async function holdCompany(transaction: Db, id: string): Promise<Company> {
  return orNotFound(await selectCompany(transaction, id).forKeyShare().executeTakeFirst());
}
