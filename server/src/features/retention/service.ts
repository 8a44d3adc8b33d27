import { subDays } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { Actor } from '../auth/actor.ts';
import { UPLOAD_LIFETIME_DAYS } from '../media/queries.ts';
import { getThumbnailKey } from '../media/service.ts';
import * as queries from './queries.ts';
import { deletePhotoFilesJob, type PhotoRetention } from './schemas.ts';

export async function getPhotoRetention(
  { database }: Dependencies,
  actor: Actor,
): Promise<PhotoRetention> {
  return {
    retentionDays: await queries.findRetentionDays(database, actor.companyId),
  };
}

export async function updatePhotoRetention(
  { database, eventBus }: Dependencies,
  { companyId }: Actor,
  { retentionDays }: PhotoRetention,
): Promise<void> {
  if (retentionDays === null) {
    await queries.deletePolicy(database, companyId);
  } else {
    await queries.upsertPolicy(database, companyId, retentionDays);
  }
  eventBus.publish({ topic: 'company', companyId });
}

/** Repeats `processBatch` until it is empty. A job deletes each batch's files after its commit. */
async function processAllBatches(
  { database }: Dependencies,
  processBatch: (transaction: Executor) => Promise<queries.ProcessedPhoto[]>,
): Promise<void> {
  let photoCount;
  do {
    photoCount = await database.transaction(async transaction => {
      const photos = await processBatch(transaction);
      const storageKeys = photos.flatMap(photo => photo.storageKey ?? []);
      if (storageKeys.length > 0) {
        await enqueueJob(transaction, deletePhotoFilesJob, { storageKeys });
      }
      return photos.length;
    });
  } while (photoCount > 0);
}

/** Removes image files only. Records and figures stay as they are. */
export function expirePhotos(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  return processAllBatches(dependencies, transaction =>
    queries.expirePhotoBatch(transaction, now),
  );
}

/** The extra day excludes a race with a request that is attaching the upload to a record. */
export function deleteUnreferencedUploads(
  dependencies: Dependencies,
): Promise<void> {
  const cutoff = subDays(dependencies.clock.now(), UPLOAD_LIFETIME_DAYS + 1);
  return processAllBatches(dependencies, transaction =>
    queries.deleteUnreferencedBatch(transaction, cutoff),
  );
}

export async function deletePhotoFiles(
  { mediaStore }: Dependencies,
  { storageKeys }: { storageKeys: string[] },
): Promise<void> {
  for (const storageKey of storageKeys) {
    await Promise.all([
      mediaStore.delete(storageKey),
      mediaStore.delete(getThumbnailKey(storageKey)),
    ]);
  }
}
