import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { serviceNoticeStates } from '../../database/schema/residents.ts';
import { scheduledServices } from '../../database/schema/schedule.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';

export type NoticeState = typeof serviceNoticeStates.$inferSelect;

/** All routes of a property on one service date, taken together. */
export interface ServiceDateStatus {
  propertyId: string;
  propertyName: string;
  timezone: string;
  serviceDate: string;
  /** The start of the next uncancelled window; null when none is still to start. */
  nextWindowStartAt: Date | null;
  isFullyCancelled: boolean;
  /** The buildings of cancelled routes that no other route serves on that date. */
  cancelledBuildingLabels: string[];
  noticeState: NoticeState | null;
}

const hasCancelledService = sql`bool_or(scheduled_services.cancelled_at is not null)`;

const cancelledBuildingLabels = sql<
  string[]
>`case when ${hasCancelledService} then array(
  select buildings.label
  from scheduled_services as services
  join service_routes on service_routes.id = services.service_route_id
  join buildings on buildings.id = any(coalesce(services.snapshot_building_ids, service_routes.building_order))
  where services.property_id = properties.id
    and services.service_date = scheduled_services.service_date
    and buildings.active
  group by buildings.id
  having bool_and(services.cancelled_at is not null)
  order by buildings.sort_order
) else '{}' end`;

/**
 * Returns the service dates that have not ended and may need a notice: those within a day, with a
 * cancellation or with an earlier notice. `propertyIds` defaults to every property with a contact.
 */
export function selectServiceDateStatuses(
  executor: Executor,
  now: Date,
  propertyIds?: string[],
): Promise<ServiceDateStatus[]> {
  const { serviceDate, windowStartAt, windowEndAt, cancelledAt } =
    scheduledServices;
  return executor
    .select({
      propertyId: properties.id,
      propertyName: properties.name,
      timezone: properties.timezone,
      serviceDate,
      nextWindowStartAt:
        sql`min(${windowStartAt}) filter (where ${cancelledAt} is null and ${windowStartAt} > ${now})`.mapWith(
          windowStartAt,
        ),
      isFullyCancelled: sql<boolean>`bool_and(${cancelledAt} is not null)`,
      cancelledBuildingLabels,
      noticeState: serviceNoticeStates,
    })
    .from(scheduledServices)
    .innerJoin(properties, eq(properties.id, scheduledServices.propertyId))
    .leftJoin(
      serviceNoticeStates,
      and(
        eq(serviceNoticeStates.propertyId, properties.id),
        eq(serviceNoticeStates.serviceDate, serviceDate),
      ),
    )
    .where(
      and(
        // Only bounds the index scan; it holds in every time zone.
        gt(serviceDate, sql`${now}::timestamptz::date - 3`),
        propertyIds
          ? isAnyId(properties.id, propertyIds)
          : sql`exists (select from resident_contacts where property_id = properties.id)`,
      ),
    )
    .groupBy(
      properties.id,
      serviceDate,
      serviceNoticeStates.propertyId,
      serviceNoticeStates.serviceDate,
    )
    .having(
      sql`max(${windowEndAt}) > ${now} and (
        min(${windowStartAt}) < ${now}::timestamptz + interval '1 day'
        or ${hasCancelledService}
        or ${serviceNoticeStates.propertyId} is not null
      )`,
    );
}

/** Serializes the workers that queue notices for a property, until the transaction ends. */
export async function lockPropertyNotices(
  transaction: Executor,
  propertyId: string,
): Promise<void> {
  const lockName = `resident notices ${propertyId}`;
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
  );
}

export async function upsertNoticeState(
  executor: Executor,
  state: NoticeState,
): Promise<void> {
  await executor
    .insert(serviceNoticeStates)
    .values(state)
    .onConflictDoUpdate({
      target: [serviceNoticeStates.propertyId, serviceNoticeStates.serviceDate],
      set: state,
    });
}

export async function deleteNoticeStates(
  executor: Executor,
  before: Date,
): Promise<void> {
  await executor
    .delete(serviceNoticeStates)
    .where(
      lt(serviceNoticeStates.serviceDate, sql`${before}::timestamptz::date`),
    );
}
