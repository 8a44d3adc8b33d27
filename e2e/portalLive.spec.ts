import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { connectApi, expect, getServerTime, readData, test } from './support';
import { openSection, openSeededProperty } from './support/portal';

const reportedIssueIds: string[] = [];

function createJpeg(page: Page): Promise<Buffer> {
  return page.getByRole('heading', { level: 1 }).screenshot({ type: 'jpeg' });
}

/** Reports an issue at the property that `page` shows, and returns the locator of its row. */
async function reportIssue(page: Page) {
  const api = await connectApi('porter');
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(await createJpeg(page))]));
  const { photoKey } = await readData(
    api.POST('/media', { body: { file: '' }, bodySerializer: () => form }),
  );
  const [, propertyId = ''] = page.url().match(/properties\/([^/]+)/) ?? [];
  const id = randomUUID();
  await api.POST('/issues', {
    body: {
      id,
      propertyId,
      type: 'other',
      note: id,
      photoKeys: [photoKey],
      createdAt: await getServerTime(),
    },
  });
  reportedIssueIds.push(id);
  return page.getByRole('listitem').filter({ hasText: id });
}

test.beforeEach(async ({ page }) => {
  await openSeededProperty(page);
  await openSection(page, 'Issues');
  await page.waitForLoadState();
});

test.afterAll(async () => {
  if (reportedIssueIds.length > 0) {
    const api = await connectApi('admin');
    await api.POST('/issues/resolve', { body: { issueIds: reportedIssueIds } });
  }
});

test('a live refresh keeps checked boxes and typed text', async ({ page }) => {
  const searchBox = page.getByRole('searchbox');
  const firstRow = await reportIssue(page);
  await searchBox.fill('41');
  await firstRow.getByRole('checkbox').check();

  const secondRow = await reportIssue(page);

  await expect(secondRow.getByRole('checkbox')).not.toBeChecked();
  await expect(firstRow.getByRole('checkbox')).toBeChecked();
  await expect(searchBox).toHaveValue('41');
});

test('checked issues are acknowledged together', async ({ page }) => {
  await (await reportIssue(page)).getByRole('checkbox').check();
  await (await reportIssue(page)).getByRole('checkbox').check();

  await page.getByRole('button', { name: 'Acknowledge selected' }).click();

  await expect(page.getByText('2 issues acknowledged')).toBeVisible();
});

test('the list catches up after the event stream was down', async ({
  page,
}) => {
  await page.route('**/portal/events*', route =>
    route.fulfill({ contentType: 'text/event-stream', body: '' }),
  );
  await page.reload();
  const row = await reportIssue(page);
  await expect(row).toBeHidden();

  await page.unrouteAll({ behavior: 'wait' });

  await expect(row).toBeVisible();
});

test('a failed Acknowledge says so and can be repeated', async ({ page }) => {
  const row = await reportIssue(page);
  await page.route('**/acknowledge', route => route.abort(), { times: 1 });

  await row.getByRole('button').click();
  await expect(page.getByText('That wasn’t saved')).toBeVisible();
  await row.getByRole('button').click();

  await expect(row).toContainText('Acknowledged');
  await expect(page.getByText('That wasn’t saved')).toBeHidden();
});

test('an open page returns to sign-in when its session ends', async ({
  page,
}) => {
  const api = await connectApi('admin');
  const { company } = await readData(api.GET('/me'));
  await page.request.post('/portal/sign-out', {
    headers: { 'Sec-Fetch-Site': 'same-origin' },
  });

  // Any event makes the server check the sessions of its streams.
  await api.PUT('/company/branding', { body: company });

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a message draft with a photo survives a live refresh and is sent', async ({
  page,
}) => {
  const body = `Bin by the stairs ${randomUUID()}`;
  await openSection(page, 'Messages');
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('textbox', { name: 'Message' }).blur();
  await page.getByLabel('Photos').setInputFiles({
    name: 'bin.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(page),
  });
  const issuesLink = page.getByRole('link', { name: /^Issues/ });
  const previousText = await issuesLink.textContent();
  await reportIssue(page);
  await expect(issuesLink).not.toHaveText(previousText ?? '');

  await page.getByRole('button', { name: 'Send' }).click();

  const bubble = page.locator('.message-bubble', { hasText: body });
  await expect(
    bubble.getByRole('button', { name: 'Open photo' }),
  ).toBeVisible();
});
