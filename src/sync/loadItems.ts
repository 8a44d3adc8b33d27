import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { AppDependencies } from '../adapters/appDependencies';
import { ignoreError } from '../services/ignoreError';
import { deletePhotoFiles } from './photoStore';
import type { StoredItem } from './queueItem';
import type { QueueStorage, StoredQueue } from './queueStorage';

/**
 * A synced or discarded item outlives every cached response that predates it, so a stale
 * response can neither hide a result nor cause the reuse of a revision.
 */
export const SETTLED_ITEM_LIFETIME_MS = hoursToMilliseconds(72);

function resetInterruptedUpload(item: StoredItem): StoredItem {
  return item.syncState === 'uploading'
    ? { ...item, syncState: 'local' }
    : item;
}

/** Reads the queue, and deletes the synced and discarded items that have expired. */
export async function loadItems(
  { clock, photoFiles }: Pick<AppDependencies, 'clock' | 'photoFiles'>,
  queueStorage: QueueStorage,
): Promise<StoredQueue> {
  const { items, unreadableCount } = await queueStorage.readItems();
  const cutoffMs = clock.getCurrentTime().getTime() - SETTLED_ITEM_LIFETIME_MS;
  const isExpired = ({ settledAt }: StoredItem): boolean =>
    settledAt !== null && Date.parse(settledAt) < cutoffMs;

  const expiredItems = items.filter(isExpired);
  await deletePhotoFiles(
    photoFiles,
    expiredItems.flatMap(item => item.photos),
  );
  await queueStorage.removeItems(expiredItems).catch(ignoreError);

  return {
    items: items.filter(item => !isExpired(item)).map(resetInterruptedUpload),
    unreadableCount,
  };
}
