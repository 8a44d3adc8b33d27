import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../keyValueStorage';
import { writeToDisk } from './writeToDisk';

/** SQLite before Android 12 allows 999 parameters in one statement. */
const MAX_KEYS_PER_QUERY = 500;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => writeToDisk(() => database.setItem(key, value)),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.fromEntries(
        results.flatMap(result => Object.entries(result)),
      );
    },
    setMany: entries => writeToDisk(() => database.setMany(entries)),
    async removeMany(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => database.removeMany(batch)),
      );
    },
  };
}
