import * as common from "./common";
import * as credits from "./credits";
import * as finder from "./finder";
import * as guide from "./guide";
import * as home from "./home";
import * as hours from "./hours";
import * as origin from "./origin";
import * as point from "./point";
import * as settings from "./settings";
import * as units from "./units";

export const pt = {
  common: common.pt,
  credits: credits.pt,
  finder: finder.pt,
  guide: guide.pt,
  home: home.pt,
  hours: hours.pt,
  origin: origin.pt,
  point: point.pt,
  settings: settings.pt,
  units: units.pt,
};

export const en = {
  common: common.en,
  credits: credits.en,
  finder: finder.en,
  guide: guide.en,
  home: home.en,
  hours: hours.en,
  origin: origin.en,
  point: point.en,
  settings: settings.en,
  units: units.en,
};
