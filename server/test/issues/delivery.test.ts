import { runOnce } from 'graphile-worker';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FakeMailer } from '../../dev/fakeMailer.ts';
import { FakePushGateway } from '../../dev/fakePushGateway.ts';
import { propertyManagers } from '../../src/database/schema/properties.ts';
import {
  closeDependencies,
  createDependencies,
} from '../../src/dependencies.ts';
import type { Notification } from '../../src/features/notifications/schemas.ts';
import { createRunnerOptions } from '../../src/jobs/runner.ts';
import {
  createProperty,
  createUser,
  type TestUser,
} from '../support/factories.ts';
import { buildIssue, reportIssue } from '../support/issues.ts';
import {
  confirmPendingPushes,
  enableInboxPushGateway,
} from '../support/notifications.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createScenario } from '../support/scenarios.ts';
import {
  retryFailedJobs,
  runQueuedJobs,
  runScheduler,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function createReportedIssue(
  options?: Parameters<typeof createScenario>[1],
) {
  const scenario = await createScenario(server, options);
  const issueId = await reportIssue(server, scenario);
  const getStatus = async () =>
    (await scenario.admin.client.get(`/issues/${issueId}`)).body.status;
  return { ...scenario, issueId, getStatus };
}

function listIssuePushKinds(user: TestUser): string[] {
  return server.pushGateway
    .listContents(user.id)
    .flatMap(content => ('issueId' in content ? content.kind : []));
}

describe('issue delivery', () => {
  it('pushes a debris issue with two photos to the manager and marks it sent', async () => {
    const scenario = await createScenario(server);
    const { porter, manager, property } = scenario;
    const issueId = await reportIssue(server, scenario, {
      type: 'debris',
      category: 'mattress',
      unitId: property.getUnitId('101'),
      photoKeys: [
        await uploadPhoto(porter.client),
        await uploadPhoto(porter.client),
      ],
    });

    await runQueuedJobs(server);

    expect(server.pushGateway.sentMessages).toMatchObject([
      {
        userId: manager.id,
        title: 'New issue · Alder Creek',
        body: 'Bulk debris · Mattress, Unit 101',
        data: { content: { issueId } },
      },
    ]);
    expect((await manager.client.get(`/issues/${issueId}`)).body.status).toBe(
      'sent',
    );
  });

  it('sends the email while push is down', async () => {
    server.pushGateway.isAvailable = false;
    const { manager, getStatus } = await createReportedIssue();

    await runQueuedJobs(server);

    expect(server.mailer.sentMails).toMatchObject([{ to: manager.email }]);
    expect(await getStatus()).toBe('sent');
  });

  it('sends the push while SMTP is down', async () => {
    server.mailer.isAvailable = false;
    const { manager, getStatus } = await createReportedIssue();

    await runQueuedJobs(server);

    expect(listIssuePushKinds(manager)).toEqual(['issue_reported']);
    expect(await getStatus()).toBe('sent');
  });

  it('retries a failed push without repeating the email', async () => {
    server.pushGateway.isAvailable = false;
    await createReportedIssue();
    await runQueuedJobs(server);

    server.pushGateway.isAvailable = true;
    await retryFailedJobs(server);

    expect(server.pushGateway.sentMessages).toHaveLength(1);
    expect(server.mailer.sentMails).toHaveLength(1);
  });

  async function createUndeliveredIssue() {
    server.pushGateway.isAvailable = false;
    server.mailer.isAvailable = false;
    const reportedIssue = await createReportedIssue();
    await runQueuedJobs(server);
    return reportedIssue;
  }

  it('stays open while both channels are down', async () => {
    const { getStatus } = await createUndeliveredIssue();

    expect(await getStatus()).toBe('open');
  });

  it('is sent on both channels once they are restored', async () => {
    const { getStatus } = await createUndeliveredIssue();

    server.pushGateway.isAvailable = true;
    server.mailer.isAvailable = true;
    await retryFailedJobs(server);

    expect(server.pushGateway.sentMessages).toHaveLength(1);
    expect(server.mailer.sentMails).toHaveLength(1);
    expect(await getStatus()).toBe('sent');
  });

  it('delivers after a restart between the commit and the delivery', async () => {
    await createReportedIssue();
    const restartedServer = {
      ...(await createDependencies(server.config)),
      mailer: new FakeMailer(),
      pushGateway: new FakePushGateway(),
    };
    onTestFinished(() => closeDependencies(restartedServer));

    await runOnce(createRunnerOptions(restartedServer));

    expect(restartedServer.pushGateway.sentMessages).toHaveLength(1);
    expect(restartedServer.mailer.sentMails).toHaveLength(1);
  });

  it('sends one notice for ten identical parallel requests', async () => {
    const scenario = await createScenario(server);
    const body = await buildIssue(server, scenario);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () =>
        scenario.porter.client.post('/issues', body),
      ),
    );
    await runQueuedJobs(server);

    expect(responses.map(response => response.status)).toEqual(
      Array(10).fill(200),
    );
    expect(server.pushGateway.sentMessages).toHaveLength(1);
    expect(server.mailer.sentMails).toHaveLength(1);
  });

  it('sends nothing to a manager of another property', async () => {
    const scenario = await createScenario(server);
    const companyId = scenario.company.id;
    const otherManager = await createUser(server, {
      companyId,
      role: 'manager',
    });
    await createProperty(server, {
      companyId,
      name: 'Harbor Point',
      managerIds: [otherManager.id],
    });

    await reportIssue(server, scenario);
    await runQueuedJobs(server);

    expect(server.pushGateway.sentMessages).toMatchObject([
      { userId: scenario.manager.id },
    ]);
    expect(server.mailer.sentMails).toMatchObject([
      { to: scenario.manager.email },
    ]);
  });

  it('sends nothing to a manager who was unlinked before the delivery', async () => {
    await createReportedIssue();
    await server.database.delete(propertyManagers);

    await runQueuedJobs(server);

    expect(server.pushGateway.sentMessages).toEqual([]);
    expect(server.mailer.sentMails).toEqual([]);
  });

  it('also pushes a hazard to admins', async () => {
    const scenario = await createScenario(server);

    await reportIssue(server, scenario, { type: 'other', category: 'hazard' });
    await runQueuedJobs(server);

    expect(listIssuePushKinds(scenario.admin)).toEqual(['issue_reported']);
  });
});

