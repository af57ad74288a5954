import type { CategoryContent } from "@ondeixo/contract";
import { CATEGORIES, type AdviceId, type Answer, type EmergencyId } from "@ondeixo/guide";
import { createItemSearch } from "@ondeixo/guide/search";
import { fold } from "@ondeixo/rules";
import { once } from "es-toolkit/function";
import { useCategories } from "./use-catalogue";

/** Built on first use, so that Home does not wait for it. */
export const loadItemSearch = once(createItemSearch);

export type Finding = { term?: string; category?: CategoryContent; advice?: AdviceId };

export function useItemSearch(query: string): { emergency?: EmergencyId; findings: Finding[] } {
  const categories = useCategories();
  const answers = query ? loadItemSearch()(query) : [];

  function toFindings(answer: Answer): Finding[] {
    if (answer.kind === "emergency") return [];
    if (answer.kind === "advice") return [{ term: answer.term, advice: answer.id }];
    const category = categories.find(({ id }) => id === answer.id);
    return category ? [{ term: answer.term, category, advice: answer.caveat }] : [];
  }

  // The vocabulary cannot know a category that a moderator added, so that is found by its name.
  const added = categories
    .filter(({ id }) => !CATEGORIES.some((shipped) => shipped.id === id))
    .filter(({ name_pt, name_en }) =>
      ` ${fold(`${name_pt} ${name_en}`)}`.includes(` ${fold(query) || "?"}`),
    );

  return {
    emergency: answers.find((answer) => answer.kind === "emergency")?.id,
    findings: [...answers.flatMap(toFindings), ...added.map((category) => ({ category }))],
  };
}
