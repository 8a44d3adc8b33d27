import { randomUUID } from 'node:crypto';

import { expect, getCredentials, test } from './support';
import { waitForMailLink } from './support/accounts';
import { submitSignInForm } from './support/portal';

const NOTE = `Washer <b>& dryer</b> ${randomUUID()}`;

function getNewestIssueLink(): Promise<string> {
  return waitForMailLink(
    getCredentials('manager').email,
    /Alder Creek: issues/,
  );
}

test('an issue goes from an offline phone to the email, Acknowledge and Resolve', async ({
  page: portal,
  openPhone,
}) => {
  const phone = await openPhone('porter');
  const pressButton = (name: string | RegExp) =>
    phone.page.getByRole('button', { name, exact: true }).last().click();
  const chooseOption = (name: string) =>
    phone.page.getByRole('radio', { name }).click();
  const issueCard = phone.page.getByRole('button').filter({ hasText: NOTE });

  await test.step('the porter reports it offline', async () => {
    await phone.page.getByRole('tab', { name: 'Issues' }).click();
    await pressButton('Report issue');
    await pressButton(/^Property/);
    await chooseOption('Alder Creek');
    await phone.updateSettings({ isOnline: false });
    await chooseOption('Bulk debris');
    await chooseOption('Appliance');
    await pressButton('Add photo');
    await pressButton('Take photo');
    await phone.page
      .getByRole('button', { name: 'Take photo' })
      .waitFor({ state: 'hidden' });
    await phone.page.getByLabel('Note (optional)').fill(NOTE);
    await pressButton('Send to manager');
    await expect(issueCard).toContainText('Waiting to send');
  });

  await test.step('the email links to it through sign-in', async () => {
    const upload = phone.page.waitForResponse(
      response =>
        response.url().endsWith('/issues') &&
        response.request().method() === 'POST',
    );
    await phone.updateSettings({ isOnline: true });
    const issue: { id: string } = await (await upload).json();
    await expect.poll(getNewestIssueLink).toContain(issue.id);
    await portal.goto(await getNewestIssueLink());
    await submitSignInForm(portal, 'manager');
    await expect(portal.getByText(NOTE)).toBeVisible();
    await expect(
      portal.getByRole('img', { name: 'Open photo' }),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await expect(portal.getByText('Sent to Morgan Lee')).toBeVisible();
  });

  await test.step('the manager acknowledges it', async () => {
    await portal.getByRole('button', { name: 'Acknowledge' }).click();
    await expect(portal.getByText('Acknowledged by Morgan Lee')).toBeVisible();
    await expect(issueCard).toContainText('Acknowledged');
  });

  await test.step('the admin resolves it', async () => {
    const issueUrl = portal.url();
    await portal.getByRole('button', { name: /^Account/ }).click();
    await portal.getByRole('button', { name: 'Sign out' }).click();
    await portal.waitForURL('/portal/sign-in*');
    await portal.goto(issueUrl);
    await submitSignInForm(portal, 'admin');
    await portal.getByRole('button', { name: 'Resolve' }).click();
    await expect(portal.getByText('Resolved by Alex Rivera')).toBeVisible();
    await expect(issueCard).toContainText('Resolved');
  });
});
