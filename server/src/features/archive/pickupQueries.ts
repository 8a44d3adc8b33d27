import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import { properties } from '../../database/schema/properties.ts';
import { shifts } from '../../database/schema/shifts.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { Coordinates } from '../../domain/geofence.ts';
import type { Pickup } from '../pickups/schemas.ts';

export interface PickupRow {
  pickup: Pickup;
  porterName: string;
  property: Coordinates;
}

function selectPickups(
  executor: Executor,
  condition: SQL | undefined,
): Promise<PickupRow[]> {
  return executor
    .select({
      pickup: pickups,
      porterName: users.displayName,
      property: { lat: properties.lat, lng: properties.lng },
    })
    .from(pickups)
    .innerJoin(users, eq(users.id, pickups.porterId))
    .innerJoin(shifts, eq(shifts.id, pickups.shiftId))
    .innerJoin(properties, eq(properties.id, shifts.propertyId))
    .where(condition)
    .orderBy(desc(pickups.capturedAt), desc(pickups.revision));
}

export async function findCompanyPickup(
  executor: Executor,
  companyId: string,
  pickupId: string,
): Promise<PickupRow | undefined> {
  const [row] = await selectPickups(
    executor,
    and(eq(pickups.id, pickupId), eq(properties.companyId, companyId)),
  );
  return row;
}

export function selectPickupsByIds(
  executor: Executor,
  pickupIds: string[],
): Promise<PickupRow[]> {
  return selectPickups(executor, isAnyId(pickups.id, pickupIds));
}

export function selectPickupsByDates(
  executor: Executor,
  unitId: string,
  serviceDates: string[],
): Promise<PickupRow[]> {
  return selectPickups(
    executor,
    and(eq(pickups.unitId, unitId), inArray(pickups.serviceDate, serviceDates)),
  );
}

export async function isUnitResult(
  executor: Executor,
  { id, unitId, serviceDate }: Pickup,
): Promise<boolean> {
  const rowCount = await executor.$count(
    unitResults,
    and(
      eq(unitResults.unitId, unitId),
      eq(unitResults.serviceDate, serviceDate),
      eq(unitResults.pickupId, id),
    ),
  );
  return rowCount > 0;
}
