import { describe, expect, it } from 'vitest';
import { units } from '../../src/database/schema/properties.ts';
import { recordEventStream } from '../support/eventStream.ts';
import { uploadPhoto } from '../support/photos.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
  type Scenario,
} from '../support/scenarios.ts';
import {
  SERVICE_DATE,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();
const NOTE = 'Two bags are still at the door';

function requestVisit({ manager, property }: Scenario, note = NOTE) {
  return manager.client.post('/return-visits', {
    unitId: property.getUnitId('101'),
    note,
  });
}

async function listVisits({ manager, property }: Scenario) {
  return (await manager.client.get(`/return-visits?propertyId=${property.id}`))
    .body.items;
}

async function getAssignmentUnit({ porter }: Scenario) {
  return (await porter.client.get('/assignments')).body.items[0].buildings[0]
    .units[0];
}

describe('POST /return-visits', () => {
  it("adds the visit to the unit in the porter's assignment", async () => {
    const scenario = await createScenario(server);

    await requestVisit(scenario);

    expect((await getAssignmentUnit(scenario)).returnVisit).toMatchObject({
      note: NOTE,
      requestedAt: START_TIME,
    });
  });

  it('stores one visit for ten parallel requests', async () => {
    const scenario = await createScenario(server);

    await Promise.all(Array.from({ length: 10 }, () => requestVisit(scenario)));

    expect(await listVisits(scenario)).toHaveLength(1);
  });

  it('announces the changed assignment to the porter', async () => {
    const scenario = await createScenario(server);
    const stream = await recordEventStream(scenario.porter.client);

    await requestVisit(scenario);

    await expect
      .poll(() => stream.changes)
      .toContainEqual(expect.objectContaining({ topic: 'assignments' }));
  });

  it('keeps the result of a unit that is already collected', async () => {
    const scenario = await createOpenShift(server);
    await scenario.shift.postPickup('101');

    await requestVisit(scenario);

    expect(await getAssignmentUnit(scenario)).toMatchObject({
      status: 'collected',
      returnVisit: { note: NOTE },
    });
  });

  it('replaces the note when the requester repeats an open request', async () => {
    const scenario = await createScenario(server);
    await requestVisit(scenario);

    await requestVisit(scenario, 'Three bags');

    expect(await listVisits(scenario)).toMatchObject([{ note: 'Three bags' }]);
  });

  it('refuses an inactive unit', async () => {
    const scenario = await createScenario(server);
    await server.database.update(units).set({ active: false });

    expect((await requestVisit(scenario)).body.code).toBe('unit_not_on_route');
  });

  it('refuses a unit whose building is on no route', async () => {
    const scenario = await createScenario(server, {
      route: { buildingOrder: [] },
    });

    expect((await requestVisit(scenario)).body.code).toBe('unit_not_on_route');
  });

  it.each([0, 501])('refuses a note of %i characters', async length => {
    const scenario = await createScenario(server);

    expect((await requestVisit(scenario, 'x'.repeat(length))).status).toBe(400);
  });
});

describe('closing a return visit', () => {
  it.each([
    ['collected', true, 'completed'],
    ['no_bin', true, 'completed'],
    ['no_bin', false, 'open'],
    ['skipped', true, 'open'],
  ] as const)(
    'after a %s pickup with hasPhoto %s, the visit is %s',
    async (status, hasPhoto, expectedStatus) => {
      const scenario = await createOpenShift(server);
      await requestVisit(scenario);
      const photoKey = hasPhoto
        ? await uploadPhoto(scenario.porter.client)
        : null;

      await scenario.shift.postPickup('101', { status, photoKey });

      expect(await listVisits(scenario)).toMatchObject([
        { status: expectedStatus },
      ]);
    },
  );

  it('removes the visit from the assignment', async () => {
    const scenario = await createOpenShift(server);
    await requestVisit(scenario);

    await scenario.shift.postPickup('101');

    expect(await getAssignmentUnit(scenario)).not.toHaveProperty('returnVisit');
  });

  it('stays open when a photo from before the request syncs after it', async () => {
    const scenario = await createOpenShift(server);
    server.clock.setTime('2027-01-09T02:40:00Z');
    await requestVisit(scenario);

    await scenario.shift.postPickup('101', { capturedAt: START_TIME });

    expect(await listVisits(scenario)).toMatchObject([{ status: 'open' }]);
  });

  it('closes although the device clock is three hours behind', async () => {
    const scenario = await createOpenShift(server);
    await requestVisit(scenario);
    const deviceTime = '2027-01-08T23:30:00Z';

    await scenario.porter.client
      .withHeaders({ 'X-Device-Time': deviceTime })
      .post(
        '/pickups',
        await scenario.shift.buildPickup('101', { capturedAt: deviceTime }),
      );

    expect(await listVisits(scenario)).toMatchObject([{ status: 'completed' }]);
  });

  it('reopens when the porter clears the closing pickup, even if that is replayed', async () => {
    const scenario = await createOpenShift(server);
    await requestVisit(scenario);
    const pickup = await scenario.shift.buildPickup('101', { revision: 1 });
    await scenario.porter.client.post('/pickups', pickup);

    await scenario.shift.postPickup('101', { status: 'pending', revision: 2 });
    await scenario.porter.client.post('/pickups', pickup);

    expect(await listVisits(scenario)).toMatchObject([
      { status: 'open', pickup: null },
    ]);
  });

  it("closes on the next service date and leaves the earlier date's figures unchanged", async () => {
    const scenario = await createOpenShift(server);
    await scenario.shift.clockOut();
    await requestVisit(scenario);
    server.clock.setTime('2027-01-10T02:30:00Z');
    const nextShift = await openShift(server, {
      ...scenario,
      serviceDate: '2027-01-09',
    });

    await nextShift.postPickup('101');

    const progress = await scenario.manager.client.get(
      `/properties/${scenario.property.id}/progress?date=${SERVICE_DATE}`,
    );
    expect(progress.body.collectedCount).toBe(0);
    expect(await listVisits(scenario)).toMatchObject([
      { pickup: { serviceDate: '2027-01-09' } },
    ]);
  });
});

describe('DELETE /return-visits/:id', () => {
  it.each(['manager', 'admin'] as const)(
    "lets the %s withdraw the manager's request",
    async role => {
      const scenario = await createScenario(server);
      const visit = await requestVisit(scenario);

      await scenario[role].client.delete(`/return-visits/${visit.body.id}`);

      expect(await listVisits(scenario)).toEqual([]);
    },
  );

  it("refuses a manager another user's request", async () => {
    const scenario = await createScenario(server);
    const visit = await requestVisit({ ...scenario, manager: scenario.admin });

    expect(
      (await scenario.manager.client.delete(`/return-visits/${visit.body.id}`))
        .status,
    ).toBe(403);
  });

  it('refuses a completed visit', async () => {
    const scenario = await createOpenShift(server);
    const visit = await requestVisit(scenario);
    await scenario.shift.postPickup('101');

    const response = await scenario.manager.client.delete(
      `/return-visits/${visit.body.id}`,
    );

    expect(response.body.code).toBe('return_visit_completed');
  });
});
