import type { Advice, AdviceId } from "../answers";
import { aerosol } from "./aerosol";
import { ammunition } from "./ammunition";
import { asbestos } from "./asbestos";
import { brokenLamp } from "./broken-lamp";
import { carBattery } from "./car-battery";
import { chemicals } from "./chemicals";
import { engineOil } from "./engine-oil";
import { filamentLamp } from "./filament-lamp";
import { flatGlass } from "./flat-glass";
import { foodScraps } from "./food-scraps";
import { gasCylinder } from "./gas-cylinder";
import { largeBattery } from "./large-battery";
import { leakingBattery } from "./leaking-battery";
import { ledLamp } from "./led-lamp";
import { mercuryThermometer } from "./mercury-thermometer";
import { needles } from "./needles";
import { paint } from "./paint";
import { pesticide } from "./pesticide";
import { rubbish } from "./rubbish";
import { swollenBattery } from "./swollen-battery";
import { vape } from "./vape";
import { vetMedicine } from "./vet-medicine";
import { xRay } from "./x-ray";

export const ADVICE: Record<AdviceId, Advice> = {
  "engine-oil": engineOil,
  "car-battery": carBattery,
  "large-battery": largeBattery,
  "swollen-battery": swollenBattery,
  "leaking-battery": leakingBattery,
  "broken-lamp": brokenLamp,
  "led-lamp": ledLamp,
  "filament-lamp": filamentLamp,
  "vet-medicine": vetMedicine,
  needles,
  "x-ray": xRay,
  "mercury-thermometer": mercuryThermometer,
  vape,
  paint,
  chemicals,
  pesticide,
  aerosol,
  "gas-cylinder": gasCylinder,
  ammunition,
  "flat-glass": flatGlass,
  asbestos,
  "food-scraps": foodScraps,
  rubbish,
};
