import { and, between, count, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { issueEvents, issues } from '../../database/schema/issues.ts';
import { buildings, units } from '../../database/schema/properties.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { ComplianceSummary, PropertyDateRange } from './schemas.ts';

const MIN_REPEAT_VIOLATION_COUNT = 2;

function isIssueInRange({
  propertyId,
  startDate,
  endDate,
}: PropertyDateRange): SQL | undefined {
  return and(
    eq(issues.propertyId, propertyId),
    between(issues.serviceDate, startDate, endDate),
  );
}

function isCountedViolation(range: PropertyDateRange): SQL | undefined {
  return and(
    isIssueInRange(range),
    eq(issues.type, 'violation'),
    sql`${issues.outcome} is distinct from 'dismissed'`,
  );
}

export function selectViolationsByCategory(
  executor: Executor,
  range: PropertyDateRange,
): Promise<ComplianceSummary['violationsByCategory']> {
  return executor
    .select({ category: issues.category, violationCount: count() })
    .from(issues)
    .where(isCountedViolation(range))
    .groupBy(issues.category)
    .orderBy(desc(count()), issues.category);
}

export function selectRepeatUnits(
  executor: Executor,
  range: PropertyDateRange,
): Promise<ComplianceSummary['repeatUnits']> {
  return executor
    .select({
      unitId: units.id,
      number: units.number,
      buildingLabel: buildings.label,
      violationCount: count(),
      lastServiceDate: sql<string>`max(${issues.serviceDate})`,
    })
    .from(issues)
    .innerJoin(units, eq(units.id, issues.unitId))
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .where(isCountedViolation(range))
    .groupBy(units.id, buildings.id)
    .having(gte(count(), MIN_REPEAT_VIOLATION_COUNT))
    .orderBy(desc(count()), buildings.sortOrder, units.sortOrder);
}

export async function selectAcknowledgementFigures(
  executor: Executor,
  range: PropertyDateRange,
): Promise<ComplianceSummary['acknowledgement']> {
  const delayMinutes = sql`extract(epoch from ${issueEvents.occurredAt} - ${issues.receivedAt}) / 60`;
  const rows = await executor
    .select({
      acknowledgedCount: count(issueEvents.id),
      unacknowledgedCount: sql<number>`(count(*) filter (where ${issues.status} in ('open', 'sent')))::int`,
      medianMinutes: sql<
        number | null
      >`ceil(percentile_cont(0.5) within group (order by ${delayMinutes}))::int`,
    })
    .from(issues)
    .leftJoin(
      issueEvents,
      and(
        eq(issueEvents.issueId, issues.id),
        eq(issueEvents.kind, 'acknowledged'),
      ),
    )
    .where(isIssueInRange(range));
  return getSingleRow(rows);
}
