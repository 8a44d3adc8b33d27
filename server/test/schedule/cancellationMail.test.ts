import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { notifyCancellationChange } from '../../src/features/schedule/notificationService.ts';
import { createScenario } from '../support/scenarios.ts';
import { getService } from '../support/schedule.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createRestoreChange() {
  const scenario = await createScenario(server);
  const { id } = await getService(scenario);
  return {
    ...scenario,
    change: { changeId: randomUUID(), serviceIds: [id], cancelReason: null },
  };
}

describe("a manager's email about a cancellation or restore", () => {
  it('is sent once when the notification job runs twice', async () => {
    const { change } = await createRestoreChange();

    await notifyCancellationChange(server, change);
    await notifyCancellationChange(server, change);
    await runQueuedJobs(server);

    expect(server.mailer.sentMails).toHaveLength(1);
  });

  it('is not sent after the manager is unlinked', async () => {
    const { admin, property, change } = await createRestoreChange();
    await notifyCancellationChange(server, change);

    await admin.client.patch(`/properties/${property.id}`, { managerIds: [] });
    await runQueuedJobs(server);

    expect(server.mailer.sentMails).toEqual([]);
  });
});
