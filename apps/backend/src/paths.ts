import { fileURLToPath } from "node:url";

// Both src/ and dist/ are one level inside the backend's folder.
const inBackend = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const CATALOGUE_FILE = inBackend("data/catalogue.csv");
export const DEFAULT_MAP_DIR = inBackend("map");
