import { describe, expect, it } from 'vitest';
import { pickups } from '../../src/database/schema/pickups.ts';
import { properties, units } from '../../src/database/schema/properties.ts';
import {
  assignments,
  scheduledServices,
} from '../../src/database/schema/schedule.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('POST /pickups', () => {
  it('stores the photo, time and location of a collected pickup', async () => {
    const { porter, shift } = await createOpenShift(server);
    const photoKey = await uploadPhoto(porter.client);

    const response = await shift.postPickup('101', { photoKey });

    expect(response.body).toMatchObject({
      status: 'collected',
      photoKey,
      capturedAt: START_TIME,
      lat: 32.7767,
      lng: -96.797,
      accuracyM: 10,
      anomalyCodes: [],
    });
  });

  it.each([
    ['2027-01-09T02:10:00.000Z', '2027-01-09T02:15:00.000Z'],
    ['2027-01-09T02:15:00.000Z', '2027-01-09T02:10:00.000Z'],
  ])(
    'keeps the earliest capturedAt when %s is replayed as %s',
    async (firstTime, secondTime) => {
      const { porter, shift } = await createOpenShift(server);
      const pickup = await shift.buildPickup('101');
      await porter.client.post('/pickups', {
        ...pickup,
        capturedAt: firstTime,
      });

      const response = await porter.client.post('/pickups', {
        ...pickup,
        capturedAt: secondTime,
      });

      expect(response.body.capturedAt).toBe('2027-01-09T02:10:00.000Z');
    },
  );

  it('stores an unpaired surrogate in the reason as a replacement character', async () => {
    const { porter, shift } = await createOpenShift(server);
    const pickup = await shift.buildPickup('101', {
      status: 'skipped',
      reason: 'Dog \ud83d',
    });

    const response = await porter.client.post('/pickups', pickup);

    expect(response.body.reason).toBe('Dog \ufffd');
  });

  it('stores and counts ten identical parallel requests once', async () => {
    const { admin, porter, property, shift } = await createOpenShift(server);
    const pickup = await shift.buildPickup('101');

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => porter.client.post('/pickups', pickup)),
    );

    const progress = await admin.client.get(
      `/properties/${property.id}/progress`,
    );
    expect(responses.map(response => response.status)).toEqual(
      Array(10).fill(200),
    );
    expect(await server.database.$count(pickups)).toBe(1);
    expect(progress.body.collectedCount).toBe(1);
  });

  it.each([
    [
      'auto-close',
      () => server.database.update(shifts).set({ status: 'auto_closed' }),
    ],
    [
      'reassignment',
      () =>
        server.database
          .update(assignments)
          .set({ revokedAt: server.clock.now() }),
    ],
    [
      'cancellation',
      () =>
        server.database
          .update(scheduledServices)
          .set({ cancelledAt: server.clock.now() }),
    ],
    [
      'archiving',
      () =>
        server.database
          .update(properties)
          .set({ archivedAt: server.clock.now() }),
    ],
    [
      'unit deactivation',
      () => server.database.update(units).set({ active: false }),
    ],
  ])('accepts a pickup that arrives after %s', async (_name, applyChange) => {
    const { shift } = await createOpenShift(server);
    await applyChange();

    const response = await shift.postPickup('101');

    expect(response.status).toBe(200);
  });
});

describe('POST /pickups refusals', () => {
  it.each([
    { overrides: { photoKey: null }, expectedCode: 'photo_required' },
    {
      overrides: { status: 'no_bin', reason: null },
      expectedCode: 'reason_required',
    },
    {
      overrides: { status: 'skipped', reason: '  ' },
      expectedCode: 'reason_required',
    },
    {
      overrides: { status: 'skipped', reason: 'a\0b' },
      expectedCode: 'invalid_request',
    },
    {
      overrides: { capturedAt: '2027-02-30T00:00:00Z' },
      expectedCode: 'invalid_request',
    },
    { overrides: { lat: 91 }, expectedCode: 'invalid_request' },
  ] as const)(
    'refuses $overrides with $expectedCode',
    async ({ overrides, expectedCode }) => {
      const { shift } = await createOpenShift(server);

      const response = await shift.postPickup('101', overrides);

      expect(response.body.code).toBe(expectedCode);
      expect(await server.database.$count(pickups)).toBe(0);
    },
  );

  it("refuses another company's unit", async () => {
    const { shift } = await createOpenShift(server);
    const other = await createScenario(server);

    const response = await shift.postPickup('101', {
      unitId: other.property.getUnitId('101'),
    });

    expect(response.status).toBe(404);
    expect(await server.database.$count(pickups)).toBe(0);
  });

  it("refuses another porter's shift", async () => {
    const { shift } = await createOpenShift(server);
    const other = await createScenario(server);

    const response = await other.porter.client.post(
      '/pickups',
      await shift.buildPickup('101', { status: 'no_bin' }),
    );

    expect(response.status).toBe(404);
  });

  it("refuses another user's photo", async () => {
    const { admin, shift } = await createOpenShift(server);

    const response = await shift.postPickup('101', {
      photoKey: await uploadPhoto(admin.client),
    });

    expect(response.body.code).toBe('photo_not_found');
  });

  it('refuses a photoKey that proves another pickup', async () => {
    const { shift } = await createOpenShift(server);
    const first = await shift.postPickup('101');

    const response = await shift.postPickup('102', {
      photoKey: first.body.photoKey,
    });

    expect(response.body.code).toBe('photo_already_used');
  });

  it('refuses an id that is reused for another unit', async () => {
    const { shift } = await createOpenShift(server);
    const first = await shift.postPickup('101');

    const response = await shift.postPickup('102', { id: first.body.id });

    expect(response.body.code).toBe('id_conflict');
  });
});
