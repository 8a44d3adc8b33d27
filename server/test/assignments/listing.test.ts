import { describe, expect, it } from 'vitest';
import {
  assignments,
  serviceRoutes,
} from '../../src/database/schema/schedule.ts';
import type { TestUser } from '../support/factories.ts';
import {
  createOpenShift,
  createScenario,
  openTeammateShift,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const HALF_PAST_MIDNIGHT = '2027-01-09T06:30:00Z';

async function listServiceDates(
  porter: TestUser,
  query = '',
): Promise<string[]> {
  const response = await porter.client.get(`/assignments${query}`);
  return response.body.items.map(
    (item: { serviceDate: string }) => item.serviceDate,
  );
}

describe('GET /assignments content', () => {
  it('returns the property, window and pending units', async () => {
    const { porter } = await createScenario(server);

    const response = await porter.client.get('/assignments');

    expect(response.body.items).toMatchObject([
      {
        windowStartAt: '2027-01-09T02:00:00.000Z',
        property: {
          name: 'Alder Creek',
          geofenceRadiusM: 150,
          accessNotes: 'Gate 4471',
        },
        openShift: null,
        buildings: [
          {
            label: '1',
            units: [
              { number: '101', status: 'pending', revision: 0 },
              { number: '102' },
            ],
          },
          { label: '2', units: [{ number: '201' }] },
        ],
      },
    ]);
  });

  it("orders buildings by the route's building order", async () => {
    const { porter, route } = await createScenario(server);
    await server.database
      .update(serviceRoutes)
      .set({ buildingOrder: route.buildingOrder.toReversed() });

    const response = await porter.client.get('/assignments');

    expect(response.body.items[0].buildings).toMatchObject([
      { label: '2' },
      { label: '1' },
    ]);
  });

  it('returns the open shift and revision that a reinstalled app resumes from', async () => {
    const { porter, shift } = await createOpenShift(server);
    await shift.postPickup('101', { status: 'pending', revision: 3 });

    const response = await porter.client.get('/assignments');

    const [assignment] = response.body.items;
    expect(assignment.openShift.id).toBe(shift.id);
    expect(assignment.buildings[0].units[0]).toMatchObject({
      status: 'pending',
      revision: 3,
      pickup: null,
    });
  });

  it("shows a teammate's result with the caller's own revision", async () => {
    const { porter, property } = await createOpenShift(server);
    const teammate = await openTeammateShift(server, property);
    await teammate.shift.postPickup('101', { revision: 4 });

    const response = await porter.client.get('/assignments');

    expect(response.body.items[0].buildings[0].units[0]).toMatchObject({
      status: 'collected',
      revision: 0,
      pickup: { porterName: 'Dana Reyes' },
    });
  });
});

describe('GET /assignments dates', () => {
  it('lists only the current local date', async () => {
    const { porter } = await createScenario(server);

    expect(await listServiceDates(porter)).toEqual(['2027-01-08']);
  });

  it('returns nothing for a future date', async () => {
    const { porter } = await createScenario(server);

    expect(await listServiceDates(porter, '?date=2027-01-09')).toEqual([]);
  });

  it('drops the previous date at midnight when its window has ended', async () => {
    const { porter } = await createScenario(server);
    server.clock.setTime(HALF_PAST_MIDNIGHT);

    expect(await listServiceDates(porter)).toEqual(['2027-01-09']);
  });

  it('keeps the previous date while its window is open', async () => {
    const { porter } = await createScenario(server, {
      route: { windowEnd: '02:00' },
    });
    server.clock.setTime(HALF_PAST_MIDNIGHT);

    expect(await listServiceDates(porter)).toEqual([
      '2027-01-08',
      '2027-01-09',
    ]);
  });

  it('keeps the previous date while its shift is open', async () => {
    const { porter } = await createOpenShift(server);
    server.clock.setTime(HALF_PAST_MIDNIGHT);

    expect(await listServiceDates(porter)).toEqual([
      '2027-01-08',
      '2027-01-09',
    ]);
  });

  it('omits a revoked assignment', async () => {
    const { porter } = await createScenario(server);
    await server.database
      .update(assignments)
      .set({ revokedAt: server.clock.now() });

    expect(await listServiceDates(porter)).toEqual([]);
  });

  it('keeps a revoked assignment while its shift is open', async () => {
    const { porter } = await createOpenShift(server);
    await server.database
      .update(assignments)
      .set({ revokedAt: server.clock.now() });

    expect(await listServiceDates(porter)).toEqual(['2027-01-08']);
  });
});
