import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { changeStatus } from "../src/controllers/status.controller";
import { getCompany } from "../src/controllers/companies.controller";
import { connect } from "../src/database/connect";
import { sendDueReports } from "../src/reports/due-reports";
import { sendReportNow } from "../src/reports/send-report";
import { startScheduler } from "../src/scheduler";
import { createTestBackend, SAMPLE_COLLECTOR } from "./support/backend";
import { addCompany } from "./support/company";

const backend = await createTestBackend();
const { db, services, mailTo, time } = backend;
const setClock = (local) => time.set(`${local}:00-03:00`);
const sendNow = (manager) => manager.call("POST", "/company/report/send");
afterAll(backend.stop);

beforeEach(async () => {
  await db.updateTable("companies").set({ next_report_at: null }).execute();
  setClock("2027-01-11T10:00");
});

describe("Send report now", () => {
  test("20 at once make one mail, and the slot opens again after 10 minutes", async () => {
    const { manager } = await addCompany(backend);
    const replies = await Promise.all(Array.from({ length: 20 }, () => sendNow(manager)));
    expect(
      replies.filter(
        ({ status, body }) => status === 429 && body.message === "Try again in 10 minutes",
      ),
    ).toHaveLength(19);
    expect(mailTo(manager.email)).toHaveLength(1);

    setClock("2027-01-11T10:11");
    expect((await sendNow(manager)).status).toBe(200);
  });

  test.each(["refused@example.org", "stalled@example.org"])(
    "to %s gives 502 in time, and changes nothing",
    async (report_email) => {
      const { manager, company } = await addCompany(backend, { report_email });
      const appGivesUp = AbortSignal.timeout(15_000);
      expect([(await sendNow(manager)).status, appGivesUp.aborted]).toEqual([502, false]);
      expect(await getCompany(db, company.id)).toEqual(company);

      await manager.call("PUT", "/company", { report_email: manager.email });
      expect((await sendNow(manager)).body.last_report_at).not.toBeNull();
    },
  );

  test("keeps a label and a company's name as text", async () => {
    const { manager } = await addCompany(backend, { name: "A&B\r\nBcc: other@example.org" });
    await manager.call("POST", "/collectors", { ...SAMPLE_COLLECTOR, label: "<b>Doca</b>" });
    await sendNow(manager);
    const [{ html, text, subject }] = mailTo(manager.email);
    expect(html).toContain("&lt;b&gt;Doca&lt;/b&gt;");
    expect(text).toContain("<b>Doca</b>: 0 min");
    expect(subject).toBe("Relatório dos coletores: A&B Bcc: other@example.org");
  });
});

describe("the schedule", () => {
  test("sends the day before at 07:00, whatever was sent by hand", async () => {
    const { manager, company, collector } = await addCompany(backend, {
      report_frequency: "daily",
      report_language: "en",
    });
    const key = { id: collector.id, company_id: company.id };
    setClock("2027-01-11T21:30");
    await changeStatus(services, key, "full", manager.user.uid);
    setClock("2027-01-12T06:59");
    await sendReportNow(services, company.id);
    await sendDueReports(services);
    expect(mailTo(manager.email)).toHaveLength(1);

    setClock("2027-01-12T07:00");
    await sendDueReports(services);
    expect(mailTo(manager.email)[1].text.split("\n\n")).toEqual([
      "Collector report: Empresa de Teste\nFrom 11 Jan, 00:00 to 12 Jan, 00:00, Fortaleza time",
      "Status now\n- Available: 0\n- Partially full: 0\n- Full: 1",
      "Status changes in the period: 1",
      "Full now\n- Doca: since 11 Jan, 21:30",
      "Time spent full in the period\n- Doca: 2 h 30 min",
      expect.stringContaining(`Gerusa (${manager.email})`),
    ]);
    expect((await getCompany(db, company.id)).next_report_at).toBe("2027-01-13T10:00:00.000Z");
  });

  test("on two servers sends each report once, and a failing address holds up nobody", async () => {
    const failing = await addCompany(backend, { report_email: "refused@example.org" });
    await addCompany(backend, { report_email: "stalled@example.org" });
    const companies = await Promise.all(Array.from({ length: 15 }, () => addCompany(backend)));
    const received = () => companies.map(({ manager }) => mailTo(manager.email).length);
    const otherDb = connect(backend.database.url);

    setClock("2027-01-18T07:00");
    const schedulers = [services, { ...services, db: otherDb }].map(startScheduler);
    await expect.poll(received, { timeout: 9000 }).toEqual(Array(15).fill(1));
    await Promise.all(schedulers.map(({ stop }) => stop())).then(() => otherDb.destroy());
    expect(received()).toEqual(Array(15).fill(1));
    expect(await getCompany(db, failing.company.id)).toEqual(failing.company);
  });

  test("covers the days missed in an outage with one report", async () => {
    const { manager } = await addCompany(backend, {
      report_frequency: "daily",
      report_language: "en",
    });
    setClock("2027-01-14T15:00");
    await sendDueReports(services);
    expect(mailTo(manager.email)).toMatchObject([
      { text: expect.stringContaining("From 11 Jan, 00:00 to 14 Jan, 00:00") },
    ]);
  });
});
