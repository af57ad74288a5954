import type { Emergency } from "../answers";
import { AMBULANCE, FIRE_BRIGADE, POISON_CENTRE_LINES } from "./phones";

export const needleStick: Emergency = {
  title: { pt: "Furada de agulha usada", en: "Pricked by a used needle" },
  steps: {
    pt: [
      "Lave o local com água e sabão.",
      "Procure atendimento médico agora.",
      "Não deixe para depois: o tratamento preventivo precisa começar em até 72 horas.",
    ],
    en: [
      "Wash the spot with soap and water.",
      "Get medical care now.",
      "Do not put it off: preventive treatment must start within 72 hours.",
    ],
  },
  phones: [AMBULANCE, FIRE_BRIGADE],
};

export const other: Emergency = {
  title: { pt: "Qualquer acidente", en: "Any accident" },
  steps: {
    pt: [
      "Alguém se feriu, se intoxicou ou está passando mal: ligue 192.",
      "Fogo, fumaça ou cheiro de gás: tire todo mundo e ligue 193 do lado de fora.",
      "Se alguém engoliu um produto, não provoque vômito nem dê leite ou água. Guarde a embalagem.",
      "Em caso de intoxicação, fale com o CIATox depois do 192. Ele atende 24 horas.",
    ],
    en: [
      "If anyone is hurt, poisoned or feeling ill, call 192.",
      "For fire, smoke or a smell of gas, get everyone out and call 193 from outside.",
      "If someone has swallowed a product, do not make them vomit or give milk or water. Keep the packaging.",
      "For a poisoning, call CIATox after 192. It is open 24 hours.",
    ],
  },
  phones: [AMBULANCE, FIRE_BRIGADE, ...POISON_CENTRE_LINES],
};
