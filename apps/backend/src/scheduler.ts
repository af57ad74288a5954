import { DAY_MS } from "@ondeixo/rules";
import { Cron } from "croner";
import { SIGN_IN_IDLE_MS } from "./auth/sign-ins";
import { fromNow } from "./clock";
import { INVITE_DAYS } from "./controllers/invites.controller";
import { sendDueReports } from "./reports/due-reports";
import type { Services } from "./services";

/** Runs now and then each minute. Any number of servers may run it on one database. */
export function startScheduler(services: Services): { stop(): Promise<void> } {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;

  async function tick() {
    try {
      await sendDueReports(services, stopping.signal);
      await deleteExpired(services);
    } catch (error) {
      services.logger.error({ cause: String(error) }, "scheduler failed");
    }
  }
  const job = new Cron("* * * * *", { protect: true }, () => (running = tick()));
  void job.trigger();

  return {
    async stop() {
      job.stop();
      stopping.abort();
      await running;
    },
  };
}

async function deleteExpired({ db, clock }: Services): Promise<void> {
  await db.deleteFrom("sign_ins").where("expires_at", "<", fromNow(clock)).execute();
  await db
    .deleteFrom("refresh_tokens")
    .where("used_at", "<", fromNow(clock, -SIGN_IN_IDLE_MS))
    .execute();
  await db.deleteFrom("reset_codes").where("expires_at", "<", fromNow(clock)).execute();
  await db
    .deleteFrom("invites")
    .where("created_at", "<", fromNow(clock, -INVITE_DAYS * DAY_MS))
    .execute();
}
