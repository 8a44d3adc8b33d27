/** A row with at least one filled cell. */
export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: SheetRow[];
}

/** Spreadsheets write `="0103"` or `'0103` to keep leading zeros. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(\d.*)$/;

/** Gives equal text to cells that look equal. */
export function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\p{Pd}−]/gu, '-')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1$2');
}

/** Numbers `records` as a spreadsheet does and drops the blank ones. */
export function buildRows(records: string[][]): SheetRow[] {
  return records
    .map((record, index) => ({
      rowNumber: index + 1,
      cells: record.map(cell => cell && normalizeCell(cell)),
    }))
    .filter(row => row.cells.some(Boolean));
}
