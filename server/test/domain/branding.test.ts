import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  checkBrandColor,
  DARK_BACKGROUND_COLOR,
} from '../../src/domain/branding.ts';
import { calculateContrastRatio } from '../../src/domain/contrast.ts';
import { convertHexToHsl, convertHslToHex } from '../../src/domain/hslColor.ts';

/** Computed independently in Python from the WCAG 2 definition of relative luminance. */
const REFERENCE_CASES: [color: string, ratio: number, isPassing: boolean][] = [
  ['#111111', 1.0177982544121427, false],
  ['#000000', 1.0926603849663534, false],
  ['#FF0000', 4.806617016834307, true],
  ['#22c55e', 8.434594797539951, true],
  ['#2E7D32', 3.7483490796273236, false],
  ['#7A7A7A', 4.477472301681521, false],
  ['#B758A0', 4.499987806337996, false],
  ['#906DA5', 4.499693280457493, false],
  ['#9C55EB', 4.496013161056712, false],
  ['#C65469', 4.460001559446736, false],
];

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`.toUpperCase());
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe.each(REFERENCE_CASES)('%s', (color, expectedRatio, isPassing) => {
  it('has the reference contrast ratio', () => {
    expect(calculateContrastRatio(color, '#0B0F14')).toBeCloseTo(
      expectedRatio,
      9,
    );
  });

  it(isPassing ? 'passes' : 'fails', () => {
    expect(checkBrandColor(color).suggestedColor === null).toBe(isPassing);
  });
});

it('never rounds a failing ratio up to 4.5', () => {
  expect(checkBrandColor('#B758A0').ratio).toBe(4.49);
});

it('suggests a color that just passes for every failing color', () => {
  fc.assert(
    fc.property(colorArbitrary, color => {
      const { suggestedColor } = checkBrandColor(color);
      fc.pre(suggestedColor !== null);
      const ratio = calculateContrastRatio(
        suggestedColor,
        DARK_BACKGROUND_COLOR,
      );
      expect(ratio).toBeGreaterThanOrEqual(4.5);
      expect(ratio).toBeLessThan(4.8);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the hue in a suggestion', () => {
  const suggestedColor = checkBrandColor('#2E7D32').suggestedColor ?? '';

  expect(
    Math.abs(
      convertHexToHsl(suggestedColor).hue - convertHexToHsl('#2E7D32').hue,
    ),
  ).toBeLessThan(1);
});

it('converts any color to HSL and back', () => {
  fc.assert(
    fc.property(
      colorArbitrary,
      color => convertHslToHex(convertHexToHsl(color)) === color,
    ),
    PROPERTY_OPTIONS,
  );
});
