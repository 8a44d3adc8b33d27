import { and, eq, gt, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import {
  assignments,
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';

export type ServiceRow = typeof scheduledServices.$inferSelect;
export type RouteRow = typeof serviceRoutes.$inferSelect;

/** Matches the services that have started or that a porter could have seen by `localDate`. */
export function isHistoricalService(localDate: string, now: Date): SQL {
  return sql`(
    scheduled_services.window_start_at <= ${now}
    or scheduled_services.snapshot_building_ids is not null
    or (
      scheduled_services.service_date <= ${localDate}
      and exists (select from assignments where scheduled_service_id = scheduled_services.id)
    )
  )`;
}

/** Schedule generation takes the same locks, so it cannot add a service in parallel. */
export function lockPropertyRoutes(
  transaction: Executor,
  propertyId: string,
): Promise<RouteRow[]> {
  return transaction
    .select()
    .from(serviceRoutes)
    .where(
      and(
        eq(serviceRoutes.propertyId, propertyId),
        isNull(serviceRoutes.archivedAt),
      ),
    )
    .orderBy(serviceRoutes.id)
    .for('no key update');
}

export type RemovalScope = { routeIds: string[] } | { serviceIds: string[] };

function isInRemovalScope(scope: RemovalScope): SQL {
  return 'routeIds' in scope
    ? isAnyId(scheduledServices.serviceRouteId, scope.routeIds)
    : isAnyId(scheduledServices.id, scope.serviceIds);
}

/** Keeps cancelled services, so that a holiday stays cancelled after a restore. */
export async function deleteFutureServices(
  transaction: Executor,
  scope: RemovalScope,
  localDate: string,
  now: Date,
): Promise<void> {
  await transaction
    .delete(scheduledServices)
    .where(
      and(
        isInRemovalScope(scope),
        isNull(scheduledServices.cancelledAt),
        not(isHistoricalService(localDate, now)),
      ),
    );
}

/** Makes the next generation start at each route's first window that has not ended. */
export async function resetGeneratedThroughDates(
  transaction: Executor,
  routeIds: string[],
): Promise<void> {
  await transaction
    .update(serviceRoutes)
    .set({ generatedThroughDate: null })
    .where(isAnyId(serviceRoutes.id, routeIds));
}

/** Cancels, without a reason, the services that have neither ended nor had a shift. */
export async function cancelUnworkedServices(
  transaction: Executor,
  scope: RemovalScope,
  now: Date,
): Promise<ServiceRow[]> {
  const services = await transaction
    .update(scheduledServices)
    .set({ cancelledAt: now })
    .where(
      and(
        isInRemovalScope(scope),
        isNull(scheduledServices.cancelledAt),
        gt(scheduledServices.windowEndAt, now),
        sql`not exists (
          select from assignments join shifts on shifts.assignment_id = assignments.id
          where assignments.scheduled_service_id = scheduled_services.id
        )`,
      ),
    )
    .returning();
  await transaction
    .update(assignments)
    .set({ revokedAt: now })
    .where(and(isAssignmentOf(services), isNull(assignments.revokedAt)));
  return services;
}

function isAssignmentOf(services: ServiceRow[]): SQL {
  const serviceIds = services.map(service => service.id);
  return isAnyId(assignments.scheduledServiceId, serviceIds);
}

/** Reverses `cancelUnworkedServices` of `archivedAt` for a route's services that have not ended. */
export async function reinstateServices(
  transaction: Executor,
  routeId: string,
  archivedAt: Date,
  now: Date,
): Promise<ServiceRow[]> {
  const services = await transaction
    .update(scheduledServices)
    .set({ cancelledAt: null })
    .where(
      and(
        eq(scheduledServices.serviceRouteId, routeId),
        eq(scheduledServices.cancelledAt, archivedAt),
        isNull(scheduledServices.cancelReason),
        gt(scheduledServices.windowEndAt, now),
      ),
    )
    .returning();
  await transaction
    .update(assignments)
    .set({ revokedAt: null })
    .from(users)
    .where(
      and(
        isAssignmentOf(services),
        eq(assignments.revokedAt, archivedAt),
        eq(users.id, assignments.porterId),
        eq(users.active, true),
        eq(users.role, 'porter'),
      ),
    );
  return services;
}

export function selectUnstartedServices(
  executor: Executor,
  routeId: string,
  now: Date,
): Promise<ServiceRow[]> {
  return executor
    .select()
    .from(scheduledServices)
    .where(
      and(
        eq(scheduledServices.serviceRouteId, routeId),
        isNull(scheduledServices.snapshotBuildingIds),
        gt(scheduledServices.windowStartAt, now),
      ),
    );
}

export async function updateServiceWindow(
  executor: Executor,
  serviceId: string,
  window: Pick<ServiceRow, 'windowStartAt' | 'windowEndAt' | 'autoCloseAt'>,
): Promise<void> {
  await executor
    .update(scheduledServices)
    .set(window)
    .where(eq(scheduledServices.id, serviceId));
}

/** Appends new buildings to each route that covers every other active building of the property. */
export async function appendToFullRoutes(
  transaction: Executor,
  propertyId: string,
  buildingIds: string[],
): Promise<void> {
  const extendedOrder = sql`building_order || ${sql.param(buildingIds)}::uuid[]`;
  await transaction.execute(sql`
    update service_routes
    set building_order = ${extendedOrder}
    where property_id = ${propertyId}
      and archived_at is null
      and (${extendedOrder}) @> array(select id from buildings where property_id = ${propertyId} and active)
  `);
}
