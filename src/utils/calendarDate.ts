import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Instant } from './dateFormat';

/** An inclusive range of "YYYY-MM-DD" dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the "YYYY-MM-DD" date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}

/** Counts the days of a range, both ends included. */
export function countCalendarDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}
