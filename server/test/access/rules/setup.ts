import { NEXT_DATE } from '../../support/schedule.ts';
import { SERVICE_DATE } from '../../support/testServer.ts';
import {
  ADMIN,
  allowOnProperty,
  allowRoles,
  ANY_ROLE,
  type AccessRule,
  type AccessRules,
} from '../support/accessRules.ts';
import { PAGE_QUERY, RANGE_QUERY } from '../support/commonValues.ts';
import type { Tenant } from '../support/tenant.ts';

const NEW_BUILDING = { label: '3', unitNumbers: ['301', '302'] };

function buildPropertyInput({ manager }: Tenant): object {
  return {
    name: 'Cedar Park',
    address: '12 Cedar Ln',
    region: 'South',
    timezone: 'America/Chicago',
    lat: 32.7,
    lng: -96.8,
    geofenceRadiusM: 200,
    accessNotes: 'Side gate',
    managerIds: [manager.id],
  };
}

function buildRouteInput({ property, porter }: Tenant): object {
  return {
    name: 'Late route',
    buildingOrder: [property.buildings[0]?.id],
    serviceDays: [5],
    windowStart: '21:00',
    windowEnd: '01:00',
    defaultPorters: [{ weekday: 5, porterIds: [porter.id] }],
  };
}

function buildCancellationScope({ property, scheduledServiceId }: Tenant) {
  return {
    serviceDate: SERVICE_DATE,
    region: 'North',
    propertyId: property.id,
    scheduledServiceId,
  };
}

function allowOnBuilding(json?: object): AccessRule {
  return allowRoles(ADMIN, 'record', ({ propertyWithoutHistory }) => ({
    pathParameter: propertyWithoutHistory.buildings[0]?.id,
    json,
  }));
}

function allowOnUnit(json?: object): AccessRule {
  return allowRoles(ADMIN, 'record', ({ propertyWithoutHistory }) => ({
    pathParameter: propertyWithoutHistory.getUnitId('101'),
    json,
  }));
}

export const SETUP_RULES: AccessRules = {
  'GET /setup/status': allowRoles(ADMIN, 'caller'),
  'GET /setup/properties': allowRoles(ADMIN, 'caller', () => ({
    query: { ...PAGE_QUERY, status: 'active', search: 'north' },
  })),
  'GET /setup/properties/{id}': allowOnProperty(ADMIN),
  'GET /properties': allowRoles(ANY_ROLE, 'caller', () => ({
    query: PAGE_QUERY,
  })),
  'GET /properties/{id}': allowOnProperty(ANY_ROLE),
  'POST /properties': allowRoles(ADMIN, 'record', tenant => ({
    json: buildPropertyInput(tenant),
  })),
  'PATCH /properties/{id}': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.property.id,
    json: buildPropertyInput(tenant),
  })),
  'DELETE /properties/{id}': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.propertyWithoutHistory.id,
  })),
  'POST /properties/{id}/archive': allowOnProperty(ADMIN),
  'POST /properties/{id}/restore': allowOnProperty(ADMIN),

  'GET /properties/{id}/buildings': allowOnProperty(ADMIN),
  'POST /properties/{id}/buildings': allowOnProperty(ADMIN, {
    json: NEW_BUILDING,
  }),
  'PUT /properties/{id}/building-order': allowRoles(
    ADMIN,
    'record',
    ({ property }) => ({
      pathParameter: property.id,
      json: { ids: [property.buildings[1]?.id] },
    }),
  ),
  'GET /buildings/{id}': allowOnBuilding(),
  'PATCH /buildings/{id}': allowOnBuilding({ label: 'East', active: false }),
  'DELETE /buildings/{id}': allowOnBuilding(),
  'POST /buildings/{id}/units': allowOnBuilding({ unitNumbers: ['103'] }),
  'PUT /buildings/{id}/unit-order': allowRoles(
    ADMIN,
    'record',
    ({ property }) => ({
      pathParameter: property.buildings[0]?.id,
      json: { ids: [property.getUnitId('102')] },
    }),
  ),
  'PATCH /units/{id}': allowOnUnit({ number: '101A', active: false }),
  'DELETE /units/{id}': allowOnUnit(),
  'POST /properties/{id}/unit-imports/preview': allowOnProperty(ADMIN, {
    file: Buffer.from('Building,Unit\n3,301\n3,302\nTotal,2 units\n'),
    form: {
      unitColumnIndex: 1,
      buildingSource: 'column',
      buildingColumnIndex: 0,
      defaultBuildingLabel: 'Main',
    },
  }),
  'POST /properties/{id}/unit-imports': allowOnProperty(ADMIN, {
    json: { buildings: [NEW_BUILDING] },
  }),

  'GET /properties/{id}/routes': allowOnProperty(ADMIN),
  'POST /properties/{id}/routes': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.property.id,
    json: buildRouteInput(tenant),
  })),
  'PUT /routes/{id}': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.route.id,
    json: buildRouteInput(tenant),
  })),
  'DELETE /routes/{id}': allowRoles(ADMIN, 'record', ({ route }) => ({
    pathParameter: route.id,
  })),

  'GET /scheduled-services': allowRoles(ADMIN, 'caller', () => ({
    query: { ...PAGE_QUERY, ...RANGE_QUERY, region: 'North' },
  })),
  'GET /scheduled-services/{id}': allowRoles(ADMIN, 'record', tenant => ({
    pathParameter: tenant.scheduledServiceId,
  })),
  'PUT /scheduled-services/{id}/porters': allowRoles(
    ADMIN,
    'record',
    tenant => ({
      pathParameter: tenant.scheduledServiceId,
      json: { porterIds: [tenant.porter.id] },
    }),
  ),
  'GET /schedule/days': allowRoles(ADMIN, 'record', ({ property }) => ({
    query: { ...RANGE_QUERY, propertyId: property.id },
  })),
  'GET /schedule/cancellation-preview': allowRoles(ADMIN, 'record', tenant => ({
    query: buildCancellationScope(tenant),
  })),
  'POST /schedule/cancel': allowRoles(ADMIN, 'caller', () => ({
    json: { serviceDate: NEXT_DATE, reason: 'Ice storm' },
  })),
  'POST /schedule/restore': allowRoles(ADMIN, 'record', tenant => ({
    json: buildCancellationScope(tenant),
  })),
};
