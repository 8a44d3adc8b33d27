import { describe, expect, it } from 'vitest';
import { serviceSummaries } from '../../src/database/schema/serviceSummaries.ts';
import { createProperty, createServiceRoute } from '../support/factories.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import {
  collectPushes,
  getService,
  listServices,
  postCancellation,
} from '../support/schedule.ts';
import {
  runQueuedJobs,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';
import { eq } from 'drizzle-orm';

const server = await startTestServer();

type Scenario = Awaited<ReturnType<typeof createScenario>>;

const WINDOW_END = '2027-01-09T05:00:00Z';

/** Creates "Alder Creek" in North and "Birch Park" in South, with one porter. */
async function createTwoRegions(): Promise<Scenario> {
  const scenario = await createScenario(server, {
    property: { region: 'North' },
  });
  const property = await createProperty(server, {
    companyId: scenario.company.id,
    name: 'Birch Park',
    region: 'South',
  });
  await createServiceRoute(server, property, {
    porterIds: [scenario.porter.id],
  });
  return scenario;
}

async function listStatuses(scenario: Scenario): Promise<string[]> {
  return (await listServices(scenario)).map(service => service.status);
}

function postRestore({ admin }: Scenario) {
  return admin.client.post('/schedule/restore', { serviceDate: SERVICE_DATE });
}

function selectSummaries({ property }: Scenario) {
  return server.database
    .select()
    .from(serviceSummaries)
    .where(eq(serviceSummaries.propertyId, property.id));
}

describe('POST /schedule/cancel', () => {
  it('cancels one property', async () => {
    const scenario = await createTwoRegions();

    await postCancellation(scenario, { propertyId: scenario.property.id });

    expect(await listStatuses(scenario)).toEqual(['cancelled', 'scheduled']);
  });

  it('cancels one region', async () => {
    const scenario = await createTwoRegions();

    await postCancellation(scenario, { region: 'South' });

    expect(await listStatuses(scenario)).toEqual(['scheduled', 'cancelled']);
  });

  it("cancels all of the company's properties and no others", async () => {
    const scenario = await createTwoRegions();
    const other = await createScenario(server);

    await postCancellation(scenario);

    expect(await listStatuses(scenario)).toEqual(['cancelled', 'cancelled']);
    expect(await listStatuses(other)).toEqual(['scheduled']);
  });

  it.each(['porter', 'manager'] as const)(
    'notifies the %s once for a property with two routes',
    async role => {
      const scenario = await createScenario(server);
      await createServiceRoute(server, scenario.property, {
        porterIds: [scenario.porter.id],
      });

      await postCancellation(scenario);

      expect(await collectPushes(server, scenario[role])).toMatchObject([
        {
          kind: 'service_cancelled',
          propertyName: 'Alder Creek',
          reason: 'Ice storm',
        },
      ]);
    },
  );

  it('emails the manager once for a property with two routes', async () => {
    const scenario = await createScenario(server);
    await createServiceRoute(server, scenario.property);

    await postCancellation(scenario);
    await runQueuedJobs(server);

    expect(
      server.mailer.sentMails.filter(
        mail => mail.to === scenario.manager.email,
      ),
    ).toMatchObject([
      {
        subject: 'Service cancelled · Alder Creek',
        text: expect.stringContaining('No service on Fri, Jan 8: Ice storm'),
      },
    ]);
  });

  it("names the route when the property's other route still runs", async () => {
    const scenario = await createScenario(server);
    const { id } = await getService(scenario);
    await createServiceRoute(server, scenario.property, { name: 'Townhomes' });

    await postCancellation(scenario, { scheduledServiceId: id });

    expect(await collectPushes(server, scenario.manager)).toMatchObject([
      { propertyName: 'Alder Creek (Evening route)' },
    ]);
  });

  it('removes a started service from the figures', async () => {
    const scenario = await createOpenShift(server);

    await postCancellation(scenario);

    expect(await selectSummaries(scenario)).toEqual([]);
  });

  it('accepts work that was recorded offline', async () => {
    const scenario = await createScenario(server);
    await postCancellation(scenario);

    const shift = await openShift(server, scenario);

    expect((await shift.postPickup('101')).status).toBe(200);
  });

  it('leaves a service whose window has ended', async () => {
    const scenario = await createScenario(server);
    server.clock.setTime(WINDOW_END);

    await postCancellation(scenario);

    expect(await listStatuses(scenario)).toEqual(['ended']);
  });

  it.each([{ reason: ' ' }, { region: '' }, { regionName: 'North' }])(
    'refuses %o',
    async overrides => {
      const scenario = await createScenario(server);

      expect((await postCancellation(scenario, overrides)).status).toBe(400);
    },
  );

  it("answers 404 for another company's property", async () => {
    const scenario = await createScenario(server);
    const { property } = await createScenario(server);

    expect(
      (await postCancellation(scenario, { propertyId: property.id })).status,
    ).toBe(404);
  });

  it('refuses a manager', async () => {
    const { manager } = await createScenario(server);

    expect((await postCancellation({ admin: manager })).status).toBe(403);
  });
});

describe('GET /schedule/cancellation-preview', () => {
  it('counts a porter of two properties once', async () => {
    const scenario = await createTwoRegions();

    const { body } = await scenario.admin.client.get(
      `/schedule/cancellation-preview?serviceDate=${SERVICE_DATE}`,
    );

    expect(body).toEqual({
      serviceCount: 2,
      propertyCount: 2,
      porterCount: 1,
      openShiftCount: 0,
      restorableCount: 0,
    });
  });
});

describe('POST /schedule/restore', () => {
  it('counts the work that was done while the service was cancelled', async () => {
    const scenario = await createOpenShift(server);
    await postCancellation(scenario);
    await scenario.shift.postPickup('101');

    await postRestore(scenario);

    expect(await selectSummaries(scenario)).toMatchObject([
      { unitCount: 3, collectedCount: 1 },
    ]);
  });

  it('notifies the porter', async () => {
    const scenario = await createScenario(server);
    await postCancellation(scenario);
    await runQueuedJobs(server);

    await postRestore(scenario);

    expect(await collectPushes(server, scenario.porter)).toMatchObject([
      { kind: 'service_cancelled' },
      { kind: 'service_restored' },
    ]);
  });

  it('leaves a service whose window has ended', async () => {
    const scenario = await createScenario(server);
    await postCancellation(scenario);
    server.clock.setTime(WINDOW_END);

    expect((await postRestore(scenario)).body.serviceCount).toBe(0);
  });

  it('leaves the service of a removed route', async () => {
    const scenario = await createScenario(server);
    await postCancellation(scenario);
    await scenario.admin.client.delete(`/routes/${scenario.route.id}`);

    expect((await postRestore(scenario)).body.serviceCount).toBe(0);
  });
});
