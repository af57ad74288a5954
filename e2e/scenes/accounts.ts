import { button, choice, field, text } from "../support/screen";
import type { Scene } from "./scene";

export const accountScenes: Scene[] = [
  {
    name: "sign-up",
    path: "/sign-in",
    steps: (page, { account }) =>
      choice(page, account.signUp)
        .click()
        .then(() => button(page, account.signUp).click()),
  },
  {
    name: "sign-in-reset",
    path: "/sign-in",
    steps: (page, { account }) => button(page, account.forgot).click(),
  },
  { name: "my-points-signed-out", path: "/my-points" },
  { name: "my-points-empty", path: "/my-points", as: "moderator" },
  { name: "my-points", path: "/my-points", as: "contributor" },
  {
    name: "form",
    path: "/points/new",
    as: "contributor",
    steps: (page, { form }) => field(page, form.address).fill("bezerra de menezes 2400"),
  },
  {
    name: "form-hours",
    path: "/points/new?category=batteries",
    async steps(page, { form, contribute }) {
      await button(page, form.addHours).click();
      await button(page, form.addLunch).click();
      await field(page, contribute.phone).fill("12345");
    },
  },
  {
    name: "form-errors",
    path: "/points/new",
    as: "contributor",
    steps: (page, { form, contribute }) =>
      field(page, contribute.note)
        .fill("Só de manhã")
        .then(() => button(page, form.save).click()),
  },
  { name: "form-offline", path: "/points/new", steps: (page) => page.context().setOffline(true) },
  {
    name: "report",
    path: "/categories/medicines",
    steps: (page, { hours }) =>
      text(page, hours.status.unknown)
        .click()
        .then(() => button(page, hours.send).click()),
  },
  { name: "more-signed-in", path: "/more", as: "moderator" },
  { name: "moderation", path: "/moderation", as: "moderator" },
  {
    name: "moderation-review",
    path: "/moderation",
    as: "moderator",
    steps: (page) => text(page, "Mercadinho de Exemplo").click(),
  },
  {
    name: "moderation-problems",
    path: "/moderation",
    as: "moderator",
    steps: (page) => choice(page, /^Problem/).click(),
  },
  {
    name: "moderation-categories",
    path: "/moderation",
    as: "moderator",
    steps: (page) => choice(page, /^Categor/).click(),
  },
  { name: "moderation-category", path: "/moderation/category?id=caps", as: "moderator" },
];
