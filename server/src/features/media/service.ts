import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { DeviceInfo } from '../../http/deviceInfo.ts';
import type { FileUpload } from '../../http/fileUpload.ts';
import type { Actor } from '../auth/actor.ts';
import { createThumbnail, sanitizeJpeg } from './jpeg.ts';
import * as queries from './queries.ts';
import type { PhotoSize, PhotoUploadFields } from './schemas.ts';

export function getThumbnailKey(storageKey: string): string {
  return `thumbnails/${storageKey}`;
}

/** Unlike `createHash`, Web Crypto hashes outside the event loop. */
async function calculateSha256(content: Buffer): Promise<string> {
  return Buffer.from(await crypto.subtle.digest('SHA-256', content)).toString(
    'hex',
  );
}

/**
 * Returns a new key such as `photos/2027-01-08T03/<uuid>.jpg`. Each upload gets its own object,
 * so neither a reused id nor a pending deletion can affect it.
 */
function createStorageKey(uploadedAt: Date): string {
  const [utcHour] = uploadedAt.toISOString().split(':');
  return `photos/${utcHour}/${randomUUID()}.jpg`;
}

/** Stores a photo durably and returns its `photoKey`. Idempotent by `fields.id`. */
export async function storePhoto(
  { database, mediaStore, clock }: Dependencies,
  actor: Actor,
  { content, fields }: FileUpload<PhotoUploadFields>,
  { appVersion, deviceModel }: DeviceInfo,
): Promise<string> {
  const sha256 = await calculateSha256(content);
  if (fields.sha256 && fields.sha256 !== sha256) {
    throw new ApiError(
      'checksum_mismatch',
      `sha256 is ${fields.sha256}, but file has ${sha256}`,
    );
  }
  const photoKey = fields.id ?? randomUUID();
  const uploadedAt = clock.now();
  const storageKey = createStorageKey(uploadedAt);
  await mediaStore.put(storageKey, await sanitizeJpeg(content));
  const storedKey = await queries.upsertPhoto(database, {
    photoKey,
    uploaderId: actor.userId,
    storageKey,
    sha256,
    uploadedAt,
    appVersion,
    deviceModel,
    isReferenceConfirmed: false,
  });
  if (storedKey !== storageKey) {
    await mediaStore.delete(storageKey);
  }
  if (!storedKey) {
    throw new ApiError(
      'id_conflict',
      `id ${photoKey} belongs to a different photo`,
    );
  }
  return photoKey;
}

/** Returns the JPEG, or null when it does not exist. A thumbnail is created on first use. */
export async function readPhoto(
  { database, mediaStore }: Dependencies,
  photoKey: string,
  size: PhotoSize,
): Promise<Buffer<ArrayBuffer> | null> {
  const storageKey = await queries.findStorageKey(database, photoKey);
  if (!storageKey) {
    return null;
  }
  if (size === 'full') {
    return mediaStore.get(storageKey);
  }
  const thumbnailKey = getThumbnailKey(storageKey);
  const storedThumbnail = await mediaStore.get(thumbnailKey);
  if (storedThumbnail) {
    return storedThumbnail;
  }
  const jpeg = await mediaStore.get(storageKey);
  if (!jpeg) {
    return null;
  }
  const thumbnail = await createThumbnail(jpeg);
  await mediaStore.put(thumbnailKey, thumbnail);
  return thumbnail;
}

/** Returns true when the retention period has removed the photo's file. */
export async function isPhotoExpired(
  { database }: Dependencies,
  photoKey: string,
): Promise<boolean> {
  return (await queries.findStorageKey(database, photoKey)) === null;
}

export function createUnknownPhotoError(
  actor: Actor,
  photoKey: string,
): ApiError {
  return new ApiError(
    'photo_not_found',
    `photoKey ${photoKey} is not a recent upload of user ${actor.userId}`,
  );
}

/** Throws `photo_not_found` unless `actor` uploaded each of `photoKeys` within the upload lifetime. */
export async function assertOwnPhotos(
  executor: Executor,
  actor: Actor,
  photoKeys: string[],
  now: Date,
): Promise<void> {
  const ownKeys = await queries.selectOwnPhotoKeys(
    executor,
    actor.userId,
    photoKeys,
    now,
  );
  const unknownKey = photoKeys.find(photoKey => !ownKeys.includes(photoKey));
  if (unknownKey) {
    throw createUnknownPhotoError(actor, unknownKey);
  }
}
