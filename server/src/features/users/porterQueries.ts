import { and, count, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  assignments,
  defaultPorters,
  scheduledServices,
  serviceRoutes,
} from '../../database/schema/schedule.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';

const isAssignedService = eq(
  scheduledServices.id,
  assignments.scheduledServiceId,
);

function isUpcomingAssignment(porterId: string, now: Date): SQL | undefined {
  return and(
    eq(assignments.porterId, porterId),
    isNull(assignments.revokedAt),
    gt(scheduledServices.windowEndAt, now),
  );
}

export async function countUpcomingAssignments(
  executor: Executor,
  porterId: string,
  now: Date,
): Promise<number> {
  const rows = await executor
    .select({ assignmentCount: count() })
    .from(assignments)
    .innerJoin(scheduledServices, isAssignedService)
    .where(
      and(
        isUpcomingAssignment(porterId, now),
        isNull(scheduledServices.cancelledAt),
      ),
    );
  return getSingleRow(rows).assignmentCount;
}

/** Removes a porter from every route's defaults and revokes the assignments that have not ended. */
export async function unassignPorter(
  transaction: Executor,
  porterId: string,
  now: Date,
): Promise<void> {
  const isOwnDefault = eq(defaultPorters.porterId, porterId);
  const routeIds = transaction
    .select({ id: defaultPorters.serviceRouteId })
    .from(defaultPorters)
    .where(isOwnDefault);
  // Schedule generation takes the same lock, so it cannot add an assignment in parallel.
  await transaction
    .select({ id: serviceRoutes.id })
    .from(serviceRoutes)
    .where(inArray(serviceRoutes.id, routeIds))
    .orderBy(serviceRoutes.id)
    .for('no key update');
  await transaction.delete(defaultPorters).where(isOwnDefault);
  await transaction
    .update(assignments)
    .set({ revokedAt: now })
    .from(scheduledServices)
    .where(and(isAssignedService, isUpcomingAssignment(porterId, now)));
}
