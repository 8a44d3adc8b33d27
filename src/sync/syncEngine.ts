import type { AppDependencies } from '../adapters/appDependencies';
import type { ApiClient } from '../services/apiClient';
import { ignoreError } from '../services/ignoreError';
import { createBackoff, type QueuePause } from './backoff';
import { deleteOrphanedPhotos } from './deleteOrphanedPhotos';
import { discardItem } from './discardItem';
import { loadItems } from './loadItems';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { createQueue } from './queue';
import type { ClockInItem, QueueItem } from './queueItem';
import { createQueueStorage } from './queueStorage';
import { createRecorder, type Recorder } from './recorder';
import { createUploadWorker } from './uploadWorker';

export interface SyncStatus {
  /** The records that the server has not acknowledged, failed ones included. */
  unsentCount: number;
  failedCount: number;
  unreadableCount: number;
  isSending: boolean;
  pause: QueuePause | null;
}

export interface SyncListener {
  /** The first call has every stored item. */
  onChanged(changedItems: QueueItem[], status: SyncStatus): void;
  onDrained(syncedItems: QueueItem[]): void;
}

/** The queue of one signed-in user. No method uses `this`. */
export interface SyncEngine
  extends Recorder, Pick<PhotoStore, 'savePhoto' | 'deleteUnusedPhotos'> {
  /** Ends every backoff and sends until no item is ready. It never rejects. */
  sendNow(): Promise<void>;
  /** Like `sendNow`, but it leaves a Retry-After in force. */
  drain(): Promise<void>;
  /** Queues failed items again, then calls `sendNow`. */
  retryItems(itemIds: string[]): Promise<void>;
  discardItem(itemId: string): Promise<void>;
  /** Returns the clock-ins recorded on this phone, except discarded ones. */
  listClockIns(): ClockInItem[];
  stop(): void;
}

interface SyncEngineOptions {
  dependencies: AppDependencies;
  userId: string;
  api: ApiClient;
  listener: SyncListener;
}

/** Resolves when the user's queue is loaded, and starts sending it. */
export async function startSyncEngine({
  dependencies,
  userId,
  api,
  listener,
}: SyncEngineOptions): Promise<SyncEngine> {
  const { appState, clock, connectivity, photoFiles, storage } = dependencies;
  const queueStorage = createQueueStorage(storage, userId);
  const storedQueue = await loadItems(dependencies, queueStorage);
  // A file that remains costs only disk space.
  await deleteOrphanedPhotos(dependencies, userId, storedQueue).catch(
    ignoreError,
  );
  const queue = createQueue(queueStorage, storedQueue.items);
  const photoStore = createPhotoStore(dependencies, userId, queue);
  const backoff = createBackoff({
    clock,
    queue,
    onPauseChanged: () => reportChange([]),
    onRetryDue: () => worker.drain(),
  });
  const worker = createUploadWorker({
    api,
    clock,
    photoFiles,
    queue,
    backoff,
    photoStore,
    onDrained(syncedItems) {
      reportChange([]);
      listener.onDrained(syncedItems);
    },
  });
  const recorder = createRecorder({
    dependencies,
    userId,
    queue,
    queueStorage,
    photoStore,
    onRecorded() {
      backoff.shortenPause();
      void worker.drain();
    },
  });

  function reportChange(changedItems: QueueItem[]): void {
    listener.onChanged(changedItems, {
      unsentCount: queue.unsentItems.size,
      failedCount: queue.getFailedCount(),
      unreadableCount: storedQueue.unreadableCount,
      isSending: worker.isDraining(),
      pause: backoff.getPause(),
    });
  }

  function sendNow(): Promise<void> {
    backoff.reset();
    return worker.drain();
  }

  function drain(): Promise<void> {
    const pause = backoff.getPause();
    // Android suspends the timer of a pause in the background, so the pause can outlast `retryAtMs`.
    const isRetryAfterInForce =
      pause?.isServerRequested &&
      pause.retryAtMs > clock.getCurrentTime().getTime();
    return isRetryAfterInForce ? worker.drain() : sendNow();
  }

  const subscriptions = [
    queue.subscribe(reportChange),
    connectivity.subscribe(isOnline => isOnline && drain()),
    appState.subscribe(isForeground => isForeground && drain()),
  ];
  reportChange([...queue.items.values()]);
  void worker.drain();

  return {
    ...recorder,
    savePhoto: photoStore.savePhoto,
    deleteUnusedPhotos: photoStore.deleteUnusedPhotos,
    sendNow,
    drain,
    async retryItems(itemIds) {
      const requeuedItems = itemIds
        .flatMap(itemId => queue.unsentItems.get(itemId) ?? [])
        .filter(item => item.syncState === 'failed')
        .map((item): QueueItem => ({
          ...item,
          syncState: 'local',
          error: null,
        }));
      await queue.saveProgress(...requeuedItems);
      await sendNow();
    },
    async discardItem(itemId) {
      await discardItem({ dependencies, queue, queueStorage }, itemId);
      void worker.drain();
    },
    listClockIns: () =>
      [...queue.items.values()]
        .filter(item => item.type === 'clock_in')
        .filter(item => item.syncState !== 'discarded'),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      worker.stop();
      queue.close();
      backoff.reset();
    },
  };
}
