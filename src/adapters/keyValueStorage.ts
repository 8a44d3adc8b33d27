/** Persistent storage for non-secret values. Keep each value well under 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects with `StorageFullError` when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. Rejects with `StorageFullError` when the disk is full. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
