import {
  findBuildingColumnIndex,
  findHeader,
  hasPluralUnitColumn,
  type Header,
} from './headers.ts';
import type { ImportOptions } from './schemas.ts';
import type { Sheet, SheetRow } from './sheet.ts';

/** A sheet that lists units, divided at its header. */
export interface Table {
  sheetName: string | null;
  titleRows: SheetRow[];
  headerRows: SheetRow[];
  bodyRows: SheetRow[];
  columnNames: string[];
  unitColumnIndex: number;
  buildingColumnIndex: number | null;
}

function countColumns({ rows }: Sheet): number {
  return rows.reduce(
    (count, row) => Math.max(count, row.cells.findLastIndex(Boolean) + 1),
    0,
  );
}

function buildTable(
  sheet: Sheet,
  header: Header | null,
  options: ImportOptions,
): Table {
  const headerIndex = header?.rowIndex ?? 0;
  const headerRows = header?.rows ?? [];
  const columnNames = Array.from(
    { length: countColumns(sheet) },
    (_, index) => header?.columnNames[index] ?? '',
  );
  return {
    sheetName: sheet.name,
    titleRows: sheet.rows.slice(0, headerIndex),
    headerRows,
    bodyRows: sheet.rows.slice(headerIndex + headerRows.length),
    columnNames,
    unitColumnIndex: options.unitColumnIndex ?? header?.unitColumnIndex ?? 0,
    buildingColumnIndex:
      options.buildingColumnIndex ?? findBuildingColumnIndex(columnNames),
  };
}

/**
 * Returns the sheets with a "Unit" column, or else those with a "Units" column. Without any
 * header, a sheet is read only when it has one column or `options` names the unit column.
 */
export function findTables(sheets: Sheet[], options: ImportOptions): Table[] {
  const candidates = sheets.map(sheet => ({
    sheet,
    header: findHeader(sheet.rows),
  }));
  const candidateGroups = [
    candidates.filter(({ header }) => header && !hasPluralUnitColumn(header)),
    candidates.filter(({ header }) => header),
    candidates.filter(
      ({ sheet }) =>
        options.unitColumnIndex !== undefined || countColumns(sheet) === 1,
    ),
  ];
  const chosenGroup = candidateGroups.find(group => group.length > 0) ?? [];
  return chosenGroup.map(({ sheet, header }) =>
    buildTable(sheet, header, options),
  );
}
