import { and, eq, sql, type SQL } from 'drizzle-orm';
import { defineBatchedCall } from '../../batching.ts';
import type { Executor } from '../../database/connection.ts';
import {
  bindRows,
  definePreparedQuery,
  selectBoundRows,
} from '../../database/preparedQueries.ts';
import { photos } from '../../database/schema/photos.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';

type PhotoRow = typeof photos.$inferSelect;

const prepareUpsertPhotos = definePreparedQuery('upsert_photos', executor =>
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
    .returning({
      photoKey: photos.photoKey,
      uploaderId: photos.uploaderId,
      sha256: photos.sha256,
      storageKey: photos.storageKey,
    }),
);

const upsertPhotoBatch = defineBatchedCall(
  (executor: Executor, rows: PhotoRow[]) =>
    prepareUpsertPhotos(executor).execute(bindRows(rows)),
);

/** Returns the photo's `storageKey`, or null when `photoKey` exists with another uploader or content. */
export async function upsertPhoto(
  executor: Executor,
  photo: PhotoRow,
): Promise<string | null> {
  const stored = (await upsertPhotoBatch(executor, photo)).find(
    row =>
      row.photoKey === photo.photoKey &&
      row.uploaderId === photo.uploaderId &&
      row.sha256 === photo.sha256,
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

/** A record can refer to an upload for this long. After that, the client uploads the photo again. */
export const UPLOAD_LIFETIME_DAYS = 14;

/** Matches the `photos` that `uploaderId` uploaded within the upload lifetime. */
export function isOwnUpload(uploaderId: SQL | string, now: SQL | Date): SQL {
  return sql`(
    photos.uploader_id = ${uploaderId}
    and photos.uploaded_at > ${now}::timestamptz - make_interval(days => ${UPLOAD_LIFETIME_DAYS})
  )`;
}

export async function selectOwnPhotoKeys(
  executor: Executor,
  uploaderId: string,
  photoKeys: string[],
  now: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ photoKey: photos.photoKey })
    .from(photos)
    .where(
      and(isAnyId(photos.photoKey, photoKeys), isOwnUpload(uploaderId, now)),
    );
  return rows.map(row => row.photoKey);
}
