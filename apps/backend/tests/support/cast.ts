import type { SignedIn, User } from "@ondeixo/contract";
import { randomUUID } from "node:crypto";
import { hashPassword } from "../../src/auth/passwords";
import { digest, randomCode } from "../../src/auth/secrets";
import { startSignIn } from "../../src/auth/sign-ins";
import { SAMPLE_COLLECTOR, type TestBackend } from "./backend";
import { send } from "./send";

const password = randomUUID();
const password_hash = await hashPassword(password);

export type Cast = Awaited<ReturnType<typeof createCast>>;

/** A fresh person in each role, and a record of each kind for them to act on. */
export async function createCast({ services, db, app, addPoint }: TestBackend) {
  async function person(fields: Partial<User> = {}) {
    const user = await db
      .insertInto("users")
      .values({
        email: `${randomUUID()}@example.org`,
        display_name: "Pessoa",
        password_hash,
        ...fields,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...user, password, ...(await startSignIn(services, user)) };
  }
  async function create(by: SignedIn, path: string, body: object): Promise<string> {
    const response = await send(app, { method: "POST", path, body }, by);
    return (await response.json()).id;
  }

  const [stranger, owner, spare, manager, rivalManager] = await Promise.all([
    person(),
    person(),
    person(),
    person(),
    person(),
  ]);
  const company = await create(manager, "/company", { name: "Nossa" });
  await create(rivalManager, "/company", { name: "Rival" });
  const operator = await person({ company_id: company, company_role: "operator" });
  const moderator = await person({ is_moderator: true });

  const [code, invite] = [randomCode(), randomUUID()];
  await db
    .insertInto("reset_codes")
    .values({ hash: digest(code), uid: spare.uid, expires_at: "2999-01-01" })
    .execute();
  await db
    .insertInto("invites")
    .values({
      id: invite,
      company_id: company,
      email: spare.email,
      code_hash: digest(code),
      created_at: "now",
    })
    .execute();
  const { id: approved } = await addPoint({ owner_uid: owner.uid });

  return {
    people: { visitor: undefined, stranger, owner, moderator, manager, operator, rivalManager },
    spare,
    code,
    company,
    invite,
    approved,
    pending: (await addPoint({ owner_uid: owner.uid, status: "pending" })).id,
    report: await create(stranger, `/points/${approved}/reports`, { kind: "closed" }),
    collector: await create(manager, "/collectors", SAMPLE_COLLECTOR),
    category: await create(moderator, "/categories", {
      id: `c${code.toLowerCase()}`,
      name_pt: "C",
      name_en: "C",
      group: "other",
    }),
  };
}
