import {
  ADMIN,
  ADMIN_OR_MANAGER,
  allowOnProperty,
  allowRoles,
  ANY_ROLE,
  type AccessRules,
} from '../support/accessRules.ts';
import {
  DATE_QUERY,
  PAGE_QUERY,
  RANGE_QUERY,
} from '../support/commonValues.ts';

const dashboardRule = allowRoles(ADMIN_OR_MANAGER, 'caller', () => ({
  query: { ...DATE_QUERY, region: 'North', search: 'a', limit: 20 },
}));

const complianceRule = allowOnProperty(ADMIN_OR_MANAGER, {
  query: RANGE_QUERY,
});

export const REPORTING_RULES: AccessRules = {
  'GET /dashboard': dashboardRule,
  'GET /dashboard/markers': dashboardRule,
  'GET /properties/{id}/overview': allowOnProperty(ADMIN_OR_MANAGER, {
    query: DATE_QUERY,
  }),
  'GET /properties/{id}/progress': allowOnProperty(ANY_ROLE, {
    query: DATE_QUERY,
  }),
  'GET /properties/{id}/compliance': complianceRule,
  'GET /properties/{id}/compliance.csv': complianceRule,

  'GET /archive/results': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ property }) => ({
      query: {
        ...PAGE_QUERY,
        ...DATE_QUERY,
        propertyId: property.id,
        buildingId: property.buildings[0]?.id,
        filter: 'photos',
      },
    }),
  ),
  'GET /archive/units': allowRoles(ADMIN_OR_MANAGER, 'caller', () => ({
    query: { ...PAGE_QUERY, ...DATE_QUERY, number: '101' },
  })),
  'GET /archive/units/{id}': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ unitId }) => ({ pathParameter: unitId }),
  ),
  'GET /archive/units/{id}/history': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ unitId }) => ({
      pathParameter: unitId,
      query: { ...PAGE_QUERY, endDate: RANGE_QUERY.endDate },
    }),
  ),
  'GET /archive/pickups/{id}': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ pickupId }) => ({ pathParameter: pickupId }),
  ),

  'GET /analytics': allowRoles(ADMIN, 'record', ({ property, porter }) => ({
    query: {
      endDate: RANGE_QUERY.endDate,
      dayCount: 7,
      propertyId: property.id,
      porterId: porter.id,
    },
  })),
  'GET /analytics/breakdown': allowRoles(ADMIN, 'caller', () => ({
    query: { ...RANGE_QUERY, region: 'North', groupBy: 'porter' },
  })),
  'GET /analytics/export': allowRoles(ADMIN, 'caller', () => ({
    query: { ...RANGE_QUERY, groupBy: 'property' },
  })),
  'GET /analytics/filter-options': allowRoles(ADMIN, 'caller'),
  'GET /hours': allowRoles(ADMIN, 'caller', () => ({ query: DATE_QUERY })),
  'GET /hours/shifts': allowRoles(ADMIN, 'record', ({ porter }) => ({
    query: { ...DATE_QUERY, porterId: porter.id },
  })),
  'GET /hours/export': allowRoles(ADMIN, 'caller', () => ({
    query: { ...DATE_QUERY, groupBy: 'shift' },
  })),

  'GET /reports': allowRoles(ADMIN_OR_MANAGER, 'caller', () => ({
    query: { ...PAGE_QUERY, date: RANGE_QUERY.startDate },
  })),
  'GET /reports/{id}/pdf': allowRoles(
    ADMIN_OR_MANAGER,
    'record',
    ({ reportId }) => ({ pathParameter: reportId }),
  ),
  'POST /reports/{id}/resend': allowRoles(
    ADMIN,
    'record',
    ({ reportId, manager }) => ({
      pathParameter: reportId,
      json: { managerId: manager.id },
    }),
  ),
  'GET /report-failures': allowRoles(ADMIN, 'caller', () => ({
    query: { limit: 20 },
  })),
  'POST /report-failures/{id}/retry': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.reportFailureId,
  })),
};
