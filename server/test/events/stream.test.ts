import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/accounts.ts';
import { propertyManagers } from '../../src/database/schema/properties.ts';
import { recordEventStream } from '../support/eventStream.ts';
import { createUser, type TestUser } from '../support/factories.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const MARKER_CHANGE = { topic: 'notifications', propertyId: null };

/** Publishes an event that `user` always receives, after all earlier ones. */
function publishMarker(user: TestUser): void {
  server.eventBus.publish({ topic: 'notifications', userId: user.id });
}

describe('GET /events', () => {
  it("announces a pickup to the property's manager", async () => {
    const { manager, property, shift } = await createOpenShift(server);
    const stream = await recordEventStream(manager.client);
    publishMarker(manager);
    await expect.poll(() => stream.changes).toContainEqual(MARKER_CHANGE);
    stream.changes = [];

    await shift.postPickup('101');

    await expect
      .poll(() => stream.changes)
      .toContainEqual({ topic: 'progress', propertyId: property.id });
  });

  it('withholds the events of a property from a manager who is not listed', async () => {
    const { company, property } = await createScenario(server);
    const manager = await createUser(server, {
      companyId: company.id,
      role: 'manager',
    });
    const stream = await recordEventStream(manager.client);

    server.eventBus.publish({ topic: 'progress', propertyId: property.id });
    publishMarker(manager);

    await expect.poll(() => stream.changes).toEqual([MARKER_CHANGE]);
  });

  it("withholds another company's events", async () => {
    const { company, property, porter } = await createScenario(server);
    const other = await createScenario(server);
    const stream = await recordEventStream(other.admin.client);

    server.eventBus.publish({ topic: 'progress', propertyId: property.id });
    server.eventBus.publish({ topic: 'company', companyId: company.id });
    server.eventBus.publish({ topic: 'assignments', userId: porter.id });
    publishMarker(other.admin);

    await expect.poll(() => stream.changes).toEqual([MARKER_CHANGE]);
  });

  it('applies the removal of a manager to an open stream', async () => {
    const { manager, property } = await createScenario(server);
    const stream = await recordEventStream(manager.client);
    await server.database.delete(propertyManagers);

    server.eventBus.publish({ topic: 'progress', propertyId: property.id });
    publishMarker(manager);

    await expect.poll(() => stream.changes).toEqual([MARKER_CHANGE]);
  });

  it('closes the stream of a deactivated user without sending the event', async () => {
    const { admin } = await createScenario(server);
    const stream = await recordEventStream(admin.client);
    await server.database
      .update(users)
      .set({ deactivatedAt: server.clock.now() });

    publishMarker(admin);

    await expect.poll(() => stream).toEqual({ changes: [], isClosed: true });
  });
});
