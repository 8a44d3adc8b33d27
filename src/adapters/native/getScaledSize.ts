interface Size {
  width: number;
  height: number;
}

/** Returns `size` reduced so that its long edge is at most `maxEdgePx`. It never enlarges. */
export function getScaledSize(
  { width, height }: Size,
  maxEdgePx: number,
): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
