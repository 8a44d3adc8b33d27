// English counts and durations for emails, the portal and PDFs.
import { differenceInMinutes } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { formatNumber } from '../domain/numberFormat.ts';

/** Returns "1 issue" or "1,240 issues". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "45 min", "3 h", "3 h 20 min", or from 48 hours "2.5 days". */
export function formatMinutes(minuteCount: number): string {
  if (minuteCount < minutesInHour) {
    return `${minuteCount} min`;
  }
  if (minuteCount >= 2 * minutesInDay) {
    return formatCount(minuteCount / minutesInDay, 'day');
  }
  const hourCount = Math.floor(minuteCount / minutesInHour);
  const remainder = minuteCount % minutesInHour;
  return remainder === 0 ? `${hourCount} h` : `${hourCount} h ${remainder} min`;
}

/** Returns "just now" or "5 min ago". */
export function formatAge(instant: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, instant);
  return minuteCount < 1 ? 'just now' : `${formatMinutes(minuteCount)} ago`;
}
