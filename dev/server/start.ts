import { listen } from "@ondeixo/backend/http/listen";
import { onShutdown, runProgram } from "@ondeixo/backend/program";
import { startScheduler } from "@ondeixo/backend/scheduler";
import { startMailCatcher } from "@ondeixo/backend/testing/smtp";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { createDevApi } from "./api";
import { openDevDatabase } from "./database";
import { spawnExpo } from "./expo";
import { freePort, untilAnswering } from "./ports";
import { createDevServices } from "./services";
import { ROLES, TEST_PASSWORD, emailOf } from "./test-logins";

await runProgram(async () => {
  const forPhone = process.argv.includes("--phone");
  const { BASEMAP_FILE, DEV_DATABASE } = process.env;
  const ports = { api: await freePort("PORT", 3000), app: await freePort("APP_PORT", 8081) };
  const apiUrl = `http://${forPhone ? addressOnNetwork() : "127.0.0.1"}:${ports.api}`;

  const { db, printableUrl } = await openDevDatabase(DEV_DATABASE || "ondeixo_dev");
  const mail = await startMailCatcher();
  const services = await createDevServices(db, mail.url);
  const scheduler = startScheduler(services);
  const api = await listen(createDevApi(services, mail.inbox, ports.app, BASEMAP_FILE), {
    port: ports.api,
    host: forPhone ? "0.0.0.0" : "127.0.0.1",
  });

  const start = ["start", "--port", String(ports.app)];
  const env = {
    API_URL: apiUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_BASEMAP_URL: BASEMAP_FILE && `${apiUrl}/basemap.pmtiles`,
  };
  const bundler = forPhone
    ? spawnExpo("apps/mobile", [...start, "--dev-client"], { env, stdio: "inherit" })
    : spawnExpo("dev", [...start, "--web", "--localhost"], {
        env,
        stdio: ["ignore", "ignore", "pipe"],
      });
  // Metro warns at length about three images in Leaflet's style sheet that the map does not use.
  bundler.stderr?.on(
    "data",
    (text: Buffer) =>
      /leaflet\.css|Skipping web setup/.test(`${text}`) || process.stderr.write(text),
  );

  const exited = once(bundler, "exit");
  onShutdown(async () => void bundler.kill());

  const summary = `
Ondeixo is running. Ctrl-C stops it.

  App        ${forPhone ? "open the development build on a phone on this network" : `http://localhost:${ports.app}`}
  API        ${apiUrl}/docs
  Map data   ${services.atlas.level} (see docs/map-data.md)
  Database   ${printableUrl}
  Inbox      ${apiUrl}/inbox
  Logins     ${ROLES.map(emailOf).join(", ")}
  Password   ${TEST_PASSWORD}
`;
  console.log("Starting the app's bundler…");
  void untilAnswering(ports.app).then(() => console.log(summary));

  const [code] = await exited;
  await Promise.all([api.close(), scheduler.stop()]);
  await mail.stop();
  await db.destroy();
  process.exit(bundler.killed ? 0 : code);
});

function addressOnNetwork(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === "IPv4" && !each.internal)?.address ?? "127.0.0.1"
  );
}
