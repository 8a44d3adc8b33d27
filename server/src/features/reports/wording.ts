// English wording that the PDF, the email and the portal share.
import {
  calculateCompletionPct,
  countPendingUnits,
  type UnitCounts,
} from '../../domain/completion.ts';
import { formatNumber, formatPercent } from '../../domain/numberFormat.ts';
import type { PickupStatus } from '../../domain/pickups.ts';
import { PICKUP_STATUS_LABELS } from '../../formatting/labels.ts';
import { formatCount } from '../../formatting/quantities.ts';

export interface ReportTotals extends UnitCounts {
  isServiced: boolean;
}

export type ReportStatus = 'done' | 'incomplete' | 'not_serviced';

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  done: 'Serviced',
  incomplete: 'Partly serviced',
  not_serviced: 'Not serviced',
};

export function getReportStatus(totals: ReportTotals): ReportStatus {
  if (!totals.isServiced) {
    return 'not_serviced';
  }
  return countPendingUnits(totals) > 0 ? 'incomplete' : 'done';
}

/** Returns "Serviced", "Serviced, 3 units skipped", "Partly serviced" or "Not serviced". */
export function formatHeadline(totals: ReportTotals): string {
  const status = getReportStatus(totals);
  return status === 'done' && totals.skippedCount > 0
    ? `${REPORT_STATUS_LABELS.done}, ${formatCount(totals.skippedCount, 'unit')} skipped`
    : REPORT_STATUS_LABELS[status];
}

export function formatCompletionPct(counts: UnitCounts): string {
  return formatPercent(calculateCompletionPct(counts));
}

/** States the counts from which the completion percentage follows. */
export function formatCompletionBasis({
  isServiced,
  unitCount,
  collectedCount,
  noBinCount,
}: ReportTotals): string {
  if (!isServiced) {
    return `No porter’s clock-in has arrived for the ${formatCount(unitCount, 'scheduled unit')}.`;
  }
  const collected = `Collected at ${formatNumber(collectedCount)} of ${formatCount(unitCount - noBinCount, 'unit')}`;
  return noBinCount > 0
    ? `${collected}, not counting ${formatNumber(noBinCount)} with no bin out.`
    : `${collected}.`;
}

/** Returns the four counts that add up to `unitCount`. */
export function listStatusCounts(
  counts: UnitCounts,
): { status: PickupStatus; label: string; count: number }[] {
  return [
    {
      status: 'collected',
      label: PICKUP_STATUS_LABELS.collected,
      count: counts.collectedCount,
    },
    {
      status: 'no_bin',
      label: PICKUP_STATUS_LABELS.no_bin,
      count: counts.noBinCount,
    },
    {
      status: 'skipped',
      label: PICKUP_STATUS_LABELS.skipped,
      count: counts.skippedCount,
    },
    {
      status: 'pending',
      label: 'Not visited',
      count: countPendingUnits(counts),
    },
  ];
}
