import { and, desc, eq, gte, lte } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { issues } from '../../database/schema/issues.ts';
import { buildings, units } from '../../database/schema/properties.ts';
import {
  assignments,
  scheduledServices,
} from '../../database/schema/schedule.ts';

/** Revoked assignments count, because the porter may have worked offline. */
export async function hasAnyAssignment(
  executor: Executor,
  porterId: string,
  propertyId: string,
): Promise<boolean> {
  const rows = await executor
    .select({ id: assignments.id })
    .from(assignments)
    .innerJoin(
      scheduledServices,
      eq(scheduledServices.id, assignments.scheduledServiceId),
    )
    .where(
      and(
        eq(assignments.porterId, porterId),
        eq(scheduledServices.propertyId, propertyId),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

export async function findPropertyUnit(
  executor: Executor,
  propertyId: string,
  unitId: string,
): Promise<{ id: string } | undefined> {
  const [unit] = await executor
    .select({ id: units.id })
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .where(and(eq(units.id, unitId), eq(buildings.propertyId, propertyId)));
  return unit;
}

/** Returns the date of the latest service that had started, and was not yet auto-closed, at `instant`. */
export async function findServiceDateAt(
  executor: Executor,
  propertyId: string,
  instant: Date,
): Promise<string | undefined> {
  const [service] = await executor
    .select({ serviceDate: scheduledServices.serviceDate })
    .from(scheduledServices)
    .where(
      and(
        eq(scheduledServices.propertyId, propertyId),
        lte(scheduledServices.windowStartAt, instant),
        gte(scheduledServices.autoCloseAt, instant),
      ),
    )
    .orderBy(desc(scheduledServices.serviceDate))
    .limit(1);
  return service?.serviceDate;
}

/** Returns false when the id exists. */
export async function insertIssue(
  executor: Executor,
  issue: typeof issues.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(issues)
    .values(issue)
    .onConflictDoNothing();
  return rowCount === 1;
}
