import { MAX_UNIT_LIST_UNIT_COUNT } from './limits.ts';
import { getNameKey, MAX_UNIT_NUMBER_LENGTH } from './units.ts';

const ENTRY_SEPARATOR_PATTERN = /[,;\t\r\n]/;
const RANGE_OPERATOR_PATTERN = / ?[-–—] ?| (?:to|al) /gi;
const NUMBER_PARTS_PATTERN = /^(\D*)(\d{1,9})(\D*)$/;

export interface UnitRangeError {
  code: 'too_long' | 'too_many' | 'descending';
  entry: string;
}

export type UnitRangeResult =
  | { unitNumbers: string[]; error: null }
  | { unitNumbers: null; error: UnitRangeError };

interface UnitRange {
  prefix: string;
  suffix: string;
  start: number;
  end: number;
  digitCount: number;
}

/** Spaces separate entries only when each word has a digit, so "Cottage 3" stays whole. */
function splitEntries(text: string): string[] {
  return text
    .split(ENTRY_SEPARATOR_PATTERN)
    .map(entry => entry.trim().replace(/\s+/g, ' '))
    .map(entry => entry.replace(RANGE_OPERATOR_PATTERN, '-'))
    .flatMap(entry => {
      const words = entry.split(' ');
      return words.every(word => /\d/.test(word)) ? words : entry;
    })
    .filter(Boolean);
}

/** Returns null for a single unit number, which can contain a hyphen: "A-101", "12-001". */
function parseRange(entry: string): UnitRange | null {
  const parts = entry.split('-');
  if (parts.length % 2 !== 0) {
    return null;
  }
  const middleIndex = parts.length / 2;
  const [, prefix = '', startDigits, suffix = ''] =
    NUMBER_PARTS_PATTERN.exec(parts.slice(0, middleIndex).join('-')) ?? [];
  const [, endPrefix = '', endDigits, endSuffix = ''] =
    NUMBER_PARTS_PATTERN.exec(parts.slice(middleIndex).join('-')) ?? [];
  if (!startDigits || !endDigits) {
    return null;
  }
  const digitCount = startDigits.length;
  const end = Number(endDigits);
  const isRange =
    (endPrefix === '' || getNameKey(endPrefix) === getNameKey(prefix)) &&
    getNameKey(endSuffix) === getNameKey(suffix) &&
    !(endDigits.startsWith('0') && endDigits.length > digitCount);
  return isRange
    ? { prefix, suffix, start: Number(startDigits), end, digitCount }
    : null;
}

function expandRange(range: UnitRange): string[] {
  return Array.from({ length: range.end - range.start + 1 }, (_, offset) => {
    const digits = String(range.start + offset).padStart(range.digitCount, '0');
    return range.prefix + digits + range.suffix;
  });
}

function createFailure(
  code: UnitRangeError['code'],
  entry: string,
): UnitRangeResult {
  return { unitNumbers: null, error: { code, entry } };
}

/** Expands text such as "101-124, 201-224, PH1" to distinct unit numbers. */
export function parseUnitRanges(text: string): UnitRangeResult {
  const numbersByKey = new Map<string, string>();
  for (const entry of splitEntries(text)) {
    const range = parseRange(entry);
    if (range && range.end < range.start) {
      return createFailure('descending', entry);
    }
    const addedCount = range ? range.end - range.start + 1 : 1;
    if (numbersByKey.size + addedCount > MAX_UNIT_LIST_UNIT_COUNT) {
      return createFailure('too_many', entry);
    }
    for (const unitNumber of range ? expandRange(range) : [entry]) {
      if (unitNumber.length > MAX_UNIT_NUMBER_LENGTH) {
        return createFailure('too_long', entry);
      }
      numbersByKey.set(getNameKey(unitNumber), unitNumber);
    }
  }
  return { unitNumbers: [...numbersByKey.values()], error: null };
}
