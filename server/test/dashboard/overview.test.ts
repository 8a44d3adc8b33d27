import { describe, expect, it } from 'vitest';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const OFF_SITE_LAT = 32.79;

async function createFlaggedShift() {
  const scenario = await createScenario(server);
  const shift = await openShift(server, scenario, {
    clockInLat: OFF_SITE_LAT,
    isLocationMocked: true,
  });
  await shift.postPickup('101', { lat: OFF_SITE_LAT });
  await shift.postPickup('102');
  await shift.clockOut({ clockOutLat: OFF_SITE_LAT });
  return scenario;
}

describe('GET /properties/:id/overview', () => {
  it('returns each shift with the building of its latest pickup', async () => {
    const { admin, property, shift } = await createOpenShift(server);
    await shift.postPickup('201');
    server.clock.setTime('2027-01-09T02:35:00Z');
    await shift.postPickup('101');

    const response = await admin.client.get(
      `/properties/${property.id}/overview`,
    );

    expect(response.body.shifts).toMatchObject([
      {
        porterName: 'Luis Ortega',
        clockInAt: START_TIME,
        lastBuildingLabel: '1',
        collectedCount: 2,
      },
    ]);
  });

  it('gives an admin every anomaly code', async () => {
    const { admin, property } = await createFlaggedShift();

    const response = await admin.client.get(
      `/properties/${property.id}/overview`,
    );

    expect(response.body).toMatchObject({
      flaggedUnitCount: 1,
      shifts: [
        {
          clockInAnomalyCodes: ['off_site', 'mock_location'],
          clockOutAnomalyCodes: ['off_site'],
        },
      ],
    });
  });

  it('gives a manager only the off-site clock-in', async () => {
    const { manager, property } = await createFlaggedShift();

    const response = await manager.client.get(
      `/properties/${property.id}/overview`,
    );

    expect(response.body).toMatchObject({
      flaggedUnitCount: 0,
      shifts: [{ clockInAnomalyCodes: ['off_site'], clockOutAnomalyCodes: [] }],
    });
  });

  it('hides access notes and assigned porters from a manager', async () => {
    const { manager, property } = await createScenario(server);

    const response = await manager.client.get(
      `/properties/${property.id}/overview`,
    );

    expect(JSON.stringify(response.body)).toContain('Alder Creek');
    expect(JSON.stringify(response.body)).not.toMatch(/Gate 4471|Luis/);
  });

  it.each([
    ['admin', 'idle'],
    ['manager', 'active'],
  ] as const)(
    'reports 20 minutes without activity to the %s as %s',
    async (role, expected) => {
      const scenario = await createOpenShift(server);
      server.clock.setTime('2027-01-09T02:50:00Z');

      const response = await scenario[role].client.get(
        `/properties/${scenario.property.id}/overview`,
      );

      expect(response.body).toMatchObject({
        status: expected,
        lastActivityAt: START_TIME,
      });
    },
  );

  it.each([
    ['admin', 'unassigned'],
    ['manager', 'late'],
  ] as const)(
    'reports a started window without a porter to the %s as %s',
    async (role, expected) => {
      const scenario = await createScenario(server, {
        route: { porterIds: [] },
      });

      const response = await scenario[role].client.get(
        `/properties/${scenario.property.id}/overview`,
      );

      expect(response.body.status).toBe(expected);
    },
  );

  it('reports a shift that was left open overnight to a manager as incomplete', async () => {
    const { manager, property } = await createOpenShift(server);
    server.clock.setTime('2027-01-09T13:00:00Z');

    const response = await manager.client.get(
      `/properties/${property.id}/overview`,
    );

    expect(response.body.status).toBe('incomplete');
  });
});
