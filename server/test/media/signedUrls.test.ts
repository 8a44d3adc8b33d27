import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { signPhotoUrls } from '../../src/features/media/signedUrls.ts';
import { createJpeg, uploadPhoto } from '../support/photos.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createSignedPhoto(jpeg?: Buffer) {
  const { porter } = await createScenario(server);
  return signPhotoUrls(server, await uploadPhoto(porter.client, jpeg));
}

async function downloadFile(url: string): Promise<Buffer> {
  const response = await server.client.fetch(url);
  return Buffer.from(await response.arrayBuffer());
}

describe('GET /media/:photoKey', () => {
  it('serves the uploaded photo', async () => {
    const jpeg = await createJpeg();
    const { url } = await createSignedPhoto(jpeg);

    expect(await downloadFile(url)).toEqual(jpeg);
  });

  it('serves a thumbnail of 320 pixels', async () => {
    const { thumbnailUrl } = await createSignedPhoto(
      await createJpeg(600, 800),
    );

    const thumbnail = await downloadFile(thumbnailUrl);

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: 240,
      height: 320,
    });
  });

  it('serves a URL that was signed 12 hours earlier', async () => {
    const { url } = await createSignedPhoto();
    server.clock.advanceTime({ hours: 12 });

    expect(await server.client.get(url)).toMatchObject({ status: 200 });
  });

  it('refuses a URL that was signed 24 hours earlier', async () => {
    const { url } = await createSignedPhoto();
    server.clock.advanceTime({ hours: 24 });

    expect(await server.client.get(url)).toMatchObject({ status: 403 });
  });

  it.each([
    ['no signature', /\?.*/, ''],
    ['an altered expiry', /expires=/, 'expires=9'],
    ['an altered size', /size=full/, 'size=thumbnail'],
    ['an altered photoKey', /media\/.{8}/, 'media/00000000'],
  ])('refuses a URL with %s', async (_name, pattern, replacement) => {
    const { url } = await createSignedPhoto();

    const response = await server.client.get(url.replace(pattern, replacement));

    expect(response.body.code).toBe('invalid_signature');
  });
});
