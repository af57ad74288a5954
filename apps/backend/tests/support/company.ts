import type { CompanySettings } from "@ondeixo/contract";
import { SAMPLE_COLLECTOR, codeIn, type TestBackend } from "./backend";

/** A company with its manager and one available collector. */
export async function addCompany(
  { addPerson, mailTo }: TestBackend,
  settings: Partial<CompanySettings> = {},
) {
  const manager = await addPerson({ name: "Gerusa" });
  const { body: company } = await manager.call("POST", "/company", {
    name: "Empresa de Teste",
    ...settings,
  });
  const { body: collector } = await manager.call("POST", "/collectors", SAMPLE_COLLECTOR);

  async function addOperator() {
    const operator = await addPerson({ name: "Otávio" });
    await manager.call("POST", "/company/invites", operator);
    await operator.call("POST", "/company/membership", { code: codeIn(mailTo(operator.email)[0]) });
    return operator;
  }
  const setStatus = (status: string, by = manager) =>
    by.call("POST", `/collectors/${collector.id}/status`, { status });
  return { manager, company, collector, addOperator, setStatus };
}
