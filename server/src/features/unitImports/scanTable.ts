import type { IgnoredRowReason } from '../../domain/units.ts';
import {
  isExplicitBuilding,
  parseBuildingLabel,
  parseHeading,
} from './cellValues.ts';
import { classifyRow } from './rowTypes.ts';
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

/** Returns "a-000" for "B-101". */
function getNumberFormat(unitNumber: string): string {
  return unitNumber.replace(/\p{L}/gu, 'a').replace(/\d/g, '0');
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
  const titleTexts = new Set(titleRows.map(getRowText));
  const headerTexts = new Set(headerRows.map(getRowText));
  const sheetLabel = parseHeading(sheetName ?? '');
  const unitRows: UnitRow[] = [];
  const ignoredRows: IgnoredRow[] = [];
  let columnLabel: string | null = null;
  let headingLabel: string | null = null;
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
    const content = classifyRow(row.cells, table);
    isInSummary ||= content.type === 'summary_start';
    if (isInSummary && content.type === 'unit') {
      // The list may continue after the summary, so a value formed like the last unit is reported.
      const lastFormat = getNumberFormat(unitRows.at(-1)?.unitNumber ?? '');
      const isUnitFormat = getNumberFormat(content.unitNumber) === lastFormat;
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
      unitRows.push({
        sheetName,
        rowNumber: row.rowNumber,
        unitNumber,
        columnLabel,
        headingLabel,
        sheetLabel,
      });
    } else if (content.type === 'heading') {
      headingLabel = parseHeading(content.text) ?? headingLabel;
      ignoreRow(row, 'heading');
    } else {
      ignoreRow(row, content.type);
    }
  }
  return { unitRows: applyFirstHeading(unitRows, table), ignoredRows };
}
