import type { Clock } from '../adapters/clock';
import type { Backoff } from './backoff';
import type { PhotoStore } from './photoStore';
import type { QueueItem } from './queueItem';
import { classifyFailure, type Failure } from './retryPolicy';
import { sendItem, type SendContext } from './sendItem';
import {
  compareRetryOrder,
  compareSendOrder,
  selectNextItem,
} from './sendOrder';

export interface UploadWorker {
  /** Sends items until none is ready. It never rejects. */
  drain(): Promise<void>;
  isDraining(): boolean;
  stop(): void;
}

interface UploadWorkerOptions extends SendContext {
  clock: Clock;
  backoff: Backoff;
  photoStore: PhotoStore;
  /** Called when no further item is ready, with the items that were synced until then. */
  onDrained: (syncedItems: QueueItem[]) => void;
}

/** Sends one item at a time: on a slow link, parallel uploads would starve each other into timeouts. */
export function createUploadWorker(options: UploadWorkerOptions): UploadWorker {
  const { clock, queue, backoff, photoStore, onDrained } = options;
  const syncedItems: QueueItem[] = [];
  let lastDrain = Promise.resolve();
  let isDraining = false;
  let isStopped = false;

  function getNextItem(): QueueItem | null {
    if (isStopped || backoff.getPause()) {
      return null;
    }
    return selectNextItem(
      queue.unsentItems,
      backoff.hasLastAttemptFailed() ? compareRetryOrder : compareSendOrder,
    );
  }

  async function handleAcknowledgement(item: QueueItem): Promise<void> {
    const syncedItem: QueueItem = {
      ...item,
      syncState: 'synced',
      error: null,
      settledAt: clock.getCurrentTime().toISOString(),
    };
    backoff.recordResponse();
    syncedItems.push(syncedItem);
    await queue.saveProgress(syncedItem);
    await photoStore.retainPhotos(syncedItem);
  }

  async function handleFailure(
    item: QueueItem,
    failure: Failure,
  ): Promise<void> {
    if (failure.kind !== 'permanent') {
      backoff.recordFailure(item, failure);
      return;
    }
    backoff.recordResponse();
    await queue.saveProgress({
      ...item,
      syncState: 'failed',
      error: failure.error,
    });
  }

  async function attemptItem(readyItem: QueueItem): Promise<void> {
    const uploadingItem: QueueItem = { ...readyItem, syncState: 'uploading' };
    backoff.recordAttemptStart();
    queue.setItems([uploadingItem]);
    const failure = await sendItem(options, uploadingItem).then(
      () => null,
      classifyFailure,
    );
    // `sendItem` has replaced the item with one that has photo keys.
    const item = queue.items.get(readyItem.id);
    if (item && !isStopped) {
      await (failure
        ? handleFailure(item, failure)
        : handleAcknowledgement(item));
    }
  }

  async function sendReadyItems(): Promise<void> {
    isDraining = true;
    try {
      for (let item = getNextItem(); item; item = getNextItem()) {
        await attemptItem(item);
      }
    } finally {
      isDraining = false;
    }
    if (!isStopped) {
      onDrained(syncedItems.splice(0));
    }
  }

  return {
    drain() {
      if (!isDraining && !backoff.getPause()) {
        lastDrain = sendReadyItems();
      }
      return lastDrain;
    },
    isDraining: () => isDraining,
    stop() {
      isStopped = true;
    },
  };
}
