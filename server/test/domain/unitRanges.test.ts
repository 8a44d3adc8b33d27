import { describe, expect, it } from 'vitest';
import { parseUnitRanges } from '../../src/domain/unitRanges.ts';

describe('parseUnitRanges', () => {
  it.each([
    ['101-103, 201-202', ['101', '102', '103', '201', '202']],
    ['101 – 102; 7\n9,', ['101', '102', '7', '9']],
    ['101 to 102', ['101', '102']],
    ['101-102 201', ['101', '102', '201']],
    ['9-11', ['9', '10', '11']],
    ['009-011', ['009', '010', '011']],
    ['A101-A102', ['A101', 'A102']],
    ['A101-102', ['A101', 'A102']],
    ['A-101-A-102', ['A-101', 'A-102']],
    ['1B-2B', ['1B', '2B']],
    ['101-102, 102-103', ['101', '102', '103']],
    ['A-101, 12-001, Cottage 3, PH', ['A-101', '12-001', 'Cottage 3', 'PH']],
    [' , ', []],
  ])('expands %j', (text, unitNumbers) => {
    expect(parseUnitRanges(text)).toEqual({ unitNumbers, error: null });
  });

  it.each([
    ['124-101', 'descending'],
    ['1-999999999', 'too_many'],
    ['The cottage behind the pool', 'too_long'],
  ])('refuses "%s" as %s', (entry, code) => {
    expect(parseUnitRanges(`7, ${entry}`).error).toEqual({ code, entry });
  });
});
