import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/accounts.ts';
import { assignments } from '../../src/database/schema/schedule.ts';
import { recordEventStream } from '../support/eventStream.ts';
import {
  createProperty,
  createUser,
  type TestUser,
} from '../support/factories.ts';
import { postMessage } from '../support/messages.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Returns the status of every request that names the property's thread. */
async function requestThreadRoutes(user: TestUser, property: { id: string }) {
  const threadPath = `/properties/${property.id}/message-thread`;
  const responses = await Promise.all([
    postMessage(user, property),
    user.client.get(`/messages?propertyId=${property.id}`),
    user.client.get(threadPath),
    user.client.post(`${threadPath}/read`, { sequence: 1 }),
  ]);
  return responses.map(response => response.status);
}

async function revokeAssignments(porter: TestUser): Promise<void> {
  await server.database
    .update(assignments)
    .set({ revokedAt: server.clock.now() })
    .where(eq(assignments.porterId, porter.id));
}

describe.each(['manager', 'porter'] as const)(
  'a %s of other properties',
  role => {
    it('is refused on every route of the thread', async () => {
      const { company, property } = await createScenario(server);
      const user = await createUser(server, { companyId: company.id, role });

      expect(await requestThreadRoutes(user, property)).toEqual([
        403, 403, 403, 403,
      ]);
    });

    it('receives no thread, unread count or notification', async () => {
      const { admin, company, property } = await createScenario(server);
      const user = await createUser(server, { companyId: company.id, role });

      await postMessage(admin, property);
      await runQueuedJobs(server);

      expect((await user.client.get('/message-threads')).body.items).toEqual(
        [],
      );
      expect(
        (await user.client.get('/messages/unread-count')).body.unreadCount,
      ).toBe(0);
      expect(server.pushGateway.listContents(user.id)).toEqual([]);
    });
  },
);

describe('thread access', () => {
  it("does not exist for another company's admin", async () => {
    const { property } = await createScenario(server);
    const { admin } = await createScenario(server);

    expect(await requestThreadRoutes(admin, property)).toEqual([
      404, 404, 404, 404,
    ]);
  });

  it('lists the admins, linked managers and assigned porters as readers', async () => {
    const { company, porter, property } = await createScenario(server);
    await createUser(server, { companyId: company.id, role: 'manager' });
    await createUser(server, { companyId: company.id, role: 'porter' });

    const response = await porter.client.get(
      `/properties/${property.id}/message-thread`,
    );

    expect(response.body.readers).toMatchObject([
      { displayName: 'Alex Rivera', role: 'admin' },
      { displayName: 'Luis Ortega', role: 'porter' },
      { displayName: 'Morgan Lee', role: 'manager' },
    ]);
  });

  it("streams only the changes of a manager's own threads", async () => {
    const { admin, company, manager, property } = await createScenario(server);
    const otherProperty = await createProperty(server, {
      companyId: company.id,
    });
    const stream = await recordEventStream(manager.client);

    await postMessage(admin, otherProperty);
    await postMessage(admin, property);

    await expect
      .poll(() => stream.changes)
      .toEqual([{ topic: 'messages', propertyId: property.id }]);
  });

  it("accepts a reassigned porter's message but refuses their reads", async () => {
    const { porter, property } = await createScenario(server);
    await revokeAssignments(porter);

    expect(await requestThreadRoutes(porter, property)).toEqual([
      200, 403, 403, 403,
    ]);
  });

  it.each([
    { name: 'before', createdAt: '2027-01-09T01:59:00Z', expectedStatus: 200 },
    { name: 'after', createdAt: '2027-01-09T02:01:00Z', expectedStatus: 403 },
  ])(
    'answers $expectedStatus to a message written $name deactivation',
    async ({ createdAt, expectedStatus }) => {
      const { porter, property } = await createScenario(server);
      await server.database
        .update(users)
        .set({ deactivatedAt: new Date('2027-01-09T02:00:00Z') })
        .where(eq(users.id, porter.id));

      const response = await postMessage(porter, property, { createdAt });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('references in a message', () => {
  it("refuses another property's pickup", async () => {
    const { admin, company, shift } = await createOpenShift(server);
    const refPickupId = (await shift.postPickup('101')).body.id;
    const otherProperty = await createProperty(server, {
      companyId: company.id,
    });

    const response = await postMessage(admin, otherProperty, { refPickupId });

    expect(response.status).toBe(404);
  });

  it("refuses another company's unit", async () => {
    const { admin, property } = await createScenario(server);
    const refUnitId = (await createScenario(server)).property.getUnitId('101');

    const response = await postMessage(admin, property, { refUnitId });

    expect(response.status).toBe(404);
  });

  it("refuses another user's photo", async () => {
    const { admin, porter, property } = await createScenario(server);
    const photoKeys = [await uploadPhoto(porter.client)];

    const response = await postMessage(admin, property, { photoKeys });

    expect(response.body.code).toBe('photo_not_found');
  });
});
