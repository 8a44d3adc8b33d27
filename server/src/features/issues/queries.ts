import { and, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { issueEvents, issues } from '../../database/schema/issues.ts';
import {
  buildings,
  properties,
  units,
} from '../../database/schema/properties.ts';
import { getSingleRow, isAnyId } from '../../database/sqlHelpers.ts';
import {
  ISSUE_STATUSES,
  isUnacknowledged,
  VIOLATION_HISTORY_DAYS,
} from '../../domain/issues.ts';
import { isAccessibleProperty } from '../access/queries.ts';
import type { Actor } from '../auth/actor.ts';
import type {
  Issue,
  IssueCounts,
  IssueEvent,
  IssueFilter,
  IssueSortKey,
} from './schemas.ts';

export type IssueRow = Omit<Issue, 'photos'>;
export type PropertyIssueCounts = IssueCounts & { propertyId: string };

const issueColumns = {
  id: issues.id,
  propertyId: issues.propertyId,
  propertyName: properties.name,
  timezone: properties.timezone,
  unitId: issues.unitId,
  unit: sql<Issue['unit']>`case when issues.unit_id is not null
    then json_build_object('buildingLabel', buildings.label, 'number', units.number) end`,
  reporterId: issues.reporterId,
  reporterName: users.displayName,
  type: issues.type,
  category: issues.category,
  note: issues.note,
  photoKeys: issues.photoKeys,
  serviceDate: issues.serviceDate,
  createdAt: issues.createdAt,
  status: issues.status,
  isUrgent: issues.isUrgent,
  outcome: issues.outcome,
  outcomeNote: issues.outcomeNote,
  violationCount: sql<
    Issue['violationCount']
  >`case when issues.type = 'violation' and issues.unit_id is not null then (
    select count(*)::int + 1 from issues as earlier
    where earlier.unit_id = issues.unit_id
      and earlier.type = 'violation'
      and earlier.outcome is distinct from 'dismissed'
      and earlier.service_date > issues.service_date - ${VIOLATION_HISTORY_DAYS}::int
      and (earlier.created_at, earlier.id) < (issues.created_at, issues.id)
  ) end`,
};

export const isUnacknowledgedIssue = inArray(
  issues.status,
  ISSUE_STATUSES.filter(isUnacknowledged),
);
const isUnresolvedIssue = ne(issues.status, 'resolved');

/** A porter reads their own reports. Other roles read the issues of their properties. */
function isReadableIssue(actor: Actor, now: Date): SQL<boolean> {
  const isInScope =
    actor.role === 'porter'
      ? eq(issues.reporterId, actor.userId)
      : isAccessibleProperty(issues.propertyId, actor.userId, now);
  return sql<boolean>`(issues.company_id = ${actor.companyId} and ${isInScope})`;
}

function matchesStatus(status: IssueFilter['status']): SQL | undefined {
  if (status === 'unacknowledged') {
    return isUnacknowledgedIssue;
  }
  if (status === 'unresolved') {
    return isUnresolvedIssue;
  }
  return status && eq(issues.status, status);
}

function matchesFilter(filter: IssueFilter): SQL | undefined {
  const { propertyId, type, outcome, unitId, unitNumber, startDate, endDate } =
    filter;
  return and(
    matchesStatus(filter.status),
    sql`issues.property_id = ${propertyId}`.if(propertyId),
    sql`issues.type = ${type}`.if(type),
    sql`issues.outcome = ${outcome}`.if(outcome),
    sql`issues.unit_id = ${unitId}`.if(unitId),
    sql`starts_with(lower(units.number), lower(${unitNumber}))`.if(unitNumber),
    sql`issues.service_date >= ${startDate}`.if(startDate),
    sql`issues.service_date <= ${endDate}`.if(endDate),
  );
}

function selectIssueRows(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<IssueRow[]> {
  return executor
    .select(issueColumns)
    .from(issues)
    .innerJoin(properties, eq(properties.id, issues.propertyId))
    .innerJoin(users, eq(users.id, issues.reporterId))
    .leftJoin(units, eq(units.id, issues.unitId))
    .leftJoin(buildings, eq(buildings.id, units.buildingId))
    .where(condition)
    .orderBy(desc(issues.isUrgent), desc(issues.createdAt), desc(issues.id))
    .limit(limit);
}

interface IssueSelection {
  filter: IssueFilter;
  /** Null selects without an access check, for a job. */
  reader: { actor: Actor; now: Date } | null;
  after?: IssueSortKey;
  limit: number;
}

/** Returns unresolved hazards first, then the newest issues. */
export function selectIssues(
  executor: Executor,
  { filter, reader, after, limit }: IssueSelection,
): Promise<IssueRow[]> {
  const condition = and(
    reader ? isReadableIssue(reader.actor, reader.now) : undefined,
    matchesFilter(filter),
    after &&
      sql`(issues.is_urgent, issues.created_at, issues.id) < (${after.isUrgent}, ${after.createdAt}, ${after.id})`,
  );
  return selectIssueRows(executor, condition, limit);
}

export async function selectIssue(
  executor: Executor,
  issueId: string,
): Promise<IssueRow> {
  return getSingleRow(
    await selectIssueRows(executor, eq(issues.id, issueId), 1),
  );
}

/** Returns those of `issueIds` that belong to the actor's company. */
export function selectIssueAccess(
  executor: Executor,
  actor: Actor,
  issueIds: string[],
  now: Date,
): Promise<{ id: string; isReadable: boolean }[]> {
  return executor
    .select({ id: issues.id, isReadable: isReadableIssue(actor, now) })
    .from(issues)
    .where(
      and(isAnyId(issues.id, issueIds), eq(issues.companyId, actor.companyId)),
    );
}

/** Omits properties without an unresolved issue. */
export function selectIssueCounts(
  executor: Executor,
  actor: Actor,
  now: Date,
  propertyId?: string,
): Promise<PropertyIssueCounts[]> {
  return executor
    .select({
      propertyId: issues.propertyId,
      unacknowledgedCount: sql<number>`(count(*) filter (where ${isUnacknowledgedIssue}))::int`,
      unresolvedCount: sql<number>`count(*)::int`,
    })
    .from(issues)
    .where(
      and(
        isReadableIssue(actor, now),
        isUnresolvedIssue,
        propertyId ? eq(issues.propertyId, propertyId) : undefined,
      ),
    )
    .groupBy(issues.propertyId);
}

export function selectTimeline(
  executor: Executor,
  issueId: string,
): Promise<IssueEvent[]> {
  return executor
    .select({
      kind: issueEvents.kind,
      userName: users.displayName,
      occurredAt: issueEvents.occurredAt,
      outcome: issueEvents.outcome,
      note: issueEvents.note,
    })
    .from(issueEvents)
    .innerJoin(users, eq(users.id, issueEvents.userId))
    .where(eq(issueEvents.issueId, issueId))
    .orderBy(issueEvents.id);
}
