import { openDB, type IDBPDatabase } from 'idb';
import type { DiskStore, FakeDisk } from '../../adapters/fakeDisk';

const STORE_NAMES = ['storage', 'keychain', 'documents'] as const;

export interface BrowserDisk extends FakeDisk {
  deleteContents(): Promise<void>;
}

/** Returns a disk that reads from memory and writes through to IndexedDB. */
export async function openBrowserDisk(
  databaseName: string,
): Promise<BrowserDisk> {
  const database = await openDB(databaseName, 1, {
    upgrade: newDatabase =>
      STORE_NAMES.forEach(name => newDatabase.createObjectStore(name)),
  });

  return {
    storageEntries: await loadStore(database, 'storage'),
    keychainEntries: await loadStore(database, 'keychain'),
    documentFiles: await loadStore(database, 'documents'),
    async deleteContents() {
      await Promise.all(STORE_NAMES.map(name => database.clear(name)));
    },
  };
}

async function loadStore<Value>(
  database: IDBPDatabase,
  storeName: (typeof STORE_NAMES)[number],
): Promise<DiskStore<Value>> {
  const entries = new Map<string, Value>();
  for await (const cursor of database.transaction(storeName).store) {
    entries.set(String(cursor.key), cursor.value);
  }
  return {
    get: key => entries.get(key),
    keys: () => entries.keys(),
    async set(key, value) {
      await database.put(storeName, value, key);
      entries.set(key, value);
    },
    async delete(key) {
      await database.delete(storeName, key);
      entries.delete(key);
    },
  };
}
