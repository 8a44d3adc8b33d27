import type { Page } from '@playwright/test';

import { captureScreen, expect, openTab, pressButton, test } from '../support';
import { findButton, signInWithAssignments } from '../support/porterScenes';

const EMPTY_PAGE = { items: [], nextCursor: null };

function openIssue(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

test('report an issue offline', async ({ openPhone }) => {
  const phone = await openPhone('porter', {
    settings: { cameraSubject: 'mattress' },
  });
  const { page } = phone;
  await openTab(phone, 'Issues');
  await captureScreen(phone, 'issues/porter-list');

  await pressButton(phone, 'Report issue');
  await captureScreen(phone, 'issues/report-empty');

  await pressButton(phone, /^Property/);
  await page.getByRole('radio', { name: 'Alder Creek' }).click();
  await page.getByRole('radio', { name: 'Bulk debris' }).click();
  await page.getByRole('radio', { name: 'Mattress' }).click();
  await pressButton(phone, /^Unit/);
  await captureScreen(phone, 'issues/report-unit-picker');

  await page.getByRole('radio', { name: 'Building 1 · Unit 103' }).click();
  await phone.updateSettings({ isOnline: false });
  await pressButton(phone, 'Add photo', 'Take photo');
  await pressButton(phone, 'Add photo');
  await captureScreen(phone, 'issues/report-camera');

  await pressButton(phone, 'Take photo');
  await pressButton(phone, 'Photo 2');
  await captureScreen(phone, 'issues/report-photo-review');

  await pressButton(phone, 'Close');
  await expect(page.getByText('Remove photo')).toBeHidden();
  await page
    .getByLabel('Note (optional)')
    .fill('Mattress against the wall, blocking half the walkway.');
  await page.getByLabel('Note (optional)').blur();
  await captureScreen(phone, 'issues/report-filled');

  await pressButton(phone, 'Send to manager');
  await expect(page.getByText('Report saved')).toBeVisible();
  await expect(page.getByText('Report saved')).toBeHidden();
  await captureScreen(phone, 'issues/porter-list-queued');

  await openIssue(page, 'Waiting to send');
  await captureScreen(phone, 'issues/detail-queued');
});

test('report problems', async ({ openPhone }) => {
  const phone = await openPhone('porter', {
    settings: { cameraPermission: 'blocked' },
  });
  const { page } = phone;
  await openTab(phone, 'Issues');
  await pressButton(phone, 'Report issue');
  await page.getByLabel('Note (optional)').fill('Torn bag');
  await pressButton(phone, 'Add photo');
  await captureScreen(phone, 'issues/report-camera-blocked');

  await phone.restart();
  await openTab(phone, 'Issues');
  await captureScreen(phone, 'issues/porter-list-draft');

  await phone.updateSettings({ textScale: 1.3 });
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Send to manager');
  await captureScreen(phone, 'issues/report-invalid-large-text');

  await phone.updateSettings({ textScale: 1 });
  await pressButton(phone, 'Close');
  await captureScreen(phone, 'issues/report-discard');

  await phone.updateSettings({ isOnline: false });
  await phone.restart();
  await findButton(phone, /^(Clock In|Resume)$/).click();
  await pressButton(phone, 'Report');
  await captureScreen(phone, 'issues/report-earlier-draft');
});

test('a porter without routes or reports', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.stubRoute('/issues', EMPTY_PAGE);
  await signInWithAssignments(phone, []);
  await openTab(phone, 'Issues');
  await captureScreen(phone, 'issues/porter-list-empty');

  await pressButton(phone, 'Report issue');
  await captureScreen(phone, 'issues/report-no-routes');
});

test('manager reviews issues', async ({ openPhone }) => {
  const phone = await openPhone('manager', {
    settings: { notificationsPermission: 'undetermined' },
  });
  const { page } = phone;
  await openTab(phone, 'Issues');
  await captureScreen(phone, 'issues/manager-list');

  await pressButton(phone, /^Notifications/);
  await captureScreen(phone, 'issues/inbox');

  await openIssue(page, 'Leaking bag');
  await captureScreen(phone, 'issues/detail-manager');

  await pressButton(phone, 'Photo 1');
  await captureScreen(phone, 'issues/detail-photo');

  await pressButton(phone, 'Close', 'Record outcome');
  await page.getByRole('radio', { name: 'Fined' }).click();
  await captureScreen(phone, 'issues/detail-outcome');
});

test('admin reviews issues', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const { page } = phone;
  await openTab(phone, 'Issues');
  await pressButton(phone, 'More actions');
  await captureScreen(phone, 'issues/admin-menu');

  await page.keyboard.press('Escape');
  await openIssue(page, 'Hazard');
  await captureScreen(phone, 'issues/detail-hazard');

  await pressButton(phone, 'Resolve');
  await captureScreen(phone, 'issues/detail-resolve');

  await page.keyboard.press('Escape');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Unresolved');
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
  await phone.failRoute('/issues');
  const restoreRoute = await phone.holdRoute('/issues');
  await openTab(phone, 'Issues');
  await captureScreen(phone, 'issues/list-loading');

  await restoreRoute();
  await findButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'issues/list-error');
});

test('issue detail without data', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  await openTab(phone, 'Issues');
  await findButton(phone, /Hazard/).waitFor();
  await phone.failRoute('/issues/{id}');
  const restoreRoute = await phone.holdRoute('/issues/{id}');
  await openIssue(phone.page, 'Hazard');
  await captureScreen(phone, 'issues/detail-loading');

  await restoreRoute();
  await findButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'issues/detail-error');

  await phone.updateSettings({ isOnline: false });
  await pressButton(phone, 'Back');
  await phone.page
    .getByText("You're offline")
    .last()
    .waitFor({ timeout: 30_000 });
  await captureScreen(phone, 'issues/list-offline');

  await pressButton(phone, /^Notifications/);
  await phone.page.getByRole('heading', { name: "You're offline" }).waitFor();
  await captureScreen(phone, 'issues/inbox-offline');
});

test('empty issue list and inbox', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  await phone.stubRoute('/issues', EMPTY_PAGE);
  await openTab(phone, 'Issues');
  await captureScreen(phone, 'issues/list-caught-up');

  await phone.stubRoute('/notifications', EMPTY_PAGE);
  await pressButton(phone, /^Notifications/);
  await captureScreen(phone, 'issues/inbox-empty');
});
