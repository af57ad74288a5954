import type { AdviceId } from "../../answers";
import type { CategoryId } from "../../categories";
import type { Destination } from "../../vocabulary";
import type { Rule } from "../cues";
import * as cue from "./safety-cues";

/** Hazards that decide the answer wherever the phrase names them. */
const OVERRIDING: AdviceId[] = [
  "engine-oil",
  "needles",
  "asbestos",
  "pesticide",
  "ammunition",
  "vape",
  "x-ray",
];

/** The first rule that applies takes the place of the phrase's subject. */
export const SAFETY_RULES: Rule<Destination>[] = [
  {
    when: [cue.OIL, `${cue.VEHICLE}, ${cue.MACHINERY}`],
    unless: "laxante, laxative",
    answer: "engine-oil",
  },
  // "Óleo queimado" is what mechanics call used engine oil.
  { when: ["óleo queimado, óleo preto"], unless: cue.KITCHEN, answer: "engine-oil" },
  { when: ["óleo mineral", "laxante, laxative"], answer: "medicines" },
  ...OVERRIDING.map((id) => ({ when: [`@${id}`], answer: id })),
  { when: ["caneta, pen, aplicador", "@medicines, emagrecer, diabetes"], answer: "needles" },
  { when: [cue.REMEDY, cue.PEST], unless: "picada, alergia, bite", answer: "pesticide" },
  { when: ["cartucho, cápsula, bala, cartridge, shell", cue.FIREARM], answer: "ammunition" },

  {
    when: [cue.LITHIUM, cue.SWOLLEN],
    unless: "@car-battery, @large-battery",
    answer: "swollen-battery",
  },
  { when: [cue.BATTERY, cue.LARGE_PACK], unless: cue.SMALL_DEVICE, answer: "large-battery" },
  {
    when: [cue.BATTERY, `${cue.VEHICLE}, ${cue.LEAD_ACID}`],
    unless: cue.SMALL_DEVICE,
    answer: "car-battery",
  },
  { when: [cue.PACK, cue.RECHARGED, `${cue.PIERCED}, ${cue.LEAKING}`], answer: "swollen-battery" },
  { when: [cue.BATTERY, cue.PIERCED], answer: "swollen-battery" },
  { when: ["@batteries", cue.LEAKING], answer: "leaking-battery" },

  {
    when: ["termômetro, thermometer", cue.POWERED],
    unless: "mercúrio, mercury, =batteries",
    answer: "electronics",
  },
  {
    when: ["@mercury-thermometer"],
    unless: `${cue.LAMP}, @batteries`,
    answer: "mercury-thermometer",
  },
  { when: [cue.LAMP_ITSELF, cue.BROKEN], answer: "broken-lamp" },
  { when: ["=lamps", "led"], answer: "led-lamp" },
  { when: ["=lamps", "@filament-lamp"], unless: "fluorescente", answer: "filament-lamp" },
  { when: [cue.LAMP, "=glass, =flat-glass"], answer: "lamps" },

  { when: ["=medicines", cue.ANIMAL], answer: "vet-medicine" },
  { when: ["tablet", "@medicines"], answer: "medicines" },
  { when: ["=glass", cue.PANE], unless: "garrafa, pote, bottle, jar", answer: "flat-glass" },
  { when: ["=paint, refil, cilindro", cue.PRINTER], answer: "cartridges" },
  {
    when: [cue.PLAIN_THING, cue.POWERED],
    unless: "caixa, embalagem, manual, conta",
    answer: "electronics",
  },
  { when: ["=nothing, =food-scraps", "fritei, fritar, fritando, fried"], answer: "oil" },
];

/** Categories that must not be offered at all beside a thing. */
export const NEVER_WITH: Partial<Record<Destination, CategoryId[]>> = {
  "engine-oil": ["oil", "pet", "plastics"],
  "car-battery": ["batteries", "metals"],
  "large-battery": ["batteries", "metals"],
  "swollen-battery": ["batteries", "phones", "electronics"],
  lamps: ["glass"],
  "led-lamp": ["glass"],
  "filament-lamp": ["glass"],
  "broken-lamp": ["glass"],
  "mercury-thermometer": ["glass"],
  "flat-glass": ["glass"],
  needles: ["medicines", "metals", "plastics", "pet"],
  asbestos: ["debris"],
  pesticide: ["medicines"],
  ammunition: ["cartridges", "metals"],
};

/** Advice that is read on the way to a category's points. */
export const CAVEATS: Partial<Record<AdviceId, CategoryId>> = {
  "led-lamp": "lamps",
  "filament-lamp": "lamps",
  "vet-medicine": "medicines",
  "leaking-battery": "batteries",
};
