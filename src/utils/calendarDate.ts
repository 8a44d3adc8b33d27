import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

import type { Instant } from './dateFormat';

/** Returns the "YYYY-MM-DD" date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return formatISO(instant, { representation: 'date', in: tz(timeZone) });
}
