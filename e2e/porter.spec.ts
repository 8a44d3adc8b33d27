import type { Locator } from '@playwright/test';

import { connectApi, expect, readData, test } from './support';
import {
  findButton,
  loadRouteScenes,
  mapUnits,
  resumeOffline,
} from './support/porterScenes';

const SHUTTER_NAME = /^Take photo of unit/;
const NEXT_ROW_NAME = /^Unit \d+, Next/;

async function swipeRow(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  // While a closing sheet covers the row, `hover` retries and scrolls it under the sticky header.
  await expect(row.page().getByText('Choose a reason')).toHaveCount(0);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('row has no bounding box');
  }
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, {
    steps: 8,
  });
  await mouse.up();
}

test('pickups captured offline survive a restart and reach the dashboard', async ({
  openPhone,
}) => {
  const { property } = (await loadRouteScenes()).notStarted;
  const api = await connectApi('admin');
  const { collectedCount } = await readData(
    api.GET('/properties/{id}/progress', {
      params: { path: { id: property.id } },
    }),
  );
  const porter = await openPhone('porter');
  await findButton(porter, /^(Clock In|Resume)$/).click();
  await findButton(porter, /^Photo \d/).waitFor();
  await expect(findButton(porter, 'Synced')).toBeVisible();

  await porter.updateSettings({ isOnline: false });
  // The last building is far from the units that the seed and other tests record.
  await porter.page.getByRole('radio', { name: /^Building 10/ }).click();
  await findButton(porter, /^Unit 1\d\d, Pending/).click();
  for (let index = 0; index < 3; index += 1) {
    await findButton(porter, SHUTTER_NAME).click();
  }
  await expect(findButton(porter, SHUTTER_NAME)).toBeEnabled();
  await porter.restart();
  await expect(findButton(porter, '3 to send')).toBeVisible();

  await porter.updateSettings({ isOnline: true });
  await expect(findButton(porter, 'Synced')).toBeVisible();

  const admin = await openPhone('admin');
  await expect(findButton(admin, /Alder Creek/)).toContainText(
    `${collectedCount + 3} collected`,
  );

  for (const name of ['Resume', 'Clock Out', 'Clock out anyway']) {
    await findButton(porter, name).click();
  }
  await expect(porter.page.getByText('Everything has been sent')).toBeVisible();
});

test('the unit list shows the next unit when it opens and after the camera', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  // A teammate's name wraps at this width, so the rows differ in height.
  await phone.page.setViewportSize({ width: 360, height: 640 });
  const { buildOpenRoute } = await loadRouteScenes();
  await resumeOffline(
    phone,
    mapUnits(buildOpenRoute(92), ({ pickup }) => ({
      pickup: pickup && { ...pickup, porterId: 'teammate' },
    })),
  );
  await expect(findButton(phone, 'Unit 305, Next')).toBeInViewport({
    ratio: 1,
  });

  await phone.page.getByRole('radio', { name: /^Building 8/ }).click();
  await expect(findButton(phone, 'Unit 101, Pending')).toBeInViewport();
  await findButton(phone, 'Photo 305').click();
  await findButton(phone, 'No bin out').click();
  await findButton(phone, /Change$/).waitFor();
  await findButton(phone, 'Close camera').click();

  await expect(findButton(phone, 'Unit 306, Next')).toBeInViewport({
    ratio: 1,
  });
});

test('a swipe asks for the reason of its direction', async ({ openPhone }) => {
  const phone = await openPhone();
  await resumeOffline(phone, (await loadRouteScenes()).buildOpenRoute(0));

  await swipeRow(findButton(phone, NEXT_ROW_NAME), 140);
  await findButton(phone, 'Bin empty').click();
  await expect(
    findButton(phone, 'Unit 101, No bin out, Bin empty'),
  ).toBeVisible();

  await swipeRow(findButton(phone, NEXT_ROW_NAME), -140);
  await findButton(phone, 'Loose dog').click();
  await expect(findButton(phone, 'Unit 102, Skipped, Loose dog')).toBeVisible();
});
