import { getCalendarDate } from '../utils/calendarDate';
import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/** Returns the current "YYYY-MM-DD" date in the company's time zone. */
export function useCompanyDate(): string {
  return getCalendarDate(useNow(), useCurrentUser().company.timezone);
}
