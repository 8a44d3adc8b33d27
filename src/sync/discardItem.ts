import type { AppDependencies } from '../adapters/appDependencies';
import { deletePhotoFiles } from './photoStore';
import type { Queue } from './queue';
import type { QueueItem } from './queueItem';
import type { QueueStorage } from './queueStorage';
import { listShiftDependents } from './sendOrder';

interface DiscardContext {
  dependencies: Pick<AppDependencies, 'clock' | 'photoFiles'>;
  queue: Queue;
  queueStorage: QueueStorage;
}

/** Removes the links to `items` from unsent messages, which the server would otherwise refuse. */
async function unlinkMessages(queue: Queue, items: QueueItem[]): Promise<void> {
  for (const message of queue.unsentItems.values()) {
    if (
      message.type === 'message' &&
      items.some(item => item.id === message.refPickupId)
    ) {
      await queue.saveProgress({ ...message, refPickupId: null });
    }
  }
}

/** Discards a failed item with its photos. A clock-in takes its shift's pickups and clock-out with it. */
export async function discardItem(
  { dependencies: { clock, photoFiles }, queue, queueStorage }: DiscardContext,
  itemId: string,
): Promise<void> {
  const failedItem = queue.unsentItems.get(itemId);
  if (failedItem?.syncState !== 'failed') {
    return;
  }
  const items = [
    failedItem,
    ...listShiftDependents(queue.unsentItems.values(), failedItem),
  ];
  const settledAt = clock.getCurrentTime().toISOString();
  const discardedItems = items.map((item): QueueItem => ({
    ...item,
    syncState: 'discarded',
    photos: [],
    settledAt,
  }));
  // A full disk refuses the write and allows the removal.
  await queueStorage
    .writeItems(discardedItems)
    .catch(() => queueStorage.removeItems(items));
  await unlinkMessages(queue, items);
  queue.setItems(discardedItems);
  await deletePhotoFiles(
    photoFiles,
    items.flatMap(item => item.photos),
  );
}
