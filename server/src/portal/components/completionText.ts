import { countPendingUnits, type UnitCounts } from '../../domain/completion.ts';
import { formatNumber } from '../../domain/numberFormat.ts';

/** Returns "8 collected · 1 no bin out · 0 skipped · 1 not visited". */
export function formatCompletionCounts(counts: UnitCounts): string {
  return [
    `${formatNumber(counts.collectedCount)} collected`,
    `${formatNumber(counts.noBinCount)} no bin out`,
    `${formatNumber(counts.skippedCount)} skipped`,
    `${formatNumber(countPendingUnits(counts))} not visited`,
  ].join(' · ');
}
