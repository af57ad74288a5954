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

export const lampBreak: Emergency = {
  title: { pt: "Uma fluorescente quebrou", en: "A fluorescent lamp has broken" },
  steps: {
    pt: [
      "Se alguém se feriu ou está passando mal, ligue 192.",
      "Tire pessoas e animais do cômodo, abra a janela e desligue o ar-condicionado.",
      "Espere 15 minutos. Com uma lâmpada só, a exposição é pequena.",
      "Recolha de luvas, com papelão e fita, sem aspirador nem vassoura. Crianças e gestantes não limpam.",
      "Feche tudo em um pote de vidro, deixe do lado de fora e lave as mãos.",
    ],
    en: [
      "If anyone is hurt or feels ill, call 192.",
      "Get people and pets out of the room, open a window and turn off the air conditioning.",
      "Wait 15 minutes. One lamp is a small exposure.",
      "Pick it up in gloves, with card and tape: no vacuum or broom. Children and pregnant women do not clean.",
      "Seal it all in a glass jar, keep that outdoors and wash your hands.",
    ],
  },
  phones: [AMBULANCE, FIRE_BRIGADE, ...POISON_CENTRE_LINES],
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
