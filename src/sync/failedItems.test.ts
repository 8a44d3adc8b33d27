import type { Fault } from '../../dev/server/faults';
import { buildAssignment } from '../../test/factories';
import {
  goOffline,
  goOnline,
  listWritePaths,
  startTestPorter,
} from '../../test/testPorter';

const REFUSAL: Fault = {
  type: 'refuse',
  status: 404,
  code: 'not_found',
  message: 'the record does not exist',
};

async function failFirstPickup() {
  const porter = await startTestPorter();
  porter.server.injectFault(REFUSAL, { path: '/pickups', count: 1 });
  const failedId = await porter.recordPickup('101');
  await porter.getEngine().drain();
  return { porter, failedId };
}

async function failClockIn() {
  const porter = await startTestPorter(buildAssignment());
  porter.server.injectFault(REFUSAL, { path: '/shifts', count: 1 });
  const failedId = await porter.clockIn();
  await porter.recordPickup('101');
  await porter.clockOut();
  await porter.getEngine().drain();
  return { porter, failedId };
}

describe('a refused pickup', () => {
  it("keeps its photo and the server's message across a restart", async () => {
    const { porter } = await failFirstPickup();

    const restarted = await porter.restart();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(restarted.listUnsentItems()).toMatchObject([
      {
        syncState: 'failed',
        error: { code: 'not_found', message: 'the record does not exist' },
      },
    ]);
    expect(restarted.countPhotoFiles()).toBe(1);
  });

  it.each([
    ['another unit', '102'],
    ['a retake of the same unit', '101'],
  ])('does not block %s', async (_description, unitNumber) => {
    const { porter } = await failFirstPickup();

    const id = await porter.recordPickup(unitNumber);
    await jest.advanceTimersByTimeAsync(0);

    expect([...porter.server.state.pickups.keys()]).toEqual([id]);
  });

  it('is sent on Retry', async () => {
    const { porter, failedId } = await failFirstPickup();

    await porter.getEngine().retryItems([failedId]);

    expect([...porter.server.state.pickups.keys()]).toEqual([failedId]);
  });

  it.each([false, true])(
    'is gone with its photo after Discard (storage full: %s)',
    async isStorageFull => {
      const { porter, failedId } = await failFirstPickup();
      porter.dependencies.photoFiles.setStorageFull(isStorageFull);

      await porter.getEngine().discardItem(failedId);

      const restarted = await porter.restart(goOffline);
      expect(restarted.listUnsentItems()).toEqual([]);
      expect(restarted.countPhotoFiles()).toBe(0);
    },
  );

  it('does not free its revision on Discard', async () => {
    const { porter, failedId } = await failFirstPickup();
    await porter.getEngine().discardItem(failedId);
    const restarted = await porter.restart(goOffline);

    await restarted.recordPickup('101');

    expect(restarted.listUnsentItems()).toMatchObject([{ revision: 2 }]);
  });

  it('releases a message that links to it on Discard', async () => {
    const { porter, failedId } = await failFirstPickup();
    const messageId = await porter.sendMessage({ refPickupId: failedId });

    await porter.getEngine().discardItem(failedId);
    await jest.advanceTimersByTimeAsync(0);

    expect(porter.server.requests.at(-1)?.body).toMatchObject({
      id: messageId,
      refPickupId: null,
    });
  });
});

describe('a refused clock-in', () => {
  it("blocks its shift's records and nothing else", async () => {
    const { porter } = await failClockIn();

    await porter.sendMessage();
    await jest.advanceTimersByTimeAsync(0);

    expect(listWritePaths(porter)).toEqual(['/shifts', '/messages']);
  });

  it("releases its shift's records on Retry", async () => {
    const { porter, failedId } = await failClockIn();

    await porter.getEngine().retryItems([failedId]);

    expect(porter.server.state.pickups.size).toBe(1);
    expect(porter.server.state.shifts.get(failedId)?.status).toBe('closed');
  });

  it("takes only its shift's records with it on Discard", async () => {
    const { porter, failedId } = await failClockIn();
    goOffline(porter);
    await porter.submitIssue();

    await porter.getEngine().discardItem(failedId);

    expect(porter.listUnsentItems()).toMatchObject([{ type: 'issue' }]);
    expect(porter.countPhotoFiles()).toBe(1);
  });
});

describe('an item that was not refused', () => {
  it('cannot be discarded', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    const id = await porter.recordPickup('101');

    await porter.getEngine().discardItem(id);

    expect(porter.getStatus().unsentCount).toBe(1);
  });

  it('fails with photo_missing when its file has disappeared', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    await porter.recordPickup('101');
    await jest.advanceTimersByTimeAsync(0);
    const { documentFiles } = porter.dependencies.disk;
    [...documentFiles.keys()].forEach(path => documentFiles.delete(path));

    await goOnline(porter);

    expect(porter.listUnsentItems()).toMatchObject([
      { syncState: 'failed', error: { code: 'photo_missing' } },
    ]);
  });
});
