import { and, countDistinct, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import {
  assignments,
  scheduledServices,
} from '../../database/schema/schedule.ts';
import { shifts } from '../../database/schema/shifts.ts';
import { getSingleRow, isAnyId } from '../../database/sqlHelpers.ts';
import type { ServiceReference } from '../snapshots/queries.ts';
import type { ServiceRow } from './propertyScheduleQueries.ts';
import {
  isRestorable,
  isServiceProperty,
  matchesScheduleFilter,
} from './queries.ts';
import type { CancellationPreview, CancellationScope } from './schemas.ts';

export type CompanyScope = CancellationScope & { companyId: string };

function isInScope({
  serviceDate,
  scheduledServiceId,
  ...filter
}: CompanyScope): SQL | undefined {
  return and(
    matchesScheduleFilter({
      ...filter,
      startDate: serviceDate,
      endDate: serviceDate,
    }),
    scheduledServiceId
      ? eq(scheduledServices.id, scheduledServiceId)
      : undefined,
  );
}

function isCancellable(now: Date): SQL | undefined {
  return and(
    isNull(scheduledServices.cancelledAt),
    gt(scheduledServices.windowEndAt, now),
  );
}

function selectServiceReferences(
  executor: Executor,
  condition: SQL | undefined,
): Promise<ServiceReference[]> {
  const { id, propertyId, serviceDate } = scheduledServices;
  return executor
    .select({ id, propertyId, serviceDate })
    .from(scheduledServices)
    .innerJoin(properties, isServiceProperty)
    .where(condition);
}

export function selectCancellableServices(
  executor: Executor,
  scope: CompanyScope,
  now: Date,
): Promise<ServiceReference[]> {
  return selectServiceReferences(
    executor,
    and(isInScope(scope), isCancellable(now)),
  );
}

export function selectRestorableServices(
  executor: Executor,
  scope: CompanyScope,
  now: Date,
): Promise<ServiceReference[]> {
  return selectServiceReferences(
    executor,
    and(isInScope(scope), isRestorable(now)),
  );
}

export async function selectCancellationCounts(
  executor: Executor,
  scope: CompanyScope,
  now: Date,
): Promise<Omit<CancellationPreview, 'restorableCount'>> {
  const rows = await executor
    .select({
      serviceCount: countDistinct(scheduledServices.id),
      propertyCount: countDistinct(properties.id),
      porterCount:
        sql`count(distinct assignments.porter_id) filter (where assignments.revoked_at is null)`.mapWith(
          Number,
        ),
      openShiftCount: countDistinct(shifts.id),
    })
    .from(scheduledServices)
    .innerJoin(properties, isServiceProperty)
    .leftJoin(
      assignments,
      eq(assignments.scheduledServiceId, scheduledServices.id),
    )
    .leftJoin(
      shifts,
      and(eq(shifts.assignmentId, assignments.id), eq(shifts.status, 'open')),
    )
    .where(and(isInScope(scope), isCancellable(now)));
  return getSingleRow(rows);
}

export type Cancellation = Pick<ServiceRow, 'cancelledAt' | 'cancelReason'>;

export function updateCancellations(
  transaction: Executor,
  serviceIds: string[],
  cancellation: Cancellation,
): Promise<ServiceRow[]> {
  return transaction
    .update(scheduledServices)
    .set(cancellation)
    .where(isAnyId(scheduledServices.id, serviceIds))
    .returning();
}

/** Returns the properties of `serviceIds` that have another, uncancelled service on the same date. */
export async function selectPartlyAffectedPropertyIds(
  executor: Executor,
  serviceIds: string[],
): Promise<Set<string>> {
  const { rows } = await executor.execute<{ propertyId: string }>(sql`
    select property_id as "propertyId"
    from scheduled_services as affected
    join scheduled_services as other using (property_id, service_date)
    where ${isAnyId(sql`affected.id`, serviceIds)}
      and not ${isAnyId(sql`other.id`, serviceIds)}
      and other.cancelled_at is null
  `);
  return new Set(rows.map(row => row.propertyId));
}
