import { createCollector } from "@ondeixo/backend/controllers/collectors.controller";
import { createCompany } from "@ondeixo/backend/controllers/companies.controller";
import { changeStatus } from "@ondeixo/backend/controllers/status.controller";
import type { Services } from "@ondeixo/backend/services";
import { COLLECTOR_STATUSES } from "@ondeixo/contract";
import { HOUR_MS } from "@ondeixo/rules";
import { randomUUID } from "node:crypto";
import { findTestUser } from "./test-logins";

const HISTORY_HOURS = 21 * 24;

const COLLECTORS: [label: string, category: string, hoursBetweenChanges: number][] = [
  ["Doca 1", "cardboard", 19],
  ["Doca 2", "plastics", 24],
  ["Pátio norte", "metals", 31],
  ["Refeitório", "oil", 37],
  ["Portaria", "batteries", 53],
  ["Almoxarifado", "paper", 41],
  ["Oficina", "tyres", 80],
];

/** A made-up company for the test logins, with three weeks of history. */
export async function addSampleCompany(services: Services): Promise<void> {
  const manager = await findTestUser(services, "manager").executeTakeFirstOrThrow();
  const operator = await findTestUser(services, "operator").executeTakeFirstOrThrow();
  if (manager.company_id || operator.company_id) return;

  const { id: company_id } = await createCompany(services, manager, randomUUID(), {
    name: "Recicladora Exemplo",
  });
  await services.db
    .updateTable("users")
    .set({ company_id, company_role: "operator" })
    .where("uid", "=", operator.uid)
    .execute();
  const began = services.clock().getTime() - HISTORY_HOURS * HOUR_MS;
  const after = (hours: number) => ({
    ...services,
    clock: () => new Date(began + hours * HOUR_MS),
  });

  for (const [index, [label, category, pace]] of COLLECTORS.entries()) {
    const key = { id: randomUUID(), company_id };
    const address = `Rua de Exemplo, ${100 + index * 50}`;
    await createCollector(after(0), key, {
      label,
      address,
      lat: -3.79 - index / 2000,
      lon: -38.55,
      category_ids: [category],
    });
    for (let change = 1; change * pace < HISTORY_HOURS; change++) {
      await changeStatus(
        after(change * pace),
        key,
        COLLECTOR_STATUSES[change % 3]!,
        (change % 4 ? operator : manager).uid,
      );
    }
  }
}
