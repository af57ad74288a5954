import { randomUUID } from "node:crypto";
import { hashPassword } from "../../src/auth/passwords";
import { digest, randomCode } from "../../src/auth/secrets";
import { startSignIn } from "../../src/auth/sign-ins";
import { SAMPLE_COLLECTOR } from "./backend";
import { send } from "./route-table";

const password = randomUUID();
const password_hash = await hashPassword(password);

/** A fresh person in each role, and a record of each kind for them to act on. */
export async function createCast({ services, db, app, addPoint }) {
  async function person(fields = {}) {
    const user = await db
      .insertInto("users")
      .values({
        email: `${randomUUID()}@example.org`,
        display_name: "Pessoa",
        password_hash,
        ...fields,
      })
      .returningAll()
      .executeTakeFirst();
    return { ...user, password, ...(await startSignIn(services, user)) };
  }
  const create = async (by, path, body) =>
    (await (await send(app, { method: "POST", path, body }, by)).json()).id;

  const [stranger, owner, spare, moderator] = await Promise.all([
    person(),
    person(),
    person(),
    person({ is_moderator: true }),
  ]);
  const code = randomCode();
  await db
    .insertInto("reset_codes")
    .values({ hash: digest(code), uid: spare.uid, expires_at: "2999-01-01" })
    .execute();
  const { id: approved } = await addPoint({ owner_uid: owner.uid });

  const [manager, rivalManager] = await Promise.all([person(), person()]);
  const company_id = await create(manager, "/company", { name: "Nossa" });
  await create(rivalManager, "/company", { name: "Rival" });
  const operator = await person({ company_id, company_role: "operator" });
  const invite = randomUUID();
  await db
    .insertInto("invites")
    .values({
      id: invite,
      company_id,
      email: spare.email,
      code_hash: digest(code),
      created_at: "now",
    })
    .execute();

  return {
    ...{ manager, rivalManager, operator, invite },
    collector: await create(manager, "/collectors", SAMPLE_COLLECTOR),
    ...{ stranger, owner, spare, moderator, code, approved },
    pending: (await addPoint({ owner_uid: owner.uid, status: "pending" })).id,
    report: await create(stranger, `/points/${approved}/reports`, { kind: "closed" }),
    category: await create(moderator, "/categories", {
      id: `c${code.toLowerCase()}`,
      name_pt: "C",
      name_en: "C",
      group: "other",
    }),
  };
}
