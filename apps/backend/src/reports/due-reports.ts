import { MINUTE_MS } from "@ondeixo/rules";
import { range } from "es-toolkit";
import type { NotNull } from "kysely";
import { fromNow } from "../clock";
import { COMPANY_COLUMNS } from "../database/columns";
import type { Services } from "../services";
import { nextReportAt, scheduledPeriod } from "./periods";
import { sendReport } from "./send-report";

const RETRY_MS = 30 * MINUTE_MS;
/** Several at once, so that a mail server that hangs for one company holds up nobody else. */
const SENDERS = 5;

export async function sendDueReports(services: Services, stopping?: AbortSignal): Promise<void> {
  await Promise.all(
    range(SENDERS).map(async () => {
      while (!stopping?.aborted && (await sendNextDue(services)));
    }),
  );
}

async function sendNextDue(services: Services): Promise<boolean> {
  const { db, clock, logger } = services;
  const company = await claimDueCompany(services);
  if (!company) return false;

  const { id, report_frequency, next_report_at } = company;
  const now = clock();
  try {
    await sendReport(services, company, scheduledPeriod(report_frequency, next_report_at, now));
    await db
      .updateTable("companies")
      .set({ next_report_at: nextReportAt(report_frequency, now), retry_report_at: null })
      .where(({ and }) => and({ id, next_report_at }))
      .execute();
  } catch (error) {
    logger.error({ company: id, cause: String(error) }, "scheduled report not sent");
  }
  return true;
}

/** Setting the retry time is the claim: other servers pass over it, and a failure or crash needs no undoing. */
function claimDueCompany({ db, clock }: Services) {
  const now = fromNow(clock);
  const due = db
    .selectFrom("companies")
    .select("id")
    .where("next_report_at", "<=", now)
    .where((eb) => eb("retry_report_at", "is", null).or("retry_report_at", "<=", now))
    .orderBy("retry_report_at", (order) => order.asc().nullsFirst())
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable("companies")
    .set({ retry_report_at: fromNow(clock, RETRY_MS) })
    .where("id", "=", due)
    .returning(COMPANY_COLUMNS)
    .$narrowType<{ next_report_at: NotNull }>()
    .executeTakeFirst();
}
