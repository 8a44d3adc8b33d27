import type { IgnoredRowReason } from '../../domain/units.ts';
import {
  isExplicitBuilding,
  parseBuildingLabel,
  parseHeading,
} from './cellValues.ts';
import { classifyRow, type RowType } from './rowTypes.ts';
import type { IgnoredRow } from './schemas.ts';
import type { SheetRow } from './sheet.ts';
import type { Table } from './tables.ts';

/** A unit number with each building label that its position in the file suggests. */
export interface UnitRow extends Omit<IgnoredRow, 'reason'> {
  unitNumber: string;
  columnLabel: string | null;
  headingLabel: string | null;
  sheetLabel: string | null;
}

export interface TableScan {
  unitRows: UnitRow[];
  ignoredRows: IgnoredRow[];
}

function getRowText(row: SheetRow): string {
  return row.cells.filter(Boolean).join('\t');
}

/** Returns "a-0" for "B-101", and "0 aa aa" for "12 Oak St". */
function getNumberFormat(unitNumber: string): string {
  return unitNumber
    .replace(/\p{L}+/gu, word => (word.length === 1 ? 'a' : 'aa'))
    .replace(/\d+/g, '0');
}

function hasSameFormat(unitNumber: string, otherNumber: string): boolean {
  return getNumberFormat(unitNumber) === getNumberFormat(otherNumber);
}

function findFirstUnitNumber(table: Table): string | undefined {
  for (const row of table.bodyRows) {
    const content = classifyRow(row.cells, table);
    if (content.type === 'unit') {
      return content.unitNumber;
    }
  }
  return undefined;
}

function resolveVacantUnit(content: RowType, nearbyNumber: string): RowType {
  return content.type === 'unit_or_heading' &&
    hasSameFormat(content.unitNumber, nearbyNumber)
    ? { type: 'unit', unitNumber: content.unitNumber }
    : content;
}

/** When each building repeats the header, the first building's heading stands above the first header. */
function applyFirstHeading(unitRows: UnitRow[], table: Table): UnitRow[] {
  const [title = '', ...otherCells] =
    table.titleRows.at(-1)?.cells.filter(Boolean) ?? [];
  const isHeading =
    otherCells.length === 0 &&
    (isExplicitBuilding(title) || unitRows.some(row => row.headingLabel));
  const firstLabel = isHeading ? parseHeading(title) : null;
  return unitRows.map(row => ({
    ...row,
    headingLabel: row.headingLabel ?? firstLabel,
  }));
}

/**
 * Divides a table's rows into units and ignored rows. A heading or building cell applies until
 * the next one. A summary block lasts until the header repeats or a "Building ..." heading follows.
 */
export function scanTable(table: Table): TableScan {
  const { sheetName, titleRows, headerRows, buildingColumnIndex } = table;
  const titleTexts = new Set(
    titleRows.map(getRowText).filter(text => !isExplicitBuilding(text)),
  );
  const headerTexts = new Set(headerRows.map(getRowText));
  const sheetLabel = parseHeading(sheetName ?? '');
  const unitRows: UnitRow[] = [];
  const ignoredRows: IgnoredRow[] = [];
  let columnLabel: string | null = null;
  let headingLabel: string | null = null;
  let nearbyNumber = findFirstUnitNumber(table) ?? '';
  let isInSummary = false;

  function ignoreRow({ rowNumber }: SheetRow, reason: IgnoredRowReason): void {
    ignoredRows.push({ sheetName, rowNumber, reason });
  }

  [...titleRows, ...headerRows].forEach(row => ignoreRow(row, 'heading'));
  for (const row of table.bodyRows) {
    const rowText = getRowText(row);
    if (headerTexts.has(rowText) || isExplicitBuilding(rowText)) {
      isInSummary = false;
    }
    if (headerTexts.has(rowText) || titleTexts.has(rowText)) {
      ignoreRow(row, 'heading');
      continue;
    }
    const content = resolveVacantUnit(
      classifyRow(row.cells, table),
      nearbyNumber,
    );
    isInSummary ||= content.type === 'summary_start';
    if (isInSummary && content.type === 'unit') {
      // The list may continue after the summary, so a value formed like the last unit is reported.
      const isUnitFormat = hasSameFormat(content.unitNumber, nearbyNumber);
      ignoreRow(row, isUnitFormat ? 'unrecognized' : 'summary');
      continue;
    }
    if (
      isInSummary ||
      content.type === 'summary_start' ||
      content.type === 'total'
    ) {
      ignoreRow(row, 'summary');
      continue;
    }
    if (buildingColumnIndex !== null) {
      const parseLabel =
        content.type === 'heading' ? parseHeading : parseBuildingLabel;
      columnLabel =
        parseLabel(row.cells[buildingColumnIndex] ?? '') ?? columnLabel;
    }
    if (content.type === 'unit') {
      const { unitNumber } = content;
      nearbyNumber = unitNumber;
      unitRows.push({
        sheetName,
        rowNumber: row.rowNumber,
        unitNumber,
        columnLabel,
        headingLabel,
        sheetLabel,
      });
    } else if (
      content.type === 'heading' ||
      content.type === 'unit_or_heading'
    ) {
      headingLabel = parseHeading(content.text) ?? headingLabel;
      ignoreRow(row, content.type === 'heading' ? 'heading' : 'unrecognized');
    } else {
      ignoreRow(row, content.type);
    }
  }
  return { unitRows: applyFirstHeading(unitRows, table), ignoredRows };
}
