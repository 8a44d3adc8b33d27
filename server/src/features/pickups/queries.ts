import { eq, sql } from 'drizzle-orm';
import { defineBatchedCall } from '../../batching.ts';
import type { Executor } from '../../database/connection.ts';
import {
  bindRows,
  definePreparedQuery,
  fromBoundRows,
  selectBoundRows,
} from '../../database/preparedQueries.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import { properties } from '../../database/schema/properties.ts';
import { shifts } from '../../database/schema/shifts.ts';
import { isOwnUpload } from '../media/queries.ts';
import { geofenceColumns, type PropertyGeofence } from '../shifts/queries.ts';
import type { Pickup, PickupInput } from './schemas.ts';

export type NewPickup = typeof pickups.$inferInsert &
  Pick<Pickup, 'anomalyCodes'>;
export type UnitResult = typeof unitResults.$inferSelect;

export interface PickupContext {
  serviceDate: string;
  property: PropertyGeofence;
  /** Null when the unit is not part of the shift's property. */
  buildingId: string | null;
  isOwnPhoto: boolean;
  /** True when a pickup of another unit of the company has a photo with identical content. */
  isDuplicatePhoto: boolean;
  /** False for almost every unit, whose transaction then skips the return visit statements. */
  hasReturnVisits: boolean;
}

interface ContextKey extends Pick<
  PickupInput,
  'shiftId' | 'unitId' | 'photoKey'
> {
  porterId: string;
  now: Date;
}

const preparePickupContexts = definePreparedQuery('pickup_contexts', executor =>
  executor
    .select({
      keyIndex: sql<number>`input."keyIndex"`,
      serviceDate: shifts.serviceDate,
      property: geofenceColumns,
      buildingId: sql<string | null>`(
        select buildings.id
        from units
        join buildings on buildings.id = units.building_id
        where units.id = input."unitId" and buildings.property_id = properties.id
      )`,
      isOwnPhoto: sql<boolean>`exists (
        select from photos
        where photo_key = input."photoKey" and ${isOwnUpload(sql`shifts.porter_id`, sql`input.now`)}
      )`,
      isDuplicatePhoto: sql<boolean>`exists (
        select from photos
        join photos as copies on copies.sha256 = photos.sha256
        join users on users.id = copies.uploader_id and users.company_id = properties.company_id
        join pickups on pickups.photo_key = copies.photo_key and pickups.unit_id <> input."unitId"
        where photos.photo_key = input."photoKey"
      )`,
      hasReturnVisits: sql<boolean>`exists (select from return_visits where unit_id = input."unitId")`,
    })
    .from(
      fromBoundRows({
        keyIndex: 'integer',
        porterId: 'uuid',
        shiftId: 'uuid',
        unitId: 'uuid',
        photoKey: 'uuid',
        now: 'timestamptz',
      }),
    )
    .innerJoin(
      shifts,
      sql`(shifts.id, shifts.porter_id) = (input."shiftId", input."porterId")`,
    )
    .innerJoin(properties, eq(properties.id, shifts.propertyId)),
);

const selectContextBatch = defineBatchedCall(
  async (executor: Executor, keys: ContextKey[]) => {
    const contexts = await preparePickupContexts(executor).execute(
      bindRows(keys.map((key, keyIndex) => ({ ...key, keyIndex }))),
    );
    return new Map(contexts.map(context => [keys[context.keyIndex], context]));
  },
);

/** Loads what validating the pickup needs. Returns undefined unless the shift belongs to `porterId`. */
export async function findPickupContext(
  executor: Executor,
  porterId: string,
  { shiftId, unitId, photoKey }: PickupInput,
  now: Date,
): Promise<PickupContext | undefined> {
  const key = { porterId, shiftId, unitId, photoKey, now };
  return (await selectContextBatch(executor, key)).get(key);
}

const prepareUpsertPickups = definePreparedQuery('upsert_pickups', executor =>
  executor
    .insert(pickups)
    .select(selectBoundRows(pickups))
    .onConflictDoUpdate({
      target: pickups.id,
      set: {
        capturedAt: sql`least(${pickups.capturedAt}, excluded.captured_at)`,
      },
      setWhere: sql`(${pickups.shiftId}, ${pickups.unitId}) = (excluded.shift_id, excluded.unit_id)`,
    })
    .returning({
      id: pickups.id,
      shiftId: pickups.shiftId,
      unitId: pickups.unitId,
    }),
);

/**
 * Inserts pickups with distinct ids; a replay only lowers `capturedAt`. Returns their keys,
 * except those whose id exists with another shift or unit.
 */
export function upsertPickups(
  executor: Executor,
  newPickups: NewPickup[],
): Promise<Pick<Pickup, 'id' | 'shiftId' | 'unitId'>[]> {
  return prepareUpsertPickups(executor).execute(bindRows(newPickups));
}

const prepareUnitPickups = definePreparedQuery('unit_pickups', executor =>
  executor
    .select()
    .from(pickups)
    .where(
      sql`(unit_id, service_date) in (select * from ${fromBoundRows({ unitId: 'uuid', serviceDate: 'date' })})`,
    ),
);

/** Returns every pickup of the given units and dates. */
export function selectUnitPickups(
  executor: Executor,
  unitDates: Pick<Pickup, 'unitId' | 'serviceDate'>[],
): Promise<Pickup[]> {
  return prepareUnitPickups(executor).execute(bindRows(unitDates));
}

const prepareUpsertUnitResults = definePreparedQuery(
  'upsert_unit_results',
  executor =>
    executor
      .insert(unitResults)
      .select(selectBoundRows(unitResults))
      .onConflictDoUpdate({
        target: [unitResults.unitId, unitResults.serviceDate],
        set: {
          status: sql`excluded.status`,
          pickupId: sql`excluded.pickup_id`,
          shiftId: sql`excluded.shift_id`,
          hasPhoto: sql`excluded.has_photo`,
        },
      }),
);

/** Stores the results of distinct units. An existing row keeps its `isScheduled`. */
export async function upsertUnitResults(
  executor: Executor,
  results: UnitResult[],
): Promise<void> {
  await prepareUpsertUnitResults(executor).execute(bindRows(results));
}
