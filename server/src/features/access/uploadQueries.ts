import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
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
