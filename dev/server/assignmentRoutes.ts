import { selectUnitResult } from '../../src/domain';
import type { Schemas } from '../../src/types/api';
import { serializePhoto } from './mediaRoutes';
import { Refusal, type Router } from './routing';
import {
  getProperty,
  type ServerState,
  type StoredAssignment,
} from './serverState';

/** Applies the stored pickups to `unit`. A unit without any keeps the values that it was added with. */
function serializeUnit(
  state: ServerState,
  { assignment, porterId }: StoredAssignment,
  unit: Schemas['AssignmentUnit'],
): Schemas['AssignmentUnit'] {
  const pickups = [...state.pickups.values()]
    .filter(
      ({ unitId, serviceDate }) =>
        unitId === unit.id && serviceDate === assignment.serviceDate,
    )
    .map(pickup => ({ ...pickup, capturedAt: new Date(pickup.capturedAt) }));
  if (pickups.length === 0) {
    return unit;
  }
  const ownRevisions = pickups
    .filter(pickup => pickup.porterId === porterId)
    .map(pickup => pickup.revision);
  const result = selectUnitResult(pickups);
  return {
    ...unit,
    status: result?.status ?? 'pending',
    revision: Math.max(unit.revision, ...ownRevisions),
    pickup: result && {
      id: result.id,
      porterId: result.porterId,
      porterName: state.accounts.get(result.porterId)?.user.displayName ?? '',
      reason: result.reason,
      capturedAt: result.capturedAt.toISOString(),
      photo: result.photoKey ? serializePhoto(result.photoKey) : null,
    },
  };
}

function serializeAssignment(
  state: ServerState,
  stored: StoredAssignment,
): Schemas['Assignment'] {
  const shifts = [...state.shifts.values()]
    .filter(shift => shift.assignmentId === stored.assignment.id)
    .sort((first, second) => first.clockInAt.localeCompare(second.clockInAt));
  return {
    ...stored.assignment,
    shifts,
    openShift: shifts.findLast(shift => shift.status === 'open') ?? null,
    buildings: stored.assignment.buildings.map(building => ({
      ...building,
      units: building.units.map(unit => serializeUnit(state, stored, unit)),
    })),
  };
}

export function addAssignmentRoutes(router: Router, state: ServerState): void {
  router.setRoute('get', '/assignments', ({ authenticate }) => {
    const user = authenticate();
    const items = [...state.assignments.values()]
      .filter(({ porterId }) => porterId === user.id)
      .map(stored => serializeAssignment(state, stored));
    return { items, nextCursor: null };
  });

  router.setRoute('get', '/properties/{id}', ({ params, authenticate }) => {
    const user = authenticate();
    const stored = getProperty(state, params.id);
    if (user.role !== 'admin' && !stored.readerIds.includes(user.id)) {
      throw new Refusal(
        403,
        'forbidden',
        `user ${user.id} cannot read property ${params.id}`,
      );
    }
    return stored.property;
  });
}
