import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { photos } from '../../src/database/schema/photos.ts';
import { MAX_PHOTO_BYTES } from '../../src/domain/limits.ts';
import { createSession } from '../../src/features/auth/service.ts';
import { readPhoto } from '../../src/features/media/service.ts';
import {
  buildUploadForm,
  countMediaFiles,
  createJpeg,
  uploadPhoto,
} from '../support/photos.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const NOTHING_STORED = { rowCount: 0, fileCount: 0 };

async function countStoredPhotos() {
  return {
    rowCount: await server.database.$count(photos),
    fileCount: await countMediaFiles(server),
  };
}

async function readMetadata(photoKey: string) {
  return sharp(
    (await readPhoto(server, photoKey, 'full')) ?? undefined,
  ).metadata();
}

describe('POST /media', () => {
  it('stores the app version and device model', async () => {
    const { porter } = await createScenario(server);

    await uploadPhoto(
      porter.client.withHeaders({
        'X-App-Version': '1.2.0',
        'X-Device-Model': 'Pixel 8a',
      }),
    );

    expect(await server.database.select().from(photos)).toMatchObject([
      { appVersion: '1.2.0', deviceModel: 'Pixel 8a' },
    ]);
  });

  it('stores ten identical parallel uploads once', async () => {
    const { porter } = await createScenario(server);
    const id = randomUUID();
    const form = buildUploadForm(await createJpeg(), { id });

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => porter.client.post('/media', form)),
    );

    expect(responses.map(response => response.body.photoKey)).toEqual(
      Array(10).fill(id),
    );
    expect(await countStoredPhotos()).toEqual({ rowCount: 1, fileCount: 1 });
  });

  it('removes EXIF data', async () => {
    const { porter } = await createScenario(server);
    const jpeg = await sharp(await createJpeg())
      .withExif({ IFD0: { Artist: 'Luis' } })
      .toBuffer();

    const photoKey = await uploadPhoto(porter.client, jpeg);

    expect(await readMetadata(photoKey)).not.toHaveProperty('exif');
  });

  it('applies the EXIF orientation before removing it', async () => {
    const { porter } = await createScenario(server);
    const jpeg = await sharp(await createJpeg(16, 12))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const photoKey = await uploadPhoto(porter.client, jpeg);

    expect(await readMetadata(photoKey)).toMatchObject({
      width: 12,
      height: 16,
    });
  });
});

describe('POST /media refusals', () => {
  const invalidUploads: {
    name: string;
    buildForm(jpeg: Buffer): FormData;
    expectedCode: string;
  }[] = [
    {
      name: 'a file that is not a JPEG',
      buildForm: () => buildUploadForm(Buffer.from('<svg/>')),
      expectedCode: 'unsupported_media_type',
    },
    {
      name: 'a truncated JPEG',
      buildForm: jpeg => buildUploadForm(jpeg.subarray(0, -20)),
      expectedCode: 'invalid_photo',
    },
    {
      name: 'a JPEG with an invalid Huffman table',
      buildForm: jpeg => {
        const codeCountsOffset = jpeg.indexOf(Buffer.from([0xff, 0xc4])) + 5;
        return buildUploadForm(
          Buffer.from(jpeg).fill(200, codeCountsOffset, codeCountsOffset + 16),
        );
      },
      expectedCode: 'invalid_photo',
    },
    {
      name: 'a wrong checksum',
      buildForm: jpeg => buildUploadForm(jpeg, { sha256: '0'.repeat(64) }),
      expectedCode: 'checksum_mismatch',
    },
    {
      name: 'an id that is not a UUID',
      buildForm: jpeg => buildUploadForm(jpeg, { id: '../photo' }),
      expectedCode: 'invalid_request',
    },
    {
      name: 'a form without a file',
      buildForm: () => new FormData(),
      expectedCode: 'invalid_request',
    },
    {
      name: 'a file over 10 MB',
      buildForm: () => buildUploadForm(Buffer.alloc(MAX_PHOTO_BYTES + 1)),
      expectedCode: 'payload_too_large',
    },
  ];

  it.each(invalidUploads)(
    'refuses $name with $expectedCode',
    async ({ buildForm, expectedCode }) => {
      const { porter } = await createScenario(server);

      const response = await porter.client.post(
        '/media',
        buildForm(await createJpeg()),
      );

      expect(response.body.code).toBe(expectedCode);
      expect(await countStoredPhotos()).toEqual(NOTHING_STORED);
    },
  );

  it('names the limit for a photo over 50 megapixels', async () => {
    const { porter } = await createScenario(server);
    const jpeg = await createJpeg();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(8000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(8000, frameHeaderOffset + 7);

    const response = await porter.client.post('/media', buildUploadForm(jpeg));

    expect(response.body.message).toBe(
      'photo of 8000 x 8000 pixels exceeds the limit of 50 megapixels',
    );
  });

  it('keeps the first photo when its id is reused for other content', async () => {
    const { porter } = await createScenario(server);
    const firstJpeg = await createJpeg();
    const id = await uploadPhoto(porter.client, firstJpeg);

    const response = await porter.client.post(
      '/media',
      buildUploadForm(await createJpeg(), { id }),
    );

    expect(response.body.code).toBe('id_conflict');
    expect(await readPhoto(server, id, 'full')).toEqual(firstJpeg);
  });

  it('issues no key when the media store fails', async () => {
    const { porter } = await createScenario(server);
    server.mediaStore = {
      ...server.mediaStore,
      put: () => Promise.reject(new Error('ENOSPC')),
    };

    const response = await porter.client.post(
      '/media',
      buildUploadForm(await createJpeg()),
    );

    expect(response.status).toBe(500);
    expect(await countStoredPhotos()).toEqual(NOTHING_STORED);
  });

  it('stores nothing when the client disconnects before the closing boundary', async () => {
    const { porter } = await createScenario(server);
    const { accessToken } = await createSession(server, porter.id);
    const form = new Response(buildUploadForm(await createJpeg()));
    const body = Buffer.from(await form.arrayBuffer());
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        ...Object.fromEntries(form.headers),
        Authorization: `Bearer ${accessToken}`,
        'Content-Length': body.length,
      },
    });

    upload.write(body.subarray(0, -10), () => upload.socket?.end());

    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(400);
    expect(await countStoredPhotos()).toEqual(NOTHING_STORED);
  });
});

describe('disk media store', () => {
  it('leaves no partial file when a write fails', async () => {
    await mkdir(path.join(server.mediaDirectory, 'directory.jpg'), {
      recursive: true,
    });

    await expect(
      server.mediaStore.put('directory.jpg', await createJpeg()),
    ).rejects.toThrow();

    expect(await countStoredPhotos()).toEqual(NOTHING_STORED);
  });
});
