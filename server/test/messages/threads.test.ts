import { describe, expect, it } from 'vitest';
import { createProperty, type TestUser } from '../support/factories.ts';
import { listMessageBodies, postMessage } from '../support/messages.ts';
import { enableInboxPushGateway } from '../support/notifications.ts';
import { createScenario } from '../support/scenarios.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const EARLIER_TIME = '2027-01-08T02:00:00.000Z';

function markRead(user: TestUser, property: { id: string }, sequence: number) {
  return user.client.post(`/properties/${property.id}/message-thread/read`, {
    sequence,
  });
}

async function getUnreadCount(user: TestUser): Promise<number> {
  return (await user.client.get('/messages/unread-count')).body.unreadCount;
}

function getPropertyNames(page: { items: { property: { name: string } }[] }) {
  return page.items.map(thread => thread.property.name);
}

describe('GET /messages', () => {
  it('lists a late message as the newest', async () => {
    const { admin, porter, property } = await createScenario(server);
    await postMessage(admin, property, { body: 'On time' });
    await postMessage(porter, property, {
      body: 'Late',
      createdAt: EARLIER_TIME,
    });

    expect(await listMessageBodies(admin, property)).toEqual([
      'Late',
      'On time',
    ]);
  });

  it('continues at the cursor after a new message arrives', async () => {
    const { admin, property } = await createScenario(server);
    const path = `/messages?propertyId=${property.id}&limit=2`;
    for (const body of ['1', '2', '3']) {
      await postMessage(admin, property, { body });
    }
    const { nextCursor } = (await admin.client.get(path)).body;
    await postMessage(admin, property, { body: '4' });

    const response = await admin.client.get(`${path}&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({
      items: [{ body: '1' }],
      nextCursor: null,
    });
  });
});

describe('unread messages', () => {
  it("excludes the reader's own messages", async () => {
    const { admin, manager, property } = await createScenario(server);
    await postMessage(admin, property);
    await postMessage(manager, property);
    await postMessage(admin, property);

    expect(await getUnreadCount(manager)).toBe(2);
  });

  it('includes a late message that was written before the last read one', async () => {
    const { admin, manager, porter, property } = await createScenario(server);
    await postMessage(admin, property);
    await markRead(manager, property, 1);

    await postMessage(porter, property, { createdAt: EARLIER_TIME });

    expect(await getUnreadCount(manager)).toBe(1);
  });

  it('never moves the read position backward', async () => {
    const { admin, manager, property } = await createScenario(server);
    await postMessage(admin, property);
    await postMessage(admin, property);
    await markRead(manager, property, 2);

    await markRead(manager, property, 1);

    expect(await getUnreadCount(manager)).toBe(0);
  });

  it('does not mark future messages as read', async () => {
    const { admin, manager, property } = await createScenario(server);
    await markRead(manager, property, 99);

    await postMessage(admin, property);

    expect(await getUnreadCount(manager)).toBe(1);
  });

  it("marks the thread's notifications as read", async () => {
    const { admin, manager, property } = await createScenario(server);
    enableInboxPushGateway(server);
    await postMessage(admin, property);
    await runQueuedJobs(server);

    await markRead(manager, property, 1);

    const { body } = await manager.client.get('/notifications');
    expect(body.items).toMatchObject([{ readAt: expect.any(String) }]);
  });
});

describe('GET /message-threads', () => {
  it('pages by latest message, then the empty threads by name', async () => {
    const { admin, company } = await createScenario(server);
    const createNamedProperty = (name: string) =>
      createProperty(server, { companyId: company.id, name });
    await createNamedProperty('Harbor Point');
    await postMessage(admin, await createNamedProperty('Juniper Flats'));
    server.clock.setTime('2027-01-09T03:00:00Z');
    await postMessage(admin, await createNamedProperty('Stonegate'));

    const firstPage = (await admin.client.get('/message-threads?limit=1')).body;
    const secondPage = (
      await admin.client.get(
        `/message-threads?limit=2&cursor=${firstPage.nextCursor}`,
      )
    ).body;
    const thirdPage = (
      await admin.client.get(`/message-threads?cursor=${secondPage.nextCursor}`)
    ).body;

    expect([firstPage, secondPage, thirdPage].map(getPropertyNames)).toEqual([
      ['Stonegate'],
      ['Juniper Flats', 'Alder Creek'],
      ['Harbor Point'],
    ]);
  });

  it('returns the last message and the unread count', async () => {
    const { admin, manager, property } = await createScenario(server);
    await postMessage(admin, property, { body: 'First' });
    await postMessage(admin, property, { body: 'Second' });

    const response = await manager.client.get('/message-threads');

    expect(response.body.items).toMatchObject([
      {
        unreadCount: 2,
        lastMessage: { body: 'Second', senderName: 'Alex Rivera' },
      },
    ]);
  });

  it('searches property names regardless of case and accents', async () => {
    const { admin, company } = await createScenario(server);
    await createProperty(server, {
      companyId: company.id,
      name: 'Cañada Ridge',
    });

    const response = await admin.client.get('/message-threads?search=canada');

    expect(getPropertyNames(response.body)).toEqual(['Cañada Ridge']);
  });

  it('omits an archived property without messages', async () => {
    const { admin, company } = await createScenario(server);
    await createProperty(server, {
      companyId: company.id,
      name: 'Closed',
      archivedAt: server.clock.now(),
    });

    const response = await admin.client.get('/message-threads');

    expect(getPropertyNames(response.body)).toEqual(['Alder Creek']);
  });
});
