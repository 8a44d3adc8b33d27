import type { KeyValueStorage } from '../adapters/keyValueStorage';
import { parseJson } from '../services/parseJson';
import { storedItemSchema, type StoredItem } from './queueItem';

export interface StoredQueue {
  /** In the order of recording. */
  items: StoredItem[];
  /** The number of values that this release cannot parse. They stay in storage. */
  unreadableCount: number;
}

/** One user's queue on disk, with one key per item. */
export interface QueueStorage {
  readItems(): Promise<StoredQueue>;
  /** Writes all items or none. */
  writeItems(items: StoredItem[]): Promise<void>;
  removeItems(items: StoredItem[]): Promise<void>;
}

export function createQueueStorage(
  storage: KeyValueStorage,
  userId: string,
): QueueStorage {
  const keyPrefix = `queue:${userId}:`;

  return {
    async readItems() {
      const allKeys = await storage.getAllKeys();
      const keys = allKeys.filter(key => key.startsWith(keyPrefix));
      const items = Object.values(await storage.getMany(keys))
        .flatMap(json => parseJson(json, storedItemSchema) ?? [])
        .sort((first, second) => first.sequence - second.sequence);
      return { items, unreadableCount: keys.length - items.length };
    },
    async writeItems(items) {
      // Parsing drops the fields that live in memory only, and refuses what could not be read back.
      const entries = items.map(item => [
        keyPrefix + item.id,
        JSON.stringify(storedItemSchema.parse(item)),
      ]);
      await storage.setMany(Object.fromEntries(entries));
    },
    removeItems: items =>
      storage.removeMany(items.map(item => keyPrefix + item.id)),
  };
}
