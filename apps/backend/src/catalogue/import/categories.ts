import type { CategoryContent } from "@ondeixo/contract";
import { fold } from "@ondeixo/rules";
import { memoize } from "es-toolkit";
import { RowError } from "./remark";

/** What other people's lists call a category, besides its id and its two names. */
const OTHER_NAMES: Record<string, string[]> = {
  paper: ["papéis"],
  furniture: ["móvel"],
  carton: ["embalagens longa vida", "tetra pak"],
  banners: ["lonas"],
  caps: ["tampas plásticas"],
  oil: ["óleo", "gordura", "óleo de cozinha", "óleo de fritura"],
  phones: ["celular"],
  cartridges: ["toner"],
  electronics: ["eletroeletrônicos", "lixo eletrônico"],
  batteries: ["pilhas", "baterias"],
  lamps: ["lâmpadas fluorescentes"],
  medicines: ["medicamentos"],
  pruning: ["poda"],
};

const bareName = (name: string) => fold(name).replace(/ (usad|vencid|velh)[ao]s?\b|s\b/g, "");

/** Reads "glass|pet" and "Vidro, papelão e pilhas" as category ids. */
export function createCategoryReader(categories: CategoryContent[]): (text: string) => string[] {
  const idByName = new Map(
    categories.flatMap(({ id, name_pt, name_en }) =>
      [id, name_pt, name_en, ...(OTHER_NAMES[id] ?? [])].map(
        (name) => [bareName(name), id] as const,
      ),
    ),
  );

  function idsOf(name: string): string[] {
    const id = idByName.get(bareName(name));
    if (id) return [id];
    const parts = name.split(/ (?:e|and) /i);
    if (parts.length > 1) return parts.flatMap(idsOf);
    throw new RowError(`"${name.trim()}" is not a category; docs/data.md lists them`);
  }

  return memoize((text: string) =>
    text
      .split(/[|,;/\n]/)
      .filter(fold)
      .flatMap(idsOf),
  );
}
