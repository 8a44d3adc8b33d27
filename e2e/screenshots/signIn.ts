import { captureScreen, expect, test } from '../support';

test('sign-in form', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const submitButton = page.getByRole('button', { name: 'Sign in' });
  await expect(submitButton).toBeVisible();
  await captureScreen(phone, 'sign-in/empty');

  await submitButton.click();
  await captureScreen(phone, 'sign-in/invalid');

  await page.getByLabel('Email').fill('someone@summitvalet.example');
  await page.getByLabel('Password', { exact: true }).fill('incorrect-password');
  const restoreRoute = await phone.holdRoute('/auth/login');
  await submitButton.click();
  await captureScreen(phone, 'sign-in/submitting');

  await restoreRoute();
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await captureScreen(phone, 'sign-in/wrong-password');

  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'sign-in/large-text');
});

test('expired session', async ({ openPhone }) => {
  const phone = await openPhone('porter');
  await phone.failRoute('/auth/refresh', 401, 'invalid_token');
  await phone.restart();
  await expect(phone.page.getByText('Your session ended')).toBeVisible();
  await captureScreen(phone, 'sign-in/session-expired');
});

test('deactivated account', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.failRoute('/me', 403, 'account_deactivated');
  await phone.signIn('porter');
  await expect(phone.page.getByText('was deactivated')).toBeVisible();
  await captureScreen(phone, 'sign-in/deactivated');
});
