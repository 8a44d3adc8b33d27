import { captureScreen, test, type Phone } from '../support';
import { openSetupRow } from '../support/setup';

const EMPTY_PAGE = { items: [], nextCursor: null };

function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function openRoutes(phone: Phone, propertyName: string): Promise<void> {
  await openSetupRow(phone, 'Properties');
  await pressButton(phone, propertyName);
  await pressButton(phone, /^Routes/);
}

/** Opens a sheet with the button `name`, captures it and closes it. */
async function captureSheet(
  phone: Phone,
  name: string | RegExp,
  fileName: string,
): Promise<void> {
  await pressButton(phone, name);
  await captureScreen(phone, `schedule/${fileName}`);
  await phone.page.keyboard.press('Escape');
}

test('routes', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone('admin');
  await openRoutes(phone, 'Alder Creek');
  await captureScreen(phone, 'schedule/routes');
  await pressButton(phone, /–.*M$/);
  await captureScreen(phone, 'schedule/route-form');
  await captureSheet(phone, /^Building order/, 'route-order');
  await phone.page.getByRole('switch').first().click();
  await captureScreen(phone, 'schedule/route-porters');
  await captureSheet(phone, 'Remove route', 'route-removal');
});

test('week and cancellation', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone('admin');
  const { page } = phone;
  await openSetupRow(phone, 'Schedule');
  await captureScreen(phone, 'schedule/week');
  await captureSheet(phone, 'All properties', 'week-scope');
  await page.getByRole('checkbox', { name: /^Monday/ }).click();
  await pressButton(phone, 'Cancel a night');
  await page.getByRole('radio', { name: 'Severe weather' }).click();
  await captureScreen(phone, 'schedule/cancel');
  await pressButton(phone, /^Cancel \d+ routes/);
  await page.getByRole('button', { name: 'Restore service' }).waitFor();
  await captureScreen(phone, 'schedule/day-cancelled');
  await pressButton(phone, 'Alder Creek');
  await captureScreen(phone, 'schedule/service-cancelled');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Restore service');
  await captureScreen(phone, 'schedule/restore');
  await pressButton(phone, 'Yes, restore');
  await page.getByText('Service restored').waitFor();
});

test('reassignment', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone('admin');
  const { page } = phone;
  await openSetupRow(phone, 'Schedule');
  await pressButton(phone, 'Harbor Point');
  await captureScreen(phone, 'schedule/service-active');
  await captureSheet(phone, 'Clocked in', 'service-porter-actions');
  await pressButton(phone, 'Back');

  await page.getByRole('checkbox', { name: /^Tuesday/ }).click();
  await pressButton(phone, 'Alder Creek');
  await pressButton(phone, 'Luis Ortega');
  await pressButton(phone, 'Remove from this night');
  await page.getByRole('button', { name: 'Assign a porter' }).waitFor();
  await captureScreen(phone, 'schedule/service-unassigned');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Show week');
  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'schedule/week-large-text');
  await phone.updateSettings({ textScale: 1 });
  await pressButton(phone, /Tue.*Alder Creek.*Unassigned/);
  await pressButton(phone, 'Assign a porter');
  await page.getByRole('checkbox', { name: 'Luis Ortega' }).click();
  await captureScreen(phone, 'schedule/service-porter-picker');
  await pressButton(phone, 'Done (1)');
  await page.getByRole('button', { name: 'Add a porter' }).waitFor();
});

test('empty, loading and error states', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone('admin');
  const releaseRoute = await phone.holdRoute('/scheduled-services');
  await openSetupRow(phone, 'Schedule');
  await captureScreen(phone, 'schedule/week-loading');
  await releaseRoute();
  const restoreRoute = await phone.failRoute('/scheduled-services');
  await pressButton(phone, 'Next week');
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'schedule/week-error');
  await restoreRoute();
  await phone.stubRoute('/scheduled-services', EMPTY_PAGE);
  await phone.stubRoute('/schedule/days', EMPTY_PAGE);
  await pressButton(phone, 'Next week');
  await captureScreen(phone, 'schedule/week-empty');
  await pressButton(phone, 'Back');
  await phone.stubRoute('/properties/{id}/routes', EMPTY_PAGE);
  await openRoutes(phone, 'Alder Creek');
  await captureScreen(phone, 'schedule/routes-empty');
});
