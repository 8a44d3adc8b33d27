import { createDateFormatters } from './dateFormat';

const english = createDateFormatters('en');
const spanish = createDateFormatters('es');
const INSTANT = '2027-01-08T02:40:00.000Z';

it.each([
  ['America/Chicago', 'Jan 7, 8:40 PM CST'],
  ['America/Los_Angeles', 'Jan 7, 6:40 PM PST'],
  ['UTC', 'Jan 8, 2:40 AM UTC'],
])('formats an instant in %s', (timeZone, expected) => {
  expect(english.formatDateTimeWithZone(INSTANT, timeZone)).toBe(expected);
});

it.each([
  ['2026-11-01T06:30:00Z', 'Nov 1, 1:30 AM CDT'],
  ['2026-11-01T07:30:00Z', 'Nov 1, 1:30 AM CST'],
])(
  'distinguishes the repeated hour when daylight saving ends (%s)',
  (instant, expected) => {
    expect(english.formatDateTimeWithZone(instant, 'America/Chicago')).toBe(
      expected,
    );
  },
);

it('formats an instant in Spanish', () => {
  expect(spanish.formatDateTime(INSTANT, 'America/Chicago')).toBe(
    '7 ene, 8:40 p.m.',
  );
});

it('formats a service date without shifting the day', () => {
  expect(english.formatServiceDate('2027-01-07', 'long')).toBe(
    'Thursday, Jan 7',
  );
  expect(spanish.formatServiceDate('2027-01-07', 'long')).toBe('Jueves, 7 ene');
});

it.each([
  ['20:00', '23:00', '8–11 PM'],
  ['22:00', '01:00', '10 PM–1 AM'],
  ['19:30:00', '00:00:00', '7:30 PM–12 AM'],
])('formats the window from %s to %s', (windowStart, windowEnd, expected) => {
  expect(english.formatWindow(windowStart, windowEnd)).toBe(expected);
});

it('treats weekday 0 as Sunday', () => {
  expect(english.formatWeekday(0)).toBe('Sun');
  expect(spanish.formatWeekday(0, 'long')).toBe('Domingo');
});
