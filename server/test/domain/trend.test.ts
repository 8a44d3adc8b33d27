import { expect, it } from 'vitest';
import { calculateTrend } from '../../src/domain/trend.ts';

const roundValue = (value: number) => Math.round(value * 100) / 100;

function buildSamples(valuesByDate: Record<string, number>) {
  return Object.entries(valuesByDate).map(([date, value]) => ({ date, value }));
}

it('fits by date, so a gap is not closed', () => {
  // Days 0, 1, 5: mean day 2, mean value 84, slope (8 - 2 + 6) / 14 = 6/7.
  const samples = buildSamples({
    '2027-01-01': 80,
    '2027-01-02': 86,
    '2027-01-06': 86,
  });

  const trend = calculateTrend(samples, '2027-01-06', roundValue);

  expect(trend?.fitted[0]).toEqual({ date: '2027-01-01', value: 82.29 });
  expect(trend?.projected.at(-1)).toEqual({ date: '2027-01-13', value: 92.57 });
});

it('uses only the 28 dates through endDate', () => {
  const samples = buildSamples({
    '2026-12-31': 0,
    '2027-01-01': 90,
    '2027-01-28': 90,
  });

  const trend = calculateTrend(samples, '2027-01-28', roundValue);

  expect(trend?.projected.map(({ value }) => value)).toEqual(Array(7).fill(90));
});

it('returns null for one sample', () => {
  expect(
    calculateTrend(
      buildSamples({ '2027-01-01': 90 }),
      '2027-01-01',
      roundValue,
    ),
  ).toBeNull();
});
