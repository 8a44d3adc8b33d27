import { LANGUAGES } from '../src/domain';
import { DEV_TOOLS_URL, expect, test } from './support';
import {
  getHorizontalOverflow,
  listAxeViolations,
} from './support/accessibility';
import {
  openResidentQr,
  scanQrCode,
  submitRegistration,
  visitResidentFormStates,
} from './support/residents';

test('a resident registers through the rendered QR code without JavaScript, then replies STOP', async ({
  browser,
  openPhone,
}) => {
  const { page: adminPage } = await openPhone('admin');
  const residentPage = await browser.newPage({ javaScriptEnabled: false });
  await openResidentQr(adminPage);

  await residentPage.goto(await scanQrCode(adminPage));
  await expect(residentPage.getByRole('checkbox')).not.toBeChecked();
  await submitRegistration(residentPage, '214.555.0142');

  await expect(residentPage.getByRole('heading')).toHaveText(
    'You’re signed up',
  );
  await adminPage.getByRole('button', { name: /^Contacts/ }).click();
  await adminPage.getByPlaceholder('Search unit or phone').fill('214 555');
  await expect(adminPage.getByText(/^Signed up/)).toHaveText([
    /Jan 7, 2027, [89]:\d\d\sPM/,
  ]);
  await expect(adminPage.getByText('Unit 204')).toBeVisible();

  await residentPage.goto(`${DEV_TOOLS_URL}/sms`);
  await residentPage.getByLabel('From').fill('214.555.0142');
  await residentPage.getByLabel('Text').fill('stop');
  await residentPage.getByRole('button', { name: 'Send reply' }).click();

  await expect(adminPage.getByText('Opted out', { exact: true })).toBeVisible();
  await residentPage.close();
});

for (const language of LANGUAGES) {
  test(`the resident form in "${language}" passes axe and fits a small phone`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await visitResidentFormStates(page, language, async stateName => {
      await page.waitForLoadState();
      expect.soft(await listAxeViolations(page), stateName).toEqual([]);
      expect.soft(await getHorizontalOverflow(page), stateName).toBe(0);
    });
  });
}
