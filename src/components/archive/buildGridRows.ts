import type { Schemas } from '../../types/api';

export const GRID_COLUMN_COUNT = 3;

export type UnitResult = Schemas['UnitResult'];

export interface GridRow {
  /** True for the first row of a building and service date. */
  startsSection: boolean;
  results: [UnitResult, ...UnitResult[]];
}

/** Splits `results` into rows. Each building and service date starts a new row. */
export function buildGridRows(results: readonly UnitResult[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const result of results) {
    const lastResults = rows.at(-1)?.results;
    const isSameSection =
      lastResults?.[0].serviceDate === result.serviceDate &&
      lastResults[0].buildingLabel === result.buildingLabel;
    if (isSameSection && lastResults.length < GRID_COLUMN_COUNT) {
      lastResults.push(result);
    } else {
      rows.push({ startsSection: !isSameSection, results: [result] });
    }
  }
  return rows;
}
