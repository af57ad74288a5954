import { importPoints } from "@ondeixo/backend/catalogue/import/import-points";
import type { Database } from "@ondeixo/backend/database/connect";
import { loadAtlas } from "@ondeixo/backend/geo/atlas";
import { createSmtpMailer } from "@ondeixo/backend/mail/mailer";
import { CATALOGUE_FILE } from "@ondeixo/backend/paths";
import { createServices } from "@ondeixo/backend/services";
import { readMapFolder } from "@ondeixo/backend/settings";
import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { addSampleCompany } from "./sample-company";
import { addTestLogins } from "./test-logins";

/** The server's parts for development, with the catalogue and the samples loaded. */
export async function createDevServices(db: Database, smtpUrl: string) {
  const services = createServices({
    db,
    atlas: await loadAtlas(readMapFolder(process.env)),
    logger: pino({ level: process.env.LOG_LEVEL || "warn" }),
    mailer: createSmtpMailer(smtpUrl, "Ondeixo <ondeixo@example.org>"),
    // After a restart the app simply refreshes its token.
    jwtSecret: randomUUID(),
  });
  await importPoints(services, CATALOGUE_FILE, { skipInvalid: true });
  await addTestLogins(services);
  await addSampleCompany(services);
  return services;
}
