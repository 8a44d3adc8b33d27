import sharp from 'sharp';
import { MAX_PHOTO_MEGAPIXELS } from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';

const LOGO_FORMATS = ['png', 'jpeg', 'webp'];
const MAX_LOGO_SIZE_PX = 512;

function rejectInvalidLogo(): never {
  throw new ApiError(
    'invalid_logo',
    `file must be a complete PNG, JPEG or WebP image of at most ${MAX_PHOTO_MEGAPIXELS} megapixels`,
  );
}

/** Re-encodes an uploaded logo as an upright PNG without metadata. */
export async function encodeLogo(content: Buffer): Promise<Buffer> {
  if (content.length === 0) {
    rejectInvalidLogo();
  }
  const image = sharp(content, {
    autoOrient: true,
    limitInputPixels: MAX_PHOTO_MEGAPIXELS * 1_000_000,
  });
  const { format } = await image.metadata().catch(rejectInvalidLogo);
  if (!LOGO_FORMATS.includes(format)) {
    rejectInvalidLogo();
  }
  return image
    .resize(MAX_LOGO_SIZE_PX, MAX_LOGO_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .png()
    .toBuffer()
    .catch(rejectInvalidLogo);
}
