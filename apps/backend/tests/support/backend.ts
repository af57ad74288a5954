import { pointInputSchema } from "@ondeixo/contract";
import { CATEGORIES } from "@ondeixo/guide";
import { once } from "es-toolkit";
import { pino } from "pino";
import { createApp } from "../../src/app";
import { insertPoints, placePoint, type PointValues } from "../../src/catalogue/write-point";
import { loadAtlas } from "../../src/geo/atlas";
import type { Services } from "../../src/services";
import { createScratchDatabase } from "./database";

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

/** The real application on a database of its own. */
export async function createTestBackend(overrides: Partial<Services> = {}) {
  const database = await createScratchDatabase();
  const logs: string[] = [];
  const services: Services = {
    db: database.db,
    atlas: overrides.atlas ?? (await basicAtlas()),
    logger: pino({}, { write: (line) => void logs.push(line) }),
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

  return { ...services, services, database, app, logs, call, addPoint, stop: database.drop };
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;
