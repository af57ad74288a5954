import type { Bilingual } from "./article";
import type { CategoryId } from "./categories";

export type AdviceId =
  | "engine-oil"
  | "car-battery"
  | "large-battery"
  | "swollen-battery"
  | "leaking-battery"
  | "broken-lamp"
  | "led-lamp"
  | "filament-lamp"
  | "vet-medicine"
  | "needles"
  | "x-ray"
  | "mercury-thermometer"
  | "vape"
  | "paint"
  | "chemicals"
  | "pesticide"
  | "aerosol"
  | "gas-cylinder"
  | "ammunition"
  | "flat-glass"
  | "asbestos"
  | "food-scraps"
  | "rubbish";

/** What to do with a thing that no pin takes, or that a category's points may refuse. */
export type Advice = {
  title: Bilingual;
  summary: Bilingual;
  /** Markdown, as in an article. */
  body: Bilingual;
  /** The category whose points are worth asking. Without it, the advice leads to no map. */
  askAt?: CategoryId;
  /** The accident that this thing can cause. */
  emergency?: EmergencyId;
};

export type EmergencyId =
  | "swallowed-battery"
  | "poisoning"
  | "battery-fire"
  | "chemical-splash"
  | "mercury-spill"
  | "lamp-break"
  | "oil-fire"
  | "needle-stick"
  | "gas-leak"
  | "other";

export type Phone = { digits: string; name: Bilingual };

export type Emergency = { title: Bilingual; steps: Bilingual<string[]>; phones: Phone[] };

/** One result of a search. `term` is the thing's name as the vocabulary spells it. */
export type Answer =
  | { kind: "emergency"; id: EmergencyId }
  | { kind: "advice"; id: AdviceId; term: string }
  /** A `caveat` is read before the category's points are shown. */
  | { kind: "category"; id: CategoryId; term: string; caveat?: AdviceId };
