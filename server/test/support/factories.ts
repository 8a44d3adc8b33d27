import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { FakeClock } from '../../dev/fakeClock.ts';
import { companies, users } from '../../src/database/schema/accounts.ts';
import {
  buildings,
  properties,
  propertyManagers,
  units,
} from '../../src/database/schema/properties.ts';
import {
  assignments,
  defaultPorters,
  serviceRoutes,
} from '../../src/database/schema/schedule.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { createSession } from '../../src/features/auth/service.ts';
import { extendRouteSchedule } from '../../src/features/schedule/generationService.ts';
import type { TestClient } from './testClient.ts';
import { SERVICE_DATE, type TestServer } from './testServer.ts';

export const PASSWORD = randomUUID();
const passwordHash = await hashPassword(PASSWORD);
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export type TestUser = typeof users.$inferSelect & {
  client: TestClient;
  refreshToken: string;
};

export type TestProperty = typeof properties.$inferSelect & {
  buildings: (typeof buildings.$inferSelect)[];
  units: (typeof units.$inferSelect)[];
  getUnitId(unitNumber: string): string;
};

export async function createCompany(
  server: TestServer,
  overrides: Partial<typeof companies.$inferInsert> = {},
) {
  const company = {
    name: 'Summit Valet',
    timezone: 'America/Chicago',
    ...overrides,
  };
  return getSingleRow(
    await server.database.insert(companies).values(company).returning(),
  );
}

/** Creates a user with a signed-in client whose token outlasts any time that a test sets. */
export async function createUser(
  server: TestServer,
  values: Pick<TestUser, 'companyId' | 'role'> &
    Partial<typeof users.$inferInsert>,
): Promise<TestUser> {
  const defaults = {
    email: `${randomUUID()}@example.com`,
    displayName: `Test ${values.role}`,
    passwordHash,
  };
  const user = getSingleRow(
    await server.database
      .insert(users)
      .values({ ...defaults, ...values })
      .returning(),
  );
  const { accessToken, refreshToken } = await createSession(
    { ...server, clock: new FakeClock('2100-01-01') },
    user.id,
  );
  return {
    ...user,
    refreshToken,
    client: server.client.withHeaders({
      Authorization: `Bearer ${accessToken}`,
    }),
  };
}

export type PropertyOptions = Partial<typeof properties.$inferInsert> & {
  managerIds?: string[];
  unitNumbersByBuilding?: Record<string, string[]>;
};

export async function createProperty(
  { database }: TestServer,
  {
    managerIds = [],
    unitNumbersByBuilding = { '1': ['101', '102'], '2': ['201'] },
    ...values
  }: PropertyOptions & { companyId: string },
): Promise<TestProperty> {
  const defaults = {
    name: 'Alder Creek',
    address: '4100 Alder Creek Dr',
    timezone: 'America/Chicago',
    accessNotes: 'Gate 4471',
    lat: 32.7767,
    lng: -96.797,
  };
  const row = getSingleRow(
    await database
      .insert(properties)
      .values({ ...defaults, ...values })
      .returning(),
  );
  const property: TestProperty = {
    ...row,
    buildings: [],
    units: [],
    getUnitId: unitNumber =>
      getSingleRow(property.units.filter(unit => unit.number === unitNumber))
        .id,
  };
  for (const userId of managerIds) {
    await database
      .insert(propertyManagers)
      .values({ propertyId: row.id, userId });
  }
  for (const [label, unitNumbers] of Object.entries(unitNumbersByBuilding)) {
    const newBuilding = {
      propertyId: row.id,
      label,
      sortOrder: property.buildings.length,
    };
    const building = getSingleRow(
      await database.insert(buildings).values(newBuilding).returning(),
    );
    const newUnits = unitNumbers.map((number, sortOrder) => ({
      buildingId: building.id,
      number,
      sortOrder,
    }));
    property.buildings.push(building);
    property.units.push(
      ...(await database.insert(units).values(newUnits).returning()),
    );
  }
  return property;
}

export type ServiceRouteOptions = Partial<typeof serviceRoutes.$inferInsert> & {
  porterIds?: string[];
};

/** Creates a route, by default over all buildings from 8 to 11 PM daily, and generates its schedule. */
export async function createServiceRoute(
  { database, clock }: TestServer,
  property: TestProperty,
  { porterIds = [], ...values }: ServiceRouteOptions = {},
) {
  const defaults = {
    propertyId: property.id,
    name: 'Evening route',
    buildingOrder: property.buildings.map(building => building.id),
    serviceDays: ALL_WEEKDAYS,
    windowStart: '20:00',
    windowEnd: '23:00',
  };
  const route = getSingleRow(
    await database
      .insert(serviceRoutes)
      .values({ ...defaults, ...values })
      .returning(),
  );
  for (const porterId of porterIds) {
    await database.insert(defaultPorters).values(
      route.serviceDays.map(weekday => ({
        serviceRouteId: route.id,
        weekday,
        porterId,
      })),
    );
  }
  await database.transaction(transaction =>
    extendRouteSchedule(transaction, route.id, clock.now()),
  );
  return route;
}

export async function getAssignmentId(
  server: TestServer,
  porter: TestUser,
  serviceDate = SERVICE_DATE,
): Promise<string> {
  const rows = await server.database
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.porterId, porter.id),
        eq(assignments.serviceDate, serviceDate),
      ),
    );
  return getSingleRow(rows).id;
}
