import { compareDesc } from 'date-fns';
import type { Database, Executor } from '../../database/connection.ts';
import { createGroupCommit } from '../../database/groupCommit.ts';
import { runPreparedTransaction } from '../../database/preparedQueries.ts';
import { getSingleRow, isUniqueViolation } from '../../database/sqlHelpers.ts';
import { selectUnitResult } from '../../domain/pickups.ts';
import { ApiError } from '../../errors.ts';
import { convertToServerTime, type DeviceInfo } from '../../http/deviceInfo.ts';
import { memoizeByObject } from '../../memoizeByObject.ts';
import { updateReturnVisits } from '../returnVisits/closingService.ts';
import { updateShiftActivity } from '../shifts/queries.ts';
import {
  lockSummaries,
  recountBuildings,
  recountShifts,
  type PropertyDate,
} from '../summaries/queries.ts';
import * as queries from './queries.ts';
import type { Pickup } from './schemas.ts';

/** A validated pickup. */
export interface PickupWrite extends PropertyDate {
  pickup: queries.NewPickup;
  buildingId: string;
  hasReturnVisits: boolean;
  /** `pickup.capturedAt`, corrected for the device's clock skew. */
  activityAt: Date;
  device: DeviceInfo;
}

async function insertPickups(
  transaction: Executor,
  pickups: queries.NewPickup[],
): Promise<void> {
  const storedIds = await queries
    .upsertPickups(transaction, pickups)
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'pickups_photo_key_unique')
        ? new ApiError(
            'photo_already_used',
            `photoKey ${pickups.map(pickup => pickup.photoKey).join(' or ')} belongs to another pickup`,
          )
        : error;
    });
  const conflict = pickups.find(pickup => !storedIds.includes(pickup.id));
  if (conflict) {
    throw new ApiError(
      'id_conflict',
      `pickup ${conflict.id} exists with a different shiftId or unitId`,
    );
  }
}

/** Derives the unit's result from all of its pickups, so arrival order has no effect. */
function buildUnitResult(
  { pickup: { unitId }, propertyId, serviceDate, buildingId }: PickupWrite,
  storedPickups: Pickup[],
): queries.UnitResult {
  const result = selectUnitResult(
    storedPickups.filter(pickup => pickup.unitId === unitId),
  );
  return {
    unitId,
    serviceDate,
    propertyId,
    buildingId,
    isScheduled: false,
    status: result?.status ?? 'pending',
    pickupId: result?.id ?? null,
    shiftId: result?.shiftId ?? null,
    hasPhoto: Boolean(result?.photoKey),
  };
}

/** Returns the row of `write`, which differs from `write.pickup` after a replay. */
function getStoredPickup(write: PickupWrite, storedPickups: Pickup[]): Pickup {
  return getSingleRow(storedPickups.filter(({ id }) => id === write.pickup.id));
}

function updateLatestActivity(
  transaction: Executor,
  writes: PickupWrite[],
  storedPickups: Pickup[],
): Promise<void> {
  const latestWrites = writes.toSorted((first, second) =>
    compareDesc(first.activityAt, second.activityAt),
  );
  const [location] = latestWrites.flatMap(write => {
    const { lat, lng } = getStoredPickup(write, storedPickups);
    return lat === null || lng === null
      ? []
      : { recordedAt: write.activityAt, lat, lng };
  });
  const { pickup, activityAt } = getSingleRow(latestWrites);
  return updateShiftActivity(transaction, pickup.shiftId, {
    activityAt,
    location,
  });
}

/** Stores pickups of one shift and updates its figures. Returns every pickup of their units on that date. */
async function storeShiftPickups(
  transaction: Executor,
  writes: PickupWrite[],
): Promise<Pickup[]> {
  const propertyDate: PropertyDate = getSingleRow(writes);
  const writesByUnitId = new Map(
    writes.map(write => [write.pickup.unitId, write]),
  );

  await lockSummaries(transaction, propertyDate);
  await insertPickups(
    transaction,
    writes.map(write => write.pickup),
  );
  const storedPickups = await queries.selectUnitPickups(
    transaction,
    [...writesByUnitId.keys()],
    propertyDate.serviceDate,
  );
  await queries.upsertUnitResults(
    transaction,
    [...writesByUnitId.values()].map(write =>
      buildUnitResult(write, storedPickups),
    ),
  );
  await recountBuildings(
    transaction,
    propertyDate,
    writes.map(write => write.buildingId),
  );
  await recountShifts(
    transaction,
    storedPickups.map(pickup => pickup.shiftId),
  );
  await updateLatestActivity(transaction, writes, storedPickups);
  for (const write of writes.filter(({ hasReturnVisits }) => hasReturnVisits)) {
    const pickup = getStoredPickup(write, storedPickups);
    await updateReturnVisits(
      transaction,
      pickup,
      convertToServerTime(
        pickup.capturedAt,
        write.device,
        write.pickup.receivedAt,
      ),
    );
  }
  return storedPickups;
}

const getGroupCommit = memoizeByObject((database: Database) =>
  createGroupCommit((writes: PickupWrite[]) =>
    runPreparedTransaction(database, transaction =>
      storeShiftPickups(transaction, writes),
    ),
  ),
);

/** Resolves after the commit. Concurrent pickups of one shift, such as a phone's backlog, share a transaction. */
export async function storePickup(
  database: Database,
  write: PickupWrite,
): Promise<Pickup> {
  const commitWrite = getGroupCommit(database);
  return getStoredPickup(write, await commitWrite(write.pickup.shiftId, write));
}
