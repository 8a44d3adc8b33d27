import { captureScreen, expect, test, type Phone } from '../support';
import { createCompanyAdmin } from '../support/accounts';
import {
  buildRentRoll,
  chooseUnitList,
  submitNewProperty,
} from '../support/properties';

const LONG_NAME = 'The Residences at Cañada del Oro Park';

function createSteps(phone: Phone) {
  const { page } = phone;
  return {
    page,
    capture: (name: string) => captureScreen(phone, `properties/${name}`),
    pressButton: (name: string | RegExp) =>
      page.getByRole('button', { name }).last().click(),
    fillField: (name: string, text: string) =>
      page.getByRole('textbox', { name }).fill(text),
    closeSheet: () => page.keyboard.press('Escape'),
  };
}

test('first property', async ({ openPhone, page: browserPage }) => {
  test.slow();
  const phone = await openPhone(await createCompanyAdmin(browserPage));
  const { page, capture, pressButton, fillField, closeSheet } =
    createSteps(phone);
  await capture('checklist');

  await pressButton('Add property');
  await capture('form');
  await fillField('Coordinates', 'https://maps.example/a1B2');
  await pressButton('Save property');
  await capture('form-errors');
  await submitNewProperty(page, LONG_NAME, '32.7767, -96.797');
  await capture('setup-new');

  await pressButton('Add units');
  await capture('buildings-empty');
  await pressButton('Import a rent roll');
  await capture('import');
  await chooseUnitList(page, Buffer.from('Unit\nCañada 1', 'latin1'));
  await capture('import-refused');
  await chooseUnitList(page, '101,1500');
  await capture('import-column-needed');
  await chooseUnitList(page, `${buildRentRoll(12)}\nOffice,,Rent,0`);
  await capture('import-preview');
  await pressButton('Split buildings by');
  await capture('import-split');
  await closeSheet();
  await pressButton('rows ignored');
  await capture('import-ignored');
  await closeSheet();
  await pressButton('Import 240 units');
  await expect(
    page.getByRole('heading', { name: '12 buildings' }),
  ).toBeVisible();
  await capture('buildings-no-route');

  await pressButton('Back');
  await pressButton('Delete property');
  await capture('delete');
  await pressButton('Cancel');
  await pressButton('Back');
  await capture('checklist-porter');
  await page.getByRole('tab', { name: 'Setup' }).click();
  await pressButton(/^Properties/);
  await capture('list-no-route');
  await page.getByText('Archived', { exact: true }).click();
  await capture('list-empty');
});

test('property with history', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone('admin');
  const { page, capture, pressButton, fillField, closeSheet } =
    createSteps(phone);
  await page.getByRole('tab', { name: 'Setup' }).click();
  const releaseList = await phone.holdRoute('/setup/properties');
  await pressButton(/^Properties/);
  await capture('list-loading');
  await releaseList();
  await capture('list');

  await pressButton(/^Alder Creek/);
  await capture('setup');
  await page.getByText('Archive property').scrollIntoViewIfNeeded();
  await capture('setup-details');
  await pressButton('Edit property');
  await page
    .getByRole('button', { name: 'Larger radius' })
    .scrollIntoViewIfNeeded();
  await capture('form-geofence');
  await page.getByText(/^Only admins and/).scrollIntoViewIfNeeded();
  await capture('form-details');
  await pressButton('Back');

  await pressButton('Buildings and units');
  await capture('buildings');
  await pressButton('Add building');
  await fillField('Building name', '11');
  await fillField('Unit numbers', '101-124, 201-224');
  await capture('add-building');
  await closeSheet();

  const restoreBuilding = await phone.failRoute('/buildings/{id}');
  await pressButton(/^Building 4/);
  await capture('units-error');
  await restoreBuilding();
  await pressButton('Back');
  await pressButton(/^Building 4/);
  await pressButton('Unit 203');
  await capture('unit-menu');
  await pressButton('Deactivate');
  await expect(
    page.getByRole('button', { name: 'Unit 203, Inactive' }),
  ).toBeVisible();
  await expect(page.getByText('Unit 203 deactivated')).toBeHidden();
  await capture('units');
  await pressButton('Unit 203, Inactive');
  await pressButton('Reactivate');
  await expect(page.getByText('Unit 203 reactivated')).toBeVisible();
  await pressButton('Walking order');
  await pressButton(/^2 Unit 102/);
  await capture('walking-order');
});
