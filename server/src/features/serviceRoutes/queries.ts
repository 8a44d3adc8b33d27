import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { buildings, properties } from '../../database/schema/properties.ts';
import {
  assignments,
  defaultPorters,
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import { isActiveAssignment } from '../schedule/assignmentQueries.ts';
import type {
  RouteRow,
  ServiceRow,
} from '../schedule/propertyScheduleQueries.ts';
import type { DefaultPorters, ServiceRoute } from './schemas.ts';

export function selectPropertyRoutes(
  executor: Executor,
  propertyId: string,
): Promise<Omit<ServiceRoute, 'nextService'>[]> {
  const { id, name, buildingOrder, serviceDays, windowStart, windowEnd } =
    serviceRoutes;
  return executor
    .select({
      id,
      name,
      buildingOrder,
      serviceDays,
      windowStart,
      windowEnd,
      defaultPorters: sql<DefaultPorters>`(
        select coalesce(json_agg(entry order by weekday), '[]')
        from (
          select weekday, array_agg(porter_id order by porter_id) as "porterIds"
          from default_porters
          where service_route_id = service_routes.id
          group by weekday
        ) as entry
      )`,
    })
    .from(serviceRoutes)
    .where(
      and(
        eq(serviceRoutes.propertyId, propertyId),
        isNull(serviceRoutes.archivedAt),
      ),
    )
    .orderBy(name, id);
}

/** Returns undefined for a removed route and for another company's. */
export async function findRoutePropertyId(
  executor: Executor,
  companyId: string,
  routeId: string,
): Promise<string | undefined> {
  const [property] = await executor
    .select({ id: properties.id })
    .from(serviceRoutes)
    .innerJoin(properties, eq(properties.id, serviceRoutes.propertyId))
    .where(
      and(
        eq(serviceRoutes.id, routeId),
        isNull(serviceRoutes.archivedAt),
        eq(properties.companyId, companyId),
      ),
    );
  return property?.id;
}

export async function selectBuildingIds(
  executor: Executor,
  propertyId: string,
): Promise<Set<string>> {
  const rows = await executor
    .select({ id: buildings.id })
    .from(buildings)
    .where(eq(buildings.propertyId, propertyId));
  return new Set(rows.map(row => row.id));
}

export async function insertRoute(
  transaction: Executor,
  route: typeof serviceRoutes.$inferInsert,
): Promise<RouteRow> {
  return getSingleRow(
    await transaction.insert(serviceRoutes).values(route).returning(),
  );
}

export async function updateRoute(
  transaction: Executor,
  routeId: string,
  changes: Partial<RouteRow>,
): Promise<RouteRow> {
  return getSingleRow(
    await transaction
      .update(serviceRoutes)
      .set(changes)
      .where(eq(serviceRoutes.id, routeId))
      .returning(),
  );
}

export type DefaultPorterRow = typeof defaultPorters.$inferSelect;

export function selectDefaultPorters(
  executor: Executor,
  routeId: string,
): Promise<DefaultPorterRow[]> {
  return executor
    .select()
    .from(defaultPorters)
    .where(eq(defaultPorters.serviceRouteId, routeId))
    .orderBy(defaultPorters.weekday);
}

export async function replaceDefaultPorters(
  transaction: Executor,
  serviceRouteId: string,
  entries: DefaultPorters,
): Promise<void> {
  await transaction
    .delete(defaultPorters)
    .where(eq(defaultPorters.serviceRouteId, serviceRouteId));
  const rows = entries.flatMap(({ weekday, porterIds }) =>
    porterIds.map(porterId => ({ serviceRouteId, weekday, porterId })),
  );
  if (rows.length > 0) {
    await transaction.insert(defaultPorters).values(rows);
  }
}

/** Reverses the cancellation of a service whose weekday was removed from the route and is back on it. */
export function reinstateRouteServices(
  transaction: Executor,
  route: RouteRow,
  now: Date,
): Promise<ServiceRow[]> {
  return transaction
    .update(scheduledServices)
    .set({ cancelledAt: null })
    .where(
      and(
        eq(scheduledServices.serviceRouteId, route.id),
        isNotNull(scheduledServices.cancelledAt),
        isNull(scheduledServices.cancelReason),
        gt(scheduledServices.windowEndAt, now),
        sql`extract(dow from service_date) = any(${sql.param(route.serviceDays)}::int[])`,
      ),
    )
    .returning();
}

export type UpcomingAssignment = Pick<
  ServiceRow,
  'serviceDate' | 'windowStartAt' | 'windowEndAt'
> & { serviceId: string; porterId: string };

export function selectUpcomingAssignments(
  executor: Executor,
  routeId: string,
  now: Date,
): Promise<UpcomingAssignment[]> {
  const { id, serviceDate, windowStartAt, windowEndAt } = scheduledServices;
  return executor
    .select({
      serviceId: id,
      porterId: assignments.porterId,
      serviceDate,
      windowStartAt,
      windowEndAt,
    })
    .from(scheduledServices)
    .innerJoin(assignments, isActiveAssignment)
    .where(
      and(
        eq(scheduledServices.serviceRouteId, routeId),
        isNull(scheduledServices.cancelledAt),
        gt(windowEndAt, now),
      ),
    );
}
