import type { FakeDependencies } from '../../dev/adapters/createFakeDependencies';
import { buildUser } from '../../test/factories';
import { signIn } from '../../test/testPhone';
import {
  goOffline,
  goOnline,
  listWritePaths,
  startTestPorter,
} from '../../test/testPorter';
import { StorageFullError } from '../adapters/storageFullError';
import { CACHE_LIFETIME_MS } from '../services/queryClient';
import { SETTLED_ITEM_LIFETIME_MS } from './loadItems';
import { RETAINED_ITEM_COUNT } from './photoStore';

/** Simulates a kill: operation number `operationCount` takes effect, but neither it nor a later one returns. */
function freezeAfterOperations(
  { http, photoFiles, storage }: FakeDependencies,
  operationCount: number,
): void {
  let remainingCount = operationCount;
  function wrapOperation<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ) {
    return (...args: Args): Promise<Result> => {
      remainingCount -= 1;
      if (remainingCount === 0) {
        void operation(...args);
      }
      return remainingCount > 0 ? operation(...args) : new Promise(() => {});
    };
  }
  photoFiles.saveFile = wrapOperation(photoFiles.saveFile);
  storage.setMany = wrapOperation(storage.setMany);
  http.uploadFile = wrapOperation(http.uploadFile);
  http.fetch = wrapOperation(http.fetch);
}

describe('when the app is killed', () => {
  it.each([
    ['the item is stored', 2],
    ['the access token is refreshed', 3],
    ['the photo is uploaded', 4],
    ['the photoKey is stored', 5],
    ['the pickup is posted', 6],
    ['the acknowledgement is stored', 7],
  ])(
    'delivers a confirmed pickup once, with its photo, after %s',
    async (_step, operationCount) => {
      const porter = await startTestPorter();
      freezeAfterOperations(porter.dependencies, operationCount);
      void porter.recordPickup('101');
      await jest.advanceTimersByTimeAsync(0);

      const restarted = await porter.restart();
      await jest.advanceTimersByTimeAsync(0);

      const { pickups, photos } = porter.server.state;
      expect(pickups.size).toBe(1);
      expect([...pickups.values()].map(pickup => pickup.photoKey)).toEqual([
        ...photos.keys(),
      ]);
      expect(restarted.getStatus().unsentCount).toBe(0);
    },
  );
});

describe('queued photos', () => {
  it.each(['clearCacheDirectory', 'moveDocumentsDirectory'] as const)(
    'upload after %s',
    async changeFileSystem => {
      const porter = await startTestPorter();
      goOffline(porter);
      await porter.recordPickup('101');

      porter.dependencies.photoFiles[changeFileSystem]();
      await goOnline(porter);

      expect(porter.server.state.photos.size).toBe(1);
    },
  );

  it('stay on the phone until their records are acknowledged', async () => {
    const porter = await startTestPorter();
    const pickupCount = RETAINED_ITEM_COUNT + 3;
    porter.server.injectFault({ type: 'lose_response' }, { path: '/pickups' });
    for (let count = 0; count < pickupCount; count += 1) {
      await porter.recordPickup('101');
    }
    await jest.advanceTimersByTimeAsync(600_000);
    expect(porter.countPhotoFiles()).toBe(pickupCount);

    porter.server.clearFaults();
    await porter.getEngine().sendNow();
    expect(porter.countPhotoFiles()).toBe(RETAINED_ITEM_COUNT);
  });
});

