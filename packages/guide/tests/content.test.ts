import { describe, expect, it } from "vitest";
import { ADVICE } from "../src/advice";
import { CATEGORIES } from "../src/categories";
import { EMERGENCIES } from "../src/emergencies";
import { GENERAL_ARTICLE } from "../src/general-article";
import { OTHER_OPTIONS } from "../src/other-options";

const HAZARDOUS_SECTIONS = [
  ["## Como preparar e levar", "## Prepare and carry it"],
  ["## Vai aqui", "## Goes here"],
  ["## Não vai aqui", "## Does not go here"],
  ["> **Nunca**", "> **Never**"],
  ["## Em caso de acidente", "## In an accident"],
  ["## Por que importa", "## Why it matters"],
  ["## Seu direito", "## Your right"],
  ["## Fontes", "## Sources"],
];

const articles = CATEGORIES.map(({ id, group, guidance_md, guidance_md_en }) => ({
  id,
  group,
  name: `/guide/${id}`,
  pt: guidance_md,
  en: guidance_md_en,
}));
const advice = Object.entries(ADVICE).map(([id, { body }]) => ({ name: `/advice/${id}`, ...body }));
const options = Object.entries(OTHER_OPTIONS).flatMap(([id, text]) =>
  text ? [{ name: `other options for ${id}`, ...text }] : [],
);
const texts = [
  ...articles,
  ...advice,
  ...options,
  { name: "general article", ...GENERAL_ARTICLE.body },
];
const pages = [...articles, ...advice].map(({ name }) => name);

const links = (markdown: string) => [...(markdown.match(/(?<=\]\()[^)]+/g) ?? [])];
const steps = (markdown: string) => markdown.match(/^\d+\. /gm) ?? [];

describe.each(articles.filter(({ group }) => group === "hazardous"))(
  "hazardous $id",
  ({ id, pt, en }) => {
    it("has every required section in both languages", () => {
      for (const [portuguese, english] of HAZARDOUS_SECTIONS) {
        expect(pt.split("\n")).toContain(portuguese);
        expect(en.split("\n")).toContain(english);
      }
    });

    it("says what else a person can do", () => {
      expect(OTHER_OPTIONS).toHaveProperty(id);
    });
  },
);

describe.each(texts)("$name", ({ pt, en }) => {
  it("links only to pages that exist", () => {
    const internal = links(pt + en).filter((link) => link.startsWith("/"));
    expect(internal.filter((link) => !pages.includes(link))).toEqual([]);
  });

  it("has the same links and steps in both languages", () => {
    expect(links(en)).toEqual(links(pt));
    expect(steps(en)).toEqual(steps(pt));
  });
});

describe("advice", () => {
  it.each(advice)("$name opens with its steps and has one never box", ({ pt, en }) => {
    expect(pt).toMatch(/^## O que fazer\n\n1\. /);
    expect(en).toMatch(/^## What to do\n\n1\. /);
    expect(pt.match(/(?<=\n\n)> .*/g)).toEqual(["> **Nunca**"]);
    expect(en.match(/(?<=\n\n)> .*/g)).toEqual(["> **Never**"]);
  });

  it.each(Object.entries(ADVICE))("%s fits a search result", (_id, { title, summary }) => {
    for (const text of Object.values(title)) expect(text).toMatch(/^.{1,32}$/);
    for (const text of Object.values(summary)) expect(text).toMatch(/^.{1,89}[^.]$/);
  });

  it("leads to a map only where its points are worth asking", () => {
    const asking = Object.entries(ADVICE).flatMap(([id, { askAt }]) =>
      askAt ? [[id, askAt]] : [],
    );
    expect(Object.fromEntries(asking)).toEqual({
      "led-lamp": "lamps",
      "filament-lamp": "lamps",
      "vet-medicine": "medicines",
      "leaking-battery": "batteries",
      vape: "electronics",
    });
  });

  it("never leads from engine oil to cooking oil", () => {
    const mentions = texts
      .flatMap(({ pt, en }) => `${pt}\n${en}`.split("\n"))
      .filter((line) => /óleo de motor|engine.oil/i.test(line));
    const ownPage = Object.values(ADVICE["engine-oil"].body);
    expect([...mentions, ...ownPage].flatMap(links)).not.toContain("/guide/oil");
  });
});

describe("emergency cards", () => {
  const cards = Object.entries(EMERGENCIES);

  it.each(cards)("%s dials 192 and 193", (_id, { phones }) => {
    expect(phones.map(({ digits }) => digits)).toEqual(expect.arrayContaining(["192", "193"]));
  });

  it.each(cards)("%s has a short title and three to five plain steps", (_id, card) => {
    const { pt, en } = card.steps;
    for (const text of Object.values(card.title)) expect(text).toMatch(/^.{1,36}$/);
    expect([3, 4, 5]).toContain(pt.length);
    expect(en).toHaveLength(pt.length);
    expect([...pt, ...en].join()).not.toMatch(/[*[#]/);
  });

  it.each(["swallowed-battery", "poisoning", "chemical-splash", "mercury-spill", "other"] as const)(
    "%s dials both poison centre lines after 192",
    (id) => {
      const [first, ...rest] = EMERGENCIES[id].phones.map(({ digits }) => digits);
      expect(first).toBe("192");
      expect(rest).toEqual(expect.arrayContaining(["8532555012", "8532555050"]));
    },
  );

  it("ends the poisoning card with the suicide-prevention line", () => {
    expect(EMERGENCIES.poisoning.phones.at(-1)?.digits).toBe("188");
  });
});
