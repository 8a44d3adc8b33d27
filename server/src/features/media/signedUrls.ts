import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { Photo, PhotoSize, SignedQuery } from './schemas.ts';

/** A URL is constant within one period, so that clients can cache it, and expires one period later. */
export const SIGNING_PERIOD_SECONDS = 12 * 3600;

function calculateSignature(
  secret: string,
  photoKey: string,
  size: PhotoSize,
  expires: string,
): string {
  return createHmac('sha256', secret)
    .update(`media:${photoKey}:${size}:${expires}`)
    .digest('base64url');
}

/** Returns the signed URLs of a photo. The caller has checked that the reader may see it. */
export function signPhotoUrls(
  { config, clock }: Dependencies,
  photoKey: string,
): Photo {
  const periodIndex = Math.floor(
    clock.now().getTime() / 1000 / SIGNING_PERIOD_SECONDS,
  );
  const expires = String((periodIndex + 2) * SIGNING_PERIOD_SECONDS);
  const signUrl = (size: PhotoSize): string => {
    const signature = calculateSignature(
      config.signingSecret,
      photoKey,
      size,
      expires,
    );
    return `/media/${photoKey}?size=${size}&expires=${expires}&signature=${signature}`;
  };
  return { photoKey, url: signUrl('full'), thumbnailUrl: signUrl('thumbnail') };
}

export function verifySignedUrl(
  { config, clock }: Dependencies,
  photoKey: string,
  query: SignedQuery,
): void {
  const expected = Buffer.from(
    calculateSignature(
      config.signingSecret,
      photoKey,
      query.size,
      query.expires,
    ),
  );
  const actual = Buffer.from(query.signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError(
      'invalid_signature',
      'the media URL is unsigned or altered',
    );
  }
  if (Number(query.expires) * 1000 <= clock.now().getTime()) {
    throw new ApiError('invalid_signature', 'the media URL has expired');
  }
}
