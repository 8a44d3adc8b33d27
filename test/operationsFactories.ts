import type { Schemas } from '../src/types/api';
import { buildProperty } from './factories';

export const SERVICE_DATE = '2027-01-07';

const property = buildProperty({ id: 'property-1', name: 'Alder Creek' });

/** A service in progress: 12 of 48 units are collected. */
const activeSummary = {
  serviceDate: SERVICE_DATE,
  status: 'active',
  service: {
    id: 'service-1',
    routeName: 'Evening route',
    windowStartAt: '2027-01-08T02:00:00.000Z',
    windowEndAt: '2027-01-08T05:00:00.000Z',
    isCancelled: false,
    cancelReason: null,
    porterNames: ['Luis Ortega'],
  },
  activePorters: [
    {
      id: 'porter-1',
      name: 'Luis Ortega',
      lastLocationAt: '2027-01-08T02:41:00.000Z',
    },
  ],
  lastActivityAt: '2027-01-08T02:17:00.000Z',
  unitCount: 48,
  collectedCount: 12,
  noBinCount: 0,
  skippedCount: 0,
  completionPct: 25,
} satisfies Partial<Schemas['DashboardProperty']>;

export function buildDashboardProperty(
  overrides: Partial<Schemas['DashboardProperty']> = {},
): Schemas['DashboardProperty'] {
  const { id, name, address, timezone } = property;
  return {
    id,
    name,
    address,
    timezone,
    ...activeSummary,
    buildings: [
      { label: '1', unitCount: 12, doneCount: 12 },
      { label: '2', unitCount: 36, doneCount: 0 },
    ],
    ...overrides,
  };
}

export function buildDashboard(
  items = [buildDashboardProperty()],
  limit = items.length,
): Schemas['Dashboard'] {
  return {
    serviceDate: SERVICE_DATE,
    currentServiceDate: SERVICE_DATE,
    regions: ['Dallas', 'Fort Worth'],
    totals: {
      unitCount: 100,
      collectedCount: 61,
      noBinCount: 0,
      skippedCount: 0,
      completionPct: 61,
      propertyCount: items.length,
      activePorterCount: 1,
      attentionCount: 0,
    },
    items: items.slice(0, limit),
  };
}

export function buildPropertyOverview(
  overrides: Partial<Schemas['PropertyOverview']> = {},
): Schemas['PropertyOverview'] {
  return {
    property,
    currentServiceDate: SERVICE_DATE,
    ...activeSummary,
    buildings: [
      {
        id: 'building-2',
        label: '2',
        unitCount: 48,
        collectedCount: 12,
        noBinCount: 0,
        skippedCount: 0,
        completionPct: 25,
      },
    ],
    services: [activeSummary.service],
    shifts: [],
    flaggedUnitCount: 0,
    ...overrides,
  };
}

export function buildArchiveUnit(
  overrides: Partial<Schemas['ArchiveUnit']> = {},
): Schemas['ArchiveUnit'] {
  return {
    id: 'unit-204',
    number: '204',
    active: true,
    buildingId: 'building-2',
    buildingLabel: '2',
    propertyId: property.id,
    propertyName: property.name,
    timezone: property.timezone,
    ...overrides,
  };
}

/** By default collected on Tuesday, January 5 at 8:14 PM. */
export function buildArchivePickup(
  overrides: Partial<Schemas['ArchivePickup']> = {},
): Schemas['ArchivePickup'] {
  return {
    id: 'pickup-1',
    serviceDate: '2027-01-05',
    status: 'collected',
    reason: null,
    photo: {
      photoKey: 'photo-1',
      url: '/media/photo-1',
      thumbnailUrl: '/media/photo-1?size=thumbnail',
    },
    capturedAt: '2027-01-06T02:14:00.000Z',
    receivedAt: '2027-01-06T02:15:00.000Z',
    porterName: 'Luis Ortega',
    location: {
      lat: property.lat,
      lng: property.lng,
      accuracyM: 6,
      distanceM: 20,
      isOnSite: true,
    },
    anomalyCodes: [],
    ...overrides,
  };
}

export function buildUnitResult(
  overrides: Partial<Schemas['UnitResult']> = {},
): Schemas['UnitResult'] {
  return {
    unitId: 'unit-204',
    unitNumber: '204',
    buildingLabel: '2',
    serviceDate: SERVICE_DATE,
    outcome: 'collected',
    pickup: buildArchivePickup(),
    ...overrides,
  };
}

export function buildHistoryEntry(
  overrides: Partial<Schemas['UnitHistoryEntry']> = {},
): Schemas['UnitHistoryEntry'] {
  const pickup = buildArchivePickup();
  return {
    serviceDate: pickup.serviceDate,
    outcome: pickup.status,
    isScheduled: true,
    cancelReason: null,
    pickup,
    otherPickups: [],
    ...overrides,
  };
}

export function buildReturnVisit(
  overrides: Partial<Schemas['ReturnVisit']> = {},
): Schemas['ReturnVisit'] {
  return {
    id: 'visit-1',
    propertyId: property.id,
    propertyName: property.name,
    timezone: property.timezone,
    unitId: 'unit-204',
    unitNumber: '204',
    buildingLabel: '2',
    requesterId: 'manager-1',
    requesterName: 'Morgan Lee',
    note: 'Two bags were left',
    requestedAt: '2027-01-08T02:30:00.000Z',
    status: 'open',
    pickup: null,
    ...overrides,
  };
}
