import type { Page } from '@playwright/test';

import {
  captureScreen,
  chooseOption,
  connectApi,
  DEV_TOOLS_URL,
  expect,
  openTab,
  pressButton,
  pressNotification,
  test,
} from '../support';
import {
  createBrandedCompany,
  SITE_COORDINATES,
  type BrandedCompany,
} from '../support/brandedCompany';
import {
  captureMail,
  capturePage,
  capturePdf,
  readSharedFile,
} from '../support/documentScreenshots';
import { lookUpUnit, openSection, signInToPortal } from '../support/portal';
import { scanQrCode } from '../support/residents';

const SHUTTER_NAME = /^Take photo of unit/;
const ON_SITE = { settings: { coordinates: SITE_COORDINATES } };

// One service date of a company with its own logo and colors. Each test continues the previous one.
test.describe.configure({ mode: 'serial' });

let company: BrandedCompany;

test.beforeAll(async ({ browser }) => {
  const context = await browser.newContext();
  company = await createBrandedCompany(await context.newPage());
  await context.close();
});

async function postReportTool(page: Page, toolPath: string): Promise<void> {
  await page.request.post(
    `${DEV_TOOLS_URL}/reports/${company.propertyId}/${toolPath}`,
    { failOnStatusCode: true },
  );
}

function captureManagerMail(
  page: Page,
  name: string,
  subject: RegExp,
): Promise<void> {
  return captureMail(page, name, { to: company.manager.email, subject });
}

test('account emails', async ({ page }) => {
  const { manager, porter } = company;
  await captureManagerMail(page, 'invitation', /invited/);
  await captureMail(page, 'invitation.es', {
    to: porter.email,
    subject: /Lakeside Valet/,
  });

  const api = await connectApi(manager);
  await api.POST('/auth/forgot-password', { body: { email: manager.email } });
  await captureManagerMail(page, 'password-reset', /password/);
  await api.POST('/auth/forgot-password', {
    body: { email: porter.email, language: 'es' },
  });
  await captureMail(page, 'password-reset.es', {
    to: porter.email,
    subject: /contraseña/,
  });
});

test('a shift with an issue, and its report', async ({ page, openPhone }) => {
  const porter = await openPhone(company.porter, ON_SITE);
  await captureScreen(porter, 'branded/porter-home');
  await pressButton(
    porter,
    'Clock In',
    'Photo 101',
    SHUTTER_NAME,
    SHUTTER_NAME,
  );
  await expect(
    porter.page.getByRole('button', { name: 'Take photo of unit 103' }),
  ).toBeEnabled();
  await pressButton(porter, 'No bin out');
  await captureScreen(porter, 'branded/capture');

  await pressButton(porter, 'More', 'Report an issue');
  await chooseOption(porter, 'Leaking bag');
  await pressButton(porter, 'Add photo', 'Take photo');
  await porter.page
    .getByLabel('Note (optional)')
    .fill('It leaked down the stairs.');
  await pressButton(porter, 'Send to manager', 'More', 'Skipped', 'Unsafe');
  await pressButton(porter, 'Take photo of unit 202', 'Close camera');
  await captureScreen(porter, 'branded/route');
  await pressButton(porter, 'Clock Out', 'Clock out anyway');
  await porter.page.getByText('Everything has been sent').waitFor();

  await captureManagerMail(page, 'issue', /issue/i);
  await postReportTool(page, '2027-01-07');
  await captureManagerMail(page, 'nightly-report', /nightly report/);
});

test('a return visit', async ({ page, openPhone }) => {
  const manager = await openPhone(company.manager);
  const porter = await openPhone(company.porter, ON_SITE);
  await signInToPortal(page, company.manager);
  await lookUpUnit(page, '103');
  await page
    .getByLabel('Note for the porter')
    .fill('The resident put the bin out late.');
  await page.getByRole('button', { name: 'Request a return visit' }).click();

  await pressNotification(porter, 'Return visit requested');
  await porter.page.getByText('Return to 103').waitFor();
  await captureScreen(porter, 'branded/return-visit-requested');
  await pressButton(
    porter,
    'Clock In',
    /^Unit 103/,
    'Take photo of unit 103',
    'Take photo of unit 203',
  );
  await porter.page.getByText('Route complete').waitFor();
  await pressButton(porter, 'Clock Out');
  await porter.page.getByText('Everything has been sent').waitFor();

  await pressNotification(manager, 'Return visit done');
  await captureScreen(manager, 'branded/return-visit-done');
  await capturePage(page, 'branded/portal-return-visit');
  await captureManagerMail(page, 'return-visit', /return visit/i);
});

test('a corrected and a failed report', async ({ page, openPhone }) => {
  await postReportTool(page, '2027-01-07');
  await captureManagerMail(page, 'corrected-report', /corrected report/);
  const manager = await openPhone(company.manager);
  await captureScreen(manager, 'branded/dashboard');
  await pressButton(manager, /^Notifications/);
  await captureScreen(manager, 'branded/inbox');
  await pressButton(manager, /Nightly report/, /Corrected/);
  await captureScreen(manager, 'branded/report-corrected');
  await manager.page
    .getByRole('dialog')
    .getByRole('button', { name: /^PDF/ })
    .first()
    .click();
  await capturePdf(await readSharedFile(manager), 'report-corrected');

  await postReportTool(page, '2027-01-06/failure');
  await signInToPortal(page, company.admin);
  await capturePage(page, 'branded/portal-overview');
  await openSection(page, 'Nightly reports');
  await capturePage(page, 'branded/portal-reports');
});

test('a poster and its form', async ({ page, openPhone }) => {
  const admin = await openPhone(company.admin);
  await openTab(admin, 'Setup');
  await pressButton(admin, /^Properties/, /Peñasco Villas/, /^Resident QR/);
  await page.goto(await scanQrCode(admin.page));
  await capturePage(page, 'branded/resident-form');
  await pressButton(admin, 'Print or share poster');
  await capturePdf(await readSharedFile(admin), 'poster');
});

test('a cancelled and restored service', async ({ page }) => {
  const api = await connectApi(company.admin);
  const scope = { serviceDate: '2027-01-08' };
  await api.POST('/schedule/cancel', {
    body: { ...scope, reason: 'Ice on the stairs' },
  });
  await captureManagerMail(page, 'service-cancelled', /cancelled|no service/i);
  await api.POST('/schedule/restore', { body: scope });
  await captureManagerMail(page, 'service-restored', /back on|restored/i);
});
