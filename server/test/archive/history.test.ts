import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { units } from '../../src/database/schema/properties.ts';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import { createUser, type TestProperty } from '../support/factories.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import {
  runScheduler,
  SERVICE_DATE,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

const getHistoryPath = (property: TestProperty): string =>
  `/archive/units/${property.getUnitId('101')}/history`;

describe('GET /archive/units/:id/history', () => {
  it('keeps a superseded revision beside the result', async () => {
    const { manager, property, shift } = await createOpenShift(server);
    await shift.postPickup('101', { status: 'no_bin', revision: 1 });
    await shift.postPickup('101', { revision: 2 });

    const response = await manager.client.get(getHistoryPath(property));

    expect(response.body.items).toMatchObject([
      {
        outcome: 'collected',
        pickup: { status: 'collected' },
        otherPickups: [{ status: 'no_bin', reason: 'nothing_at_door' }],
      },
    ]);
  });

  it('lists work at a unit outside the snapshot', async () => {
    const scenario = await createScenario(server);
    await server.database
      .update(units)
      .set({ active: false })
      .where(eq(units.number, '101'));
    await (await openShift(server, scenario)).postPickup('101');

    const response = await scenario.admin.client.get(
      getHistoryPath(scenario.property),
    );

    expect(response.body.items).toMatchObject([
      { outcome: 'collected', isScheduled: false },
    ]);
  });

  it('lists a cancelled service with its reason, but no future one', async () => {
    const { manager, property } = await createScenario(server);
    await server.database
      .update(scheduledServices)
      .set({ cancelledAt: server.clock.now(), cancelReason: 'Ice storm' });

    const response = await manager.client.get(getHistoryPath(property));

    expect(response.body.items).toMatchObject([
      {
        serviceDate: SERVICE_DATE,
        outcome: 'cancelled',
        cancelReason: 'Ice storm',
      },
    ]);
  });

  it('pages back from endDate through missed services', async () => {
    const { manager, property } = await createScenario(server);
    server.clock.setTime('2027-01-12T18:00:00Z');
    await runScheduler(server);
    const path = `${getHistoryPath(property)}?endDate=2027-01-10&limit=2`;

    const firstPage = await manager.client.get(path);
    const secondPage = await manager.client.get(
      `${path}&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject(
      ['2027-01-10', '2027-01-09', SERVICE_DATE].map(serviceDate => ({
        serviceDate,
        outcome: 'not_serviced',
      })),
    );
  });
});

describe('GET /archive/pickups/:id', () => {
  it('returns the time, location, porter and unit', async () => {
    const { manager, shift } = await createOpenShift(server);
    const pickup = await shift.postPickup('201');

    const response = await manager.client.get(
      `/archive/pickups/${pickup.body.id}`,
    );

    expect(response.body).toMatchObject({
      capturedAt: START_TIME,
      porterName: 'Luis Ortega',
      location: { accuracyM: 10, distanceM: 0, isOnSite: true },
      unit: { number: '201', buildingLabel: '2', propertyName: 'Alder Creek' },
      isResult: true,
    });
  });

  it('returns a photo URL that serves the JPEG', async () => {
    const { manager, shift } = await createOpenShift(server);
    const pickup = await shift.postPickup('101');
    const detail = await manager.client.get(
      `/archive/pickups/${pickup.body.id}`,
    );

    const response = await server.client.get(detail.body.photo.url);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('marks a superseded pickup', async () => {
    const { admin, shift } = await createOpenShift(server);
    const pickup = await shift.postPickup('101', { revision: 1 });
    await shift.postPickup('101', { status: 'pending', revision: 2 });

    expect(
      (await admin.client.get(`/archive/pickups/${pickup.body.id}`)).body
        .isResult,
    ).toBe(false);
  });

  it.each([
    ['admin', ['mock_location']],
    ['manager', []],
  ] as const)('gives the %s the anomaly codes %j', async (role, expected) => {
    const scenario = await createOpenShift(server);
    const pickup = await scenario.shift.postPickup('101', {
      isLocationMocked: true,
    });

    const response = await scenario[role].client.get(
      `/archive/pickups/${pickup.body.id}`,
    );

    expect(response.body.anomalyCodes).toEqual(expected);
  });

  it('shows no location for a simulated position', async () => {
    const { manager, shift } = await createOpenShift(server);
    const pickup = await shift.postPickup('101', { isLocationMocked: true });

    const response = await manager.client.get(
      `/archive/pickups/${pickup.body.id}`,
    );

    expect(response.body.location).toBeNull();
  });
});

describe('archive access', () => {
  it.each([
    ['unlistedManager', 403],
    ['porter', 403],
    ['otherCompanyAdmin', 404],
  ] as const)(
    'answers every request of %s with %i',
    async (caller, expectedStatus) => {
      const { company, porter, property, shift } =
        await createOpenShift(server);
      const pickup = await shift.postPickup('101');
      const callers = {
        porter,
        unlistedManager: await createUser(server, {
          companyId: company.id,
          role: 'manager',
        }),
        otherCompanyAdmin: (await createScenario(server)).admin,
      };

      for (const path of [
        `/archive/results?propertyId=${property.id}`,
        `/archive/units?number=101&propertyId=${property.id}`,
        `/archive/units/${property.getUnitId('101')}`,
        `/archive/pickups/${pickup.body.id}`,
        getHistoryPath(property),
      ]) {
        expect((await callers[caller].client.get(path)).status, path).toBe(
          expectedStatus,
        );
      }
    },
  );
});
