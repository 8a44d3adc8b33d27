import {
  captureScreen,
  connectApi,
  expect,
  pressButton,
  readData,
  test,
} from '../support';

/** Returns the seeded return visit, whose unit also has a correction. */
async function getCompletedVisit() {
  const api = await connectApi('manager');
  const [property] = (await readData(api.GET('/properties'))).items;
  const query = {
    propertyId: property?.id ?? '',
    status: 'completed',
  } as const;
  const [visit] = (
    await readData(api.GET('/return-visits', { params: { query } }))
  ).items;
  if (!visit) {
    throw new Error(
      `property ${query.propertyId} has no completed return visit`,
    );
  }
  return visit;
}

test('photo archive', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const { page } = phone;
  await page.getByRole('button', { name: 'Photos' }).click();
  await captureScreen(phone, 'archive/start');

  await page.getByRole('button', { name: 'Choose a property' }).click();
  await page.getByRole('radio', { name: /Alder Creek/ }).click();
  await captureScreen(phone, 'archive/grid');

  await page.getByRole('textbox').fill('204');
  await page.getByText('Building 2 · Unit 204').waitFor();
  await captureScreen(phone, 'archive/matches');

  await page.getByRole('textbox').fill('9999');
  await page.getByText('No unit').waitFor();
  await captureScreen(phone, 'archive/no-matches');
});

test('unit history', async ({ openPhone }) => {
  const visit = await getCompletedVisit();
  const phone = await openPhone('manager');
  const { page } = phone;
  await page.getByRole('button', { name: 'Photos' }).click();
  await page.getByRole('textbox').fill(visit.unitNumber);
  await page.getByText(`Building 1 · Unit ${visit.unitNumber}`).click();
  await captureScreen(phone, 'archive/history');

  await page.getByRole('button', { name: /Wednesday, Jan 6/ }).click();
  await captureScreen(phone, 'archive/pickup');
  await page.getByRole('button', { name: /full screen/ }).click();
  await captureScreen(phone, 'archive/viewer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Issues' }).click();
  await captureScreen(phone, 'archive/unit-issues');

  await page.getByRole('button', { name: 'Report a missed pickup' }).click();
  await page.getByRole('textbox').fill('Two bags are still at the door.');
  await captureScreen(phone, 'archive/return-visit-form');
  await page.getByRole('button', { name: 'Request a return visit' }).click();
  await captureScreen(phone, 'archive/return-visits');
  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await page.getByText('Request withdrawn').waitFor();
});

for (const state of ['loading', 'error'] as const) {
  test(`archive and overview ${state}`, async ({ openPhone }) => {
    const { unitNumber } = await getCompletedVisit();
    const phone = await openPhone('manager');
    const { page } = phone;
    for (const path of [
      '/properties/{id}/overview',
      '/archive/results',
      '/archive/units/{id}/history',
      '/archive/pickups/{id}',
    ] as const) {
      await (state === 'loading'
        ? phone.holdRoute(path)
        : phone.failRoute(path));
    }
    await page.getByRole('button', { name: /Alder Creek/ }).click();
    await captureScreen(phone, `overview/${state}`);
    await page.getByRole('button', { name: 'Photo archive' }).click();
    await captureScreen(phone, `archive/grid-${state}`);
    await page.getByRole('textbox').fill(unitNumber);
    await page.getByText(`Building 1 · Unit ${unitNumber}`).click();
    await captureScreen(phone, `archive/history-${state}`);
    await page.getByRole('radio', { name: 'Return visits' }).click();
    await page.getByRole('button', { name: /Collected/ }).click();
    await captureScreen(phone, `archive/pickup-${state}`);
  });
}

test('archive and overview offline', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const { page } = phone;
  await page.getByRole('button', { name: /Alder Creek/ }).click();
  await page.getByRole('heading', { name: 'Buildings' }).waitFor();
  await phone.updateSettings({ isOnline: false });
  await page.getByText("You're offline").last().waitFor({ timeout: 20_000 });
  await captureScreen(phone, 'overview/offline');
  await page.getByRole('button', { name: 'Photo archive' }).click();
  await page.getByText('as soon as you have a signal').waitFor();
  await captureScreen(phone, 'archive/offline');
});

test('unit history offline', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const { page } = phone;
  await pressButton(phone, 'Photos');
  await page.getByRole('textbox').fill('204');
  await pressButton(phone, /Building 2 · Unit 204.*Alder Creek/);
  await page.getByText('Tuesday, Jan 5').waitFor();
  await phone.updateSettings({ isOnline: false });
  await page
    .getByText("You're offline")
    .filter({ visible: true })
    .waitFor({ timeout: 20_000 });
  await captureScreen(phone, 'archive/history-offline');
  await pressButton(phone, /Tuesday, Jan 5/);
  await page.getByText('as soon as you have a signal').waitFor();
  await captureScreen(phone, 'archive/pickup-offline');
});

test('exceptions', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  await pressButton(
    phone,
    /Alder Creek/,
    'Previous night',
    'Previous night',
    /^No bin out or skipped/,
  );
  await phone.page.mouse.move(200, 500);
  // The grid renders only the rows near the viewport.
  await expect(async () => {
    await phone.page.mouse.wheel(0, 300);
    await expect(
      phone.page.getByRole('button', { name: /^Unit \d+, Skipped/ }).first(),
    ).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass({ intervals: [0] });
  await captureScreen(phone, 'archive/exceptions');
  await phone.page
    .getByRole('button', { name: /^Unit \d+, No bin out/ })
    .first()
    .click();
  await captureScreen(phone, 'archive/pickup-exception');
});
