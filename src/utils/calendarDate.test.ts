import { countCalendarDays, getCalendarDate } from './calendarDate';

it('returns the date in the given time zone', () => {
  expect(getCalendarDate('2027-01-08T02:40:00Z', 'America/Chicago')).toBe(
    '2027-01-07',
  );
});

it('counts both ends of a range', () => {
  expect(
    countCalendarDays({ startDate: '2027-03-13', endDate: '2027-03-15' }),
  ).toBe(3);
});
