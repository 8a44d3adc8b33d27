import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';

const EMPTY_PAGE = { items: [], nextCursor: null };

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openIssuesTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Issues' }).click();
}

function openIssue(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function addPhoto(page: Page): Promise<void> {
  await clickButton(page, 'Add photo');
  await clickButton(page, 'Take photo');
}

test('report an issue offline', async ({ openPhone }) => {
  const phone = await openPhone('porter', {
    settings: { cameraSubject: 'mattress' },
  });
  const { page } = phone;
  await openIssuesTab(page);
  await captureScreen(phone, 'issues/porter-list');

  await clickButton(page, 'Report issue');
  await captureScreen(phone, 'issues/report-empty');

  await clickButton(page, /^Property/);
  await page.getByRole('radio', { name: 'Alder Creek' }).click();
  await page.getByRole('radio', { name: 'Bulk debris' }).click();
  await page.getByRole('radio', { name: 'Mattress' }).click();
  await clickButton(page, /^Unit/);
  await captureScreen(phone, 'issues/report-unit-picker');

  await page.getByRole('radio', { name: 'Building 1 · Unit 103' }).click();
  await phone.updateSettings({ isOnline: false });
  await addPhoto(page);
  await clickButton(page, 'Add photo');
  await captureScreen(phone, 'issues/report-camera');

  await clickButton(page, 'Take photo');
  await clickButton(page, 'Photo 2');
  await captureScreen(phone, 'issues/report-photo-review');

  await clickButton(page, 'Close');
  await expect(page.getByText('Remove photo')).toBeHidden();
  await page
    .getByLabel('Note (optional)')
    .fill('Mattress against the wall, blocking half the walkway.');
  await page.getByLabel('Note (optional)').blur();
  await captureScreen(phone, 'issues/report-filled');

  await clickButton(page, 'Send to manager');
  await captureScreen(phone, 'issues/porter-list-queued');

  await openIssue(page, 'Waiting to send');
  await captureScreen(phone, 'issues/detail-queued');
});

test('report problems', async ({ openPhone }) => {
  const phone = await openPhone('porter', {
    settings: { cameraPermission: 'blocked' },
  });
  const { page } = phone;
  await openIssuesTab(page);
  await clickButton(page, 'Report issue');
  await page.getByLabel('Note (optional)').fill('Torn bag');
  await clickButton(page, 'Add photo');
  await captureScreen(phone, 'issues/report-camera-blocked');

  await phone.restart();
  await openIssuesTab(page);
  await captureScreen(phone, 'issues/porter-list-draft');

  await phone.updateSettings({ textScale: 1.3 });
  await clickButton(page, 'Continue');
  await clickButton(page, 'Send to manager');
  await captureScreen(phone, 'issues/report-invalid-large-text');
});

test('manager reviews issues', async ({ openPhone }) => {
  const phone = await openPhone('manager', {
    settings: { notificationsPermission: 'undetermined' },
  });
  const { page } = phone;
  await openIssuesTab(page);
  await captureScreen(phone, 'issues/manager-list');

  await clickButton(page, /^Notifications/);
  await captureScreen(phone, 'issues/inbox');

  await openIssue(page, 'Leaking bag');
  await captureScreen(phone, 'issues/detail-manager');

  await clickButton(page, 'Record outcome');
  await page.getByRole('radio', { name: 'Fined' }).click();
  await captureScreen(phone, 'issues/detail-outcome');
});

test('admin reviews issues', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await openIssuesTab(page);
  await clickButton(page, 'More actions');
  await captureScreen(phone, 'issues/admin-menu');

  await page.keyboard.press('Escape');
  await openIssue(page, 'Hazard');
  await captureScreen(phone, 'issues/detail-hazard');

  await clickButton(page, 'Resolve');
  await captureScreen(phone, 'issues/detail-resolve');

  await page.keyboard.press('Escape');
  await clickButton(page, 'Back');
  await clickButton(page, 'Unresolved');
  await page.getByRole('radio', { name: 'Resolved', exact: true }).click();
  await phone.updateSettings({ textScale: 1.3 });
  await captureScreen(phone, 'issues/admin-list-large-text');

  await phone.updateSettings({ textScale: 1 });
  await openIssue(page, 'Warned');
  await page.getByText('Resolved by').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'issues/detail-timeline');
});

test('issue list without data', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const { page } = phone;
  await phone.failRoute('/issues');
  const restoreRoute = await phone.holdRoute('/issues');
  await openIssuesTab(page);
  await captureScreen(phone, 'issues/list-loading');

  await restoreRoute();
  await captureScreen(phone, 'issues/list-error');
});

test('empty issue list and inbox', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const { page } = phone;
  await phone.stubRoute('/issues', EMPTY_PAGE);
  await openIssuesTab(page);
  await captureScreen(phone, 'issues/list-caught-up');

  await phone.stubRoute('/notifications', EMPTY_PAGE);
  await clickButton(page, /^Notifications/);
  await captureScreen(phone, 'issues/inbox-empty');
});
