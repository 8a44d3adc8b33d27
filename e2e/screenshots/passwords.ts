import { captureScreen, expect, test } from '../support';
import { createUniqueEmail } from '../support/accounts';

test('forgot password', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByLabel('Email').fill(createUniqueEmail('luis'));
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(phone, 'passwords/forgot');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(phone, 'passwords/forgot-sent');
});

test('change password', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  const { page } = phone;
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(phone, 'passwords/change');
  await page.getByLabel('New password', { exact: true }).fill('short');
  await page.getByRole('button', { name: 'Save password' }).click();
  await captureScreen(phone, 'passwords/change-invalid');
});
