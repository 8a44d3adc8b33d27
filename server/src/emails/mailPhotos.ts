import type { Dependencies } from '../dependencies.ts';
import { readPhoto } from '../features/media/service.ts';
import type { MailContent } from './mailContent.ts';

/** Reads thumbnails for a mail. Omits one that cannot be read, so that it does not hold back the mail. */
export async function readMailPhotos(
  dependencies: Dependencies,
  photos: { photoKey: string; caption: string }[],
): Promise<MailContent['photos']> {
  const mailPhotos = await Promise.all(
    photos.map(async ({ photoKey, caption }) => {
      try {
        const content = await readPhoto(dependencies, photoKey, 'thumbnail');
        return content && { content, caption };
      } catch (error) {
        dependencies.logger.warn({ error, photoKey }, 'reading a photo failed');
        return null;
      }
    }),
  );
  return mailPhotos.filter(photo => photo !== null);
}
