import sharp from 'sharp';
import type { MediaStore } from '../../src/adapters/mediaStore.ts';
import { drawDoorstepSvg } from '../drawDoorstep.ts';

export function renderDoorstepJpeg(
  options: Parameters<typeof drawDoorstepSvg>[0],
): Promise<Buffer> {
  return sharp(Buffer.from(drawDoorstepSvg(options)))
    .jpeg()
    .toBuffer();
}

/**
 * Returns a media store that draws `seed/<unit number>.jpg` when it is read. All seeded pickups
 * with that unit number share the key.
 */
export function addSeededPhotos(mediaStore: MediaStore): MediaStore {
  return {
    ...mediaStore,
    async get(storageKey) {
      const unitNumber = /^seed\/(\d+)\.jpg$/.exec(storageKey)?.[1];
      if (!unitNumber) {
        return mediaStore.get(storageKey);
      }
      return Buffer.from(
        await renderDoorstepJpeg({
          unitNumber,
          subject: 'bin',
          seed: Number(unitNumber),
        }),
      );
    },
  };
}
