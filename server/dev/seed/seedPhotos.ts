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

/** Stores `seed/<unit number>.jpg`, which all seeded pickups with that unit number share. */
export async function seedDoorstepPhotos(
  mediaStore: MediaStore,
  unitNumbers: string[],
): Promise<void> {
  await Promise.all(
    [...new Set(unitNumbers)].map(async unitNumber => {
      const jpeg = await renderDoorstepJpeg({
        unitNumber,
        subject: 'bin',
        seed: Number(unitNumber),
      });
      await mediaStore.put(`seed/${unitNumber}.jpg`, jpeg);
    }),
  );
}
