import { sumField } from '../../collections.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  calculateCompletionPct,
  calculatePct,
} from '../../domain/completion.ts';
import type { DateRange } from '../../domain/dateRanges.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import { assertValidDateRange } from '../../http/dateRange.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { summarizeCounts } from '../progress/service.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import { snapshotDueServices } from '../snapshots/service.ts';
import * as issueQueries from './issueQueries.ts';
import {
  DEFAULT_RANGE_DAYS,
  type ComplianceQuery,
  type ComplianceSummary,
  type Ratio,
} from './schemas.ts';
import { selectDateCounts } from './serviceQueries.ts';

function createRatio(count: number, totalCount: number): Ratio {
  return { count, totalCount, pct: calculatePct(count, totalCount) };
}

/** Fills in the dates that `query` omits. */
export function resolveDateRange(
  { startDate, endDate }: ComplianceQuery,
  localDate: string,
): DateRange {
  const lastDate = endDate ?? localDate;
  return {
    startDate: startDate ?? addServiceDays(lastDate, 1 - DEFAULT_RANGE_DAYS),
    endDate: lastDate,
  };
}

export async function getComplianceSummary(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  query: ComplianceQuery,
): Promise<ComplianceSummary> {
  assertRole(actor, 'admin', 'manager');
  const { database, clock } = dependencies;
  const now = clock.now();
  const property = await getAccessibleProperty(dependencies, actor, propertyId);
  const dateRange = resolveDateRange(
    query,
    getLocalDate(now, property.timezone),
  );
  assertValidDateRange(dateRange);
  // A missed service has no unit counts before its snapshot, and the recurring job may be behind.
  await snapshotDueServices(dependencies, propertyId);
  const range = { propertyId, ...dateRange };
  const [dateCounts, violationsByCategory, repeatUnits, acknowledgement] =
    await Promise.all([
      selectDateCounts(database, range, now),
      issueQueries.selectViolationsByCategory(database, range),
      issueQueries.selectRepeatUnits(database, range),
      issueQueries.selectAcknowledgementFigures(database, range),
    ]);
  const completion = summarizeCounts(dateCounts);
  return {
    propertyName: property.name,
    ...dateRange,
    servicedDates: createRatio(
      dateCounts.filter(counts => counts.isServiced).length,
      dateCounts.length,
    ),
    onTimeStarts: createRatio(
      sumField(dateCounts, 'onTimeStartCount'),
      sumField(dateCounts, 'scheduledStartCount'),
    ),
    completion,
    photoCoverage: createRatio(
      sumField(dateCounts, 'photoCount'),
      completion.unitCount,
    ),
    series: dateCounts.map(counts => ({
      ...counts,
      completionPct: calculateCompletionPct(counts),
    })),
    violationCount: sumField(violationsByCategory, 'violationCount'),
    violationsByCategory,
    repeatUnits,
    acknowledgement,
  };
}
