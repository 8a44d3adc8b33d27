import { expect, it } from 'vitest';
import {
  countCalendarDays,
  getWeekRange,
} from '../../src/domain/dateRanges.ts';

it('counts both ends of a range', () => {
  expect(
    countCalendarDays({ startDate: '2027-03-13', endDate: '2027-03-15' }),
  ).toBe(3);
});

it.each(['2026-12-27', '2027-01-02'])(
  'returns the Sunday-to-Saturday week of %s',
  date => {
    expect(getWeekRange(date)).toEqual({
      startDate: '2026-12-27',
      endDate: '2027-01-02',
    });
  },
);
