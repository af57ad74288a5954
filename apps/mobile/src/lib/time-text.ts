import type { Shift } from "@ondeixo/rules";

/** Puts the colon in as digits are typed: "830" is "8:30", and "1230" passes through "12:3". */
export function maskTime(text: string): string {
  const digits = text.replace(/\D/g, "");
  const hourLength = /^\d:/.test(text) || Number(digits.slice(0, 2)) > 24 ? 1 : 2;
  const minutes = digits.slice(hourLength, hourLength + 2);
  return minutes
    ? `${digits.slice(0, hourLength)}:${minutes}`
    : text.replace(/[^\d:]/g, "").slice(0, hourLength + 1);
}

/** "8" is "08:00". */
export function completeTime(text: string): string {
  const [hour = "", minutes = ""] = text.split(":");
  return hour && `${hour.padStart(2, "0")}:${minutes.padEnd(2, "0")}`;
}

export const completeShift = ({ opens, closes }: Shift): Shift => ({
  opens: completeTime(opens),
  closes: completeTime(closes),
});
