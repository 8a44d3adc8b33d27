import { describe, expect, it } from 'vitest';
import type { TestProperty } from '../support/factories.ts';
import { getProgress } from '../support/progress.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import type { TestClient, TestResponse } from '../support/testClient.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const NEXT_MORNING = '2027-01-09T16:00:00Z';
const NEXT_SERVICE_DATE = '2027-01-09';

interface SetupChange {
  description: string;
  applyChange: (
    client: TestClient,
    property: TestProperty,
  ) => Promise<TestResponse>;
  /** The property has 3 units before the change. */
  nextUnitCount: number;
}

const SETUP_CHANGES: SetupChange[] = [
  {
    description: 'deactivating a unit',
    applyChange: (client, property) =>
      client.patch(`/units/${property.getUnitId('101')}`, { active: false }),
    nextUnitCount: 2,
  },
  {
    description: 'deactivating a building',
    applyChange: (client, { buildings }) =>
      client.patch(`/buildings/${buildings[0]?.id}`, { active: false }),
    nextUnitCount: 1,
  },
  {
    description: 'adding a unit',
    applyChange: (client, { buildings }) =>
      client.post(`/buildings/${buildings[0]?.id}/units`, {
        unitNumbers: ['103'],
      }),
    nextUnitCount: 4,
  },
  {
    description: 'adding a building',
    applyChange: (client, { id }) =>
      client.post(`/properties/${id}/buildings`, {
        label: '3',
        unitNumbers: ['301'],
      }),
    nextUnitCount: 4,
  },
  {
    description: 'importing units',
    applyChange: (client, { id }) =>
      client.post(`/properties/${id}/unit-imports`, {
        buildings: ['1', '3'].map(label => ({ label, unitNumbers: ['9'] })),
      }),
    nextUnitCount: 5,
  },
  {
    description: 'changing the geofence and time zone',
    applyChange: (client, { id }) =>
      client.patch(`/properties/${id}`, {
        lat: 21.3,
        lng: -157.8,
        timezone: 'Pacific/Honolulu',
      }),
    nextUnitCount: 3,
  },
  {
    description: 'archiving the property',
    applyChange: (client, { id }) => client.post(`/properties/${id}/archive`),
    nextUnitCount: 0,
  },
];

describe.each(SETUP_CHANGES)(
  '$description',
  ({ applyChange, nextUnitCount }) => {
    it('keeps the figures of a serviced night', async () => {
      const scenario = await createOpenShift(server);
      await scenario.shift.postPickup('101');
      server.clock.setTime(NEXT_MORNING);
      const previousProgress = await getProgress(scenario);

      const { status } = await applyChange(
        scenario.admin.client,
        scenario.property,
      );

      expect(status).toBeLessThan(300);
      expect(await getProgress(scenario)).toEqual(previousProgress);
    });

    it('applies from the next night, even when the snapshot job is behind', async () => {
      const scenario = await createScenario(server);
      server.clock.setTime(NEXT_MORNING);

      await applyChange(scenario.admin.client, scenario.property);

      expect(await getProgress(scenario)).toMatchObject({ unitCount: 3 });
      expect(await getProgress(scenario, NEXT_SERVICE_DATE)).toMatchObject({
        unitCount: nextUnitCount,
      });
    });
  },
);

describe('a unit that is deactivated during a shift', () => {
  it('still counts its pickup of that night', async () => {
    const scenario = await createOpenShift(server);
    const unitId = scenario.property.getUnitId('101');
    await scenario.admin.client.patch(`/units/${unitId}`, { active: false });

    await scenario.shift.postPickup('101');

    expect(await getProgress(scenario)).toMatchObject({
      unitCount: 3,
      collectedCount: 1,
    });
  });
});
