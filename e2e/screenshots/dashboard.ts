import {
  captureScreen,
  chooseOption,
  connectApi,
  pressButton,
  readData,
  test,
} from '../support';

const REQUEST_PATH = '/dashboard';

async function getDashboard() {
  const api = await connectApi('admin');
  return readData(api.GET(REQUEST_PATH));
}

test('dashboard', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await page.getByText('Juniper Flats').waitFor();
  await captureScreen(phone, 'dashboard/list');

  await page.getByRole('radio', { name: 'Map' }).click();
  await captureScreen(phone, 'dashboard/map');
  await page.getByRole('radio', { name: 'List' }).click();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('Nowhere');
  await page.getByText('No property matches').waitFor();
  await captureScreen(phone, 'dashboard/no-matches');
  await page.getByRole('button', { name: 'Close search' }).click();
  await page.getByText('Juniper Flats').waitFor();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 700);
  await captureScreen(phone, 'dashboard/list-end');

  await phone.updateSettings({ isOnline: false });
  await phone.restart();
  await page.getByText("You're offline").waitFor({ timeout: 20_000 });
  await captureScreen(phone, 'dashboard/offline');

  await pressButton(phone, 'Tonight');
  await captureScreen(phone, 'dashboard/date-picker');
  await chooseOption(phone, /January 5,/);
  await page.getByText('This will load as soon').waitFor();
  await captureScreen(phone, 'dashboard/offline-other-date');

  await phone.updateSettings({ isOnline: true });
  await page.getByText('Juniper Flats').waitFor();
  await captureScreen(phone, 'dashboard/other-date');
});

test('dashboard statuses', async ({ openPhone }) => {
  const dashboard = await getDashboard();
  const statuses = [
    'unassigned',
    'idle',
    'incomplete',
    'incomplete',
    'not_serviced',
    'cancelled',
  ] as const;
  const phone = await openPhone();
  await phone.stubRoute(REQUEST_PATH, {
    ...dashboard,
    items: dashboard.items.map((item, index) => ({
      ...item,
      status: statuses[index] ?? item.status,
    })),
  });
  await phone.signIn('admin');
  await captureScreen(phone, 'dashboard/attention');

  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'dashboard/large-text');
});

test('dashboard states', async ({ openPhone }) => {
  const dashboard = await getDashboard();
  const phone = await openPhone();
  const restoreRoute = await phone.holdRoute(REQUEST_PATH);
  await phone.signIn('admin');
  await captureScreen(phone, 'dashboard/loading');

  await phone.failRoute(REQUEST_PATH);
  // An opening stream refetches, which shows the skeleton again.
  await phone.failRoute('/events');
  await phone.restart();
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'dashboard/error');
  await restoreRoute();

  await phone.stubRoute(REQUEST_PATH, {
    ...dashboard,
    items: [],
    totals: { ...dashboard.totals, propertyCount: 0 },
  });
  await phone.stubRoute('/setup/status', {
    nextStep: 'property',
    propertyId: null,
  });
  await phone.restart();
  await phone.page.getByText('Add your first property.').waitFor();
  await captureScreen(phone, 'dashboard/empty');
});

test('dashboard of a manager', async ({ openPhone }) => {
  const dashboard = await getDashboard();
  const phone = await openPhone('manager');
  await captureScreen(phone, 'dashboard/manager');

  await phone.stubRoute(REQUEST_PATH, {
    ...dashboard,
    items: [],
    totals: { ...dashboard.totals, propertyCount: 0 },
  });
  await phone.restart();
  await phone.page.getByText('No properties yet').waitFor();
  await captureScreen(phone, 'dashboard/manager-empty');
});

test('property overview', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await page.getByRole('button', { name: /Juniper Flats/ }).click();
  await captureScreen(phone, 'overview/late');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /Harbor Point/ }).click();
  await captureScreen(phone, 'overview/active');
  await page.getByText('Last GPS').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'overview/shifts');
  await page.getByRole('button', { name: /^Building F/ }).click();
  await captureScreen(phone, 'overview/building');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Previous night' }).click();
  await page.getByText('Off site').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'overview/earlier-shift');
  await page.getByRole('button', { name: /Flagged pickups/ }).click();
  await captureScreen(phone, 'overview/flagged');
  await page.getByRole('button', { name: /Off site/ }).click();
  await captureScreen(phone, 'overview/flagged-pickup');
});

test('property overview without results', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await pressButton(phone, /Alder Creek/, 'Next night');
  await captureScreen(phone, 'overview/scheduled');
  await pressButton(phone, /^Building 2/);
  await captureScreen(phone, 'overview/building-empty');

  await pressButton(
    phone,
    'Back',
    'Friday, Jan 8',
    'Previous month',
    'Previous month',
    'Previous month',
  );
  await chooseOption(phone, /October 1,/);
  await captureScreen(phone, 'overview/empty');
  await pressButton(phone, 'Photo archive');
  await captureScreen(phone, 'archive/grid-empty');
  await phone.page.getByRole('textbox').fill('204');
  await pressButton(phone, /Building 2 · Unit 204/);
  await captureScreen(phone, 'archive/history-empty');
  await chooseOption(phone, 'Return visits');
  await captureScreen(phone, 'archive/return-visits-empty');
});
