import { z } from 'zod';

import type { AppDependencies } from '../adapters/appDependencies';
import type { KeyValueStorage } from '../adapters/keyValueStorage';
import { isDraftKey } from '../services/draftKeys';
import { parseJson } from '../services/parseJson';
import { getPhotoDirectory } from './photoStore';
import { savedPhotoSchema, type SavedPhoto } from './queueItem';
import type { StoredQueue } from './queueStorage';

const draftPhotosSchema = z.object({ photos: z.array(savedPhotoSchema) });

async function listDraftPhotos(
  storage: KeyValueStorage,
  userId: string,
): Promise<SavedPhoto[]> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(key => isDraftKey(key, userId));
  return Object.values(await storage.getMany(keys)).flatMap(
    json => parseJson(json, draftPhotosSchema)?.photos ?? [],
  );
}

/**
 * Deletes the files that belong to no queue item and no draft. A kill between saving a photo and
 * writing its item leaves one. Nothing may be recorded until this settles.
 */
export async function deleteOrphanedPhotos(
  { photoFiles, storage }: Pick<AppDependencies, 'photoFiles' | 'storage'>,
  userId: string,
  { items, unreadableCount }: StoredQueue,
): Promise<void> {
  // Any file could belong to an unreadable item.
  if (unreadableCount > 0) {
    return;
  }
  const usedPhotos = [
    ...items.flatMap(item => item.photos),
    ...(await listDraftPhotos(storage, userId)),
  ];
  const usedPaths = new Set(usedPhotos.map(photo => photo.relativePath));
  const paths = await photoFiles.listFiles(getPhotoDirectory(userId));
  const orphanedPaths = paths.filter(path => !usedPaths.has(path));
  await Promise.all(orphanedPaths.map(path => photoFiles.deleteFile(path)));
}
