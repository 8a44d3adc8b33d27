import { calculateContrastRatio } from '../domain';
import { colors, createTheme, DEFAULT_BRANDING, getTintColor } from './theme';

const theme = createTheme(DEFAULT_BRANDING);

describe.each(['text', 'textMuted'] as const)(
  'with default branding, %s',
  colorName => {
    it.each([
      colors.background,
      colors.surface,
      colors.surfaceRaised,
      theme.selectedBackground,
      theme.headerGradient[0],
    ])('has at least 7:1 contrast on %s', backgroundColor => {
      expect(
        calculateContrastRatio(colors[colorName], backgroundColor),
      ).toBeGreaterThanOrEqual(7);
    });
  },
);

it.each([
  'textMuted',
  'success',
  'noBin',
  'skipped',
  'error',
  'warning',
  'primary',
  'accent',
] as const)('gives a chip in %s at least 4.5:1 contrast', colorName => {
  const color = theme.colors[colorName];

  expect(
    calculateContrastRatio(color, getTintColor(color)),
  ).toBeGreaterThanOrEqual(4.5);
});

it('gives placeholder text at least 4.5:1 contrast', () => {
  expect(
    calculateContrastRatio(colors.placeholder, colors.surface),
  ).toBeGreaterThanOrEqual(4.5);
});

it('keeps a legible brand color unchanged', () => {
  expect(theme.colors.primary).toBe('#FFA13D');
});

it.each(['#7C7C7C', '#FF0000', '#4F7BF0', '#000000'])(
  'makes the dark brand color %s legible as text',
  primaryColor => {
    const { primary } = createTheme({
      ...DEFAULT_BRANDING,
      primaryColor,
    }).colors;

    expect(
      calculateContrastRatio(primary, colors.surfaceRaised),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
