import {
  isExplicitBuilding,
  isNumberedCode,
  parseUnitNumber,
} from './cellValues.ts';
import type { Table } from './tables.ts';

const TOTAL_PATTERN = /\b(?:sub)?totals?\b|^averages?\b|^\d+ units?\b/i;
const SUMMARY_TITLE_PATTERN = /\b(?:summary|statistics|resumen)\b/i;
const SUMMARY_COLUMN_PATTERN =
  /\b(?:count|amount|units|occupancy|percent|floor ?plan|unit type|charge code)\b/i;

export type RowType =
  | { type: 'unit'; unitNumber: string }
  | { type: 'heading'; text: string }
  | { type: 'summary_start' | 'total' | 'no_unit' | 'unrecognized' };

function isSummaryHeader(filledCells: string[]): boolean {
  const text = filledCells.join(' ');
  return (
    filledCells.length > 1 &&
    !/\d/.test(text) &&
    SUMMARY_COLUMN_PATTERN.test(text)
  );
}

/** A cell alone in its row is a heading, unless it reads as a unit number of this table. */
function isHeading(
  text: string,
  unitNumber: string | null,
  table: Table,
): boolean {
  if (unitNumber === null || isExplicitBuilding(text)) {
    return true;
  }
  const hasOtherColumns = table.columnNames.some(
    (name, index) =>
      name &&
      index !== table.unitColumnIndex &&
      index !== table.buildingColumnIndex,
  );
  return hasOtherColumns && !isNumberedCode(unitNumber);
}

/** Classifies one row below the header, without regard to the rows around it. */
export function classifyRow(cells: string[], table: Table): RowType {
  const filledCells = cells.filter(Boolean);
  const [firstCell = ''] = filledCells;
  const unitCell = cells[table.unitColumnIndex] ?? '';
  const unitNumber = parseUnitNumber(unitCell);

  if (SUMMARY_TITLE_PATTERN.test(firstCell)) {
    return { type: 'summary_start' };
  }
  if (TOTAL_PATTERN.test(firstCell) || TOTAL_PATTERN.test(unitCell)) {
    return { type: 'total' };
  }
  // A header that starts right of the unit column belongs to one unit's charges.
  const isIndented = cells.findIndex(Boolean) > table.unitColumnIndex;
  if (unitNumber === null && !isIndented && isSummaryHeader(filledCells)) {
    return { type: 'summary_start' };
  }
  if (
    filledCells.length === 1 &&
    !isIndented &&
    isHeading(firstCell, unitNumber, table)
  ) {
    return { type: 'heading', text: firstCell };
  }
  if (unitNumber !== null) {
    return { type: 'unit', unitNumber };
  }
  return { type: unitCell ? 'unrecognized' : 'no_unit' };
}
