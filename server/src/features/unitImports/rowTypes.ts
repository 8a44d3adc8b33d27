import {
  isExplicitBuilding,
  isNumberedCode,
  parseUnitNumber,
} from './cellValues.ts';
import type { Table } from './tables.ts';

const OUTLINE_MARKER_PATTERN = /^[-=]*[>»→] /;
const TOTAL_PATTERN = /\b(?:sub)?totals?\b|^averages?\b|^\d+ units?\b/i;
const SUMMARY_TITLE_PATTERN = /\b(?:summary|statistics|resumen)\b/i;
const SUMMARY_COLUMN_PATTERN =
  /\b(?:count|amount|units|occupancy|percent|floor ?plan|unit type|charge code)\b/i;

export type RowType =
  | { type: 'unit'; unitNumber: string }
  | { type: 'heading'; text: string }
  /** Alone in its row, "B" or "12 Oak St" is a vacant unit or a heading. */
  | { type: 'unit_or_heading'; unitNumber: string; text: string }
  | { type: 'summary_start' | 'total' | 'no_unit' | 'unrecognized' };

function isSummaryHeader(filledCells: string[]): boolean {
  const text = filledCells.join(' ');
  return (
    filledCells.length > 1 &&
    !/\d/.test(text) &&
    SUMMARY_COLUMN_PATTERN.test(text)
  );
}

function isOtherColumn(columnIndex: number, table: Table): boolean {
  return (
    Boolean(table.columnNames[columnIndex]) &&
    columnIndex !== table.unitColumnIndex &&
    columnIndex !== table.buildingColumnIndex
  );
}

/** Text under another column's header, such as a second resident's name, is no heading. */
function classifyLoneCell(
  text: string,
  columnIndex: number,
  unitNumber: string | null,
  table: Table,
): RowType {
  if (unitNumber === null) {
    return isOtherColumn(columnIndex, table)
      ? { type: 'no_unit' }
      : { type: 'heading', text };
  }
  const isAmbiguous =
    !isNumberedCode(unitNumber) &&
    table.columnNames.some((_name, index) => isOtherColumn(index, table));
  return isAmbiguous
    ? { type: 'unit_or_heading', unitNumber, text }
    : { type: 'unit', unitNumber };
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
  // A row that starts right of the unit column belongs to the unit above it.
  const firstIndex = cells.findIndex(Boolean);
  if (firstIndex > table.unitColumnIndex) {
    return { type: 'no_unit' };
  }
  if (unitNumber === null && isSummaryHeader(filledCells)) {
    return { type: 'summary_start' };
  }
  const text = unitCell || firstCell;
  if (isExplicitBuilding(text) || OUTLINE_MARKER_PATTERN.test(text)) {
    return { type: 'heading', text };
  }
  if (filledCells.length === 1) {
    return classifyLoneCell(text, firstIndex, unitNumber, table);
  }
  if (unitNumber !== null) {
    return { type: 'unit', unitNumber };
  }
  return { type: unitCell ? 'unrecognized' : 'no_unit' };
}
