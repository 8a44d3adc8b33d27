import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_PRIMARY_COLOR,
  HEX_COLOR_PATTERN,
} from '../../domain';

export const COLOR_FIELDS = ['primaryColor', 'accentColor'] as const;
export type ColorField = (typeof COLOR_FIELDS)[number];

export const PRESET_COLORS = [
  { name: 'orange', color: DEFAULT_PRIMARY_COLOR },
  { name: 'yellow', color: '#FACC15' },
  { name: 'green', color: '#34D27B' },
  { name: 'sky', color: DEFAULT_ACCENT_COLOR },
  { name: 'violet', color: '#B18CFF' },
  { name: 'pink', color: '#F783C1' },
] as const;

/** Returns `#RRGGBB` for six hex digits in any case, with or without "#". Returns null otherwise. */
export function parseHexColor(text: string): string | null {
  const color = `#${text.trim().replace(/^#/, '')}`.toUpperCase();
  return HEX_COLOR_PATTERN.test(color) ? color : null;
}
