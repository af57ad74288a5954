import type { Company } from "@ondeixo/contract";
import { MINUTE_MS } from "@ondeixo/rules";
import { fromNow } from "../clock";
import { COMPANY_COLUMNS } from "../database/columns";
import { ApiError } from "../http/api-error";
import type { Services } from "../services";
import { buildReport } from "./build-report";
import { periodUntilNow, type Period } from "./periods";
import { reportMail } from "./report-mail";

const SLOT_MS = 10 * MINUTE_MS;

/** Holds no database connection while the mail server is talking. */
export async function sendReport(
  { db, clock, mailer }: Services,
  company: Company,
  period: Period,
): Promise<Company> {
  await mailer({ to: company.report_email, ...reportMail(await buildReport(db, company, period)) });
  const last_report_at = fromNow(clock);
  await db.updateTable("companies").set({ last_report_at }).where("id", "=", company.id).execute();
  return { ...company, last_report_at };
}

export async function sendReportNow(services: Services, companyId: string): Promise<Company> {
  const { db, clock, limits } = services;
  const row = db.updateTable("companies").where("id", "=", companyId);
  const company = await row
    .set({ manual_report_at: fromNow(clock) })
    .where((eb) =>
      eb("manual_report_at", "is", null).or("manual_report_at", "<=", fromNow(clock, -SLOT_MS)),
    )
    .returning(COMPANY_COLUMNS)
    .executeTakeFirst();
  if (!company) throw new ApiError("report_too_soon");

  try {
    await limits.spend("reportsToRecipient", company.report_email);
    return await sendReport(services, company, periodUntilNow(company.report_frequency, clock()));
  } catch (error) {
    await row.set({ manual_report_at: null }).execute();
    throw error;
  }
}
