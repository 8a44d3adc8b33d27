import { expect, test } from './support';
import {
  createCompanyAdmin,
  createUniqueEmail,
  submitNewPassword,
  waitForMailLink,
} from './support/accounts';
import {
  buildRentRoll,
  chooseUnitList,
  submitNewProperty,
} from './support/properties';

const SITE = { lat: 32.7767, lng: -96.797 };

test("a new company goes from no data to a porter's first clock-in", async ({
  openPhone,
  page: browserPage,
}) => {
  test.slow();
  const { page } = await openPhone(await createCompanyAdmin(browserPage));
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  const email = createUniqueEmail('rosa');

  await test.step('add a property and import 400 units', async () => {
    await pressButton('Add property');
    await submitNewProperty(page, 'Maple Court', `${SITE.lat}, ${SITE.lng}`);
    await pressButton('Add units');
    await pressButton('Import a rent roll');
    await chooseUnitList(page, buildRentRoll(20));
    await pressButton('Import 400 units');
    await expect(
      page.getByRole('heading', { name: '20 buildings' }),
    ).toBeVisible();
    await pressButton('Back');
    await pressButton('Back');
  });

  const password = await test.step('invite a porter, who accepts', async () => {
    await pressButton('Invite porter');
    await page.getByLabel('Name', { exact: true }).fill('Rosa Jiménez');
    await page.getByLabel('Email', { exact: true }).fill(email);
    await pressButton('Send invitation');
    await pressButton('Done');
    return submitNewPassword(
      browserPage,
      await waitForMailLink(email, /invited/),
    );
  });

  await test.step('build a route', async () => {
    await pressButton('Build a route');
    await pressButton('Add route');
    await pressButton(/^Regular porters/);
    await page.getByRole('checkbox', { name: 'Rosa Jiménez' }).click();
    await pressButton('Done (1)');
    await pressButton('Save route');
    await expect(
      page.getByRole('button', { name: /^Next: Thu, Jan 7.*Rosa J\./ }),
    ).toBeVisible();
  });

  await test.step('clock in', async () => {
    const porter = await openPhone(
      { email, password },
      { settings: { coordinates: SITE } },
    );
    await porter.page.getByRole('button', { name: 'Clock In' }).click();
    await expect(
      porter.page.getByRole('button', { name: 'Unit 101, Next' }),
    ).toBeVisible();
  });

  await pressButton(/^Next: Thu, Jan 7/);
  await expect(
    page.getByRole('button', { name: /Rosa Jiménez.*Clocked in/ }),
  ).toBeVisible();
});
