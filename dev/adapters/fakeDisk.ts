/** A map whose writes can be asynchronous. `Map` satisfies it. */
export interface DiskStore<Value> {
  get(key: string): Value | undefined;
  keys(): Iterable<string>;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
}

export type FileBytes = Uint8Array<ArrayBuffer>;

/** What survives an app restart. Pass one disk to two sets of fakes to simulate a restart. */
export interface FakeDisk {
  storageEntries: DiskStore<string>;
  keychainEntries: DiskStore<string>;
  /** The documents directory, by relative path. */
  documentFiles: DiskStore<FileBytes>;
}

export function createFakeDisk(): FakeDisk {
  return {
    storageEntries: new Map(),
    keychainEntries: new Map(),
    documentFiles: new Map(),
  };
}
