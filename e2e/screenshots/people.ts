import { captureScreen, expect, pressButton, test } from '../support';
import { createCompanyAdmin, createUniqueEmail } from '../support/accounts';
import { openSetupRow } from '../support/setup';

test('people list', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  const restoreRoute = await phone.holdRoute('/users');
  await openSetupRow(phone, 'People');
  await captureScreen(phone, 'people/loading');
  await restoreRoute();
  await captureScreen(phone, 'people/list');

  await page.getByText('Invited', { exact: true }).click();
  await captureScreen(phone, 'people/invited');
  await pressButton(phone, /Rosa/);
  await captureScreen(phone, 'people/invitation-actions');
  await pressButton(phone, 'Revoke invitation');
  await captureScreen(phone, 'people/revoke');
  await pressButton(phone, 'Cancel');

  await page.getByPlaceholder('Search by name').fill('zzz');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await captureScreen(phone, 'people/no-match');
});

test('people list with a long name, and with an error', async ({
  openPhone,
}) => {
  const phone = await openPhone('admin', { settings: { textScale: 1.3 } });
  await phone.failRoute('/invitations');
  await phone.stubRoute('/users', {
    nextCursor: null,
    items: [
      {
        id: '1',
        role: 'porter',
        active: true,
        displayName: 'María Guadalupe Fernández de la Cruz',
        email: 'maria.guadalupe.fernandez@summitvalet.example',
      },
    ],
  });
  await openSetupRow(phone, 'People');
  await expect(phone.page.getByText('María Guadalupe')).toBeVisible();
  await phone.updateSettings({ isOnline: false });
  await phone.page
    .getByText("You're offline")
    .last()
    .waitFor({ timeout: 20_000 });
  await captureScreen(phone, 'people/offline-large-text');

  await phone.updateSettings({ isOnline: true, textScale: 1 });
  await phone.page.getByText('Invited', { exact: true }).click();
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(phone, 'people/error');
});

test('profile', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await openSetupRow(phone, 'People');
  await pressButton(phone, /Dana Reyes/);
  await captureScreen(phone, 'people/porter');
  await pressButton(phone, /Deactivate account/);
  await captureScreen(phone, 'people/deactivate');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, /^Role/);
  await phone.page.getByRole('radio', { name: 'Admin' }).click();
  await captureScreen(phone, 'people/role');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Back');
  await pressButton(phone, /Morgan Lee/);
  await captureScreen(phone, 'people/manager');
  await pressButton(phone, /^Properties/);
  await captureScreen(phone, 'people/manager-properties');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Back');
  await phone.page.getByText('Deactivated', { exact: true }).click();
  await pressButton(phone, /Owen Pratt/);
  await captureScreen(phone, 'people/deactivated');
});

test('invite', async ({ page, openPhone }) => {
  const phone = await openPhone(await createCompanyAdmin(page));
  await openSetupRow(phone, 'People');
  await pressButton(phone, 'Invite someone');
  await pressButton(phone, 'Send invitation');
  await captureScreen(phone, 'people/invite-invalid');

  await phone.page.getByLabel('Name', { exact: true }).fill('Casey Morgan');
  await phone.page
    .getByLabel('Email', { exact: true })
    .fill(createUniqueEmail('casey'));
  await phone.page.getByRole('radio', { name: 'Manager' }).click();
  await captureScreen(phone, 'people/invite');
  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'people/invite-large-text');
  await phone.updateSettings({ textScale: 1 });
  await pressButton(phone, 'Send invitation');
  await captureScreen(phone, 'people/invite-sent');
});
