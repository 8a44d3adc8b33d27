// English dates and times for emails, the portal and PDFs.
import { TZDate, tzName } from '@date-fns/tz';
import { format } from 'date-fns';

const DATE_PATTERNS = {
  /** Jan 7 */
  short: 'MMM d',
  /** Thu, Jan 7 */
  medium: 'EEE, MMM d',
  /** Thursday, Jan 7 */
  long: 'EEEE, MMM d',
  /** Jan 7, 2027 */
  withYear: 'MMM d, yyyy',
  /** Thursday, January 7, 2027 */
  full: 'EEEE, MMMM d, yyyy',
};
type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(
  instant: Date,
  timezone: string,
  style: DateStyle = 'short',
): string {
  return format(new TZDate(instant, timezone), DATE_PATTERNS[style]);
}

/** Formats a `YYYY-MM-DD` date. */
export function formatServiceDate(
  serviceDate: string,
  style: DateStyle = 'medium',
): string {
  return formatDate(new Date(serviceDate), 'UTC', style);
}

/** Returns "8:42 PM". */
export function formatTime(instant: Date, timezone: string): string {
  return format(new TZDate(instant, timezone), 'h:mm a');
}

/** Returns "CST". */
export function formatZoneName(instant: Date, timezone: string): string {
  return tzName(timezone, instant, 'short');
}

/** Returns "Jan 7, 8:42 PM". */
export function formatDateTime(instant: Date, timezone: string): string {
  return `${formatDate(instant, timezone)}, ${formatTime(instant, timezone)}`;
}

/** Returns "Jan 7, 8:42 PM CST". */
export function formatDateTimeWithZone(
  instant: Date,
  timezone: string,
): string {
  return `${formatDateTime(instant, timezone)} ${formatZoneName(instant, timezone)}`;
}
