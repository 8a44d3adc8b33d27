import type { Role } from '../../../src/domain/roles.ts';
import { NEW_PASSWORD } from '../../support/accounts.ts';
import { PASSWORD } from '../../support/factories.ts';
import {
  ADMIN,
  ADMIN_OR_MANAGER,
  allowOnProperty,
  allowRoles,
  allowSignedOut,
  MANAGER,
  type AccessRule,
  type AccessRules,
} from '../support/accessRules.ts';
import {
  DATE_QUERY,
  NEW_ID,
  PAGE_QUERY,
  RANGE_QUERY,
} from '../support/commonValues.ts';
import { RESIDENT_PHONE } from '../support/tenant.ts';

const NEXT_PATH = '/portal/properties';
const PASSWORD_FORM = { password: NEW_PASSWORD, confirmation: NEW_PASSWORD };
const ISSUE_FILTER = { ...RANGE_QUERY, status: 'unresolved', unitNumber: '10' };

function allowPropertyPage(query: Record<string, unknown>): AccessRule {
  return allowOnProperty(ADMIN_OR_MANAGER, { query });
}

function allowRecordPage(buildRequest: AccessRule['buildRequest']): AccessRule {
  return allowRoles(ADMIN_OR_MANAGER, 'record', buildRequest);
}

function allowIssueAction(roles: Role[]): AccessRule {
  return allowRoles(roles, 'record', ({ issueId }) => ({
    form: { issueId, next: NEXT_PATH },
  }));
}

function allowResidentPage(form?: Record<string, unknown>): AccessRule {
  return allowSignedOut(({ property }) => ({
    pathParameter: property.qrToken,
    query: { lang: 'es' },
    form,
  }));
}

/** Who may use each web page and form. */
export const PAGE_RULES: AccessRules = {
  'GET /portal/sign-in': allowSignedOut(() => ({ query: { next: NEXT_PATH } })),
  'POST /portal/sign-in': allowSignedOut(({ manager }) => ({
    form: { email: manager.email, password: PASSWORD, next: NEXT_PATH },
  })),
  'POST /portal/sign-out': allowSignedOut(),
  'GET /portal/forgot-password': allowSignedOut(),
  'POST /portal/forgot-password': allowSignedOut(({ manager }) => ({
    form: { email: manager.email },
  })),
  'GET /portal/invitations/:token': allowSignedOut(tenant => ({
    pathParameter: tenant.invitationToken,
  })),
  'POST /portal/invitations/:token': allowSignedOut(tenant => ({
    pathParameter: tenant.invitationToken,
    form: { ...PASSWORD_FORM, displayName: 'Rosa Jiménez' },
  })),
  'GET /portal/reset-password/:token': allowSignedOut(tenant => ({
    pathParameter: tenant.resetToken,
  })),
  'POST /portal/reset-password/:token': allowSignedOut(tenant => ({
    pathParameter: tenant.resetToken,
    form: PASSWORD_FORM,
  })),
  'GET /r/:qrToken': allowResidentPage(),
  'GET /r/:qrToken/registered': allowResidentPage(),
  'POST /r/:qrToken': allowResidentPage({
    unitNumber: '102',
    phone: RESIDENT_PHONE,
    consent: 'on',
  }),

  'GET /portal': allowRoles(ADMIN_OR_MANAGER, 'caller'),
  'GET /portal/': allowRoles(ADMIN_OR_MANAGER, 'caller'),
  'GET /portal/events': allowRoles(
    ADMIN_OR_MANAGER,
    'caller',
    ({ property }) => ({ query: { propertyId: property.id } }),
  ),
  'GET /portal/properties': allowRoles(ADMIN_OR_MANAGER, 'caller', () => ({
    query: { search: 'a', limit: 20 },
  })),
  'GET /portal/properties/:id': allowPropertyPage(DATE_QUERY),
  'GET /portal/properties/:id/compliance': allowPropertyPage(RANGE_QUERY),
  'GET /portal/properties/:id/compliance.csv': allowPropertyPage(RANGE_QUERY),
  'GET /portal/properties/:id/issues': allowPropertyPage({
    ...PAGE_QUERY,
    ...ISSUE_FILTER,
  }),
  'GET /portal/properties/:id/issues.csv': allowPropertyPage(ISSUE_FILTER),
  'GET /portal/properties/:id/photos': allowPropertyPage({
    ...PAGE_QUERY,
    ...DATE_QUERY,
    filter: 'all',
  }),
  'GET /portal/properties/:id/messages': allowRecordPage(tenant => ({
    pathParameter: tenant.property.id,
    query: { ...PAGE_QUERY, refPickupId: tenant.pickupId },
  })),
  'POST /portal/properties/:id/messages': allowRecordPage(tenant => ({
    pathParameter: tenant.property.id,
    query: { refUnitId: tenant.unitId },
    form: { messageId: NEW_ID, body: 'Please check this door.' },
  })),
  'GET /portal/issues/:id': allowRecordPage(({ issueId }) => ({
    pathParameter: issueId,
  })),
  'POST /portal/issues/:id': allowRoles(MANAGER, 'record', ({ issueId }) => ({
    pathParameter: issueId,
    form: { outcome: 'fined', note: 'Second notice' },
  })),
  'POST /portal/issue-actions/acknowledge': allowIssueAction(MANAGER),
  'POST /portal/issue-actions/resolve': allowIssueAction(ADMIN),
  'GET /portal/properties/:id/reports': allowPropertyPage(PAGE_QUERY),
  'GET /portal/reports/:id/pdf': allowRecordPage(({ reportId }) => ({
    pathParameter: reportId,
  })),
  'POST /portal/report-actions/resend': allowRoles(
    ADMIN,
    'record',
    ({ reportId, manager }) => ({
      form: { reportId, managerId: manager.id, next: NEXT_PATH },
    }),
  ),
  'POST /portal/report-actions/retry': allowRoles(ADMIN, 'record', tenant => ({
    form: { requestId: tenant.reportFailureId, next: NEXT_PATH },
  })),
  'GET /portal/units': allowRoles(ADMIN_OR_MANAGER, 'caller', () => ({
    query: { ...PAGE_QUERY, number: '101' },
  })),
  'GET /portal/units/:id': allowRecordPage(({ unitId }) => ({
    pathParameter: unitId,
    query: { ...PAGE_QUERY, endDate: RANGE_QUERY.endDate },
  })),
  'POST /portal/units/:id': allowRecordPage(({ unitId }) => ({
    pathParameter: unitId,
    form: { note: 'Bin is still full' },
  })),
  'POST /portal/return-visits/:id/withdraw': allowRecordPage(tenant => ({
    pathParameter: tenant.returnVisitId,
    form: { next: NEXT_PATH },
  })),
};
