import { and, eq, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import { buildings, units } from '../../database/schema/properties.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { PickupStatus } from '../../domain/pickups.ts';
import type { PropertyDate } from '../summaries/queries.ts';

export interface UncollectedUnit {
  number: string;
  buildingLabel: string;
  status: PickupStatus;
  reason: string | null;
  photoKey: string | null;
  capturedAt: Date | null;
}

/** Lists the scheduled units of `buildingIds` that were not collected, by `sortOrder`. */
export function selectUncollectedUnits(
  executor: Executor,
  { propertyId, serviceDate }: PropertyDate,
  buildingIds: string[],
): Promise<UncollectedUnit[]> {
  return executor
    .select({
      number: units.number,
      buildingLabel: buildings.label,
      status: unitResults.status,
      reason: pickups.reason,
      photoKey: pickups.photoKey,
      capturedAt: pickups.capturedAt,
    })
    .from(unitResults)
    .innerJoin(units, eq(units.id, unitResults.unitId))
    .innerJoin(buildings, eq(buildings.id, unitResults.buildingId))
    .leftJoin(pickups, eq(pickups.id, unitResults.pickupId))
    .where(
      and(
        eq(unitResults.propertyId, propertyId),
        eq(unitResults.serviceDate, serviceDate),
        isAnyId(unitResults.buildingId, buildingIds),
        eq(unitResults.isScheduled, true),
        ne(unitResults.status, 'collected'),
      ),
    )
    .orderBy(buildings.sortOrder, buildings.id, units.sortOrder);
}
