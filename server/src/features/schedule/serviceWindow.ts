import { TZDate } from '@date-fns/tz';
import { addHours, format } from 'date-fns';
import { isOvernightWindow } from '../../domain/schedule.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';

const AUTO_CLOSE_DELAY_HOURS = 10;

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

/** Returns the instant of `date` (`YYYY-MM-DD`) and `time` (`HH:mm`) in `timezone`. */
export function getZonedInstant(
  date: string,
  time: string,
  timezone: string,
): Date {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timezone,
  );
  return new Date(zonedDate.getTime());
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
