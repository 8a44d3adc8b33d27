import sharp from 'sharp';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listMessageBodies, postMessage } from '../support/messages.ts';
import { createJpeg } from '../support/photos.ts';
import { getPageText, signInToPortal } from '../support/portal.ts';
import { createOpenShift } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createThread() {
  const scenario = await createOpenShift(server);
  const propertyPath = `/portal/properties/${scenario.property.id}`;
  return {
    ...scenario,
    propertyPath,
    threadPath: `${propertyPath}/messages`,
    portal: await signInToPortal(server, scenario.manager),
  };
}

function buildForm(body: string, photos: Buffer[] = []): FormData {
  const form = new FormData();
  form.append('messageId', randomUUID());
  form.append('body', body);
  photos.forEach(content =>
    form.append('photos', new Blob([new Uint8Array(content)]), 'photo.jpg'),
  );
  return form;
}

it('counts a message as unread until the thread is opened', async () => {
  const { portal, porter, property, propertyPath, threadPath } =
    await createThread();
  await postMessage(porter, property);

  expect(await getPageText(portal, propertyPath)).toContain('Messages 1 new');
  expect(await getPageText(portal, threadPath)).not.toContain('Messages 1 new');
});

it('sends a form that is submitted twice once', async () => {
  const { portal, porter, property, threadPath } = await createThread();
  const form = buildForm('The gate code changed.');

  await portal.post(threadPath, form);
  await portal.post(threadPath, form);

  expect(await listMessageBodies(porter, property)).toEqual([
    'The gate code changed.',
  ]);
});

it('shows attached photos', async () => {
  const { portal, threadPath } = await createThread();

  await portal.post(
    threadPath,
    buildForm('', [await createJpeg(), await createJpeg()]),
  );

  expect(
    (await portal.get(threadPath)).body.match(/size=thumbnail/g),
  ).toHaveLength(2);
});

it('accepts a PNG screenshot', async () => {
  const { portal, threadPath } = await createThread();
  const png = await sharp(await createJpeg())
    .png()
    .toBuffer();

  await portal.post(threadPath, buildForm('', [Buffer.from(png)]));

  expect((await portal.get(threadPath)).body).toContain('size=thumbnail');
});

it('links the pickup that the query names', async () => {
  const { portal, shift, threadPath } = await createThread();
  const pickup = await shift.postPickup('101');

  await portal.post(
    `${threadPath}?refPickupId=${pickup.body.id}`,
    buildForm('Is this the right door?'),
  );

  expect(await getPageText(portal, threadPath)).toContain(
    'Is this the right door? Building 1 · Unit 101 · Collected, Jan 8',
  );
});

it('keeps the text when an attachment is not an image', async () => {
  const { portal, threadPath } = await createThread();

  const response = await portal.post(
    threadPath,
    buildForm('See this', [Buffer.from('plain text')]),
  );

  expect(response.status).toBe(400);
  expect(response.body).toMatch(/See this<\/textarea>.*id="photos-error"/);
});

it('refuses an empty message', async () => {
  const { portal, threadPath } = await createThread();

  const response = await portal.post(threadPath, buildForm(' '));

  expect(response.status).toBe(400);
  expect(response.body).toContain('id="body-error"');
});
