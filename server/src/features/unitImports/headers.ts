import { isNumberedCode, parseUnitNumber } from './cellValues.ts';
import type { SheetRow } from './sheet.ts';

const UNIT = '(?:unit|apt|apartment|suite|unidad|apto|apartamento)';
const BUILDING = '(?:building|bldg|bld|block|tower|edificio)';
const NUMBER = '(?:no|nbr|num|number|número)';

// The patterns match a header without its spaces and punctuation, and are in order of preference.
const UNIT_HEADER_PATTERNS = [
  new RegExp(`^(?:${BUILDING}|númerode)?${UNIT}{1,2}${NUMBER}?$`),
  new RegExp(`^(?:${UNIT}(?:name|code)|door${NUMBER}?)$`),
  new RegExp(`^${UNIT}id$`),
  new RegExp(`^${UNIT}(?:${NUMBER})?e?s$`),
];
const BUILDING_HEADER_PATTERNS = [
  new RegExp(`^${BUILDING}(?:${NUMBER}|name|code|letter)?$`),
  new RegExp(`^${BUILDING}id$`),
  /^property(?:name)?$/,
];
const ADDRESS_HEADER_PATTERN = new RegExp(
  `^(?:${BUILDING}|property|street)?(?:address|dirección)$`,
);

export interface Header {
  /** Index in the sheet's rows. */
  rowIndex: number;
  /** One row, or two when the names are stacked. */
  rows: SheetRow[];
  columnNames: string[];
  unitColumnIndex: number;
}

function getHeaderKey(name: string): string {
  return name.toLowerCase().replace(/[ #.:/_&*()-]/g, '');
}

function findColumnIndex(names: string[], patterns: RegExp[]): number | null {
  const keys = names.map(getHeaderKey);
  const indexes = patterns.map(pattern =>
    keys.findIndex(key => pattern.test(key)),
  );
  return indexes.find(index => index >= 0) ?? null;
}

export function findBuildingColumnIndex(names: string[]): number | null {
  return findColumnIndex(names, BUILDING_HEADER_PATTERNS);
}

export function findAddressColumnIndex(names: string[]): number | null {
  return findColumnIndex(names, [ADDRESS_HEADER_PATTERN]);
}

function hasNumberedCell(cells: string[]): boolean {
  return cells.some(cell => isNumberedCode(parseUnitNumber(cell) ?? ''));
}

/** A header row names a unit column and holds no values. */
export function isHeaderRow(cells: string[]): boolean {
  return (
    !hasNumberedCell(cells) &&
    findColumnIndex(cells, UNIT_HEADER_PATTERNS) !== null
  );
}

/** A "Units" column can hold counts instead of unit numbers. */
export function hasPluralUnitColumn(header: Header): boolean {
  return getHeaderKey(
    header.columnNames[header.unitColumnIndex] ?? '',
  ).endsWith('s');
}

function buildHeader(rowIndex: number, rows: SheetRow[]): Header | null {
  const columnCount = Math.max(...rows.map(row => row.cells.length));
  const columnNames = Array.from({ length: columnCount }, (_, index) =>
    rows
      .map(row => row.cells[index])
      .filter(Boolean)
      .join(' '),
  );
  const unitColumnIndex = findColumnIndex(columnNames, UNIT_HEADER_PATTERNS);
  return unitColumnIndex === null
    ? null
    : { rowIndex, rows, columnNames, unitColumnIndex };
}

/** Joins a second header row ("Unit" over "Type") when the joined names still have a unit column. */
function readHeader(
  row: SheetRow,
  rowIndex: number,
  rows: SheetRow[],
): Header | null {
  if (!isHeaderRow(row.cells)) {
    return null;
  }
  const nextRow = rows[rowIndex + 1];
  const isStacked =
    nextRow &&
    nextRow.cells.filter(Boolean).length > 1 &&
    !/\d/.test(nextRow.cells.join(''));
  const stackedHeader = isStacked
    ? buildHeader(rowIndex, [row, nextRow])
    : null;
  return stackedHeader ?? buildHeader(rowIndex, [row]);
}

/** Returns the first occurrence of the header with the most unit numbers below it. */
export function findHeader(rows: SheetRow[]): Header | null {
  const headers = rows.map(readHeader).filter(header => header !== null);
  if (headers.length < 2) {
    return headers[0] ?? null;
  }
  const candidates = new Map<string, { header: Header; unitCount: number }>();
  for (const [index, header] of headers.entries()) {
    const key = header.columnNames.join('');
    const candidate = candidates.get(key) ?? { header, unitCount: 0 };
    candidate.unitCount += rows
      .slice(header.rowIndex + 1, headers[index + 1]?.rowIndex)
      .filter(row =>
        parseUnitNumber(row.cells[header.unitColumnIndex] ?? ''),
      ).length;
    candidates.set(key, candidate);
  }
  const [best] = [...candidates.values()].sort(
    (left, right) => right.unitCount - left.unitCount,
  );
  return best?.header ?? null;
}
