import { LANGUAGES } from '../../src/domain';
import {
  buildResidentContact,
  buildResidentSummary,
} from '../../test/residentFactories';
import {
  captureScreen,
  DEV_TOOLS_URL,
  getScreenshotPath,
  pressButton,
  test,
  type Phone,
} from '../support';
import { openResidentQr, visitResidentFormStates } from '../support/residents';

const SUMMARY_PATH = '/properties/{id}/resident-summary';
const CONTACTS_PATH = '/properties/{id}/resident-contacts';
const ANNOUNCEMENTS_PATH = '/properties/{id}/announcements';
const ANNOUNCEMENT_TEXT =
  'Pickup starts an hour late tonight because of ice on the stairs.';

/** Captures the screen that the button `name` opens, then goes back. */
async function captureVisit(
  phone: Phone,
  name: RegExp,
  stateName: string,
): Promise<void> {
  await pressButton(phone, name);
  await captureScreen(phone, `residents/${stateName}`);
  await pressButton(phone, 'Back');
}

test('resident code and contacts', async ({ openPhone }) => {
  const phone = await openPhone('admin');
  const releaseSummary = await phone.holdRoute(SUMMARY_PATH);
  await openResidentQr(phone.page);
  await captureScreen(phone, 'residents/code-loading');
  await releaseSummary();
  await captureScreen(phone, 'residents/code');
  await pressButton(phone, 'Replace code');
  await captureScreen(phone, 'residents/code-rotate');
  await pressButton(phone, 'Cancel');

  const restoreContacts = await phone.failRoute(CONTACTS_PATH);
  await pressButton(phone, /^Contacts/);
  await phone.page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(phone, 'residents/contacts-error');
  await restoreContacts();
  await pressButton(phone, 'Back', /^Contacts/);
  await captureScreen(phone, 'residents/contacts');
  await phone.page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .click();
  await captureScreen(phone, 'residents/contacts-remove');
  await pressButton(phone, 'Cancel');
  await phone.page.getByPlaceholder('Search unit or phone').fill('Z9');
  await captureScreen(phone, 'residents/contacts-no-match');
  await pressButton(phone, 'Back');
  await phone.updateSettings({ isOnline: false });
  await pressButton(phone, /^Contacts/);
  await phone.page
    .getByText("You're offline")
    .filter({ visible: true })
    .waitFor({ timeout: 20_000 });
  await captureScreen(phone, 'residents/contacts-offline');
});

test('resident announcements', async ({ openPhone, page }) => {
  const phone = await openPhone('admin');
  await openResidentQr(phone.page);
  await pressButton(phone, /^Announcements/);
  await captureScreen(phone, 'residents/announcements-empty');
  await pressButton(phone, 'New announcement');
  await pressButton(phone, 'Review and send');
  await captureScreen(phone, 'residents/compose-error');
  await phone.page
    .getByRole('textbox', { name: 'Message' })
    .fill(ANNOUNCEMENT_TEXT);
  await phone.page
    .getByRole('textbox', { name: /^Spanish/ })
    .fill('Hoy empezamos una hora tarde por hielo en las escaleras.');
  await pressButton(phone, 'Review and send');
  await captureScreen(phone, 'residents/compose-review');
  await pressButton(phone, 'Send announcement');
  await captureScreen(phone, 'residents/announcements');

  await page.goto(`${DEV_TOOLS_URL}/sms`);
  await page.screenshot({ path: getScreenshotPath('residents/dev-tools') });
});

test('resident screens in large text and unusual states', async ({
  openPhone,
}) => {
  const phone = await openPhone('admin', { settings: { textScale: 1.3 } });
  const propertyName = 'The Residences at Cottonwood Crossing Phase II';
  await phone.stubRoute(
    SUMMARY_PATH,
    buildResidentSummary({ propertyName, isSmsConfigured: false }),
  );
  await phone.stubRoute(CONTACTS_PATH, { items: [], nextCursor: null });
  await phone.stubRoute(ANNOUNCEMENTS_PATH, {
    items: [
      {
        id: 'announcement',
        text: ANNOUNCEMENT_TEXT,
        spanishText: null,
        senderName: 'Alex Rivera',
        createdAt: '2027-01-08T01:00:00.000Z',
        sentCount: 1180,
        queuedCount: 40,
        failedCount: 3,
      },
    ],
    nextCursor: null,
  });
  await openResidentQr(phone.page);
  await captureScreen(phone, 'residents/code-not-configured');
  await captureVisit(phone, /^Announcements/, 'announcements-not-configured');
  await captureVisit(phone, /^Contacts/, 'contacts-empty');
  await phone.stubRoute(CONTACTS_PATH, {
    items: [
      buildResidentContact({
        unitNumber: '1204-B, building 12 by the pool',
        language: 'es',
        optedOut: true,
      }),
    ],
    nextCursor: null,
  });
  await phone.restart();
  await openResidentQr(phone.page);
  await captureVisit(phone, /^Contacts/, 'contacts-long');

  await phone.stubRoute(
    SUMMARY_PATH,
    buildResidentSummary({ isQuietHours: true }),
  );
  await phone.restart();
  await openResidentQr(phone.page);
  await pressButton(phone, /^Announcements/);
  await captureVisit(phone, /^New announcement/, 'compose-quiet-hours');

  await phone.stubRoute(
    SUMMARY_PATH,
    buildResidentSummary({ subscribedCount: 0, isArchived: true }),
  );
  await phone.restart();
  await openResidentQr(phone.page);
  await captureVisit(phone, /^Announcements/, 'announcements-no-recipients');
  await captureScreen(phone, 'residents/code-archived');
});

for (const language of LANGUAGES) {
  test(`resident form in "${language}"`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await visitResidentFormStates(page, language, async stateName => {
      await page.screenshot({
        path: getScreenshotPath(`residents/${stateName}.${language}`),
        fullPage: true,
      });
    });
  });
}
