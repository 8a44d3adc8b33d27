import { describe, expect, it } from 'vitest';
import { calculateCompletionPct } from '../../src/domain/completion.ts';

describe('calculateCompletionPct', () => {
  it('excludes no_bin units from the denominator', () => {
    expect(
      calculateCompletionPct({
        unitCount: 10,
        collectedCount: 8,
        noBinCount: 1,
      }),
    ).toBe(88.9);
  });

  it('does not round an incomplete service up to 100', () => {
    expect(
      calculateCompletionPct({
        unitCount: 5000,
        collectedCount: 4999,
        noBinCount: 0,
      }),
    ).toBe(99.9);
  });

  it('returns 100 when every bin was collected', () => {
    expect(
      calculateCompletionPct({
        unitCount: 100,
        collectedCount: 1,
        noBinCount: 99,
      }),
    ).toBe(100);
  });

  it('returns null for a zero denominator', () => {
    expect(
      calculateCompletionPct({
        unitCount: 4,
        collectedCount: 0,
        noBinCount: 4,
      }),
    ).toBeNull();
  });
});
