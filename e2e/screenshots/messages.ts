import { captureScreen, expect, test } from '../support';
import { openThread, sendText } from '../support/messages';

test('threads', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureScreen(phone, 'messages/list');

  await openThread(phone, 'Alder Creek');
  await captureScreen(phone, 'messages/thread');

  await page.getByRole('button', { name: /Unit 204/ }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'messages/linked-pickup');

  await page.getByRole('button', { name: /Unit 204/ }).click();
  await page.getByRole('button', { name: 'Attach to a message' }).click();
  await captureScreen(phone, 'messages/draft-with-link');

  await page.getByRole('button', { name: 'Who can read this' }).click();
  await captureScreen(phone, 'messages/readers');
});

test('unsent messages', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  const { page } = phone;
  await openThread(phone, 'Alder Creek');
  await phone.waitForRequests();
  await phone.updateSettings({ isOnline: false });
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('The main gate is locked too.');
  await captureScreen(phone, 'messages/draft-with-photo');

  await sendText(phone, 'The main gate is locked too.');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await captureScreen(phone, 'messages/offline');

  await phone.failRoute('/media', 422, 'invalid_photo');
  await phone.updateSettings({ isOnline: true });
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScreen(phone, 'messages/failed');

  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'messages/thread-large-text');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(phone, 'messages/list-large-text');
});

test('thread states', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const restoreRoute = await phone.failRoute('/messages');
  const releaseRoute = await phone.holdRoute('/messages');
  await openThread(phone, 'The Reserve at Cañada Ridge');
  await captureScreen(phone, 'messages/thread-loading');

  await releaseRoute();
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'messages/thread-error');

  await restoreRoute();
  await phone.restart();
  await openThread(phone, 'The Reserve at Cañada Ridge');
  await captureScreen(phone, 'messages/thread-empty');
});

test('list states', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const { page } = phone;
  await phone.failRoute('/message-threads');
  const releaseRoute = await phone.holdRoute('/message-threads');
  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureScreen(phone, 'messages/list-loading');

  await releaseRoute();
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'messages/list-error');

  await phone.stubRoute('/message-threads', { items: [], nextCursor: null });
  await phone.restart();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureScreen(phone, 'messages/list-empty');
});
