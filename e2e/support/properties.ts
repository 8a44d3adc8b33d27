import { expect, type Page } from '@playwright/test';

/** Fills in the open property form and waits for the new property's page. */
export async function submitNewProperty(
  page: Page,
  name: string,
  coordinates: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Property name' }).fill(name);
  await page
    .getByRole('textbox', { name: 'Address', exact: true })
    .fill('820 Maple Ct, Dallas, TX');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill(coordinates);
  await page.getByRole('button', { name: 'Save property' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Returns a CSV rent roll with 20 units in each building. */
export function buildRentRoll(buildingCount: number): string {
  const unitRows = Array.from({ length: buildingCount * 20 }, (_, index) => {
    const unit = `${Math.floor(index / 20) + 1}-${101 + (index % 20)}`;
    return `${unit},Resident ${index},Rent,1500\n,,Trash,30`;
  });
  return [
    'Rent roll,,,',
    'Bldg-Unit,Resident,Charge,Amount',
    ...unitRows,
    'Total,,,',
  ].join('\n');
}

/** Picks a CSV file on the import screen. */
export async function chooseUnitList(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file/ }).click(),
  ]);
  await fileChooser.setFiles({
    name: 'rent-roll.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
