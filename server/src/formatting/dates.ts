// English dates and times for emails, the portal and PDFs.

const FORMAT_OPTIONS = {
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  /** Thu, Jan 7 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thursday, Jan 7 */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Jan 7, 2027 */
  withYear: { dateStyle: 'medium' },
  /** Thursday, January 7, 2027 */
  full: { dateStyle: 'full' },
  time: { timeStyle: 'short' },
  zone: { timeZoneName: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type FormatName = keyof typeof FORMAT_OPTIONS;
type DateStyle = Exclude<FormatName, 'time' | 'zone'>;

// Constructing a formatter costs far more than using it.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(name: FormatName, timeZone: string): Intl.DateTimeFormat {
  const key = `${name} ${timeZone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS[name], timeZone });
  formatters.set(key, formatter);
  return formatter;
}

export function formatDate(
  instant: Date,
  timezone: string,
  style: DateStyle = 'short',
): string {
  return getFormatter(style, timezone).format(instant);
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
  // Some ICU versions put a narrow no-break space before "PM".
  return getFormatter('time', timezone).format(instant).replace('\u202f', ' ');
}

/** Returns "CST". */
export function formatZoneName(instant: Date, timezone: string): string {
  const parts = getFormatter('zone', timezone).formatToParts(instant);
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timezone;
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
