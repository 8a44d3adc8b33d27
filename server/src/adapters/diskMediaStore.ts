import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { mkdir, open, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createBatcher } from '../batching.ts';
import type { MediaStore } from './mediaStore.ts';

// The callback version allocates no FileHandle for each upload.
const writeFile = promisify(fs.writeFile);

function isMissingPathError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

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

/** Writes and fsyncs a file, creating its directory when that is missing. */
async function writeSyncedFile(
  filePath: string,
  content: Uint8Array,
): Promise<void> {
  try {
    await writeFile(filePath, content, { flush: true });
  } catch (error) {
    if (!isMissingPathError(error)) {
      throw error;
    }
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  }
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const syncDirectoryBatch = createBatcher((directories: string[]) =>
    Promise.all([...new Set(directories)].map(syncDirectory)),
  );
  return {
    async put(storageKey, content) {
      const filePath = path.join(rootDirectory, storageKey);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await writeSyncedFile(temporaryPath, content);
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncDirectoryBatch(path.dirname(filePath));
    },

    async get(storageKey) {
      try {
        return await readFile(path.join(rootDirectory, storageKey));
      } catch (error) {
        if (isMissingPathError(error)) {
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
