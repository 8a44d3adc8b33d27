import type { KeyValueStorage } from '../../src/adapters/keyValueStorage';
import type { SecureStorage } from '../../src/adapters/secureStorage';
import type { DiskStore } from './fakeDisk';

export function createFakeKeyValueStorage(
  entries: DiskStore<string>,
  assertFreeSpace: () => void,
): KeyValueStorage {
  async function setMany(newEntries: Record<string, string>): Promise<void> {
    assertFreeSpace();
    await Promise.all(
      Object.entries(newEntries).map(([key, value]) => entries.set(key, value)),
    );
  }

  async function removeMany(keys: string[]): Promise<void> {
    await Promise.all(keys.map(key => entries.delete(key)));
  }

  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany,
    removeMany,
  };
}

export interface FakeSecureStorage extends SecureStorage {
  failNextRead(): void;
}

export function createFakeSecureStorage(
  entries: DiskStore<string>,
  assertFreeSpace: () => void,
): FakeSecureStorage {
  let shouldFailNextRead = false;
  return {
    async getItem(key) {
      if (shouldFailNextRead) {
        shouldFailNextRead = false;
        throw new Error(`keychain read of "${key}" failed`);
      }
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      assertFreeSpace();
      await entries.set(key, value);
    },
    async removeItem(key) {
      await entries.delete(key);
    },
    failNextRead() {
      shouldFailNextRead = true;
    },
  };
}
