import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { PhotoFiles } from '../../src/adapters/photoFiles';
import { StorageFullError } from '../../src/adapters/storageFullError';
import type { DiskStore, FileBytes } from './fakeDisk';

export type FileUriFactory = (absolutePath: string, bytes: FileBytes) => string;

export interface FakeFileSystem extends PhotoFiles {
  /** Writes to the cache directory and returns the URI. */
  writeCacheFile(bytes: FileBytes): string;
  deleteCacheFile(uri: string): void;
  /** Throws when `uri` names no file. */
  readFile(uri: string): FileBytes;
  /** Makes file and key-value writes fail with `StorageFullError`. */
  setStorageFull(isFull: boolean): void;
  assertFreeSpace(): void;
  clearCacheDirectory(): void;
  /** Invalidates every URI resolved so far, as an iOS app update does. */
  moveDocumentsDirectory(): void;
}

export function createFakeFileSystem(
  documentFiles: DiskStore<FileBytes>,
  createFileUri: FileUriFactory = absolutePath => `file://${absolutePath}`,
): FakeFileSystem {
  const cacheFilesByUri = new Map<string, FileBytes>();
  const urisByRelativePath = new Map<string, string>();
  const relativePathsByUri = new Map<string, string>();
  let documentsDirectory = `/${crypto.randomUUID()}/Documents`;
  let isStorageFull = false;

  function assertFreeSpace(): void {
    if (isStorageFull) {
      throw new StorageFullError('ENOSPC: no space left on device');
    }
  }

  function resolveUri(relativePath: string): string {
    const absolutePath = `${documentsDirectory}/${relativePath}`;
    const bytes = documentFiles.get(relativePath);
    if (!bytes) {
      return (
        urisByRelativePath.get(relativePath) ??
        createFileUri(absolutePath, new Uint8Array())
      );
    }
    const uri =
      urisByRelativePath.get(relativePath) ??
      createFileUri(absolutePath, bytes);
    urisByRelativePath.set(relativePath, uri);
    relativePathsByUri.set(uri, relativePath);
    return uri;
  }

  function readFile(uri: string): FileBytes {
    const relativePath = relativePathsByUri.get(uri);
    const bytes = relativePath
      ? documentFiles.get(relativePath)
      : cacheFilesByUri.get(uri);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${uri}`);
    }
    return bytes;
  }

  return {
    assertFreeSpace,
    readFile,
    resolveUri,
    async saveFile(sourceUri, relativePath) {
      assertFreeSpace();
      await documentFiles.set(relativePath, readFile(sourceUri));
      cacheFilesByUri.delete(sourceUri);
    },
    hasFile: async relativePath =>
      documentFiles.get(relativePath) !== undefined,
    listFiles: async relativeDirectory =>
      [...documentFiles.keys()].filter(relativePath =>
        relativePath.startsWith(`${relativeDirectory}/`),
      ),
    calculateSha256: async relativePath =>
      bytesToHex(sha256(readFile(resolveUri(relativePath)))),
    async deleteFile(relativePath) {
      await documentFiles.delete(relativePath);
    },
    writeCacheFile(bytes) {
      assertFreeSpace();
      const uri = createFileUri(`/Caches/${crypto.randomUUID()}`, bytes);
      cacheFilesByUri.set(uri, bytes);
      return uri;
    },
    deleteCacheFile: uri => cacheFilesByUri.delete(uri),
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
    clearCacheDirectory: () => cacheFilesByUri.clear(),
    moveDocumentsDirectory() {
      documentsDirectory = `/${crypto.randomUUID()}/Documents`;
      urisByRelativePath.clear();
      relativePathsByUri.clear();
    },
  };
}
