import { getWeekRange } from '../../domain';
import type { RecentShift } from '../../services/shiftQueries';

/** Returns null for a shift without a clock-out. */
export function getShiftDurationMs({
  clockInAt,
  clockOutAt,
}: RecentShift): number | null {
  return clockOutAt === null
    ? null
    : Date.parse(clockOutAt) - Date.parse(clockInAt);
}

/** Totals the shifts whose service date is in the week of `date`. */
export function sumWeekDurationMs(shifts: RecentShift[], date: string): number {
  const { startDate, endDate } = getWeekRange(date);
  return shifts
    .filter(
      ({ serviceDate }) => serviceDate >= startDate && serviceDate <= endDate,
    )
    .reduce((totalMs, shift) => totalMs + (getShiftDurationMs(shift) ?? 0), 0);
}
