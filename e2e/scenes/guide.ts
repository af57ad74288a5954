import type { Page } from "playwright-core";
import { choice } from "../support/screen";
import type { Scene } from "./scene";

const searchFor = (query: string) => (page: Page) => page.getByRole("searchbox").fill(query);
const SAO_LUIS = { lat: -2.53, lon: -44.3 };

export const guideScenes: Scene[] = [
  { name: "search", path: "/", steps: searchFor("bateria") },
  { name: "search-unknown", path: "/", steps: searchFor("xilofonedoiro") },
  { name: "search-emergency", path: "/", steps: searchFor("criança engoliu pilha") },
  { name: "guide", path: "/guide" },
  { name: "article", path: "/guide/batteries" },
  { name: "article-general", path: "/basics" },
  { name: "advice", path: "/advice/engine-oil" },
  { name: "emergency", path: "/emergency" },
  { name: "map-far", path: "/categories/lamps", position: SAO_LUIS },
  {
    name: "list-furniture",
    path: "/categories/furniture",
    steps: (page, words) => choice(page, words.finder.list).click(),
  },
];
