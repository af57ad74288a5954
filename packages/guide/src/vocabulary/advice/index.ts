import type { AdviceId } from "../../answers";
import type { Bilingual } from "../../article";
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

export const ADVICE_TERMS: Record<AdviceId, Bilingual> = {
  aerosol,
  ammunition,
  asbestos,
  "broken-lamp": brokenLamp,
  "car-battery": carBattery,
  chemicals,
  "engine-oil": engineOil,
  "filament-lamp": filamentLamp,
  "flat-glass": flatGlass,
  "food-scraps": foodScraps,
  "gas-cylinder": gasCylinder,
  "large-battery": largeBattery,
  "leaking-battery": leakingBattery,
  "led-lamp": ledLamp,
  "mercury-thermometer": mercuryThermometer,
  needles,
  paint,
  pesticide,
  rubbish,
  "swollen-battery": swollenBattery,
  vape,
  "vet-medicine": vetMedicine,
  "x-ray": xRay,
};
