import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listMessageBodies, postMessage } from '../support/messages.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import {
  runQueuedJobs,
  SERVICE_DATE,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

describe('POST /messages', () => {
  it("shows a porter's text and photo to the manager", async () => {
    const { porter, manager, property } = await createScenario(server);
    const photoKeys = [await uploadPhoto(porter.client)];
    await postMessage(porter, property, {
      body: 'Gate <b>stuck</b>',
      photoKeys,
    });

    const { body } = await manager.client.get(
      `/messages?propertyId=${property.id}`,
    );

    expect(body.items).toMatchObject([
      {
        body: 'Gate <b>stuck</b>',
        senderName: 'Luis Ortega',
        senderRole: 'porter',
      },
    ]);
    expect((await server.client.get(body.items[0].photos[0].url)).status).toBe(
      200,
    );
  });

  it('stores and notifies once when ten identical requests arrive in parallel', async () => {
    const { porter, manager, property } = await createScenario(server);
    const message = { id: randomUUID(), body: 'Once' };

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postMessage(porter, property, message)),
    );
    await runQueuedJobs(server);

    expect(responses.map(response => response.status)).toEqual(
      Array(10).fill(200),
    );
    expect(await listMessageBodies(manager, property)).toEqual(['Once']);
    expect(server.pushGateway.listContents(manager.id)).toHaveLength(1);
  });

  it('numbers parallel messages without gaps', async () => {
    const { admin, property } = await createScenario(server);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postMessage(admin, property)),
    );

    expect(responses.map(({ body }) => body.sequence).sort()).toEqual([
      1, 2, 3, 4, 5,
    ]);
  });

  it("refuses the id of another sender's message", async () => {
    const { admin, porter, property } = await createScenario(server);
    const { body } = await postMessage(admin, property);

    const response = await postMessage(porter, property, { id: body.id });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });

  it('notifies every reader except the sender', async () => {
    const { admin, manager, porter, property } = await createScenario(server);

    await postMessage(manager, property);
    await runQueuedJobs(server);

    const userIds = server.pushGateway.sentMessages.map(push => push.userId);
    expect(userIds.sort()).toEqual([admin.id, porter.id].sort());
  });

  it('links a pickup with its unit', async () => {
    const { admin, property, shift } = await createOpenShift(server);
    const pickup = await shift.postPickup('201');

    const response = await postMessage(admin, property, {
      body: '',
      refPickupId: pickup.body.id,
    });

    expect(response.body).toMatchObject({
      refUnitId: property.getUnitId('201'),
      refUnit: { buildingLabel: '2', number: '201' },
      refPickup: { status: 'collected', serviceDate: SERVICE_DATE },
    });
  });

  it('links a unit without a pickup', async () => {
    const { manager, property } = await createScenario(server);

    const response = await postMessage(manager, property, {
      refUnitId: property.getUnitId('102'),
    });

    expect(response.body).toMatchObject({
      refUnit: { buildingLabel: '1', number: '102' },
      refPickup: null,
    });
  });

  it.each([
    { name: '2,000 characters', body: 'a'.repeat(2000), expectedStatus: 200 },
    { name: '2,001 characters', body: 'a'.repeat(2001), expectedStatus: 400 },
    { name: 'only whitespace', body: ' \n', expectedStatus: 400 },
  ])(
    'answers $expectedStatus to a body of $name',
    async ({ body, expectedStatus }) => {
      const { admin, property } = await createScenario(server);

      const response = await postMessage(admin, property, { body });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
