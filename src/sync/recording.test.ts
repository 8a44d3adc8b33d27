import { buildAssignment, DURING_WINDOW_AT } from '../../test/factories';
import {
  goOffline,
  goOnline,
  listWritePaths,
  NO_BIN,
  startTestPorter,
} from '../../test/testPorter';

describe('recording', () => {
  it('sends a pickup with its photo, time and location', async () => {
    const porter = await startTestPorter();
    const bytes = Uint8Array.of(1, 2, 3);

    const id = await porter.recordPickup('101', {
      photoUri: porter.capturePhoto(bytes),
    });
    await jest.advanceTimersByTimeAsync(0);

    const { pickups, photos } = porter.server.state;
    expect(pickups.get(id)).toMatchObject({
      status: 'collected',
      capturedAt: DURING_WINDOW_AT,
      lat: 30.2672,
      lng: -97.7431,
      accuracyM: 6,
    });
    expect(photos.get(pickups.get(id)?.photoKey ?? '')?.bytes).toEqual(bytes);
  });

  it('sends a pickup that has no location fix', async () => {
    const porter = await startTestPorter();

    const id = await porter.recordPickup('101', { locationFix: null });
    await jest.advanceTimersByTimeAsync(0);

    expect(porter.server.state.pickups.get(id)).toMatchObject({
      status: 'collected',
      lat: null,
    });
  });

  it('reports a device clock that is three hours ahead at upload', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    await porter.recordPickup('101');
    const deviceTime = '2027-01-08T05:42:00.000Z';
    porter.dependencies.clock.setTime(deviceTime);

    await goOnline(porter);

    const request = porter.server.requests.find(
      ({ path }) => path === '/pickups',
    );
    expect(request?.headers.get('x-device-time')).toBe(deviceTime);
  });

  it('sends the app version and device model with a photo', async () => {
    const porter = await startTestPorter();

    await porter.recordPickup('101');
    await porter.getEngine().drain();

    const request = porter.server.requests.find(
      ({ path }) => path === '/media',
    );
    expect(Object.fromEntries(request?.headers ?? [])).toMatchObject({
      'x-app-version': '1.0.0 (1)',
      'x-device-model': 'Simulated phone',
    });
  });

  it('counts records, not requests', async () => {
    const porter = await startTestPorter();
    goOffline(porter);

    for (const unitNumber of ['101', '102', '103']) {
      await porter.recordPickup(unitNumber);
    }
    expect(porter.getStatus().unsentCount).toBe(3);

    await goOnline(porter);
    expect(porter.getStatus().unsentCount).toBe(0);
  });

  it('assigns revisions in call order to concurrent pickups of one unit', async () => {
    const porter = await startTestPorter();
    goOffline(porter);

    await Promise.all([
      porter.recordPickup('101'),
      porter.recordPickup('101', NO_BIN),
    ]);

    expect(porter.listUnsentItems()).toMatchObject([
      { status: 'collected', revision: 1 },
      { status: 'no_bin', revision: 2 },
    ]);
  });

  it('opens one shift for a double-tapped clock-in', async () => {
    const porter = await startTestPorter(buildAssignment());

    await Promise.all([porter.clockIn(), porter.clockIn()]);
    await jest.advanceTimersByTimeAsync(0);

    expect(porter.server.state.shifts.size).toBe(1);
  });

  it('queues an issue once when its draft is submitted twice', async () => {
    const porter = await startTestPorter();
    goOffline(porter);

    const id = await porter.submitIssue({ note: 'First' });
    await porter.submitIssue({ id, note: 'Second' });

    expect(porter.listUnsentItems()).toMatchObject([{ note: 'First' }]);
  });

  it('refuses an exception whose reason is blank', async () => {
    const porter = await startTestPorter();

    await expect(
      porter.recordPickup('101', { status: 'skipped', reason: ' ' }),
    ).rejects.toThrow('reason.length is 0');
  });

  it('refuses an issue without a photo', async () => {
    const porter = await startTestPorter();

    await expect(porter.submitIssue({ photos: [] })).rejects.toThrow(
      'photos.length is 0',
    );
  });

  it('keeps the photos of a submitted issue when its draft is deleted', async () => {
    const porter = await startTestPorter();
    const { savePhoto, deleteUnusedPhotos } = porter.getEngine();
    const submittedPhoto = await savePhoto(porter.capturePhoto());
    const removedPhoto = await savePhoto(porter.capturePhoto());
    await porter.submitIssue({ photos: [submittedPhoto] });

    await deleteUnusedPhotos([submittedPhoto, removedPhoto]);

    expect([...porter.dependencies.disk.documentFiles.keys()]).toEqual([
      submittedPhoto.relativePath,
    ]);
  });
});

describe('send order', () => {
  it('sends the clock-in, then issues and messages, then pickups and the clock-out', async () => {
    const porter = await startTestPorter(buildAssignment());
    goOffline(porter);
    await porter.clockIn();
    await porter.recordPickup('101', NO_BIN);
    await porter.sendMessage();
    await porter.submitIssue();
    await porter.clockOut();

    await goOnline(porter);

    expect(listWritePaths(porter)).toEqual([
      '/shifts',
      '/media',
      '/issues',
      '/messages',
      '/pickups',
      expect.stringContaining('/clock-out'),
    ]);
  });

  it("holds a correction until the unit's earlier revision is sent", async () => {
    const porter = await startTestPorter();
    porter.server.injectFault(
      { type: 'refuse', status: 500, code: 'internal_error' },
      { path: '/pickups', count: 2 },
    );

    await porter.recordPickup('101', NO_BIN);
    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(15_000);

    expect([...porter.server.state.pickups.values()]).toMatchObject([
      { revision: 1 },
      { revision: 2 },
    ]);
  });

  it('keeps a thread in order while its first message waits for a pickup', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    const refPickupId = await porter.recordPickup('101', NO_BIN);
    const firstId = await porter.sendMessage({ refPickupId });
    const secondId = await porter.sendMessage();

    await goOnline(porter);

    expect([...porter.server.state.messages.keys()]).toEqual([
      firstId,
      secondId,
    ]);
  });

  it('sends a pickup before the message that links to it', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    const refPickupId = await porter.recordPickup('101', NO_BIN);
    await porter.sendMessage({ refPickupId });

    await goOnline(porter);

    expect(listWritePaths(porter)).toEqual(['/pickups', '/messages']);
  });
});
