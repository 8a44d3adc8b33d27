import { MAX_DATE_RANGE_DAYS } from './limits.ts';
import { addServiceDays } from './serviceDates.ts';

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
