import { COLLECTOR_STATUSES, LOCALES } from "@ondeixo/contract";
import { MINUTE_MS } from "@ondeixo/rules";
import { sumBy } from "es-toolkit";
import { html } from "hono/html";
import { page } from "../mail/layout";
import type { Letter } from "../mail/mailer";
import type { Report } from "./build-report";
import { REPORT_WORDS } from "./words";

type Table = { title: string; rows: [label: string, value: string][]; whenEmpty: string };
type Content = ReturnType<typeof wordReport>;

const TINTS = {
  available: "background: #dbf1e0; color: #16682f",
  partial: "background: #fcefc5; color: #8F5A00",
  full: "background: #fce3df; color: #ad2318",
};

export function reportMail(report: Report): Letter {
  const content = wordReport(report);
  const { subject, footnote } = content;
  return {
    subject,
    text: asText(content),
    html: page(report.company.report_language, subject, asHtml(content), footnote),
  };
}

function wordReport({ company, manager, period, collectors }: Report) {
  const words = REPORT_WORDS[company.report_language];
  const { format } = new Intl.DateTimeFormat(LOCALES[company.report_language], {
    timeZone: "America/Fortaleza",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
  });
  const having = (wanted: string) => collectors.filter(({ status }) => status === wanted);
  const tables: Table[] = [
    {
      title: words.fullNow,
      whenEmpty: words.noneFull,
      rows: having("full").map((c) => [
        c.label,
        words.since(format(Date.parse(c.status_updated_at))),
      ]),
    },
    {
      title: words.timeFull,
      whenEmpty: words.noCollectors,
      rows: collectors
        .toSorted((a, b) => b.fullMs - a.fullMs)
        .map((c) => [c.label, wordDuration(c.fullMs)]),
    },
  ];

  return {
    subject: words.subject(company.name),
    period: words.period(format(period.start), format(period.end)),
    countsTitle: words.now,
    counts: COLLECTOR_STATUSES.map((status) => {
      const count = having(status).length;
      return { status, count, name: words.statuses(count)[status] };
    }),
    changes: `${words.changes}: ${sumBy(collectors, ({ changes }) => changes)}`,
    tables,
    footnote: words.footnote(manager),
  };
}

function wordDuration(milliseconds: number): string {
  const minutes = Math.round(milliseconds / MINUTE_MS);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}

function asText({
  subject,
  period,
  countsTitle,
  counts,
  changes,
  tables,
  footnote,
}: Content): string {
  const list = (title: string, lines: string[]) => [title, ...lines].join("\n- ");
  return [
    `${subject}\n${period}`,
    list(
      countsTitle,
      counts.map(({ name, count }) => `${name}: ${count}`),
    ),
    changes,
    ...tables.map(({ title, rows, whenEmpty }) =>
      list(title, rows.length > 0 ? rows.map((row) => row.join(": ")) : [whenEmpty]),
    ),
    footnote,
  ].join("\n\n");
}

const heading = (title: string) =>
  html`<h2 style="margin: 24px 0 4px; font-size: 17px">${title}</h2>`;

function asHtml({ period, countsTitle, counts, changes, tables }: Content) {
  const tiles = counts.map(
    ({ status, name, count }) =>
      html`<td
        width="33%"
        style="padding: 12px 4px; border-radius: 12px; font-size: 13px; vertical-align: top; ${TINTS[status]}"
      >
        <b style="font-size: 28px">${count}</b><br />${name}
      </td>`,
  );
  return html`<p style="margin: 4px 0; color: #505c59">${period}</p>
    ${heading(countsTitle)}
    <table role="presentation" width="100%" cellspacing="4" style="text-align: center">
      <tr>
        ${tiles}
      </tr>
    </table>
    <p>${changes}</p>
    ${tables.map(tableAsHtml)}`;
}

function tableAsHtml({ title, rows, whenEmpty }: Table) {
  // On one line, since mail apps cut a long message short.
  // prettier-ignore
  const lines = rows.map(([label, value]) => html`<tr style="border-top: 1px solid #e0dbce"><td style="padding: 8px 8px 8px 0">${label}</td><td align="right" nowrap>${value}</td></tr>`);
  const table = html`<table width="100%" style="border-collapse: collapse; font-size: 15px">
    ${lines}
  </table>`;
  return html`${heading(title)}${rows.length > 0 ? table : whenEmpty}`;
}
