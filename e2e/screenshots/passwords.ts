import { captureScreen, expect, getScreenshotPath, test } from '../support';
import {
  createUniqueEmail,
  runCreateCompany,
  submitNewPassword,
  waitForMailLink,
} from '../support/accounts';
import { REGULAR_VIEWPORT } from '../support/phone';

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
});

test('invitation and reset pages', async ({ page }) => {
  const capturePage = (name: string) =>
    page.screenshot({ path: getScreenshotPath(`passwords/web-${name}`) });
  const email = createUniqueEmail('jordan');
  const invitationLink = await runCreateCompany(email);
  await page.setViewportSize(REGULAR_VIEWPORT);

  await page.goto(invitationLink);
  await capturePage('invitation');
  await submitNewPassword(page, invitationLink);
  await capturePage('account-ready');
  await page.goto(invitationLink);
  await capturePage('link-expired');

  await page.goto('/portal/forgot-password');
  await page.getByLabel('Email').fill(email);
  await capturePage('forgot');
  await page.getByRole('button').click();
  await expect(page.getByRole('status')).toBeVisible();
  await capturePage('forgot-sent');
  await page.goto(await waitForMailLink(email, /password/));
  await capturePage('reset');
});
