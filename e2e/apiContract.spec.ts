import { expect, readData, test } from './support';
import {
  CONTRACT_CREDENTIALS,
  CONTRACT_TARGETS,
  openContractSession,
  type ContractSession,
} from './support/contractTargets';

const EARLIER_AT = '2027-01-08T02:30:00.000Z';
const LATER_AT = '2027-01-08T02:35:00.000Z';

// The app's tests run on the in-memory server, so it must behave like the real one in all that the queue relies on.
for (const [targetName, createFetch] of Object.entries(CONTRACT_TARGETS)) {
  test.describe(`the ${targetName}`, () => {
    let session: ContractSession;

    test.beforeEach(async () => {
      session = await openContractSession(createFetch());
    });

    const refreshTokens = (refreshToken: string) =>
      session.client.POST('/auth/refresh', { body: { refreshToken } });

    test('refuses a wrong password', async () => {
      const { response, error } = await session.client.POST('/auth/login', {
        body: { ...CONTRACT_CREDENTIALS, password: 'incorrect-password' },
      });

      expect([response.status, error?.code]).toEqual([
        401,
        'invalid_credentials',
      ]);
    });

    test('accepts a rotated refresh token until its successor is used', async () => {
      await refreshTokens(session.refreshToken);
      const successor = await readData(refreshTokens(session.refreshToken));
      await readData(refreshTokens(successor.refreshToken));

      const { error } = await refreshTokens(session.refreshToken);

      expect(error?.code).toBe('invalid_token');
    });

    test('refuses the access token after logout', async () => {
      const { client, refreshToken } = session;
      await client.POST('/auth/logout', { body: { refreshToken } });

      const { response, error } = await client.GET('/me');

      expect([response.status, error?.code]).toEqual([401, 'invalid_token']);
    });

    test("returns the property of the porter's assignment", async () => {
      const { property } = session.assignment;

      const { data } = await session.client.GET('/properties/{id}', {
        params: { path: { id: property.id } },
      });

      expect(data).toEqual(property);
    });

    test('stores one shift, with the first clock-out, when its requests are replayed', async () => {
      const { client, assignment } = session;
      const id = crypto.randomUUID();

      for (const clockOutAt of [EARLIER_AT, LATER_AT]) {
        const body = {
          id,
          assignmentId: assignment.id,
          clockInAt: EARLIER_AT,
          clockInLat: assignment.property.lat,
          clockInLng: assignment.property.lng,
          accuracyM: 6,
        };
        await readData(client.POST('/shifts', { body }));
        await readData(
          client.POST('/shifts/{id}/clock-out', {
            params: { path: { id } },
            body: { clockOutAt },
          }),
        );
      }

      const { shifts } = await session.fetchAssignment();
      expect(shifts.filter(shift => shift.id === id)).toMatchObject([
        { status: 'closed', clockOutAt: EARLIER_AT },
      ]);
    });

    test('returns the id of an upload as its photoKey, also on a replay', async () => {
      const id = crypto.randomUUID();
      await session.uploadPhoto({ id });

      const response = await session.uploadPhoto({ id });

      expect(await response.json()).toEqual({ photoKey: id });
    });

    test('refuses an upload whose sha256 differs', async () => {
      const response = await session.uploadPhoto({
        id: crypto.randomUUID(),
        sha256: '0'.repeat(64),
      });

      expect(await response.json()).toMatchObject({
        code: 'checksum_mismatch',
      });
    });

    test('accepts a pickup only once its photo is uploaded', async () => {
      const photoKey = crypto.randomUUID();
      const body = session.buildPickup({
        status: 'collected',
        reason: null,
        photoKey,
      });
      const { error } = await session.client.POST('/pickups', { body });
      expect(error?.code).toBe('photo_not_found');

      await session.uploadPhoto({ id: photoKey });
      await session.client.POST('/pickups', { body });

      expect(await session.fetchUnit()).toMatchObject({
        status: 'collected',
        pickup: { id: body.id, photo: { photoKey } },
      });
    });

    test('refuses a pickup of an unknown shift', async () => {
      const { response, error } = await session.client.POST('/pickups', {
        body: session.buildPickup({ shiftId: crypto.randomUUID() }),
      });

      expect([response.status, error?.code]).toEqual([404, 'not_found']);
    });

    test('keeps the earliest capturedAt of a replayed pickup', async () => {
      const pickup = session.buildPickup();

      for (const capturedAt of [LATER_AT, EARLIER_AT, LATER_AT]) {
        await session.client.POST('/pickups', {
          body: { ...pickup, capturedAt },
        });
      }

      expect((await session.fetchUnit())?.pickup?.capturedAt).toBe(EARLIER_AT);
    });

    test('reports the highest revision, even when it arrives first and clears the unit', async () => {
      const { client, buildPickup, unit } = session;
      const revision = unit.revision + 2;

      await readData(
        client.POST('/pickups', {
          body: buildPickup({ status: 'pending', reason: null, revision }),
        }),
      );
      await readData(client.POST('/pickups', { body: buildPickup() }));

      expect(await session.fetchUnit()).toMatchObject({
        status: 'pending',
        pickup: null,
        revision,
      });
    });

    test('returns the stored issue for a replayed id', async () => {
      const photoKey = crypto.randomUUID();
      await session.uploadPhoto({ id: photoKey });
      const issue = {
        id: crypto.randomUUID(),
        propertyId: session.assignment.property.id,
        type: 'debris' as const,
        category: null,
        note: 'Boxes in the breezeway',
        photoKeys: [photoKey],
        createdAt: EARLIER_AT,
      };
      await session.client.POST('/issues', { body: issue });

      const { data } = await session.client.POST('/issues', {
        body: { ...issue, note: 'Changed' },
      });

      expect(data).toMatchObject(issue);
    });

    test('returns the stored message for a replayed id', async () => {
      const message = {
        id: crypto.randomUUID(),
        propertyId: session.assignment.property.id,
        body: 'The service gate is stuck',
        photoKeys: [],
        refPickupId: null,
        createdAt: EARLIER_AT,
      };
      await session.client.POST('/messages', { body: message });

      const { data } = await session.client.POST('/messages', {
        body: { ...message, body: 'Changed' },
      });

      expect(data).toMatchObject(message);
    });
  });
}
