import type { Dependencies } from '../../dependencies.ts';
import { detectAnomalies } from '../../domain/anomalies.ts';
import { isExceptionStatus } from '../../domain/pickups.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { convertToServerTime, type DeviceInfo } from '../../http/deviceInfo.ts';
import { assertRecordedWhileActive, type Actor } from '../auth/actor.ts';
import { createUnknownPhotoError } from '../media/service.ts';
import { publishReturnVisitChange } from '../returnVisits/service.ts';
import { findPickupContext } from './queries.ts';
import type { Pickup, PickupInput } from './schemas.ts';
import { storePickup } from './storageService.ts';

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
  const context = requireFound(
    await findPickupContext(database, actor.userId, input, receivedAt),
    `shift ${input.shiftId}`,
  );
  const { serviceDate, property, isDuplicatePhoto, hasReturnVisits } = context;
  const buildingId = requireFound(
    context.buildingId,
    `unit ${input.unitId} of property ${property.id}`,
  );
  if (input.photoKey && !context.isOwnPhoto) {
    throw createUnknownPhotoError(actor, input.photoKey);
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

  const pickup = await storePickup(database, {
    pickup: {
      ...input,
      porterId: actor.userId,
      serviceDate,
      receivedAt,
      anomalyCodes,
    },
    unitDate: {
      propertyId: property.id,
      buildingId,
      unitId: input.unitId,
      serviceDate,
    },
    hasReturnVisits,
    activityAt,
    device,
  });
  eventBus.publish({ topic: 'progress', propertyId: property.id });
  if (hasReturnVisits) {
    publishReturnVisitChange(eventBus, property.id);
  }
  return pickup;
}
