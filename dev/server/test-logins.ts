import { USER_COLUMNS } from "@ondeixo/backend/database/columns";
import { grantModerator, signUp } from "@ondeixo/backend/controllers/accounts.controller";
import type { Services } from "@ondeixo/backend/services";

export const TEST_PASSWORD = "ondeixo-dev";

const NAMES = {
  contributor: "Clara Exemplo",
  moderator: "Moacir Exemplo",
  manager: "Gerusa Exemplo",
  operator: "Otávio Exemplo",
};

export type Role = keyof typeof NAMES;
export const ROLES = Object.keys(NAMES) as Role[];
export const emailOf = (role: Role) => `${role}@example.org`;

export function findTestUser({ db }: Services, role: Role) {
  return db.selectFrom("users").select(USER_COLUMNS).where("email", "=", emailOf(role));
}

export async function addTestLogins(services: Services): Promise<void> {
  for (const role of ROLES) {
    if (await findTestUser(services, role).executeTakeFirst()) continue;
    await signUp(services, {
      email: emailOf(role),
      password: TEST_PASSWORD,
      display_name: NAMES[role],
    });
  }
  await grantModerator(services.db, emailOf("moderator"));
}
