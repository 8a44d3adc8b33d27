import { compareDesc } from 'date-fns';
import { groupByKey } from '../../collections.ts';
import { defineBatchedCall } from '../../batching.ts';
import type { Database, Executor } from '../../database/connection.ts';
import { runPreparedTransaction } from '../../database/preparedQueries.ts';
import { getSingleRow, isUniqueViolation } from '../../database/sqlHelpers.ts';
import { selectUnitResult } from '../../domain/pickups.ts';
import { ApiError } from '../../errors.ts';
import { convertToServerTime, type DeviceInfo } from '../../http/deviceInfo.ts';
import { updateReturnVisits } from '../returnVisits/closingService.ts';
import {
  updateShiftActivities,
  type ShiftActivity,
} from '../shifts/queries.ts';
import {
  lockSummaries,
  recountBuildings,
  recountShifts,
  type BuildingDate,
} from '../summaries/queries.ts';
import * as queries from './queries.ts';
import type { Pickup } from './schemas.ts';

interface UnitDate extends BuildingDate {
  unitId: string;
}

/** A validated pickup. */
interface PickupWrite {
  pickup: queries.NewPickup;
  unitDate: UnitDate;
  hasReturnVisits: boolean;
  /** `pickup.capturedAt`, corrected for the device's clock skew. */
  activityAt: Date;
  device: DeviceInfo;
}

async function insertPickups(
  transaction: Executor,
  pickups: queries.NewPickup[],
): Promise<void> {
  const storedKeys = await queries
    .upsertPickups(transaction, pickups)
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'pickups_photo_key_unique')
        ? new ApiError(
            'photo_already_used',
            `photoKey ${pickups.map(pickup => pickup.photoKey).join(' or ')} belongs to another pickup`,
          )
        : error;
    });
  const conflict = pickups.find(
    ({ id, shiftId, unitId }) =>
      !storedKeys.some(
        key =>
          key.id === id && key.shiftId === shiftId && key.unitId === unitId,
      ),
  );
  if (conflict) {
    throw new ApiError(
      'id_conflict',
      `pickup ${conflict.id} exists with a different shiftId or unitId`,
    );
  }
}

/** Derives the unit's result from all of its pickups, so arrival order has no effect. */
function buildUnitResult(
  unitDate: UnitDate,
  storedPickups: Pickup[],
): queries.UnitResult {
  const result = selectUnitResult(
    storedPickups.filter(
      ({ unitId, serviceDate }) =>
        unitId === unitDate.unitId && serviceDate === unitDate.serviceDate,
    ),
  );
  return {
    ...unitDate,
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

function getLatestActivity(
  shiftWrites: PickupWrite[],
  storedPickups: Pickup[],
): ShiftActivity {
  const latestWrites = shiftWrites.toSorted((first, second) =>
    compareDesc(first.activityAt, second.activityAt),
  );
  const [location] = latestWrites.flatMap(write => {
    const { lat, lng } = getStoredPickup(write, storedPickups);
    return lat === null || lng === null
      ? []
      : { recordedAt: write.activityAt, lat, lng };
  });
  const { pickup, activityAt } = getSingleRow(latestWrites);
  return { shiftId: pickup.shiftId, activityAt, location };
}

/** Stores the pickups and updates their figures. Returns every pickup of their units and dates. */
async function storePickups(
  transaction: Executor,
  writes: PickupWrite[],
): Promise<Pickup[]> {
  const unitDates = [
    ...new Map(
      writes.map(({ unitDate }) => [
        `${unitDate.unitId}/${unitDate.serviceDate}`,
        unitDate,
      ]),
    ).values(),
  ];
  const writesByShiftId = groupByKey(writes, write => write.pickup.shiftId);

  await lockSummaries(transaction, unitDates);
  await insertPickups(
    transaction,
    writes.map(write => write.pickup),
  );
  const storedPickups = await queries.selectUnitPickups(transaction, unitDates);
  await queries.upsertUnitResults(
    transaction,
    unitDates.map(unitDate => buildUnitResult(unitDate, storedPickups)),
  );
  await recountBuildings(transaction, unitDates);
  await recountShifts(
    transaction,
    storedPickups.map(pickup => pickup.shiftId),
  );
  await updateShiftActivities(
    transaction,
    [...writesByShiftId.values()].map(shiftWrites =>
      getLatestActivity(shiftWrites, storedPickups),
    ),
  );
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

const storePickupBatch = defineBatchedCall(
  (database: Database, writes: PickupWrite[]) =>
    runPreparedTransaction(database, transaction =>
      storePickups(transaction, writes),
    ),
);

/** Resolves after the commit. Concurrent pickups share a transaction. */
export async function storePickup(
  database: Database,
  write: PickupWrite,
): Promise<Pickup> {
  return getStoredPickup(write, await storePickupBatch(database, write));
}
