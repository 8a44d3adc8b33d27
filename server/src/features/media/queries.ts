import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  bindRows,
  definePreparedQuery,
  isAnyPlaceholderId,
  selectBoundRows,
} from '../../database/preparedQueries.ts';
import { photos } from '../../database/schema/photos.ts';

const prepareUpsertPhoto = definePreparedQuery('upsert_photo', executor =>
  executor
    .insert(photos)
    .select(selectBoundRows(photos))
    .onConflictDoUpdate({
      target: photos.photoKey,
      set: {
        uploadedAt: sql`excluded.uploaded_at`,
        storageKey: sql`coalesce(${photos.storageKey}, excluded.storage_key)`,
      },
      setWhere: sql`(${photos.uploaderId}, ${photos.sha256}) = (excluded.uploader_id, excluded.sha256)`,
    })
    .returning({ storageKey: photos.storageKey }),
);

/** Returns the photo's `storageKey`, or null when `photoKey` exists with another uploader or content. */
export async function upsertPhoto(
  executor: Executor,
  photo: typeof photos.$inferSelect,
): Promise<string | null> {
  const [stored] = await prepareUpsertPhoto(executor).execute(
    bindRows([photo]),
  );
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

const prepareOwnPhotoKeys = definePreparedQuery('own_photo_keys', executor =>
  executor
    .select({ photoKey: photos.photoKey })
    .from(photos)
    .where(
      and(
        isAnyPlaceholderId(photos.photoKey, 'photoKeys'),
        eq(photos.uploaderId, sql.placeholder('uploaderId')),
        gt(photos.uploadedAt, sql.placeholder('uploadedAfter')),
      ),
    ),
);

/** Returns those of `photoKeys` that `uploaderId` uploaded after `uploadedAfter`. */
export async function selectOwnPhotoKeys(
  executor: Executor,
  uploaderId: string,
  photoKeys: string[],
  uploadedAfter: Date,
): Promise<string[]> {
  const rows = await prepareOwnPhotoKeys(executor).execute({
    uploaderId,
    photoKeys,
    uploadedAfter,
  });
  return rows.map(row => row.photoKey);
}
