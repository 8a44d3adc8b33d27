const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Returns `overlayColor` composited on `baseColor` at `opacity` (0–1). Colors are `#RRGGBB`. */
export function blendColors(
  baseColor: string,
  overlayColor: string,
  opacity: number,
): string {
  const channels = CHANNEL_OFFSETS.map(
    offset =>
      readChannel(baseColor, offset) * (1 - opacity) +
      readChannel(overlayColor, offset) * opacity,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Mixes `amount` (0–1) of white into a `#RRGGBB` color. */
export function lightenColor(color: string, amount: number): string {
  return blendColors(color, '#FFFFFF', amount);
}

/** Converts a `#RRGGBB` color to `#RRGGBBAA` with `opacity` (0–1). */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${formatChannel(opacity * 255)}`;
}
