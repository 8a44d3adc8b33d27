import type { Schemas } from '../../src/types/api';
import { getCalendarDate } from '../../src/utils/calendarDate';
import { assertOwnPhotos, serializePhoto } from './mediaRoutes';
import type { Router } from './routing';
import { getProperty, type ServerState } from './serverState';

function findUnitLabel(
  state: ServerState,
  unitId: string | null,
): Schemas['Issue']['unit'] {
  const buildings = [...state.assignments.values()].flatMap(
    ({ assignment }) => assignment.buildings,
  );
  for (const { label, units } of buildings) {
    const unit = units.find(({ id }) => id === unitId);
    if (unit) {
      return { buildingLabel: label, number: unit.number };
    }
  }
  return null;
}

export function addIssueRoutes(router: Router, state: ServerState): void {
  router.setRoute('post', '/issues', ({ body, authenticate }) => {
    const user = authenticate();
    const { unitId = null, category = null, note = '' } = body;
    const { property } = getProperty(state, body.propertyId);
    assertOwnPhotos(state, body.photoKeys, user.id);
    const issue: Schemas['Issue'] = state.issues.get(body.id) ?? {
      ...body,
      unitId,
      category,
      note,
      propertyName: property.name,
      timezone: property.timezone,
      unit: findUnitLabel(state, unitId),
      reporterId: user.id,
      reporterName: user.displayName,
      photos: body.photoKeys.map(serializePhoto),
      serviceDate: getCalendarDate(body.createdAt, property.timezone),
      status: 'open',
      isUrgent: category === 'hazard',
      outcome: null,
      outcomeNote: '',
      violationCount: null,
    };
    state.issues.set(issue.id, issue);
    return issue;
  });
}

export function addMessageRoutes(router: Router, state: ServerState): void {
  router.setRoute('post', '/messages', ({ body, authenticate }) => {
    const user = authenticate();
    const { photoKeys = [], refUnitId = null, refPickupId = null } = body;
    assertOwnPhotos(state, photoKeys, user.id);
    const pickup = state.pickups.get(refPickupId ?? '');
    const message: Schemas['Message'] = state.messages.get(body.id) ?? {
      ...body,
      photoKeys,
      refUnitId,
      refPickupId,
      sequence: state.messages.size + 1,
      senderId: user.id,
      senderName: user.displayName,
      senderRole: user.role,
      photos: photoKeys.map(serializePhoto),
      refUnit: findUnitLabel(state, refUnitId),
      refPickup: pickup
        ? { status: pickup.status, serviceDate: pickup.serviceDate }
        : null,
      receivedAt: new Date().toISOString(),
    };
    state.messages.set(message.id, message);
    return message;
  });
}
