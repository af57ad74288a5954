import type { Page } from "playwright-core";
import { button, toggle } from "../support/screen";
import type { Scene } from "./scene";

const openFirst = (page: Page) => page.getByTestId("collector").first().click();

export const companyScenes: Scene[] = [
  { name: "company-signed-out", path: "/company" },
  { name: "company-start", path: "/company", as: "contributor" },
  { name: "company", path: "/company", as: "manager" },
  {
    name: "company-filtered",
    path: "/company",
    as: "operator",
    steps: (page) => toggle(page, /Cheios|Full/).click(),
  },
  { name: "company-settings", path: "/company/settings", as: "manager" },
  {
    name: "company-invite",
    path: "/company/settings",
    as: "manager",
    steps: (page, { company }) => button(page, company.invite).click(),
  },
  {
    name: "company-leave",
    path: "/company/settings",
    as: "operator",
    steps: (page, { company }) => button(page, company.leaving.label).click(),
  },
  { name: "company-edit", path: "/company/edit", as: "manager" },
  {
    name: "company-delete-account",
    path: "/more",
    as: "manager",
    steps: (page, { account }) => button(page, account.delete).click(),
  },
  { name: "collector", path: "/company", as: "operator", steps: openFirst },
  {
    name: "collector-offline",
    path: "/company",
    as: "manager",
    async steps(page) {
      await openFirst(page);
      await page.getByTestId("history").waitFor();
      await page.context().setOffline(true);
    },
  },
  { name: "collector-form", path: "/collectors/new", as: "manager" },
];
