import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import {
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { isAnyId, selectLocalDate } from '../../database/sqlHelpers.ts';

export type ZonedServiceRoute = typeof serviceRoutes.$inferSelect & {
  timezone: string;
};

const isActiveRoute = and(
  isNull(serviceRoutes.archivedAt),
  isNull(properties.archivedAt),
);

/** Returns the active routes whose schedule ends less than `horizonDays` after their local date. */
export async function selectRouteIdsToExtend(
  executor: Executor,
  now: Date,
  horizonDays: number,
): Promise<string[]> {
  const rows = await executor
    .select({ id: serviceRoutes.id })
    .from(serviceRoutes)
    .innerJoin(properties, eq(properties.id, serviceRoutes.propertyId))
    .where(
      and(
        isActiveRoute,
        or(
          isNull(serviceRoutes.generatedThroughDate),
          sql`${serviceRoutes.generatedThroughDate} < ${selectLocalDate(now, properties.timezone)} + ${horizonDays}::int`,
        ),
      ),
    );
  return rows.map(row => row.id);
}

export async function lockActiveRoute(
  transaction: Executor,
  routeId: string,
): Promise<ZonedServiceRoute | undefined> {
  const [route] = await transaction
    .select({
      ...getTableColumns(serviceRoutes),
      timezone: properties.timezone,
    })
    .from(serviceRoutes)
    .innerJoin(properties, eq(properties.id, serviceRoutes.propertyId))
    .where(and(eq(serviceRoutes.id, routeId), isActiveRoute))
    .for('no key update', { of: serviceRoutes });
  return route;
}

/** Inserts the services that do not exist yet and returns their ids. */
export async function insertScheduledServices(
  executor: Executor,
  services: (typeof scheduledServices.$inferInsert)[],
): Promise<string[]> {
  if (services.length === 0) {
    return [];
  }
  const rows = await executor
    .insert(scheduledServices)
    .values(services)
    .onConflictDoNothing()
    .returning({ id: scheduledServices.id });
  return rows.map(row => row.id);
}

/** Assigns each service to the active default porters of its weekday. */
export async function insertDefaultAssignments(
  executor: Executor,
  serviceIds: string[],
): Promise<void> {
  await executor.execute(sql`
    insert into assignments (scheduled_service_id, porter_id, service_date)
    select scheduled_services.id, users.id, scheduled_services.service_date
    from scheduled_services
    join default_porters
      on default_porters.service_route_id = scheduled_services.service_route_id
      and default_porters.weekday = extract(dow from scheduled_services.service_date)
    join users on users.id = default_porters.porter_id and users.active and users.role = 'porter'
    where ${isAnyId(scheduledServices.id, serviceIds)}
    on conflict do nothing
  `);
}

export async function updateGeneratedThroughDate(
  executor: Executor,
  routeId: string,
  generatedThroughDate: string,
): Promise<void> {
  await executor
    .update(serviceRoutes)
    .set({ generatedThroughDate })
    .where(eq(serviceRoutes.id, routeId));
}
