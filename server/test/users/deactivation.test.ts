import { isNull } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  assignments,
  defaultPorters,
} from '../../src/database/schema/schedule.ts';
import {
  createAuthorizedClient,
  refreshSession,
  signIn,
} from '../support/accounts.ts';
import { recordEventStream } from '../support/eventStream.ts';
import type { TestUser } from '../support/factories.ts';
import { uploadPhoto } from '../support/photos.ts';
import { getProgress } from '../support/progress.ts';
import {
  buildClockIn,
  createOpenShift,
  createScenario,
} from '../support/scenarios.ts';
import {
  runScheduler,
  SERVICE_DATE,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function setActive(admin: TestUser, user: TestUser, active: boolean) {
  expect(
    await admin.client.patch(`/users/${user.id}`, { active }),
  ).toMatchObject({ status: 200, body: { active } });
}

describe('a deactivated porter', () => {
  it('loses reads at once', async () => {
    const { admin, porter, property } = await createOpenShift(server);

    await setActive(admin, porter, false);

    for (const path of ['/me', '/assignments', `/properties/${property.id}`]) {
      expect(await porter.client.get(path)).toMatchObject({
        status: 403,
        body: { code: 'account_deactivated' },
      });
    }
  });

  it('loses an open event stream', async () => {
    const { admin, porter } = await createScenario(server);
    const stream = await recordEventStream(porter.client);

    await setActive(admin, porter, false);

    await vi.waitUntil(() => stream.isClosed, { timeout: 5_000 });
  });

  it('can refresh and upload earlier work for 72 hours', async () => {
    const scenario = await createOpenShift(server);
    const { admin, porter, shift } = scenario;
    const pickup = await shift.buildPickup('101');
    await setActive(admin, porter, false);
    server.clock.advanceTime({ hours: 71, minutes: 59 });

    const { accessToken } = (await refreshSession(server, porter.refreshToken))
      .body;
    const client = createAuthorizedClient(server, accessToken);
    await client.post('/pickups', {
      ...pickup,
      photoKey: await uploadPhoto(client),
    });

    expect((await getProgress(scenario)).collectedCount).toBe(1);
  });

  it('can upload a clock-in that was still queued', async () => {
    const scenario = await createScenario(server);
    const clockIn = await buildClockIn(server, scenario);

    await setActive(scenario.admin, scenario.porter, false);

    expect((await scenario.porter.client.post('/shifts', clockIn)).status).toBe(
      200,
    );
  });

  it('cannot upload work captured after the deactivation', async () => {
    const { admin, porter, shift } = await createOpenShift(server);
    await setActive(admin, porter, false);

    server.clock.advanceTime({ minutes: 1 });

    expect((await shift.postPickup('101')).body.code).toBe(
      'account_deactivated',
    );
  });

  it('loses the session after 72 hours', async () => {
    const { admin, porter } = await createScenario(server);
    await setActive(admin, porter, false);

    server.clock.advanceTime({ hours: 72 });

    expect((await refreshSession(server, porter.refreshToken)).status).toBe(
      401,
    );
  });

  it('keeps the first deactivation time when the request is repeated', async () => {
    const { admin, porter } = await createScenario(server);
    await setActive(admin, porter, false);
    server.clock.advanceTime({ hours: 1 });

    await setActive(admin, porter, false);

    expect(
      (await admin.client.get(`/users/${porter.id}`)).body.deactivatedAt,
    ).toBe(START_TIME);
  });

  it('changes no past total', async () => {
    const scenario = await createOpenShift(server);
    await scenario.shift.postPickup('101');
    await scenario.shift.postPickup('102', { status: 'no_bin' });
    await scenario.shift.clockOut();
    server.clock.advanceTime({ days: 1 });
    const expectedProgress = await getProgress(scenario);

    await setActive(scenario.admin, scenario.porter, false);
    await runScheduler(server);

    expect(expectedProgress.completionPct).toBe(50);
    expect(await getProgress(scenario)).toEqual(expectedProgress);
  });

  it("leaves tonight's service unassigned on the dashboard", async () => {
    const { admin, porter } = await createScenario(server);

    await setActive(admin, porter, false);

    expect((await admin.client.get('/dashboard')).body.items).toMatchObject([
      { status: 'unassigned' },
    ]);
  });

  it('keeps past assignments and loses current and future ones', async () => {
    const { admin, porter } = await createScenario(server);
    server.clock.advanceTime({ days: 1 });

    await setActive(admin, porter, false);

    expect(
      await server.database
        .select()
        .from(assignments)
        .where(isNull(assignments.revokedAt)),
    ).toMatchObject([{ serviceDate: SERVICE_DATE }]);
    expect(await server.database.$count(defaultPorters)).toBe(0);
  });
});

it('ends the session of a deactivated manager at once', async () => {
  const { admin, manager } = await createScenario(server);

  await setActive(admin, manager, false);

  expect((await refreshSession(server, manager.refreshToken)).status).toBe(401);
});

describe('reactivation', () => {
  it("restores a manager's password and properties", async () => {
    const { admin, manager, property } = await createScenario(server);
    await setActive(admin, manager, false);

    await setActive(admin, manager, true);

    const { accessToken } = (await signIn(server.client, manager.email)).body;
    expect(
      (
        await createAuthorizedClient(server, accessToken).get(
          `/properties/${property.id}`,
        )
      ).status,
    ).toBe(200);
  });

  it('does not restore a session that had ended', async () => {
    const { admin, porter } = await createScenario(server);
    await setActive(admin, porter, false);
    server.clock.advanceTime({ days: 4 });

    await setActive(admin, porter, true);

    expect((await refreshSession(server, porter.refreshToken)).status).toBe(
      401,
    );
  });
});
