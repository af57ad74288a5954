import type { Phone } from "../answers";

export const AMBULANCE: Phone = { digits: "192", name: { pt: "SAMU", en: "Ambulance (SAMU)" } };

export const FIRE_BRIGADE: Phone = { digits: "193", name: { pt: "Bombeiros", en: "Fire brigade" } };

/** Sources differ on which of the two is the emergency line, so both are offered. */
export const POISON_CENTRE_LINES: Phone[] = [
  {
    digits: "8532555012",
    name: { pt: "Centro de intoxicações (CIATox)", en: "Poison centre (CIATox)" },
  },
  { digits: "8532555050", name: { pt: "CIATox, outra linha", en: "CIATox, other line" } },
];

export const CRISIS_LINE: Phone = {
  digits: "188",
  name: { pt: "Prevenção do suicídio (CVV)", en: "Suicide prevention (CVV)" },
};
