import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { shifts } from '../../src/database/schema/shifts.ts';
import { getProgress } from '../support/progress.ts';
import { createOpenShift } from '../support/scenarios.ts';
import type { TestClient, TestResponse } from '../support/testClient.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function postConcurrently(
  client: TestClient,
  pickups: object[],
): Promise<TestResponse[]> {
  return Promise.all(pickups.map(pickup => client.post('/pickups', pickup)));
}

describe('concurrent pickups of one shift', () => {
  it('answers each request with its own pickup', async () => {
    const { porter, shift } = await createOpenShift(server);
    const pickups = await Promise.all(
      ['101', '102', '101', '102'].map((unitNumber, revision) =>
        shift.buildPickup(unitNumber, { revision }),
      ),
    );

    const responses = await postConcurrently(porter.client, pickups);

    expect(responses.map(({ body }) => body.id)).toEqual(
      pickups.map(({ id }) => id),
    );
  });

  it('stores the valid pickups when one is refused', async () => {
    const { porter, shift } = await createOpenShift(server);
    const stored = await shift.buildPickup('101');
    await porter.client.post('/pickups', stored);
    const pickups = [
      await shift.buildPickup('101'),
      await shift.buildPickup('102', { photoKey: stored.photoKey }),
      await shift.buildPickup('102'),
    ];

    const responses = await postConcurrently(porter.client, pickups);

    expect(responses.map(({ body }) => body.code)).toEqual([
      undefined,
      'photo_already_used',
      undefined,
    ]);
    expect(
      await server.database
        .select()
        .from(shifts)
        .where(eq(shifts.id, shift.id)),
    ).toMatchObject([{ collectedCount: 2 }]);
  });

  it('keeps the location of the latest capture that has one', async () => {
    const { porter, shift } = await createOpenShift(server);
    server.clock.advanceTime({ minutes: 5 });
    const now = server.clock.now();
    const pickups = await Promise.all(
      [null, 32.1, 32.2, 32.3].map((lat, ageMinutes) =>
        shift.buildPickup('101', {
          lat,
          capturedAt: subMinutes(now, ageMinutes).toISOString(),
        }),
      ),
    );

    await postConcurrently(porter.client, pickups);

    expect(
      await server.database
        .select()
        .from(shifts)
        .where(eq(shifts.id, shift.id)),
    ).toMatchObject([
      {
        lastActivityAt: now,
        lastLocationAt: subMinutes(now, 1),
        lastLat: 32.1,
      },
    ]);
  });
});

describe('concurrent pickups of two companies', () => {
  it('counts each pickup for its own property', async () => {
    const first = await createOpenShift(server);
    const second = await createOpenShift(server);

    await Promise.all([
      first.shift.postPickup('101', { status: 'no_bin' }),
      second.shift.postPickup('101', { status: 'skipped' }),
      second.shift.postPickup('102', { status: 'skipped' }),
    ]);

    expect([await getProgress(first), await getProgress(second)]).toMatchObject(
      [
        { noBinCount: 1, skippedCount: 0 },
        { noBinCount: 0, skippedCount: 2 },
      ],
    );
  });

  it("refuses a copy of the owner's pickup from the other company's porter", async () => {
    const owner = await createOpenShift(server);
    const other = await createOpenShift(server);
    const pickup = await owner.shift.buildPickup('101');

    const responses = await Promise.all(
      [owner, other].map(({ porter }) =>
        porter.client.post('/pickups', pickup),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  });
});
