import { expect, test } from './support';
import {
  createCompanyAdmin,
  createUniqueEmail,
  submitNewPassword,
  waitForMailLink,
} from './support/accounts';
import { openSetupRow, pickSampleLogo } from './support/setup';

test('an invited porter signs in, and loses access when deactivated', async ({
  page,
  openPhone,
}) => {
  const admin = await openPhone(await createCompanyAdmin(page));
  const email = createUniqueEmail('rosa');
  await openSetupRow(admin, 'People');
  await admin.page.getByRole('button', { name: 'Invite someone' }).click();
  await admin.page.getByLabel('Name', { exact: true }).fill('Rosa Jiménez');
  await admin.page.getByLabel('Email', { exact: true }).fill(email);
  await admin.page.getByRole('button', { name: 'Send invitation' }).click();
  await admin.page.getByRole('button', { name: 'Done' }).click();

  const password = await submitNewPassword(
    page,
    await waitForMailLink(email, /invited/),
  );
  const porter = await openPhone({ email, password });
  await expect(porter.page.getByRole('tab', { name: 'Tonight' })).toBeVisible();

  await admin.page.getByRole('button', { name: 'Rosa Jiménez' }).click();
  await admin.page.getByRole('button', { name: 'Deactivate account' }).click();
  await admin.page
    .getByRole('button', { name: 'Deactivate', exact: true })
    .click();
  await expect(
    porter.page.getByText('Your account was deactivated'),
  ).toBeVisible();
});

test('a user replaces a forgotten password by email', async ({
  page,
  openPhone,
}) => {
  const { email } = await createCompanyAdmin(page);
  const phone = await openPhone();
  await phone.page.getByLabel('Email').fill(email);
  await phone.page.getByRole('button', { name: 'Forgot password?' }).click();
  await phone.page.getByRole('button', { name: 'Send reset link' }).click();
  await phone.page.getByRole('button', { name: 'Back to sign-in' }).click();

  const password = await submitNewPassword(
    page,
    await waitForMailLink(email, /password/),
  );
  await phone.signIn({ email, password });

  await expect(phone.page.getByRole('tab', { name: 'Setup' })).toBeVisible();
});

test('saved branding reaches an app that is already open', async ({
  page,
  openPhone,
}) => {
  const credentials = await createCompanyAdmin(page);
  const editor = await openPhone(credentials);
  const observer = await openPhone(credentials);

  await openSetupRow(editor, 'Branding');
  await pickSampleLogo(editor);
  await editor.page.getByLabel('Hex code').fill('#34D27B');
  await editor.page.getByRole('button', { name: 'Save' }).click();

  await expect(observer.page.getByTestId('company-logo')).toBeVisible();
  await expect(
    observer.page.getByRole('tab', { name: 'Live' }).locator('stop').first(),
  ).toHaveAttribute('stop-color', '#34D27B');
});

test('dragging the shade slider to dark shows the contrast warning', async ({
  openPhone,
}) => {
  const phone = await openPhone('admin');
  await openSetupRow(phone, 'Branding');
  const slider = phone.page.getByRole('slider', { name: 'Shade' });

  await slider.dragTo(slider, { targetPosition: { x: 5, y: 24 }, steps: 5 });

  await expect(phone.page.getByText(/It needs 4.5:1/)).toBeVisible();
});
