import {
  captureScreen,
  connectApi,
  openTab,
  pressButton,
  readData,
  test,
} from '../support';

test('analytics charts', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await openTab(phone, 'Analytics');
  await captureScreen(phone, 'analytics/completion');

  await pressButton(phone, /^Average route/);
  await page.getByRole('slider').click();
  await captureScreen(phone, 'analytics/touched-point');

  await pressButton(phone, /^Units per hour/);
  await page.getByRole('radio', { name: 'Porter' }).click();
  await page.getByRole('button', { name: /^Luis Ortega/ }).hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(phone, 'analytics/by-porter');

  await pressButton(phone, '4 weeks');
  await captureScreen(phone, 'analytics/date-range');
  await page.getByRole('radio', { name: '1 week' }).click();
  await pressButton(phone, 'Export CSV');
  await captureScreen(phone, 'analytics/export');
});

test('analytics filters', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await openTab(phone, 'Analytics');
  await pressButton(phone, 'Properties');
  await page.getByRole('radio', { name: 'Juniper Flats' }).click();
  await captureScreen(phone, 'analytics/missed-and-cancelled-nights');

  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'analytics/large-text');
  await phone.updateSettings({ textScale: 1 });

  await pressButton(phone, 'Porters');
  await page.getByRole('radio', { name: 'Dana Reyes' }).click();
  await captureScreen(phone, 'analytics/no-matches');
});

test('analytics states', async ({ openPhone }) => {
  const analytics = await readData(
    (await connectApi('admin')).GET('/analytics', {
      params: { query: { endDate: '2020-01-01' } },
    }),
  );
  const phone = await openPhone('admin');
  await phone.failRoute('/analytics');
  const releaseRoute = await phone.holdRoute('/analytics');
  await openTab(phone, 'Analytics');
  await captureScreen(phone, 'analytics/loading');

  await releaseRoute();
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'analytics/error');

  await phone.stubRoute('/analytics', analytics);
  await phone.restart();
  await openTab(phone, 'Analytics');
  await captureScreen(phone, 'analytics/empty');

  await phone.updateSettings({ isOnline: false });
  await pressButton(phone, 'Regions');
  await phone.page.getByRole('radio', { name: 'Dallas' }).click();
  await phone.page.getByText('This will load as soon').waitFor();
  await captureScreen(phone, 'analytics/offline');
});

test('hours', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await openTab(phone, 'Analytics');
  await pressButton(phone, 'Hours');
  await captureScreen(phone, 'hours/week');

  await pressButton(phone, /Dana Reyes/);
  await captureScreen(phone, 'hours/shifts');
  await pressButton(phone, 'Close');

  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'hours/large-text');
  await pressButton(phone, 'Export CSV');
  await captureScreen(phone, 'hours/export');
});

test('hours states', async ({ openPhone }) => {
  const hours = await readData((await connectApi('admin')).GET('/hours'));
  const phone = await openPhone('admin');
  await phone.failRoute('/hours');
  const releaseRoute = await phone.holdRoute('/hours');
  await openTab(phone, 'Analytics');
  await pressButton(phone, 'Hours');
  await captureScreen(phone, 'hours/loading');

  await releaseRoute();
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'hours/error');

  await phone.stubRoute('/hours', { ...hours, items: [] });
  await pressButton(phone, 'Previous week');
  await captureScreen(phone, 'hours/empty');

  await phone.updateSettings({ isOnline: false });
  await pressButton(phone, 'Previous week');
  await phone.page.getByText('This will load as soon').waitFor();
  await captureScreen(phone, 'hours/offline');
});
