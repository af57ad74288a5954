import * as account from "./account";
import * as collector from "./collector";
import * as common from "./common";
import * as company from "./company";
import * as contribute from "./contribute";
import * as credits from "./credits";
import * as errors from "./errors";
import * as finder from "./finder";
import * as form from "./form";
import * as guide from "./guide";
import * as home from "./home";
import * as hours from "./hours";
import * as moderation from "./moderation";
import * as origin from "./origin";
import * as point from "./point";
import * as privacy from "./privacy";
import * as problem from "./problem";
import * as settings from "./settings";
import * as units from "./units";

export const pt = {
  account: account.pt,
  collector: collector.pt,
  common: common.pt,
  company: company.pt,
  contribute: contribute.pt,
  credits: credits.pt,
  errors: errors.pt,
  finder: finder.pt,
  form: form.pt,
  guide: guide.pt,
  home: home.pt,
  hours: hours.pt,
  moderation: moderation.pt,
  origin: origin.pt,
  point: point.pt,
  privacy: privacy.pt,
  problem: problem.pt,
  settings: settings.pt,
  units: units.pt,
};

export const en = {
  account: account.en,
  collector: collector.en,
  common: common.en,
  company: company.en,
  contribute: contribute.en,
  credits: credits.en,
  errors: errors.en,
  finder: finder.en,
  form: form.en,
  guide: guide.en,
  home: home.en,
  hours: hours.en,
  moderation: moderation.en,
  origin: origin.en,
  point: point.en,
  privacy: privacy.en,
  problem: problem.en,
  settings: settings.en,
  units: units.en,
};
