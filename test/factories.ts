import type { LocationFix } from '../src/adapters/location';
import type { Schemas } from '../src/types/api';

const COMPANY_ID = '7c0b6f0e-3f0c-4a57-9d0a-5b1f6f0c2a11';

/** The default position of the fake location provider. */
const SITE_COORDINATES = { lat: 30.2672, lng: -97.7431 };

/** 8:42 PM on Thursday, January 7 at the default property, inside the default window. */
export const DURING_WINDOW_AT = '2027-01-08T02:42:00.000Z';

function buildCompany(
  overrides: Partial<Schemas['Company']> = {},
): Schemas['Company'] {
  return {
    id: COMPANY_ID,
    name: 'Lone Star Valet',
    logoUrl: null,
    primaryColor: '#FFA13D',
    accentColor: '#5AC8FA',
    timezone: 'America/Chicago',
    reportSendTime: '07:00',
    ...overrides,
  };
}

export function buildUser(
  overrides: Partial<Schemas['CurrentUser']> = {},
): Schemas['CurrentUser'] {
  const id = crypto.randomUUID();
  return {
    id,
    companyId: COMPANY_ID,
    email: `user-${id.slice(0, 8)}@example.com`,
    displayName: 'Luis Ortega',
    role: 'porter',
    company: buildCompany(),
    ...overrides,
  };
}

export function buildProperty(
  overrides: Partial<Schemas['Property']> = {},
): Schemas['Property'] {
  return {
    id: crypto.randomUUID(),
    name: 'Alder Creek',
    address: '4100 Alder Creek Dr',
    region: null,
    timezone: 'America/Chicago',
    ...SITE_COORDINATES,
    geofenceRadiusM: 150,
    accessNotes: 'Gate 4471',
    archivedAt: null,
    ...overrides,
  };
}

export function buildUnit(
  overrides: Partial<Schemas['AssignmentUnit']> = {},
): Schemas['AssignmentUnit'] {
  return {
    id: crypto.randomUUID(),
    number: '101',
    status: 'pending',
    revision: 0,
    pickup: null,
    ...overrides,
  };
}

/** Returns one building per entry of `unitCounts`: "1" with units 101, 102, …, "2" with 201, 202, … */
export function buildBuildings(
  unitCounts: number[],
): Schemas['AssignmentBuilding'][] {
  return unitCounts.map((unitCount, buildingIndex) => {
    const label = String(buildingIndex + 1);
    const units = Array.from({ length: unitCount }, (_, unitIndex) =>
      buildUnit({ number: label + String(unitIndex + 1).padStart(2, '0') }),
    );
    return { id: crypto.randomUUID(), label, units };
  });
}

/** The default has units 101–103 and 201–202, and a window of 8–11 PM. */
export function buildAssignment(
  overrides: Partial<Schemas['Assignment']> = {},
): Schemas['Assignment'] {
  return {
    id: crypto.randomUUID(),
    serviceDate: '2027-01-07',
    routeName: 'Main route',
    windowStartAt: '2027-01-08T02:00:00.000Z',
    windowEndAt: '2027-01-08T05:00:00.000Z',
    autoCloseAt: '2027-01-08T15:00:00.000Z',
    revokedAt: null,
    cancelledAt: null,
    cancelReason: null,
    property: buildProperty(),
    teammateNames: [],
    openShift: null,
    shifts: [],
    buildings: buildBuildings([3, 2]),
    ...overrides,
  };
}

export function buildShift(
  overrides: Partial<Schemas['Shift']> = {},
): Schemas['Shift'] {
  return {
    id: crypto.randomUUID(),
    assignmentId: crypto.randomUUID(),
    porterId: crypto.randomUUID(),
    serviceDate: '2027-01-07',
    status: 'open',
    clockInAt: '2027-01-08T02:01:00.000Z',
    clockInLat: SITE_COORDINATES.lat,
    clockInLng: SITE_COORDINATES.lng,
    clockOutAt: null,
    clockOutLat: null,
    clockOutLng: null,
    lastActivityAt: '2027-01-08T02:01:00.000Z',
    collectedCount: 0,
    ...overrides,
  };
}

export function buildAssignmentWithOpenShift(
  overrides: Partial<Schemas['Assignment']> = {},
): Schemas['Assignment'] {
  const assignment = buildAssignment(overrides);
  const openShift = buildShift({
    assignmentId: assignment.id,
    serviceDate: assignment.serviceDate,
  });
  return { ...assignment, openShift, shifts: [openShift] };
}

export function buildLocationFix(
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...SITE_COORDINATES,
    accuracyM: 6,
    timestampMs: Date.parse(DURING_WINDOW_AT),
    isMocked: false,
    ...overrides,
  };
}
