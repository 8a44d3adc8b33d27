import type { Dependencies } from '../../dependencies.ts';
import { calculateDistanceM } from '../../domain/geofence.ts';
import type { Actor } from '../auth/actor.ts';
import { signPhotoUrls } from '../media/signedUrls.ts';
import type { PickupRow } from './pickupQueries.ts';
import type { ArchivePickup } from './schemas.ts';

function serializeLocation({
  pickup,
  property,
}: PickupRow): ArchivePickup['location'] {
  const { lat, lng, accuracyM, anomalyCodes } = pickup;
  // A simulated position is no evidence of where the photo was taken.
  if (lat === null || lng === null || anomalyCodes.includes('mock_location')) {
    return null;
  }
  return {
    lat,
    lng,
    accuracyM,
    distanceM: Math.round(calculateDistanceM(property, { lat, lng })),
    // The stored codes reflect the geofence at capture time, which may have moved since.
    isOnSite:
      !anomalyCodes.includes('off_site') &&
      !anomalyCodes.includes('no_location_fix'),
  };
}

/** Returns the fields of `row` that `actor` may see. */
export function serializePickup(
  dependencies: Dependencies,
  actor: Actor,
  row: PickupRow,
): ArchivePickup {
  const { pickup } = row;
  return {
    id: pickup.id,
    serviceDate: pickup.serviceDate,
    status: pickup.status,
    reason: pickup.reason,
    photo: pickup.photoKey
      ? signPhotoUrls(dependencies, pickup.photoKey)
      : null,
    capturedAt: pickup.capturedAt,
    receivedAt: pickup.receivedAt,
    porterName: row.porterName,
    location: serializeLocation(row),
    anomalyCodes: actor.role === 'admin' ? pickup.anomalyCodes : [],
  };
}
