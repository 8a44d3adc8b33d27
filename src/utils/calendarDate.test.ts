import { getCalendarDate } from './calendarDate';

it('returns the date in the given time zone', () => {
  expect(getCalendarDate('2027-01-08T02:40:00Z', 'America/Chicago')).toBe(
    '2027-01-07',
  );
});
