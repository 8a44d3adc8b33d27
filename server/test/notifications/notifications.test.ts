import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { pendingPushes } from '../../src/database/schema/notifications.ts';
import type { NotificationContent } from '../../src/features/notifications/contentSchemas.ts';
import type { Recipients } from '../../src/features/notifications/queries.ts';
import {
  notifyUsers,
  sendPush,
} from '../../src/features/notifications/service.ts';
import { recordEventStream } from '../support/eventStream.ts';
import {
  createCompany,
  createUser,
  PASSWORD,
  type TestUser,
} from '../support/factories.ts';
import {
  confirmPendingPushes,
  enableInboxPushGateway,
  listPendingPushes,
} from '../support/notifications.ts';
import { createScenario } from '../support/scenarios.ts';
import {
  retryFailedJobs,
  runQueuedJobs,
  runScheduler,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

const content: NotificationContent = {
  kind: 'report_failed',
  propertyId: randomUUID(),
  propertyName: 'Alder Creek',
  serviceDate: '2027-01-07',
};

async function sendNotification(
  recipients: Recipients,
  idempotencyKey: string = randomUUID(),
) {
  await notifyUsers(server.database, { recipients, idempotencyKey, content });
  await runQueuedJobs(server);
}

async function signInAgain({ email }: TestUser) {
  const { body } = await server.client.post('/auth/login', {
    email,
    password: PASSWORD,
  });
  return server.client.withHeaders({
    Authorization: `Bearer ${body.accessToken}`,
  });
}

describe('notifyUsers', () => {
  it("notifies only the company's active admins", async () => {
    const { company, admin } = await createScenario(server);
    await createScenario(server);
    await createUser(server, {
      companyId: company.id,
      role: 'admin',
      deactivatedAt: server.clock.now(),
    });

    await sendNotification({ adminsOfCompanyId: company.id });

    expect(server.pushGateway.sentMessages).toMatchObject([
      {
        userId: admin.id,
        title: 'Report not sent · Alder Creek',
        data: { content },
      },
    ]);
  });

  it('notifies a user once for each idempotencyKey', async () => {
    const { property, manager } = await createScenario(server);

    await sendNotification({ managersOfPropertyId: property.id }, 'key');
    await sendNotification({ managersOfPropertyId: property.id }, 'key');

    expect(server.pushGateway.listContents(manager.id)).toEqual([content]);
  });

  it('retries after the gateway was down', async () => {
    const { admin } = await createScenario(server);
    server.pushGateway.isAvailable = false;
    await sendNotification({ userIds: [admin.id] });

    server.pushGateway.isAvailable = true;
    await retryFailedJobs(server);

    expect(server.pushGateway.listContents(admin.id)).toEqual([content]);
  });
});

describe('the inbox', () => {
  beforeEach(() => enableInboxPushGateway(server));

  async function createInbox() {
    const { manager, admin } = await createScenario(server);
    await sendNotification({ userIds: [manager.id] });
    server.clock.advanceTime({ minutes: 1 });
    await sendNotification({ userIds: [manager.id] });
    const { client } = manager;
    const firstPage = (await client.get('/notifications?limit=1')).body;
    const getUnreadCount = async () =>
      (await client.get('/notifications/unread-count')).body.unreadCount;
    return { admin, client, firstPage, getUnreadCount };
  }

  it('pages from the newest notification to the oldest', async () => {
    const { client, firstPage } = await createInbox();

    const secondPage = (
      await client.get(`/notifications?cursor=${firstPage.nextCursor}`)
    ).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { createdAt: '2027-01-09T02:31:00.000Z', content },
      { createdAt: '2027-01-09T02:30:00.000Z', content },
    ]);
  });

  it('marks one notification as read', async () => {
    const { client, firstPage, getUnreadCount } = await createInbox();

    await client.post(`/notifications/${firstPage.items[0].id}/read`);

    expect(await getUnreadCount()).toBe(1);
  });

  it('marks all notifications as read', async () => {
    const { client, getUnreadCount } = await createInbox();

    await client.post('/notifications/read');

    expect(await getUnreadCount()).toBe(0);
  });

  it('is private to its user', async () => {
    const { admin, firstPage, getUnreadCount } = await createInbox();

    await admin.client.post(`/notifications/${firstPage.items[0].id}/read`);

    expect((await admin.client.get('/notifications')).body.items).toEqual([]);
    expect(await getUnreadCount()).toBe(2);
  });

  it('deletes notifications after 90 days', async () => {
    const company = await createCompany(server);
    const manager = await createUser(server, {
      companyId: company.id,
      role: 'manager',
    });
    await sendNotification({ userIds: [manager.id] });

    server.clock.advanceTime({ days: 91 });
    await runScheduler(server);

    expect((await manager.client.get('/notifications')).body.items).toEqual([]);
  });
});

describe('push to devices', () => {
  beforeEach(() => enableInboxPushGateway(server));

  async function createRegisteredUser(): Promise<TestUser> {
    const { manager } = await createScenario(server);
    await manager.client.put('/push/registration');
    return manager;
  }

  it('announces a notification on the event stream', async () => {
    const user = await createRegisteredUser();
    const stream = await recordEventStream(user.client);

    await sendNotification({ userIds: [user.id] });

    await expect
      .poll(() => stream.changes)
      .toContainEqual({
        topic: 'notifications',
        propertyId: null,
      });
  });

  it('keeps a push pending on each device until that device confirms it', async () => {
    const user = await createRegisteredUser();
    const secondClient = await signInAgain(user);
    await secondClient.put('/push/registration');
    await sendNotification({ userIds: [user.id] });

    await confirmPendingPushes(user.client);

    expect(await listPendingPushes(user.client)).toEqual([]);
    expect(await listPendingPushes(secondClient)).toMatchObject([{ content }]);
  });

  it('does not push a repeated notification id again', async () => {
    const user = await createRegisteredUser();
    const notification = { id: randomUUID(), userId: user.id, content };
    await sendPush(server, notification);
    await confirmPendingPushes(user.client);

    await sendPush(server, notification);

    expect(await listPendingPushes(user.client)).toEqual([]);
  });

  it('does not push a notification that was read elsewhere', async () => {
    const user = await createRegisteredUser();
    await sendNotification({ userIds: [user.id] });

    await (await signInAgain(user)).post('/notifications/read');

    expect(await listPendingPushes(user.client)).toEqual([]);
  });

  it('pushes nothing to a device after sign-out', async () => {
    const { id, refreshToken } = await createRegisteredUser();
    await server.client.post('/auth/logout', { refreshToken });

    await sendNotification({ userIds: [id] });

    expect(await server.database.$count(pendingPushes)).toBe(0);
  });
});
