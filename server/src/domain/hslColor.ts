export interface HslColor {
  /** Degrees, from 0 to 360. */
  hue: number;
  /** From 0 to 1. */
  saturation: number;
  /** From 0 to 1. */
  lightness: number;
}

/** Returns the red, green and blue channels of a `#RRGGBB` color, each from 0 to 1. */
export function parseRgbChannels(color: string): [number, number, number] {
  const parseChannel = (offset: number): number =>
    parseInt(color.slice(offset, offset + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function convertHexToHsl(color: string): HslColor {
  const [red, green, blue] = parseRgbChannels(color);
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  const lightness = max - chroma / 2;
  if (chroma === 0) {
    return { hue: 0, saturation: 0, lightness };
  }
  let sector = (red - green) / chroma + 4;
  if (max === red) {
    sector = (green - blue) / chroma + 6;
  } else if (max === green) {
    sector = (blue - red) / chroma + 2;
  }
  return {
    hue: (sector % 6) * 60,
    saturation: chroma / (1 - Math.abs(2 * lightness - 1)),
    lightness,
  };
}

/** Returns `#RRGGBB` in uppercase. */
export function convertHslToHex({
  hue,
  saturation,
  lightness,
}: HslColor): string {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  const formatChannel = (phaseOffset: number): string => {
    const phase = (phaseOffset + hue / 30) % 12;
    const value =
      lightness - amplitude * Math.max(-1, Math.min(phase - 3, 9 - phase, 1));
    return Math.round(value * 255)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${[0, 8, 4].map(formatChannel).join('')}`.toUpperCase();
}
