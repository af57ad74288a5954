import type { Step } from "./plan";
import type { Remark } from "./remark";

type Outcome = Step["outcome"];
type Outcomes = Record<Outcome, Remark[]>;

export type ImportReport = Outcomes & { warnings: Remark[]; refused: boolean; written: boolean };

const LABELS: Record<Outcome, string> = {
  added: "new",
  updated: "updated",
  unchanged: "unchanged",
  edited: "kept as edited here",
  removed: "removed earlier",
  duplicate: "left out as probable duplicates",
  invalid: "invalid",
};

export function summarise(steps: Step[], invalid: Remark[]): Outcomes {
  const outcomes: Outcomes = {
    added: [],
    updated: [],
    unchanged: [],
    edited: [],
    removed: [],
    duplicate: [],
    invalid: [...invalid],
  };
  for (const { outcome, row, why } of steps) {
    outcomes[outcome].push({
      at: row.at,
      text: why ? `${row.point.name}: ${why}` : row.point.name,
    });
  }
  return outcomes;
}

export function formatReport(report: ImportReport): string {
  const outcomes = Object.keys(LABELS) as Outcome[];
  const isPreview = !report.written && !report.refused;
  const listed = outcomes.filter(
    (outcome) => outcome !== "unchanged" && (outcome !== "added" || isPreview),
  );
  const counts = outcomes
    .filter((outcome) => outcome === "added" || report[outcome].length > 0)
    .map((outcome) => `${report[outcome].length} ${LABELS[outcome]}`);

  return [
    ...listed.flatMap((outcome) => section(LABELS[outcome], report[outcome])),
    ...section("check", report.warnings),
    `${counts.join(", ")}.`,
    ...(isPreview ? ["Dry run: nothing was written."] : []),
    ...(report.refused
      ? ["Nothing was written. Mend the invalid rows, or pass --skip-invalid."]
      : []),
  ].join("\n");
}

function section(label: string, remarks: Remark[]): string[] {
  if (remarks.length === 0) return [];
  return [label.toUpperCase(), ...remarks.map(({ at, text }) => `  ${at}: ${text}`), ""];
}
