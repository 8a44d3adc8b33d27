import { TZDate, tzOffset } from '@date-fns/tz';
import { addHours, format, subMinutes } from 'date-fns';
import { isOvernightWindow } from '../../domain/schedule.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';

const AUTO_CLOSE_DELAY_HOURS = 10;
const HOURS_PER_DAY = 24;

export interface ServiceWindowInput {
  timezone: string;
  serviceDate: string;
  windowStart: string;
  windowEnd: string;
}

export interface ServiceWindow {
  windowStartAt: Date;
  windowEndAt: Date;
  autoCloseAt: Date;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return format(new TZDate(instant, timezone), 'yyyy-MM-dd');
}

/**
 * Returns the instant of `date` (`YYYY-MM-DD`) and `time` (`HH:mm`) in `timezone`. A repeated time
 * is its first occurrence, and a skipped time moves forward.
 */
export function getZonedInstant(
  date: string,
  time: string,
  timezone: string,
): Date {
  // `new TZDate(year, ...)` can be an hour off near a clock change of the host's own time zone.
  const wallTime = new Date(`${date}T${time}Z`);
  const offsetBefore = tzOffset(timezone, addHours(wallTime, -HOURS_PER_DAY));
  const offsetAfter = tzOffset(timezone, addHours(wallTime, HOURS_PER_DAY));
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => tzOffset(timezone, subMinutes(wallTime, offset)) === offset,
  );
  return subMinutes(wallTime, validOffset ?? offsetBefore);
}

export function getServiceWindow({
  timezone,
  serviceDate,
  windowStart,
  windowEnd,
}: ServiceWindowInput): ServiceWindow {
  const endDate = isOvernightWindow(windowStart, windowEnd)
    ? addServiceDays(serviceDate, 1)
    : serviceDate;
  const windowEndAt = getZonedInstant(endDate, windowEnd, timezone);
  return {
    windowStartAt: getZonedInstant(serviceDate, windowStart, timezone),
    windowEndAt,
    autoCloseAt: addHours(windowEndAt, AUTO_CLOSE_DELAY_HOURS),
  };
}
