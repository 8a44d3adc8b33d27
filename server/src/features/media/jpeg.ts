import sharp from 'sharp';
import { sumField } from '../../collections.ts';
import { MAX_PHOTO_MEGAPIXELS } from '../../domain/limits.ts';
import { ApiError } from '../../errors.ts';

const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;
const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const START_OF_SCAN_MARKER = 0xffda;
/** APP1 (EXIF and XMP), APP13 (IPTC) and COM. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const THUMBNAIL_SIZE_PX = 320;
const JPEG_QUALITY = 70;

function rejectUndecodablePhoto(): never {
  throw new ApiError('invalid_photo', 'file is a truncated or corrupt JPEG');
}

/** Removes metadata segments and trailing data without re-encoding the image. */
function stripMetadata(jpeg: Buffer): Buffer {
  const segments: Buffer[] = [START_OF_IMAGE];
  let offset = MARKER_LENGTH;
  while (
    offset + SEGMENT_HEADER_LENGTH <= jpeg.length &&
    jpeg.readUInt16BE(offset) !== START_OF_SCAN_MARKER
  ) {
    const segmentEnd =
      offset + MARKER_LENGTH + jpeg.readUInt16BE(offset + MARKER_LENGTH);
    if (!METADATA_MARKERS.includes(jpeg.readUInt16BE(offset))) {
      segments.push(jpeg.subarray(offset, segmentEnd));
    }
    offset = segmentEnd;
  }
  // sharp's metadata() reads only the header, so truncation is detected here.
  const imageEnd = jpeg.indexOf(END_OF_IMAGE, offset);
  if (imageEnd === -1) {
    rejectUndecodablePhoto();
  }
  segments.push(jpeg.subarray(offset, imageEnd + MARKER_LENGTH));
  const isUnchanged = sumField(segments, 'length') === jpeg.length;
  return isUnchanged ? jpeg : Buffer.concat(segments);
}

/** Validates an uploaded JPEG and returns it upright and without metadata. */
export async function sanitizeJpeg(content: Buffer): Promise<Buffer> {
  if (!content.subarray(0, MARKER_LENGTH).equals(START_OF_IMAGE)) {
    throw new ApiError('unsupported_media_type', 'file is not a JPEG');
  }
  const image = sharp(content, { limitInputPixels: false });
  const {
    width,
    height,
    orientation = 1,
  } = await image.metadata().catch(rejectUndecodablePhoto);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `photo of ${width} x ${height} pixels exceeds the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }
  if (orientation === 1) {
    return stripMetadata(content);
  }
  return image
    .autoOrient()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectUndecodablePhoto);
}

/** Converts a PNG, such as a screenshot, to a JPEG. Returns any other content unchanged. */
export async function convertPngToJpeg(content: Buffer): Promise<Buffer> {
  if (!content.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
    return content;
  }
  return sharp(content, { limitInputPixels: MAX_PIXEL_COUNT })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => {
      throw new ApiError(
        'invalid_photo',
        `PNG is corrupt or exceeds the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels`,
      );
    });
}

export async function createThumbnail(
  jpeg: Buffer,
): Promise<Buffer<ArrayBuffer>> {
  const thumbnail = await sharp(jpeg, { failOn: 'none' })
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return Buffer.from(thumbnail);
}
