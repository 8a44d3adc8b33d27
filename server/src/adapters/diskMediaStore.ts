import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './mediaStore.ts';

/** Makes a rename inside `directory` durable. Windows cannot fsync a directory. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    async put(storageKey, content) {
      const filePath = path.join(rootDirectory, storageKey);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncDirectory(path.dirname(filePath));
    },

    async get(storageKey) {
      try {
        return await readFile(path.join(rootDirectory, storageKey));
      } catch (error) {
        if (
          error instanceof Error &&
          'code' in error &&
          error.code === 'ENOENT'
        ) {
          return null;
        }
        throw error;
      }
    },

    async delete(storageKey) {
      await rm(path.join(rootDirectory, storageKey), { force: true });
    },
  };
}
