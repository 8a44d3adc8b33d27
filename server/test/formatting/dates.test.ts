import { expect, it } from 'vitest';
import {
  formatDateTimeWithZone,
  formatServiceDate,
} from '../../src/formatting/dates.ts';

it.each([
  ['2027-01-08T02:42:00Z', 'America/Chicago', 'Jan 7, 8:42 PM CST'],
  ['2027-07-08T02:42:00Z', 'America/Chicago', 'Jul 7, 9:42 PM CDT'],
  ['2027-07-08T07:05:00Z', 'America/Phoenix', 'Jul 8, 12:05 AM MST'],
])('formats %s in %s as "%s"', (instant, timezone, expected) => {
  expect(formatDateTimeWithZone(new Date(instant), timezone)).toBe(expected);
});

it('formats a service date without shifting it to a time zone', () => {
  expect(formatServiceDate('2027-01-07', 'long')).toBe('Thursday, Jan 7');
});
