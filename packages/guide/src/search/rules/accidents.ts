import type { EmergencyId } from "../../answers";
import type { Rule } from "../cues";
import * as cue from "./accident-cues";
import { BROKEN, LAMP, LEAKING, OIL, PACK } from "./safety-cues";

const REMEDY = "@medicines, @vet-medicine";
const PAN = `${OIL}, panela, frigideira, fritadeira, pan`;

/** The first rule that applies names the emergency. */
export const ACCIDENT_RULES: Rule<EmergencyId>[] = [
  {
    when: [cue.CELL, `${cue.SWALLOWED}, ${cue.TASTED}, ${cue.ORIFICE}, nariz, nose`],
    answer: "swallowed-battery",
  },
  {
    when: [
      cue.CELL,
      cue.DEPENDANT,
      `ouvido, boca, ear, mouth, tomou, sumiu, missing, ${cue.UNWELL}`,
    ],
    answer: "swallowed-battery",
  },
  { when: [cue.GAS, `${cue.ESCAPING}, ${cue.TASTED}, ${cue.UNWELL}`], answer: "gas-leak" },
  { when: ["@needles", cue.PRICKED], answer: "needle-stick" },
  { when: ["agulhada, needlestick"], answer: "needle-stick" },

  { when: [cue.POISONED], answer: "poisoning" },
  { when: [cue.TOXIC, `${cue.SWALLOWED}, ${cue.TASTED}, ${cue.UNWELL}`], answer: "poisoning" },
  { when: [OIL, "bebeu, bebi, tomou, engoliu, drank, swallowed"], answer: "poisoning" },
  { when: [cue.TOXIC, cue.TOOK], unless: cue.LEFT_OVER, answer: "poisoning" },
  {
    when: [cue.TOXIC, cue.TOOK, `${cue.TOO_MUCH}, ${cue.DEPENDANT}`],
    unless: "e sobrou, e sobraram, não tomei, não tomou",
    answer: "poisoning",
  },
  {
    when: [
      cue.TOOK,
      "demais, dose, engano, sem querer, caixa inteira, vidro inteiro, too many, too much",
    ],
    answer: "poisoning",
  },
  {
    when: [cue.TOXIC, "vou tomar, quero tomar, going to take", cue.TOO_MUCH],
    unless: "não vou",
    answer: "poisoning",
  },
  { when: [cue.TOXIC, cue.ORIFICE], unless: REMEDY, answer: "poisoning" },
  { when: [cue.TOXIC, cue.ORIFICE, `${cue.INSERTED}, ${cue.DEPENDANT}`], answer: "poisoning" },

  {
    when: [
      "@mercury-thermometer",
      `${BROKEN}, ${LEAKING}, derramou, derramado, espalhou, bolinha, no chão, spill, spilled`,
    ],
    unless: `digital, ${LAMP}`,
    answer: "mercury-spill",
  },
  {
    when: [PAN, `${cue.FIRE}, ${cue.BURNED}, queimando, burning`],
    answer: "oil-fire",
  },
  {
    when: [OIL, "quente, fervendo, hot, boiling, burned, burnt", `${cue.BODY}, ${cue.DEPENDANT}`],
    answer: "oil-fire",
  },
  { when: [cue.DEVICE, cue.FIRE], answer: "battery-fire" },
  {
    when: [cue.TOXIC, `${cue.ON_BODY}, ${cue.BURNED}`],
    unless: `${REMEDY}, maquiagem, cosmético, desodorante`,
    answer: "chemical-splash",
  },
  {
    when: [
      `${cue.TOXIC}, ${cue.CELL}, ${OIL}`,
      cue.BODY,
      `${cue.SPLASHED}, ${LEAKING}, líquido, fluid`,
    ],
    unless: "colírio",
    answer: "chemical-splash",
  },
  { when: [cue.CELL, `${cue.EYE}, ${cue.BURNED}`], answer: "chemical-splash" },
  { when: [`${PACK}, @phones`, "estourou, pocou, burst, blew up"], answer: "battery-fire" },
  { when: [cue.DEVICE, cue.OVERHEATING], answer: "battery-fire" },
  {
    when: [LAMP, BROKEN, `${cue.DEPENDANT}, ${cue.BODY}, ${cue.JUST_NOW}, grávida, pregnant`],
    unless: cue.EYE,
    answer: "lamp-break",
  },

  { when: [`${cue.SWALLOWED}, ${cue.UNWELL}`], answer: "other" },
  { when: [cue.ON_BODY, cue.SPLASHED], unless: REMEDY, answer: "other" },
  { when: [cue.INSERTED, cue.ORIFICE], answer: "other" },
  {
    when: [cue.DEPENDANT, cue.TASTED],
    unless: "@clothes, @furniture, @books, =pet",
    answer: "other",
  },
  { when: [cue.FIRE], answer: "other" },
  {
    when: [cue.BODY, "cortei, cortou, corte, furei, furou, cut, burned, burnt"],
    unless: `${REMEDY}, @pruning, @furniture`,
    answer: "other",
  },
  {
    when: [
      `${LAMP}, @glass`,
      `${cue.EYE}, pisei, pisou, inalei, inalou, respirei, respirou, stepped, inhaled`,
    ],
    answer: "other",
  },
  { when: [cue.BURNED], unless: `${REMEDY}, creme, gel, queimei a TV`, answer: "other" },
  { when: [cue.HURT], answer: "other" },
];
