import { startSignIn } from "@ondeixo/backend/auth/sign-ins";
import { addSampleCompany } from "../../dev/server/sample-company";
import { addTestLogins, findTestUser, type Role } from "../../dev/server/test-logins";
import type { Site } from "../support/site";

/** What the scenes need beyond the catalogue. */
export async function addSamples({ backend }: Site): Promise<void> {
  await addTestLogins(backend);
  await addSampleCompany(backend);
  const { uid: owner_uid } = await findTestUser(backend, "contributor").executeTakeFirstOrThrow();
  const hours = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opens: "08:00", closes: "17:00" }));
  const sample = {
    owner_uid,
    hours,
    address: "Rua de Exemplo, 100",
    neighbourhood: "Centro",
    category_ids: ["books", "clothes"],
  };

  const { id } = await backend.addPoint({ ...sample, name: "Bazar de Exemplo" });
  await backend.addPoint({
    ...sample,
    name: "Escola de Exemplo",
    status: "rejected",
    reject_reason: "Só recebe de alunos.",
  });
  await backend.addPoint({ ...sample, name: "Mercadinho de Exemplo", status: "pending" });
  await backend.call("POST", `/points/${id}/reports`, {
    kind: "wrong_hours",
    text: "Agora abre também aos sábados de manhã.",
  });
}

export async function signInAs({ backend }: Site, role: Role) {
  return startSignIn(backend, await findTestUser(backend, role).executeTakeFirstOrThrow());
}
