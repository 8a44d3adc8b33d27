import { formatDistance, formatPercent } from './numberFormat';

it.each([
  [88.9, 1, '88.9%'],
  [88.9, 0, '89%'],
  [100, 1, '100%'],
  [0, 1, '0%'],
  [null, 1, '—'],
] as const)(
  'formats %s percent with %d fraction digits',
  (percent, fractionDigits, expected) => {
    expect(formatPercent(percent, fractionDigits)).toBe(expected);
  },
);

it('never rounds a percentage up to 100', () => {
  expect(formatPercent(99.97)).toBe('99.9%');
  expect(formatPercent(99.6, 0)).toBe('99%');
});

it.each([
  [399.6, '400 m'],
  [999.7, '1 km'],
  [2440, '2.4 km'],
])('formats a distance of %d m', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
