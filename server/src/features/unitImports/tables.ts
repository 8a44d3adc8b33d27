import {
  findAddressColumnIndex,
  findBuildingColumnIndex,
  findHeader,
  hasPluralUnitColumn,
  type Header,
} from './headers.ts';
import type { ImportOptions } from './schemas.ts';
import type { Sheet, SheetRow } from './sheet.ts';
import { splitSideBySideLists } from './sideBySideLists.ts';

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

/** Addresses name buildings only when there are several, each shared by several units. */
function findSharedAddressColumnIndex(
  table: Omit<Table, 'buildingColumnIndex'>,
): number | null {
  const columnIndex = findAddressColumnIndex(table.columnNames);
  if (columnIndex === null) {
    return null;
  }
  const addresses = new Set<string>();
  const unitKeys = new Set<string>();
  for (const { cells } of table.bodyRows) {
    const address = cells[columnIndex];
    const unitCell = cells[table.unitColumnIndex];
    if (address && unitCell) {
      addresses.add(address);
      unitKeys.add(`${address}\t${unitCell}`);
    }
  }
  const isShared = addresses.size > 1 && unitKeys.size >= 2 * addresses.size;
  return isShared ? columnIndex : null;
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
  const table = {
    sheetName: sheet.name,
    titleRows: sheet.rows.slice(0, headerIndex),
    headerRows,
    bodyRows: sheet.rows.slice(headerIndex + headerRows.length),
    columnNames,
    unitColumnIndex: options.unitColumnIndex ?? header?.unitColumnIndex ?? 0,
  };
  return {
    ...table,
    buildingColumnIndex:
      options.buildingColumnIndex ??
      findBuildingColumnIndex(columnNames) ??
      findSharedAddressColumnIndex(table),
  };
}

function findLists(sheet: Sheet): { sheet: Sheet; header: Header | null }[] {
  const header = findHeader(sheet.rows);
  const lists = header && splitSideBySideLists(sheet, header);
  return lists
    ? lists.map(list => ({ sheet: list, header: findHeader(list.rows) }))
    : [{ sheet, header }];
}

/**
 * Returns the sheets with a "Unit" column, or else those with a "Units" column. Without any
 * header, a sheet is read only when it has one column or `options` names the unit column.
 */
export function findTables(sheets: Sheet[], options: ImportOptions): Table[] {
  const candidates = sheets.flatMap(findLists);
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
