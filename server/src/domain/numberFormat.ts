const MISSING_VALUE = '—';
const METERS_PER_KILOMETER = 1000;

// English and Spanish share their separators in the United States: 1,234.5.
const numberFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 1,
});

/** Returns "1,240" or "84.5", with at most one decimal; "—" for null. */
export function formatNumber(value: number | null): string {
  return value === null ? MISSING_VALUE : numberFormat.format(value);
}

/** Returns "88.9%" for a `percent` of 0–100; "—" for null. A value below 100 never rounds up to 100. */
export function formatPercent(
  percent: number | null,
  fractionDigits: 0 | 1 = 1,
): string {
  if (percent === null) {
    return MISSING_VALUE;
  }
  const roundedPercent = Number(percent.toFixed(fractionDigits));
  const maxPercent = percent < 100 ? 100 - 10 ** -fractionDigits : Infinity;
  return `${formatNumber(Math.min(roundedPercent, maxPercent))}%`;
}

/** Returns "400 m", or "2.4 km" from 1,000 m. */
export function formatDistance(distanceM: number): string {
  const roundedDistanceM = Math.round(distanceM);
  return roundedDistanceM < METERS_PER_KILOMETER
    ? `${roundedDistanceM} m`
    : `${formatNumber(distanceM / METERS_PER_KILOMETER)} km`;
}
