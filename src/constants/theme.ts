import type { TextStyle } from 'react-native';

import {
  calculateContrastRatio,
  DARK_BACKGROUND_COLOR,
  DEFAULT_ACCENT_COLOR,
  DEFAULT_PRIMARY_COLOR,
  MIN_CONTRAST_RATIO,
} from '../domain';
import { blendColors, lightenColor } from '../utils/color';

/** Colors that no company can change. `useTheme` adds `primary` and `accent`. */
export const colors = {
  background: DARK_BACKGROUND_COLOR,
  surface: '#151B23',
  surfaceRaised: '#1E2630',
  border: '#2A3441',
  text: '#F2F5F8',
  textMuted: '#ABB7C4',
  placeholder: '#8794A2',
  textDisabled: '#76828F',
  success: '#3DD68C',
  noBin: '#9DB2CE',
  skipped: '#C4A1FF',
  error: '#FF9696',
  warning: '#FFD60A',
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  chip: 12,
  control: 16,
  card: 20,
  header: 24,
  round: 999,
} as const;

export const sizes = {
  border: 1.5,
  target: 48,
  porterTarget: 56,
  unitRow: 72,
  shutter: 92,
} as const;

/** Below this window width, headers and the tab bar use their tighter layout. */
export const NARROW_WINDOW_WIDTH = 385;

export const motion = {
  pressScale: 0.97,
  durationMs: 250,
  exitDurationMs: 180,
} as const;

export const typography = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '700' },
  headline: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  unitNumber: { fontSize: 22, lineHeight: 26, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

/** Upper bounds of the system text size; `compact` is for text inside a shape of fixed size. */
export const MAX_FONT_SCALE = { body: 2, large: 1.4, compact: 1.15 } as const;

export interface Branding {
  primaryColor: string;
  accentColor: string;
}

export const DEFAULT_BRANDING: Branding = {
  primaryColor: DEFAULT_PRIMARY_COLOR,
  accentColor: DEFAULT_ACCENT_COLOR,
};

export type ColorName = keyof typeof colors | 'primary' | 'accent';
export type GradientColors = readonly [start: string, end: string];

export interface Theme {
  colors: Record<ColorName, string>;
  /** Background of a selected chip, tile or row. */
  selectedBackground: string;
  primaryGradient: GradientColors;
  headerGradient: GradientColors;
}

/** Returns the opaque background of a chip or banner whose text has `color`. */
export function getTintColor(color: string): string {
  return blendColors(colors.surface, color, 0.14);
}

/** A brand color is validated against `background` only, so as text on a tint it may need lightening. */
function lightenUntilLegible(color: string): string {
  const isLegible =
    calculateContrastRatio(color, getTintColor(color)) >= MIN_CONTRAST_RATIO;
  return isLegible ? color : lightenUntilLegible(lightenColor(color, 0.05));
}

/** Derives the runtime theme from a company's `#RRGGBB` brand colors. */
export function createTheme({ primaryColor, accentColor }: Branding): Theme {
  return {
    colors: {
      ...colors,
      primary: lightenUntilLegible(primaryColor),
      accent: lightenUntilLegible(accentColor),
    },
    selectedBackground: blendColors(colors.background, primaryColor, 0.1),
    primaryGradient: [primaryColor, lightenColor(primaryColor, 0.34)],
    headerGradient: [
      blendColors(colors.background, primaryColor, 0.17),
      colors.surface,
    ],
  };
}
