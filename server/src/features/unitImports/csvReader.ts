import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../../errors.ts';
import { isHeaderRow } from './headers.ts';
import { assertRowCount } from './limits.ts';
import { buildRows, type SheetReader } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 100;

interface CsvFormat {
  delimiter: string;
  /** 0 without a header row. */
  headerWidth: number;
}

/** Selects the delimiter that yields a header row, or else the most frequent one. */
function detectFormat(lines: string[]): CsvFormat {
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
  return candidates.reduce((best, candidate) => {
    const difference =
      candidate.headerWidth - best.headerWidth ||
      candidate.cellCount - best.cellCount;
    return difference > 0 ? candidate : best;
  });
}

function parseRecords(lines: string[], maxRowCount: number): string[][] {
  const { delimiter, headerWidth } = detectFormat(
    lines.slice(0, SAMPLE_LINE_COUNT),
  );
  // The parser constructs an Error, which is slow, for each record whose width differs from the
  // first record's. That is often a one-cell title, so a record of the header's width precedes it.
  const paddingLine = Array(headerWidth || 1)
    .fill('-')
    .join(delimiter);
  try {
    return parse(`${paddingLine}\n${lines.join('\n')}`, {
      delimiter,
      from: 2,
      to: maxRowCount + 1,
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

export function createCsvReader(content: Buffer): SheetReader {
  if (!isUtf8(content) || content.includes(0)) {
    throw new ApiError(
      'unit_list_not_utf8',
      'the file is neither an XLSX workbook nor UTF-8 text',
    );
  }
  const lines = new TextDecoder().decode(content).split(/\r\n|\r|\n/);
  // Spreadsheets can append a million rows of bare delimiters.
  const lineCount = lines.findLastIndex(line => /[^\s,;|]/.test(line)) + 1;
  assertRowCount(lineCount);
  return {
    rowCount: lineCount,
    readSheets: maxRowCount => [
      {
        name: null,
        rows: buildRows(parseRecords(lines.slice(0, lineCount), maxRowCount)),
      },
    ],
  };
}
