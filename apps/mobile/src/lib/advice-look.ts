import type { AdviceId } from "@ondeixo/guide";
import type { IconName } from "./icons";
import type { Tone } from "./theme";

const ICONS: Record<AdviceId, IconName> = {
  "engine-oil": "fuel",
  "car-battery": "car",
  "large-battery": "battery-charging",
  "swollen-battery": "battery-warning",
  "leaking-battery": "droplets",
  "broken-lamp": "lightbulb-off",
  "led-lamp": "lightbulb",
  "filament-lamp": "lightbulb",
  "vet-medicine": "paw-print",
  needles: "syringe",
  "x-ray": "bone",
  "mercury-thermometer": "thermometer",
  vape: "cigarette",
  paint: "paint-bucket",
  chemicals: "flask-conical",
  pesticide: "bug",
  aerosol: "spray-can",
  "gas-cylinder": "flame",
  ammunition: "bomb",
  "flat-glass": "mirror-round",
  asbestos: "house",
  "food-scraps": "apple",
  rubbish: "trash-2",
};

const HARMLESS: AdviceId[] = ["flat-glass", "food-scraps", "rubbish"];

export function adviceLook(id: AdviceId): { icon: IconName; tone: Tone } {
  return { icon: ICONS[id], tone: HARMLESS.includes(id) ? "other" : "hazardous" };
}
