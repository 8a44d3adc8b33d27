import { tz } from '@date-fns/tz';
import { differenceInMonths, isSameDay } from 'date-fns';
import { formatDate, formatTime } from '../../formatting/dates.ts';

const MONTHS_WITHOUT_YEAR = 6;

/** Returns "8:42 PM" for the local date of `now`, "Jan 6" for recent months, and else "Jan 6, 2026". */
export function formatRecentTime(
  instant: Date,
  timezone: string,
  now: Date,
): string {
  if (isSameDay(instant, now, { in: tz(timezone) })) {
    return formatTime(instant, timezone);
  }
  return formatDate(
    instant,
    timezone,
    differenceInMonths(now, instant) < MONTHS_WITHOUT_YEAR
      ? 'short'
      : 'withYear',
  );
}
