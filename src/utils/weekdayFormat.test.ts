import { createDateFormatters } from './dateFormat';
import { formatWeekdayList } from './weekdayFormat';

const { formatWeekday } = createDateFormatters('en');

it.each([
  [[0, 1, 2, 3, 4], 'Sun–Thu'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[1, 2], 'Mon, Tue'],
])('formats weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdayList(weekdays, formatWeekday)).toBe(expected);
});
