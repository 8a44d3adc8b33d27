import type { Dependencies } from '../../dependencies.ts';
import {
  MAX_ATTACHED_PHOTO_COUNT,
  MAX_PHOTO_BYTES,
} from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';
import type { Actor } from '../../features/auth/actor.ts';
import { convertPngToJpeg } from '../../features/media/jpeg.ts';
import { storePhoto } from '../../features/media/service.ts';
import { NO_DEVICE_INFO } from '../../http/deviceInfo.ts';

/** Stores the files of a form field and returns their photo keys, or null when one is refused. */
export async function storeAttachments(
  dependencies: Dependencies,
  actor: Actor,
  fieldValue: unknown,
): Promise<string[] | null> {
  // A file input without a selection submits one file without a name.
  const files = [fieldValue]
    .flat()
    .filter(value => value instanceof File)
    .filter(file => file.name);
  if (
    files.length > MAX_ATTACHED_PHOTO_COUNT ||
    files.some(file => file.size > MAX_PHOTO_BYTES)
  ) {
    return null;
  }
  try {
    const photoKeys = [];
    for (const file of files) {
      const upload = {
        content: await convertPngToJpeg(Buffer.from(await file.arrayBuffer())),
        fileName: file.name,
        fields: {},
      };
      photoKeys.push(
        await storePhoto(dependencies, actor, upload, NO_DEVICE_INFO),
      );
    }
    return photoKeys;
  } catch (error) {
    if (error instanceof ApiError) {
      return null;
    }
    throw error;
  }
}
