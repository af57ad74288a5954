import { SAMPLE_COLLECTOR, SAMPLE_POINT } from "./backend";
import type { Cast } from "./cast";
import type { Call } from "./send";

export const CALLERS = [
  "visitor",
  "stranger",
  "owner",
  "moderator",
  "manager",
  "operator",
  "rivalManager",
] as const;

type Caller = (typeof CALLERS)[number];
type Refusals = Partial<Record<Caller, number>>;

const ANYONE = {};
const SIGNED_IN = { visitor: 401 };
const only = (...allowed: Caller[]) => ({
  ...Object.fromEntries(
    CALLERS.filter((caller) => !allowed.includes(caller)).map((caller) => [caller, 403]),
  ),
  ...SIGNED_IN,
});

const MANAGERS = only("manager", "rivalManager");
const MEMBERS = only("manager", "operator", "rivalManager");
const OUR_MANAGER = { ...MANAGERS, rivalManager: 404 };
const OUR_MEMBERS = { ...MEMBERS, rivalManager: 404 };
const WITHOUT_COMPANY = { ...SIGNED_IN, manager: 409, operator: 409, rivalManager: 409 };

const CATEGORY = { name_pt: "Brinquedos", name_en: "Toys", group: "donation" };

/**
 * Every route: the status with which it refuses each caller who may not use it, and a valid call
 * on a cast's records.
 */
// prettier-ignore
export const ROUTES: Record<string, [Refusals, ((cast: Cast) => Partial<Call>)?]> = {
  "GET /health": [ANYONE],
  "GET /openapi.json": [ANYONE],
  "GET /docs": [ANYONE],
  "GET /docs/swagger-ui.css": [ANYONE],
  "GET /docs/swagger-ui-bundle.js": [ANYONE],
  "GET /categories": [ANYONE],
  "GET /points": [ANYONE, () => ({ query: { category: "glass", area: "brazil", lat: -3.7, lon: -38.5 } })],
  "GET /points/:id": [ANYONE, (cast) => ({ id: cast.approved })],
  "GET /duplicates": [ANYONE, () => ({ query: { categories: "glass", lat: -3.7, lon: -38.5 } })],
  "GET /geocode": [ANYONE, () => ({ query: { q: "Aldeota" } })],
  "GET /geocode/reverse": [ANYONE, () => ({ query: { lat: -3.75, lon: -38.5 } })],
  "GET /eta": [ANYONE, () => ({ query: { from: "-3.7,-38.5", to: "-3.8,-38.5" } })],

  "POST /auth/signup": [ANYONE, ({ spare }) => ({ body: { email: `new-${spare.email}`, password: spare.password, display_name: "Nova" } })],
  "POST /auth/login": [ANYONE, ({ spare: { email, password } }) => ({ body: { email, password } })],
  "POST /auth/refresh": [ANYONE, ({ spare: { refresh_token } }) => ({ body: { refresh_token } })],
  "POST /auth/logout": [ANYONE, ({ spare: { refresh_token } }) => ({ body: { refresh_token } })],
  "POST /auth/reset-request": [ANYONE, () => ({ body: { email: "nobody@example.org", language: "en" } })],
  "POST /auth/reset-confirm": [ANYONE, ({ spare: { email, password }, code }) => ({ body: { email, password, code } })],
  "GET /me": [SIGNED_IN],
  "DELETE /me": [SIGNED_IN, ({ spare: { password } }) => ({ body: { password } })],

  "GET /me/points": [SIGNED_IN],
  "GET /me/points/:id": [only("owner", "moderator"), (cast) => ({ id: cast.pending })],
  "POST /points": [SIGNED_IN, () => ({ body: { ...SAMPLE_POINT, neighbourhood: "Centro", hours: [], phone: "", note: "" } })],
  "PUT /points/:id": [only("owner", "moderator"), (cast) => ({ id: cast.approved, body: { ...SAMPLE_POINT, note: "Nova", version: 1 } })],
  "DELETE /points/:id": [only("owner", "moderator"), (cast) => ({ id: cast.approved })],
  "POST /points/:id/reports": [ANYONE, (cast) => ({ id: cast.approved, body: { kind: "closed", text: "" } })],

  "GET /moderation/counts": [only("moderator")],
  "GET /moderation/points": [only("moderator"), () => ({ query: { after: 0, limit: 5 } })],
  "GET /moderation/reports": [only("moderator"), () => ({ query: { after: 0, limit: 5 } })],
  "POST /moderation/:id/approve": [only("moderator"), (cast) => ({ id: cast.pending, body: { version: 1 } })],
  "POST /moderation/:id/reject": [only("moderator"), (cast) => ({ id: cast.pending, body: { version: 1, reason: "Não" } })],
  "POST /moderation/:id/confirm": [only("moderator"), (cast) => ({ id: cast.approved, body: { version: 1 } })],
  "POST /moderation/reports/:id/resolve": [only("moderator"), (cast) => ({ id: cast.report })],
  "POST /categories": [only("moderator"), (cast) => ({ body: { ...CATEGORY, id: `new-${cast.category}` } })],
  "PUT /categories/:id": [only("moderator"), (cast) => ({ id: cast.category, body: { ...CATEGORY, guidance_md: "" } })],
  "DELETE /categories/:id": [only("moderator"), (cast) => ({ id: cast.category })],
  "PUT /category-order": [only("moderator"), () => ({ body: { ids: ["pet"] } })],

  "POST /company": [WITHOUT_COMPANY, () => ({ body: { name: "Nova" } })],
  "GET /company": [MEMBERS],
  "PUT /company": [MANAGERS, () => ({ body: { name: "Outra", report_email: "a@example.org", report_frequency: "off", report_language: "en" } })],
  "DELETE /company": [MANAGERS],
  "POST /company/report/send": [MANAGERS],
  "POST /company/invites": [MANAGERS, ({ spare: { email } }) => ({ body: { email } })],
  "GET /company/invites": [MANAGERS],
  "DELETE /company/invites/:id": [OUR_MANAGER, (cast) => ({ id: cast.invite })],
  "GET /company/members": [MANAGERS],
  "DELETE /company/members/:id": [OUR_MANAGER, (cast) => ({ id: cast.people.operator.uid })],
  "POST /company/membership": [WITHOUT_COMPANY, ({ code }) => ({ body: { code } })],
  "DELETE /company/membership": [only("operator")],

  "GET /company/collectors": [MEMBERS],
  "POST /collectors": [MANAGERS, () => ({ body: SAMPLE_COLLECTOR })],
  "GET /collectors/:id": [OUR_MEMBERS, (cast) => ({ id: cast.collector })],
  "PUT /collectors/:id": [OUR_MANAGER, (cast) => ({ id: cast.collector, body: { ...SAMPLE_COLLECTOR, address: "Rua A" } })],
  "DELETE /collectors/:id": [OUR_MANAGER, (cast) => ({ id: cast.collector })],
  "POST /collectors/:id/status": [OUR_MEMBERS, (cast) => ({ id: cast.collector, body: { status: "full" } })],
  "GET /collectors/:id/events": [OUR_MEMBERS, (cast) => ({ id: cast.collector, query: { after: 9, limit: 5 } })],
};

export const allowedCaller = (route: string) =>
  CALLERS.find((caller) => !ROUTES[route]?.[0][caller]) ?? "visitor";

export function requestFor(route: string, cast: Cast): Call {
  const [method = "", path = ""] = route.split(" ");
  return { method, path, ...ROUTES[route]?.[1]?.(cast) };
}
