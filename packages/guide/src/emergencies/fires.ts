import type { Emergency } from "../answers";
import { AMBULANCE, FIRE_BRIGADE } from "./phones";

export const batteryFire: Emergency = {
  title: { pt: "Bateria com fumaça, fogo ou chiado", en: "Battery smoking, burning or hissing" },
  steps: {
    pt: [
      "Fumaça, fogo, chiado ou estalos: deixe o aparelho onde está, tire todo mundo e feche as portas.",
      "Ligue 193 do lado de fora. Não volte: o fogo pode recomeçar.",
      "A fumaça é tóxica. Se alguém ficou exposto a ela, ligue 192.",
      "Bateria grande esquentando, como a de bicicleta elétrica: não mexa, saia e ligue 193.",
      "Aparelho pequeno apenas quente: só se for seguro, tire da tomada e ponha ao ar livre, longe de portas, janelas e do que pega fogo.",
    ],
    en: [
      "Smoke, flames, hissing or popping: leave the device where it is, get everyone out and close the doors.",
      "Call 193 from outside. Stay out: it can catch fire again.",
      "The fumes are toxic. If anyone was exposed to them, call 192.",
      "A large battery getting hot, such as an e-bike's: leave it, get out and call 193.",
      "A small device that is just hot: only if it is safe, unplug it and put it outdoors, clear of doors, windows and anything that burns.",
    ],
  },
  phones: [FIRE_BRIGADE, AMBULANCE],
};

export const oilFire: Emergency = {
  title: { pt: "Fogo na panela ou queimadura", en: "Pan fire or burn" },
  steps: {
    pt: [
      "Nunca jogue água no óleo em chamas nem tire a panela do lugar.",
      "Desligue o fogão e tampe a panela. Deixe tampada até esfriar.",
      "Na dúvida, saia, feche a porta e ligue 193.",
      "Queimadura: deixe a pele em água corrente fresca por 20 minutos.",
      "Não passe remédio caseiro. Procure atendimento ou ligue 192.",
    ],
    en: [
      "Never throw water on burning oil or move the pan.",
      "Turn off the heat and put the lid on. Leave it covered until cold.",
      "If in any doubt, get out, shut the door and call 193.",
      "For a burn, hold the skin under cool running water for 20 minutes.",
      "Use no home remedies. Get medical help or call 192.",
    ],
  },
  phones: [FIRE_BRIGADE, AMBULANCE],
};

export const gasLeak: Emergency = {
  title: { pt: "Cheiro ou vazamento de gás", en: "Gas smell or leak" },
  steps: {
    pt: [
      "Não toque em nenhum interruptor nem acenda fogo.",
      "Abra portas e janelas.",
      "Feche o registro do gás, se for seguro.",
      "Saia e ligue 193 do lado de fora. Se alguém passar mal, ligue 192.",
    ],
    en: [
      "Do not touch any switch or light any flame.",
      "Open doors and windows.",
      "Shut the gas valve, if it is safe to.",
      "Get out and call 193 from outside. If anyone feels ill, call 192.",
    ],
  },
  phones: [FIRE_BRIGADE, AMBULANCE],
};
