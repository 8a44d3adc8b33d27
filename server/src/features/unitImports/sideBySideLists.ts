import type { Header } from './headers.ts';
import type { Sheet } from './sheet.ts';

/** Returns one sheet for each repetition of the header's columns, or null when they do not repeat. */
export function splitSideBySideLists(
  sheet: Sheet,
  { columnNames, unitColumnIndex }: Header,
): Sheet[] | null {
  const startIndexes = columnNames.flatMap((name, index) =>
    name === columnNames[unitColumnIndex] ? index - unitColumnIndex : [],
  );
  const getListCells = (cells: string[], listIndex: number): string[] =>
    cells.slice(startIndexes[listIndex], startIndexes[listIndex + 1]);
  const listIndexes = [...startIndexes.keys()];
  const headerTexts = listIndexes.map(listIndex =>
    getListCells(columnNames, listIndex).join(''),
  );
  if (listIndexes.length === 1 || new Set(headerTexts).size > 1) {
    return null;
  }
  return listIndexes.map(listIndex => ({
    name: sheet.name,
    rows: sheet.rows
      .map(row => ({ ...row, cells: getListCells(row.cells, listIndex) }))
      .filter(row => row.cells.some(Boolean)),
  }));
}
