import { tz, tzName } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../i18n/resources';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const LOCALES = { en: enUS, es };

const TIME_PATTERNS = { en: 'h:mm a', es: 'h:mm aaaa' };

const DATE_PATTERNS = {
  short: { en: 'MMM d', es: 'd MMM' },
  medium: { en: 'EEE, MMM d', es: 'EEE, d MMM' },
  long: { en: 'EEEE, MMM d', es: 'EEEE, d MMM' },
  withYear: { en: 'MMM d, yyyy', es: 'd MMM yyyy' },
  full: { en: 'EEEE, MMMM d, yyyy', es: "EEEE, d 'de' MMMM 'de' yyyy" },
  month: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
  weekday: { en: 'EEEE', es: 'EEEE' },
};

const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface DateFormatters {
  /** "8:40 PM" */
  formatTime(instant: Instant, timeZone: string): string;
  /** "Jan 7", or another `style`. */
  formatDate(instant: Instant, timeZone: string, style?: DateStyle): string;
  /** "Jan 7, 8:40 PM" */
  formatDateTime(instant: Instant, timeZone: string): string;
  /** "Jan 7, 8:40 PM CST" */
  formatDateTimeWithZone(instant: Instant, timeZone: string): string;
  /** "Jan 7", or another `style`, from "2027-01-07". */
  formatServiceDate(serviceDate: string, style?: DateStyle): string;
  /** "Jan 1 – Jan 7" from two "YYYY-MM-DD" dates. */
  formatDateRange(startDate: string, endDate: string): string;
  /** "8:00 PM" from "20:00". */
  formatTimeOfDay(timeOfDay: string): string;
  /** "8–11 PM" or "10 PM–1 AM" from two "HH:mm" times. */
  formatWindow(windowStart: string, windowEnd: string): string;
  /** As `formatWindow`, from two instants. */
  formatInstantWindow(
    startAt: Instant,
    endAt: Instant,
    timeZone: string,
  ): string;
  /** "Sun" for `dayIndex` 0. */
  formatWeekday(
    dayIndex: number,
    width?: keyof typeof WEEKDAY_PATTERNS,
  ): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins two "8:00 PM" times, omitting zero minutes and a repeated day period. */
function joinTimes(startTime: string, endTime: string): string {
  const start = startTime.replace(':00', '');
  const end = endTime.replace(':00', '');
  const [startDigits, startPeriod] = start.split(' ');
  const [, endPeriod] = end.split(' ');
  return `${startPeriod === endPeriod ? startDigits : start}–${end}`;
}

export function createDateFormatters(language: Language): DateFormatters {
  const locale = LOCALES[language];

  function formatTime(instant: Instant, timeZone: string): string {
    return format(instant, TIME_PATTERNS[language], {
      locale,
      in: tz(timeZone),
    });
  }

  function formatDate(
    instant: Instant,
    timeZone: string,
    style: DateStyle = 'short',
  ): string {
    const pattern = DATE_PATTERNS[style][language];
    return capitalizeText(
      format(instant, pattern, { locale, in: tz(timeZone) }),
    );
  }

  function formatDateTime(instant: Instant, timeZone: string): string {
    return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
  }

  function formatServiceDate(
    serviceDate: string,
    style: DateStyle = 'short',
  ): string {
    const pattern = DATE_PATTERNS[style][language];
    return capitalizeText(format(parseISO(serviceDate), pattern, { locale }));
  }

  function formatTimeOfDay(timeOfDay: string): string {
    return format(
      parseISO(`2023-01-01T${timeOfDay}`),
      TIME_PATTERNS[language],
      { locale },
    );
  }

  return {
    formatTime,
    formatDate,
    formatDateTime,
    formatServiceDate,
    formatTimeOfDay,
    formatDateTimeWithZone: (instant, timeZone) =>
      `${formatDateTime(instant, timeZone)} ${tzName(timeZone, new Date(instant), 'short')}`,
    formatDateRange: (startDate, endDate) =>
      startDate === endDate
        ? formatServiceDate(startDate)
        : `${formatServiceDate(startDate)} – ${formatServiceDate(endDate)}`,
    formatWindow: (windowStart, windowEnd) =>
      joinTimes(formatTimeOfDay(windowStart), formatTimeOfDay(windowEnd)),
    formatInstantWindow: (startAt, endAt, timeZone) =>
      joinTimes(formatTime(startAt, timeZone), formatTime(endAt, timeZone)),
    formatWeekday: (dayIndex, width = 'short') => {
      // 2023-01-01 was a Sunday.
      const date = new Date(2023, 0, 1 + dayIndex);
      return capitalizeText(format(date, WEEKDAY_PATTERNS[width], { locale }));
    },
  };
}
