import type { PhotoFiles } from '../adapters/photoFiles';
import type { ApiClient } from '../services/apiClient';
import { ConnectionError, hasErrorCode } from '../services/apiErrors';
import { postRecord } from './postRecord';
import type { Queue } from './queue';
import type { QueueItem, SavedPhoto } from './queueItem';
import { PhotoMissingError } from './retryPolicy';

export interface SendContext {
  api: ApiClient;
  photoFiles: PhotoFiles;
  queue: Queue;
}

/** A proxy can answer 2xx too, so only a response that repeats the id is an acknowledgement. */
function assertAcknowledged(
  actualId: string | undefined,
  expectedId: string,
): void {
  if (actualId !== expectedId) {
    throw new ConnectionError(
      'unexpected_response',
      `the response has id ${actualId}, expected ${expectedId}`,
    );
  }
}

/** The server stores the photo with `photo.id` as its `photoKey`. */
async function uploadPhoto(
  { api, photoFiles }: SendContext,
  { id, relativePath }: SavedPhoto,
): Promise<void> {
  const response = await api.uploadFile('/media', {
    file: {
      uri: photoFiles.resolveUri(relativePath),
      name: `${id}.jpg`,
      mimeType: 'image/jpeg',
    },
    fields: { id, sha256: await photoFiles.calculateSha256(relativePath) },
  });
  assertAcknowledged(response.photoKey, id);
}

/** Returns `item` with a `photoKey` on each photo. Each key is saved, so a retry skips that upload. */
async function uploadPhotos(
  context: SendContext,
  item: QueueItem,
): Promise<QueueItem> {
  let { photos } = item;
  for (const photo of item.photos.filter(({ photoKey }) => photoKey === null)) {
    // A missing file can be on the server already, if a full disk lost the acknowledgement.
    if (await context.photoFiles.hasFile(photo.relativePath)) {
      await uploadPhoto(context, photo);
    }
    photos = photos.map(other =>
      other === photo ? { ...photo, photoKey: photo.id } : other,
    );
    await context.queue.saveProgress({ ...item, photos });
  }
  return { ...item, photos };
}

/** Makes the next attempt upload the photos again. The server deletes uploads that no record references. */
async function resetPhotoKeys(
  { photoFiles, queue }: SendContext,
  item: QueueItem,
): Promise<void> {
  const photos = item.photos.map(photo => ({ ...photo, photoKey: null }));
  await queue.saveProgress({ ...item, photos });
  for (const { id, relativePath } of photos) {
    if (!(await photoFiles.hasFile(relativePath))) {
      throw new PhotoMissingError(`the file of photo ${id} does not exist`);
    }
  }
}

/** Uploads the photos of `item`, then its record. Resolves when the server has acknowledged the record. */
export async function sendItem(
  context: SendContext,
  item: QueueItem,
): Promise<void> {
  const uploadedItem = await uploadPhotos(context, item);
  try {
    const { data } = await postRecord(context.api, uploadedItem);
    const recordId = item.type === 'clock_out' ? item.shiftId : item.id;
    assertAcknowledged(data?.id, recordId);
  } catch (error) {
    if (hasErrorCode(error, 'photo_not_found')) {
      await resetPhotoKeys(context, uploadedItem);
    }
    throw error;
  }
}
