import type { CollectorStatus } from "@ondeixo/contract";
import type { Tone } from "./theme";

export const STATUS_TONES: Record<CollectorStatus, Tone> = {
  available: "success",
  partial: "warning",
  full: "danger",
};
