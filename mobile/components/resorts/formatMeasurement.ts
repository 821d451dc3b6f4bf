/** A missing measurement is never shown as zero. */
const MISSING_VALUE = '–';

/** Rounds to a whole number and uses a true minus sign. */
export function formatMeasurement(value: number | null, suffix = ''): string {
  if (value === null) return MISSING_VALUE;
  return `${Math.round(value)}${suffix}`.replace('-', '−');
}
