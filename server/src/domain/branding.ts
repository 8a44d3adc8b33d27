import { calculateContrastRatio, MIN_CONTRAST_RATIO } from './contrast.ts';
import { convertHexToHsl, convertHslToHex } from './hslColor.ts';

export const DARK_BACKGROUND_COLOR = '#0B0F14';
export const DEFAULT_PRIMARY_COLOR = '#FFA13D';
export const DEFAULT_ACCENT_COLOR = '#5AC8FA';

export const HEX_COLOR_PATTERN = /^#[0-9A-Fa-f]{6}$/;

const LIGHTNESS_STEP = 0.005;

export interface BrandColorCheck {
  /** Contrast with the dark background, truncated to 2 decimals: a failing color never shows 4.5. */
  ratio: number;
  /** The nearest lighter color of the same hue that passes; null when the color itself passes. */
  suggestedColor: string | null;
}

function hasSufficientContrast(color: string): boolean {
  return (
    calculateContrastRatio(color, DARK_BACKGROUND_COLOR) >= MIN_CONTRAST_RATIO
  );
}

function findPassingColor(color: string): string {
  const hsl = convertHexToHsl(color);
  let candidate = color;
  // Terminates before the lightness reaches 1, since white passes.
  while (!hasSufficientContrast(candidate)) {
    hsl.lightness += LIGHTNESS_STEP;
    candidate = convertHslToHex(hsl);
  }
  return candidate;
}

/** Checks a `#RRGGBB` color against the app's dark background. */
export function checkBrandColor(color: string): BrandColorCheck {
  const ratio = calculateContrastRatio(color, DARK_BACKGROUND_COLOR);
  return {
    ratio: Math.floor(ratio * 100) / 100,
    suggestedColor: hasSufficientContrast(color)
      ? null
      : findPassingColor(color),
  };
}
