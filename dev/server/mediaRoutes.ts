import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Schemas } from '../../src/types/api';
import { Refusal, type Router } from './routing';
import type { ServerState } from './serverState';

export function serializePhoto(photoKey: string): Schemas['Photo'] {
  return {
    photoKey,
    url: `/media/${photoKey}?size=full`,
    thumbnailUrl: `/media/${photoKey}?size=thumbnail`,
  };
}

export function assertOwnPhotos(
  state: ServerState,
  photoKeys: string[],
  userId: string,
): void {
  for (const photoKey of photoKeys) {
    if (state.photos.get(photoKey)?.uploaderId !== userId) {
      throw new Refusal(
        422,
        'photo_not_found',
        `photoKey ${photoKey} is not an upload of user ${userId}`,
      );
    }
  }
}

export function addMediaRoutes(router: Router, state: ServerState): void {
  router.setRoute('post', '/media', async ({ request, authenticate }) => {
    const uploaderId = authenticate().id;
    // React Native's type declarations hide the standard `FormData` that Node returns.
    const form = (await request.formData()) as unknown as FormData;
    const file = form.get('file');
    if (!(file instanceof Blob)) {
      throw new Refusal(400, 'invalid_request', 'file is required');
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    const expectedDigest = form.get('sha256');
    const digest = bytesToHex(sha256(bytes));
    if (expectedDigest !== null && expectedDigest !== digest) {
      throw new Refusal(
        422,
        'checksum_mismatch',
        `sha256 is ${expectedDigest}, but file has ${digest}`,
      );
    }
    const photoKey = String(form.get('id') ?? crypto.randomUUID());
    state.photos.set(photoKey, { uploaderId, bytes });
    return { photoKey };
  });
}
