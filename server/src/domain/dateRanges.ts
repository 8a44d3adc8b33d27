import { MAX_DATE_RANGE_DAYS } from './limits.ts';
import { addServiceDays, getWeekday } from './serviceDates.ts';

export const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

/** Two `YYYY-MM-DD` dates, both included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function findDateRangeError({
  startDate,
  endDate,
}: DateRange): 'reversed' | 'too_long' | null {
  if (endDate < startDate) {
    return 'reversed';
  }
  return endDate >= addServiceDays(startDate, MAX_DATE_RANGE_DAYS)
    ? 'too_long'
    : null;
}

/** Counts the days of a range, both ends included. */
export function countCalendarDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY + 1;
}

/** Returns the week, Sunday through Saturday, that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const startDate = addServiceDays(date, -getWeekday(date));
  return { startDate, endDate: addServiceDays(startDate, DAYS_PER_WEEK - 1) };
}
