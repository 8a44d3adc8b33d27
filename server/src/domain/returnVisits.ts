import type { PickupStatus } from './pickups.ts';

/** A return visit closes with a photo, taken after the request, of a collected or empty doorstep. */
export function closesReturnVisit(
  pickup: { status: PickupStatus; hasPhoto: boolean; capturedAt: Date },
  requestedAt: Date,
): boolean {
  return (
    (pickup.status === 'collected' || pickup.status === 'no_bin') &&
    pickup.hasPhoto &&
    pickup.capturedAt >= requestedAt
  );
}
