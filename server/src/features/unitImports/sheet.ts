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

export interface SheetReader {
  /** Of the longest sheet; for a CSV file, an upper bound. */
  rowCount: number;
  /** Returns the first `maxRowCount` rows of each sheet. */
  readSheets(maxRowCount: number): Sheet[];
}

/** No list needs more, and these bound the work for each row. */
const MAX_COLUMN_COUNT = 256;
const MAX_CELL_LENGTH = 256;

const PLAIN_TEXT_PATTERN = /^[\w.,$/-]+(?: [\w.,$/-]+)*$/;
/** Spreadsheets write `="0103"` or `'0103` to keep leading zeros. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(\d.*)$/;

/** Gives equal text to cells that look equal. */
function normalizeCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH);
  if (text === '' || PLAIN_TEXT_PATTERN.test(text)) {
    return text;
  }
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
      cells: record.slice(0, MAX_COLUMN_COUNT).map(normalizeCell),
    }))
    .filter(row => row.cells.some(Boolean));
}
