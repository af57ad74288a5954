import { PAULISTA } from "@ondeixo/backend/testing/backend";
import type { Page } from "playwright-core";
import { cutSignal } from "../support/phone";
import { button, choice, pointCards, text, toggle } from "../support/screen";
import type { Scene } from "./scene";

const time = "2027-01-12T10:20";
const stall = (page: Page) => page.route(/api\/(points|categories)/, () => {});
const fail = (page: Page) => page.route(/api\/points/, (route) => route.fulfill({ status: 502 }));

const showList: NonNullable<Scene["steps"]> = (page, words) =>
  choice(page, words.finder.list).click();
const openFirst = (page: Page) => pointCards(page).first().click();

export const finderScenes: Scene[] = [
  { name: "home", path: "/" },
  {
    name: "home-groups",
    path: "/",
    steps: (page, words) => text(page, words.home.groups.other).scrollIntoViewIfNeeded(),
  },
  { name: "home-loading", path: "/", prepare: stall },
  { name: "home-no-signal", path: "/", prepare: cutSignal },
  { name: "map", path: "/categories/batteries", time },
  { name: "map-evening", path: "/categories/cardboard", time: "2027-01-16T19:00" },
  { name: "map-location-denied", path: "/categories/glass", position: null, time },
  { name: "map-outside-fortaleza", path: "/categories/medicines", position: PAULISTA, time },
  { name: "map-empty", path: "/categories/caps" },
  { name: "map-failed", path: "/categories/glass", prepare: fail },
  {
    name: "category-sheet",
    path: "/categories/lamps",
    steps: (page) => button(page, /categor(y|ia)$/).click(),
  },
  { name: "list", path: "/categories/debris", time, steps: showList },
  { name: "list-loading", path: "/categories/oil", prepare: stall, steps: showList },
  {
    name: "list-none-open",
    path: "/categories/lamps",
    steps: (page, words) =>
      showList(page, words).then(() => toggle(page, words.finder.openNow).click()),
  },
  {
    name: "list-offline",
    path: "/categories/paper",
    time: "2027-01-12T12:30",
    async steps(page, words) {
      await showList(page, words);
      await pointCards(page).first().waitFor();
      await page.context().setOffline(true);
    },
  },
  { name: "origin", path: "/origin", steps: (page) => page.getByRole("searchbox").fill("santos") },
  { name: "point", path: "/categories/debris", time, steps: openFirst },
  { name: "point-no-hours", path: "/categories/electronics", time, steps: openFirst },
  { name: "point-holiday", path: "/categories/tyres", time: "2027-03-25T10:00", steps: openFirst },
  {
    name: "point-week",
    path: "/categories/tyres",
    time,
    steps: (page) =>
      openFirst(page).then(() => text(page, /^(Fonte|Source):/).scrollIntoViewIfNeeded()),
  },
  { name: "point-gone", path: "/points/gone" },
  { name: "more", path: "/more" },
  {
    name: "map-typed-origin",
    path: "/categories/medicines",
    async steps(page, { origin }) {
      await button(page, origin.change).click();
      await page.getByRole("searchbox").fill("Messejana");
      await page.getByTestId("places").getByRole("button").first().click();
    },
  },
  { name: "privacy", path: "/privacy" },
  { name: "credits", path: "/credits" },
];
