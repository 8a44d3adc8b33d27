const MS_PER_HOUR = 3_600_000;

/** Totals of the assignments whose every shift has a clock-out. */
export interface RouteTimeTotals {
  timedRouteCount: number;
  timedDurationMs: number;
  timedCollectedCount: number;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function calculateAverageRouteMs({
  timedRouteCount,
  timedDurationMs,
}: RouteTimeTotals): number | null {
  return timedRouteCount > 0
    ? Math.round(timedDurationMs / timedRouteCount)
    : null;
}

export function calculateUnitsPerHour({
  timedDurationMs,
  timedCollectedCount,
}: RouteTimeTotals): number | null {
  return timedDurationMs > 0
    ? roundToTenth((timedCollectedCount * MS_PER_HOUR) / timedDurationMs)
    : null;
}

/** Returns hours with two decimals, as payroll systems take them. */
export function convertToDecimalHours(durationMs: number): number {
  return Math.round((durationMs * 100) / MS_PER_HOUR) / 100;
}
