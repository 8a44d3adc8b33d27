import { describe, expect, it } from 'vitest';
import { photos } from '../../src/database/schema/photos.ts';
import { readPhoto } from '../../src/features/media/service.ts';
import { signPhotoUrls } from '../../src/features/media/signedUrls.ts';
import {
  deleteUnreferencedUploads,
  expirePhotos,
} from '../../src/features/retention/service.ts';
import { reportIssue } from '../support/issues.ts';
import {
  buildUploadForm,
  countMediaFiles,
  createJpeg,
  uploadPhoto,
} from '../support/photos.ts';
import { getProgress } from '../support/progress.ts';
import { createOpenShift } from '../support/scenarios.ts';
import {
  runQueuedJobs,
  START_TIME,
  startTestServer,
} from '../support/testServer.ts';

const server = await startTestServer();

async function runCleanupAfter(days: number): Promise<void> {
  server.clock.advanceTime({ days });
  await expirePhotos(server);
  await deleteUnreferencedUploads(server);
  await runQueuedJobs(server);
}

async function createPickupWithRetention(retentionDays: number | null) {
  const scenario = await createOpenShift(server);
  await scenario.admin.client.put('/company/photo-retention', {
    retentionDays,
  });
  const { photoKey } = (await scenario.shift.postPickup('101')).body;
  return { ...scenario, photoKey };
}

describe('photo retention', () => {
  it('is unlimited by default', async () => {
    const { admin } = await createOpenShift(server);

    const response = await admin.client.get('/company/photo-retention');

    expect(response.body).toEqual({ retentionDays: null });
  });

  it('refuses a period under 30 days', async () => {
    const { admin } = await createOpenShift(server);

    const response = await admin.client.put('/company/photo-retention', {
      retentionDays: 29,
    });

    expect(response.body.code).toBe('invalid_request');
  });

  it('keeps a photo within the period', async () => {
    await createPickupWithRetention(30);

    await runCleanupAfter(29);

    expect(await countMediaFiles(server)).toBe(1);
  });

  it('deletes the photo and its thumbnail after the period', async () => {
    const { photoKey } = await createPickupWithRetention(30);
    await readPhoto(server, photoKey, 'thumbnail');

    await runCleanupAfter(31);

    expect(await countMediaFiles(server)).toBe(0);
  });

  it('changes no figure', async () => {
    const scenario = await createPickupWithRetention(30);

    await runCleanupAfter(31);

    expect(await getProgress(scenario)).toMatchObject({ collectedCount: 1 });
  });

  it("keeps another company's photos", async () => {
    await createPickupWithRetention(30);
    const { photoKey } = await createPickupWithRetention(null);

    await runCleanupAfter(400);

    expect(await readPhoto(server, photoKey, 'full')).not.toBeNull();
  });

  it('deletes nothing after the period is removed', async () => {
    const { admin } = await createPickupWithRetention(30);
    await admin.client.put('/company/photo-retention', { retentionDays: null });

    await runCleanupAfter(31);

    expect(await countMediaFiles(server)).toBe(1);
  });

  it('serves a placeholder image for an expired photo', async () => {
    const { photoKey } = await createPickupWithRetention(30);
    await runCleanupAfter(31);

    const response = await server.client.fetch(
      signPhotoUrls(server, photoKey).url,
      { redirect: 'follow' },
    );

    expect((await response.blob()).type).toBe('image/png');
  });
});

describe('cleanup of unreferenced uploads', () => {
  it('deletes an upload that no record refers to after 15 days', async () => {
    const { porter } = await createOpenShift(server);
    await uploadPhoto(porter.client);

    await runCleanupAfter(16);

    expect(await server.database.$count(photos)).toBe(0);
    expect(await countMediaFiles(server)).toBe(0);
  });

  it('keeps the photos of pickups, issues and messages', async () => {
    const { porter, property, shift } = await createOpenShift(server);
    await shift.postPickup('101');
    await reportIssue(server, { porter, property });
    await porter.client.post('/messages', {
      id: crypto.randomUUID(),
      propertyId: property.id,
      body: 'The gate is open',
      photoKeys: [await uploadPhoto(porter.client)],
      createdAt: START_TIME,
    });

    await runCleanupAfter(16);

    expect(await server.database.$count(photos)).toBe(3);
  });

  it('accepts a pickup that arrives 13 days after its photo', async () => {
    const { porter, shift } = await createOpenShift(server);
    const pickup = await shift.buildPickup('101');
    await runCleanupAfter(13);

    const response = await porter.client.post('/pickups', pickup);

    expect(response.status).toBe(200);
  });

  it('asks for the photo again when its upload is about to be deleted', async () => {
    const { porter, shift } = await createOpenShift(server);
    const pickup = await shift.buildPickup('101');
    await runCleanupAfter(14);

    const response = await porter.client.post('/pickups', pickup);

    expect(response.body.code).toBe('photo_not_found');
  });

  it('keeps a photo that is uploaded again while its deletion job is queued', async () => {
    const { porter } = await createOpenShift(server);
    const jpeg = await createJpeg();
    const id = await uploadPhoto(porter.client, jpeg);
    server.clock.advanceTime({ days: 16 });
    await deleteUnreferencedUploads(server);

    await porter.client.post('/media', buildUploadForm(jpeg, { id }));
    await runQueuedJobs(server);

    expect(await readPhoto(server, id, 'full')).toEqual(jpeg);
  });
});