describe('an issue without a linked manager', () => {
  const options = { property: { managerIds: [] } };

  it('stays open and alerts admins once', async () => {
    const { admin, getStatus } = await createReportedIssue(options);

    server.clock.advanceTime({ minutes: 6 });
    await runScheduler(server);

    expect(await getStatus()).toBe('open');
    expect(listIssuePushKinds(admin)).toEqual(['issue_no_manager']);
  });

  it('is sent once a manager is linked', async () => {
    const { manager, property, getStatus } = await createReportedIssue(options);
    await server.database
      .insert(propertyManagers)
      .values({ propertyId: property.id, userId: manager.id });

    await runScheduler(server);

    expect(await getStatus()).toBe('sent');
  });
});

describe('the delivery check after five minutes', () => {
  /** Reports an issue to a manager who has a registered device, while SMTP is down. */
  async function createPushedIssue() {
    enableInboxPushGateway(server);
    server.mailer.isAvailable = false;
    const reported = await createReportedIssue();
    await reported.manager.client.put('/push/registration');
    await runQueuedJobs(server);
    return reported;
  }

  async function countAlertsAfter(
    admin: TestUser,
    minutes: number,
  ): Promise<number> {
    server.clock.advanceTime({ minutes });
    await runScheduler(server);
    const items: Notification[] = (await admin.client.get('/notifications'))
      .body.items;
    return items.filter(({ content }) => content.kind === 'issue_undelivered')
      .length;
  }

  it('alerts admins once when no email was accepted and no device received the push', async () => {
    const { admin } = await createPushedIssue();

    expect(await countAlertsAfter(admin, 4)).toBe(0);
    expect(await countAlertsAfter(admin, 1)).toBe(1);
    expect(await countAlertsAfter(admin, 1)).toBe(1);
  });

  it('does not alert after a device receipt', async () => {
    const { admin, manager } = await createPushedIssue();

    await confirmPendingPushes(manager.client);

    expect(await countAlertsAfter(admin, 5)).toBe(0);
  });

  it('does not alert after an accepted email', async () => {
    const { admin } = await createPushedIssue();

    server.mailer.isAvailable = true;
    await retryFailedJobs(server);

    expect(await countAlertsAfter(admin, 5)).toBe(0);
  });
});
