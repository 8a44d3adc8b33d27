import type { Schemas } from '../../src/types/api';
import type { Router } from './routing';
import { getOwnRecord, type ServerState } from './serverState';

export function addShiftRoutes(router: Router, state: ServerState): void {
  router.setRoute('post', '/shifts', ({ body, authenticate }) => {
    const { assignment, porterId } = getOwnRecord(
      state.assignments,
      body.assignmentId,
      authenticate().id,
    );
    const shift: Schemas['Shift'] = state.shifts.get(body.id) ?? {
      id: body.id,
      assignmentId: assignment.id,
      porterId,
      serviceDate: assignment.serviceDate,
      status: 'open',
      clockInAt: body.clockInAt,
      clockInLat: body.clockInLat,
      clockInLng: body.clockInLng,
      clockOutAt: null,
      clockOutLat: null,
      clockOutLng: null,
      lastActivityAt: body.clockInAt,
      collectedCount: 0,
    };
    state.shifts.set(shift.id, shift);
    return shift;
  });

  router.setRoute(
    'post',
    '/shifts/{id}/clock-out',
    ({ params, body, authenticate }) => {
      const shift = getOwnRecord(state.shifts, params.id, authenticate().id);
      if (shift.status !== 'closed') {
        shift.status = 'closed';
        shift.clockOutAt = body.clockOutAt;
        shift.clockOutLat = body.clockOutLat ?? null;
        shift.clockOutLng = body.clockOutLng ?? null;
      }
      return shift;
    },
  );

  router.setRoute(
    'post',
    '/shifts/{id}/heartbeat',
    ({ params, body, authenticate }) => {
      const shift = getOwnRecord(state.shifts, params.id, authenticate().id);
      state.heartbeats.push({ ...body, shiftId: shift.id });
    },
  );
}
