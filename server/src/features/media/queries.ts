import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { photos } from '../../database/schema/photos.ts';

/** Returns the photo's `storageKey`, or null when `photoKey` exists with another uploader or content. */
export async function upsertPhoto(
  executor: Executor,
  photo: typeof photos.$inferInsert,
): Promise<string | null> {
  const [stored] = await executor
    .insert(photos)
    .values(photo)
    .onConflictDoUpdate({
      target: photos.photoKey,
      set: {
        uploadedAt: photo.uploadedAt,
        storageKey: sql`coalesce(${photos.storageKey}, excluded.storage_key)`,
      },
      setWhere: and(
        eq(photos.uploaderId, photo.uploaderId),
        eq(photos.sha256, photo.sha256),
      ),
    })
    .returning({ storageKey: photos.storageKey });
  return stored?.storageKey ?? null;
}

export async function findStorageKey(
  executor: Executor,
  photoKey: string,
): Promise<string | null | undefined> {
  const [photo] = await executor
    .select({ storageKey: photos.storageKey })
    .from(photos)
    .where(eq(photos.photoKey, photoKey));
  return photo?.storageKey;
}

/** Returns those of `photoKeys` that `uploaderId` uploaded after `uploadedAfter`. */
export async function selectOwnPhotoKeys(
  executor: Executor,
  uploaderId: string,
  photoKeys: string[],
  uploadedAfter: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ photoKey: photos.photoKey })
    .from(photos)
    .where(
      and(
        inArray(photos.photoKey, photoKeys),
        eq(photos.uploaderId, uploaderId),
        gt(photos.uploadedAt, uploadedAfter),
      ),
    );
  return rows.map(row => row.photoKey);
}
