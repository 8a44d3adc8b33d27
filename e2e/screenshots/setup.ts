import { captureScreen, expect, pressButton, test } from '../support';
import { createCompanyAdmin } from '../support/accounts';
import { openSetupRow, pickSampleLogo } from '../support/setup';

test('setup and company settings', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await phone.page.getByRole('tab', { name: 'Setup' }).click();
  await captureScreen(phone, 'setup/overview');
  await openSetupRow(phone, 'Company settings');
  await captureScreen(phone, 'setup/company');
  await pressButton(phone, /^Time zone/);
  await captureScreen(phone, 'setup/time-zone-picker');
  await pressButton(phone, 'Close', /^Send reports at/);
  await captureScreen(phone, 'setup/time-picker');
});

test('photo retention', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const releaseRoute = await phone.holdRoute('/company/photo-retention');
  await openSetupRow(phone, 'Photo retention');
  await captureScreen(phone, 'setup/retention-loading');
  await releaseRoute();
  await captureScreen(phone, 'setup/retention');
  await phone.page.getByRole('radio', { name: 'For 90 days' }).click();
  await captureScreen(phone, 'setup/retention-confirm');
});

test('branding', async ({ page: webPage, openPhone }) => {
  const phone = await openPhone(await createCompanyAdmin(webPage));
  const { page } = phone;
  await openSetupRow(phone, 'Branding');
  await captureScreen(phone, 'setup/branding');

  await pickSampleLogo(phone);
  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByText('Replace logo').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'setup/branding-edited');

  await page
    .getByRole('slider', { name: 'Shade' })
    .click({ position: { x: 40, y: 24 } });
  await expect(page.getByText('Too dark')).toBeVisible();
  await captureScreen(phone, 'setup/branding-low-contrast');

  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Branding saved')).toBeVisible();
  await expect(page.getByText('Branding saved')).toBeHidden();
  await captureScreen(phone, 'setup/branded');

  await phone.updateSettings({ textScale: 1.3 });
  await openSetupRow(phone, 'Branding');
  await captureScreen(phone, 'setup/branding-large-text');
});
