import type { Emergency, EmergencyId } from "../answers";
import { chemicalSplash, mercurySpill, poisoning, swallowedBattery } from "./poisons";
import { batteryFire, gasLeak, oilFire } from "./fires";
import { lampBreak, needleStick, other } from "./injuries";

export const EMERGENCIES: Record<EmergencyId, Emergency> = {
  "swallowed-battery": swallowedBattery,
  poisoning,
  "battery-fire": batteryFire,
  "chemical-splash": chemicalSplash,
  "mercury-spill": mercurySpill,
  "lamp-break": lampBreak,
  "oil-fire": oilFire,
  "needle-stick": needleStick,
  "gas-leak": gasLeak,
  other,
};
