import { getNameKey, type BuildingSource } from '../../domain/units.ts';
import { parseBuildingLabel, parseUnitNumber } from './cellValues.ts';
import type { UnitRow } from './scanTable.ts';

/** Each pattern captures the building, then the unit. */
const SPLIT_PATTERNS = {
  separator: /^(.+?) ?[-/_] ?(\p{L}?\d.*)$/u,
  letter_prefix: /^(\p{L}{1,2}) ?(\d{2,}.*)$/u,
  thousands: /^(\d+)(\d{3}\D*)$/,
  hundreds: /^(?=(\d+)\d\d\D*$)(.*)$/,
};

/** "1101" as building, floor and unit. A tower's "1601" or "801" does not match. */
const LOW_RISE_NUMBER_PATTERN = /^[1-9]\d?[0-4]\d\d\D*$/;

/** In order of preference. "418" is as likely a floor as a building, so `hundreds` is never assumed. */
const DETECTED_SOURCES = [
  'column',
  'headings',
  'separator',
  'letter_prefix',
  'sheets',
  'thousands',
] as const;

/** The share of rows for which a detected source must name a building. */
const MIN_LABELED_SHARE = 0.75;

export interface UnitLocation {
  /** Null when `source` names no building for the row. */
  label: string | null;
  unitNumber: string;
}

export function locateUnit(row: UnitRow, source: BuildingSource): UnitLocation {
  const { unitNumber } = row;
  switch (source) {
    case 'column':
      return { label: row.columnLabel, unitNumber };
    case 'headings':
      return { label: row.headingLabel, unitNumber };
    case 'sheets':
      return { label: row.sheetLabel, unitNumber };
    case 'none':
      return { label: null, unitNumber };
    default: {
      const [, building = '', unit = ''] =
        SPLIT_PATTERNS[source].exec(unitNumber) ?? [];
      return {
        label: parseBuildingLabel(building),
        unitNumber: parseUnitNumber(unit) ?? unitNumber,
      };
    }
  }
}

/** Returns the number of buildings that `source` yields, or 0 when it does not fit `rows`. */
function countBuildings(rows: UnitRow[], source: BuildingSource): number {
  if (
    source === 'thousands' &&
    !rows.every(row => LOW_RISE_NUMBER_PATTERN.test(row.unitNumber))
  ) {
    return 0;
  }
  const labels = rows.flatMap(row => locateUnit(row, source).label ?? []);
  return labels.length >= rows.length * MIN_LABELED_SHARE
    ? new Set(labels.map(getNameKey)).size
    : 0;
}

/** Returns the first source that yields several buildings, or else the first that states one. */
export function detectBuildingSource(rows: UnitRow[]): BuildingSource {
  const statedSources = DETECTED_SOURCES.filter(
    source => source !== 'sheets' && source !== 'thousands',
  );
  return (
    DETECTED_SOURCES.find(source => countBuildings(rows, source) > 1) ??
    statedSources.find(source => countBuildings(rows, source) === 1) ??
    'none'
  );
}
