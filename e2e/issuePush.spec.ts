import { expect, test } from './support';

test("a porter's report reaches the manager's notification tray and opens from it", async ({
  openPhone,
}) => {
  const { page: managerPage } = await openPhone('manager');
  const { page } = await openPhone('porter');

  await page.getByRole('tab', { name: 'Issues' }).click();
  await page.getByRole('button', { name: 'Report issue' }).click();
  await page.getByRole('button', { name: /^Property/ }).click();
  await page.getByRole('radio', { name: 'The Marlowe' }).click();
  await page.getByRole('radio', { name: 'Bulk debris' }).click();
  await page.getByRole('radio', { name: 'Appliance' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Send to manager' }).click();

  const notification = await managerPage.waitForFunction(() =>
    window.phone
      .getOutput()
      .notifications.find(({ body }) => body.includes('Appliance')),
  );
  await notification.evaluate(
    value =>
      value && window.phone.dependencies.notifications.pressNotification(value),
  );

  await expect(
    managerPage.getByRole('heading', { name: 'Bulk debris · Appliance' }),
  ).toBeVisible();
  await expect(managerPage.getByText('Sent to Morgan L.')).toBeVisible();
});
