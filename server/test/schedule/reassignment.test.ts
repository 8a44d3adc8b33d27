import { describe, expect, it } from 'vitest';
import { recordEventStream } from '../support/eventStream.ts';
import { getAssignmentId } from '../support/factories.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import {
  collectPushes,
  createSecondPorter,
  getService,
  postCancellation,
  putPorters,
} from '../support/schedule.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('PUT /scheduled-services/{id}/porters', () => {
  it('moves the assignment to the new porter', async () => {
    const scenario = await createScenario(server);
    const substitute = await createSecondPorter(server, scenario);

    await putPorters(scenario, [substitute]);

    expect(
      (await substitute.client.get('/assignments')).body.items,
    ).toHaveLength(1);
    expect(
      (await scenario.porter.client.get('/assignments')).body.items,
    ).toEqual([]);
  });

  it('notifies the added and the removed porter once when the request is repeated', async () => {
    const scenario = await createScenario(server);
    const substitute = await createSecondPorter(server, scenario);

    await putPorters(scenario, [substitute]);
    await putPorters(scenario, [substitute]);

    expect(await collectPushes(server, substitute)).toMatchObject([
      { kind: 'assignment_added' },
    ]);
    expect(await collectPushes(server, scenario.porter)).toMatchObject([
      { kind: 'assignment_removed' },
    ]);
  });

  it('sends an event to the porter who lost access to the property', async () => {
    const scenario = await createScenario(server);
    const stream = await recordEventStream(scenario.porter.client);

    await putPorters(scenario, []);

    await expect
      .poll(() => stream.changes.map(change => change.topic), { timeout: 5000 })
      .toContain('assignments');
  });

  it("shows a porter who joins mid-shift the teammate's results", async () => {
    const scenario = await createOpenShift(server);
    const teammate = await createSecondPorter(server, scenario);
    await scenario.shift.postPickup('101');

    await putPorters(scenario, [scenario.porter, teammate]);

    const [assignment] = (await teammate.client.get('/assignments')).body.items;
    expect(assignment.buildings[0].units[0].status).toBe('collected');
  });

  it('lists a removed porter whose shift is still open', async () => {
    const scenario = await createOpenShift(server);

    const { body } = await putPorters(scenario, []);

    expect(body.porters).toMatchObject([
      { isAssigned: false, hasOpenShift: true },
    ]);
  });

  it('accepts work that a removed porter recorded offline', async () => {
    const scenario = await createScenario(server);
    await putPorters(scenario, []);

    const shift = await openShift(server, scenario);

    expect((await shift.postPickup('101')).status).toBe(200);
  });

  it('keeps the assignment id of a porter who is added again', async () => {
    const scenario = await createScenario(server);
    const id = await getAssignmentId(server, scenario.porter);

    await putPorters(scenario, []);
    await putPorters(scenario, [scenario.porter]);

    expect(
      (await scenario.porter.client.get('/assignments')).body.items,
    ).toMatchObject([{ id, revokedAt: null }]);
  });

  it('refuses a service whose window has ended', async () => {
    const scenario = await createScenario(server);
    server.clock.setTime('2027-01-09T05:00:00Z');

    expect((await putPorters(scenario, [])).body.code).toBe('service_closed');
  });

  it('refuses a cancelled service', async () => {
    const scenario = await createScenario(server);
    await postCancellation(scenario);

    expect((await putPorters(scenario, [])).body.code).toBe('service_closed');
  });

  it('refuses a user who is not a porter', async () => {
    const scenario = await createScenario(server);

    expect((await putPorters(scenario, [scenario.manager])).body.code).toBe(
      'porter_unavailable',
    );
  });

  it('refuses a deactivated porter', async () => {
    const scenario = await createScenario(server);
    await scenario.admin.client.patch(`/users/${scenario.porter.id}`, {
      active: false,
    });

    expect((await putPorters(scenario, [scenario.porter])).body.code).toBe(
      'porter_unavailable',
    );
  });

  it("answers 404 for another company's porter", async () => {
    const scenario = await createScenario(server);
    const other = await createScenario(server);

    expect((await putPorters(scenario, [other.porter])).status).toBe(404);
  });

  it("answers 404 for another company's service", async () => {
    const { id } = await getService(await createScenario(server));
    const { admin } = await createScenario(server);

    const response = await admin.client.put(
      `/scheduled-services/${id}/porters`,
      { porterIds: [] },
    );

    expect(response.status).toBe(404);
  });
});
