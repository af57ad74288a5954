const TRUSTED_YEARS = 2;

/**
 * Whether a source's date ("2024" or "2024-09-24") is missing or over two years old.
 * A bare year counts from its first day, since it may be that old.
 */
export function needsConfirming(sourceDate: string | null, now: Date): boolean {
  if (sourceDate === null) return true;
  const expiry = new Date(sourceDate.length === 4 ? `${sourceDate}-01-01` : sourceDate);
  expiry.setUTCFullYear(expiry.getUTCFullYear() + TRUSTED_YEARS);
  return now > expiry;
}
