import type { Member } from "@ondeixo/contract";

const pt = {
  subject: (company: string) => `Relatório dos coletores: ${company}`,
  period: (start: string, end: string) => `De ${start} a ${end}, no horário de Fortaleza`,
  now: "Situação agora",
  statuses: (count: number) =>
    count === 1
      ? { available: "Disponível", partial: "Parcialmente cheio", full: "Cheio" }
      : { available: "Disponíveis", partial: "Parcialmente cheios", full: "Cheios" },
  fullNow: "Cheios agora",
  noneFull: "Nenhum coletor está cheio.",
  since: (time: string) => `desde ${time}`,
  timeFull: "Tempo cheio no período",
  noCollectors: "A empresa ainda não tem coletores.",
  changes: "Mudanças de situação no período",
  footnote: ({ display_name, email }: Member) =>
    `${display_name} (${email}) configurou este relatório no Ondeixo. Para mudar ou cancelar o envio, fale com essa pessoa.`,
};

const en: typeof pt = {
  subject: (company) => `Collector report: ${company}`,
  period: (start, end) => `From ${start} to ${end}, Fortaleza time`,
  now: "Status now",
  statuses: () => ({ available: "Available", partial: "Partially full", full: "Full" }),
  fullNow: "Full now",
  noneFull: "No collector is full.",
  since: (time) => `since ${time}`,
  timeFull: "Time spent full in the period",
  noCollectors: "The company has no collectors yet.",
  changes: "Status changes in the period",
  footnote: ({ display_name, email }) =>
    `${display_name} (${email}) set this report up in Ondeixo. Ask them to change or stop it.`,
};

export const REPORT_WORDS = { pt, en };
