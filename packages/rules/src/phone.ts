const FORMATTING = /[\s().-]/g;
const COUNTRY_CODE = /^(\+55|55(?=\d{10,11}$))/;
const TRUNK_ZERO = /^0(?!800)(?=\d{10,11}$)/;
const NATIONAL_NUMBER = /^([1-9]{2}\d{8,9}|0800\d{7})$/;

/** The 10 or 11 digits of a Brazilian number, or null when the text is not one. */
export function parsePhone(text: string): string | null {
  const digits = text.replace(FORMATTING, "").replace(COUNTRY_CODE, "").replace(TRUNK_ZERO, "");
  return NATIONAL_NUMBER.test(digits) ? digits : null;
}

export function formatPhone(digits: string): string {
  if (digits.length < 10) return digits;
  if (digits.startsWith("0800")) return `0800 ${digits.slice(4, 7)} ${digits.slice(7)}`;
  return `(${digits.slice(0, 2)}) ${digits.slice(2, -4)}-${digits.slice(-4)}`;
}
