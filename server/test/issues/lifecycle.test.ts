import { describe, expect, it } from 'vitest';
import { recordEventStream } from '../support/eventStream.ts';
import { createUser } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { enableInboxPushGateway } from '../support/notifications.ts';
import { createScenario } from '../support/scenarios.ts';
import {
  runQueuedJobs,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function createIssue() {
  const scenario = await createScenario(server);
  const issueId = await reportIssue(server, scenario);
  const path = `/issues/${issueId}`;
  const getIssue = async () => (await scenario.admin.client.get(path)).body;
  return { ...scenario, issueId, path, getIssue };
}

describe('the issue lifecycle', () => {
  it('records who changed the status and when', async () => {
    const { manager, admin, path } = await createIssue();
    await runQueuedJobs(server);
    server.clock.setTime('2027-01-09T15:00:00Z');
    await manager.client.post(`${path}/acknowledge`);

    const response = await admin.client.post(`${path}/resolve`, {
      note: 'Cleaned up.',
    });

    expect(response.body).toMatchObject({
      status: 'resolved',
      timeline: [
        { kind: 'reported', userName: 'Luis Ortega', occurredAt: START_TIME },
        { kind: 'sent', userName: 'Morgan Lee' },
        {
          kind: 'acknowledged',
          userName: 'Morgan Lee',
          occurredAt: '2027-01-09T15:00:00.000Z',
        },
        { kind: 'resolved', userName: 'Alex Rivera', note: 'Cleaned up.' },
      ],
    });
  });

  it('stays acknowledged when the delivery completes later', async () => {
    const { manager, path, getIssue } = await createIssue();
    await manager.client.post(`${path}/acknowledge`);

    await runQueuedJobs(server);

    expect((await getIssue()).status).toBe('acknowledged');
  });

  it('stays resolved when a manager acknowledges later', async () => {
    const { manager, admin, path } = await createIssue();
    await admin.client.post(`${path}/resolve`, {});

    expect((await manager.client.post(`${path}/acknowledge`)).body.status).toBe(
      'resolved',
    );
  });

  it("announces a change on the reporter's event stream", async () => {
    const { manager, porter, path } = await createIssue();
    const stream = await recordEventStream(porter.client);

    await manager.client.post(`${path}/acknowledge`);

    await expect
      .poll(() => stream.changes)
      .toContainEqual({
        topic: 'issues',
        propertyId: null,
      });
  });

  it("marks the manager's notification as read on acknowledgement", async () => {
    enableInboxPushGateway(server);
    const scenario = await createIssue();
    await reportIssue(server, scenario);
    await runQueuedJobs(server);
    const { client } = scenario.manager;

    await client.post(`${scenario.path}/acknowledge`);

    expect((await client.get('/notifications/unread-count')).body).toEqual({
      unreadCount: 1,
    });
  });

  it.each([
    ['admin', 'acknowledge'],
    ['porter', 'acknowledge'],
    ['manager', 'resolve'],
    ['porter', 'resolve'],
  ] as const)('refuses role %s to %s', async (role, action) => {
    const scenario = await createIssue();

    expect(
      await scenario[role].client.post(`${scenario.path}/${action}`, {}),
    ).toMatchObject({ status: 403 });
  });

  it('refuses a manager who is not linked to the property', async () => {
    const { company, path } = await createIssue();
    const { client } = await createUser(server, {
      companyId: company.id,
      role: 'manager',
    });

    expect(await client.post(`${path}/acknowledge`)).toMatchObject({
      status: 403,
    });
  });
});

describe('bulk changes', () => {
  it('counts only the issues that it acknowledged', async () => {
    const scenario = await createIssue();
    const issueIds = [scenario.issueId, await reportIssue(server, scenario)];
    await scenario.manager.client.post(`${scenario.path}/acknowledge`);

    const response = await scenario.manager.client.post('/issues/acknowledge', {
      issueIds,
    });

    expect(response.body).toEqual({ changedCount: 1 });
  });

  it("changes nothing when one id is another company's", async () => {
    const { admin, issueId, getIssue } = await createIssue();
    const issueIds = [issueId, (await createIssue()).issueId];

    const response = await admin.client.post('/issues/resolve', { issueIds });

    expect(response.status).toBe(404);
    expect((await getIssue()).status).toBe('open');
  });
});

describe('PUT /issues/:id/outcome', () => {
  const fine = { outcome: 'fined', note: '$25 on the ledger.' };

  it('records the outcome and acknowledges the issue', async () => {
    const { manager, path } = await createIssue();

    expect(
      (await manager.client.put(`${path}/outcome`, fine)).body,
    ).toMatchObject({
      status: 'acknowledged',
      outcome: 'fined',
      outcomeNote: fine.note,
    });
  });

  it('adds one timeline event for each distinct outcome', async () => {
    const { manager, path, getIssue } = await createIssue();

    for (const input of [fine, fine, { outcome: 'dismissed' }]) {
      await manager.client.put(`${path}/outcome`, input);
    }

    expect((await getIssue()).timeline.slice(2)).toMatchObject([
      fine,
      { outcome: 'dismissed' },
    ]);
  });

  it('hides the outcome and its note from the porter', async () => {
    const { manager, porter, path } = await createIssue();
    await manager.client.put(`${path}/outcome`, fine);

    expect((await porter.client.get(path)).body).toMatchObject({
      outcome: null,
      outcomeNote: '',
      timeline: [{ kind: 'reported' }, { kind: 'acknowledged' }],
    });
  });
});
