import path from 'node:path';
import type { Role } from '../../../src/domain/roles.ts';
import { START_TIME } from '../../support/testServer.ts';
import {
  ADMIN,
  ADMIN_OR_MANAGER,
  allowRoles,
  allowSignedOut,
  ANY_ROLE,
  MANAGER,
  PORTER,
  type AccessRule,
  type AccessRules,
} from '../support/accessRules.ts';
import {
  DATE_QUERY,
  DEVICE_HEADERS,
  JPEG,
  NEW_ID,
  PAGE_QUERY,
  RANGE_QUERY,
} from '../support/commonValues.ts';

const LOCATION_QUALITY = { accuracyM: 10, isLocationMocked: false };

const ISSUE_FILTER = {
  ...RANGE_QUERY,
  status: 'unresolved',
  type: 'violation',
  unitNumber: '10',
};

function allowOnIssue(roles: Role[], json?: object): AccessRule {
  return allowRoles(roles, 'record', ({ issueId }) => ({
    pathParameter: issueId,
    json,
  }));
}

function allowOnIssueList(roles: Role[]): AccessRule {
  return allowRoles(roles, 'record', ({ issueId }) => ({
    json: { issueIds: [issueId] },
  }));
}

export const FIELD_WORK_RULES: AccessRules = {
  'GET /assignments': allowRoles(PORTER, 'caller', () => ({
    query: DATE_QUERY,
  })),
  'GET /me/shifts': allowRoles(PORTER, 'caller', () => ({ query: PAGE_QUERY })),
  'POST /shifts': allowRoles(PORTER, 'owner', ({ assignmentId, property }) => ({
    headers: DEVICE_HEADERS,
    json: {
      id: NEW_ID,
      assignmentId,
      clockInAt: START_TIME,
      clockInLat: property.lat,
      clockInLng: property.lng,
      ...LOCATION_QUALITY,
    },
  })),
  'POST /shifts/{id}/clock-out': allowRoles(
    PORTER,
    'owner',
    ({ shiftId, property }) => ({
      pathParameter: shiftId,
      headers: DEVICE_HEADERS,
      json: {
        clockOutAt: START_TIME,
        clockOutLat: property.lat,
        clockOutLng: property.lng,
        ...LOCATION_QUALITY,
      },
    }),
  ),
  'POST /shifts/{id}/heartbeat': allowRoles(
    PORTER,
    'owner',
    ({ shiftId, property: { lat, lng } }) => ({
      pathParameter: shiftId,
      headers: DEVICE_HEADERS,
      json: { recordedAt: START_TIME, lat, lng },
    }),
  ),
  'POST /media': allowRoles(ANY_ROLE, 'caller', () => ({
    headers: DEVICE_HEADERS,
    file: JPEG,
    form: { id: NEW_ID, sha256: undefined },
  })),
  'GET /media/{photoKey}': allowSignedOut(({ signedPhotoUrl }) => ({
    pathParameter: path.posix.basename(signedPhotoUrl.pathname),
    query: Object.fromEntries(signedPhotoUrl.searchParams),
  })),
  'POST /pickups': allowRoles(PORTER, 'owner', tenant => ({
    headers: DEVICE_HEADERS,
    json: {
      id: NEW_ID,
      shiftId: tenant.shiftId,
      unitId: tenant.unitId,
      status: 'no_bin',
      reason: 'Door mat only',
      photoKey: tenant.unusedPhotoKey,
      capturedAt: START_TIME,
      revision: 1,
      lat: tenant.property.lat,
      lng: tenant.property.lng,
      ...LOCATION_QUALITY,
    },
  })),

  'POST /issues': allowRoles(PORTER, 'record', tenant => ({
    headers: DEVICE_HEADERS,
    json: {
      id: NEW_ID,
      propertyId: tenant.property.id,
      unitId: tenant.unitId,
      type: 'other',
      category: 'hazard',
      note: 'Broken glass',
      photoKeys: [tenant.unusedPhotoKey],
      createdAt: START_TIME,
    },
  })),
  'GET /issues': allowRoles(ANY_ROLE, 'caller', () => ({
    query: { ...PAGE_QUERY, ...ISSUE_FILTER },
  })),
  'GET /issues/counts': allowRoles(ADMIN_OR_MANAGER, 'caller'),
  'GET /issues/export': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ property, unitId }) => ({
      query: { ...ISSUE_FILTER, propertyId: property.id, unitId },
    }),
  ),
  'GET /issues/{id}': allowOnIssue(ANY_ROLE),
  'POST /issues/{id}/acknowledge': allowOnIssue(MANAGER),
  'PUT /issues/{id}/outcome': allowOnIssue(MANAGER, {
    outcome: 'warned',
    note: 'Left a notice',
  }),
  'POST /issues/{id}/resolve': allowOnIssue(ADMIN, { note: 'Cleaned up' }),
  'POST /issues/acknowledge': allowOnIssueList(MANAGER),
  'POST /issues/resolve': allowOnIssueList(ADMIN),

  'GET /return-visits': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ property, unitId }) => ({
      query: { ...PAGE_QUERY, propertyId: property.id, unitId, status: 'open' },
    }),
  ),
  'POST /return-visits': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ unitId }) => ({ json: { unitId, note: 'Bin is still full' } }),
  ),
  'DELETE /return-visits/{id}': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ returnVisitId }) => ({ pathParameter: returnVisitId }),
  ),
};
