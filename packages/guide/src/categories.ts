import type { CategoryContent, Group } from "@ondeixo/contract";
import * as articles from "./articles";

export type CategoryId = keyof typeof articles;

const ROWS: [id: CategoryId, group: Group, icon: string, pt: string, en: string][] = [
  ["glass", "recyclable", "bottle-wine", "Vidro", "Glass"],
  ["carton", "recyclable", "carton", "Longa vida", "Cartons"],
  ["pet", "recyclable", "milk", "Garrafas PET", "PET bottles"],
  ["metals", "recyclable", "can", "Metais", "Metals"],
  ["paper", "recyclable", "newspaper", "Papel", "Paper"],
  ["cardboard", "recyclable", "package", "Papelão", "Cardboard"],
  ["plastics", "recyclable", "shopping-bag", "Plásticos", "Plastics"],
  ["banners", "recyclable", "flag", "Lonas e banners", "Canvas banners"],
  ["caps", "recyclable", "circle-dot", "Tampinhas", "Bottle caps"],
  ["clothes", "donation", "shirt", "Roupas", "Clothes"],
  ["furniture", "donation", "sofa", "Móveis", "Furniture"],
  ["appliances", "donation", "refrigerator", "Eletrodomésticos", "Appliances"],
  ["books", "donation", "book-open", "Livros", "Books"],
  ["oil", "hazardous", "droplet", "Óleo e gordura", "Oil and grease"],
  ["phones", "hazardous", "smartphone", "Celulares", "Phones"],
  ["cartridges", "hazardous", "printer", "Cartuchos", "Cartridges"],
  ["electronics", "hazardous", "laptop", "Eletrônicos", "Electronics"],
  ["batteries", "hazardous", "battery-medium", "Pilhas e baterias", "Batteries"],
  ["lamps", "hazardous", "lightbulb", "Lâmpadas", "Lamps"],
  ["medicines", "hazardous", "pill", "Remédios", "Medicines"],
  ["debris", "other", "brick-wall", "Entulho", "Construction debris"],
  ["pruning", "other", "tree-deciduous", "Restos de poda", "Pruning waste"],
  ["tyres", "other", "disc-3", "Pneus", "Tyres"],
];

/** The categories that a release ships with. */
export const CATEGORIES: CategoryContent[] = ROWS.map(([id, group, icon, pt, en], index) => ({
  id,
  group,
  icon,
  name_pt: pt,
  name_en: en,
  tip_pt: articles[id].tip.pt,
  tip_en: articles[id].tip.en,
  guidance_md: articles[id].body.pt.trim(),
  guidance_md_en: articles[id].body.en.trim(),
  nationwide: id === "lamps",
  sort: (index + 1) * 10,
}));
