import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import { properties } from '../../database/schema/properties.ts';
import { shifts } from '../../database/schema/shifts.ts';
import { geofenceColumns, type PropertyGeofence } from '../shifts/queries.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import type { Pickup, PickupInput } from './schemas.ts';

export type NewPickup = typeof pickups.$inferInsert;

export interface PickupContext {
  serviceDate: string;
  property: PropertyGeofence;
  /** Null when the unit is not part of the shift's property. */
  buildingId: string | null;
  /** True when a pickup of another unit of the company has a photo with identical content. */
  isDuplicatePhoto: boolean;
  /** False for almost every unit, whose transaction then skips the return visit statements. */
  hasReturnVisits: boolean;
}

/** Loads what validating `input` needs. Returns undefined unless the shift belongs to `porterId`. */
export async function findPickupContext(
  executor: Executor,
  porterId: string,
  input: PickupInput,
): Promise<PickupContext | undefined> {
  const [context] = await executor
    .select({
      serviceDate: shifts.serviceDate,
      property: geofenceColumns,
      buildingId: sql<string | null>`(
        select buildings.id
        from units
        join buildings on buildings.id = units.building_id
        where units.id = ${input.unitId} and buildings.property_id = properties.id
      )`,
      isDuplicatePhoto: sql<boolean>`exists (
        select from photos
        join photos as copies on copies.sha256 = photos.sha256
        join users on users.id = copies.uploader_id and users.company_id = properties.company_id
        join pickups on pickups.photo_key = copies.photo_key and pickups.unit_id <> ${input.unitId}
        where photos.photo_key = ${input.photoKey ?? null}
      )`,
      hasReturnVisits: sql<boolean>`exists (select from return_visits where unit_id = ${input.unitId})`,
    })
    .from(shifts)
    .innerJoin(properties, eq(properties.id, shifts.propertyId))
    .where(and(eq(shifts.id, input.shiftId), eq(shifts.porterId, porterId)));
  return context;
}

/**
 * Inserts a pickup; a replay only lowers `capturedAt`. Returns undefined when the id
 * exists with another shift or unit.
 */
export async function upsertPickup(
  executor: Executor,
  pickup: NewPickup,
): Promise<Pickup | undefined> {
  const [stored] = await executor
    .insert(pickups)
    .values(pickup)
    .onConflictDoUpdate({
      target: pickups.id,
      set: {
        capturedAt: sql`least(${pickups.capturedAt}, excluded.captured_at)`,
      },
      setWhere: and(
        eq(pickups.shiftId, pickup.shiftId),
        eq(pickups.unitId, pickup.unitId),
      ),
    })
    .returning();
  return stored;
}

export interface UnitDate extends PropertyDate {
  buildingId: string;
  unitId: string;
}

export function selectUnitPickups(
  executor: Executor,
  { unitId, serviceDate }: UnitDate,
): Promise<Pickup[]> {
  return executor
    .select()
    .from(pickups)
    .where(
      and(eq(pickups.unitId, unitId), eq(pickups.serviceDate, serviceDate)),
    );
}

/** Stores `pickup` as the unit's result; null makes the unit pending. */
export async function upsertUnitResult(
  executor: Executor,
  unitDate: UnitDate,
  pickup: Pickup | null,
): Promise<void> {
  const result = {
    status: pickup?.status ?? 'pending',
    pickupId: pickup?.id ?? null,
    shiftId: pickup?.shiftId ?? null,
    hasPhoto: Boolean(pickup?.photoKey),
  };
  await executor
    .insert(unitResults)
    .values({ ...unitDate, ...result, isScheduled: false })
    .onConflictDoUpdate({
      target: [unitResults.unitId, unitResults.serviceDate],
      set: result,
    });
}