describe('when storage is full', () => {
  it('rejects a pickup with StorageFullError and records nothing', async () => {
    const porter = await startTestPorter();
    const photoUri = porter.capturePhoto();
    porter.dependencies.photoFiles.setStorageFull(true);

    await expect(
      porter.recordPickup('101', { photoUri }),
    ).rejects.toBeInstanceOf(StorageFullError);
    expect(porter.listUnsentItems()).toEqual([]);
  });

  it('leaves no photo behind when only the item does not fit', async () => {
    const porter = await startTestPorter();
    porter.dependencies.storage.setMany = () =>
      Promise.reject(new StorageFullError());

    await expect(porter.recordPickup('101')).rejects.toBeInstanceOf(
      StorageFullError,
    );
    expect(porter.countPhotoFiles()).toBe(0);
  });

  it('uploads after a token refresh whose result it cannot store', async () => {
    const porter = await startTestPorter();
    goOffline(porter);
    await porter.recordPickup('101');
    porter.server.expireAccessTokens();
    porter.dependencies.photoFiles.setStorageFull(true);

    await goOnline(porter);

    expect(porter.server.state.pickups.size).toBe(1);
  });

  it('uploads and frees space, and fails no item after a restart', async () => {
    const porter = await startTestPorter();
    const pickupCount = RETAINED_ITEM_COUNT + 3;
    goOffline(porter);
    for (let count = 0; count < pickupCount; count += 1) {
      await porter.recordPickup('101');
    }
    porter.dependencies.photoFiles.setStorageFull(true);

    await goOnline(porter);
    expect(porter.countPhotoFiles()).toBe(RETAINED_ITEM_COUNT);

    const restarted = await porter.restart();
    await restarted.getEngine().drain();
    expect(restarted.getStatus().unsentCount).toBe(0);
    expect(porter.server.state.pickups.size).toBe(pickupCount);
  });
});

describe('stored items', () => {
  it.each([
    ['truncated', '{"version":1,"id":'],
    ['of a later version', '{"version":2}'],
  ])(
    'reports an item that is %s, keeps it and sends the others',
    async (_description, value) => {
      const porter = await startTestPorter();
      const { storage } = porter.dependencies;
      const key = `queue:${porter.user.id}:unreadable`;
      goOffline(porter);
      await storage.setItem(key, value);
      await porter.recordPickup('101');

      const restarted = await porter.restart();
      await restarted.getEngine().drain();

      expect(restarted.getStatus().unreadableCount).toBe(1);
      expect(await storage.getItem(key)).toBe(value);
      expect(porter.server.state.pickups.size).toBe(1);
    },
  );

  it('deletes an expired synced item and keeps an unsent one of the same age', async () => {
    const porter = await startTestPorter();
    await porter.recordPickup('101');
    await porter.getEngine().drain();
    goOffline(porter);
    const unsentId = await porter.recordPickup('102');

    jest.setSystemTime(Date.now() + SETTLED_ITEM_LIFETIME_MS + 1);
    await porter.restart(goOffline);

    const keys = await porter.dependencies.storage.getAllKeys();
    expect(keys.filter(key => key.startsWith('queue:'))).toEqual([
      `queue:${porter.user.id}:${unsentId}`,
    ]);
    expect(porter.countPhotoFiles()).toBe(1);
  });

  it('keeps a synced item longer than any cached response', () => {
    expect(SETTLED_ITEM_LIFETIME_MS).toBeGreaterThan(CACHE_LIFETIME_MS);
  });
});

describe('when a user signs out with queued work', () => {
  async function signOutWithQueuedPickup() {
    const porter = await startTestPorter();
    goOffline(porter);
    await porter.recordPickup('101');
    await porter.services.auth.signOut();
    await goOnline(porter);
    await signIn(porter, buildUser());
    await porter.getEngine().sendNow();
    return porter;
  }

  it('neither shows it to the next user nor sends it', async () => {
    const porter = await signOutWithQueuedPickup();

    expect(porter.listUnsentItems()).toEqual([]);
    expect(listWritePaths(porter)).toEqual([]);
  });

  it('sends it when its owner signs in again', async () => {
    const porter = await signOutWithQueuedPickup();

    await porter.services.auth.signOut();
    await signIn(porter, porter.user);
    await jest.advanceTimersByTimeAsync(0);

    expect([...porter.server.state.pickups.values()]).toMatchObject([
      { porterId: porter.user.id },
    ]);
  });
});
