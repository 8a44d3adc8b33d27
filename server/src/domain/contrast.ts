import { parseRgbChannels } from './hslColor.ts';

export const MIN_CONTRAST_RATIO = 4.5;

function linearizeChannel(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string): number {
  const [red, green, blue] = parseRgbChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the unrounded WCAG 2 contrast ratio of two `#RRGGBB` colors. */
export function calculateContrastRatio(
  foregroundColor: string,
  backgroundColor: string,
): number {
  const luminances = [foregroundColor, backgroundColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
