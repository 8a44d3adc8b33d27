import { and, eq, isNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import type { TestProperty, TestUser } from '../support/factories.ts';
import { getProgress } from '../support/progress.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import {
  runScheduler,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

const LATER_WINDOW = { route: { windowStart: '22:00' } };
const MONDAY_ROUTE = { route: { serviceDays: [1] } };
const NEXT_MORNING = '2027-01-09T16:00:00Z';

function postAction(
  { admin, property }: { admin: TestUser; property: TestProperty },
  action: 'archive' | 'restore',
) {
  return admin.client.post(`/properties/${property.id}/${action}`);
}

function listActiveServices(property: TestProperty) {
  return server.database
    .select()
    .from(scheduledServices)
    .where(
      and(
        eq(scheduledServices.propertyId, property.id),
        isNull(scheduledServices.cancelledAt),
      ),
    )
    .orderBy(scheduledServices.serviceDate);
}

describe('archiving a property', () => {
  it('leaves no service and no assignment', async () => {
    const scenario = await createScenario(server);

    await postAction(scenario, 'archive');
    await runScheduler(server);

    expect(await listActiveServices(scenario.property)).toEqual([]);
    expect(
      (await scenario.porter.client.get('/assignments')).body.items,
    ).toEqual([]);
  });

  it('causes no alert or report afterwards', async () => {
    const scenario = await createScenario(server);

    await postAction(scenario, 'archive');
    server.clock.setTime(NEXT_MORNING);
    await runScheduler(server);

    expect(server.pushGateway.listContents(scenario.admin.id)).toEqual([]);
    expect(server.mailer.sentMails).toEqual([]);
  });

  it('accepts work that a porter recorded offline', async () => {
    const scenario = await createScenario(server, LATER_WINDOW);

    await postAction(scenario, 'archive');
    const shift = await openShift(server, scenario);

    expect((await shift.postPickup('101')).status).toBe(200);
  });

  it('lets a night with a shift continue', async () => {
    const scenario = await createOpenShift(server);

    await postAction(scenario, 'archive');
    await scenario.shift.postPickup('101');

    expect(await getProgress(scenario)).toMatchObject({
      unitCount: 3,
      collectedCount: 1,
    });
  });

  it('keeps a missed night at 0%', async () => {
    const scenario = await createScenario(server);
    server.clock.setTime(NEXT_MORNING);

    await postAction(scenario, 'archive');

    expect(await getProgress(scenario)).toMatchObject({
      unitCount: 3,
      completionPct: 0,
    });
  });
});

describe('restoring a property', () => {
  it("returns the current night's assignment and units", async () => {
    const scenario = await createScenario(server);
    await postAction(scenario, 'archive');

    await postAction(scenario, 'restore');

    expect(
      (await scenario.porter.client.get('/assignments')).body.items,
    ).toMatchObject([{ serviceDate: SERVICE_DATE }]);
    expect(await getProgress(scenario)).toMatchObject({ unitCount: 3 });
  });

  it('schedules none of the nights on which it was archived', async () => {
    const scenario = await createScenario(server);
    await postAction(scenario, 'archive');
    server.clock.setTime('2027-03-01T16:00:00Z');

    await postAction(scenario, 'restore');

    const [firstService] = await listActiveServices(scenario.property);
    expect(firstService?.serviceDate).toBe('2027-03-01');
  });
});

describe('changing the time zone', () => {
  it('moves only the windows that have not started', async () => {
    const { admin, property } = await createScenario(server);

    await admin.client.patch(`/properties/${property.id}`, {
      timezone: 'America/Denver',
    });

    expect((await listActiveServices(property)).slice(0, 2)).toMatchObject([
      { windowStartAt: new Date('2027-01-08T20:00-06:00') },
      { windowStartAt: new Date('2027-01-09T20:00-07:00') },
    ]);
  });
});

describe('deleting a property', () => {
  it('succeeds while its assignments are all in the future', async () => {
    const { admin, property } = await createScenario(server, MONDAY_ROUTE);
    const path = `/properties/${property.id}`;

    expect((await admin.client.delete(path)).status).toBe(204);
    expect((await admin.client.get(path)).status).toBe(404);
  });

  it('is refused once a porter could have seen an assignment', async () => {
    const { admin, property } = await createScenario(server, LATER_WINDOW);

    const response = await admin.client.delete(`/properties/${property.id}`);

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'property_has_history' },
    });
  });

  it('is still refused after archiving revoked that assignment', async () => {
    const scenario = await createScenario(server, LATER_WINDOW);
    await postAction(scenario, 'archive');

    const response = await scenario.admin.client.delete(
      `/properties/${scenario.property.id}`,
    );

    expect(response.status).toBe(409);
  });
});
