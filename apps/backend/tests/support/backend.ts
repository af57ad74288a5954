import { pointInputSchema } from "@ondeixo/contract";
import { CATEGORIES } from "@ondeixo/guide";
import { once } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { createApp } from "../../src/app";
import { insertPoints, placePoint, type PointValues } from "../../src/catalogue/write-point";
import { grantModerator, signUp } from "../../src/controllers/accounts.controller";
import { loadAtlas } from "../../src/geo/atlas";
import { createSmtpMailer } from "../../src/mail/mailer";
import { createServices, type Services } from "../../src/services";
import { createScratchDatabase } from "./database";
import { SERVER_SETTINGS } from "./programs";
import { startMailCatcher } from "./smtp";

const basicAtlas = once(() => loadAtlas());

export const CENTRO = { lat: -3.7275, lon: -38.5267 };
export const CAUCAIA = { lat: -3.7361, lon: -38.6531 };
export const PAULISTA = { lat: -23.5614, lon: -46.6559 };

export const SAMPLE_POINT = {
  name: "Ponto de teste",
  address: "Rua de Teste, 1",
  ...CENTRO,
  category_ids: ["glass"],
};

export const SAMPLE_COLLECTOR = { label: "Doca", ...CENTRO, category_ids: ["paper"] };

/** The real application on a database of its own. */
export async function createTestBackend(overrides: Partial<Services> = {}) {
  const database = await createScratchDatabase();
  const logs: string[] = [];
  const smtp = await startMailCatcher();
  const time = {
    offset: 0,
    set: (instant: string) => void (time.offset = Date.parse(instant) - Date.now()),
  };
  const services: Services = {
    ...createServices({
      db: database.db,
      atlas: overrides.atlas ?? (await basicAtlas()),
      logger: pino({}, { write: (line) => void logs.push(line) }),
      mailer: createSmtpMailer(smtp.url, SERVER_SETTINGS.MAIL_FROM),
      jwtSecret: SERVER_SETTINGS.JWT_SECRET,
    }),
    clock: () => new Date(Date.now() + time.offset),
    ...overrides,
  };
  const app = createApp(services);

  async function call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const response = await app.request(path, {
      method,
      headers: { "Content-Type": "application/json", ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  function addPoint(fields: Partial<PointValues> = {}) {
    const point = placePoint(
      pointInputSchema.parse({ ...SAMPLE_POINT, ...fields }),
      CATEGORIES,
      services.atlas,
    );
    return insertPoints(services.db, [{ status: "approved", ...fields, ...point }])
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Signs a new person up. Their `call` carries their token. */
  async function addPerson({ moderator = false, name = "Pessoa de Teste" } = {}) {
    const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID() };
    const signedIn = await signUp(services, { ...credentials, display_name: name });
    if (moderator) await grantModerator(services.db, credentials.email);
    const Authorization = `Bearer ${signedIn.access_token}`;
    const callAs: typeof call = (method, path, body, headers) =>
      call(method, path, body, { Authorization, ...headers });
    return { ...credentials, ...signedIn, call: callAs };
  }

  const mailTo = (address: string) => smtp.inbox.filter(({ recipient }) => recipient === address);
  const stop = () => smtp.stop().then(database.drop);
  return {
    ...services,
    services,
    database,
    smtp,
    app,
    logs,
    time,
    call,
    addPoint,
    addPerson,
    mailTo,
    stop,
  };
}

/** The code in a reset or invite e-mail. */
export const codeIn = (mail?: { text?: string }) => /^[A-Z\d]{10}$/m.exec(mail?.text ?? "")?.[0];

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;
