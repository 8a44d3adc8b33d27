import { expect, test } from './support';
import { createCompanyAdmin } from './support/accounts';
import {
  buildRentRoll,
  chooseUnitList,
  submitNewProperty,
} from './support/properties';

test('a new company adds a property and imports 400 units', async ({
  openPhone,
  page: browserPage,
}) => {
  const { page } = await openPhone(await createCompanyAdmin(browserPage));
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();

  await expect(
    page.getByRole('heading', { name: 'Add your first property.' }),
  ).toBeVisible();
  await pressButton('Add property');
  await submitNewProperty(page, 'Maple Court', '32.7767° N, 96.7970° W');
  await pressButton('Add units');
  await pressButton('Import a rent roll');
  await chooseUnitList(page, buildRentRoll(20));
  await pressButton('Import 400 units');

  await expect(
    page.getByRole('heading', { name: '20 buildings' }),
  ).toBeVisible();
  await pressButton('Back');
  await pressButton('Back');
  await expect(
    page.getByRole('button', { name: 'Invite porter' }),
  ).toBeVisible();
});
