import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { z } from 'zod';
import { isExceptionStatus, PRESET_REASONS } from '../../src/domain/pickups.ts';
import type { pickupInputSchema } from '../../src/features/pickups/schemas.ts';
import type { clockInInputSchema } from '../../src/features/shifts/schemas.ts';
import {
  createCompany,
  createProperty,
  createServiceRoute,
  createUser,
  getAssignmentId,
  type PropertyOptions,
  type ServiceRouteOptions,
  type TestProperty,
  type TestUser,
} from './factories.ts';
import { uploadPhoto } from './photos.ts';
import type { TestResponse } from './testClient.ts';
import type { TestServer } from './testServer.ts';

type ClockInBody = z.input<typeof clockInInputSchema>;
type PickupBody = z.input<typeof pickupInputSchema>;

interface ScenarioOptions {
  property?: PropertyOptions;
  route?: ServiceRouteOptions;
}

/** Creates a company with one user of each role and a property whose route is assigned to the porter. */
export async function createScenario(
  server: TestServer,
  options: ScenarioOptions = {},
) {
  const company = await createCompany(server);
  const companyId = company.id;
  const [admin, manager, porter] = await Promise.all([
    createUser(server, {
      companyId,
      role: 'admin',
      displayName: 'Alex Rivera',
    }),
    createUser(server, {
      companyId,
      role: 'manager',
      displayName: 'Morgan Lee',
    }),
    createUser(server, {
      companyId,
      role: 'porter',
      displayName: 'Luis Ortega',
    }),
  ]);
  const property = await createProperty(server, {
    companyId,
    managerIds: [manager.id],
    ...options.property,
  });
  const route = await createServiceRoute(server, property, {
    porterIds: [porter.id],
    ...options.route,
  });
  return { company, admin, manager, porter, property, route };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

interface ShiftOptions {
  porter: TestUser;
  property: TestProperty;
  serviceDate?: string;
}

/** Returns the body of an on-site clock-in at the fake clock's time. */
export async function buildClockIn(
  server: TestServer,
  { porter, property, serviceDate }: ShiftOptions,
  overrides: Partial<ClockInBody> = {},
): Promise<ClockInBody> {
  return {
    id: randomUUID(),
    assignmentId:
      overrides.assignmentId ??
      (await getAssignmentId(server, porter, serviceDate)),
    clockInAt: server.clock.now().toISOString(),
    clockInLat: property.lat,
    clockInLng: property.lng,
    accuracyM: 10,
    ...overrides,
  };
}

export interface TestShift {
  id: string;
  /** Returns a valid on-site pickup body at the fake clock's time; by default collected, with a new photo. */
  buildPickup(
    unitNumber: string,
    overrides?: Partial<PickupBody>,
  ): Promise<PickupBody>;
  postPickup(
    unitNumber: string,
    overrides?: Partial<PickupBody>,
  ): Promise<TestResponse>;
  clockOut(overrides?: object): Promise<TestResponse>;
}

export async function openShift(
  server: TestServer,
  options: ShiftOptions,
  clockInOverrides?: Partial<ClockInBody>,
): Promise<TestShift> {
  const { porter, property } = options;
  const clockIn = await buildClockIn(server, options, clockInOverrides);
  expect(await porter.client.post('/shifts', clockIn)).toMatchObject({
    status: 200,
  });

  const shift: TestShift = {
    id: clockIn.id,
    async buildPickup(unitNumber, { status = 'collected', ...overrides } = {}) {
      return {
        id: randomUUID(),
        shiftId: shift.id,
        unitId: property.getUnitId(unitNumber),
        status,
        reason: isExceptionStatus(status) ? PRESET_REASONS[status][0] : null,
        photoKey:
          status === 'collected' ? await uploadPhoto(porter.client) : null,
        capturedAt: server.clock.now().toISOString(),
        lat: property.lat,
        lng: property.lng,
        accuracyM: 10,
        ...overrides,
      };
    },
    async postPickup(unitNumber, overrides) {
      return porter.client.post(
        '/pickups',
        await shift.buildPickup(unitNumber, overrides),
      );
    },
    clockOut(overrides) {
      return porter.client.post(`/shifts/${shift.id}/clock-out`, {
        clockOutAt: server.clock.now().toISOString(),
        clockOutLat: property.lat,
        clockOutLng: property.lng,
        accuracyM: 10,
        ...overrides,
      });
    },
  };
  return shift;
}

/** Creates a scenario whose porter has clocked in. */
export async function createOpenShift(
  server: TestServer,
  options?: ScenarioOptions,
) {
  const scenario = await createScenario(server, options);
  return { ...scenario, shift: await openShift(server, scenario) };
}

/** Clocks in a second porter, on another route over the same units. */
export async function openTeammateShift(
  server: TestServer,
  property: TestProperty,
) {
  const porter = await createUser(server, {
    companyId: property.companyId,
    role: 'porter',
    displayName: 'Dana Reyes',
  });
  await createServiceRoute(server, property, {
    name: 'Second route',
    porterIds: [porter.id],
  });
  return { porter, shift: await openShift(server, { porter, property }) };
}
