import { createEmitter, type Unsubscribe } from '../adapters/subscription';
import { ignoreError } from '../services/ignoreError';
import {
  INITIAL_RETRY_STATE,
  isUnsent,
  type QueueItem,
  type StoredItem,
} from './queueItem';
import type { QueueStorage } from './queueStorage';

/** One user's items in memory. Items are immutable: a change replaces the item with the same `id`. */
export interface Queue {
  /** By id, in the order of recording. */
  items: ReadonlyMap<string, QueueItem>;
  /** The subset of `items` that is neither synced nor discarded. */
  unsentItems: ReadonlyMap<string, QueueItem>;
  getFailedCount(): number;
  /** Changes memory only. */
  setItems(items: QueueItem[]): void;
  /** Changes memory, then the disk. It never rejects. */
  saveProgress(...items: QueueItem[]): Promise<void>;
  subscribe(listener: (changedItems: QueueItem[]) => void): Unsubscribe;
  /** Ignores all later changes, since the user's next session owns the stored items. */
  close(): void;
}

export function createQueue(
  queueStorage: QueueStorage,
  storedItems: StoredItem[],
): Queue {
  const items = new Map<string, QueueItem>();
  const unsentItems = new Map<string, QueueItem>();
  const failedIds = new Set<string>();
  const changes = createEmitter<QueueItem[]>();
  let isClosed = false;

  function indexItem(item: QueueItem): void {
    items.set(item.id, item);
    if (isUnsent(item)) {
      unsentItems.set(item.id, item);
    } else {
      unsentItems.delete(item.id);
    }
    if (item.syncState === 'failed') {
      failedIds.add(item.id);
    } else {
      failedIds.delete(item.id);
    }
  }

  function setItems(changedItems: QueueItem[]): void {
    if (!isClosed && changedItems.length > 0) {
      changedItems.forEach(indexItem);
      changes.emit(changedItems);
    }
  }

  storedItems.forEach(item => indexItem({ ...item, ...INITIAL_RETRY_STATE }));

  return {
    items,
    unsentItems,
    getFailedCount: () => failedIds.size,
    setItems,
    async saveProgress(...changedItems) {
      if (isClosed) {
        return;
      }
      setItems(changedItems);
      // A full disk must not stop the uploads that free it. Every request is idempotent,
      // so a lost write costs only a replay after the next start.
      await queueStorage.writeItems(changedItems).catch(ignoreError);
    },
    subscribe: changes.subscribe,
    close() {
      isClosed = true;
    },
  };
}
