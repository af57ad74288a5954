import type { Migration } from "kysely";
import * as createCatalogue from "./001-create-catalogue";
import * as trackCatalogueRevision from "./002-track-catalogue-revision";
import * as createAccounts from "./003-create-accounts";
import * as acceptContributions from "./004-accept-contributions";
import * as createCompanies from "./005-create-companies";

export const migrations: Record<string, Migration> = {
  "001-create-catalogue": createCatalogue,
  "002-track-catalogue-revision": trackCatalogueRevision,
  "003-create-accounts": createAccounts,
  "004-accept-contributions": acceptContributions,
  "005-create-companies": createCompanies,
};
