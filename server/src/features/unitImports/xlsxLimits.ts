import { Unzip, UnzipInflate } from 'fflate';
import { sumField } from '../../collections.ts';
import {
  BYTES_PER_MEGABYTE,
  MAX_UNIT_LIST_UNPACKED_BYTES,
} from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';
import { assertRowCount } from './limits.ts';

/** Deflate expands at most about 1,000-fold, so one chunk adds at most 16 MB. */
const CHUNK_BYTES = 16 * 1024;
const MAX_CELL_COUNT = 10_000_000;
const LETTER_COUNT = 26;

/** Captures the column letters and row number of a `<c>` or `<row>`, and the slash of an empty one. */
const ADDRESS_PATTERN =
  /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;

function assertUnpackedBytes(byteCount: number): void {
  if (byteCount > MAX_UNIT_LIST_UNPACKED_BYTES) {
    throw new ApiError(
      'unit_list_too_large',
      `the unpacked workbook exceeds the limit of ${MAX_UNIT_LIST_UNPACKED_BYTES / BYTES_PER_MEGABYTE} MB`,
    );
  }
}

/** Counts the inflated bytes too, because an entry can declare no size or a false one. */
function unpackEntries(content: Buffer): Buffer[] {
  const entries: Uint8Array[][] = [];
  let byteCount = 0;
  const unzip = new Unzip(entry => {
    assertUnpackedBytes(byteCount + (entry.originalSize ?? 0));
    const chunks: Uint8Array[] = [];
    entries.push(chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(
      content.subarray(offset, endOffset),
      endOffset >= content.length,
    );
    assertUnpackedBytes(byteCount);
  }
  return entries.map(chunks => Buffer.concat(chunks));
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) =>
      number * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** The reader allocates every cell up to the farthest filled one, and every row up to the last. */
function measureSheet(xml: string): { rowCount: number; cellCount: number } {
  let rowCount = 0;
  let columnCount = 0;
  let lastRowNumber = 0;
  for (const [, letters, digits, emptyMarker] of xml.matchAll(
    ADDRESS_PATTERN,
  )) {
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    if (letters && !emptyMarker) {
      rowCount = lastRowNumber;
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
  }
  return { rowCount, cellCount: rowCount * columnCount + lastRowNumber };
}

/** Refuses a workbook that would exhaust the memory of the reader, which has no limits of its own. */
export function assertWorkbookLimits(content: Buffer): void {
  const sizes = unpackEntries(content).map(entry =>
    measureSheet(entry.toString('latin1')),
  );
  assertRowCount(sumField(sizes, 'rowCount'));
  if (sumField(sizes, 'cellCount') > MAX_CELL_COUNT) {
    throw new ApiError(
      'unit_list_too_large',
      `the workbook exceeds the limit of ${MAX_CELL_COUNT} cells`,
    );
  }
}
