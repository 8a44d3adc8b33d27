import type { Executor } from '../../database/connection.ts';
import { isUniqueViolation } from '../../database/sqlHelpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { detectAnomalies } from '../../domain/anomalies.ts';
import { isExceptionStatus, selectUnitResult } from '../../domain/pickups.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { convertToServerTime, type DeviceInfo } from '../../http/deviceInfo.ts';
import { assertRecordedWhileActive, type Actor } from '../auth/actor.ts';
import { assertOwnPhotos } from '../media/service.ts';
import { updateReturnVisits } from '../returnVisits/closingService.ts';
import { publishReturnVisitChange } from '../returnVisits/service.ts';
import { updateLastActivity, updateLastLocation } from '../shifts/queries.ts';
import {
  lockSummaries,
  recountBuildings,
  recountShifts,
} from '../summaries/queries.ts';
import * as queries from './queries.ts';
import type { Pickup, PickupInput } from './schemas.ts';

function assertHasEvidence({
  id,
  status,
  photoKey,
  reason,
}: PickupInput): void {
  if (status === 'collected' && !photoKey) {
    throw new ApiError(
      'photo_required',
      `pickup ${id}: photoKey is required when status is "collected"`,
    );
  }
  if (isExceptionStatus(status) && !reason) {
    throw new ApiError(
      'reason_required',
      `pickup ${id}: reason is required when status is "${status}"`,
    );
  }
}

async function storePickup(
  transaction: Executor,
  pickup: queries.NewPickup,
): Promise<Pickup> {
  const stored = await queries
    .upsertPickup(transaction, pickup)
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'pickups_photo_key_unique')
        ? new ApiError(
            'photo_already_used',
            `photoKey ${pickup.photoKey} belongs to another pickup`,
          )
        : error;
    });
  if (!stored) {
    throw new ApiError(
      'id_conflict',
      `pickup ${pickup.id} exists with a different shiftId or unitId`,
    );
  }
  return stored;
}

/** Derives the unit's result and the summaries from all of its pickups, so arrival order has no effect. */
async function updateUnitResult(
  transaction: Executor,
  unitDate: queries.UnitDate,
): Promise<void> {
  const pickups = await queries.selectUnitPickups(transaction, unitDate);
  await queries.upsertUnitResult(
    transaction,
    unitDate,
    selectUnitResult(pickups),
  );
  await recountBuildings(transaction, unitDate, [unitDate.buildingId]);
  await recountShifts(
    transaction,
    pickups.map(pickup => pickup.shiftId),
  );
}

async function updateShiftActivity(
  transaction: Executor,
  { shiftId, lat, lng }: Pickup,
  recordedAt: Date,
): Promise<void> {
  await updateLastActivity(transaction, shiftId, recordedAt);
  if (lat !== null && lng !== null) {
    await updateLastLocation(transaction, shiftId, { recordedAt, lat, lng });
  }
}

/**
 * Stores a pickup and updates the figures of its service date. Idempotent by `input.id`.
 * The state of the shift, assignment, property and unit is no reason for a refusal.
 */
export async function recordPickup(
  { database, clock, eventBus }: Dependencies,
  actor: Actor,
  input: PickupInput,
  device: DeviceInfo,
): Promise<Pickup> {
  const receivedAt = clock.now();
  const activityAt = convertToServerTime(input.capturedAt, device, receivedAt);
  assertHasEvidence(input);
  assertRecordedWhileActive(actor, activityAt);
  const {
    serviceDate,
    property,
    buildingId,
    isDuplicatePhoto,
    hasReturnVisits,
  } = requireFound(
    await queries.findPickupContext(database, actor.userId, input),
    `shift ${input.shiftId}`,
  );
  const unitDate = {
    propertyId: property.id,
    buildingId: requireFound(
      buildingId,
      `unit ${input.unitId} of property ${property.id}`,
    ),
    unitId: input.unitId,
    serviceDate,
  };
  if (input.photoKey) {
    await assertOwnPhotos(database, actor, [input.photoKey], receivedAt);
  }
  const anomalyCodes = detectAnomalies({
    property,
    location: input,
    recordedAt: input.capturedAt,
    sentAt: device.sentAt,
    receivedAt,
  });
  if (isDuplicatePhoto) {
    anomalyCodes.push('duplicate_photo');
  }

  const pickup = await database.transaction(async transaction => {
    await lockSummaries(transaction, unitDate);
    const stored = await storePickup(transaction, {
      ...input,
      porterId: actor.userId,
      serviceDate,
      receivedAt,
      anomalyCodes,
    });
    await updateUnitResult(transaction, unitDate);
    await updateShiftActivity(transaction, stored, activityAt);
    if (hasReturnVisits) {
      await updateReturnVisits(
        transaction,
        stored,
        convertToServerTime(stored.capturedAt, device, receivedAt),
      );
    }
    return stored;
  });
  eventBus.publish({ topic: 'progress', propertyId: property.id });
  if (hasReturnVisits) {
    publishReturnVisitChange(eventBus, property.id);
  }
  return pickup;
}
