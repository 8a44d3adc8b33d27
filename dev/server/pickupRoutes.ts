import type { Schemas } from '../../src/types/api';
import { assertOwnPhotos } from './mediaRoutes';
import type { Router } from './routing';
import { getOwnRecord, type ServerState } from './serverState';

export function addPickupRoutes(router: Router, state: ServerState): void {
  router.setRoute('post', '/pickups', ({ body, authenticate }) => {
    const shift = getOwnRecord(state.shifts, body.shiftId, authenticate().id);
    if (body.photoKey) {
      assertOwnPhotos(state, [body.photoKey], shift.porterId);
    }
    const pickup: Schemas['Pickup'] = state.pickups.get(body.id) ?? {
      id: body.id,
      shiftId: shift.id,
      unitId: body.unitId,
      porterId: shift.porterId,
      serviceDate: shift.serviceDate,
      revision: body.revision ?? 0,
      status: body.status,
      reason: body.reason ?? null,
      photoKey: body.photoKey ?? null,
      capturedAt: body.capturedAt,
      receivedAt: new Date().toISOString(),
      lat: body.lat ?? null,
      lng: body.lng ?? null,
      accuracyM: body.accuracyM ?? null,
      anomalyCodes: [],
    };
    if (Date.parse(body.capturedAt) < Date.parse(pickup.capturedAt)) {
      pickup.capturedAt = body.capturedAt;
    }
    state.pickups.set(pickup.id, pickup);
    return pickup;
  });
}
