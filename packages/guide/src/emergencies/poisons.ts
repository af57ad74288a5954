import type { Emergency } from "../answers";
import { AMBULANCE, CRISIS_LINE, FIRE_BRIGADE, POISON_CENTRE_LINES } from "./phones";

export const swallowedBattery: Emergency = {
  title: { pt: "Pilha engolida, no nariz ou ouvido", en: "Battery swallowed, in nose or ear" },
  steps: {
    pt: [
      "Ligue 192 e vá à emergência agora, mesmo que seja só suspeita.",
      "Não provoque vômito nem pingue nada no nariz ou no ouvido.",
      "Não dê nada pela boca, a não ser que o 192 ou o CIATox mande.",
      "Não espere sintomas: a lesão de uma pilha botão começa em cerca de 15 minutos.",
      "Leve a embalagem ou o aparelho. É preciso fazer raio X.",
    ],
    en: [
      "Call 192 and go to an emergency department now, even if you only suspect it.",
      "Do not make the person vomit or use nose or ear drops.",
      "Give nothing by mouth unless 192 or CIATox tells you to.",
      "Do not wait for symptoms: a button cell starts to injure in about 15 minutes.",
      "Take the packet or the device with you. An X-ray is needed.",
    ],
  },
  phones: [AMBULANCE, ...POISON_CENTRE_LINES, FIRE_BRIGADE],
};

export const poisoning: Emergency = {
  title: { pt: "Intoxicação ou remédio em excesso", en: "Poisoning or overdose" },
  steps: {
    pt: [
      "Ligue 192 agora, sem esperar sintomas. Diga o que foi, quanto e quando.",
      "Não provoque vômito nem dê leite ou água.",
      "Se a pessoa estiver sonolenta e respirando, deite-a de lado.",
      "Guarde a embalagem. Depois do 192, fale com o CIATox, que atende 24 horas.",
      "Se foi de propósito, ligue primeiro 192. Para conversar, o CVV atende de graça no 188.",
    ],
    en: [
      "Call 192 now, without waiting for symptoms. Say what, how much and when.",
      "Do not make the person vomit or give milk or water.",
      "If they are drowsy and breathing, lay them on their side.",
      "Keep the packaging. After 192, call CIATox, which is open 24 hours.",
      "If it was deliberate, call 192 first. For someone to talk to, CVV is free on 188.",
    ],
  },
  phones: [AMBULANCE, ...POISON_CENTRE_LINES, FIRE_BRIGADE, CRISIS_LINE],
};

export const chemicalSplash: Emergency = {
  title: { pt: "Produto químico nos olhos ou na pele", en: "Chemical in the eyes or on the skin" },
  steps: {
    pt: [
      "Comece já a lavar com água, sem esfregar.",
      "Se pegou nos olhos, se for ácido de bateria ou se queimou a pele, ligue 192 sem parar de lavar.",
      "Lave os olhos por pelo menos 30 minutos, e a pele por pelo menos 15.",
      "Não use vinagre nem bicarbonato.",
    ],
    en: [
      "Start rinsing with water at once, without rubbing.",
      "If it is in the eyes, is battery acid or has burnt the skin, call 192 while you rinse.",
      "Rinse eyes for at least 30 minutes, and skin for at least 15.",
      "Do not use vinegar or bicarbonate.",
    ],
  },
  phones: [AMBULANCE, ...POISON_CENTRE_LINES, FIRE_BRIGADE],
};

export const mercurySpill: Emergency = {
  title: { pt: "Mercúrio derramado", en: "Spilt mercury" },
  steps: {
    pt: [
      "Afaste as crianças, abra as janelas e desligue ventilador e ar-condicionado.",
      "Se alguém engoliu, se feriu ou passou mal, ligue 192.",
      "Não use aspirador nem vassoura, e não jogue nada no ralo.",
      "De luvas e máscara, junte as bolinhas com papelão, seringa sem agulha e fita adesiva.",
      "Ponha em um pote rígido, cubra com água, feche e identifique. Pergunte no 156 onde entregar.",
    ],
    en: [
      "Keep children away, open the windows and turn off fans and air conditioning.",
      "If anyone has swallowed some, is hurt or feels ill, call 192.",
      "Do not vacuum or sweep, and put nothing down a drain.",
      "In gloves and a mask, gather the beads with card, a syringe with no needle and sticky tape.",
      "Put them in a hard container, cover with water, seal and label it. Ask on 156 where to take it.",
    ],
  },
  phones: [AMBULANCE, ...POISON_CENTRE_LINES, FIRE_BRIGADE],
};
