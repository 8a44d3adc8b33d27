import { describe, expect, it } from 'vitest';
import { getProgress } from '../support/progress.ts';
import { createScenario, openShift } from '../support/scenarios.ts';
import {
  collectPushes,
  createSecondPorter,
  getService,
  listServices,
  NEXT_DATE,
  postCancellation,
  putPorters,
} from '../support/schedule.ts';
import { SERVICE_DATE, startTestServer } from '../support/testServer.ts';
import { putRoute } from './support.ts';

const server = await startTestServer();

const LATER_WINDOW = { route: { windowStart: '22:00' } };

describe('editing a route', () => {
  it('moves only the windows that have not started', async () => {
    const scenario = await createScenario(server);

    await putRoute(scenario, { windowStart: '19:00' });

    expect(await listServices(scenario, SERVICE_DATE, NEXT_DATE)).toMatchObject(
      [
        { windowStartAt: '2027-01-09T02:00:00.000Z' },
        { windowStartAt: '2027-01-10T01:00:00.000Z' },
      ],
    );
  });

  it('assigns a new default porter only to services that have not started', async () => {
    const scenario = await createScenario(server);
    const { id } = await createSecondPorter(server, scenario);

    await putRoute(scenario, { porterIds: [id] });

    expect(await listServices(scenario, SERVICE_DATE, NEXT_DATE)).toMatchObject(
      [{ porters: [{ id: scenario.porter.id }] }, { porters: [{ id }] }],
    );
  });

  it('replaces the services of a removed weekday with those of an added one', async () => {
    const scenario = await createScenario(server, {
      route: { serviceDays: [1] },
    });

    await putRoute(scenario, { serviceDays: [2] });

    expect(
      await listServices(scenario, '2027-01-01', '2027-01-19'),
    ).toMatchObject([
      { serviceDate: '2027-01-12' },
      { serviceDate: '2027-01-19' },
    ]);
  });

  it('keeps the porters of a reassigned service', async () => {
    const scenario = await createScenario(server);
    const substitute = await createSecondPorter(server, scenario);
    await putPorters(scenario, [substitute], NEXT_DATE);

    await putRoute(scenario, { windowStart: '19:00' });

    expect((await getService(scenario, NEXT_DATE)).porters).toMatchObject([
      { id: substitute.id },
    ]);
  });

  it('keeps a cancellation when its weekday is removed and added again', async () => {
    const scenario = await createScenario(server);
    await postCancellation(scenario, { serviceDate: NEXT_DATE });

    await putRoute(scenario, { serviceDays: [1] });
    await putRoute(scenario);

    expect((await getService(scenario, NEXT_DATE)).cancelReason).toBe(
      'Ice storm',
    );
  });

  it("accepts offline work after the current date's weekday is removed", async () => {
    const scenario = await createScenario(server, LATER_WINDOW);

    await putRoute(scenario, { serviceDays: [1] });
    const shift = await openShift(server, scenario);

    expect((await shift.postPickup('101')).status).toBe(200);
  });

  it("reinstates the current date's service when its weekday is added again", async () => {
    const scenario = await createScenario(server, LATER_WINDOW);

    await putRoute(scenario, { serviceDays: [1] });
    await putRoute(scenario);

    expect(await getService(scenario)).toMatchObject({
      status: 'scheduled',
      porters: [{ id: scenario.porter.id }],
    });
  });

  it('keeps the figures of a past service', async () => {
    const scenario = await createScenario(server);
    server.clock.setTime('2027-01-09T16:00:00Z');

    await putRoute(scenario, {
      serviceDays: [1],
      buildingOrder: scenario.route.buildingOrder.slice(1),
    });

    expect(await getProgress(scenario)).toMatchObject({
      unitCount: 3,
      completionPct: 0,
    });
  });

  it('sends an affected porter one notification', async () => {
    const scenario = await createScenario(server);

    await putRoute(scenario, { serviceDays: [1, 3], windowStart: '19:00' });

    expect(await collectPushes(server, scenario.porter)).toMatchObject([
      {
        kind: 'route_changed',
        serviceDate: NEXT_DATE,
        weekdays: [1, 3],
        windowStart: '19:00',
      },
    ]);
  });

  it('sends no notification when only the name changes', async () => {
    const scenario = await createScenario(server);

    await putRoute(scenario, { name: 'North loop' });

    expect(await collectPushes(server, scenario.porter)).toEqual([]);
  });
});
