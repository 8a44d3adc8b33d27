import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import {
  buildings,
  properties,
  units,
} from '../../database/schema/properties.ts';
import { returnVisits } from '../../database/schema/returnVisits.ts';
import {
  assignments,
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { isCurrentAssignment } from '../access/queries.ts';
import type { Pickup } from '../pickups/schemas.ts';
import type { AssignmentUnit } from './schemas.ts';

export interface AssignmentRow {
  assignment: typeof assignments.$inferSelect;
  service: typeof scheduledServices.$inferSelect;
  route: typeof serviceRoutes.$inferSelect;
  property: PropertyRow;
}

export function selectCurrentAssignments(
  executor: Executor,
  porterId: string,
  now: Date,
): Promise<AssignmentRow[]> {
  return executor
    .select({
      assignment: assignments,
      service: scheduledServices,
      route: serviceRoutes,
      property: properties,
    })
    .from(assignments)
    .innerJoin(
      scheduledServices,
      eq(scheduledServices.id, assignments.scheduledServiceId),
    )
    .innerJoin(
      serviceRoutes,
      eq(serviceRoutes.id, scheduledServices.serviceRouteId),
    )
    .innerJoin(properties, eq(properties.id, scheduledServices.propertyId))
    .where(and(eq(assignments.porterId, porterId), isCurrentAssignment(now)))
    .orderBy(scheduledServices.windowStartAt, properties.name, assignments.id);
}

export async function selectTeammateNames(
  executor: Executor,
  { assignment }: AssignmentRow,
): Promise<string[]> {
  const teammates = await executor
    .select({ displayName: users.displayName })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.porterId))
    .where(
      and(
        eq(assignments.scheduledServiceId, assignment.scheduledServiceId),
        ne(assignments.id, assignment.id),
        isNull(assignments.revokedAt),
      ),
    )
    .orderBy(users.displayName);
  return teammates.map(teammate => teammate.displayName);
}

export interface AssignmentUnitRow {
  id: string;
  number: string;
  buildingId: string;
  buildingLabel: string;
  revision: number;
  porterName: string | null;
  pickup: Pick<
    Pickup,
    'id' | 'porterId' | 'status' | 'reason' | 'capturedAt' | 'photoKey'
  > | null;
  returnVisit: AssignmentUnit['returnVisit'] | null;
}

/** Returns the units of the snapshot in walking order; before the snapshot, the route's active units. */
export function selectAssignmentUnits(
  executor: Executor,
  { assignment, service, route }: AssignmentRow,
): Promise<AssignmentUnitRow[]> {
  const buildingIds = service.snapshotBuildingIds ?? route.buildingOrder;
  const isOnRoute = service.snapshotBuildingIds
    ? eq(unitResults.isScheduled, true)
    : and(eq(units.active, true), eq(buildings.active, true));
  const latestVisits = executor
    .selectDistinctOn([returnVisits.unitId])
    .from(returnVisits)
    .where(
      and(
        eq(returnVisits.propertyId, service.propertyId),
        isNull(returnVisits.pickupId),
      ),
    )
    .orderBy(returnVisits.unitId, desc(returnVisits.requestedAt))
    .as('latest_visits');
  return executor
    .select({
      id: units.id,
      number: units.number,
      buildingId: buildings.id,
      buildingLabel: buildings.label,
      revision: sql<number>`(
        select coalesce(max(own.revision), 0)
        from pickups as own
        where own.unit_id = units.id
          and own.service_date = ${service.serviceDate}
          and own.porter_id = ${assignment.porterId}
      )`,
      porterName: users.displayName,
      pickup: {
        id: pickups.id,
        porterId: pickups.porterId,
        status: pickups.status,
        reason: pickups.reason,
        capturedAt: pickups.capturedAt,
        photoKey: pickups.photoKey,
      },
      returnVisit: {
        id: latestVisits.id,
        note: latestVisits.note,
        requestedAt: latestVisits.requestedAt,
      },
    })
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .leftJoin(
      unitResults,
      and(
        eq(unitResults.unitId, units.id),
        eq(unitResults.serviceDate, service.serviceDate),
      ),
    )
    .leftJoin(pickups, eq(pickups.id, unitResults.pickupId))
    .leftJoin(users, eq(users.id, pickups.porterId))
    .leftJoin(latestVisits, eq(latestVisits.unitId, units.id))
    .where(and(isAnyId(units.buildingId, buildingIds), isOnRoute))
    .orderBy(
      sql`array_position(${sql.param(buildingIds)}::uuid[], ${buildings.id})`,
      units.sortOrder,
      units.id,
    );
}
