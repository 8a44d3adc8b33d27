import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { photos } from '../../database/schema/photos.ts';

type PhotoRow = typeof photos.$inferSelect;

/** Returns false when `photoKey` exists with another uploader or content. */
export async function upsertPhoto(
  executor: Executor,
  photo: PhotoRow,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(photos)
    .values(photo)
    .onConflictDoUpdate({
      target: photos.photoKey,
      set: { uploadedAt: photo.uploadedAt },
      setWhere: and(
        eq(photos.uploaderId, photo.uploaderId),
        eq(photos.sha256, photo.sha256),
      ),
    });
  return rowCount === 1;
}

export async function findStorageKey(
  executor: Executor,
  photoKey: string,
): Promise<string | undefined> {
  const [photo] = await executor
    .select({ storageKey: photos.storageKey })
    .from(photos)
    .where(eq(photos.photoKey, photoKey));
  return photo?.storageKey;
}

/** Returns those of `photoKeys` that `uploaderId` uploaded. */
export async function selectOwnPhotoKeys(
  executor: Executor,
  uploaderId: string,
  photoKeys: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ photoKey: photos.photoKey })
    .from(photos)
    .where(
      and(
        inArray(photos.photoKey, photoKeys),
        eq(photos.uploaderId, uploaderId),
      ),
    );
  return rows.map(row => row.photoKey);
}
