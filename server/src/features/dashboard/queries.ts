import { and, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import { buildings, properties } from '../../database/schema/properties.ts';
import {
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { shifts } from '../../database/schema/shifts.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { isAccessibleProperty } from '../access/queries.ts';
import {
  hasStartedLocalDate,
  selectCurrentServiceDate,
  selectTargets,
} from '../progress/queries.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import type { OverviewService, OverviewShift } from './schemas.ts';

export interface DashboardPropertyRow extends Pick<
  PropertyRow,
  'id' | 'name' | 'address' | 'region' | 'timezone' | 'lat' | 'lng'
> {
  currentServiceDate: string;
  hasStartedLocalDate: boolean;
}

/** Includes an archived property only when it has figures on `date`. */
export function selectDashboardProperties(
  executor: Executor,
  userId: string,
  now: Date,
  date: string | undefined,
): Promise<DashboardPropertyRow[]> {
  const hasFigures = sql`(
    select count(*) > 0 from service_summaries
    where property_id = properties.id and service_date = ${date}
  )`.if(date);
  return executor
    .select({
      id: properties.id,
      name: properties.name,
      address: properties.address,
      region: properties.region,
      timezone: properties.timezone,
      lat: properties.lat,
      lng: properties.lng,
      currentServiceDate: selectCurrentServiceDate(now),
      hasStartedLocalDate: hasStartedLocalDate(now),
    })
    .from(properties)
    .where(
      and(
        isAccessibleProperty(properties.id, userId, now),
        or(isNull(properties.archivedAt), hasFigures),
      ),
    )
    .orderBy(properties.name, properties.id);
}

export interface ServiceRow extends OverviewService, PropertyDate {
  isComplete: boolean;
}

export function selectServices(
  executor: Executor,
  condition: SQL,
): Promise<ServiceRow[]> {
  return executor
    .select({
      id: scheduledServices.id,
      propertyId: scheduledServices.propertyId,
      serviceDate: scheduledServices.serviceDate,
      routeName: serviceRoutes.name,
      windowStartAt: scheduledServices.windowStartAt,
      windowEndAt: scheduledServices.windowEndAt,
      isCancelled: sql<boolean>`cancelled_at is not null`,
      cancelReason: scheduledServices.cancelReason,
      porterNames: sql<string[]>`array(
        select display_name
        from assignments
        join users on users.id = porter_id and users.active and users.role = 'porter'
        where scheduled_service_id = scheduled_services.id and revoked_at is null
        order by display_name
      )`,
      isComplete: sql<boolean>`coalesce(cardinality(snapshot_building_ids), 0) > 0 and (
        select building_id from building_summaries
        where (property_id, service_date) = (scheduled_services.property_id, scheduled_services.service_date)
          and building_id = any(snapshot_building_ids)
          and unit_count > collected_count + no_bin_count + skipped_count
        limit 1
      ) is null`,
    })
    .from(scheduledServices)
    .innerJoin(
      serviceRoutes,
      eq(serviceRoutes.id, scheduledServices.serviceRouteId),
    )
    .where(condition)
    .orderBy(scheduledServices.windowStartAt, scheduledServices.id);
}

export function selectPropertyServices(
  executor: Executor,
  propertyDates: readonly PropertyDate[],
): Promise<ServiceRow[]> {
  return selectServices(
    executor,
    sql`(${scheduledServices.propertyId}, ${scheduledServices.serviceDate}) in (select * from ${selectTargets(propertyDates)})`,
  );
}

export interface ShiftRow extends Pick<
  OverviewShift,
  'porterName' | 'status' | 'lastLocationAt' | 'lastActivityAt'
> {
  porterId: string;
  propertyId: string;
  scheduledServiceId: string;
}

export function selectPropertyShifts(
  executor: Executor,
  propertyDates: readonly PropertyDate[],
): Promise<ShiftRow[]> {
  return executor
    .select({
      porterId: shifts.porterId,
      porterName: users.displayName,
      propertyId: shifts.propertyId,
      // A join would be planned as a scan of every assignment.
      scheduledServiceId: sql<string>`(select scheduled_service_id from assignments where id = shifts.assignment_id)`,
      status: shifts.status,
      lastLocationAt: shifts.lastLocationAt,
      lastActivityAt: shifts.lastActivityAt,
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.porterId))
    .where(
      sql`(${shifts.propertyId}, ${shifts.serviceDate}) in (select * from ${selectTargets(propertyDates)})`,
    );
}

export function selectOverviewShifts(
  executor: Executor,
  { propertyId, serviceDate }: PropertyDate,
): Promise<OverviewShift[]> {
  const lastBuildingLabel = executor
    .select({ label: buildings.label })
    .from(unitResults)
    .innerJoin(pickups, eq(pickups.id, unitResults.pickupId))
    .innerJoin(buildings, eq(buildings.id, unitResults.buildingId))
    .where(
      and(
        eq(unitResults.propertyId, propertyId),
        eq(unitResults.serviceDate, serviceDate),
        eq(unitResults.shiftId, shifts.id),
      ),
    )
    .orderBy(desc(pickups.capturedAt))
    .limit(1);
  return executor
    .select({
      id: shifts.id,
      porterName: users.displayName,
      status: shifts.status,
      clockInAt: shifts.clockInAt,
      clockOutAt: shifts.clockOutAt,
      lastLocationAt: shifts.lastLocationAt,
      lastActivityAt: shifts.lastActivityAt,
      lastBuildingLabel: sql<string | null>`${lastBuildingLabel}`,
      collectedCount: shifts.collectedCount,
      clockInAnomalyCodes: shifts.clockInAnomalyCodes,
      clockOutAnomalyCodes: shifts.clockOutAnomalyCodes,
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.porterId))
    .where(
      and(
        eq(shifts.propertyId, propertyId),
        eq(shifts.serviceDate, serviceDate),
      ),
    )
    .orderBy(shifts.clockInAt, shifts.id);
}
