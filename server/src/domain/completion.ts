export interface UnitCounts {
  unitCount: number;
  collectedCount: number;
  noBinCount: number;
  skippedCount: number;
}

/**
 * Returns `count` / `totalCount` as a percentage with one decimal, or null when
 * `totalCount` is 0. A `count` below `totalCount` never rounds up to 100.
 */
export function calculatePct(count: number, totalCount: number): number | null {
  if (totalCount <= 0) {
    return null;
  }
  const pct = Math.round((count * 1000) / totalCount) / 10;
  return count < totalCount ? Math.min(pct, 99.9) : pct;
}

/** Returns collected / (units - no_bin) as a percentage. */
export function calculateCompletionPct({
  unitCount,
  collectedCount,
  noBinCount,
}: Omit<UnitCounts, 'skippedCount'>): number | null {
  return calculatePct(collectedCount, unitCount - noBinCount);
}

/** Returns the number of units that are not pending. */
export function countDoneUnits(counts: UnitCounts): number {
  return counts.collectedCount + counts.noBinCount + counts.skippedCount;
}

export function countPendingUnits(counts: UnitCounts): number {
  return counts.unitCount - countDoneUnits(counts);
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
