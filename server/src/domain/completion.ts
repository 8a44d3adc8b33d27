export interface UnitCounts {
  unitCount: number;
  collectedCount: number;
  noBinCount: number;
  skippedCount: number;
}

/**
 * Returns collected / (units - no_bin) as a percentage with one decimal, or null
 * when the denominator is 0. An incomplete service never rounds up to 100.
 */
export function calculateCompletionPct({
  unitCount,
  collectedCount,
  noBinCount,
}: Omit<UnitCounts, 'skippedCount'>): number | null {
  const expectedCount = unitCount - noBinCount;
  if (expectedCount <= 0) {
    return null;
  }
  const completionPct =
    Math.round((collectedCount * 1000) / expectedCount) / 10;
  return collectedCount < expectedCount
    ? Math.min(completionPct, 99.9)
    : completionPct;
}

/** Returns the number of units that are not pending. */
export function countDoneUnits(counts: UnitCounts): number {
  return counts.collectedCount + counts.noBinCount + counts.skippedCount;
}

export function sumUnitCounts(countsList: readonly UnitCounts[]): UnitCounts {
  const total = {
    unitCount: 0,
    collectedCount: 0,
    noBinCount: 0,
    skippedCount: 0,
  };
  for (const counts of countsList) {
    total.unitCount += counts.unitCount;
    total.collectedCount += counts.collectedCount;
    total.noBinCount += counts.noBinCount;
    total.skippedCount += counts.skippedCount;
  }
  return total;
}
