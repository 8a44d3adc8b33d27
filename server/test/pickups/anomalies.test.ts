import { describe, expect, it } from 'vitest';
import { createJpeg, uploadPhoto } from '../support/photos.ts';
import { createOpenShift } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const LAT_400_M_NORTH = 32.7802973;

describe('pickup anomaly codes', () => {
  it.each([
    { overrides: { lat: LAT_400_M_NORTH }, expectedCode: 'off_site' },
    {
      overrides: { lat: LAT_400_M_NORTH, accuracyM: 120 },
      expectedCode: 'off_site',
    },
    {
      overrides: { lat: LAT_400_M_NORTH, accuracyM: 900 },
      expectedCode: 'no_location_fix',
    },
    {
      overrides: { lat: null, lng: null, accuracyM: null },
      expectedCode: 'no_location_fix',
    },
    { overrides: { isLocationMocked: true }, expectedCode: 'mock_location' },
  ])(
    'records $expectedCode for $overrides',
    async ({ overrides, expectedCode }) => {
      const { shift } = await createOpenShift(server);

      const response = await shift.postPickup('101', overrides);

      expect(response.body.anomalyCodes).toEqual([expectedCode]);
    },
  );

  it('records clock_skew when the device clock is three hours off', async () => {
    const { porter, shift } = await createOpenShift(server);
    const deviceTime = '2027-01-09T05:30:00.000Z';
    const pickup = await shift.buildPickup('101', { capturedAt: deviceTime });

    const response = await porter.client
      .withHeaders({ 'X-Device-Time': deviceTime })
      .post('/pickups', pickup);

    expect(response.body.anomalyCodes).toEqual(['clock_skew']);
  });

  it('records clock_skew when the device clock was set back before the upload', async () => {
    const { porter, shift } = await createOpenShift(server);
    const pickup = await shift.buildPickup('101', {
      capturedAt: '2027-01-09T05:30:00.000Z',
    });

    const response = await porter.client
      .withHeaders({ 'X-Device-Time': server.clock.now().toISOString() })
      .post('/pickups', pickup);

    expect(response.body.anomalyCodes).toEqual(['clock_skew']);
  });

  it.each([
    { hours: 2, expectedCodes: [] },
    { hours: 7, expectedCodes: ['late_upload'] },
  ])(
    'records $expectedCodes for an upload after $hours hours offline',
    async ({ hours, expectedCodes }) => {
      const { porter, shift } = await createOpenShift(server);
      const pickup = await shift.buildPickup('101');
      server.clock.advanceTime({ hours });

      const response = await porter.client
        .withHeaders({ 'X-Device-Time': server.clock.now().toISOString() })
        .post('/pickups', pickup);

      expect(response.body.anomalyCodes).toEqual(expectedCodes);
    },
  );

  it('records duplicate_photo when an identical photo is used for a second unit', async () => {
    const { porter, shift } = await createOpenShift(server);
    const jpeg = await createJpeg();
    await shift.postPickup('101', {
      photoKey: await uploadPhoto(porter.client, jpeg),
    });

    const response = await shift.postPickup('102', {
      photoKey: await uploadPhoto(porter.client, jpeg),
    });

    expect(response.body.anomalyCodes).toEqual(['duplicate_photo']);
  });
});
