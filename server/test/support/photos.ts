import { randomBytes } from 'node:crypto';
import { mkdir, readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { TestClient } from './testClient.ts';
import type { TestServer } from './testServer.ts';

/** Returns a small JPEG that differs from every other. */
export function createJpeg(width = 16, height = 12): Promise<Buffer> {
  return sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  })
    .jpeg()
    .toBuffer();
}

export function buildUploadForm(
  content: Buffer,
  fields: Record<string, string> = {},
  fileName = 'photo.jpg',
): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([new Uint8Array(content)]), fileName);
  return form;
}

/** Returns the `photoKey`. */
export async function uploadPhoto(
  client: TestClient,
  jpeg?: Buffer,
): Promise<string> {
  const response = await client.post(
    '/media',
    buildUploadForm(jpeg ?? (await createJpeg())),
  );
  expect(response).toMatchObject({ status: 200 });
  return response.body.photoKey;
}

export async function countMediaFiles({
  mediaDirectory,
}: TestServer): Promise<number> {
  await mkdir(mediaDirectory, { recursive: true });
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}
