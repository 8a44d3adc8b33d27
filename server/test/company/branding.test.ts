import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { recordEventStream } from '../support/eventStream.ts';
import type { TestUser } from '../support/factories.ts';
import { buildUploadForm, createJpeg } from '../support/photos.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function saveColors(admin: TestUser, overrides: object = {}) {
  return admin.client.put('/company/branding', {
    primaryColor: '#22c55e',
    accentColor: '#FF0000',
    ...overrides,
  });
}

async function uploadLogo(admin: TestUser, content?: Buffer) {
  return admin.client.post(
    '/company/logo',
    buildUploadForm(content ?? (await createJpeg())),
  );
}

describe('colors', () => {
  it('are stored in uppercase', async () => {
    const { admin, porter } = await createScenario(server);

    await saveColors(admin);

    expect((await porter.client.get('/me')).body.company).toMatchObject({
      primaryColor: '#22C55E',
      accentColor: '#FF0000',
    });
  });

  it.each(['primaryColor', 'accentColor'])(
    'refuse a low-contrast %s, with its ratio and a suggestion',
    async field => {
      const { admin } = await createScenario(server);

      const response = await saveColors(admin, { [field]: '#111111' });

      expect(response).toMatchObject({
        status: 422,
        body: {
          code: 'low_contrast',
          message: `${field} #111111 has a contrast ratio of 1.01:1 against #0B0F14, below the minimum of 4.5:1 (#7B7B7B passes)`,
        },
      });
      expect((await admin.client.get('/me')).body.company).toMatchObject({
        primaryColor: '#FFA13D',
        accentColor: '#5AC8FA',
      });
    },
  );

  it.each(['white', '#FFF', '#FFFFFF;'])('refuse "%s"', async primaryColor => {
    const { admin } = await createScenario(server);

    expect((await saveColors(admin, { primaryColor })).status).toBe(400);
  });

  it('are announced to open apps', async () => {
    const { admin, porter } = await createScenario(server);
    const stream = await recordEventStream(porter.client);

    await saveColors(admin);

    await expect
      .poll(() => stream.changes)
      .toContainEqual({ topic: 'company', propertyId: null });
  });
});

describe('the logo', () => {
  it.each(['png', 'jpeg', 'webp'] as const)(
    'is converted from %s to a public PNG of at most 512 px',
    async format => {
      const { admin } = await createScenario(server);
      const image = await sharp(await createJpeg(1024, 64))
        .toFormat(format)
        .toBuffer();

      const { logoUrl } = (await uploadLogo(admin, image)).body;

      const response = await server.client.fetch(logoUrl);
      expect(
        await sharp(await response.arrayBuffer()).metadata(),
      ).toMatchObject({ format: 'png', width: 512, height: 32 });
    },
  );

  it('is deleted when another replaces it', async () => {
    const { admin } = await createScenario(server);
    const { logoUrl } = (await uploadLogo(admin)).body;

    await uploadLogo(admin);

    expect((await server.client.get(logoUrl)).status).toBe(404);
  });

  it('can be removed', async () => {
    const { admin } = await createScenario(server);
    await uploadLogo(admin);

    expect(
      (await admin.client.delete('/company/logo')).body.logoUrl,
    ).toBeNull();
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    [
      'an SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a truncated JPEG',
      async () => (await createJpeg(200, 200)).subarray(0, 2000),
    ],
  ])('stays when %s is uploaded', async (_title, createContent) => {
    const { admin } = await createScenario(server);
    const { logoUrl } = (await uploadLogo(admin)).body;

    expect((await uploadLogo(admin, await createContent())).body.code).toBe(
      'invalid_logo',
    );
    expect((await server.client.get(logoUrl)).status).toBe(200);
  });

  it('is refused above 2 MB, with the limit', async () => {
    const { admin } = await createScenario(server);

    expect(
      await uploadLogo(admin, Buffer.alloc(2 * 1024 * 1024 + 1)),
    ).toMatchObject({
      status: 413,
      body: { message: 'file exceeds the limit of 2 MB' },
    });
  });
});
