import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { parseDevConfig } from '../../dev/devConfig.ts';
import { createDiskMediaStore } from '../../src/adapters/diskMediaStore.ts';
import { createS3MediaStore } from '../../src/adapters/s3MediaStore.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'nightround-store-'));
afterAll(() => rm(directory, { recursive: true }));

const implementations = [
  {
    name: 'disk',
    store: createDiskMediaStore(directory),
    // The root is a file, so nothing can be stored below it.
    failingStore: createDiskMediaStore(import.meta.filename),
  },
];

// The S3 store is included when the S3_* variables are set, as .ci/run does.
const { media } = parseDevConfig(process.env);
if ('bucketUrl' in media) {
  implementations.push({
    name: 'S3',
    store: createS3MediaStore(media),
    failingStore: createS3MediaStore({
      ...media,
      secretAccessKey: 'incorrect',
    }),
  });
}

function createStorageKey(): string {
  return `contract/${randomUUID()}/photo.jpg`;
}

describe.each(implementations)(
  '$name media store',
  ({ store, failingStore }) => {
    it('returns the stored bytes', async () => {
      const storageKey = createStorageKey();
      const content = randomBytes(250_000);

      await store.put(storageKey, content);

      expect((await store.get(storageKey))?.equals(content)).toBe(true);
    });

    it('replaces an existing object', async () => {
      const storageKey = createStorageKey();
      await store.put(storageKey, Buffer.from('first version'));

      await store.put(storageKey, Buffer.from('second'));

      expect(await store.get(storageKey)).toEqual(Buffer.from('second'));
    });

    it('returns null for a missing object', async () => {
      expect(await store.get(createStorageKey())).toBeNull();
    });

    it('deletes an object', async () => {
      const storageKey = createStorageKey();
      await store.put(storageKey, Buffer.from('photo'));

      await store.delete(storageKey);

      expect(await store.get(storageKey)).toBeNull();
    });

    it('deletes a missing object without an error', async () => {
      await expect(store.delete(createStorageKey())).resolves.toBeUndefined();
    });

    it('rejects a write that fails', async () => {
      await expect(
        failingStore.put(createStorageKey(), Buffer.from('photo')),
      ).rejects.toThrow();
    });

    it('rejects a read that fails instead of reporting a missing object', async () => {
      await expect(failingStore.get(createStorageKey())).rejects.toThrow();
    });
  },
);
