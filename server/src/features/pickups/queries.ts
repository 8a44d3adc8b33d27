import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  bindRows,
  definePreparedQuery,
  isAnyPlaceholderId,
  selectBoundRows,
} from '../../database/preparedQueries.ts';
import { pickups, unitResults } from '../../database/schema/pickups.ts';
import { properties } from '../../database/schema/properties.ts';
import { shifts } from '../../database/schema/shifts.ts';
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
  /** True when a pickup of another unit of the company has a photo with identical content. */
  isDuplicatePhoto: boolean;
  /** False for almost every unit, whose transaction then skips the return visit statements. */
  hasReturnVisits: boolean;
}

const preparePickupContext = definePreparedQuery('pickup_context', executor => {
  const unitId = sql.placeholder('unitId');
  return executor
    .select({
      serviceDate: shifts.serviceDate,
      property: geofenceColumns,
      buildingId: sql<string | null>`(
        select buildings.id
        from units
        join buildings on buildings.id = units.building_id
        where units.id = ${unitId} and buildings.property_id = properties.id
      )`,
      isDuplicatePhoto: sql<boolean>`exists (
        select from photos
        join photos as copies on copies.sha256 = photos.sha256
        join users on users.id = copies.uploader_id and users.company_id = properties.company_id
        join pickups on pickups.photo_key = copies.photo_key and pickups.unit_id <> ${unitId}
        where photos.photo_key = ${sql.placeholder('photoKey')}
      )`,
      hasReturnVisits: sql<boolean>`exists (select from return_visits where unit_id = ${unitId})`,
    })
    .from(shifts)
    .innerJoin(properties, eq(properties.id, shifts.propertyId))
    .where(
      and(
        eq(shifts.id, sql.placeholder('shiftId')),
        eq(shifts.porterId, sql.placeholder('porterId')),
      ),
    );
});

/** Loads what validating the pickup needs. Returns undefined unless the shift belongs to `porterId`. */
export async function findPickupContext(
  executor: Executor,
  porterId: string,
  { shiftId, unitId, photoKey }: PickupInput,
): Promise<PickupContext | undefined> {
  const [context] = await preparePickupContext(executor).execute({
    porterId,
    shiftId,
    unitId,
    photoKey,
  });
  return context;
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
    .returning({ id: pickups.id }),
);

/**
 * Inserts pickups with distinct ids; a replay only lowers `capturedAt`. Returns their ids,
 * except those that exist with another shift or unit.
 */
export async function upsertPickups(
  executor: Executor,
  newPickups: NewPickup[],
): Promise<string[]> {
  const rows = await prepareUpsertPickups(executor).execute(
    bindRows(newPickups),
  );
  return rows.map(row => row.id);
}

const prepareUnitPickups = definePreparedQuery('unit_pickups', executor =>
  executor
    .select()
    .from(pickups)
    .where(
      and(
        isAnyPlaceholderId(pickups.unitId, 'unitIds'),
        eq(pickups.serviceDate, sql.placeholder('serviceDate')),
      ),
    ),
);

export function selectUnitPickups(
  executor: Executor,
  unitIds: string[],
  serviceDate: string,
): Promise<Pickup[]> {
  return prepareUnitPickups(executor).execute({ unitIds, serviceDate });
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
