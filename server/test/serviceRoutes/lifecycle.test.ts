import { describe, expect, it } from 'vitest';
import { getProgress } from '../support/progress.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import {
  collectPushes,
  createSecondPorter,
  listServices,
} from '../support/schedule.ts';
import {
  runScheduler,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';
import {
  buildRouteInput,
  postRoute,
  putRoute,
  type RouteOverrides,
} from './support.ts';

const server = await startTestServer();

describe('creating a route', () => {
  it('returns the route with its next service', async () => {
    const scenario = await createScenario(server);
    const overrides = { serviceDays: [1, 3] };

    const { body } = await postRoute(scenario, overrides);

    expect(body).toMatchObject({
      ...buildRouteInput(scenario, overrides),
      nextService: { serviceDate: '2027-01-11', status: 'scheduled' },
    });
  });

  it("gives the default porter the current service, in the route's building order", async () => {
    const scenario = await createScenario(server);
    const porter = await createSecondPorter(server, scenario);

    await postRoute(scenario, {
      porterIds: [porter.id],
      buildingOrder: scenario.route.buildingOrder.toReversed(),
    });

    expect((await porter.client.get('/assignments')).body.items).toMatchObject([
      { buildings: [{ label: '2' }, { label: '1' }] },
    ]);
  });

  it.each<RouteOverrides>([
    { name: ' ' },
    { buildingOrder: [] },
    { serviceDays: [] },
    { serviceDays: [7] },
    { serviceDays: [1, 1] },
    { windowStart: '24:00' },
    { serviceDays: [1], defaultPorters: [{ weekday: 2, porterIds: [] }] },
  ])('refuses %j', async overrides => {
    const scenario = await createScenario(server);

    expect((await postRoute(scenario, overrides)).status).toBe(400);
  });

  it("answers 404 for another company's building", async () => {
    const scenario = await createScenario(server);
    const { buildingOrder } = (await createScenario(server)).route;

    expect((await postRoute(scenario, { buildingOrder })).status).toBe(404);
  });

  it("answers 404 for another company's porter", async () => {
    const scenario = await createScenario(server);
    const { porter } = await createScenario(server);

    expect((await postRoute(scenario, { porterIds: [porter.id] })).status).toBe(
      404,
    );
  });

  it('refuses an archived property', async () => {
    const scenario = await createScenario(server);
    await scenario.admin.client.post(
      `/properties/${scenario.property.id}/archive`,
    );

    expect((await postRoute(scenario)).body.code).toBe('property_archived');
  });
});

describe('removing a route', () => {
  it('ends its schedule', async () => {
    const scenario = await createScenario(server);

    await scenario.admin.client.delete(`/routes/${scenario.route.id}`);
    await runScheduler(server);

    expect(await listServices(scenario, SERVICE_DATE, '2027-03-01')).toEqual(
      [],
    );
  });

  it('notifies its porter once', async () => {
    const { admin, porter, route } = await createScenario(server);

    await admin.client.delete(`/routes/${route.id}`);

    expect(await collectPushes(server, porter)).toMatchObject([
      { kind: 'route_changed', weekdays: [] },
    ]);
  });

  it('keeps a service that has a shift', async () => {
    const scenario = await createOpenShift(server);

    await scenario.admin.client.delete(`/routes/${scenario.route.id}`);
    await scenario.shift.postPickup('101');

    expect(await getProgress(scenario)).toMatchObject({
      unitCount: 3,
      collectedCount: 1,
    });
  });

  it('accepts work that was recorded offline', async () => {
    const scenario = await createScenario(server, {
      route: { windowStart: '22:00' },
    });

    await scenario.admin.client.delete(`/routes/${scenario.route.id}`);
    const shift = await openShift(server, scenario);

    expect((await shift.postPickup('101')).status).toBe(200);
  });

  it('refuses a later edit', async () => {
    const scenario = await createScenario(server);

    await scenario.admin.client.delete(`/routes/${scenario.route.id}`);

    expect((await putRoute(scenario)).status).toBe(404);
  });

  it("answers 404 for another company's route", async () => {
    const { admin } = await createScenario(server);
    const { route } = await createScenario(server);

    expect((await admin.client.delete(`/routes/${route.id}`)).status).toBe(404);
  });
});
