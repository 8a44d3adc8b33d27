import { TZDate } from '@date-fns/tz';
import { addDays, setHours, startOfHour, subHours } from 'date-fns';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 8;
const REMINDER_LEAD_HOURS = 2;
const EARLY_REMINDER_HOUR = QUIET_START_HOUR - 1;

/** Returns a time on the local date on which the quiet hours around `instant` began, or null outside them. */
function findQuietStartDate(instant: Date, timezone: string): TZDate | null {
  const localTime = new TZDate(instant, timezone);
  if (localTime.getHours() >= QUIET_START_HOUR) {
    return localTime;
  }
  const previousDay = addDays(localTime, -1);
  return localTime.getHours() < QUIET_END_HOUR ? previousDay : null;
}

function getInstantAtHour(localDate: TZDate, hour: number): Date {
  return new Date(startOfHour(setHours(localDate, hour)).getTime());
}

/** Returns the next 8 AM when `instant` is between 9 PM and 8 AM in `timezone`, and otherwise null. */
export function findQuietHoursEnd(
  instant: Date,
  timezone: string,
): Date | null {
  const startDate = findQuietStartDate(instant, timezone);
  return startDate && getInstantAtHour(addDays(startDate, 1), QUIET_END_HOUR);
}

/** A reminder that would fall in quiet hours moves to the hour before them. */
export function getReminderTime(windowStartAt: Date, timezone: string): Date {
  const reminderAt = subHours(windowStartAt, REMINDER_LEAD_HOURS);
  const startDate = findQuietStartDate(reminderAt, timezone);
  return startDate
    ? getInstantAtHour(startDate, EARLY_REMINDER_HOUR)
    : reminderAt;
}
