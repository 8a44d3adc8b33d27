import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../../errors.ts';
import { isHeaderRow } from './headers.ts';
import { assertRowCount } from './limits.ts';
import { buildRows, type Sheet } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 100;

/** Returns the delimiter that yields a header row, or else the most frequent one. */
function detectDelimiter(lines: string[]): string | undefined {
  const candidates = DELIMITERS.map(delimiter => {
    const records = lines.map(line =>
      line.replaceAll('"', '').split(delimiter),
    );
    const rows = buildRows(records).map(row => row.cells);
    return {
      delimiter,
      headerWidth: rows.find(isHeaderRow)?.length ?? 0,
      cellCount: rows.flat().length,
    };
  });
  candidates.sort(
    (left, right) =>
      right.headerWidth - left.headerWidth || right.cellCount - left.cellCount,
  );
  return candidates[0]?.delimiter;
}

function parseRecords(lines: string[]): string[][] {
  try {
    return parse(lines.join('\n'), {
      bom: true,
      delimiter: detectDelimiter(lines.slice(0, SAMPLE_LINE_COUNT)),
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
    });
  } catch (error) {
    // The parser's message quotes cell contents, so only its code is passed on.
    throw error instanceof CsvError
      ? new ApiError(
          'unit_list_invalid_quotes',
          `the file has an unbalanced quotation mark (${error.code})`,
        )
      : error;
  }
}

export function readCsvSheet(content: Buffer): Sheet {
  if (!isUtf8(content) || content.includes(0)) {
    throw new ApiError(
      'unit_list_not_utf8',
      'the file is neither an XLSX workbook nor UTF-8 text',
    );
  }
  const lines = content.toString().split(/\r\n|\r|\n/);
  // Spreadsheets can append a million rows of bare delimiters.
  const lineCount = lines.findLastIndex(line => /[^\s,;|]/.test(line)) + 1;
  assertRowCount(lineCount);
  return {
    name: null,
    rows: buildRows(parseRecords(lines.slice(0, lineCount))),
  };
}
