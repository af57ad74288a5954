import type { Migration } from "kysely";
import * as createCatalogue from "./001-create-catalogue";
import * as trackCatalogueRevision from "./002-track-catalogue-revision";

export const migrations: Record<string, Migration> = {
  "001-create-catalogue": createCatalogue,
  "002-track-catalogue-revision": trackCatalogueRevision,
};
