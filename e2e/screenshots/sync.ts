import { drawDoorstepSvg } from '../../server/dev/drawDoorstep';
import type { BaseItem, StoredItem } from '../../src/sync/queueItem';
import {
  captureScreen,
  connectApi,
  expect,
  readData,
  test,
  type Phone,
} from '../support';

const SHIFT_ID = crypto.randomUUID();
const PHOTO_PATH = 'photos/doorstep.jpg';
const LOCATION = { lat: 32.7767, lng: -96.797, accuracyM: 6, isMocked: false };

/** The server knows none of the ids, so it refuses every record and its data stays as seeded. */
function buildQueue(
  userId: string,
  pickupCount: number,
  propertyName: string,
): StoredItem[] {
  let sequence = 0;
  const buildBaseItem = (photoCount: number): BaseItem => ({
    version: 1,
    id: crypto.randomUUID(),
    userId,
    sequence: (sequence += 1),
    recordedAt: new Date(
      Date.parse('2027-01-08T02:30:00Z') + sequence * 40_000,
    ).toISOString(),
    property: { id: SHIFT_ID, name: propertyName, timezone: 'America/Chicago' },
    photos: Array.from({ length: photoCount }, () => ({
      id: crypto.randomUUID(),
      relativePath: PHOTO_PATH,
      photoKey: null,
    })),
    syncState: 'local',
    error: null,
    settledAt: null,
  });
  const buildUnit = (index: number) => ({
    id: crypto.randomUUID(),
    number: String(401 + (index % 40)),
    buildingId: String(Math.floor(index / 40)),
    buildingLabel: String(4 + Math.floor(index / 40)),
  });
  const buildPickup = (index: number): StoredItem => ({
    ...buildBaseItem(index === 1 ? 0 : 1),
    type: 'pickup',
    shiftId: SHIFT_ID,
    serviceDate: '2027-01-07',
    unit: buildUnit(index),
    revision: 1,
    status: index === 1 ? 'no_bin' : 'collected',
    reason: index === 1 ? 'nothing_at_door' : null,
    location: LOCATION,
  });
  return [
    {
      ...buildBaseItem(0),
      id: SHIFT_ID,
      type: 'clock_in',
      assignmentId: crypto.randomUUID(),
      location: LOCATION,
    },
    ...Array.from({ length: pickupCount }, (_, index) => buildPickup(index)),
    {
      ...buildBaseItem(1),
      type: 'issue',
      unit: buildUnit(2),
      issueType: 'debris',
      category: 'mattress',
      note: 'Mattress against the wall, blocking half the walkway.',
    },
    {
      ...buildBaseItem(0),
      type: 'clock_out',
      shiftId: SHIFT_ID,
      location: null,
    },
  ];
}

async function renderDoorstepJpeg({ page }: Phone): Promise<number[]> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(
    drawDoorstepSvg({ unitNumber: '401', subject: 'bin', seed: 1 }),
  );
  const jpeg = await drawingPage.locator('svg').screenshot({ type: 'jpeg' });
  await drawingPage.close();
  return [...jpeg];
}

/** Restarts the phone offline with a stored queue, and opens the Sync screen. */
async function openStoredQueue(
  phone: Phone,
  {
    pickupCount = 3,
    propertyName = 'Alder Creek',
    hasUnreadableItem = false,
  } = {},
): Promise<void> {
  const user = await readData((await connectApi('porter')).GET('/me'));
  const entries = Object.fromEntries(
    buildQueue(user.id, pickupCount, propertyName).map(item => [
      `queue:${user.id}:${item.id}`,
      JSON.stringify(item),
    ]),
  );
  if (hasUnreadableItem) {
    entries[`queue:${user.id}:unreadable`] = '{';
  }
  await phone.page.evaluate(
    async files => {
      const { photoFiles, storage } = window.phone.dependencies;
      await photoFiles.saveFile(
        photoFiles.writeCacheFile(Uint8Array.from(files.jpeg)),
        files.photoPath,
      );
      await storage.setMany(files.entries);
    },
    { entries, jpeg: await renderDoorstepJpeg(phone), photoPath: PHOTO_PATH },
  );
  await phone.updateSettings({ isOnline: false });
  await phone.restart();
  await phone.page.getByRole('button', { name: /to send/ }).click();
}

test('nothing to send', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  await phone.page.getByRole('button', { name: 'Synced' }).click();
  await captureScreen(phone, 'sync/empty');
});

test('a queue from offline to refused', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  const { page } = phone;
  await openStoredQueue(phone);
  await expect(page.getByText(/Next try in 0:0[1-3]/)).toBeVisible();
  await captureScreen(phone, 'sync/offline');

  const restoreShifts = await phone.failRoute('/shifts');
  const restoreMedia = await phone.failRoute('/media');
  const releaseShifts = await phone.holdRoute('/shifts');
  await phone.updateSettings({ isOnline: true });
  await captureScreen(phone, 'sync/sending');

  await releaseShifts();
  await captureScreen(phone, 'sync/server-problem');

  await Promise.all([restoreShifts(), restoreMedia()]);
  await page.getByRole('button', { name: /Send now|Retry all/ }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toHaveCount(2);
  await captureScreen(phone, 'sync/failed');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureScreen(phone, 'sync/discard-clock-in');

  await page.getByRole('button', { name: 'Keep it' }).click();
  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'sync/large-text');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(phone, 'sync/badge-failed');
});

test('a long queue with an unreadable item', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  await openStoredQueue(phone, {
    pickupCount: 2000,
    propertyName: 'The Reserve at Cañada Ridge',
    hasUnreadableItem: true,
  });
  await captureScreen(phone, 'sync/long-queue');

  await phone.page.mouse.move(180, 400);
  await phone.page.mouse.wheel(0, 100_000);
  await captureScreen(phone, 'sync/long-queue-scrolled');

  await phone.page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(phone, 'sync/badge-long-queue');
});

test('a deactivated account with unsent work', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  await openStoredQueue(phone);
  await phone.failRoute('/shifts');
  await phone.failRoute('/media');
  await phone.failRoute('/me', 403, 'account_deactivated');
  await phone.updateSettings({ isOnline: true });
  await phone.restart();
  await phone.page.getByText('was deactivated').waitFor();
  await captureScreen(phone, 'sync/deactivated');

  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(phone, 'sync/deactivated-sign-out');
});
