import { describe, expect, it } from 'vitest';
import { propertyManagers } from '../../src/database/schema/properties.ts';
import { createOpenShift } from '../support/scenarios.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createOpenVisit() {
  const scenario = await createOpenShift(server);
  const request = {
    unitId: scenario.property.getUnitId('101'),
    note: 'Bags <b>still</b> there',
  };
  await scenario.manager.client.post('/return-visits', request);
  return { ...scenario, request };
}

describe('return visit notifications', () => {
  it('notifies the porter of the current route', async () => {
    const { porter } = await createOpenVisit();

    await runQueuedJobs(server);

    expect(server.pushGateway.listContents(porter.id)).toMatchObject([
      { kind: 'return_visit_requested', unitNumber: '101' },
    ]);
  });

  it('notifies each requester of the closing pickup', async () => {
    const { admin, manager, shift, request } = await createOpenVisit();
    await admin.client.post('/return-visits', request);

    const pickup = await shift.postPickup('101');
    await runQueuedJobs(server);

    for (const requester of [admin, manager]) {
      expect(server.pushGateway.listContents(requester.id)).toMatchObject([
        { kind: 'return_visit_completed', pickupId: pickup.body.id },
      ]);
    }
  });

  it('mails the photo to the requester once, although the pickup is replayed', async () => {
    const { manager, porter, shift } = await createOpenVisit();
    const pickup = await shift.buildPickup('101');

    await porter.client.post('/pickups', pickup);
    await porter.client.post('/pickups', pickup);
    await runQueuedJobs(server);

    expect(server.mailer.sentMails).toMatchObject([
      { to: manager.email, attachments: [{ contentType: 'image/jpeg' }] },
    ]);
  });

  it('escapes the note in the mail', async () => {
    const { shift } = await createOpenVisit();

    await shift.postPickup('101');
    await runQueuedJobs(server);

    expect(server.mailer.sentMails[0]?.html).toContain(
      'Bags &lt;b&gt;still&lt;/b&gt; there',
    );
  });

  it('sends nothing to a requester who no longer manages the property', async () => {
    const { manager, shift } = await createOpenVisit();
    await server.database.delete(propertyManagers);

    await shift.postPickup('101');
    await runQueuedJobs(server);

    expect([
      ...server.mailer.sentMails,
      ...server.pushGateway.listContents(manager.id),
    ]).toEqual([]);
  });
});
