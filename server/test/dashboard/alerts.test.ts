import { describe, expect, it } from 'vitest';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import type { TestUser } from '../support/factories.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import {
  runScheduler,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();
const WINDOW_END = '2027-01-09T05:00:00Z';

async function runSchedulerAt(time: string): Promise<void> {
  server.clock.setTime(time);
  await runScheduler(server);
}

function listAlerts(user: TestUser) {
  return server.pushGateway
    .listContents(user.id)
    .filter(({ kind }) => kind === 'late_start' || kind === 'service_missed');
}

describe('service alerts', () => {
  it('sends nothing 14 minutes into the window', async () => {
    const { admin } = await createScenario(server);

    await runSchedulerAt('2027-01-09T02:14:00Z');

    expect(listAlerts(admin)).toEqual([]);
  });

  it.each([
    ['an assigned', {}],
    ['an unassigned', { porterIds: [] }],
  ])(
    'notifies admins once when %s service is 15 minutes late',
    async (_description, route) => {
      const { admin, property } = await createScenario(server, { route });

      await runSchedulerAt('2027-01-09T02:15:00Z');
      await runSchedulerAt('2027-01-09T02:16:00Z');

      expect(listAlerts(admin)).toMatchObject([
        {
          kind: 'late_start',
          propertyId: property.id,
          serviceDate: SERVICE_DATE,
        },
      ]);
    },
  );

  it('notifies admins once when the window ends without a shift', async () => {
    const { admin } = await createScenario(server);

    await runSchedulerAt(WINDOW_END);
    await runSchedulerAt('2027-01-09T05:01:00Z');

    expect(listAlerts(admin)).toMatchObject([{ kind: 'service_missed' }]);
  });

  it("notifies neither managers nor another company's admins", async () => {
    const { manager } = await createScenario(server);
    const { admin: otherAdmin } = await createOpenShift(server);

    await runSchedulerAt(WINDOW_END);

    expect([...listAlerts(manager), ...listAlerts(otherAdmin)]).toEqual([]);
  });

  it('sends nothing for a cancelled service', async () => {
    const { admin } = await createScenario(server);
    await server.database
      .update(scheduledServices)
      .set({ cancelledAt: server.clock.now() });

    await runSchedulerAt(WINDOW_END);

    expect(listAlerts(admin)).toEqual([]);
  });

  it('reports only the last three of ten missed services', async () => {
    const { admin } = await createScenario(server);

    await runSchedulerAt('2027-01-18T12:00:00Z');

    expect(listAlerts(admin)).toHaveLength(3);
  });
});
