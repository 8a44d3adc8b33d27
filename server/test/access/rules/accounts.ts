import { NEW_PASSWORD } from '../../support/accounts.ts';
import { PASSWORD } from '../../support/factories.ts';
import {
  ADMIN,
  allowRoles,
  allowSignedOut,
  ANY_ROLE,
  type AccessRules,
} from '../support/accessRules.ts';
import { JPEG, PAGE_QUERY } from '../support/commonValues.ts';

const refreshTokenRule = allowSignedOut(({ porter }) => ({
  json: { refreshToken: porter.refreshToken },
}));

const personListRule = allowRoles(ADMIN, 'caller', () => ({
  query: { ...PAGE_QUERY, role: 'porter', search: 'example' },
}));

const invitationRule = allowRoles(ADMIN, 'record', ({ invitationId }) => ({
  pathParameter: invitationId,
}));

const userRule = allowRoles(ADMIN, 'record', ({ manager }) => ({
  pathParameter: manager.id,
}));

export const ACCOUNT_RULES: AccessRules = {
  'GET /health': allowSignedOut(),
  'POST /auth/login': allowSignedOut(({ porter }) => ({
    json: { email: porter.email, password: PASSWORD },
  })),
  'POST /auth/refresh': refreshTokenRule,
  'POST /auth/logout': refreshTokenRule,
  'POST /auth/forgot-password': allowSignedOut(({ porter }) => ({
    json: { email: porter.email, language: 'es' },
  })),
  'GET /me': allowRoles(ANY_ROLE, 'caller'),
  'PUT /me/password': allowRoles(ANY_ROLE, 'caller', () => ({
    json: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
  })),

  'GET /users': personListRule,
  'GET /users/{id}': userRule,
  'PATCH /users/{id}': allowRoles(ADMIN, 'record', ({ manager, property }) => ({
    pathParameter: manager.id,
    json: {
      displayName: 'Morgan Li',
      role: 'manager',
      active: true,
      propertyIds: [property.id],
    },
  })),
  'POST /users/{id}/reset-links': userRule,

  'GET /invitations': personListRule,
  'POST /invitations': allowRoles(ADMIN, 'record', ({ property }) => ({
    json: {
      email: 'sam@example.com',
      displayName: 'Sam Park',
      role: 'manager',
      propertyIds: [property.id],
      language: 'en',
    },
  })),
  'POST /invitations/{id}/resend': invitationRule,
  'POST /invitations/{id}/links': invitationRule,
  'DELETE /invitations/{id}': invitationRule,

  'PUT /company/settings': allowRoles(ADMIN, 'caller', () => ({
    json: {
      name: 'Peak Valet',
      timezone: 'America/Denver',
      reportSendTime: '06:30',
    },
  })),
  'PUT /company/branding': allowRoles(ADMIN, 'caller', () => ({
    json: { primaryColor: '#FFCC00', accentColor: '#66DDFF' },
  })),
  'POST /company/logo': allowRoles(ADMIN, 'caller', () => ({ file: JPEG })),
  'DELETE /company/logo': allowRoles(ADMIN, 'caller'),
  'GET /logos/{logoId}': allowSignedOut(({ logoId }) => ({
    pathParameter: logoId,
  })),
  'GET /company/photo-retention': allowRoles(ADMIN, 'caller'),
  'PUT /company/photo-retention': allowRoles(ADMIN, 'caller', () => ({
    json: { retentionDays: 90 },
  })),
};
