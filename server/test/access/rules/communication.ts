import { START_TIME } from '../../support/testServer.ts';
import {
  ADMIN,
  allowOnProperty,
  allowRoles,
  allowSignedOut,
  ANY_ROLE,
  type AccessRules,
} from '../support/accessRules.ts';
import { DEVICE_HEADERS, NEW_ID, PAGE_QUERY } from '../support/commonValues.ts';
import { RESIDENT_PHONE } from '../support/tenant.ts';

export const COMMUNICATION_RULES: AccessRules = {
  'GET /events': allowRoles(ANY_ROLE, 'caller'),

  'POST /messages': allowRoles(ANY_ROLE, 'record', tenant => ({
    headers: DEVICE_HEADERS,
    json: {
      id: NEW_ID,
      propertyId: tenant.property.id,
      body: 'Please check this door.',
      photoKeys: [],
      refPickupId: tenant.pickupId,
      refUnitId: tenant.unitId,
      createdAt: START_TIME,
    },
  })),
  'GET /messages': allowRoles(ANY_ROLE, 'record', ({ property }) => ({
    query: { ...PAGE_QUERY, propertyId: property.id },
  })),
  'GET /messages/unread-count': allowRoles(ANY_ROLE, 'caller'),
  'GET /message-threads': allowRoles(ANY_ROLE, 'caller', () => ({
    query: { ...PAGE_QUERY, search: 'a' },
  })),
  'GET /properties/{id}/message-thread': allowOnProperty(ANY_ROLE),
  'POST /properties/{id}/message-thread/read': allowOnProperty(ANY_ROLE, {
    json: { sequence: 1 },
  }),

  'GET /notifications': allowRoles(ANY_ROLE, 'caller', () => ({
    query: PAGE_QUERY,
  })),
  'GET /notifications/unread-count': allowRoles(ANY_ROLE, 'caller'),
  'POST /notifications/read': allowRoles(ANY_ROLE, 'caller'),
  'PUT /push/registration': allowRoles(ANY_ROLE, 'caller'),
  'GET /push/pending': allowRoles(ANY_ROLE, 'caller'),
  // These two routes ignore an id that is not in the caller's inbox.
  'POST /notifications/{id}/read': allowRoles(ANY_ROLE, 'caller', tenant => ({
    pathParameter: tenant.notificationId,
  })),
  'POST /push/receipts': allowRoles(ANY_ROLE, 'caller', tenant => ({
    json: { notificationIds: [tenant.notificationId] },
  })),

  'GET /properties/{id}/resident-summary': allowOnProperty(ADMIN),
  'GET /properties/{id}/resident-poster': allowOnProperty(ADMIN),
  'POST /properties/{id}/qr-token': allowOnProperty(ADMIN),
  'GET /properties/{id}/resident-contacts': allowOnProperty(ADMIN, {
    query: { ...PAGE_QUERY, search: RESIDENT_PHONE },
  }),
  'DELETE /resident-contacts/{id}': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.residentContactId,
  })),
  'GET /properties/{id}/announcements': allowOnProperty(ADMIN, {
    query: PAGE_QUERY,
  }),
  'POST /properties/{id}/announcements': allowOnProperty(ADMIN, {
    json: {
      id: NEW_ID,
      text: 'No service today.',
      spanishText: 'Hoy no hay servicio.',
    },
  }),
  'POST /sms/inbound': allowSignedOut(() => ({
    json: {
      id: 'sms-1',
      from: RESIDENT_PHONE,
      text: 'HELP',
      receivedAt: START_TIME,
    },
  })),
};
