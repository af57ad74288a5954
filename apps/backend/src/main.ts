import { pino } from "pino";
import { createApp } from "./app";
import { connect } from "./database/connect";
import { requireCurrentSchema } from "./database/migrate";
import { loadAtlas } from "./geo/atlas";
import { listen } from "./http/listen";
import { createSmtpMailer } from "./mail/mailer";
import { onShutdown, runProgram } from "./program";
import { startScheduler } from "./scheduler";
import { createServices } from "./services";
import { readServerSettings } from "./settings";

await runProgram(async () => {
  const settings = readServerSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL });
  const db = connect(settings.DATABASE_URL);
  await requireCurrentSchema(db);

  const atlas = await loadAtlas(settings.MAP_DIR);
  const services = createServices({
    db,
    atlas,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    jwtSecret: settings.JWT_SECRET,
    trustProxy: settings.TRUST_PROXY,
  });
  const server = await listen(createApp(services), { port: settings.PORT });
  logger.info({ port: server.port, map: atlas.level }, "listening");
  const scheduler = startScheduler(services);

  onShutdown(async () => {
    await Promise.all([server.close(), scheduler.stop()]);
    await db.destroy();
    logger.info("stopped");
  });
});
