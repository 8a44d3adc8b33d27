import {
  getNameKey,
  IGNORED_ROW_REASONS,
  sortNaturally,
  type BuildingSource,
} from '../../domain/units.ts';
import { ApiError } from '../../errors.ts';
import type { AddedCounts, BuildingInput } from '../units/schemas.ts';
import { detectBuildingSource, locateUnit } from './buildingSources.ts';
import { createSheetReader } from './createSheetReader.ts';
import { assertUnitCount } from './limits.ts';
import { scanTable, type UnitRow } from './scanTable.ts';
import {
  MAX_LISTED_ROWS_PER_REASON,
  type IgnoredRow,
  type ImportOptions,
  type ImportPreview,
} from './schemas.ts';
import type { SheetReader } from './sheet.ts';
import { findTables, type Table } from './tables.ts';

/** Enough rows to exceed the unit limit with one row, and with three rows, for each unit. */
const PREFIX_ROW_COUNTS = [25_000, 75_000];

export type UnitList = Omit<ImportPreview, keyof AddedCounts>;

function groupUnits(
  rows: UnitRow[],
  source: BuildingSource,
  defaultLabel: string,
): { buildings: BuildingInput[]; duplicateRows: IgnoredRow[] } {
  const buildingsByKey = new Map<string, BuildingInput>();
  const unitKeys = new Set<string>();
  const duplicateRows: IgnoredRow[] = [];
  for (const row of rows) {
    const location = locateUnit(row, source);
    const label = location.label ?? defaultLabel;
    const buildingKey = getNameKey(label);
    const unitKey = `${buildingKey}\t${getNameKey(location.unitNumber)}`;
    if (unitKeys.has(unitKey)) {
      const { sheetName, rowNumber } = row;
      duplicateRows.push({ sheetName, rowNumber, reason: 'duplicate' });
      continue;
    }
    unitKeys.add(unitKey);
    assertUnitCount(unitKeys.size);
    const building = buildingsByKey.get(buildingKey) ?? {
      label,
      unitNumbers: [],
    };
    building.unitNumbers.push(location.unitNumber);
    buildingsByKey.set(buildingKey, building);
  }
  const buildings = [...buildingsByKey.values()].map(
    ({ label, unitNumbers }) => ({
      label,
      unitNumbers: sortNaturally(unitNumbers, String),
    }),
  );
  return {
    buildings: sortNaturally(buildings, building => building.label),
    duplicateRows,
  };
}

/** Lists that stand side by side share their rows. */
function removeRepeatedRows(rows: IgnoredRow[]): IgnoredRow[] {
  const rowsByPosition = new Map(
    rows.map(row => [`${row.sheetName}\t${row.rowNumber}`, row]),
  );
  return [...rowsByPosition.values()];
}

function summarizeIgnoredRows(
  rows: IgnoredRow[],
): Pick<UnitList, 'ignoredRows' | 'ignoredRowCounts'> {
  const groups = IGNORED_ROW_REASONS.map(reason => ({
    reason,
    rows: removeRepeatedRows(rows.filter(row => row.reason === reason)),
  })).filter(group => group.rows.length > 0);
  return {
    ignoredRows: groups.flatMap(group =>
      group.rows.slice(0, MAX_LISTED_ROWS_PER_REASON),
    ),
    ignoredRowCounts: groups.map(group => ({
      reason: group.reason,
      rowCount: group.rows.length,
    })),
  };
}

function readUnits(
  tables: Table[],
  options: ImportOptions,
): Pick<UnitList, 'buildings' | 'buildingSource' | 'ignoredRows'> {
  const scans = tables.map(scanTable);
  const unitRows = scans.flatMap(scan => scan.unitRows);
  const buildingSource =
    options.buildingSource ?? detectBuildingSource(unitRows);
  const { buildings, duplicateRows } = groupUnits(
    unitRows,
    buildingSource,
    options.defaultBuildingLabel,
  );
  const ignoredRows = [
    ...scans.flatMap(scan => scan.ignoredRows),
    ...duplicateRows,
  ];
  return { buildings, buildingSource, ignoredRows };
}

/** Refuses most lists past the unit limit without reading all of their rows. */
function assertPrefixUnitCounts(
  reader: SheetReader,
  options: ImportOptions,
): void {
  for (const rowCount of PREFIX_ROW_COUNTS) {
    if (rowCount < reader.rowCount / 2) {
      readUnits(findTables(reader.readSheets(rowCount), options), options);
    }
  }
}

/** Reads the buildings and units of a CSV or XLSX file. Of an ignored row it keeps only the position. */
export async function parseUnitList(
  content: Buffer,
  options: ImportOptions,
): Promise<UnitList> {
  const reader = await createSheetReader(content);
  assertPrefixUnitCounts(reader, options);
  const sheets = reader
    .readSheets(reader.rowCount)
    .filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) {
    throw new ApiError('unit_list_empty', 'the file has no rows');
  }
  const tables = findTables(sheets, options);
  const [firstTable] = tables;
  if (!firstTable) {
    throw new ApiError(
      'unit_column_not_found',
      'no column has a header such as "Unit" or "Apt"; set unitColumnIndex',
    );
  }
  const { buildings, buildingSource, ignoredRows } = readUnits(tables, options);
  const tableNames = new Set(tables.map(table => table.sheetName));
  return {
    buildings,
    ...summarizeIgnoredRows(ignoredRows),
    ignoredSheetNames: sheets
      .flatMap(sheet => sheet.name ?? [])
      .filter(name => !tableNames.has(name)),
    columnNames: firstTable.columnNames,
    unitColumnIndex: firstTable.unitColumnIndex,
    buildingSource,
    buildingColumnIndex: firstTable.buildingColumnIndex,
  };
}
