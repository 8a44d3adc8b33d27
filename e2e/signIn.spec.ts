import { expect, getCredentials, test } from './support';

test('a porter signs in after a wrong password', async ({ openPhone }) => {
  const { page } = await openPhone();
  const { email, password } = getCredentials('porter');
  const passwordInput = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email').fill(email);
  await passwordInput.fill('incorrect-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong email or password.')).toBeVisible();

  await passwordInput.fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Tonight' })).toBeVisible();
});

test('an admin stays signed in after an offline restart', async ({
  openPhone,
}) => {
  const phone = await openPhone('admin');

  await phone.updateSettings({ isOnline: false });
  await phone.restart();

  await expect(phone.page.getByRole('tab', { name: 'Live' })).toBeVisible();
});
