export const MAX_UNIT_NUMBER_LENGTH = 20;

/** The building of imported units whose file names none. */
export const DEFAULT_BUILDING_LABEL = 'Main';

/** Where a unit list holds each unit's building. */
export const BUILDING_SOURCES = [
  'column',
  'headings',
  'sheets',
  'separator',
  'letter_prefix',
  'thousands',
  'hundreds',
  'none',
] as const;
export type BuildingSource = (typeof BUILDING_SOURCES)[number];

export const IGNORED_ROW_REASONS = [
  'unrecognized',
  'duplicate',
  'no_unit',
  'summary',
  'heading',
] as const;
export type IgnoredRowReason = (typeof IGNORED_ROW_REASONS)[number];

const naturalCollator = new Intl.Collator('en', { numeric: true });

/** Returns `items` in natural order: "2" before "10", "101" before "101A". */
export function sortNaturally<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  return [...items].sort((left, right) =>
    naturalCollator.compare(getName(left), getName(right)),
  );
}

/** Building labels or unit numbers with equal keys name the same building or unit. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}
