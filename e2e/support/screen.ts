import type { Locator, Page } from "playwright-core";

type Name = string | RegExp;
type Within = Page | Locator;

export const button = (within: Within, name: Name) =>
  within.getByRole("button", { name, exact: true });
export const choice = (within: Within, name: Name) =>
  within.getByRole("radio", { name, exact: true });
export const toggle = (within: Within, name: Name) =>
  within.getByRole("checkbox", { name, exact: true });
export const tab = (within: Within, name: Name) => within.getByRole("tab", { name });

/** Screens further back in the stack stay in the page, hidden. */
export const text = (within: Within, content: Name) =>
  within.getByText(content).filter({ visible: true });

export const pointCards = (within: Within) =>
  within.getByTestId("point-card").filter({ visible: true });

export const field = (within: Within, label: string) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });
