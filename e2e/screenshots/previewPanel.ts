import {
  connectApi,
  expect,
  getScreenshotPath,
  getServerTime,
  readData,
  test,
} from '../support';
import { PREVIEW_URL } from '../support/environment';

test.use({ viewport: { width: 1280, height: 960 } });

test('preview panel with a notification and a shared file', async ({
  page,
}) => {
  const phoneFrame = page.frameLocator('iframe');
  await page.clock.setSystemTime(await getServerTime());
  await page.goto(PREVIEW_URL);
  await page.getByRole('button', { name: 'priya@harborpoint.example' }).click();
  await phoneFrame.getByRole('tab', { name: 'Reports' }).click();
  await phoneFrame.getByRole('button', { name: /^PDF/ }).first().click();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /\.pdf$/ }).click();
  expect(await (await download).failure()).toBeNull();

  const api = await connectApi('admin');
  const { items } = await readData(api.GET('/properties'));
  const property = items.find(({ name }) => name === 'Harbor Point');
  await api.POST('/messages', {
    body: {
      id: crypto.randomUUID(),
      propertyId: property?.id ?? '',
      body: 'Dana is in the last building.',
      createdAt: await getServerTime(),
    },
  });
  await page
    .getByRole('button', { name: 'Dana is in the last building.' })
    .first()
    .click();
  await phoneFrame.getByRole('textbox', { name: 'Message' }).waitFor();
  await page.screenshot({ path: getScreenshotPath('preview/panel') });
});
